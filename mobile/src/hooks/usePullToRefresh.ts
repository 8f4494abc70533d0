import { useState } from 'react';

/** The `refreshing` and `onRefresh` props of a list. Background refetches show no spinner. */
export function usePullToRefresh(refetch: () => PromiseLike<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void Promise.resolve(refetch()).finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
