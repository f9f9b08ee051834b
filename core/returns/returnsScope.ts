import type { Channel } from '../channels';
import type { UnitSource } from '../contracts/returns';
import type { SellerAccount } from '../contracts/session';
import {
  addDays,
  getEarlierDay,
  getLaterDay,
  getMonthRange,
  intersectRanges,
  mergeRanges,
  subtractRanges,
  type Day,
  type DayRange,
} from '../days';
import type { MarketplaceId } from '../marketplaces';
import { getReportableRange, type Period } from '../periods';
import { resolveChannelPeriod, type ChannelSales } from '../salesSummary';
import { getFirstDailyDay, type UnitBlock } from './unitBlocks';

/** One source's units in one channel. */
export type UnitSeries = {
  key: string;
  source: UnitSource;
  channel: Channel;
  /** The period's days in this channel. */
  range: DayRange;
  /** Nothing was sold before this day, so earlier days need no report. */
  firstActiveDay: Day;
};

/** What one account's return rates need for one period. */
export type ReturnsScope = {
  sellerId: string;
  connectedAtMs: number;
  channels: Channel[];
  series: UnitSeries[];
  /** Contains the range of every series. */
  range: DayRange;
  /** The latest of the channels' days. */
  today: Day;
  /** A custom range was widened to whole months, because older units are kept by month. */
  isWidened: boolean;
};

/** Stored blocks by series key, in chronological order. */
export type BlocksBySeries = Map<string, UnitBlock[]>;

export function getSeriesKey(source: UnitSource, marketplaceId: MarketplaceId): string {
  return `${source}:${marketplaceId}`;
}

function widenToStoredMonths({ start, end }: DayRange, today: Day): DayRange {
  const firstDailyDay = getFirstDailyDay(today);
  return {
    start: start < firstDailyDay ? getMonthRange(start).start : start,
    end: end < firstDailyDay ? getMonthRange(end).end : end,
  };
}

/** The first day that has orders, or whose sales are unknown. */
function findFirstActiveDay({ channel, series }: ChannelSales): Day {
  if (!series) return getReportableRange(channel.today).start;
  const index = series.rows.findIndex((row) => row?.[0] !== 0);
  return addDays(series.start, index === -1 ? series.rows.length : index);
}

/** `allChannelSales` holds each channel's whole sales history, in the order of `listChannels`. */
export function resolveReturnsScope(
  { sellerId, connectedAtMs }: SellerAccount,
  allChannelSales: ChannelSales[],
  period: Period,
): ReturnsScope {
  const channelSales = allChannelSales.filter(({ channel }) => channel.sellerId === sellerId);
  const channels = channelSales.map(({ channel }) => channel);
  const today = channels.map((channel) => channel.today).reduce(getLaterDay);
  const storedPeriod: Period =
    period.name === 'custom'
      ? { name: 'custom', range: widenToStoredMonths(period.range, today) }
      : period;

  const [home, ...others] = channelSales.map((sales) => ({
    channel: sales.channel,
    range: resolveChannelPeriod(sales, storedPeriod),
    firstActiveDay: findFirstActiveDay(sales),
  }));
  if (!home) throw new RangeError('allChannelSales has no channel of the account');
  // Sales totals can trail orders, so the home marketplace's recent days are always requested.
  home.firstActiveDay = getEarlierDay(home.firstActiveDay, getFirstDailyDay(today));
  const stores = [home, ...others];
  const firstActiveDay = stores.map((store) => store.firstActiveDay).reduce(getEarlierDay);

  const createSeries = (source: UnitSource, store: typeof home): UnitSeries => ({
    ...store,
    source,
    key: getSeriesKey(source, store.channel.marketplace.id),
  });
  const range = stores.map((store) => store.range).reduce(mergeRanges);
  return {
    sellerId,
    connectedAtMs,
    channels,
    series: [
      createSeries('fbaReturns', { ...home, firstActiveDay }),
      ...stores.map((store) => createSeries('orders', store)),
      ...stores.map((store) => createSeries('merchantReturns', store)),
    ],
    range,
    today,
    isWidened:
      period.name === 'custom' &&
      (range.start < period.range.start || range.end > period.range.end),
  };
}

/** The days that `series` needs and none of `blocks` contains, in chronological order. */
export function listMissingRanges(
  { range, firstActiveDay }: UnitSeries,
  blocks: UnitBlock[],
): DayRange[] {
  const requiredRange = intersectRanges(range, { start: firstActiveDay, end: range.end });
  return requiredRange ? subtractRanges(requiredRange, blocks) : [];
}
