import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

/**
 * Invalidates the queries under `queryKey`, or all of them, after a change on the server.
 *
 * invalidateQueries restarts a running fetch only if its query has data. A first fetch can also
 * predate the change, so it is repeated once it ends; cancelling it would delay the first content.
 */
export function invalidateChangedQueries(
  queryClient: QueryClient,
  queryKey?: QueryKey,
): Promise<void> {
  const loadingQueries = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: 'fetching',
    predicate: ({ state }) => state.data === undefined,
  });
  for (const loadingQuery of loadingQueries) {
    // Query.fetch returns the promise of the running fetch.
    void loadingQuery
      .fetch()
      .catch(noop)
      .then(() => queryClient.invalidateQueries({ predicate: (query) => query === loadingQuery }));
  }
  return queryClient.invalidateQueries({ queryKey });
}
