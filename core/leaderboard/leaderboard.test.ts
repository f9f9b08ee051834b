import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createChannelSales } from '../../test/support/channelSales';
import { handleSchema } from '../contracts/leaderboard';
import { generateHandle } from './generateHandle';
import { calculateMonthlyScore } from './monthlyScore';
import { isPeriodOpen } from './periodKey';
import { selectSalesBucket } from './salesBucket';

describe('selectSalesBucket', () => {
  test.each([
    [0, 0],
    [99, 0],
    [199_999, 1000],
    [200_000, 2000],
    [499_999, 2000],
    [500_000, 5000],
    [9e14, 500_000_000],
  ])('%i US cents fall in the bucket %i', (salesMinor, expectedBucket) => {
    expect(selectSalesBucket([{ currency: 'USD', salesMinor }])).toBe(expectedBucket);
  });

  test('rounds any amount down to the nearest step of the 1-2-5 ladder', () => {
    fc.assert(
      fc.property(fc.integer({ min: 100, max: 1e10 }), (salesMinor) => {
        const bucket = selectSalesBucket([{ currency: 'USD', salesMinor }]);
        const nextBucket = bucket * (String(bucket).startsWith('2') ? 2.5 : 2);
        expect(String(bucket)).toMatch(/^[125]0*$/);
        expect(salesMinor).toBeGreaterThanOrEqual(bucket * 100);
        expect(salesMinor).toBeLessThan(nextBucket * 100);
      }),
    );
  });

  test('reads yen without decimals', () => {
    expect(selectSalesBucket([{ currency: 'JPY', salesMinor: 1_000_000 }])).toBe(5000);
  });
});

describe('calculateMonthlyScore', () => {
  test('adds this month’s sales of every marketplace', () => {
    const days = { today: '2027-01-07', start: '2026-12-01', row: [1, 1, 10_000] } as const;
    const channelSales = [createChannelSales('US', days), createChannelSales('DE', days)];

    // 700 USD and 700 EUR. Either alone is in the bucket 500.
    expect(calculateMonthlyScore(channelSales)).toEqual({
      periodKey: '2027-01',
      salesBucketUsd: 1000,
    });
  });

  test('is unknown until a day of the month is stored', () => {
    const sales = createChannelSales('US', {
      today: '2027-01-07',
      start: '2026-12-01',
      end: '2026-12-31',
    });

    expect(calculateMonthlyScore([sales])).toBeNull();
  });
});

test.each([
  ['2027-02', '2027-01-31T13:00:00Z', true],
  ['2027-01', '2027-02-01T07:59:00Z', true],
  ['2027-02', '2027-01-30T12:00:00Z', false],
  ['2027-01', '2027-02-02T12:00:00Z', false],
])('isPeriodOpen(%s) at %s is %s', (periodKey, time, expected) => {
  expect(isPeriodOpen(periodKey, Date.parse(time))).toBe(expected);
});

test('every generated handle is valid', () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat(999)), (integers) => {
      const handle = generateHandle(() => integers.next().value / 1000);
      expect(handleSchema.safeParse(handle).success).toBe(true);
    }),
  );
});
