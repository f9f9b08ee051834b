import {
  ZERO_AD_ROW,
  getReportedSpend,
  isSpendComplete,
  type AdSeries,
  type SpendEstimates,
} from './adRows';
import type { Channel } from './channels';
import type { AdRow } from './contracts/ads';
import { addDays, getDayDifference, getTrailingRange, type DayRange } from './days';
import { selectRows, sumRange } from './daySeries';
import { sumBy } from './lists';
import { calculateNet, sumCompleteFigures, sumKnownFigures, type Figure } from './metrics';
import type { Currency } from './money';
import { getAmazonHistoryRange, resolvePeriod, type Period } from './periods';
import {
  ACTIVITY_WINDOW_DAYS,
  sumSales,
  type ChannelSales,
  type SalesSummary,
} from './salesSummary';

export type ChannelAds = {
  channel: Channel;
  connection: 'notConnected' | 'connected' | 'revoked';
  /** Once ads are connected, a marketplace without an advertising profile has zero spend. */
  hasProfile: boolean;
  series: AdSeries | null;
  /** When the last report of the recent days was requested. */
  fetchedAtMs: number | null;
  estimates: SpendEstimates;
  estimatedAtMs: number | null;
};

export type AdTotal = {
  /** Includes today's estimate. Ratios use `reportedSpendMinor` instead. */
  spendMinor: Figure;
  netMinor: Figure;
  /** Sales over `coveredRange`: the base of NET and of the organic split. */
  coveredSalesMinor: Figure;
  reportedSpendMinor: Figure;
  adSalesMinor: Figure;
  adOrderCount: Figure;
  clickCount: Figure;
  impressionCount: Figure;
  /** The days that the figures cover. They are fewer than requested where history is shorter. */
  coveredRange: DayRange | null;
  /** At least one covered day's spend is not final. */
  isPartial: boolean;
};

export type ChannelAdTotal = ChannelAds & AdTotal & { range: DayRange };

export type AdSummary = {
  adOrderCount: Figure;
  currencyLines: { currency: Currency; spendMinor: Figure; netMinor: Figure }[];
  channels: ChannelAdTotal[];
  isPartial: boolean;
};

type DaySpend = { spendMinor: number; isComplete: boolean };

const UNKNOWN_TOTAL: AdTotal = {
  spendMinor: null,
  netMinor: null,
  coveredSalesMinor: null,
  reportedSpendMinor: null,
  adSalesMinor: null,
  adOrderCount: null,
  clickCount: null,
  impressionCount: null,
  coveredRange: null,
  isPartial: false,
};

/** Until a day is complete, its spend is the larger of the two sources and never their sum. */
function getDaySpend(row: AdRow | null, estimateMinor: number | undefined): DaySpend | null {
  if (row === null && estimateMinor === undefined) return null;
  const isComplete = isSpendComplete(row, estimateMinor);
  const reportedMinor = getReportedSpend(row);
  return {
    spendMinor: isComplete ? reportedMinor : Math.max(reportedMinor, estimateMinor ?? 0),
    isComplete,
  };
}

/** One entry per day of `range`, null where the spend is unknown. */
function listDaySpends({ series, estimates }: ChannelAds, range: DayRange): (DaySpend | null)[] {
  const estimatesByIndex = new Map(
    Object.entries(estimates).map(([day, spendMinor]) => [
      getDayDifference(range.start, day),
      spendMinor,
    ]),
  );
  return selectRows(series, range).map((row, index) =>
    getDaySpend(row, estimatesByIndex.get(index)),
  );
}

/** Skips the unknown days that Amazon no longer keeps, and stops at the next unknown day. */
function findKnownRun(ads: ChannelAds, range: DayRange) {
  const daySpends = listDaySpends(ads, range);
  // The oldest day counts as expired, since a report's dates follow the zone furthest ahead.
  const expiredDayCount =
    getDayDifference(range.start, getAmazonHistoryRange(ads.channel.today).start) + 1;
  const startIndex = daySpends.slice(0, Math.max(0, expiredDayCount)).lastIndexOf(null) + 1;
  const gapIndex = daySpends.indexOf(null, startIndex);
  const endIndex = gapIndex === -1 ? daySpends.length : gapIndex;
  if (startIndex === endIndex) return null;
  return {
    range: { start: addDays(range.start, startIndex), end: addDays(range.start, endIndex - 1) },
    daySpends: daySpends.slice(startIndex, endIndex).filter((daySpend) => daySpend !== null),
  };
}

