import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createChannelSales } from '../../test/support/channelSales';
import { addDays } from '../days';
import { sumKnownFigures } from '../metrics';
import type { PeriodPreset } from '../periods';
import { summarizeSales, type ChannelSales } from '../salesSummary';
import { listMonthlyPoints, listSalesPoints } from './salesTimeline';

// A Thursday.
const HISTORY = { today: '2027-01-07', start: '2025-01-08' };
const GERMANY = createChannelSales('DE', HISTORY);

function listPoints(channelSales: ChannelSales[], name: PeriodPreset, granularity: 'day' | 'week') {
  return listSalesPoints(summarizeSales(channelSales, { name }).activeChannels, granularity);
}

describe('listSalesPoints', () => {
  test('the points add up to the headline, whatever the rows and each channel’s day', () => {
    const rowsArbitrary = fc.array(
      fc.option(fc.tuple(fc.integer({ min: 1, max: 99 }), fc.nat(999), fc.nat(1e7))),
      {
        minLength: 120,
        maxLength: 120,
      },
    );
    const channelArbitrary = (countryCode: 'DE' | 'IE') =>
      fc.tuple(rowsArbitrary, fc.nat(1)).map(([rows, daysBehind]) => ({
        ...createChannelSales(countryCode, {
          ...HISTORY,
          today: addDays('2027-01-11', -daysBehind),
        }),
        series: { start: '2026-09-14', rows },
      }));

    fc.assert(
      fc.property(
        fc.tuple(channelArbitrary('DE'), channelArbitrary('IE')),
        fc.constantFrom('last7', 'thisMonth', 'lastMonth', 'last90', 'allTime'),
        fc.constantFrom('day', 'week'),
        (channelSales, name, granularity) => {
          const points = listPoints(channelSales, name, granularity);
          expect(summarizeSales(channelSales, { name }).currencyLines).toEqual([
            {
              currency: 'EUR',
              salesMinor: sumKnownFigures(points.map((point) => point.salesMinor)),
            },
          ]);
        },
      ),
    );
  });

  test('weeks start on Monday, and clipped and unfinished weeks are marked', () => {
    expect(listPoints([GERMANY], 'last7', 'week')).toMatchObject([
      { range: { start: '2027-01-01', end: '2027-01-03' }, unitCount: 6, status: 'clipped' },
      { range: { start: '2027-01-04', end: '2027-01-07' }, unitCount: 8, status: 'unfinished' },
    ]);
  });

  test('Today follows the 13 days before it', () => {
    const points = listPoints([GERMANY], 'today', 'day');

    expect(points[0]?.range.start).toBe('2026-12-25');
    expect(points.map(({ status }) => status)).toEqual([...Array(13).fill('final'), 'unfinished']);
  });

  test('Today by week follows seven whole weeks', () => {
    const points = listPoints([GERMANY], 'today', 'week');

    expect(points.map(({ orderCount }) => orderCount)).toEqual([7, 7, 7, 7, 7, 7, 7, 4]);
  });

  test('a day that no channel has fetched is unknown', () => {
    const sales = createChannelSales('DE', { ...HISTORY, end: '2027-01-06' });

    expect(listPoints([sales], 'last7', 'day').at(-1)).toMatchObject({ salesMinor: null });
  });

  test('a day that lacks one channel is marked incomplete', () => {
    const france = createChannelSales('FR', { ...HISTORY, end: '2027-01-05' });

    expect(listPoints([GERMANY, france], 'last7', 'day').slice(4, 6)).toMatchObject([
      { salesMinor: 2000, status: 'final' },
      { salesMinor: 1000, status: 'incomplete' },
    ]);
  });
});

describe('listMonthlyPoints', () => {
  test('spans the current month and the twelve before it', () => {
    const points = listMonthlyPoints([GERMANY]);

    expect(points.map(({ orderCount }) => orderCount)).toEqual([
      31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31, 7,
    ]);
    expect(points.map(({ status }) => status)).toEqual([...Array(12).fill('final'), 'unfinished']);
  });

  test('keeps 13 months while only one of the channels is in the new month', () => {
    const points = listMonthlyPoints([
      createChannelSales('DE', { ...HISTORY, today: '2027-02-01' }),
      createChannelSales('IE', { ...HISTORY, today: '2027-01-31' }),
    ]);

    expect(points).toHaveLength(13);
    expect(points.slice(-2)).toMatchObject([
      { orderCount: 62, status: 'unfinished' },
      { orderCount: 1, status: 'unfinished' },
    ]);
  });
});
