import { queryOptions } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '../../../core/time';
import { SYNC_KEY } from '../queryClient';
import { syncSales } from './syncSales';

// A sign-in starts the first sync itself, shortly before the shell mounts.
const MOUNT_FRESHNESS_MS = 15 * SECOND_MS;

export function getSalesSyncOptions(sellerId: string) {
  return queryOptions({
    queryKey: [SYNC_KEY, 'sales', sellerId],
    queryFn: () => syncSales(sellerId).then(() => null),
    refetchInterval: MINUTE_MS,
    refetchOnMount: (query) => query.isStaleByTime(MOUNT_FRESHNESS_MS),
    notifyOnChangeProps: [],
  });
}
