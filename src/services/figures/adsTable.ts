import { z } from 'zod';
import { addSpendEstimate, mergeReportedDays } from '../../../core/adRows';
import type { Channel } from '../../../core/channels';
import type { AdRow, ReportedDays, SpendEstimate } from '../../../core/contracts/ads';
import { countSchema, daySchema } from '../../../core/contracts/primitives';
import { listYears } from '../../../core/days';
import { getSeriesRange } from '../../../core/daySeries';
import {
  getStorageKey,
  getStoredQueryOptions,
  updateAccountValues,
  type StoragePath,
} from './accountStorage';
import { defineDayRowTable } from './dayRowTable';
import { readStoredValue } from './storedValues';

export const adsTable = defineDayRowTable<AdRow>('ads', 6);

/** By marketplace id. One small value for the whole account keeps the launch's reads few. */
const accountEstimatesSchema = z.record(
  z.string(),
  z.object({ estimatedAtMs: z.int(), estimates: z.record(daySchema, countSchema) }),
);
type AccountEstimates = z.infer<typeof accountEstimatesSchema>;

const getEstimatesPath = (sellerId: string): StoragePath => [sellerId, 'adEstimates'];

async function readEstimates(sellerId: string): Promise<AccountEstimates> {
  return (
    (await readStoredValue(getStorageKey(getEstimatesPath(sellerId)), accountEstimatesSchema)) ?? {}
  );
}

export function getEstimatesQueryOptions(sellerId: string) {
  return getStoredQueryOptions(getEstimatesPath(sellerId), () => readEstimates(sellerId));
}

export function writeEstimates(
  sellerId: string,
  readings: { channel: Channel; estimate: SpendEstimate }[],
  estimatedAtMs: number,
): Promise<void> {
  const path = getEstimatesPath(sellerId);
  return updateAccountValues(path, async () => {
    const accountEstimates = await readEstimates(sellerId);
    for (const { channel, estimate } of readings) {
      const stored = accountEstimates[channel.marketplace.id];
      const { series } = await adsTable.readSeries(channel, 'recent');
      accountEstimates[channel.marketplace.id] = {
        estimatedAtMs: Math.max(estimatedAtMs, stored?.estimatedAtMs ?? 0),
        estimates: addSpendEstimate(stored?.estimates ?? {}, series, estimate),
      };
    }
    return [[getStorageKey(path), accountEstimates]];
  });
}

/** Only a report of the recent days moves the table's `fetchedAtMs`, which is 0 before the first. */
export async function writeReportedDays(
  channel: Channel,
  reported: ReportedDays,
  { isRecent, requestedAtMs }: { isRecent: boolean; requestedAtMs: number },
): Promise<void> {
  const stored = await adsTable.readSeries(channel, listYears(getSeriesRange(reported)));
  const fetchedAtMs = Math.max(stored.fetchedAtMs ?? 0, isRecent ? requestedAtMs : 0);
  await adsTable.writeSeries(channel, mergeReportedDays(stored.series, reported), fetchedAtMs);
}
