import { addDays, countDays, getTrailingRange, type DayRange } from '../days';
import { calculateGrowth, type Figure } from '../metrics';
import type { Period } from '../periods';
import {
  resolveChannelPeriod,
  sumSales,
  type ChannelSales,
  type ChannelSummary,
} from '../salesSummary';
import { addSalesTotals, getOverallRange } from './currencyGroups';

const GROWTH_MEASURES = ['salesMinor', 'orderCount', 'unitCount'] as const;

export type MeasureGrowth = {
  measure: (typeof GROWTH_MEASURES)[number];
  current: Figure;
  prior: Figure;
  growth: Figure;
};

export type GrowthSummary = {
  currentRange: DayRange;
  priorRange: DayRange;
  isUnfinished: boolean;
  /** False when any day of the prior period lies outside the stored history. */
  isPriorKnown: boolean;
  measures: MeasureGrowth[];
};

/** The same number of days, immediately before `range`. */
export function getPriorRange(range: DayRange): DayRange {
  return getTrailingRange(addDays(range.start, -1), countDays(range));
}

/** A channel that sold only in the prior period must still count, or growth would be overstated. */
export function listPriorSellingKeys(channelSales: ChannelSales[], period: Period): string[] {
  return channelSales
    .filter((sales) => {
      const priorRange = getPriorRange(resolveChannelPeriod(sales, period));
      return (sumSales(sales.series, priorRange).orderCount ?? 0) > 0;
    })
    .map(({ channel }) => channel.key);
}

/** `channels` must share one currency. Growth is unknown unless both periods are fully known. */
export function summarizeGrowth(channels: ChannelSummary[]): GrowthSummary {
  const priorChannels = channels.map(({ series, range }) => {
    const priorRange = getPriorRange(range);
    return { ...sumSales(series, priorRange), range: priorRange };
  });
  const currentTotal = addSalesTotals(channels);
  const priorTotal = addSalesTotals(priorChannels);

  return {
    currentRange: getOverallRange(channels),
    priorRange: getOverallRange(priorChannels),
    isUnfinished: channels.some(({ channel, range }) => range.end >= channel.today),
    isPriorKnown: priorTotal.isComplete,
    measures: GROWTH_MEASURES.map((measure) => {
      const current = currentTotal[measure];
      const prior = priorTotal.isComplete ? priorTotal[measure] : null;
      const growth = currentTotal.isComplete ? calculateGrowth(current, prior) : null;
      return { measure, current, prior, growth };
    }),
  };
}
