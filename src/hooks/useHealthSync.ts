import { queryOptions, useQueries } from '@tanstack/react-query';
import type { SellerAccount } from '../../core/contracts/session';
import { MINUTE_MS } from '../../core/time';
import { SYNC_KEY } from '../services/queryClient';
import { syncHealthIfDue } from '../services/sync/syncHealth';
import { useAccountsStore } from '../stores/accountsStore';

const CHECK_INTERVAL_MS = 5 * MINUTE_MS;

function getSyncOptions(account: SellerAccount) {
  return queryOptions({
    queryKey: [SYNC_KEY, 'healthIfDue', account.sellerId],
    queryFn: () => syncHealthIfDue(account),
    refetchInterval: CHECK_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

/** Builds up the history while the Health tab is closed, at about one call in four hours. */
export function useHealthSync(): void {
  const accounts = useAccountsStore((state) => state.accounts);
  useQueries({ queries: accounts.map(getSyncOptions) });
}
