import type { Day } from './days';
import { HOUR_MS } from './time';

/** After this long, an uncounted sale was more likely cancelled than delayed. */
const MAX_SALES_LAG_MS = 2 * HOUR_MS;

/** A marketplace's order count for `day`, as Amazon gave it at `fetchedAtMs`. */
export type OrderCountSample = { day: Day; orderCount: number; fetchedAtMs: number };
export type PushedSale = { pushId: string; day: Day; orderedAtMs: number };

export function listRecentSales(sales: PushedSale[], nowMs: number): PushedSale[] {
  return sales.filter(({ orderedAtMs }) => nowMs - orderedAtMs < MAX_SALES_LAG_MS);
}

/** Keeps the first sample of each count. A cancellation lowers the count and voids the earlier ones. */
export function addOrderCountSample(
  samples: OrderCountSample[],
  sample: OrderCountSample,
): OrderCountSample[] {
  const lastSample = samples.at(-1);
  if (lastSample?.day !== sample.day || sample.orderCount < lastSample.orderCount) return [sample];
  return sample.orderCount === lastSample.orderCount ? samples : [...samples, sample];
}

/**
 * A lower bound on the pushed sales that the last sample lacks. No sample can include an order
 * placed after it was fetched, so each one gives a minimum for the true count.
 */
export function countPendingSales(samples: OrderCountSample[], sales: PushedSale[]): number {
  const lastSample = samples.at(-1);
  if (!lastSample) return 0;
  const daySales = sales.filter(({ day }) => day === lastSample.day);
  const minimumCounts = samples.map(
    ({ orderCount, fetchedAtMs }) =>
      orderCount + daySales.filter(({ orderedAtMs }) => orderedAtMs > fetchedAtMs).length,
  );
  return Math.max(daySales.length, ...minimumCounts) - lastSample.orderCount;
}
