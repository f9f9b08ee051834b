import { ZERO_AD_ROW, type AdSeries } from './adRows';
import type { Channel } from './channels';
import { DAILY_PRODUCT_DAY_COUNT, type ProductBucket } from './contracts/ads';
import {
  countDays,
  getMonthKey,
  getTrailingRange,
  intersectRanges,
  listDays,
  listMonths,
  mergeRanges,
  type Day,
  type DayRange,
} from './days';
import { sumRange } from './daySeries';
import { sumBy } from './lists';
import { getAmazonHistoryRange, getReportableRange } from './periods';

type ProductAdTotal = { asin: string; spendMinor: number; adSalesMinor: number };

export type ChannelProductAds = {
  channel: Channel;
  /** Null until a product report covers the period. */
  products: ProductAdTotal[] | null;
  /** What the campaigns spent and sold beyond their products. */
  unassigned: Omit<ProductAdTotal, 'asin'>;
  range: DayRange;
  /** `range` was widened to whole months, because older product rows are monthly. */
  isWidened: boolean;
  /** False while some days of `range` have no product report. */
  isComplete: boolean;
};

/** The sum of some stored buckets, and the days that each of them covers. */
export type ProductSums = { totalsByAsin: Map<string, ProductAdTotal>; ranges: DayRange[] };

function splitByMonth(range: DayRange): DayRange[] {
  return listMonths(range).flatMap((month) => intersectRanges(range, month) ?? []);
}

/** For each month of `range`, its day buckets if all are stored, or else its month bucket. */
export function selectBucketNames(storedNames: Set<string>, range: DayRange): string[][] {
  return splitByMonth(range).map((part) => {
    const dayNames = listDays(part).filter((day) => storedNames.has(day));
    const monthName = getMonthKey(part.start);
    return dayNames.length < countDays(part) && storedNames.has(monthName) ? [monthName] : dayNames;
  });
}

export function listMissingMonths(storedNames: Set<string>, today: Day): DayRange[] {
  return splitByMonth(getAmazonHistoryRange(today)).filter(
    ({ start }) => !storedNames.has(getMonthKey(start)),
  );
}

/** The day buckets that are past the daily window, and that a month bucket has replaced. */
export function listExpiredBucketNames(storedNames: Set<string>, today: Day): string[] {
  const { start } = getTrailingRange(today, DAILY_PRODUCT_DAY_COUNT);
  return [...storedNames].filter(
    (name) => name !== getMonthKey(name) && name < start && storedNames.has(getMonthKey(name)),
  );
}

export function addProductColumns(
  totalsByAsin: ProductSums['totalsByAsin'],
  { asins, spendMinor, adSalesMinor }: ProductBucket,
): void {
  asins.forEach((asin, index) => {
    const total = totalsByAsin.get(asin) ?? { asin, spendMinor: 0, adSalesMinor: 0 };
    total.spendMinor += spendMinor[index] ?? 0;
    total.adSalesMinor += adSalesMinor[index] ?? 0;
    totalsByAsin.set(asin, total);
  });
}

/** Floored at zero, since the product report can be newer than the campaign report. */
function calculateUnassigned(series: AdSeries | null, { totalsByAsin, ranges }: ProductSums) {
  let spendMinor = 0;
  let adSalesMinor = 0;
  for (const range of ranges) {
    const [campaignSpendMinor, campaignSalesMinor] =
      sumRange(series, range, ZERO_AD_ROW).sum ?? ZERO_AD_ROW;
    spendMinor += campaignSpendMinor;
    adSalesMinor += campaignSalesMinor;
  }
  for (const product of totalsByAsin.values()) {
    spendMinor -= product.spendMinor;
    adSalesMinor -= product.adSalesMinor;
  }
  return { spendMinor: Math.max(0, spendMinor), adSalesMinor: Math.max(0, adSalesMinor) };
}

/** Days that Amazon no longer keeps, or is about to drop, do not count as missing. */
function coversRange(coveredRanges: DayRange[], range: DayRange, today: Day): boolean {
  const required = intersectRanges(range, getReportableRange(today));
  if (!required) return true;
  const overlaps = coveredRanges.flatMap((covered) => intersectRanges(covered, required) ?? []);
  return sumBy(overlaps, countDays) === countDays(required);
}

export function summarizeProductAds(
  {
    channel,
    hasProfile,
    series,
  }: { channel: Channel; hasProfile: boolean; series: AdSeries | null },
  sums: ProductSums,
  requestedRange: DayRange,
): ChannelProductAds {
  const range = sums.ranges.reduce(mergeRanges, requestedRange);
  const isKnown = !hasProfile || sums.ranges.length > 0;
  return {
    channel,
    products: isKnown ? [...sums.totalsByAsin.values()] : null,
    unassigned: calculateUnassigned(series, sums),
    range,
    isWidened: range.start < requestedRange.start || range.end > requestedRange.end,
    isComplete: !hasProfile || coversRange(sums.ranges, range, channel.today),
  };
}