function buildTotal(
  sales: ChannelSales,
  { range, daySpends }: { range: DayRange; daySpends: DaySpend[] },
  reportedSum: AdRow | null,
): AdTotal {
  const spendMinor = sumBy(daySpends, (daySpend) => daySpend.spendMinor);
  const { salesMinor, isComplete } = sumSales(sales.series, range);
  const coveredSalesMinor = isComplete ? salesMinor : null;
  const [
    reportedSpendMinor = null,
    adSalesMinor = null,
    adOrderCount = null,
    clickCount = null,
    impressionCount = null,
  ] = reportedSum ?? [];
  return {
    spendMinor,
    netMinor: calculateNet(coveredSalesMinor, spendMinor),
    coveredSalesMinor,
    reportedSpendMinor,
    adSalesMinor,
    adOrderCount,
    clickCount,
    impressionCount,
    coveredRange: range,
    isPartial: daySpends.some((daySpend) => !daySpend.isComplete),
  };
}

/** Every figure is unknown until the first available day of `range` has been imported. */
export function sumAds(ads: ChannelAds, sales: ChannelSales, range: DayRange): AdTotal {
  if (ads.connection === 'notConnected') return UNKNOWN_TOTAL;
  if (!ads.hasProfile || range.end < range.start) {
    return buildTotal(sales, { range, daySpends: [] }, ZERO_AD_ROW);
  }
  const run = findKnownRun(ads, range);
  if (!run) return UNKNOWN_TOTAL;
  return buildTotal(sales, run, sumRange(ads.series, run.range, ZERO_AD_ROW).sum);
}

/** The covered days, if they are fewer than those of `range`. */
export function getShortenedRange({ coveredRange }: AdTotal, range: DayRange): DayRange | null {
  const isShortened =
    coveredRange && (coveredRange.start > range.start || coveredRange.end < range.end);
  return isShortened ? coveredRange : null;
}

export function findChannelAds(channelAds: ChannelAds[], { key }: Channel): ChannelAds | undefined {
  return channelAds.find(({ channel }) => channel.key === key);
}

/** The zeros of marketplaces without a profile do not make an otherwise unknown sum known. */
function sumAdFigures(totals: ChannelAdTotal[], name: 'spendMinor' | 'adOrderCount'): Figure {
  const figures = totals
    .filter((total) => total.hasProfile || total[name] === null)
    .map((total) => total[name]);
  return figures.length === 0 ? 0 : sumKnownFigures(figures);
}

/** Has the channels and the currency lines of `salesSummary`. */
export function summarizeAds(salesSummary: SalesSummary, channelAds: ChannelAds[]): AdSummary {
  const channels = salesSummary.activeChannels.flatMap((sales) => {
    const ads = findChannelAds(channelAds, sales.channel);
    return ads ? { ...ads, ...sumAds(ads, sales, sales.range), range: sales.range } : [];
  });
  const currencyLines = salesSummary.currencyLines.map(({ currency }) => {
    const totals = channels.filter(({ channel }) => channel.marketplace.currency === currency);
    return {
      currency,
      spendMinor: sumAdFigures(totals, 'spendMinor'),
      // Under the sales of all marketplaces, the NET of only some would mislead.
      netMinor: sumCompleteFigures(totals.map(({ netMinor }) => netMinor)),
    };
  });
  return {
    adOrderCount: sumAdFigures(channels, 'adOrderCount'),
    currencyLines,
    channels,
    isPartial: channels.some(({ isPartial }) => isPartial),
  };
}

/** The channels with spend in `period` or in the last 90 days. */
export function listAdvertisedChannelKeys(channelAds: ChannelAds[], period: Period): string[] {
  return channelAds
    .filter((ads) => {
      const { today } = ads.channel;
      const ranges = [
        getTrailingRange(today, ACTIVITY_WINDOW_DAYS),
        resolvePeriod(period, today, ads.series?.start ?? today),
      ];
      return (
        ads.hasProfile &&
        ranges.some((range) => listDaySpends(ads, range).some((daySpend) => daySpend?.spendMinor))
      );
    })
    .map(({ channel }) => channel.key);
}
