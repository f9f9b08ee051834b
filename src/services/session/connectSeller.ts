import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { SIGN_IN_RETURN_PATH, SIGN_IN_RETURN_URL } from '../../../core/appLinks';
import { SIGN_IN_ERRORS, type SignInError } from '../../../core/contracts/session';
import { getErrorCode } from '../../../core/errors';
import type { MarketplaceId } from '../../../core/marketplaces';
import { saveAccount } from '../../stores/accountsStore';
import { getFirebaseClients } from '../api/firebaseClients';
import { sendCall } from '../api/transport';
import { ensureFirebaseSession, openFirebaseSession } from './firebaseSession';
import { writeSealedToken } from './sealedTokens';

export type SignInResult = { sellerId: string } | { error: SignInError };

async function redeemCode(code: string, codeVerifier: string): Promise<string> {
  try {
    await ensureFirebaseSession();
  } catch (error) {
    // A phone that holds no account signs in as a new Firebase user.
    if (getErrorCode(error) !== 'auth_revoked') throw error;
  }
  const { customToken, sealedToken, account } = await sendCall('redeemSellerCode', {
    code,
    codeVerifier,
  });
  await writeSealedToken(account.sellerId, sealedToken);
  await openFirebaseSession(customToken);
  saveAccount(account);
  return account.sellerId;
}

/** Opens Amazon's own sign-in page in a browser session that the app cannot read. */
export async function connectSeller(marketplaceId: MarketplaceId): Promise<SignInResult> {
  const request = new AuthRequest({
    clientId: 'soldbell',
    redirectUri: makeRedirectUri({ native: SIGN_IN_RETURN_URL, path: SIGN_IN_RETURN_PATH }),
    extraParams: { marketplace_id: marketplaceId },
  });
  const authorizationEndpoint = `${getFirebaseClients().functionsUrl}/oauth/start`;
  const result = await request.promptAsync({ authorizationEndpoint });

  if (result.type === 'success' && result.params.code && request.codeVerifier) {
    return { sellerId: await redeemCode(result.params.code, request.codeVerifier) };
  }
  if (result.type !== 'error') return { error: 'access_denied' };
  return { error: SIGN_IN_ERRORS.find((error) => error === result.params.error) ?? 'server_error' };
}
