import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MARKETPLACES } from '../../../../../core/marketplaces';
import { createDayParser, parseUnitCount } from './reportValues';

test('a time falls on the day that Intl gives for the marketplace’s zone', () => {
  const dates = fc.array(
    fc.date({ min: new Date('2025-01-01'), max: new Date('2028-01-01'), noInvalidDate: true }),
    { minLength: 50 },
  );
  fc.assert(
    fc.property(fc.constantFrom(...MARKETPLACES), dates, ({ timeZone }, times) => {
      const parseDay = createDayParser(timeZone);
      const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone });

      expect(times.map((time) => parseDay(time.toISOString()))).toEqual(times.map(format));
    }),
  );
});

test('an offset needs no colon', () => {
  expect(createDayParser('Europe/London')('2026-12-04T08:00:00+0900')).toBe('2026-12-03');
});

test.each(['03-DEC-2026', '3-DEC-2026', '2026-12-03'])('%s is a day in any zone', (code) => {
  expect(createDayParser('America/Los_Angeles')(code)).toBe('2026-12-03');
});

test.each(['', '03/12/2026', '31-NOV-2026', '2026-02-30T10:00:00Z', '2026-12-03T10:00:00'])(
  '"%s" is not read as a day',
  (code) => {
    expect(createDayParser('Europe/London')(code)).toBeNull();
  },
);

test('a space can separate the date from the time', () => {
  expect(createDayParser('Asia/Tokyo')('2026-12-03 16:00:00+00:00')).toBe('2026-12-04');
});

test.each([
  ['2', 2],
  ['2.0', 2],
  ['2,00', 2],
  ['2.000', null],
  ['2.5', null],
])('the quantity %s is parsed as %s', (code, expectedCount) => {
  expect(parseUnitCount(code)).toBe(expectedCount);
});
