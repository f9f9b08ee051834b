import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { SIGN_IN_RETURN_PATH, SIGN_IN_RETURN_URL } from '../../../core/appLinks';
import { SIGN_IN_ERRORS, type GrantKind, type SignInError } from '../../../core/contracts/session';
import type { MarketplaceId } from '../../../core/marketplaces';
import { getFirebaseClients } from '../api/firebaseClients';

export type ConsentResult = { code: string; codeVerifier: string } | { error: SignInError };

/** Opens Amazon's own page in a browser session that the app cannot read. */
export async function requestConsent(
  grant: GrantKind,
  marketplaceId: MarketplaceId,
): Promise<ConsentResult> {
  const request = new AuthRequest({
    clientId: 'soldbell',
    redirectUri: makeRedirectUri({ native: SIGN_IN_RETURN_URL, path: SIGN_IN_RETURN_PATH }),
    extraParams: { grant, marketplace_id: marketplaceId },
  });
  const authorizationEndpoint = `${getFirebaseClients().functionsUrl}/oauth/start`;
  const result = await request.promptAsync({ authorizationEndpoint });

  if (result.type === 'success' && result.params.code && request.codeVerifier) {
    return { code: result.params.code, codeVerifier: request.codeVerifier };
  }
  if (result.type !== 'error') return { error: 'access_denied' };
  return { error: SIGN_IN_ERRORS.find((error) => error === result.params.error) ?? 'server_error' };
}
