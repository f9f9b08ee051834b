import { Router } from 'express';
import type { Simulator } from '../simulator';
import { getStore } from '../stores';
import { authorizeSellerRequest, getAccountStore } from './authorization';

// Real participations mix in ids for multi-channel fulfilment and invoicing.
const NON_RETAIL_IDS: Record<string, string[]> = {
  US: ['A2ZV50J4W1RKNI', 'AHRY1CZE9ZY4H'],
  GB: ['AZMDEXL2RVFNN'],
  DE: ['A38D8NSA03LJTC'],
};

export function createIdentityApi(simulator: Simulator): Router {
  return Router()
    .get('/sellers/v1/marketplaceParticipations', (request, response) => {
      const account = authorizeSellerRequest(simulator, request, 'getMarketplaceParticipations');
      const payload = account.marketplaces.map(getStore).flatMap((store) =>
        [store.id, ...(NON_RETAIL_IDS[store.countryCode] ?? [])].map((id) => ({
          marketplace: {
            id,
            name: id === store.id ? store.salesChannel : 'Non-Amazon',
            countryCode: store.countryCode,
            defaultCurrencyCode: store.currency,
          },
          storeName: account.storeName ?? `Store ${account.sellerId}`,
          participation: { isParticipating: true, hasSuspendedListings: false },
        })),
      );
      response.json({ payload });
    })
    .post('/products/fees/v0/items/:asin/feesEstimate', (request, response) => {
      const account = authorizeSellerRequest(simulator, request, 'getMyFeesEstimateForASIN');
      const estimateRequest = request.body?.FeesEstimateRequest;
      const FeesEstimateIdentifier = {
        MarketplaceId: getAccountStore(account, estimateRequest?.MarketplaceId).id,
        SellerId: account.sellerId,
        SellerInputIdentifier: estimateRequest.Identifier,
      };
      const Status = simulator.ledger.products.has(request.params.asin) ? 'Success' : 'ClientError';
      response.json({ payload: { FeesEstimateResult: { Status, FeesEstimateIdentifier } } });
    });
}
