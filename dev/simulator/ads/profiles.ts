import { Router } from 'express';
import { stringify } from 'lossless-json';
import type { Simulator } from '../simulator';
import { authorizeAdsRequest, isInRequestRegion } from './authorization';

export function createProfilesApi(simulator: Simulator): Router {
  return Router()
    .get('/v2/profiles', (request, response) => {
      const profiles = authorizeAdsRequest(simulator, request)
        .filter((profile) => isInRequestRegion(request, profile))
        .filter(({ isWritable }) => isWritable || request.query.accessLevel === 'view')
        .map(({ profileId, sellerId, store }) => ({
          profileId: BigInt(profileId),
          countryCode: store.countryCode === 'GB' ? 'UK' : store.countryCode,
          currencyCode: store.currency,
          timezone: store.timeZone,
          accountInfo: { marketplaceStringId: store.id, id: sellerId, type: 'seller' },
        }));
      response.type('json').send(stringify(profiles));
    })
    .post('/adsApi/v1/query/advertiserAccounts', (request, response) => {
      const profiles = authorizeAdsRequest(simulator, request);
      const includesGlobal = request.body.isGlobalAccountFilter?.include.includes(true) ?? true;
      const account = {
        advertiserAccountId: profiles[0]?.advertiserAccountId,
        isGlobalAccount: true,
        status: { statusCode: 'APPROVED' },
        alternateIds: profiles.map(({ profileId, store }) => ({
          countryCode: store.countryCode,
          profileId,
        })),
      };
      response.json({ advertiserAccounts: includesGlobal && profiles.length > 0 ? [account] : [] });
    });
}
