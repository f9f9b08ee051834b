import { DateTime } from 'luxon';
import { z } from 'zod';
import type { SalesRow } from '../../../../core/contracts/sales';
import { addDays, listDays, type Day, type DayRange } from '../../../../core/days';
import { OperationError } from '../../../../core/errors';
import { groupBy, sumBy } from '../../../../core/lists';
import type { Marketplace } from '../../../../core/marketplaces';
import { convertToMinor } from '../../../../core/money';
import { getDayStart } from '../../timeZones';
import { parseResponse } from '../http';
import { callSellerApi, type SellerConnection } from './sellerApi';

export const ORDER_METRICS_RATE_LIMIT = {
  name: 'getOrderMetrics',
  tokensPerSecond: 0.5,
  burst: 15,
};

const MIN_HOURS_PER_DAY = 23;

/** Amazon's model declares a string, and production sends a number. */
export const decimalAmountSchema = z.union([
  z.number(),
  z.string().regex(/^-?\d+(\.\d+)?([eE][+-]?\d{1,2})?$/),
]);

const orderMetricsSchema = z.object({
  payload: z.array(
    z.object({
      interval: z.string(),
      orderCount: z.int().nonnegative(),
      unitCount: z.int().nonnegative(),
      totalSales: z.object({ amount: decimalAmountSchema, currencyCode: z.string() }),
    }),
  ),
});

// Each end carries its own offset, because the range can span a daylight-saving transition.
function formatDayStart(day: Day, timeZone: string): string {
  return getDayStart(day, timeZone).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");
}

async function fetchOrderMetrics(
  connection: SellerConnection,
  { id, timeZone }: Marketplace,
  range: DayRange,
  granularity: 'Day' | 'Hour',
) {
  const response = await callSellerApi(connection, {
    operationName: ORDER_METRICS_RATE_LIMIT.name,
    path: '/sales/v1/orderMetrics',
    query: {
      marketplaceIds: id,
      interval: `${formatDayStart(range.start, timeZone)}--${formatDayStart(addDays(range.end, 1), timeZone)}`,
      granularity,
      granularityTimeZone: timeZone,
    },
  });
  return parseResponse(response, orderMetricsSchema).payload;
}

/** Returns exactly one row per day of `range`, or throws `unexpected_response`. */
export async function fetchDailySales(
  connection: SellerConnection,
  marketplace: Marketplace,
  range: DayRange,
): Promise<SalesRow[]> {
  const metrics = await fetchOrderMetrics(connection, marketplace, range, 'Day');
  const metricsByDay = new Map(metrics.map((metric) => [metric.interval.slice(0, 10), metric]));
  if (metricsByDay.size !== metrics.length) {
    throw new OperationError(
      'unexpected_response',
      `getOrderMetrics repeats a day in ${marketplace.id}`,
    );
  }

  return listDays(range).map((day) => {
    // Amazon sends zero rows for days without sales, so a missing day is not a zero.
    const metric = metricsByDay.get(day);
    if (metric?.totalSales.currencyCode !== marketplace.currency) {
      throw new OperationError(
        'unexpected_response',
        `getOrderMetrics has no ${marketplace.currency} row for ${day} in ${marketplace.id}`,
      );
    }
    return [
      metric.orderCount,
      metric.unitCount,
      convertToMinor(metric.totalSales.amount, marketplace.currency),
    ];
  });
}

/** Indexed by local hour. The hour that repeats when daylight saving ends holds both. */
export async function fetchHourlyOrderCounts(
  connection: SellerConnection,
  marketplace: Marketplace,
  day: Day,
): Promise<number[]> {
  const metrics = await fetchOrderMetrics(
    connection,
    marketplace,
    { start: day, end: day },
    'Hour',
  );
  if (metrics.length < MIN_HOURS_PER_DAY) {
    throw new OperationError(
      'unexpected_response',
      `getOrderMetrics has ${metrics.length} hourly rows for ${day}`,
    );
  }
  const metricsByHour = groupBy(
    metrics,
    ({ interval }) =>
      DateTime.fromISO(interval.slice(0, interval.indexOf('--')), { zone: marketplace.timeZone })
        .hour,
  );
  return Array.from({ length: 24 }, (_, hour) =>
    sumBy(metricsByHour.get(hour) ?? [], ({ orderCount }) => orderCount),
  );
}
