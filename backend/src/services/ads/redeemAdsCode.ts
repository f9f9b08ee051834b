import type { RequestOf, ResponseOf } from '../../../../core/contracts/operations';
import { OperationError } from '../../../../core/errors';
import { createAdsGrant } from '../../amazon/ads/adsApi';
import { fetchSellerProfiles } from '../../amazon/ads/profiles';
import type { BackendContext } from '../../context';
import { saveAdsGrant } from '../../db/adsGrants';
import type { AccountCaller } from '../accounts/accountAccess';
import { consumeAuthorizationCode } from '../signIn/authorizationCodes';
import { describeAdsConnection, encryptAdsToken } from './adsAccess';

/** Stores nothing when the login has no profile of this seller. */
export async function redeemAdsCode(
  context: BackendContext,
  caller: AccountCaller,
  request: RequestOf<'redeemAdsCode'>,
): Promise<ResponseOf<'redeemAdsCode'>> {
  const { sellerId, region } = caller.account;
  const { refreshToken } = await consumeAuthorizationCode(context, 'ads', request);
  const profiles = await fetchSellerProfiles(
    { context, region, grant: createAdsGrant(context, refreshToken) },
    sellerId,
  );
  if (profiles.length === 0) return { connection: null };

  const adsGrant = {
    userId: caller.userId,
    encryptedRefreshToken: encryptAdsToken(context, caller, refreshToken),
    consentedAtMs: context.getNowMs(),
    revokedAtMs: null,
    profiles,
  };
  if (!(await saveAdsGrant(context.firestore, sellerId, adsGrant))) {
    throw new OperationError('auth_revoked', 'caller stopped being a holder during the call');
  }
  return { connection: describeAdsConnection(adsGrant) };
}
