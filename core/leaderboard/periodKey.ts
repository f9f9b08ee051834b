import { getMonthRange, getUtcDay, type Day, type DayRange } from '../days';
import { DAY_MS } from '../time';

/** A calendar month as `YYYY-MM`. */
export function getPeriodKey(day: Day): string {
  return day.slice(0, 7);
}

export function getPeriodRange(periodKey: string): DayRange {
  return getMonthRange(`${periodKey}-01`);
}

/** Two periods are open around the turn of a month, because marketplaces are in different zones. */
export function isPeriodOpen(periodKey: string, nowMs: number): boolean {
  return [nowMs - DAY_MS, nowMs + DAY_MS].some(
    (timeMs) => getPeriodKey(getUtcDay(timeMs)) === periodKey,
  );
}
