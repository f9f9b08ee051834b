import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { addDays, getWeekRange } from './days';
import { getAmazonHistoryRange, resolvePeriod, validateCustomRange } from './periods';

const FIRST_DAY = '2020-01-01';
const EDGE_DAYS = [
  '2028-02-29',
  '2028-03-01',
  '2027-03-31',
  '2027-01-01',
  '2027-12-31',
  '2030-02-28',
];
const days = fc.oneof(
  fc.constantFrom(...EDGE_DAYS),
  fc.nat(3000).map((offset) => addDays('2026-01-01', offset)),
);

const parseDay = (day) => DateTime.fromISO(day, { zone: 'utc' });
const formatRange = (start, end) => ({ start: start.toISODate(), end: end.toISODate() });

const REFERENCE_BOUNDS = {
  today: (today) => [today, today],
  yesterday: (today) => [today.minus({ days: 1 }), today.minus({ days: 1 })],
  last7: (today) => [today.minus({ days: 6 }), today],
  thisMonth: (today) => [today.startOf('month'), today],
  lastMonth: (today) => [
    today.minus({ months: 1 }).startOf('month'),
    today.minus({ months: 1 }).endOf('month'),
  ],
  last90: (today) => [today.minus({ days: 89 }), today],
  thisYear: (today) => [today.startOf('year'), today],
  lastYear: (today) => [
    today.minus({ years: 1 }).startOf('year'),
    today.minus({ years: 1 }).endOf('year'),
  ],
  allTime: (today) => [parseDay(FIRST_DAY), today],
};

test.each(Object.entries(REFERENCE_BOUNDS))('%s agrees with luxon', (name, getBounds) => {
  fc.assert(
    fc.property(days, (today) => {
      expect(resolvePeriod({ name }, today, FIRST_DAY)).toEqual(
        formatRange(...getBounds(parseDay(today))),
      );
    }),
  );
});

test('weeks run from Monday to Sunday', () => {
  fc.assert(
    fc.property(days, (day) => {
      expect(getWeekRange(day)).toEqual(
        formatRange(parseDay(day).startOf('week'), parseDay(day).endOf('week')),
      );
    }),
  );
});

test('Amazon’s history starts one day inside two years', () => {
  fc.assert(
    fc.property(days, (today) => {
      expect(getAmazonHistoryRange(today).start).toBe(
        parseDay(today).minus({ years: 2 }).plus({ days: 1 }).toISODate(),
      );
    }),
  );
});

test('a custom range ends at the today of a marketplace that is still a day behind', () => {
  const period = { name: 'custom', range: { start: '2027-01-01', end: '2027-01-08' } };
  expect(resolvePeriod(period, '2027-01-07', FIRST_DAY)).toEqual({
    start: '2027-01-01',
    end: '2027-01-07',
  });
});

test.each([
  ['2027-01-05', '2027-01-04', 'endBeforeStart'],
  ['2025-01-07', '2027-01-04', 'beforeAccountStart'],
  ['2027-01-05', '2027-01-08', 'inFuture'],
  ['2025-01-08', '2027-01-07', null],
  ['2027-01-07', '2027-01-07', null],
])('the custom range %s to %s validates as %s', (start, end, expected) => {
  expect(validateCustomRange({ start, end }, { start: '2025-01-08', end: '2027-01-07' })).toBe(
    expected,
  );
});
