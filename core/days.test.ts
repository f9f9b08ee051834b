import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, findFirstDayFrom, listDays, subtractRanges } from './days';

// These days span a year's end and a leap day.
const anyDay = fc.nat(90).map((offset) => addDays('2027-12-15', offset));
const anyRange = fc
  .tuple(anyDay, fc.nat(30))
  .map(([start, dayCount]) => ({ start, end: addDays(start, dayCount) }));
const anySortedRanges = fc
  .array(anyRange, { maxLength: 6 })
  .map((ranges) => ranges.toSorted((first, second) => first.start.localeCompare(second.start)));

test('subtractRanges keeps exactly the days outside the excluded ranges', () => {
  fc.assert(
    fc.property(anyRange, anySortedRanges, (range, excludedRanges) => {
      const excludedDays = excludedRanges.flatMap(listDays);

      expect(subtractRanges(range, excludedRanges).flatMap(listDays)).toEqual(
        listDays(range).filter((day) => !excludedDays.includes(day)),
      );
    }),
  );
});

test('subtractRanges returns no empty part between adjacent ranges', () => {
  const excludedRanges = [
    { start: '2028-02-01', end: '2028-02-29' },
    { start: '2028-03-01', end: '2028-03-01' },
  ];

  expect(subtractRanges({ start: '2028-02-01', end: '2028-03-01' }, excludedRanges)).toEqual([]);
});

test('findFirstDayFrom returns the earliest contained day that is not before minDay', () => {
  fc.assert(
    fc.property(anySortedRanges, anyDay, (ranges, minDay) => {
      const days = ranges.flatMap(listDays).sort();

      expect(findFirstDayFrom(ranges, minDay)).toBe(days.find((day) => day >= minDay) ?? null);
    }),
  );
});
