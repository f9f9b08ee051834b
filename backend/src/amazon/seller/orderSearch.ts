import { z } from 'zod';
import { OperationError } from '../../../../core/errors';
import { sumBy } from '../../../../core/lists';
import { CURRENCIES, convertToMinor, type Currency } from '../../../../core/money';
import { MINUTE_MS } from '../../../../core/time';
import { logFailure } from '../../logFailure';
import { parseResponse } from '../http';
import { decimalAmountSchema } from './orderMetrics';
import { callSellerApi, type SellerConnection } from './sellerApi';

export const ORDER_SEARCH_RATE_LIMIT = { name: 'searchOrders', tokensPerSecond: 0.0056, burst: 20 };
const VISIBILITY_DELAY_MS = 2 * MINUTE_MS;

type OrderAmount = { amountMinor: number; currency: Currency };

export type Order = {
  orderId: string;
  createdAtMs: number;
  /** Amazon may leave it out. */
  marketplaceId: string | null;
  /** False for cancelled, replacement, exchange and multi-channel orders. */
  isSale: boolean;
  unitCount: number;
  /** Null while Amazon withholds the price. */
  amount: OrderAmount | null;
};

type OrderQuery = { updatedAfterMs: number; pageToken: string | null };
type OrderPage = { orders: Order[]; nextPageToken: string | null; updatedBeforeMs: number };

const timeSchema = z.string().transform(Date.parse).pipe(z.int());

// A price that is missing, zero or unreadable parses as null, and the order is still pushed.
const priceSchema = z
  .object({ amount: decimalAmountSchema, currencyCode: z.enum(CURRENCIES) })
  .refine(({ amount }) => Number(amount) > 0 && Number(amount) < 1e10)
  .transform(({ amount, currencyCode }): OrderAmount => ({
    amountMinor: convertToMinor(amount, currencyCode),
    currency: currencyCode,
  }))
  .nullable()
  .catch(null);

const orderSchema = z.object({
  orderId: z.string().min(1),
  createdTime: timeSchema,
  salesChannel: z.object({ channelName: z.string(), marketplaceId: z.string().nullish() }),
  fulfillment: z.object({ fulfillmentStatus: z.string().nullish() }).nullish(),
  associatedOrders: z.array(z.object({ associationType: z.string().nullish() })).nullish(),
  proceeds: z.object({ grandTotal: priceSchema }).nullish(),
  orderItems: z.array(
    z.object({
      quantityOrdered: z.int().nonnegative(),
      product: z.object({ price: z.object({ unitPrice: priceSchema }).nullish() }).nullish(),
    }),
  ),
});
type AmazonOrder = z.infer<typeof orderSchema>;

const pageSchema = z.object({
  // One malformed order must not block every later one.
  orders: z.array(orderSchema.nullable().catch(null)),
  pagination: z.object({ nextToken: z.string().nullish() }).nullish(),
  lastUpdatedBefore: timeSchema.nullish(),
});

/** Prefers the item prices, as the headline does. The grand total can hold tax and shipping. */
function getOrderAmount({ orderItems, proceeds }: AmazonOrder): OrderAmount | null {
  const grandTotal = proceeds?.grandTotal ?? null;
  const currency = orderItems[0]?.product?.price?.unitPrice?.currency;
  let amountMinor = 0;
  for (const { quantityOrdered, product } of orderItems) {
    const unitPrice = product?.price?.unitPrice;
    if (!unitPrice || unitPrice.currency !== currency) return grandTotal;
    amountMinor += unitPrice.amountMinor * quantityOrdered;
  }
  return currency && amountMinor > 0 ? { amountMinor, currency } : grandTotal;
}

function isSale({ salesChannel, fulfillment, associatedOrders }: AmazonOrder): boolean {
  const replacesOrder = associatedOrders?.some(
    ({ associationType }) =>
      associationType === 'REPLACEMENT_ORIGINAL_ID' || associationType === 'EXCHANGE_ORIGINAL_ID',
  );
  return (
    salesChannel.channelName !== 'NON_AMAZON' &&
    fulfillment?.fulfillmentStatus !== 'CANCELLED' &&
    !replacesOrder
  );
}

/** One page of the orders changed since `updatedAfterMs`, in all of the account's marketplaces. */
export async function searchOrders(
  connection: SellerConnection,
  { updatedAfterMs, pageToken }: OrderQuery,
): Promise<OrderPage> {
  const requestedAtMs = connection.context.getNowMs();
  const response = await callSellerApi(connection, {
    operationName: ORDER_SEARCH_RATE_LIMIT.name,
    path: '/orders/2026-01-01/orders',
    // No end time is sent, because Amazon refuses one that is under two minutes old.
    query: {
      lastUpdatedAfter: new Date(updatedAfterMs).toISOString(),
      includedData: 'FULFILLMENT,PROCEEDS',
      ...(pageToken && { paginationToken: pageToken }),
    },
    retryCount: 0,
  });
  const page = parseResponse(response, pageSchema);
  if (page.orders.includes(null)) {
    const error = new OperationError('unexpected_response', 'a malformed order was skipped');
    logFailure(response.operationName, error);
  }

  const orders = page.orders
    .filter((order) => order !== null)
    .map((order) => ({
      orderId: order.orderId,
      createdAtMs: order.createdTime,
      marketplaceId: order.salesChannel.marketplaceId ?? null,
      isSale: isSale(order),
      unitCount: sumBy(order.orderItems, (item) => item.quantityOrdered),
      amount: getOrderAmount(order),
    }));
  return {
    orders,
    nextPageToken: page.pagination?.nextToken || null,
    updatedBeforeMs: Math.min(
      page.lastUpdatedBefore ?? Infinity,
      requestedAtMs - VISIBILITY_DELAY_MS,
    ),
  };
}
