import type { UseQueryResult } from '@tanstack/react-query';

import {
  assignStaff,
  getMember,
  listMembers,
  recordMoveOut,
  removeMember,
} from '@/api/services/members';
import type { Member, QueryParams } from '@/api/types';

import { refetchBuildingData } from './buildings';
import { useDetailQuery } from './detail';
import { findListItem, usePagedQuery, type PagedQuery } from './pagination';
import { createWriteHook } from './writes';

const LIST_KEY = ['buildings', 'members'];

export function useMembers(
  buildingId: string,
  filters: QueryParams<'listMembers'>,
): PagedQuery<Member> {
  return usePagedQuery({
    queryKey: [...LIST_KEY, buildingId, filters],
    fetchPage: (cursor) => listMembers(buildingId, { ...filters, cursor }),
  });
}

export function useMember(membershipId: string): UseQueryResult<Member> {
  return useDetailQuery({
    queryKey: ['buildings', 'member', membershipId],
    queryFn: () => getMember(membershipId),
    findCachedItem: (queryClient) => findListItem<Member>(queryClient, LIST_KEY, membershipId),
  });
}

export const useAssignStaff = createWriteHook(assignStaff, refetchBuildingData);
export const useRemoveMember = createWriteHook(removeMember, refetchBuildingData);
export const useRecordMoveOut = createWriteHook(recordMoveOut, refetchBuildingData);
