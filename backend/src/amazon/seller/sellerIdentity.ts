import { z } from 'zod';
import type { Marketplace } from '../../../../core/marketplaces';
import { parseResponse } from '../http';
import { callSellerApi, type SellerConnection } from './sellerApi';

// The response names the token's owner for any ASIN, even when the estimate itself fails.
const PROBE_ASIN = 'B000000000';

const feesEstimateSchema = z.object({
  payload: z.object({
    FeesEstimateResult: z
      .object({ FeesEstimateIdentifier: z.object({ SellerId: z.string().nullish() }).nullish() })
      .nullish(),
  }),
});

/** A fees estimate is the only operation whose response says which seller owns the token. */
export async function fetchTokenOwnerId(
  connection: SellerConnection,
  marketplace: Marketplace,
): Promise<string | null> {
  const response = await callSellerApi(connection, {
    operationName: 'getMyFeesEstimateForASIN',
    method: 'POST',
    path: `/products/fees/v0/items/${PROBE_ASIN}/feesEstimate`,
    json: {
      FeesEstimateRequest: {
        MarketplaceId: marketplace.id,
        Identifier: 'seller-identity',
        PriceToEstimateFees: { ListingPrice: { CurrencyCode: marketplace.currency, Amount: 10 } },
      },
    },
  });
  if (response.status >= 400) return null;
  const { payload } = parseResponse(response, feesEstimateSchema);
  return payload.FeesEstimateResult?.FeesEstimateIdentifier?.SellerId ?? null;
}
