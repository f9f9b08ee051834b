import type { SpendEstimate } from '../../../../core/contracts/ads';
import { HEALTH_STATUSES, type HealthSnapshot } from '../../../../core/contracts/health';
import { addDays } from '../../../../core/days';
import type { Order } from '../../amazon/seller/orderSearch';
import type { SpendCounter, Subscriber } from '../../db/alertRecipients';
import { MAX_ORDER_AGE_MS } from '../../db/orderSearches';

const MAX_DAILY_SPEND_ALERTS = 2;

/** An order whose marketplace Amazon left out goes to a phone with any sale alert on. */
export function shouldPushOrder(
  order: Order,
  { settings, recipient }: Subscriber,
  nowMs: number,
): boolean {
  if (!order.isSale || nowMs - order.createdAtMs > MAX_ORDER_AGE_MS) return false;
  return settings.saleMarketplaceIds
    .filter((id) => order.marketplaceId === null || order.marketplaceId === id)
    .some((id) => order.createdAtMs >= (recipient.saleEnabledAtMs[id] ?? Infinity));
}

/** Returns the counter after the alert that `estimate` raises, or null if it raises none. */
export function advanceSpendCounter(
  counter: SpendCounter | undefined,
  { day, spendMinor, mayIncludeYesterday }: SpendEstimate,
  limitMinor: number,
): SpendCounter | null {
  const thresholdMinor = [2 * limitMinor, limitMinor].find((candidate) => spendMinor >= candidate);
  if (thresholdMinor === undefined) return null;

  if (!counter || counter.day < day) {
    const mayRepeatYesterday =
      mayIncludeYesterday &&
      counter?.day === addDays(day, -1) &&
      spendMinor >= counter.lastThresholdMinor;
    return mayRepeatYesterday ? null : { day, sentCount: 1, lastThresholdMinor: thresholdMinor };
  }
  const isArmed =
    counter.day === day &&
    counter.sentCount < MAX_DAILY_SPEND_ALERTS &&
    thresholdMinor > counter.lastThresholdMinor;
  return isArmed
    ? { day, sentCount: counter.sentCount + 1, lastThresholdMinor: thresholdMinor }
    : null;
}

export function hasRatingDropped(previous: HealthSnapshot, current: HealthSnapshot): boolean {
  return previous.rating !== null && current.rating !== null && current.rating < previous.rating;
}

export function hasHealthWorsened(previous: HealthSnapshot, current: HealthSnapshot): boolean {
  return (
    hasRatingDropped(previous, current) ||
    HEALTH_STATUSES.indexOf(current.status) > HEALTH_STATUSES.indexOf(previous.status)
  );
}
