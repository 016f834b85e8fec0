import { useState } from 'react';

/** Returns the props of a pull-to-refresh control, whose spinner shows until `refresh` settles. */
export function useRefresh(refresh: () => Promise<unknown> | undefined): { refreshing: boolean; onRefresh(): void } {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      void refresh()?.finally(() => setIsRefreshing(false));
    },
  };
}
