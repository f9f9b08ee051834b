import {
  findChannelAds,
  getShortenedRange,
  sumAds,
  type AdTotal,
  type ChannelAdTotal,
  type ChannelAds,
} from '../adSummary';
import { getEarlierDay, type DayRange } from '../days';
import {
  calculateAcos,
  calculateConversion,
  calculateCpc,
  calculateCtr,
  calculateOrganicSales,
  calculateRoas,
  sumCompleteFigures,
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

export type NetPoint = {
  month: DayRange;
  totals: ChannelAdTotal[];
  salesMinor: Figure;
  spendMinor: Figure;
  netMinor: Figure;
  status: IntervalStatus;
};

export function attachAds<Sales extends ChannelSales>(
  channelSales: Sales[],
  channelAds: ChannelAds[],
): (Sales & AdvertisedSales)[] {
  return channelSales.flatMap((sales) => {
    const ads = findChannelAds(channelAds, sales.channel);
    return ads ? { ...sales, ads } : [];
  });
}

export function sumChannelAds(sales: AdvertisedSales, range: DayRange): ChannelAdTotal {
  return { ...sales.ads, ...sumAds(sales.ads, sales, range), range };
}

function sumNetMonth(channels: AdvertisedSales[], month: DayRange): NetPoint {
  const totals = channels
    .filter(({ channel }) => channel.today >= month.start)
    .map((sales) =>
      sumChannelAds(sales, { ...month, end: getEarlierDay(month.end, sales.channel.today) }),
    );
  // As on the Dashboard, NET is unknown until it is known for every channel.
  const netMinor = sumCompleteFigures(totals.map((total) => total.netMinor));

  function getStatus(): IntervalStatus {
    const isShortened = totals.some((total) => getShortenedRange(total, total.range));
    if (netMinor === null || isShortened) return 'incomplete';
    if (isUnfinished(month, channels)) return 'unfinished';
    return totals.some(({ isPartial }) => isPartial) ? 'unsettled' : 'final';
  }

  return {
    month,
    totals,
    salesMinor: sumCompleteFigures(totals.map((total) => total.coveredSalesMinor)),
    spendMinor: sumCompleteFigures(totals.map((total) => total.spendMinor)),
    netMinor,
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
