import { expect, test } from 'vitest';
import { addOrderCountSample, countPendingSales, type OrderCountSample } from './pendingSales';

const day = '2027-01-07';

/** `orderCounts` are fetched at 0, 100, 200 and so on. */
function countPending(orderCounts: number[], orderTimesMs: number[], saleDay = day): number {
  const samples = orderCounts
    .map((orderCount, index) => ({ day, orderCount, fetchedAtMs: index * 100 }))
    .reduce<OrderCountSample[]>(addOrderCountSample, []);
  const sales = orderTimesMs.map((orderedAtMs) => ({
    pushId: String(orderedAtMs),
    day: saleDay,
    orderedAtMs,
  }));
  return countPendingSales(samples, sales);
}

test('a sale is pending while the count has not risen since it was placed', () => {
  expect(countPending([7, 7], [50])).toBe(1);
});

test('a sale that was counted before its push arrived is not pending', () => {
  expect(countPending([7, 8, 8], [50])).toBe(0);
});

test('only the uncounted ones of several sales are pending', () => {
  expect(countPending([7, 8], [40, 50, 60])).toBe(2);
});

test('a cancellation does not make a counted sale look pending', () => {
  expect(countPending([7, 6, 7], [150])).toBe(0);
});

test('a sale from before the first sample is pending if the count is zero', () => {
  expect(countPending([0], [-50])).toBe(1);
});

test('yesterday’s sale is not missing from today', () => {
  expect(countPending([0], [-50], '2027-01-06')).toBe(0);
});
