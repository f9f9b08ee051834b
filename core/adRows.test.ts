import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addSpendEstimate, listUnsettledRanges, mergeReportedDays } from './adRows';
import { addDays, listDays } from './days';

const START = '2027-01-06';
const NEXT_DAY = '2027-01-07';
const buildRow = (spendMinor, reportAge) => [spendMinor, 0, 0, 0, 0, reportAge];
const buildSeries = (...rows) => ({ start: START, rows });

describe('mergeReportedDays', () => {
  const mergeRows = (storedRows, reportedRows, isListed = true) =>
    mergeReportedDays(buildSeries(...storedRows), { ...buildSeries(...reportedRows), isListed })
      .rows;

  test('a newer report replaces a day, also with zero', () => {
    expect(mergeRows([buildRow(180, 1)], [buildRow(0, 2)])).toEqual([buildRow(0, 2)]);
  });

  test('an older report fills only the unknown days', () => {
    expect(mergeRows([buildRow(180, 70)], [buildRow(5, 65), buildRow(7, 64)])).toEqual([
      buildRow(180, 70),
      buildRow(7, 64),
    ]);
  });

  test('a report that omits the marketplace keeps its spend and completes no day', () => {
    expect(mergeRows([buildRow(1200, 1)], [buildRow(0, 2), buildRow(0, 1)], false)).toEqual([
      buildRow(1200, 1),
      buildRow(0, 0),
    ]);
  });

  test('kept spend settles once Amazon no longer restates its day', () => {
    expect(mergeRows([buildRow(1200, 1)], [buildRow(0, 60)], false)).toEqual([buildRow(1200, 60)]);
  });

  test('a marketplace that never spent gets known zeros', () => {
    expect(mergeRows([], [buildRow(0, 1)], false)).toEqual([buildRow(0, 1)]);
  });
});

test('listUnsettledRanges lists exactly the days that are unknown or younger than 60 days', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.integer({ min: 55, max: 65 })), { minLength: 1 }), (ages) => {
      const series = buildSeries(...ages.map((age) => age && buildRow(1, age)));
      const range = { start: START, end: addDays(START, ages.length - 1) };

      expect(listUnsettledRanges(series, range).flatMap(listDays)).toEqual(
        listDays(range).filter((_, index) => ages[index] === null || ages[index] < 60),
      );
    }),
  );
});

describe('addSpendEstimate', () => {
  const buildReading = (spendMinor, mayIncludeYesterday = false) => ({
    day: NEXT_DAY,
    spendMinor,
    mayIncludeYesterday,
  });

  test('a lower reading keeps the earlier one', () => {
    expect(addSpendEstimate({ [NEXT_DAY]: 900 }, null, buildReading(400))).toEqual({
      [NEXT_DAY]: 900,
    });
  });

  test('the estimate of a day that a report completed is dropped', () => {
    expect(
      addSpendEstimate({ [START]: 900 }, buildSeries(buildRow(850, 1)), buildReading(5)),
    ).toEqual({ [NEXT_DAY]: 5 });
  });

  test('the estimate of a day that the report left empty is kept', () => {
    expect(
      addSpendEstimate({ [START]: 900 }, buildSeries(buildRow(0, 1)), buildReading(5)),
    ).toHaveProperty(START, 900);
  });

  test.each([
    { spendMinor: 905, expected: {} },
    { spendMinor: 5, expected: { [NEXT_DAY]: 5 } },
  ])(
    'before 00:00 UTC, a reading of $spendMinor after a day of 900 gives $expected',
    ({ spendMinor, expected }) => {
      expect(
        addSpendEstimate({}, buildSeries(buildRow(900, 0)), buildReading(spendMinor, true)),
      ).toEqual(expected);
    },
  );
});
