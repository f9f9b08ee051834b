import type { HealthSnapshot, HealthStatus } from './contracts/health';
import { HOUR_MS, MINUTE_MS } from './time';

export const MAX_RATING = 1000;
export const MIN_NORMAL_RATING = 200;
export const MIN_AT_RISK_RATING = 100;
const HEALTH_REFRESH_INTERVAL_MS = 4 * HOUR_MS;
export const MAX_HISTORY_LENGTH = 2000;

/** Consecutive snapshots with the same rating and status. */
export type HealthEntry = Pick<HealthSnapshot, 'rating' | 'status'> & {
  firstTakenAtMs: number;
  lastTakenAtMs: number;
};

export function classifyRating(rating: number): HealthStatus {
  if (rating < MIN_AT_RISK_RATING) return 'critical';
  return rating < MIN_NORMAL_RATING ? 'at_risk' : 'normal';
}

/** Counts from the whole minute, so that the interval does not grow by one tick each time. */
export function getHealthDueAtMs(takenAtMs: number): number {
  return takenAtMs - (takenAtMs % MINUTE_MS) + HEALTH_REFRESH_INTERVAL_MS;
}

/** `history` is newest first. It is returned as it is unless `snapshot` is newer. */
export function addHealthSnapshot(history: HealthEntry[], snapshot: HealthSnapshot): HealthEntry[] {
  const { rating, status, takenAtMs } = snapshot;
  const [latest, ...earlier] = history;
  if (latest && takenAtMs <= latest.lastTakenAtMs) return history;
  if (latest?.rating === rating && latest.status === status) {
    return [{ ...latest, lastTakenAtMs: takenAtMs }, ...earlier];
  }
  const entry = { rating, status, firstTakenAtMs: takenAtMs, lastTakenAtMs: takenAtMs };
  return [entry, ...history].slice(0, MAX_HISTORY_LENGTH);
}

/** The change from the entry before `index`. Null when there is none, or a rating is unknown. */
export function getRatingChange(history: HealthEntry[], index: number): number | null {
  const rating = history[index]?.rating ?? null;
  const previousRating = history[index + 1]?.rating ?? null;
  return rating === null || previousRating === null ? null : rating - previousRating;
}

/** Whether a newer report is due for the account that has these marketplace `histories`. */
export function isHealthDue(histories: HealthEntry[][], nowMs: number): boolean {
  return histories.every(([latest]) => !latest || nowMs >= getHealthDueAtMs(latest.lastTakenAtMs));
}
