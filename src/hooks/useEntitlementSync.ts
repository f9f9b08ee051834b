import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { MINUTE_MS, SECOND_MS } from '../../core/time';
import { SYNC_KEY } from '../services/queryClient';
import { syncEntitlement } from '../services/sync/syncEntitlement';
import { useAccountsStore } from '../stores/accountsStore';
import {
  isEntitlementOverdue,
  lockOverdueEntitlement,
  useEntitlementStore,
} from '../stores/entitlementStore';
import { subscribeToTime } from './useCurrentMinuteMs';

// Paid screens stay open this long past the expiry while a renewal is verified, so they do not flicker.
const RENEWAL_TIMEOUT_MS = 10 * SECOND_MS;
// The phone's clock can reach the expiry a few seconds before the store's does.
const RENEWAL_POLL_INTERVAL_MS = 3 * SECOND_MS;

/** Presents the store's proof on mount, on return to the foreground, on reconnect and at expiry. */
export function useEntitlementSync(): void {
  const entitlement = useEntitlementStore();
  const isOverdue = useSyncExternalStore(subscribeToTime, () => isEntitlementOverdue(entitlement));
  const isRenewalUnverified = entitlement.willRenew && !entitlement.pro;
  // Reconnecting a revoked account can create a new Firebase user, who has no entitlement yet.
  const revokedCount = useAccountsStore((state) => state.revokedSellerIds.length);

  const { refetch } = useQuery({
    queryKey: [SYNC_KEY, 'entitlement', revokedCount],
    queryFn: () => syncEntitlement().then(() => null),
    refetchInterval: ({ state }) => {
      if (isOverdue) return RENEWAL_POLL_INTERVAL_MS;
      return isRenewalUnverified || state.error ? MINUTE_MS : false;
    },
    notifyOnChangeProps: [],
  });

  useEffect(() => {
    if (!isOverdue) return;
    void refetch();
    const timeoutMs = entitlement.willRenew ? RENEWAL_TIMEOUT_MS : 0;
    const timer = setTimeout(lockOverdueEntitlement, timeoutMs);
    return () => clearTimeout(timer);
  }, [isOverdue, entitlement.willRenew, refetch]);
}
