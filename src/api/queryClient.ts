import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, getFailure, isAccessDenied } from './errors';

/** When the offline cache is full, queries are dropped from the end of this list. */
export const OFFLINE_PRIORITIES = ['board', 'high', 'normal', 'low'] as const;

export type OfflinePriority = (typeof OFFLINE_PRIORITIES)[number];

declare module '@tanstack/react-query' {
  interface Register {
    /** Only a query with an offlinePriority is readable after a restart without a connection. */
    queryMeta: { offlinePriority?: OfflinePriority };
  }
}

// Socket events invalidate queries, so a short-lived result needs no refetch on mount.
const STALE_TIME_MS = 30_000;

/** `reportError` receives the errors that are bugs, as opposed to failed requests. */
export function createQueryClient(reportError: (error: Error) => void): QueryClient {
  const reportUnexpectedError = (error: Error): void => {
    if (!(error instanceof ApiError)) {
      reportError(error);
    }
  };

  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, query): void {
        reportUnexpectedError(error);
        if (isAccessDenied(error)) {
          query.setState({ data: undefined });
        }
      },
    }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Garbage collection would also erase an unobserved query from the offline cache.
        gcTime: Infinity,
        // The connectivity state is only a hint, so requests are always attempted.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && getFailure(error).status >= 500,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
