import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, UseQueryOptions, UseQueryResult } from '@tanstack/react-query';

type DetailQueryOptions<Item> = UseQueryOptions<Item> & {
  findCachedItem(queryClient: QueryClient): Item | undefined;
};

/** The query of one record. It starts from a list's copy, which shows at once and offline. */
export function useDetailQuery<Item>({
  findCachedItem,
  ...options
}: DetailQueryOptions<Item>): UseQueryResult<Item> {
  const queryClient = useQueryClient();
  return useQuery<Item>({
    ...options,
    // React Query also applies initialData to an existing query, which would undo a 404's eviction.
    initialData: () =>
      queryClient.getQueryState(options.queryKey) ? undefined : findCachedItem(queryClient),
    initialDataUpdatedAt: 0,
  });
}
