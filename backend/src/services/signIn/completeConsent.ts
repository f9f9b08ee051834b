import * as logger from 'firebase-functions/logger';
import type { SignInError } from '../../../../core/contracts/session';
import { getErrorCode, type ErrorCode } from '../../../../core/errors';
import { getMarketplace } from '../../../../core/marketplaces';
import { exchangeAmazonCode } from '../../amazon/tokens';
import type { BackendContext } from '../../context';
import type { PendingSignIn } from '../../db/signIns';
import { logFailure } from '../../logFailure';
import { issueAuthorizationCode } from './authorizationCodes';
import { verifySeller } from './verifySeller';

const SIGN_IN_ERRORS_BY_CODE: Partial<Record<ErrorCode, SignInError>> = {
  code_invalid: 'expired',
  throttled: 'amazon_unavailable',
  amazon_unavailable: 'amazon_unavailable',
  unexpected_response: 'amazon_unavailable',
};

/** Every other OAuth error, such as `invalid_scope`, is a fault in this app's registration. */
const SIGN_IN_ERRORS_BY_OAUTH_ERROR = new Map<string, SignInError>([
  ['access_denied', 'access_denied'],
  ['server_error', 'amazon_unavailable'],
  ['temporarily_unavailable', 'amazon_unavailable'],
]);

export type AmazonCallback = { amazonCode?: string; oauthError?: string; claimedSellerId?: string };

/** The query parameters with which the browser returns to the app. */
export type ConsentResult = { code: string } | { error: SignInError };

export const getRedirectUri = (context: BackendContext) => `${context.oauthUrl}/callback`;

// A refusal can arrive in the URL's fragment, which the server never receives.
function translateOauthError(oauthError = 'access_denied'): SignInError {
  const error = SIGN_IN_ERRORS_BY_OAUTH_ERROR.get(oauthError);
  if (!error) logger.error('Amazon refused the consent request', { oauthError });
  return error ?? 'app_not_approved';
}

async function completeSellerConsent(
  context: BackendContext,
  { marketplaceId, expectedSellerId, codeChallenge }: PendingSignIn,
  refreshToken: string,
  claimedSellerId: string | undefined,
): Promise<ConsentResult> {
  if (!claimedSellerId) return { error: 'seller_unverified' };
  if (expectedSellerId && claimedSellerId !== expectedSellerId)
    return { error: 'different_seller' };
  const chosenMarketplace = getMarketplace(marketplaceId);
  const result = await verifySeller(context, { refreshToken, claimedSellerId, chosenMarketplace });
  if ('error' in result) return result;
  return { code: await issueAuthorizationCode(context, 'seller', result.seller, codeChallenge) };
}

/** Exchanges Amazon's code for our own. It never throws, so the browser always returns to the app. */
export async function completeConsent(
  context: BackendContext,
  signIn: PendingSignIn,
  { amazonCode, oauthError, claimedSellerId }: AmazonCallback,
): Promise<ConsentResult> {
  if (oauthError || !amazonCode) return { error: translateOauthError(oauthError) };
  try {
    const isSellerGrant = signIn.grantKind === 'seller';
    const client = isSellerGrant ? context.amazon.sellerClient : context.amazon.adsClient;
    const refreshToken = await exchangeAmazonCode(
      context,
      client,
      amazonCode,
      getRedirectUri(context),
    );
    if (isSellerGrant) {
      return await completeSellerConsent(context, signIn, refreshToken, claimedSellerId);
    }
    return {
      code: await issueAuthorizationCode(context, 'ads', { refreshToken }, signIn.codeChallenge),
    };
  } catch (error) {
    logFailure('completeConsent', error);
    return { error: SIGN_IN_ERRORS_BY_CODE[getErrorCode(error)] ?? 'server_error' };
  }
}
