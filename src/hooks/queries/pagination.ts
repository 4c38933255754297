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
};

function flattenPages<Item>({ pages }: Pages<Item>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  offlinePriority,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    meta: { offlinePriority },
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

/** Replaces each item of every cached list under `listKey` with the result of `update`. */
export function updateListItems<Item>(
  queryClient: QueryClient,
  listKey: QueryKey,
  update: (item: Item) => Item,
): void {
  queryClient.setQueriesData<Pages<Item>>(
    { queryKey: listKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(update) })),
      },
  );
}

/** Changes one item in every cached list under `listKey`. */
export function updateListItem<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  id: string,
  changes: Partial<Item>,
): void {
  updateListItems<Item>(queryClient, listKey, (item) =>
    item.id === id ? { ...item, ...changes } : item,
  );
}
