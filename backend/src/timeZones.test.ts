import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../../core/days';
import { MARKETPLACES } from '../../core/marketplaces';
import { DAY_MS, MINUTE_MS } from '../../core/time';
import { getLocalDay, getLocalHour, getNextDayStartMs } from '../../core/zoneOffsets';
import { getDayStart, listZoneOffsets } from './timeZones';

// The following year has both daylight-saving transitions, a year end and a leap day.
const SYNC_TIME_MS = Date.parse('2027-06-01T09:17:31Z');
const CALENDAR_EDGES_MS = ['2028-01-01', '2028-02-29', '2028-03-01'].map((day) => Date.parse(day));

describe.each(MARKETPLACES)('$countryCode', ({ timeZone }) => {
  const offsets = listZoneOffsets(timeZone, SYNC_TIME_MS);
  const referenceFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const getReferenceDay = (timeMs) => referenceFormat.format(timeMs).slice(0, 10);

  const edgesMs = [...CALENDAR_EDGES_MS, ...offsets.slice(1).map(({ fromMs }) => fromMs)];
  const timesMs = fc.oneof(
    fc.integer({ min: SYNC_TIME_MS, max: SYNC_TIME_MS + 366 * DAY_MS }),
    fc
      .tuple(fc.constantFrom(...edgesMs), fc.integer({ min: -50, max: 50 }), fc.constantFrom(-1, 0))
      .map(
        ([edgeMs, halfHourCount, offsetMs]) => edgeMs + halfHourCount * 30 * MINUTE_MS + offsetMs,
      ),
  );

  test('the phone’s arithmetic gives the local day and hour', () => {
    fc.assert(
      fc.property(timesMs, (timeMs) => {
        const hour = String(getLocalHour(offsets, timeMs)).padStart(2, '0');
        expect(`${getLocalDay(offsets, timeMs)} ${hour}`).toBe(
          referenceFormat.format(timeMs).slice(0, 13),
        );
      }),
      { numRuns: 500 },
    );
  });

  test('the phone and the backend agree on the first instant of the next day', () => {
    fc.assert(
      fc.property(timesMs, (timeMs) => {
        const today = getReferenceDay(timeMs);
        const nextDayStartMs = getNextDayStartMs(offsets, timeMs);
        expect([getReferenceDay(nextDayStartMs - 1), getReferenceDay(nextDayStartMs)]).toEqual([
          today,
          addDays(today, 1),
        ]);
        expect(getDayStart(addDays(today, 1), timeZone).toMillis()).toBe(nextDayStartMs);
      }),
      { numRuns: 300 },
    );
  });
});

test('Cairo’s day starts at 01:00 when the spring transition skips midnight', () => {
  expect(getDayStart('2027-04-30', 'Africa/Cairo').toISO()).toBe('2027-04-30T01:00:00.000+03:00');
});
