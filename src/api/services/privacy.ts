import { sendRequest } from '../client';
import type { AccountDeletionRequest, DeletionRequestPage, QueryParams } from '../types';

export const DATA_EXPORT_PATH = '/me/export';
export const PRIVACY_PAGE_PATH = '/privacy';

export function requestDeletion(data: AccountDeletionRequest): Promise<void> {
  return sendRequest({ method: 'POST', url: '/me/deletion', data });
}

export function listDeletionRequests(
  params: QueryParams<'listDeletionRequests'>,
): Promise<DeletionRequestPage> {
  return sendRequest({ url: '/deletion-requests', params });
}

export function processDeletionRequest(id: string): Promise<void> {
  return sendRequest({ method: 'POST', url: `/deletion-requests/${id}/process` });
}
