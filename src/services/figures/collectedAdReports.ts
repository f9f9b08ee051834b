import { z } from 'zod';
import { MAX_COLLECTED_REPORT_COUNT, type AdTableName } from '../../../core/contracts/ads';
import type { MarketplaceId } from '../../../core/marketplaces';
import {
  getStorageKey,
  getStoredQueryOptions,
  updateAccountValues,
  type StoragePath,
} from './accountStorage';
import { readStoredValue } from './storedValues';

/** Rows cannot tell two reports of the same day apart, so the recent reports' ids are kept. */
const collectedReportsSchema = z.object({
  requestedAtMs: z.int().nullable(),
  idsByMarketplace: z.record(z.string(), z.array(z.string())),
});
type CollectedReports = z.infer<typeof collectedReportsSchema>;

const getPath = (sellerId: string, tableName: AdTableName): StoragePath => [
  sellerId,
  'adReports',
  tableName,
];

export async function readCollectedReports(
  sellerId: string,
  tableName: AdTableName,
): Promise<CollectedReports> {
  const stored = await readStoredValue(
    getStorageKey(getPath(sellerId, tableName)),
    collectedReportsSchema,
  );
  return stored ?? { requestedAtMs: null, idsByMarketplace: {} };
}

export function getCollectedReportsQueryOptions(sellerId: string, tableName: AdTableName) {
  return getStoredQueryOptions(getPath(sellerId, tableName), () =>
    readCollectedReports(sellerId, tableName),
  );
}

export function addCollectedReport(
  sellerId: string,
  tableName: AdTableName,
  report: { reportId: string; requestedAtMs: number; marketplaceIds: MarketplaceId[] },
): Promise<void> {
  const path = getPath(sellerId, tableName);
  return updateAccountValues(path, async () => {
    const { idsByMarketplace } = await readCollectedReports(sellerId, tableName);
    for (const marketplaceId of report.marketplaceIds) {
      const reportIds = [...(idsByMarketplace[marketplaceId] ?? []), report.reportId];
      idsByMarketplace[marketplaceId] = reportIds.slice(-MAX_COLLECTED_REPORT_COUNT);
    }
    return [[getStorageKey(path), { requestedAtMs: report.requestedAtMs, idsByMarketplace }]];
  });
}
