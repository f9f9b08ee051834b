import type { SignInError } from '../../../core/contracts/session';
import { getErrorCode } from '../../../core/errors';
import type { MarketplaceId } from '../../../core/marketplaces';
import { saveAccount } from '../../stores/accountsStore';
import { useServerFeaturesStore } from '../../stores/serverFeaturesStore';
import { sendCall } from '../api/transport';
import { ensureFirebaseSession, openFirebaseSession } from './firebaseSession';
import { requestConsent } from './requestConsent';
import { writeSealedToken } from './sealedTokens';

export type SignInResult = { sellerId: string } | { error: SignInError };

async function redeemCode(code: string, codeVerifier: string): Promise<string> {
  try {
    await ensureFirebaseSession();
  } catch (error) {
    // A phone that holds no account signs in as a new Firebase user.
    if (getErrorCode(error) !== 'auth_revoked') throw error;
  }
  const { customToken, sealedToken, account, features } = await sendCall('redeemSellerCode', {
    code,
    codeVerifier,
  });
  await writeSealedToken(account.sellerId, sealedToken);
  await openFirebaseSession(customToken);
  saveAccount(account);
  useServerFeaturesStore.setState(features);
  return account.sellerId;
}

export async function connectSeller(marketplaceId: MarketplaceId): Promise<SignInResult> {
  const consent = await requestConsent('seller', marketplaceId);
  return 'error' in consent
    ? consent
    : { sellerId: await redeemCode(consent.code, consent.codeVerifier) };
}
