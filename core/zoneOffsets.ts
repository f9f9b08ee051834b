import { addDays, getUtcDay, getUtcMidnightMs, type Day } from './days';
import { MINUTE_MS } from './time';

/**
 * A zone's UTC offset from `fromMs` until the next entry. The backend resolves these, because
 * time-zone support in Hermes is unreliable.
 */
type ZoneOffset = { fromMs: number; offsetMinutes: number };

/** In chronological order. The first entry also applies to earlier times. */
export type ZoneOffsets = [ZoneOffset, ...ZoneOffset[]];

function getWallClockMs(offsets: ZoneOffsets, timeMs: number): number {
  const offset = offsets.findLast(({ fromMs }) => fromMs <= timeMs) ?? offsets[0];
  return timeMs + offset.offsetMinutes * MINUTE_MS;
}

export function getLocalDay(offsets: ZoneOffsets, timeMs: number): Day {
  return getUtcDay(getWallClockMs(offsets, timeMs));
}

export function getLocalHour(offsets: ZoneOffsets, timeMs: number): number {
  return new Date(getWallClockMs(offsets, timeMs)).getUTCHours();
}

/** The first instant of the next local day. It is not 00:00 where a transition skips midnight. */
export function getNextDayStartMs(offsets: ZoneOffsets, timeMs: number): number {
  const nextDay = addDays(getLocalDay(offsets, timeMs), 1);
  const candidatesMs = offsets
    .map(({ offsetMinutes }) => getUtcMidnightMs(nextDay) - offsetMinutes * MINUTE_MS)
    .filter((candidateMs) => getLocalDay(offsets, candidateMs) === nextDay);
  return Math.min(...candidatesMs);
}
