import type { Channel } from '../../../core/channels';
import type { SalesRow } from '../../../core/contracts/sales';
import { addDays, countDays, listYears, mergeRanges, type DayRange } from '../../../core/days';
import { OperationError, getErrorCode, type ErrorCode } from '../../../core/errors';
import { getAmazonHistoryRange } from '../../../core/periods';
import { RESTATEMENT_DAY_COUNT, getSalesSyncRange } from '../../../core/salesSyncRange';
import { getChannels } from '../../stores/accountsStore';
import {
  finishChannelSync,
  isChannelSyncing,
  startChannelSyncs,
} from '../../stores/salesProgressStore';
import { streamFromBackend } from '../api/backend';
import type { SeriesUpdate } from '../figures/dayRowTable';
import { salesTable } from '../figures/salesTable';

type ChannelPlan = { channel: Channel; range: DayRange };

async function planChannelSync(channel: Channel): Promise<ChannelPlan> {
  const { series } = await salesTable.readSeries(
    channel,
    listYears(getAmazonHistoryRange(channel.today)),
  );
  return { channel, range: getSalesSyncRange(series, channel.today) };
}

async function storeUpdates(sellerId: string, updates: SeriesUpdate<SalesRow>[]): Promise<void> {
  let errorCode: ErrorCode | null = null;
  try {
    await salesTable.writeUpdates(sellerId, updates);
  } catch (error) {
    errorCode = getErrorCode(error);
  }
  for (const { channel } of updates) finishChannelSync(channel.key, errorCode);
}

/** Removes each channel from `unanswered` when its chunk arrives. */
async function fetchPlans(
  sellerId: string,
  plans: ChannelPlan[],
  unanswered: Set<Channel>,
): Promise<void> {
  if (plans.length === 0) return;
  const { start, end } = plans.map(({ range }) => range).reduce(mergeRanges);
  const marketplaceIds = plans.map(({ channel }) => channel.marketplace.id);
  // The extra day covers a phone clock that is behind at midnight. The backend clamps it.
  const request = { sellerId, marketplaceIds, period: { start, end: addDays(end, 1) } };

  // The chunks that arrive during one write are stored together by the next.
  const queuedUpdates: SeriesUpdate<SalesRow>[] = [];
  let lastWrite = Promise.resolve();
  try {
    await streamFromBackend('streamSales', request, (chunk) => {
      const channel = plans.find(
        (plan) => plan.channel.marketplace.id === chunk.marketplaceId,
      )?.channel;
      if (!channel || !unanswered.delete(channel)) return;
      if (!chunk.ok) return finishChannelSync(channel.key, chunk.errorCode);
      if (chunk.currency !== channel.marketplace.currency)
        return finishChannelSync(channel.key, 'unexpected_response');
      queuedUpdates.push({ channel, series: chunk, fetchedAtMs: chunk.fetchedAtMs });
      lastWrite = lastWrite.then(() => storeUpdates(sellerId, queuedUpdates.splice(0)));
    });
  } finally {
    await lastWrite;
  }
}

/** Fetches an account's day rows into storage. Marketplaces still being fetched are skipped. */
export async function syncSales(sellerId: string): Promise<void> {
  const channels = getChannels().filter(
    (channel) => channel.sellerId === sellerId && !isChannelSyncing(channel.key),
  );
  const unanswered = new Set(channels);
  startChannelSyncs(channels.map(({ key }) => key));
  try {
    const plans = await Promise.all(channels.map(planChannelSync));
    // A marketplace that lacks history must not make the others fetch two years again.
    const refreshPlans = plans.filter(({ range }) => countDays(range) <= RESTATEMENT_DAY_COUNT);
    const importPlans = plans.filter((plan) => !refreshPlans.includes(plan));
    await Promise.all([
      fetchPlans(sellerId, refreshPlans, unanswered),
      fetchPlans(sellerId, importPlans, unanswered),
    ]);
    if (unanswered.size > 0) {
      throw new OperationError(
        'unexpected_response',
        `streamSales omitted ${unanswered.size} marketplaces`,
      );
    }
  } catch (error) {
    for (const { key } of unanswered) finishChannelSync(key, getErrorCode(error));
    throw error;
  }
}
