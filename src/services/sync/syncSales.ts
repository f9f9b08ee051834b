import type { Channel } from '../../../core/channels';
import type { SalesChunk } from '../../../core/contracts/sales';
import { addDays, countDays, listYears, mergeRanges, type DayRange } from '../../../core/days';
import { OperationError, getErrorCode } from '../../../core/errors';
import { getAmazonHistoryRange } from '../../../core/periods';
import { RESTATEMENT_DAY_COUNT, getSalesSyncRange } from '../../../core/salesSyncRange';
import { getChannels } from '../../stores/accountsStore';
import {
  finishChannelSync,
  isChannelSyncing,
  startChannelSyncs,
} from '../../stores/salesProgressStore';
import { streamFromBackend } from '../api/backend';
import { salesTable } from '../figures/salesTable';

type ChannelPlan = { channel: Channel; range: DayRange };

async function planChannelSync(channel: Channel): Promise<ChannelPlan> {
  const { series } = await salesTable.readSeries(
    channel,
    listYears(getAmazonHistoryRange(channel.today)),
  );
  return { channel, range: getSalesSyncRange(series, channel.today) };
}

async function storeChunk(channel: Channel, chunk: SalesChunk): Promise<void> {
  if (!chunk.ok)
    throw new OperationError(chunk.errorCode, `streamSales failed for ${chunk.marketplaceId}`);
  if (chunk.currency !== channel.marketplace.currency) {
    throw new OperationError(
      'unexpected_response',
      `${chunk.marketplaceId} answered in ${chunk.currency}`,
    );
  }
  await salesTable.writeSeries(channel, chunk, chunk.fetchedAtMs);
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

  const writes: Promise<void>[] = [];
  try {
    await streamFromBackend('streamSales', request, (chunk) => {
      const channel = plans.find(
        (plan) => plan.channel.marketplace.id === chunk.marketplaceId,
      )?.channel;
      if (!channel || !unanswered.delete(channel)) return;
      writes.push(
        storeChunk(channel, chunk).then(
          () => finishChannelSync(channel.key, null),
          (error: unknown) => finishChannelSync(channel.key, getErrorCode(error)),
        ),
      );
    });
  } finally {
    await Promise.all(writes);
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
