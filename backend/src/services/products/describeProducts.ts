import { setTimeout as delay } from 'node:timers/promises';
import type { RequestOf, ResponseOf } from '../../../../core/contracts/operations';
import { OperationError } from '../../../../core/errors';
import { CATALOG_RATE_LIMIT, fetchCatalogProducts } from '../../amazon/seller/catalogItems';
import type { BackendContext } from '../../context';
import { reserveAccountCalls } from '../../db/rateBuckets';
import { assertAccountMarketplaces, type AccountCaller } from '../accounts/accountAccess';
import { openSellerConnection } from '../accounts/sellerConnection';

const MAX_QUEUE_DELAY_MS = 5000;

/** Passes titles and image URLs through, paced by the account's rate limit. It stores none. */
export async function describeProducts(
  context: BackendContext,
  { account }: AccountCaller,
  { marketplaceId, asins }: RequestOf<'describeProducts'>,
): Promise<ResponseOf<'describeProducts'>> {
  assertAccountMarketplaces(account, [marketplaceId]);
  const [delayMs] = await reserveAccountCalls(
    context.firestore,
    account.sellerId,
    CATALOG_RATE_LIMIT,
    { callCount: 1, nowMs: context.getNowMs(), maxDelayMs: MAX_QUEUE_DELAY_MS },
  );
  if (delayMs === undefined) {
    throw new OperationError('throttled', `${CATALOG_RATE_LIMIT.name} has no token left`);
  }
  await delay(delayMs);
  const connection = openSellerConnection(context, account);
  return { products: await fetchCatalogProducts(connection, marketplaceId, asins) };
}
