import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { SIGN_IN_RETURN_PATH, SIGN_IN_RETURN_URL } from '../../../core/appLinks';
import { OperationError } from '../../../core/errors';
import { findAccount } from '../../stores/accountsStore';
import type { SignInFailure, SignInRequest } from '../../stores/signInStore';
import { getFirebaseClients } from '../api/firebaseClients';
import { getNowMs } from '../deviceServices';
import { writePendingSignIn, type PendingSignIn } from './pendingSignIn';

export type BrowserOptions = {
  /** Asks for a session without the browser's cookies, so that Amazon shows its login form. */
  isPrivate?: boolean;
};

type ConsentPageResult =
  { pendingSignIn: PendingSignIn; returnUrl: string } | { failure: SignInFailure };

function buildStartParameters(request: SignInRequest): Record<string, string> {
  if (request.kind === 'newAccount') {
    return { grant: 'seller', marketplace_id: request.marketplaceId };
  }
  const homeMarketplace = findAccount(request.sellerId)?.marketplaces[0];
  if (!homeMarketplace)
    throw new OperationError('auth_revoked', 'request.sellerId is not connected');
  return {
    grant: request.kind === 'ads' ? 'ads' : 'seller',
    marketplace_id: homeMarketplace.id,
    seller_id: request.sellerId,
  };
}

/** Opens Amazon's own page in a browser session that the app cannot read. */
export async function openConsentPage(
  request: SignInRequest,
  { isPrivate = false }: BrowserOptions,
): Promise<ConsentPageResult> {
  const authRequest = new AuthRequest({
    clientId: 'soldbell',
    redirectUri: makeRedirectUri({ native: SIGN_IN_RETURN_URL, path: SIGN_IN_RETURN_PATH }),
    state: randomUUID(),
    extraParams: buildStartParameters(request),
  });
  const discovery = { authorizationEndpoint: `${getFirebaseClients().functionsUrl}/oauth/start` };
  const url = await authRequest.makeAuthUrlAsync(discovery);
  const { state, codeVerifier } = authRequest;
  if (!codeVerifier) throw new Error('makeAuthUrlAsync did not create a codeVerifier');

  const pendingSignIn = {
    request,
    state,
    codeVerifier,
    startedAtMs: getNowMs(),
    isReported: false,
  };
  await writePendingSignIn(pendingSignIn);
  // It rejects only when no browser opened: a blocked popup, or a phone without a browser.
  const result = await authRequest
    .promptAsync(discovery, { url, preferEphemeralSession: isPrivate, showInRecents: true })
    .catch(() => null);
  if (result && 'url' in result) return { pendingSignIn, returnUrl: result.url };

  await writePendingSignIn({ ...pendingSignIn, isReported: true });
  if (!result) return { failure: 'browser_unavailable' };
  // Android reports a dismissal whenever the app becomes active, even with the page still open.
  return { failure: Platform.OS === 'android' ? 'unfinished' : 'access_denied' };
}
