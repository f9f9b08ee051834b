import {
  SETTLED_AGE_DAY_COUNT,
  type AdRow,
  type ReportedDays,
  type SpendEstimate,
} from './contracts/ads';
import { addDays, getDayDifference, type Day, type DayRange } from './days';
import { getSeriesRange, selectRows, type DaySeries } from './daySeries';

export type AdSeries = DaySeries<AdRow>;
/** Budget usage in minor units, for the days that no report has completed. */
export type SpendEstimates = Record<Day, number>;

export const ZERO_AD_ROW: AdRow = [0, 0, 0, 0, 0, 0];

export const getReportedSpend = (row: AdRow | null): number => row?.[0] ?? 0;
/** -1 for a day without a row, which any report therefore replaces. */
const getReportAge = (row: AdRow | null): number => row?.[5] ?? -1;

export function findAdRow(series: AdSeries | null, day: Day): AdRow | null {
  return series?.rows[getDayDifference(series.start, day)] ?? null;
}

/** Amazon has left whole marketplaces out of reports, so an estimate outweighs an empty day. */
export function isSpendComplete(row: AdRow | null, estimateMinor = 0): boolean {
  return getReportAge(row) > 0 && (getReportedSpend(row) > 0 || estimateMinor === 0);
}

/** The days of `range` that have no row, or one that Amazon may have restated since. */
export function listUnsettledRanges(series: AdSeries | null, range: DayRange): DayRange[] {
  const flags = selectRows(series, range).map((row) => getReportAge(row) < SETTLED_AGE_DAY_COUNT);
  const ranges: DayRange[] = [];
  let startIndex = 0;
  flags.forEach((isUnsettled, index) => {
    if (!isUnsettled) startIndex = index + 1;
    else if (!flags[index + 1]) {
      ranges.push({ start: addDays(range.start, startIndex), end: addDays(range.start, index) });
    }
  });
  return ranges;
}

/** The row still settles in the end, or its days would be requested forever. */
function keepStoredFigures(storedRow: AdRow, reportAge: number): AdRow {
  if (reportAge < SETTLED_AGE_DAY_COUNT) return storedRow;
  const [spendMinor, adSalesMinor, adOrderCount, clickCount, impressionCount] = storedRow;
  return [spendMinor, adSalesMinor, adOrderCount, clickCount, impressionCount, reportAge];
}

/**
 * The rows to store for a report's days. It replaces whole days, except those stored from a newer
 * report, and erases nothing when it omits a marketplace that is known to have spent.
 */
export function mergeReportedDays(stored: AdSeries | null, reported: ReportedDays): AdSeries {
  const storedRows = selectRows(stored, getSeriesRange(reported));
  const isOmitted = !reported.isListed && storedRows.some((row) => getReportedSpend(row) > 0);
  const rows = reported.rows.map((row, index) => {
    const storedRow = storedRows[index] ?? null;
    if (getReportAge(storedRow) > getReportAge(row)) return storedRow;
    return isOmitted ? keepStoredFigures(storedRow ?? ZERO_AD_ROW, getReportAge(row)) : row;
  });
  return { start: reported.start, rows };
}

/** In a day's first two hours, a reading near yesterday's spend is yesterday's. */
function hasRolledOver(
  estimates: SpendEstimates,
  series: AdSeries | null,
  { day, spendMinor }: SpendEstimate,
): boolean {
  const yesterday = addDays(day, -1);
  const row = findAdRow(series, yesterday);
  const yesterdayMinor = Math.max(getReportedSpend(row), estimates[yesterday] ?? 0);
  return yesterdayMinor === 0 ? isSpendComplete(row) : spendMinor < yesterdayMinor / 2;
}

/** Adds a reading, and drops the estimates of the days that a report has completed. */
export function addSpendEstimate(
  estimates: SpendEstimates,
  series: AdSeries | null,
  estimate: SpendEstimate,
): SpendEstimates {
  if (estimate.mayIncludeYesterday && !hasRolledOver(estimates, series, estimate)) return estimates;
  // A lower reading lacks a campaign that was archived or failed, whose spend still happened.
  const spendMinor = Math.max(estimate.spendMinor, estimates[estimate.day] ?? 0);
  return Object.fromEntries(
    Object.entries({ ...estimates, [estimate.day]: spendMinor }).filter(
      ([day, estimateMinor]) => !isSpendComplete(findAdRow(series, day), estimateMinor),
    ),
  );
}
