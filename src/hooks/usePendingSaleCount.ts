import { useEffect } from 'react';
import { addOrderCountSample, countPendingSales, listRecentSales } from '../../core/pendingSales';
import { resolveChannelPeriod, sumSales, type ChannelSales } from '../../core/salesSummary';
import { salesTable } from '../services/figures/salesTable';
import { usePushStore } from '../stores/pushStore';
import { useChannelSeries } from './useChannelSeries';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';
import { usePeriod } from './usePeriod';

/** The channel's earlier samples, followed by today's stored order count. */
function listSamples({ channel, series, fetchedAtMs }: ChannelSales) {
  const { key, today } = channel;
  const { orderCount } = sumSales(series, { start: today, end: today });
  if (orderCount === null || fetchedAtMs === null) return [];
  const earlierSamples = usePushStore.getState().orderCountSamples[key] ?? [];
  return addOrderCountSample(earlierSamples, { day: today, orderCount, fetchedAtMs });
}

/** How many pushed sales of the selected period are not in Amazon's totals yet. */
export function usePendingSaleCount(): number {
  const period = usePeriod();
  const nowMs = useCurrentMinuteMs();
  const { channelSeries } = useChannelSeries(salesTable, 'recent');
  const pushedSales = usePushStore((state) => state.pushedSales);

  useEffect(() => {
    const entries = channelSeries.map((sales) => [sales.channel.key, listSamples(sales)]);
    usePushStore.setState({ orderCountSamples: Object.fromEntries(entries) });
  }, [channelSeries]);

  return channelSeries
    .filter((sales) => resolveChannelPeriod(sales, period).end >= sales.channel.today)
    .reduce((sum, sales) => {
      const recentSales = listRecentSales(pushedSales[sales.channel.key] ?? [], nowMs);
      return sum + countPendingSales(listSamples(sales), recentSales);
    }, 0);
}
