import { z } from 'zod';
import { healthSnapshotSchema, type HealthSnapshot } from '../../../core/contracts/health';
import { addHealthSnapshot, type HealthEntry } from '../../../core/health';
import type { MarketplaceId } from '../../../core/marketplaces';
import {
  getStorageKey,
  getStoredQueryOptions,
  updateAccountValues,
  type StoragePath,
} from './accountStorage';
import { readStoredValue, type StoredEntry } from './storedValues';

const historySchema = z.array(
  healthSnapshotSchema
    .pick({ rating: true, status: true })
    .extend({ firstTakenAtMs: z.int(), lastTakenAtMs: z.int() }),
);

function getHistoryPath(sellerId: string, marketplaceId: MarketplaceId): StoragePath {
  return [sellerId, 'health', marketplaceId];
}

/** Newest first. */
export async function readHealthHistory(
  sellerId: string,
  marketplaceId: MarketplaceId,
): Promise<HealthEntry[]> {
  const key = getStorageKey(getHistoryPath(sellerId, marketplaceId));
  return (await readStoredValue(key, historySchema)) ?? [];
}

export function storeHealthSnapshots(sellerId: string, snapshots: HealthSnapshot[]): Promise<void> {
  return updateAccountValues([sellerId, 'health'], async () => {
    const entries: StoredEntry[] = [];
    for (const snapshot of snapshots) {
      const storedHistory = await readHealthHistory(sellerId, snapshot.marketplaceId);
      const history = addHealthSnapshot(storedHistory, snapshot);
      const key = getStorageKey(getHistoryPath(sellerId, snapshot.marketplaceId));
      if (history !== storedHistory) entries.push([key, history]);
    }
    return entries;
  });
}

export function getHealthHistoryOptions(sellerId: string, marketplaceId: MarketplaceId) {
  return getStoredQueryOptions(getHistoryPath(sellerId, marketplaceId), () =>
    readHealthHistory(sellerId, marketplaceId),
  );
}
