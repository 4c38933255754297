import {
  createInvitation,
  createInvitationBatch,
  listInvitations,
  mailInvitation,
  reissueInvitation,
  revokeInvitation,
} from '@/api/services/invitations';
import type { Invitation, QueryParams } from '@/api/types';

import { refetchBuildingData } from './buildings';
import { usePagedQuery, type PagedQuery } from './pagination';
import { createWriteHook } from './writes';

export function useInvitations(
  buildingId: string,
  filters: QueryParams<'listInvitations'>,
): PagedQuery<Invitation> {
  return usePagedQuery({
    queryKey: ['buildings', 'invitations', buildingId, filters],
    fetchPage: (cursor) => listInvitations(buildingId, { ...filters, cursor }),
  });
}

export const useCreateInvitation = createWriteHook(createInvitation, refetchBuildingData);
export const useCreateInvitationBatch = createWriteHook(createInvitationBatch, refetchBuildingData);
export const useRevokeInvitation = createWriteHook(revokeInvitation, refetchBuildingData);
export const useReissueInvitation = createWriteHook(reissueInvitation, refetchBuildingData);
export const useMailInvitation = createWriteHook(mailInvitation, refetchBuildingData);
