import { DateTime } from 'luxon';
import { z } from 'zod';
import { daySchema } from '../../../../../core/contracts/primitives';
import { REPORT_ASIN_PATTERN } from '../../../../../core/contracts/returns';
import type { Day } from '../../../../../core/days';
import { MINUTE_MS } from '../../../../../core/time';
import { getDayInZone } from '../../../timeZones';

// Every marketplace's day starts on a multiple of this.
const HALF_HOUR_MS = 30 * MINUTE_MS;

const timeSchema = z.iso.datetime({ offset: true });

export function parseAsin(code: string): string | null {
  return REPORT_ASIN_PATTERN.test(code) ? code : null;
}

/** Accepts `2`, `2.0` and `2,00`. `2.000` gives null, since it can mean two thousand. */
export function parseUnitCount(code: string): number | null {
  return /^\d{1,7}([.,]00?)?$/.test(code) ? Number.parseInt(code, 10) : null;
}

function parseCalendarDay(code: string): Day | null {
  if (daySchema.safeParse(code).success) return code;
  return DateTime.fromFormat(code, 'd-MMM-yyyy', { locale: 'en-US', zone: 'utc' }).toISODate();
}

/**
 * Returns a parser for `2026-12-03T09:15:00+00:00` (or with a space or `+0000`), `2026-12-03` and
 * `03-Dec-2026`. A form with an ambiguous day or zone, such as `03/12/2026`, gives null.
 */
export function createDayParser(timeZone: string): (code: string) => Day | null {
  // A zone look-up for each row would take longer than the rest of the reading.
  const daysByHalfHour = new Map<number, Day>();
  return (code) => {
    const time = code.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
    if (!timeSchema.safeParse(time).success) return parseCalendarDay(code);
    const halfHour = Math.floor(Date.parse(time) / HALF_HOUR_MS);
    const day = daysByHalfHour.get(halfHour) ?? getDayInZone(halfHour * HALF_HOUR_MS, timeZone);
    daysByHalfHour.set(halfHour, day);
    return day;
  };
}
