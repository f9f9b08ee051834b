import type { MonthlyScore } from '../contracts/leaderboard';
import { getMonthKey } from '../days';
import { sumSales, type ChannelSales } from '../salesSummary';
import { getPeriodRange } from './periodKey';
import { selectSalesBucket } from './salesBucket';

/** The bucket of all sales in the home marketplace's month. Null while no day of it is known. */
export function calculateMonthlyScore(channelSales: ChannelSales[]): MonthlyScore | null {
  const homeChannel = channelSales[0]?.channel;
  if (!homeChannel) return null;
  const periodKey = getMonthKey(homeChannel.today);
  const amounts = channelSales.flatMap(({ channel, series }) => {
    const { salesMinor } = sumSales(series, getPeriodRange(periodKey));
    return salesMinor === null ? [] : { currency: channel.marketplace.currency, salesMinor };
  });
  return amounts.length === 0 ? null : { periodKey, salesBucketUsd: selectSalesBucket(amounts) };
}
