import { useInfiniteQuery } from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryClient,
  QueryKey,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { OfflinePriority } from '@/api/queryClient';
import type { Page } from '@/api/types';

/** `data` holds the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type Pages<Item> = InfiniteData<Page<Item>>;

type PagedQueryOptions<Item> = {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  /** Omit it for search results, which are not worth storing. */
  offlinePriority?: OfflinePriority;
  enabled?: boolean;
};

function flattenPages<Item>({ pages }: Pages<Item>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  offlinePriority,
  enabled,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    meta: { offlinePriority },
    enabled,
  });
}

/** Finds an item in the cached lists under `listKey`, so that a detail screen can show it at once. */
export function findListItem<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<Pages<Item>>({ queryKey: listKey })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((item) => item.id === id);
}

/** Changes an item in every cached list under `listKey`. Returns the function that undoes it. */
export function updateListItem<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  id: string,
  changes: Partial<Item>,
): () => void {
  const previousItem = findListItem<Item>(queryClient, listKey, id);
  const applyChanges = (item: Item): Item => (item.id === id ? { ...item, ...changes } : item);
  queryClient.setQueriesData<Pages<Item>>(
    { queryKey: listKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(applyChanges) })),
      },
  );
  return () => void updateListItem<Item>(queryClient, listKey, id, previousItem ?? {});
}
