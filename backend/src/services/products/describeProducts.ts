import type { RequestOf, ResponseOf } from '../../../../core/contracts/operations';
import { OperationError } from '../../../../core/errors';
import { CATALOG_RATE_LIMIT, fetchCatalogProducts } from '../../amazon/seller/catalogItems';
import type { BackendContext } from '../../context';
import { assertAccountMarketplaces, type AccountCaller } from '../accounts/accountAccess';
import { acquireCallToken } from '../accounts/acquireCallToken';
import { openSellerConnection } from '../accounts/sellerConnection';

const MAX_QUEUE_DELAY_MS = 5000;

/** Passes titles and image URLs through, paced by the account's rate limit. It stores none. */
export async function describeProducts(
  context: BackendContext,
  { account }: AccountCaller,
  { marketplaceId, asins }: RequestOf<'describeProducts'>,
): Promise<ResponseOf<'describeProducts'>> {
  assertAccountMarketplaces(account, [marketplaceId]);
  const hasToken = await acquireCallToken(context, account.sellerId, CATALOG_RATE_LIMIT, {
    maxDelayMs: MAX_QUEUE_DELAY_MS,
  });
  if (!hasToken) {
    throw new OperationError('throttled', `${CATALOG_RATE_LIMIT.name} has no token left`);
  }

  const connection = openSellerConnection(context, account);
  return { products: await fetchCatalogProducts(connection, marketplaceId, asins) };
}
