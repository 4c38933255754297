import { useState } from 'react';

/** Shows the spinner only for a pull, and not for a refetch in the background. */
export function usePullToRefresh(refetch?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh(): void {
      setRefreshing(true);
      void refetch?.().finally(() => setRefreshing(false));
    },
  };
}
