import { useQueries } from '@tanstack/react-query';
import { MINUTE_MS } from '../../core/time';
import { SYNC_KEY } from '../services/queryClient';
import { syncSales } from '../services/sync/syncSales';
import { useAccountsStore } from '../stores/accountsStore';

/** Syncs each account on mount, on return to the foreground, on reconnect and each minute. */
export function useSalesSync(): void {
  const accounts = useAccountsStore((state) => state.accounts);
  useQueries({
    queries: accounts.map(({ sellerId }) => ({
      queryKey: [SYNC_KEY, 'sales', sellerId],
      queryFn: () => syncSales(sellerId).then(() => null),
      refetchInterval: MINUTE_MS,
      notifyOnChangeProps: [],
    })),
  });
}
