import {
  DAILY_PRODUCT_DAY_COUNT,
  SETTLED_AGE_DAY_COUNT,
  type AdTableName,
} from '../../../../core/contracts/ads';
import {
  addDays,
  getDayDifference,
  getMonthRange,
  getYear,
  intersectRanges,
  type Day,
  type DayRange,
} from '../../../../core/days';
import { getAmazonHistoryRange } from '../../../../core/periods';
import type { ReportLayout } from '../../amazon/ads/reports';
import { getLatestDay } from '../../timeZones';

const EPOCH_DAY = '1970-01-01';

/**
 * `recentDayCount` exceeds the days that Amazon restates, so that a phone that was off for a month
 * still needs only one report. `windowLength` is within Amazon's longest period for the unit.
 */
const TABLES = {
  campaigns: { recentDayCount: 91, historyUnit: 'day', windowLength: 120 },
  products: { recentDayCount: DAILY_PRODUCT_DAY_COUNT, historyUnit: 'month', windowLength: 24 },
} as const;

/** Describes a report without fixing its dates, since it can wait in the queue for days. */
export type AdsReportSpec = {
  tableName: AdTableName;
  /** `first` and `last` count days from today, or days or months from `EPOCH_DAY`. */
  unit: 'dayFromToday' | 'day' | 'month';
  first: number;
  last: number;
  /** The zones of the profiles that use the report. The one furthest ahead defines today. */
  timeZones: string[];
};

export function isRecentReport({ unit }: AdsReportSpec): boolean {
  return unit === 'dayFromToday';
}

export function getReportKey({ tableName, unit, first, last }: AdsReportSpec): string {
  return [tableName, unit, first, last].join(':');
}

export function getReportLayout({ tableName, unit }: AdsReportSpec): ReportLayout {
  if (tableName === 'campaigns') return 'campaignDays';
  return unit === 'month' ? 'productMonths' : 'productDays';
}

/** Recent days come before history, campaigns before products, and newer days before older. */
export function getReportPriority(spec: AdsReportSpec): number {
  const tier = (isRecentReport(spec) ? 2 : 0) + (spec.tableName === 'campaigns' ? 1 : 0);
  return tier * 1_000_000 + spec.last;
}

/** The dates of a report requested at `timeMs`. Null when Amazon no longer keeps any of them. */
export function resolveReportRange(spec: AdsReportSpec, timeMs: number): DayRange | null {
  const { unit, first, last } = spec;
  const today = getLatestDay(spec.timeZones, timeMs);
  const { start } = getAmazonHistoryRange(today);
  const lastSettledDay = addDays(today, -SETTLED_AGE_DAY_COUNT);
  switch (unit) {
    case 'dayFromToday':
      return { start: addDays(today, first), end: addDays(today, last) };
    case 'day':
      return intersectRanges(
        { start: addDays(EPOCH_DAY, first), end: addDays(EPOCH_DAY, last) },
        { start, end: lastSettledDay },
      );
    case 'month':
      return intersectRanges(
        { start: getMonthRange(EPOCH_DAY, first).start, end: getMonthRange(EPOCH_DAY, last).end },
        { start, end: getMonthRange(lastSettledDay, -1).end },
      );
  }
}

export function getRecentSpec(tableName: AdTableName, timeZones: string[]): AdsReportSpec {
  const first = 1 - TABLES[tableName].recentDayCount;
  return { tableName, unit: 'dayFromToday', first, last: 0, timeZones };
}

/** The days that Amazon keeps and that the recent report does not cover. */
export function getHistoryRange(tableName: AdTableName, today: Day): DayRange {
  return {
    start: getAmazonHistoryRange(today).start,
    end: addDays(today, -TABLES[tableName].recentDayCount),
  };
}

function countFromEpoch(day: Day, unit: 'day' | 'month'): number {
  if (unit === 'day') return getDayDifference(EPOCH_DAY, day);
  return (getYear(day) - getYear(EPOCH_DAY)) * 12 + Number(day.slice(5, 7)) - 1;
}

/** Windows lie on a fixed grid, so that all phones ask for the same reports on any day. */
export function listHistorySpecs(
  tableName: AdTableName,
  timeZones: string[],
  range: DayRange,
): AdsReportSpec[] {
  const { historyUnit: unit, windowLength } = TABLES[tableName];
  const firstIndex = Math.floor(countFromEpoch(range.start, unit) / windowLength);
  const lastIndex = Math.floor(countFromEpoch(range.end, unit) / windowLength);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => {
    const first = (lastIndex - offset) * windowLength;
    return { tableName, unit, first, last: first + windowLength - 1, timeZones };
  });
}

/** Returns the newer half, then the older one. */
export function splitSpec(spec: AdsReportSpec): AdsReportSpec[] {
  const middle = Math.floor((spec.first + spec.last) / 2);
  return [
    { ...spec, first: middle + 1 },
    { ...spec, last: middle },
  ];
}
