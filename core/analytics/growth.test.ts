import { expect, test } from 'vitest';
import { createChannelSales } from '../../test/support/channelSales';
import type { SalesRow } from '../contracts/sales';
import type { PeriodPreset } from '../periods';
import { summarizeSales, type ChannelSales } from '../salesSummary';
import { getPriorRange, listPriorSellingKeys, summarizeGrowth } from './growth';

const HISTORY = { today: '2027-01-07', start: '2025-01-08' };

/** `rows` are 5, 6 and 7 January. */
function createRecentSales(countryCode: 'DE' | 'FR', rows: (SalesRow | null)[]): ChannelSales {
  return { ...createChannelSales(countryCode, HISTORY), series: { start: '2027-01-05', rows } };
}

function summarizePeriod(channelSales: ChannelSales[], name: PeriodPreset) {
  return summarizeGrowth(summarizeSales(channelSales, { name }).activeChannels);
}

test.each([
  ['2027-01-07', '2027-01-07', '2027-01-06', '2027-01-06'],
  ['2027-01-01', '2027-01-07', '2026-12-25', '2026-12-31'],
  ['2028-03-01', '2028-03-31', '2028-01-30', '2028-02-29'],
])('the period before %s..%s is %s..%s', (start, end, priorStart, priorEnd) => {
  expect(getPriorRange({ start, end })).toEqual({ start: priorStart, end: priorEnd });
});

test('growth comes from summed rows, not from the mean of each channel’s growth', () => {
  const germany = createRecentSales('DE', [
    [1, 1, 1000],
    [1, 1, 2000],
  ]);
  const france = createRecentSales('FR', [
    [1, 1, 9000],
    [1, 1, 9000],
  ]);

  expect(summarizePeriod([germany, france], 'yesterday').measures[0]).toEqual({
    measure: 'salesMinor',
    current: 11_000,
    prior: 10_000,
    growth: 0.1,
  });
});

test('growth from zero is unknown', () => {
  const sales = createRecentSales('DE', [
    [0, 0, 0],
    [1, 1, 2000],
  ]);

  expect(summarizePeriod([sales], 'yesterday').measures[0]).toMatchObject({
    prior: 0,
    growth: null,
  });
});

test('a prior period that starts before the history is unknown', () => {
  const summary = summarizePeriod([createChannelSales('DE', HISTORY)], 'lastYear');

  expect(summary.isPriorKnown).toBe(false);
  expect(summary.measures[0]).toMatchObject({ current: 365_000, prior: null, growth: null });
});

test('days missing from the current period do not read as a decline', () => {
  const sales = createChannelSales('DE', { ...HISTORY, end: '2027-01-04' });

  expect(summarizePeriod([sales], 'last7').measures[0]).toMatchObject({
    prior: 7000,
    growth: null,
  });
});

test.each([
  ['thisMonth', true],
  ['yesterday', false],
] as const)('isUnfinished of %s is %s', (name, expected) => {
  expect(summarizePeriod([createChannelSales('DE', HISTORY)], name).isUnfinished).toBe(expected);
});

test('a channel that sold only in the prior period is listed', () => {
  const closedChannel = createChannelSales('FR', { ...HISTORY, end: '2026-08-31' });
  const unusedChannel = createChannelSales('IT', { ...HISTORY, row: [0, 0, 0] });

  expect(listPriorSellingKeys([closedChannel, unusedChannel], { name: 'last90' })).toEqual(['FR']);
});
