import { listMembers } from '@/api/services/members';
import type { Member, QueryParams } from '@/api/types';

import { usePagedQuery, type PagedQuery } from './pagination';

export function useMembers(
  buildingId: string,
  filters: QueryParams<'listMembers'>,
): PagedQuery<Member> {
  return usePagedQuery({
    queryKey: ['buildings', 'members', buildingId, filters],
    fetchPage: (cursor) => listMembers(buildingId, { ...filters, cursor }),
  });
}
