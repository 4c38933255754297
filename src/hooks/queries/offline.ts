import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getFailure } from '@/api/errors';

/** Options of an idempotent mutation that waits for the connection instead of failing. */
export const RETRY_WHEN_ONLINE = {
  networkMode: 'offlineFirst',
  retry: (_failureCount: number, error: Error): boolean => getFailure(error).reason === 'network',
} as const;

type ListItemQueryOptions<Item> = {
  queryKey: QueryKey;
  fetchItem(): Promise<Item>;
  findCachedItem(): Item | undefined;
};

/** The detail query of an item that lists hold in full. It shows the list's copy at once and offline. */
export function useListItemQuery<Item>({
  queryKey,
  fetchItem,
  findCachedItem,
}: ListItemQueryOptions<Item>): UseQueryResult<Item> {
  const queryClient = useQueryClient();
  return useQuery<Item>({
    queryKey,
    queryFn: fetchItem,
    // React Query also applies initialData to an existing query, which would undo a 404's eviction.
    initialData: () => (queryClient.getQueryState(queryKey) ? undefined : findCachedItem()),
    initialDataUpdatedAt: 0,
    // A retained copy could be older than the list's.
    gcTime: 0,
  });
}
