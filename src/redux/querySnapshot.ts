import { dehydrate, hydrate } from '@tanstack/react-query';
import type { DehydratedState, InfiniteData, QueryClient } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';

import { OFFLINE_PRIORITIES } from '@/api/queryClient';

type DehydratedQuery = DehydratedState['queries'][number];

// Android cannot read back a value near 2 MB, and redux-persist's escaping adds up to half.
export const MAX_SNAPSHOT_BYTES = 1_100_000;
const MAX_STORED_PAGE_COUNT = 3;

function isPaginated(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function toStoredQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  const storedData = isPaginated(data)
    ? {
        pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: storedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      // Changes are missed while the app is closed.
      isInvalidated: true,
    },
  };
}

/** Serializes the offline queries that fit, by priority and then most recently updated first. */
export function createQuerySnapshot(queryClient: QueryClient): string {
  const { queries } = dehydrate(queryClient, {
    // The default filter would drop a query whose last refetch failed.
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.offlinePriority !== undefined && state.data !== undefined,
  });
  const sortedQueries = sortBy(queries, [
    (query): number =>
      OFFLINE_PRIORITIES.findIndex((priority) => priority === query.meta?.offlinePriority),
    (query): number => -query.state.dataUpdatedAt,
  ]);

  const serializedQueries: string[] = [];
  let remainingBytes = MAX_SNAPSHOT_BYTES;
  for (const query of sortedQueries) {
    const json = JSON.stringify(toStoredQuery(query));
    const sizeBytes = new TextEncoder().encode(json).length;
    if (sizeBytes <= remainingBytes) {
      serializedQueries.push(json);
      remainingBytes -= sizeBytes;
    }
  }
  return `[${serializedQueries.join(',')}]`;
}

export function restoreQuerySnapshot(queryClient: QueryClient, snapshot: string): void {
  hydrate(queryClient, { mutations: [], queries: JSON.parse(snapshot) as DehydratedQuery[] });
}
