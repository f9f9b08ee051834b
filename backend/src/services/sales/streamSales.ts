import { setTimeout as delay } from 'node:timers/promises';
import type { RequestOf } from '../../../../core/contracts/operations';
import type { SalesChunk } from '../../../../core/contracts/sales';
import { intersectRanges, type DayRange } from '../../../../core/days';
import { OperationError, getErrorCode } from '../../../../core/errors';
import { getMarketplace, type MarketplaceId } from '../../../../core/marketplaces';
import { getAmazonHistoryRange } from '../../../../core/periods';
import { ORDER_METRICS_RATE_LIMIT, fetchDailySales } from '../../amazon/seller/orderMetrics';
import type { SellerConnection } from '../../amazon/seller/sellerApi';
import type { BackendContext } from '../../context';
import { reserveAccountCalls } from '../../db/rateBuckets';
import { logFailure } from '../../logFailure';
import { getDayInZone } from '../../timeZones';
import { assertAccountMarketplaces, type AccountCaller } from '../accounts/accountAccess';
import { openSellerConnection } from '../accounts/sellerConnection';

// The time in which an empty bucket refills completely.
const MAX_QUEUE_DELAY_MS = 30_000;
// Amazon's bucket starts refilling when the first call arrives, which is later than our reservation.
const TRANSIT_MARGIN_MS = 1000;

async function fetchSalesChunk(
  connection: SellerConnection,
  marketplaceId: MarketplaceId,
  period: DayRange,
): Promise<SalesChunk> {
  const marketplace = getMarketplace(marketplaceId);
  const fetchedAtMs = connection.context.getNowMs();
  const today = getDayInZone(fetchedAtMs, marketplace.timeZone);
  const range = intersectRanges(period, getAmazonHistoryRange(today));
  if (!range) return { ok: false, marketplaceId, errorCode: 'invalid_request' };
  try {
    const rows = await fetchDailySales(connection, marketplace, range);
    return {
      ok: true,
      marketplaceId,
      currency: marketplace.currency,
      fetchedAtMs,
      start: range.start,
      rows,
    };
  } catch (error) {
    if (error instanceof OperationError && error.code === 'auth_revoked') throw error;
    logFailure('fetchSalesChunk', error);
    return { ok: false, marketplaceId, errorCode: getErrorCode(error) };
  }
}

/** Fetches all marketplaces concurrently, paced by the account's rate limit. */
export async function streamSales(
  context: BackendContext,
  { account }: AccountCaller,
  { period, marketplaceIds }: RequestOf<'streamSales'>,
  sendChunk: (chunk: SalesChunk) => void,
) {
  assertAccountMarketplaces(account, marketplaceIds);
  const connection = openSellerConnection(context, account);
  const delaysMs = await reserveAccountCalls(
    context.firestore,
    account.sellerId,
    ORDER_METRICS_RATE_LIMIT,
    {
      callCount: marketplaceIds.length,
      nowMs: context.getNowMs(),
      maxDelayMs: MAX_QUEUE_DELAY_MS,
    },
  );

  await Promise.all(
    marketplaceIds.map(async (marketplaceId, index) => {
      const delayMs = delaysMs[index];
      if (delayMs === undefined) {
        sendChunk({ ok: false, marketplaceId, errorCode: 'throttled' });
        return;
      }
      if (delayMs > 0) await delay(delayMs + TRANSIT_MARGIN_MS);
      sendChunk(await fetchSalesChunk(connection, marketplaceId, period));
    }),
  );
  return {};
}
