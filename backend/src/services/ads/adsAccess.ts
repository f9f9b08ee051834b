import { OperationError, getErrorCode } from '../../../../core/errors';
import { createAdsGrant, type AdsConnection } from '../../amazon/ads/adsApi';
import { fetchSellerProfiles, type AdsProfile } from '../../amazon/ads/profiles';
import type { BackendContext } from '../../context';
import { decryptStoredText, encryptText } from '../../crypto/keyring';
import type { AccountDocument } from '../../db/accounts';
import {
  listAdsGrants,
  readAdsGrant,
  updateAdsGrant,
  type AdsGrantDocument,
} from '../../db/adsGrants';
import type { AccountCaller } from '../accounts/accountAccess';

export type AdsAccess = { userId: string; connection: AdsConnection; profiles: AdsProfile[] };

export const getAdsTokenBinding = (sellerId: string, userId: string) =>
  `ads-token:${sellerId}:${userId}`;

export function encryptAdsToken(
  context: BackendContext,
  { account, userId }: AccountCaller,
  refreshToken: string,
): string {
  return encryptText(context.keyring, refreshToken, getAdsTokenBinding(account.sellerId, userId));
}

function openAdsAccess(
  context: BackendContext,
  { sellerId, region }: AccountDocument,
  adsGrant: AdsGrantDocument,
): AdsAccess {
  const { userId, encryptedRefreshToken, profiles } = adsGrant;
  const binding = getAdsTokenBinding(sellerId, userId);
  const refreshToken = decryptStoredText(context.keyring, encryptedRefreshToken, binding);
  const onRevoked = () =>
    updateAdsGrant(context.firestore, sellerId, adsGrant, { revokedAtMs: context.getNowMs() });
  return {
    userId,
    profiles,
    connection: { context, region, grant: { ...createAdsGrant(context, refreshToken), onRevoked } },
  };
}

/** Throws `ads_revoked` unless this caller gave an advertising consent that still holds. */
export async function requireAdsAccess(
  context: BackendContext,
  { account, userId }: AccountCaller,
): Promise<AdsAccess> {
  const adsGrant = await readAdsGrant(context.firestore, account.sellerId, userId);
  if (adsGrant?.revokedAtMs !== null)
    throw new OperationError('ads_revoked', 'caller has no active ads grant');
  return openAdsAccess(context, account, adsGrant);
}

/** For polls, which have no caller: the access of each holder with an active consent. */
export async function listAdsAccesses(
  context: BackendContext,
  account: AccountDocument,
): Promise<AdsAccess[]> {
  const adsGrants = await listAdsGrants(context.firestore, account.sellerId);
  return adsGrants
    .filter(({ userId, revokedAtMs }) => revokedAtMs === null && account.holderIds.includes(userId))
    .map((adsGrant) => openAdsAccess(context, account, adsGrant));
}

/** The consent as its phone stores it. */
export function describeAdsConnection({ consentedAtMs, profiles }: AdsGrantDocument) {
  return { consentedAtMs, marketplaceIds: profiles.map(({ marketplaceId }) => marketplaceId) };
}

/**
 * Reads the caller's profiles again, and returns null without an active consent. A profile that
 * Amazon no longer lists is kept, because a marketplace without one counts as zero spend.
 */
export async function refreshAdsProfiles(
  context: BackendContext,
  { account, userId }: AccountCaller,
): Promise<AdsGrantDocument | null> {
  const adsGrant = await readAdsGrant(context.firestore, account.sellerId, userId);
  if (adsGrant?.revokedAtMs !== null) return null;
  try {
    const { connection } = openAdsAccess(context, account, adsGrant);
    const listedProfiles = await fetchSellerProfiles(connection, account.sellerId);
    const profilesByMarketplace = new Map(
      [...adsGrant.profiles, ...listedProfiles].map((profile) => [profile.marketplaceId, profile]),
    );
    const profiles = [...profilesByMarketplace.values()];
    await updateAdsGrant(context.firestore, account.sellerId, adsGrant, { profiles });
    return { ...adsGrant, profiles };
  } catch (error) {
    if (getErrorCode(error) === 'ads_revoked') return null;
    throw error;
  }
}
