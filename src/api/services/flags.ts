import { sendRequest } from '../client';
import type { CreateFlagRequest, FlagPage, QueryParams } from '../types';

export function listFlags(params: QueryParams<'listFlags'>): Promise<FlagPage> {
  return sendRequest({ url: '/flags', params });
}

export function createFlag(data: CreateFlagRequest): Promise<void> {
  return sendRequest({ method: 'POST', url: '/flags', data });
}

export function dismissFlag(id: string): Promise<void> {
  return sendRequest({ method: 'POST', url: `/flags/${id}/dismiss` });
}

export function removeFlaggedMessage(id: string): Promise<void> {
  return sendRequest({ method: 'POST', url: `/flags/${id}/remove-message` });
}
