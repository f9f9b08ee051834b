import { sumAds, type AdTotal, type ChannelAds } from '../adSummary';
import type { Channel } from '../channels';
import { getEarlierDay, mergeRanges, type DayRange } from '../days';
import {
  calculateAcos,
  calculateConversion,
  calculateCpc,
  calculateCtr,
  calculateOrganicSales,
  calculateRoas,
  sumKnownFigures,
  type Figure,
} from '../metrics';
import type { ChannelSales } from '../salesSummary';
import {
  getMonthlyHistoryRange,
  isUnfinished,
  listCalendarIntervals,
  type IntervalStatus,
} from './calendarIntervals';
import { calculateShare } from './shares';

export type AdvertisedSales = ChannelSales & { ads: ChannelAds };

/** `range` is the range that was asked for. */
export type ChannelAdTotal = AdTotal & { channel: Channel; range: DayRange };

export type NetPoint = {
  month: DayRange;
  /** The days that the figures cover. */
  range: DayRange;
  salesMinor: Figure;
  spendMinor: Figure;
  netMinor: Figure;
  missingChannels: ChannelAdTotal[];
  status: IntervalStatus;
};

export function attachAds<Sales extends ChannelSales>(
  channelSales: Sales[],
  channelAds: ChannelAds[],
): (Sales & AdvertisedSales)[] {
  return channelSales.flatMap((sales) => {
    const ads = channelAds.find(({ channel }) => channel.key === sales.channel.key);
    return ads ? { ...sales, ads } : [];
  });
}

export function sumChannelAds(sales: AdvertisedSales, range: DayRange): ChannelAdTotal {
  return { ...sumAds(sales.ads, sales, range), channel: sales.channel, range };
}

export function isFullyCovered({ coveredRange, range }: ChannelAdTotal): boolean {
  return coveredRange?.start === range.start && coveredRange.end === range.end;
}

function sumNetMonth(channels: AdvertisedSales[], month: DayRange): NetPoint {
  const totals = channels
    .filter(({ channel }) => channel.today >= month.start)
    .map((sales) =>
      sumChannelAds(sales, { ...month, end: getEarlierDay(month.end, sales.channel.today) }),
    );
  // Sales count only where the spend is known too, so that the three figures add up.
  const knownTotals = totals.filter(({ netMinor }) => netMinor !== null);
  const coveredRanges = knownTotals.flatMap(({ coveredRange }) => coveredRange ?? []);

  function getStatus(): IntervalStatus {
    if (knownTotals.length < totals.length || !totals.every(isFullyCovered)) return 'incomplete';
    if (isUnfinished(month, channels)) return 'unfinished';
    return totals.some(({ isPartial }) => isPartial) ? 'incomplete' : 'final';
  }

  return {
    month,
    range: coveredRanges.length > 0 ? coveredRanges.reduce(mergeRanges) : month,
    salesMinor: sumKnownFigures(knownTotals.map((total) => total.coveredSalesMinor)),
    spendMinor: sumKnownFigures(knownTotals.map((total) => total.spendMinor)),
    netMinor: sumKnownFigures(knownTotals.map((total) => total.netMinor)),
    missingChannels: totals.filter(({ netMinor }) => netMinor === null),
    status: getStatus(),
  };
}

/** `channels` must share one currency. */
export function listNetPoints(channels: AdvertisedSales[]): NetPoint[] {
  return listCalendarIntervals(getMonthlyHistoryRange(channels), 'month').map((month) =>
    sumNetMonth(channels, month),
  );
}

export function isSplitKnown({ coveredSalesMinor, adSalesMinor }: AdTotal): boolean {
  return coveredSalesMinor !== null && adSalesMinor !== null;
}

/** Splits the summed rows of the totals that know both their sales and their ad sales. */
export function splitRevenue(totals: AdTotal[]) {
  const knownTotals = totals.filter(isSplitKnown);
  const salesMinor = sumKnownFigures(knownTotals.map((total) => total.coveredSalesMinor));
  const adSalesMinor = sumKnownFigures(knownTotals.map((total) => total.adSalesMinor));
  const organicMinor = calculateOrganicSales(salesMinor, adSalesMinor);
  // Ad sales can exceed sales, and the two shares must still add up to one.
  const wholeMinor = sumKnownFigures([organicMinor, adSalesMinor]);
  return {
    salesMinor,
    organic: { amountMinor: organicMinor, share: calculateShare(organicMinor, wholeMinor) },
    adDriven: { amountMinor: adSalesMinor, share: calculateShare(adSalesMinor, wholeMinor) },
    isFloored: wholeMinor !== salesMinor,
  };
}

export function calculateEfficiency(total: AdTotal) {
  const { reportedSpendMinor, adSalesMinor, adOrderCount, clickCount, impressionCount } = total;
  return {
    acos: calculateAcos(reportedSpendMinor, adSalesMinor),
    roas: calculateRoas(adSalesMinor, reportedSpendMinor),
    ctr: calculateCtr(clickCount, impressionCount),
    cpcMinor: calculateCpc(reportedSpendMinor, clickCount),
    conversion: calculateConversion(adOrderCount, clickCount),
  };
}
