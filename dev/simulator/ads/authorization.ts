import { hash } from 'node:crypto';
import type { Request } from 'express';
import { DateTime } from 'luxon';
import { ADS_CLIENT } from '../../credentials';
import { checkAccessToken } from '../auth/grants';
import { HttpError } from '../httpError';
import type { Campaign } from '../scenario';
import type { Simulator } from '../simulator';
import { getStore, type Store } from '../stores';

export type Profile = {
  profileId: string;
  advertiserAccountId: string;
  sellerId: string;
  store: Store;
  isWritable: boolean;
};

export function createAdsApiError(status: number, code: string, message: string): HttpError {
  return new HttpError(status, { code, message });
}

export function getProfileDay(simulator: Simulator, { store }: Profile): string {
  return DateTime.fromMillis(simulator.getNowMs(), { zone: store.timeZone }).toFormat('yyyy-MM-dd');
}

export function listProfileCampaigns(
  simulator: Simulator,
  { sellerId, store }: Pick<Profile, 'sellerId' | 'store'>,
): Campaign[] {
  return [...simulator.ledger.campaigns.values()].filter(
    (campaign) => campaign.sellerId === sellerId && campaign.marketplace === store.countryCode,
  );
}

/** A login sees every account that shares its advertiser. A marketplace needs a campaign. */
function listLoginProfiles(simulator: Simulator, loginSellerId: string): Profile[] {
  const advertiser = simulator.ledger.accounts.get(loginSellerId)?.advertiser ?? loginSellerId;
  return [...simulator.ledger.accounts.values()]
    .filter((account) => (account.advertiser ?? account.sellerId) === advertiser)
    .flatMap(({ sellerId, marketplaces, viewOnlyAds }) =>
      marketplaces.map((countryCode) => ({
        // Larger than 2^53, so that a client that parses ids as doubles fails.
        profileId: BigInt(
          `0x1${hash('sha256', `${sellerId}${countryCode}`).slice(0, 14)}`,
        ).toString(),
        advertiserAccountId: `amzn1.ads-account.g.${hash('sha256', advertiser).slice(0, 16)}`,
        sellerId,
        store: getStore(countryCode),
        isWritable: !viewOnlyAds?.includes(countryCode),
      })),
    )
    .filter((profile) => listProfileCampaigns(simulator, profile).length > 0);
}

export function isInRequestRegion(request: Request, { store }: Profile): boolean {
  return request.baseUrl.endsWith(`/${store.region}`);
}

/** Checks the client id and access token, and returns the login's profiles in all regions. */
export function authorizeAdsRequest(simulator: Simulator, request: Request): Profile[] {
  const clientHeader = request.path.startsWith('/adsApi/v1')
    ? 'Amazon-Ads-ClientId'
    : 'Amazon-Advertising-API-ClientId';
  if (request.get(clientHeader) !== ADS_CLIENT.id)
    throw createAdsApiError(400, 'BAD_REQUEST', `${clientHeader} is missing or wrong`);
  const grant = checkAccessToken(
    simulator,
    'ads',
    request.get('Authorization')?.replace(/^Bearer /, '') ?? '',
  );
  if (typeof grant === 'string')
    throw new HttpError(401, {
      message: 'Unauthorized exception while handling 3P Request: Invalid token',
    });
  return listLoginProfiles(simulator, grant.sellerId);
}

/** Also checks the scope header, and returns the profile that it names. */
export function authorizeProfileRequest(simulator: Simulator, request: Request): Profile {
  const profileId = request.get('Amazon-Advertising-API-Scope');
  const profile = authorizeAdsRequest(simulator, request).find(
    (candidate) => candidate.profileId === profileId,
  );
  if (!profile || !isInRequestRegion(request, profile))
    throw createAdsApiError(401, 'UNAUTHORIZED', `Not authorized to access scope ${profileId}`);
  return profile;
}
