import {
  createInvitation,
  createInvitationBatch,
  listInvitations,
  mailInvitation,
  reissueInvitation,
  revokeInvitation,
} from '@/api/services/invitations';
import type { Invitation, QueryParams } from '@/api/types';

import { createBuildingWriteHook } from './buildingWrites';
import { usePagedQuery, type PagedQuery } from './pagination';

export function useInvitations(
  buildingId: string,
  filters: QueryParams<'listInvitations'>,
): PagedQuery<Invitation> {
  return usePagedQuery({
    queryKey: ['buildings', 'invitations', buildingId, filters],
    fetchPage: (cursor) => listInvitations(buildingId, { ...filters, cursor }),
  });
}

export const useCreateInvitation = createBuildingWriteHook(createInvitation);
export const useCreateInvitationBatch = createBuildingWriteHook(createInvitationBatch);
export const useRevokeInvitation = createBuildingWriteHook(revokeInvitation);
export const useReissueInvitation = createBuildingWriteHook(reissueInvitation);
export const useMailInvitation = createBuildingWriteHook(mailInvitation);
