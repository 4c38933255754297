import { queryOptions, useQuery } from '@tanstack/react-query';

import { getUnreadCounts } from '@/api/services/counts';
import type { UnreadCounts } from '@/api/types';

export const unreadCountsQuery = queryOptions({
  queryKey: ['counts'],
  queryFn: getUnreadCounts,
  meta: { offlinePriority: 'high' },
});

export function useUnreadCounts(): UnreadCounts | undefined {
  return useQuery(unreadCountsQuery).data;
}
