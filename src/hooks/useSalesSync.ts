import { useQueries } from '@tanstack/react-query';
import { getSalesSyncOptions } from '../services/sync/salesSyncOptions';
import { useAccountsStore } from '../stores/accountsStore';

/** Syncs each account on mount, on return to the foreground, on reconnect and each minute. */
export function useSalesSync(): void {
  const accounts = useAccountsStore((state) => state.accounts);
  useQueries({ queries: accounts.map(({ sellerId }) => getSalesSyncOptions(sellerId)) });
}
