import {
  addDays,
  getEarlierDay,
  getMonthRange,
  getTrailingRange,
  getYear,
  getYearRange,
  type Day,
  type DayRange,
} from './days';

export const PERIOD_PRESETS = [
  'today',
  'yesterday',
  'last7',
  'thisMonth',
  'lastMonth',
  'last90',
  'thisYear',
  'lastYear',
  'allTime',
] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export type Period = { name: PeriodPreset } | { name: 'custom'; range: DayRange };

export type CustomRangeError = 'endBeforeStart' | 'beforeAccountStart' | 'inFuture';

/**
 * Resolves `period` for one marketplace, from its own `today` and the `firstDay` it has rows for.
 * The range is empty (`end < start`) when a custom range has not begun in that marketplace.
 */
export function resolvePeriod(period: Period, today: Day, firstDay: Day): DayRange {
  switch (period.name) {
    case 'today':
      return getTrailingRange(today, 1);
    case 'yesterday':
      return getTrailingRange(addDays(today, -1), 1);
    case 'last7':
      return getTrailingRange(today, 7);
    case 'thisMonth':
      return { start: getMonthRange(today).start, end: today };
    case 'lastMonth':
      return getMonthRange(today, -1);
    case 'last90':
      return getTrailingRange(today, 90);
    case 'thisYear':
      return { start: getYearRange(getYear(today)).start, end: today };
    case 'lastYear':
      return getYearRange(getYear(today) - 1);
    case 'allTime':
      return { start: firstDay, end: today };
    case 'custom':
      return { start: period.range.start, end: getEarlierDay(period.range.end, today) };
  }
}

/** `available` runs from the account's first day to the latest marketplace's today. */
export function validateCustomRange(range: DayRange, available: DayRange): CustomRangeError | null {
  if (range.end < range.start) return 'endBeforeStart';
  if (range.start < available.start) return 'beforeAccountStart';
  if (range.end > available.end) return 'inFuture';
  return null;
}

/** The days Amazon serves in full: the day exactly two years back is already partly expired. */
export function getAmazonHistoryRange(today: Day): DayRange {
  const oldestMonth = getMonthRange(today, -24);
  const sameDayOfMonth = `${oldestMonth.start.slice(0, 8)}${today.slice(8)}`;
  return { start: addDays(getEarlierDay(sameDayOfMonth, oldestMonth.end), 1), end: today };
}

/** The days that reports cover. Amazon's oldest day is a margin for a request made at midnight. */
export function getReportableRange(today: Day): DayRange {
  return { start: addDays(getAmazonHistoryRange(today).start, 1), end: today };
}
