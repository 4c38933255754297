import { sendRequest } from '../client';
import type { PersonPage, QueryParams } from '../types';

export function listBlockedUsers(params: QueryParams<'listBlockedUsers'>): Promise<PersonPage> {
  return sendRequest({ url: '/blocks', params });
}

export function blockUser(userId: string): Promise<void> {
  return sendRequest({ method: 'PUT', url: `/blocks/${userId}` });
}

export function unblockUser(userId: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/blocks/${userId}` });
}
