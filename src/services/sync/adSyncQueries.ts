import { queryOptions } from '@tanstack/react-query';
import type { AdTableName } from '../../../core/contracts/ads';
import { MINUTE_MS, SECOND_MS } from '../../../core/time';
import { getNextDayStartMs } from '../../../core/zoneOffsets';
import { findAccount } from '../../stores/accountsStore';
import type { StoredAdsConnection } from '../../stores/adsConnectionsStore';
import { getNowMs } from '../deviceServices';
import { SYNC_KEY, queryClient } from '../queryClient';
import { syncAdEstimates, syncAdReports } from './syncAds';

const ADS_SYNC_KEY = [SYNC_KEY, 'ads'];
const ESTIMATE_INTERVAL_MS = 5 * MINUTE_MS;
const IDLE_REPORT_INTERVAL_MS = 15 * MINUTE_MS;
const MIN_INTERVAL_MS = SECOND_MS / 4;
const ERROR_BACKOFF_STEP_MS = 5 * SECOND_MS;

export type AdsAccount = { sellerId: string; connection: StoredAdsConnection };

/** The connection is part of each key, so that a new consent or profile syncs at once. */
function getSyncKey(name: string, { sellerId, connection }: AdsAccount) {
  return [...ADS_SYNC_KEY, name, sellerId, connection];
}

function getEstimateIntervalMs(sellerId: string): number {
  const nowMs = getNowMs();
  const midnightDelaysMs = (findAccount(sellerId)?.marketplaces ?? []).map(
    ({ zoneOffsets }) => getNextDayStartMs(zoneOffsets, nowMs) - nowMs + SECOND_MS,
  );
  return Math.min(ESTIMATE_INTERVAL_MS, ...midnightDelaysMs);
}

export function getEstimateSyncOptions(account: AdsAccount) {
  return queryOptions({
    queryKey: getSyncKey('estimates', account),
    queryFn: () => syncAdEstimates(account.sellerId),
    staleTime: MINUTE_MS,
    refetchInterval: ({ state }) =>
      state.data?.length === 0 && !state.error
        ? getEstimateIntervalMs(account.sellerId)
        : MINUTE_MS,
  });
}

/** Repeats by itself for as long as the backend has a report pending. */
export function getReportSyncOptions(account: AdsAccount, tableName: AdTableName) {
  return queryOptions({
    queryKey: getSyncKey(tableName, account),
    queryFn: () => syncAdReports(account.sellerId, tableName),
    refetchInterval: ({ state }) =>
      state.error
        ? Math.min(MINUTE_MS, state.errorUpdateCount * ERROR_BACKOFF_STEP_MS)
        : Math.max(MIN_INTERVAL_MS, state.data?.nextCheckInMs ?? IDLE_REPORT_INTERVAL_MS),
  });
}

export async function restartAdSyncs(): Promise<void> {
  // An invalidation alone would join a first sync that is still in flight.
  await queryClient.cancelQueries({ queryKey: ADS_SYNC_KEY });
  await queryClient.invalidateQueries({ queryKey: ADS_SYNC_KEY });
}
