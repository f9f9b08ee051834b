import { useMemo } from 'react';
import type { ChannelAds } from '../../core/adSummary';
import { getEarlierDay, type DayRange } from '../../core/days';
import { getAmazonHistoryRange, resolvePeriod, type Period } from '../../core/periods';
import { summarizeProductAds, type ChannelProductAds } from '../../core/productAdSpend';
import { getHistoryScope } from '../services/figures/dayRowTable';
import { getProductSumsQueryOptions } from '../services/figures/productAdsTable';
import { useAdReportSync } from './useAdsSync';
import { useChannelAds } from './useChannelAds';
import { useStoredValues } from './useStoredValues';

function resolveProductPeriod(
  { channel: { today }, series }: ChannelAds,
  period: Period,
): DayRange {
  const firstDay = getEarlierDay(series?.start ?? today, getAmazonHistoryRange(today).start);
  return resolvePeriod(period, today, firstDay);
}

/**
 * One entry per channel whose account has connected ads, in the order of `useChannels`. Product
 * reports are large, so they are collected only while this hook is mounted.
 */
export function useProductAds(period: Period): {
  channelProducts: ChannelProductAds[];
  isLoading: boolean;
} {
  useAdReportSync('products');
  const { channelAds, isLoading } = useChannelAds(getHistoryScope(period));
  const selections = useMemo(
    () =>
      channelAds
        .filter(({ connection }) => connection !== 'notConnected')
        .map((ads) => ({ ads, range: resolveProductPeriod(ads, period) })),
    [channelAds, period],
  );
  const storedSums = useStoredValues(
    selections.map(({ ads, range }) => getProductSumsQueryOptions(ads.channel, range)),
  );

  const channelProducts = useMemo(
    () =>
      selections.map(({ ads, range }, index) =>
        summarizeProductAds(
          ads,
          storedSums[index] ?? { totalsByAsin: new Map(), ranges: [] },
          range,
        ),
      ),
    [selections, storedSums],
  );
  return { channelProducts, isLoading: isLoading || storedSums.includes(undefined) };
}
