import { useMemo } from 'react';
import { listAdvertisedChannelKeys } from '../../core/adSummary';
import { attachAds, type AdvertisedSales } from '../../core/analytics/adAnalytics';
import { getMonthlyHistoryRange } from '../../core/analytics/calendarIntervals';
import { listSalesGroups } from '../../core/analytics/currencyGroups';
import { listPriorSellingKeys } from '../../core/analytics/growth';
import type { CurrencyGroup } from '../../core/channels';
import type { Period } from '../../core/periods';
import { summarizeSales, type ChannelSummary } from '../../core/salesSummary';
import { getHistoryScope } from '../services/figures/dayRowTable';
import { salesTable } from '../services/figures/salesTable';
import { useChannelAds } from './useChannelAds';
import { useChannels } from './useChannels';
import { useChannelSeries } from './useChannelSeries';

export type AnalyticsChannel = ChannelSummary & AdvertisedSales;
export type AnalyticsGroup = CurrencyGroup<AnalyticsChannel>;
export type AnalyticsSummary = ReturnType<typeof useAnalyticsSummary>;

// The period before these can start more than one calendar year back.
const YEAR_PERIOD_NAMES: Period['name'][] = ['thisYear', 'lastYear'];

/** The Dashboard's summary of `period`, and its channels grouped by currency. */
export function useAnalyticsSummary(
  period: Period,
  { scope = getHistoryScope(period), includesPriorPeriod = false } = {},
) {
  const needsAllSales = includesPriorPeriod && YEAR_PERIOD_NAMES.includes(period.name);
  const sales = useChannelSeries(salesTable, needsAllSales ? 'all' : scope);
  const { channelAds, isLoading: areAdsLoading } = useChannelAds(scope);
  const channelSales = sales.channelSeries;

  const figures = useMemo(() => {
    const summary = summarizeSales(channelSales, period, [
      ...listAdvertisedChannelKeys(channelAds, period),
      ...(includesPriorPeriod ? listPriorSellingKeys(channelSales, period) : []),
    ]);
    const groups = listSalesGroups(summary).map(({ currency, items }): AnalyticsGroup => ({
      currency,
      items: attachAds(items, channelAds),
    }));
    return { summary, groups };
  }, [channelSales, channelAds, period, includesPriorPeriod]);

  return { ...figures, channelSales, isLoading: sales.isLoading || areAdsLoading };
}

export function useMonthlyHistorySummary(): AnalyticsSummary {
  const channels = useChannels();
  const period = useMemo((): Period => {
    if (channels.length === 0) return { name: 'today' };
    const range = getMonthlyHistoryRange(channels.map((channel) => ({ channel })));
    return { name: 'custom', range };
  }, [channels]);
  // Thirteen months never reach back further than last year.
  return useAnalyticsSummary(period, { scope: 'recent' });
}
