import { mergeRanges, type DayRange } from '../../core/days';
import { getAmazonHistoryRange } from '../../core/periods';
import { salesTable } from '../services/figures/salesTable';
import { useChannelSeries } from './useChannelSeries';

/** From the first day that Amazon or the phone has rows for, to the latest marketplace's today. */
export function useAvailableRange(): DayRange | null {
  const { channelSeries, isLoading } = useChannelSeries(salesTable, 'all');
  if (isLoading || channelSeries.length === 0) return null;
  return channelSeries
    .map(({ channel, series }) =>
      series ? { start: series.start, end: channel.today } : getAmazonHistoryRange(channel.today),
    )
    .reduce(mergeRanges);
}
