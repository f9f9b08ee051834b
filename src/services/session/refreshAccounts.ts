import { HOUR_MS, MINUTE_MS } from '../../../core/time';
import {
  findAccount,
  getAccounts,
  isAccountRevoked,
  updateAccounts,
  type StoredAccount,
} from '../../stores/accountsStore';
import {
  findAdsConnection,
  markAdsRevoked,
  setAdsConnection,
} from '../../stores/adsConnectionsStore';
import { callBackendInBackground } from '../api/backend';
import { getNowMs } from '../deviceServices';
import { refetchActiveSyncs } from '../queryClient';

// Under a day, so that a seller who looks each morning gets a refresh each morning.
const REFRESH_INTERVAL_MS = 20 * HOUR_MS;
const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

const attemptTimesMs = new Map<string, number>();

// The distance is absolute, so that a clock that was set back does not postpone a refresh.
function hasElapsed(intervalMs: number, sinceMs = 0): boolean {
  return Math.abs(getNowMs() - sinceMs) >= intervalMs;
}

function isRefreshDue({ sellerId, refreshedAtMs }: StoredAccount): boolean {
  return (
    !isAccountRevoked(sellerId) &&
    hasElapsed(REFRESH_INTERVAL_MS, refreshedAtMs) &&
    hasElapsed(RETRY_INTERVAL_MS, attemptTimesMs.get(sellerId))
  );
}

function countFigureSources(sellerId: string): number {
  const marketplaceCount = findAccount(sellerId)?.marketplaces.length ?? 0;
  return marketplaceCount + (findAdsConnection(sellerId)?.marketplaceIds.length ?? 0);
}

async function refreshAccount({ sellerId, connectedAtMs }: StoredAccount): Promise<void> {
  attemptTimesMs.set(sellerId, getNowMs());
  const previousAdsConnection = findAdsConnection(sellerId);
  const previousSourceCount = countFigureSources(sellerId);
  const { account, adsConnection } = await callBackendInBackground('refreshAccount', { sellerId });

  const isOutdated =
    findAccount(sellerId)?.connectedAtMs !== connectedAtMs ||
    findAdsConnection(sellerId) !== previousAdsConnection;
  if (isOutdated) return;

  updateAccounts([{ ...account, refreshedAtMs: getNowMs() }]);
  if (adsConnection) setAdsConnection(sellerId, { ...adsConnection, isRevoked: false });
  else markAdsRevoked(sellerId);
  if (countFigureSources(sellerId) !== previousSourceCount) void refetchActiveSyncs();
}

/** Picks up marketplaces and advertising profiles that an account gained since its sign-in. */
export async function refreshDueAccounts(): Promise<void> {
  await Promise.allSettled(getAccounts().filter(isRefreshDue).map(refreshAccount));
}
