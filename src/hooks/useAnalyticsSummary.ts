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
import { useChannelSeries } from './useChannelSeries';
import { usePeriod } from './usePeriod';

export type AnalyticsChannel = ChannelSummary & AdvertisedSales;
export type AnalyticsGroup = CurrencyGroup<AnalyticsChannel>;
export type AnalyticsSummary = ReturnType<typeof useAnalyticsSummary>;

// The period before these can start more than one calendar year back.
const YEAR_PERIOD_NAMES: Period['name'][] = ['thisYear', 'lastYear'];

type SummaryOptions = {
  /** Summarizes the last thirteen months instead of the selected period. */
  isMonthlyHistory: boolean;
  includesPriorPeriod: boolean;
};

/** The Dashboard's summary of the selected period, and its channels grouped by currency. */
export function useAnalyticsSummary({ isMonthlyHistory, includesPriorPeriod }: SummaryOptions) {
  const selectedPeriod = usePeriod();
  // Either scope holds thirteen months, and the selected period's is already in memory.
  const scope = getHistoryScope(selectedPeriod);
  const needsAllSales = includesPriorPeriod && YEAR_PERIOD_NAMES.includes(selectedPeriod.name);
  const sales = useChannelSeries(salesTable, needsAllSales ? 'all' : scope);
  const { channelAds, isLoading: areAdsLoading } = useChannelAds(scope);
  const channelSales = sales.channelSeries;

  const figures = useMemo(() => {
    const period: Period =
      isMonthlyHistory && channelSales.length > 0
        ? { name: 'custom', range: getMonthlyHistoryRange(channelSales) }
        : selectedPeriod;
    const summary = summarizeSales(channelSales, period, [
      ...listAdvertisedChannelKeys(channelAds, period),
      ...(includesPriorPeriod ? listPriorSellingKeys(channelSales, period) : []),
    ]);
    const groups = listSalesGroups(summary).map(({ currency, items }): AnalyticsGroup => ({
      currency,
      items: attachAds(items, channelAds),
    }));
    return { summary, groups };
  }, [channelSales, channelAds, selectedPeriod, isMonthlyHistory, includesPriorPeriod]);

  return { ...figures, channelSales, isLoading: sales.isLoading || areAdsLoading };
}
