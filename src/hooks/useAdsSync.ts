import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { AdTableName } from '../../core/contracts/ads';
import { getDeviceServices } from '../services/deviceServices';
import {
  getEstimateSyncOptions,
  getReportSyncOptions,
  restartAdSyncs,
  type AdsAccount,
} from '../services/sync/adSyncQueries';
import { useAccountsStore } from '../stores/accountsStore';
import { useAdsConnectionsStore } from '../stores/adsConnectionsStore';

const CLOCK_DEBOUNCE_MS = 300;

/** The accounts whose seller and advertising grants both hold. */
export function useAdsAccounts(): AdsAccount[] {
  const { accounts, revokedSellerIds } = useAccountsStore();
  const connections = useAdsConnectionsStore((state) => state.connections);
  return accounts.flatMap(({ sellerId }) => {
    const connection = connections[sellerId];
    const isActive = connection && !connection.isRevoked && !revokedSellerIds.includes(sellerId);
    return isActive ? { sellerId, connection } : [];
  });
}

export function useAdReportSync(tableName: AdTableName): void {
  useQueries({
    queries: useAdsAccounts().map((account) => ({
      ...getReportSyncOptions(account, tableName),
      notifyOnChangeProps: [],
    })),
  });
}

/** Keeps each account's campaign totals and today's estimate current. */
export function useAdsSync(): void {
  useQueries({
    queries: useAdsAccounts().map((account) => ({
      ...getEstimateSyncOptions(account),
      notifyOnChangeProps: [],
    })),
  });
  useAdReportSync('campaigns');

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = getDeviceServices().clock.onAdjust(() => {
      clearTimeout(timer);
      timer = setTimeout(restartAdSyncs, CLOCK_DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, []);
}
