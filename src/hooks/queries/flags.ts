import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import { dismissFlag, listFlags, removeFlaggedMessage } from '@/api/services/flags';
import type { Flag } from '@/api/types';

import { unreadCountsQuery } from './counts';
import { usePagedQuery, type PagedQuery } from './pagination';

const LIST_KEY = ['flags', 'list'];
const RESOLUTION_REQUESTS = { dismiss: dismissFlag, removeMessage: removeFlaggedMessage };

export type FlagResolution = keyof typeof RESOLUTION_REQUESTS;

/** Not stored for offline use, because a flag can quote a private message. */
export function useFlags(): PagedQuery<Flag> {
  return usePagedQuery({ queryKey: LIST_KEY, fetchPage: (cursor) => listFlags({ cursor }) });
}

/** Refetches the queue and its count. */
export function refetchFlags(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: unreadCountsQuery.queryKey });
  void queryClient.invalidateQueries({ queryKey: LIST_KEY });
}

/** Also refetches after a refusal, because another property manager may have closed the flag. */
export function useCloseFlag(): (id: string, resolution: FlagResolution) => Promise<void> {
  const queryClient = useQueryClient();
  return (id, resolution) =>
    RESOLUTION_REQUESTS[resolution](id).finally(() => refetchFlags(queryClient));
}
