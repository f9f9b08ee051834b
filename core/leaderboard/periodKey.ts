import { getMonthKey, getMonthRange, getUtcDay, type DayRange } from '../days';
import { DAY_MS } from '../time';

export function getPeriodRange(periodKey: string): DayRange {
  return getMonthRange(`${periodKey}-01`);
}

/** Two periods are open around the turn of a month, because marketplaces are in different zones. */
export function isPeriodOpen(periodKey: string, nowMs: number): boolean {
  return [nowMs - DAY_MS, nowMs + DAY_MS].some(
    (timeMs) => getMonthKey(getUtcDay(timeMs)) === periodKey,
  );
}
