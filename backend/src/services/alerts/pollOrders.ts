import { getErrorCode } from '../../../../core/errors';
import { MINUTE_MS, SECOND_MS } from '../../../../core/time';
import { ORDER_SEARCH_RATE_LIMIT, searchOrders, type Order } from '../../amazon/seller/orderSearch';
import type { SellerConnection } from '../../amazon/seller/sellerApi';
import { listSubscribers, type Subscriber } from '../../db/alertRecipients';
import {
  MAX_ORDER_AGE_MS,
  commitOrderPage,
  readOrderCursor,
  type OrderCursor,
} from '../../db/orderSearches';
import type { PendingPush } from '../../db/pushOutbox';
import { takeTokens } from '../../db/rateBuckets';
import { logFailure } from '../../logFailure';
import { openSellerConnection } from '../accounts/sellerConnection';
import type { PollTask } from '../polling/pollTask';
import { createPendingPush, describeSale } from './alertMessages';
import { shouldPushOrder } from './alertRules';
import { deliverPushes } from './deliverPushes';

const SEARCH_INTERVAL_MS = 3 * MINUTE_MS;
/** Each search starts this long before the last one ended, for orders that Amazon indexes late. */
const SEARCH_OVERLAP_MS = 5 * MINUTE_MS;
/** Covers the calls that a crash or an overlapping poll left uncounted. */
const RESERVED_TOKEN_COUNT = 4;
/** In real time. Further pages wait for the next poll. */
const PAGING_TIME_BUDGET_MS = 45 * SECOND_MS;

type PageResult = { orders: Order[]; cursor: OrderCursor; hasNextPage: boolean };

function createCursor(nowMs: number): OrderCursor {
  const bucket = { tokenCount: ORDER_SEARCH_RATE_LIMIT.burst, updatedAtMs: nowMs };
  return { dueAtMs: 0, searchedUntilMs: 0, unfinishedSearch: null, bucket };
}

function applySearchFailure(cursor: OrderCursor, error: unknown): OrderCursor {
  const code = getErrorCode(error);
  if (code === 'throttled')
    return { ...cursor, bucket: { ...cursor.bucket, tokenCount: RESERVED_TOKEN_COUNT } };
  // The page token may have expired. Starting the search again loses nothing.
  return code === 'amazon_rejected' ? { ...cursor, unfinishedSearch: null } : cursor;
}

/** A failed call also gives a cursor to save, since it has used a token. */
async function fetchNextPage(
  connection: SellerConnection,
  cursor: OrderCursor,
  earliestOrderMs: number,
): Promise<PageResult> {
  const { searchedUntilMs, unfinishedSearch } = cursor;
  const query = unfinishedSearch ?? {
    updatedAfterMs: Math.max(searchedUntilMs, earliestOrderMs) - SEARCH_OVERLAP_MS,
    pageToken: null,
  };
  try {
    const page = await searchOrders(connection, query);
    const { updatedBeforeMs } = unfinishedSearch ?? page;
    const progress = page.nextPageToken
      ? { unfinishedSearch: { ...query, updatedBeforeMs, pageToken: page.nextPageToken } }
      : { unfinishedSearch: null, searchedUntilMs: updatedBeforeMs };
    return {
      orders: page.orders,
      cursor: { ...cursor, ...progress },
      hasNextPage: page.nextPageToken !== null,
    };
  } catch (error) {
    logFailure('searchOrders', error);
    return { orders: [], cursor: applySearchFailure(cursor, error), hasNextPage: false };
  }
}

function createSalePushes(
  sellerId: string,
  orders: Order[],
  subscribers: Subscriber[],
  tickMs: number,
): Map<string, PendingPush[]> {
  const pushesByOrderId = new Map<string, PendingPush[]>();
  for (const order of orders.toSorted((first, second) => first.createdAtMs - second.createdAtMs)) {
    const pushes = subscribers
      .filter((subscriber) => shouldPushOrder(order, subscriber, tickMs))
      .map(({ recipient }) =>
        createPendingPush(sellerId, recipient, describeSale(order, recipient.localeTag), tickMs),
      );
    if (pushes.length > 0) pushesByOrderId.set(order.orderId, pushes);
  }
  return pushesByOrderId;
}

export const pollOrders: PollTask = async (context, account, tickMs) => {
  const { firestore, getNowMs } = context;
  const { sellerId } = account;
  const [subscribers, storedCursor] = await Promise.all([
    listSubscribers(firestore, account),
    readOrderCursor(firestore, sellerId),
  ]);
  const enabledTimesMs = subscribers.flatMap(({ settings, recipient }) =>
    settings.saleMarketplaceIds.flatMap((id) => recipient.saleEnabledAtMs[id] ?? []),
  );
  if (enabledTimesMs.length === 0) return null;

  let cursor = storedCursor ?? createCursor(getNowMs());
  if (cursor.dueAtMs > getNowMs()) return cursor.dueAtMs;

  const connection = openSellerConnection(context, account);
  const earliestOrderMs = Math.max(Math.min(...enabledTimesMs), tickMs - MAX_ORDER_AGE_MS);
  const deadlineMs = performance.now() + PAGING_TIME_BUDGET_MS;
  while (performance.now() < deadlineMs) {
    const reservation = {
      callCount: 1,
      nowMs: getNowMs(),
      maxDelayMs: 0,
      reserveCount: RESERVED_TOKEN_COUNT,
    };
    const { bucket, delaysMs } = takeTokens(cursor.bucket, ORDER_SEARCH_RATE_LIMIT, reservation);
    if (delaysMs.length === 0) break;

    const dueAtMs = tickMs + SEARCH_INTERVAL_MS;
    const page = await fetchNextPage(connection, { ...cursor, bucket, dueAtMs }, earliestOrderMs);
    cursor = page.cursor;
    const pushesByOrderId = createSalePushes(sellerId, page.orders, subscribers, tickMs);
    const pushes = await commitOrderPage(
      firestore,
      sellerId,
      { cursor, pushesByOrderId },
      getNowMs(),
    );
    await deliverPushes(context, sellerId, pushes);
    if (!page.hasNextPage) break;
  }
  return Math.max(cursor.dueAtMs, tickMs + MINUTE_MS);
};
