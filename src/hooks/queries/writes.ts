import { useQueryClient, type QueryClient } from '@tanstack/react-query';

type Write<Args extends unknown[], Result> = (...args: Args) => Promise<Result>;

/**
 * Returns a hook for a function that calls `write` and, on success, `updateCache`, which it does
 * not await. The caller's useSubmit or useConfirmedAction holds the pending and error states.
 */
export function createWriteHook<Args extends unknown[], Result>(
  write: Write<Args, Result>,
  updateCache: (queryClient: QueryClient, result: Result) => unknown,
): () => Write<Args, Result> {
  return function useWrite(): Write<Args, Result> {
    const queryClient = useQueryClient();
    return async (...args) => {
      const result = await write(...args);
      updateCache(queryClient, result);
      return result;
    };
  };
}
