import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getBidRange, scaleBid } from './bids';

const amountsMinor = fc.integer({ min: 1, max: 10_000_000 });
const basisPoints = fc.integer({ min: -9000, max: 30_000 });

test.each([
  [50, 10, 55],
  [50, -10, 45],
  [55, 10, 61],
  [50, 15, 58],
  [50, -90, 5],
  [50, 300, 200],
  [4, 10, 4],
  [200, 0.25, 201],
])('scaleBid changes %i minor units by %d percent to %i', (amountMinor, percent, expected) => {
  expect(scaleBid(amountMinor, percent)).toBe(expected);
});

test('scaleBid equals integer arithmetic that rounds half up', () => {
  fc.assert(
    fc.property(amountsMinor, basisPoints, (amountMinor, points) => {
      const expected = (BigInt(amountMinor) * BigInt(10_000 + points) + 5000n) / 10_000n;
      expect(scaleBid(amountMinor, points / 100)).toBe(Number(expected));
    }),
    { numRuns: 2000 },
  );
});

test('scaleBid never moves a bid against the sign of the percentage', () => {
  fc.assert(
    fc.property(amountsMinor, basisPoints, (amountMinor, points) => {
      const difference = scaleBid(amountMinor, points / 100) - amountMinor;
      expect(difference * points).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('getBidRange handles more bids than a call can take as arguments', () => {
  const amounts = Array.from({ length: 200_000 }, (_, index) => index + 2);

  expect(getBidRange(amounts)).toEqual({ minMinor: 2, maxMinor: 200_001 });
});
