import { useQueryClient, type QueryClient } from '@tanstack/react-query';

type Write<Args extends unknown[], Result> = (...args: Args) => Promise<Result>;

/** A write to buildings, units, codes or members affects the others, and the user's memberships. */
export function refetchBuildingData(queryClient: QueryClient): Promise<unknown> {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: ['buildings'] }),
    queryClient.invalidateQueries({ queryKey: ['me'] }),
  ]);
}

/** Returns a hook for a function that calls `write` and then starts refetchBuildingData. */
export function createBuildingWriteHook<Args extends unknown[], Result>(
  write: Write<Args, Result>,
): () => Write<Args, Result> {
  return function useBuildingWrite(): Write<Args, Result> {
    const queryClient = useQueryClient();
    return async (...args) => {
      const result = await write(...args);
      void refetchBuildingData(queryClient);
      return result;
    };
  };
}
