import { expect, test } from 'vitest';
import { listDays } from '../days';
import { mergeProductReturns, summarizeReturns } from './returnRates';

const RANGE = { start: '2026-06-01', end: '2026-07-31' };

function listDayBlocks(start: string, end: string, unitCount: number) {
  const products = [['B1', unitCount]];
  return listDays({ start, end }).map((day) => ({
    start: day,
    end: day,
    requestedAtMs: 1,
    products,
  }));
}

function summarizeBlocks(blocksBySource) {
  const series = Object.keys(blocksBySource).map((source) => ({
    key: source,
    source,
    range: RANGE,
    firstActiveDay: RANGE.start,
  }));
  const scope = { series, range: RANGE, today: '2027-01-07' };
  const summary = summarizeReturns(scope, new Map(Object.entries(blocksBySource)));
  return { ...summary, products: mergeProductReturns(summary.products) };
}

test('both counts cover only the latest run of days that every source has', () => {
  const summary = summarizeBlocks({
    fbaReturns: listDayBlocks('2026-06-01', '2026-07-30', 1),
    orders: [
      ...listDayBlocks('2026-06-01', '2026-06-10', 10),
      ...listDayBlocks('2026-07-21', '2026-07-31', 10),
    ],
  });

  expect(summary).toMatchObject({
    coveredRange: { start: '2026-07-21', end: '2026-07-30' },
    firstMissingDay: '2026-06-11',
    products: [{ unitsReturned: 10, unitsSold: 100 }],
  });
});

test('a month that one source holds whole is left out until the others have all of it', () => {
  const june = { start: '2026-06-01', end: '2026-06-30', requestedAtMs: 1, products: [['B1', 30]] };

  const summary = summarizeBlocks({
    fbaReturns: [june, ...listDayBlocks('2026-07-01', '2026-07-31', 1)],
    orders: listDayBlocks('2026-06-20', '2026-07-31', 10),
  });

  expect(summary).toMatchObject({
    coveredRange: { start: '2026-07-01', end: '2026-07-31' },
    products: [{ unitsReturned: 31, unitsSold: 310 }],
  });
});

test('units sold without a returns report give no rate of zero', () => {
  const summary = summarizeBlocks({
    fbaReturns: [],
    orders: listDayBlocks(RANGE.start, RANGE.end, 10),
  });

  expect(summary).toMatchObject({ coveredRange: null, products: [] });
});
