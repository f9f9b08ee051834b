import type { SalesRow } from './contracts/sales';
import { addDays, getEarlierDay, getTrailingRange, type Day, type DayRange } from './days';
import { findFirstUnknownDay, type DaySeries } from './daySeries';
import { getAmazonHistoryRange } from './periods';

/** Cancellations lower past days, so this many days are fetched again by every sync. */
export const RESTATEMENT_DAY_COUNT = 30;

/** The days a sync must fetch. Deriving them from the stored rows is what resumes an import. */
export function getSalesSyncRange(series: DaySeries<SalesRow> | null, today: Day): DayRange {
  const recentRange = getTrailingRange(today, RESTATEMENT_DAY_COUNT);
  // The oldest day is not required: it expires at Amazon first if the phone's clock is behind.
  const requiredRange = { start: addDays(getAmazonHistoryRange(today).start, 1), end: today };
  const firstUnknownDay = findFirstUnknownDay(series, requiredRange);
  if (firstUnknownDay === null) return recentRange;
  // The last known day was still in progress when it was fetched.
  return { start: getEarlierDay(addDays(firstUnknownDay, -1), recentRange.start), end: today };
}
