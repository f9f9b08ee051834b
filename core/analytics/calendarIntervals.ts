import type { Channel } from '../channels';
import {
  addDays,
  getLaterDay,
  getMonthRange,
  getWeekRange,
  type Day,
  type DayRange,
} from '../days';

const HISTORY_MONTH_COUNT = 13;

export type Granularity = 'day' | 'week' | 'month';

export type IntervalStatus =
  | 'final'
  /** It includes today. */
  | 'unfinished'
  /** The period covers only part of it. */
  | 'clipped'
  /** It has ended, but its ad spend is not final. */
  | 'unsettled'
  /** It lacks a marketplace or days. */
  | 'incomplete';

const INTERVAL_GETTERS: Record<Granularity, (day: Day) => DayRange> = {
  day: (day) => ({ start: day, end: day }),
  week: getWeekRange,
  month: getMonthRange,
};

/** The whole calendar days, weeks or months that overlap `range`. */
export function listCalendarIntervals(range: DayRange, granularity: Granularity): DayRange[] {
  const intervals: DayRange[] = [];
  let day = range.start;
  while (day <= range.end) {
    const interval = INTERVAL_GETTERS[granularity](day);
    intervals.push(interval);
    day = addDays(interval.end, 1);
  }
  return intervals;
}

/** The current month so far and the twelve before it. `items` must not be empty. */
export function getMonthlyHistoryRange(items: { channel: Channel }[]): DayRange {
  const latestToday = items.map(({ channel }) => channel.today).reduce(getLaterDay);
  return { start: getMonthRange(latestToday, 1 - HISTORY_MONTH_COUNT).start, end: latestToday };
}

export function isUnfinished(range: DayRange, items: { channel: Channel }[]): boolean {
  return items.some(({ channel }) => range.end >= channel.today);
}
