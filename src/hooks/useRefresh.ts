import { useState } from 'react';
import { refetchActiveSyncs } from '../services/queryClient';

/** State for a pull-to-refresh control. Automatic syncs do not show its spinner. */
export function useRefresh(refetch: () => Promise<void> = refetchActiveSyncs) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}
