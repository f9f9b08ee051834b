import Big from 'big.js';
import { Router, type Request } from 'express';
import { DateTime, IANAZone } from 'luxon';
import type { Order } from '../scenario';
import type { Simulator } from '../simulator';
import { MINUTE_MS } from '../time';
import { authorizeSellerRequest, createInvalidInputError, getAccountStore } from './authorization';

const TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(Z|[+-]\d\d:\d\d)$/;

const GRANULARITIES = {
  Day: { unit: 'day', history: { years: 2 } },
  Hour: { unit: 'hour', history: { days: 30 } },
} as const;

type Bucket = { interval: string; endMs: number };

// Zone arithmetic for two years of days would otherwise dominate each response time.
const bucketCache = new Map<string, Bucket>();

function getBucket(startMs: number, zone: string, unit: 'day' | 'hour'): Bucket {
  const key = `${zone} ${unit} ${startMs}`;
  const cachedBucket = bucketCache.get(key);
  if (cachedBucket) return cachedBucket;

  const start = DateTime.fromMillis(startMs, { zone });
  const end = unit === 'day' ? start.plus({ days: 1 }).startOf('day') : start.plus({ hours: 1 });
  // Unlike request times, response times have no seconds.
  const interval = [start, end].map((time) => time.toISO({ suppressSeconds: true })).join('--');
  const bucket = { interval, endMs: end.toMillis() };
  bucketCache.set(key, bucket);
  return bucket;
}

function parseIntervalEnd(text: string | undefined, zone: string): number {
  if (!text || !TIME_PATTERN.test(text)) throw createInvalidInputError('interval is malformed');
  const time = DateTime.fromISO(text, { setZone: true });
  if (time.offset !== time.setZone(zone).offset) {
    throw createInvalidInputError('interval offset does not match granularityTimeZone');
  }
  return time.toMillis();
}

function parseQuery(
  { interval, granularity, granularityTimeZone }: Request['query'],
  nowMs: number,
) {
  if (granularity !== 'Day' && granularity !== 'Hour')
    throw createInvalidInputError('granularity is not simulated');
  const zone = String(granularityTimeZone);
  if (!IANAZone.create(zone).isValid)
    throw createInvalidInputError('granularityTimeZone is invalid');

  const [startText, endText] = String(interval).split('--');
  const startMs = parseIntervalEnd(startText, zone);
  const endMs = parseIntervalEnd(endText, zone);
  const { unit, history } = GRANULARITIES[granularity];
  if (
    startMs >= endMs ||
    startMs < DateTime.fromMillis(nowMs, { zone }).minus(history).toMillis()
  ) {
    throw createInvalidInputError('interval is empty or too old');
  }
  return { startMs, endMs, zone, unit };
}

function summarizeOrders(orders: Order[], currencyCode: string) {
  const unitCount = orders.reduce((sum, order) => sum + order.quantity, 0);
  const totalSales = orders.reduce(
    (sum, order) => sum.plus(Big(order.unitPrice).times(order.quantity)),
    Big(0),
  );
  return {
    unitCount,
    orderItemCount: orders.length,
    orderCount: orders.length,
    averageUnitPrice: {
      amount: totalSales
        .div(unitCount || 1)
        .round(2)
        .toNumber(),
      currencyCode,
    },
    totalSales: { amount: totalSales.toNumber(), currencyCode },
  };
}

export function createOrderMetricsApi(simulator: Simulator): Router {
  return Router().get('/sales/v1/orderMetrics', (request, response) => {
    const account = authorizeSellerRequest(simulator, request, 'getOrderMetrics');
    const store = getAccountStore(account, request.query.marketplaceIds);
    const { startMs, endMs, zone, unit } = parseQuery(request.query, simulator.getNowMs());

    const countedUntilMs = simulator.getNowMs() - simulator.ledger.salesLagMinutes * MINUTE_MS;
    const lastMs = Math.min(countedUntilMs, endMs - 1);
    const remainingOrders = simulator.ledger
      .listStorefrontOrders(account.sellerId, store.countryCode)
      .filter(({ createdAtMs }) => startMs <= createdAtMs && createdAtMs <= lastMs)
      .filter((order) => order.kind === 'sale' && order.status !== 'CANCELLED');

    const payload = [];
    for (let bucketStartMs = startMs; bucketStartMs < endMs;) {
      const bucket = getBucket(bucketStartMs, zone, unit);
      // Orders are newest first, so this bucket's are at the tail.
      const firstIndex =
        remainingOrders.findLastIndex((order) => order.createdAtMs >= bucket.endMs) + 1;
      payload.push({
        interval: bucket.interval,
        ...summarizeOrders(remainingOrders.splice(firstIndex), store.currency),
      });
      bucketStartMs = bucket.endMs;
    }
    response.json({ payload });
  });
}
