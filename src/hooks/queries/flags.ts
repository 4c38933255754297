import { useQueryClient } from '@tanstack/react-query';

import { listFlags } from '@/api/services/flags';
import type { Flag } from '@/api/types';

import { unreadCountsQuery } from './counts';
import { usePagedQuery, type PagedQuery } from './pagination';

const LIST_KEY = ['flags', 'list'];

/** Not stored for offline use, because a flag can quote a private message. */
export function useFlags(): PagedQuery<Flag> {
  return usePagedQuery({ queryKey: LIST_KEY, fetchPage: (cursor) => listFlags({ cursor }) });
}

/** Returns a function that refetches the queue and its count. */
export function useInvalidateFlags(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => {
    void queryClient.invalidateQueries({ queryKey: unreadCountsQuery.queryKey });
    return queryClient.invalidateQueries({ queryKey: LIST_KEY });
  };
}
