import { sendRequest } from '../client';
import type { MemberPage, QueryParams } from '../types';

export function listMembers(
  buildingId: string,
  params: QueryParams<'listMembers'>,
): Promise<MemberPage> {
  return sendRequest({ url: `/buildings/${buildingId}/members`, params });
}
