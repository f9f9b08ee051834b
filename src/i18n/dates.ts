import i18next from 'i18next';
import { getUtcDay, getUtcMidnightMs, getYear, type Day, type DayRange } from '../../core/days';
import { MINUTE_MS } from '../../core/time';
import { getLocaleTag } from './figures';

const DAY_STYLES = {
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  month: { month: 'short' },
  monthAndYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

function formatWithOptions(
  timeMs: number,
  options: Intl.DateTimeFormatOptions,
  locale = getLocaleTag(),
): string {
  const cacheKey = JSON.stringify([locale, options]);
  const dateFormat =
    dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  dateFormats.set(cacheKey, dateFormat);
  return dateFormat.format(timeMs);
}

// Formatters are cached in UTC, so that they stay correct when the phone changes zone.
function getPhoneWallClockMs(timeMs: number): number {
  return timeMs - new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
}

/** The calendar day in the phone's own zone. It labels times and never selects figures. */
export function getPhoneDay(timeMs: number): Day {
  return getUtcDay(getPhoneWallClockMs(timeMs));
}

export function formatDay(day: Day, style: keyof typeof DAY_STYLES = 'full'): string {
  return formatWithOptions(getUtcMidnightMs(day), DAY_STYLES[style]);
}

/** In the language of the text, since a weekday stands inside a sentence. */
export function formatWeekday(day: Day): string {
  return formatWithOptions(getUtcMidnightMs(day), { weekday: 'long' }, i18next.language);
}

export function formatDayRange({ start, end }: DayRange): string {
  if (start >= end) return formatDay(start);
  return `${formatDay(start, getYear(start) === getYear(end) ? 'short' : 'full')} – ${formatDay(end)}`;
}

/** The phone's local time, with the date unless it is today's. */
export function formatMoment(timeMs: number, nowMs: number): string {
  const time = formatWithOptions(getPhoneWallClockMs(timeMs), {
    hour: 'numeric',
    minute: '2-digit',
  });
  const day = getPhoneDay(timeMs);
  const today = getPhoneDay(nowMs);
  if (day === today) return time;
  return `${formatDay(day, getYear(day) === getYear(today) ? 'short' : 'full')}, ${time}`;
}
