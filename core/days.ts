import { DAY_MS } from './time';

/** A calendar day as `YYYY-MM-DD`. String order is chronological order. */
export type Day = string;

/** Both ends are inclusive. */
export type DayRange = { start: Day; end: Day };

export function getUtcDay(timeMs: number): Day {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function getUtcMidnightMs(day: Day): number {
  // ECMAScript reads a date without a time as UTC.
  return Date.parse(day);
}

export function addDays(day: Day, dayCount: number): Day {
  return getUtcDay(getUtcMidnightMs(day) + dayCount * DAY_MS);
}

/** Positive when `to` is later than `from`. */
export function getDayDifference(from: Day, to: Day): number {
  return (getUtcMidnightMs(to) - getUtcMidnightMs(from)) / DAY_MS;
}

export function countDays(range: DayRange): number {
  return getDayDifference(range.start, range.end) + 1;
}

export function listDays(range: DayRange): Day[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.start, index));
}

/** The `dayCount` days that end on `end`. */
export function getTrailingRange(end: Day, dayCount: number): DayRange {
  return { start: addDays(end, 1 - dayCount), end };
}

export function getEarlierDay(first: Day, second: Day): Day {
  return first < second ? first : second;
}

export function getLaterDay(first: Day, second: Day): Day {
  return first > second ? first : second;
}

export function intersectRanges(first: DayRange, second: DayRange): DayRange | null {
  const start = getLaterDay(first.start, second.start);
  const end = getEarlierDay(first.end, second.end);
  return start <= end ? { start, end } : null;
}

/** The smallest range that contains both ranges. */
export function mergeRanges(first: DayRange, second: DayRange): DayRange {
  return {
    start: getEarlierDay(first.start, second.start),
    end: getLaterDay(first.end, second.end),
  };
}

/** The parts of `range` outside all of `excludedRanges`, which must be sorted by `start`. */
export function subtractRanges(range: DayRange, excludedRanges: DayRange[]): DayRange[] {
  const parts: DayRange[] = [];
  let previousEnd = addDays(range.start, -1);
  for (const { start, end } of excludedRanges) {
    if (end <= previousEnd || start > range.end) continue;
    if (getDayDifference(previousEnd, start) > 1)
      parts.push({ start: addDays(previousEnd, 1), end: addDays(start, -1) });
    previousEnd = end;
  }
  if (previousEnd < range.end) parts.push({ start: addDays(previousEnd, 1), end: range.end });
  return parts;
}

/** The first day of `ranges`, which must be sorted by `start`, that is not before `minDay`. */
export function findFirstDayFrom(ranges: DayRange[], minDay: Day): Day | null {
  const range = ranges.find(({ end }) => end >= minDay);
  return range ? getLaterDay(range.start, minDay) : null;
}

export function getYear(day: Day): number {
  return Number(day.slice(0, 4));
}

export function getYearRange(year: number): DayRange {
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

export function listYears(range: DayRange): number[] {
  const firstYear = getYear(range.start);
  return Array.from(
    { length: getYear(range.end) - firstYear + 1 },
    (_, index) => firstYear + index,
  );
}

/** The month of `day` as `YYYY-MM`. */
export function getMonthKey(day: Day): string {
  return day.slice(0, 7);
}

/** The calendar month `monthOffset` months from the one that contains `day`. */
export function getMonthRange(day: Day, monthOffset = 0): DayRange {
  const monthIndex = Number(day.slice(5, 7)) - 1 + monthOffset;
  return {
    start: getUtcDay(Date.UTC(getYear(day), monthIndex, 1)),
    end: getUtcDay(Date.UTC(getYear(day), monthIndex + 1, 0)),
  };
}

/** The whole calendar months that overlap `range`. */
export function listMonths({ start, end }: DayRange): DayRange[] {
  const months = [];
  let month = getMonthRange(start);
  while (month.start <= end) {
    months.push(month);
    month = getMonthRange(month.start, 1);
  }
  return months;
}

/** The Monday-to-Sunday week that contains `day`. */
export function getWeekRange(day: Day): DayRange {
  const daysSinceMonday = (new Date(getUtcMidnightMs(day)).getUTCDay() + 6) % 7;
  const start = addDays(day, -daysSinceMonday);
  return { start, end: addDays(start, 6) };
}
