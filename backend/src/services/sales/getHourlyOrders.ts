import type { RequestOf, ResponseOf } from '../../../../core/contracts/operations';
import { getMarketplace } from '../../../../core/marketplaces';
import { ORDER_METRICS_RATE_LIMIT, fetchHourlyOrderCounts } from '../../amazon/seller/orderMetrics';
import type { BackendContext } from '../../context';
import { reserveAccountCalls } from '../../db/rateBuckets';
import { assertAccountMarketplaces, type AccountCaller } from '../accounts/accountAccess';
import { openSellerConnection } from '../accounts/sellerConnection';

// Below the burst of 15, or an account with 15 marketplaces would never get a token.
const MAX_RESERVE_COUNT = 12;

/** Answers only as many of `days` as the rate limit allows beyond one refresh of the headline. */
export async function getHourlyOrders(
  context: BackendContext,
  { account }: AccountCaller,
  { days }: RequestOf<'getHourlyOrders'>,
): Promise<ResponseOf<'getHourlyOrders'>> {
  assertAccountMarketplaces(
    account,
    days.map(({ marketplaceId }) => marketplaceId),
  );
  const connection = openSellerConnection(context, account);
  const grantedCalls = await reserveAccountCalls(
    context.firestore,
    account.sellerId,
    ORDER_METRICS_RATE_LIMIT,
    {
      callCount: days.length,
      nowMs: context.getNowMs(),
      maxDelayMs: 0,
      reserveCount: Math.min(MAX_RESERVE_COUNT, account.marketplaceIds.length),
    },
  );

  const results = await Promise.all(
    days.slice(0, grantedCalls.length).map(async ({ marketplaceId, day }) => ({
      marketplaceId,
      day,
      orderCounts: await fetchHourlyOrderCounts(connection, getMarketplace(marketplaceId), day),
    })),
  );
  return { results };
}
