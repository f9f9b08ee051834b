import { DateTime, IANAZone } from 'luxon';
import { getLaterDay, type Day } from '../../core/days';
import { DAY_MS, MINUTE_MS } from '../../core/time';
import type { ZoneOffsets } from '../../core/zoneOffsets';

const OFFSET_HISTORY_MS = 14 * DAY_MS;
const OFFSET_HORIZON_MS = 400 * DAY_MS;
// Shorter than the time between two transitions in any marketplace's zone.
const SCAN_STEP_MS = 14 * DAY_MS;

export function getDayInZone(timeMs: number, timeZone: string): Day {
  return DateTime.fromMillis(timeMs, { zone: timeZone }).toFormat('yyyy-MM-dd');
}

/** The day in the zone that is furthest ahead. */
export function getLatestDay(timeZones: string[], timeMs: number): Day {
  return timeZones.map((timeZone) => getDayInZone(timeMs, timeZone)).reduce(getLaterDay);
}

/** The first instant of `day`, which is 01:00 where a transition skips midnight. */
export function getDayStart(day: Day, timeZone: string): DateTime {
  return DateTime.fromISO(day, { zone: timeZone });
}

/** Binary search for the first minute whose offset differs from the one at `startMs`. */
function findTransitionMs(zone: IANAZone, startMs: number, endMs: number): number {
  const startOffset = zone.offset(startMs);
  let lowMinute = startMs / MINUTE_MS;
  let highMinute = endMs / MINUTE_MS;
  while (highMinute - lowMinute > 1) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (zone.offset(middleMinute * MINUTE_MS) === startOffset) lowMinute = middleMinute;
    else highMinute = middleMinute;
  }
  return highMinute * MINUTE_MS;
}

/** Lists a zone's offsets from two weeks before `nowMs` until more than a year after it. */
export function listZoneOffsets(timeZone: string, nowMs: number): ZoneOffsets {
  const zone = IANAZone.create(timeZone);
  const firstMs = nowMs - (nowMs % DAY_MS) - OFFSET_HISTORY_MS;
  let currentOffset = zone.offset(firstMs);
  const offsets: ZoneOffsets = [{ fromMs: firstMs, offsetMinutes: currentOffset }];

  for (let startMs = firstMs; startMs < nowMs + OFFSET_HORIZON_MS; startMs += SCAN_STEP_MS) {
    const endMs = startMs + SCAN_STEP_MS;
    const offsetMinutes = zone.offset(endMs);
    if (offsetMinutes !== currentOffset) {
      offsets.push({ fromMs: findTransitionMs(zone, startMs, endMs), offsetMinutes });
      currentOffset = offsetMinutes;
    }
  }
  return offsets;
}
