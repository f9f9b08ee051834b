import type { Channel } from '../../../core/channels';
import { getComparisonDay } from '../../../core/orderTrend';
import { callBackendInBackground } from '../api/backend';
import { writeHourlyOrders } from '../figures/hourlyOrders';

/** Fetches last week's hourly rows for as many of `channels` as the rate limit allows. */
export async function syncHourlyOrders(sellerId: string, channels: Channel[]): Promise<void> {
  const days = channels.map((channel) => ({
    marketplaceId: channel.marketplace.id,
    day: getComparisonDay(channel),
  }));
  const { results } = await callBackendInBackground('getHourlyOrders', { sellerId, days });
  for (const channel of channels) {
    const result = results.find(({ marketplaceId }) => marketplaceId === channel.marketplace.id);
    if (result) await writeHourlyOrders(channel, result);
  }
}
