import type { SignInError } from '../../../../core/contracts/session';
import { OperationError, getErrorCode, type ErrorCode } from '../../../../core/errors';
import { getMarketplace } from '../../../../core/marketplaces';
import { MINUTE_MS } from '../../../../core/time';
import { buildAdsConsentUrl } from '../../amazon/ads/consent';
import {
  buildConfirmationUrl,
  buildSellerConsentUrl,
  isAllowedCallbackUri,
} from '../../amazon/seller/consent';
import { exchangeAmazonCode } from '../../amazon/tokens';
import type { BackendContext } from '../../context';
import { createRandomSecret } from '../../crypto/secrets';
import { pendingSignIns, type PendingSignIn } from '../../db/signIns';
import { logFailure } from '../../logFailure';
import { issueAuthorizationCode } from './authorizationCodes';
import { verifySeller } from './verifySeller';

export const SIGN_IN_LIFETIME_MS = 15 * MINUTE_MS;

const SIGN_IN_ERRORS_BY_CODE: Partial<Record<ErrorCode, SignInError>> = {
  code_invalid: 'expired',
  throttled: 'amazon_unavailable',
  amazon_unavailable: 'amazon_unavailable',
  unexpected_response: 'amazon_unavailable',
};

type AmazonCallback = { state: string; amazonCode?: string; claimedSellerId?: string };

const getRedirectUri = (context: BackendContext) => `${context.oauthUrl}/callback`;

export async function startSignIn(
  context: BackendContext,
  signIn: PendingSignIn,
): Promise<{ state: string; consentUrl: string }> {
  if (!context.allowedReturnUrls.includes(signIn.returnUrl)) {
    throw new OperationError('invalid_request', 'redirect_uri is not in allowedReturnUrls');
  }
  const state = createRandomSecret();
  await pendingSignIns.create(
    context.firestore,
    state,
    signIn,
    context.getNowMs() + SIGN_IN_LIFETIME_MS,
  );
  const { countryCode, region } = getMarketplace(signIn.marketplaceId);
  const consentRequest = { state, redirectUri: getRedirectUri(context) };
  const consentUrl =
    signIn.grantKind === 'ads'
      ? buildAdsConsentUrl(context.amazon, region, consentRequest)
      : buildSellerConsentUrl(context.amazon, countryCode, consentRequest);
  return { state, consentUrl };
}

/** Answers Amazon's Login URI hop with the URL that continues the sign-in. */
export function continueSignIn(
  context: BackendContext,
  hop: { callbackUri: string; amazonState: string },
  state: string,
): string {
  if (!isAllowedCallbackUri(context.amazon, hop.callbackUri)) {
    throw new OperationError('invalid_request', 'amazon_callback_uri is not an allowed URL');
  }
  return buildConfirmationUrl(context.amazon, hop, { state, redirectUri: getRedirectUri(context) });
}

async function completeConsent(
  context: BackendContext,
  signIn: PendingSignIn,
  { amazonCode, claimedSellerId }: AmazonCallback,
): Promise<{ code: string } | { error: SignInError }> {
  if (!amazonCode) return { error: 'access_denied' };
  try {
    if (signIn.grantKind === 'ads') {
      const refreshToken = await exchangeAmazonCode(
        context,
        context.amazon.adsClient,
        amazonCode,
        getRedirectUri(context),
      );
      return {
        code: await issueAuthorizationCode(context, 'ads', { refreshToken }, signIn.codeChallenge),
      };
    }
    if (!claimedSellerId) return { error: 'seller_unverified' };
    const { sellerClient } = context.amazon;
    const refreshToken = await exchangeAmazonCode(
      context,
      sellerClient,
      amazonCode,
      getRedirectUri(context),
    );
    const chosenMarketplace = getMarketplace(signIn.marketplaceId);
    const result = await verifySeller(context, {
      refreshToken,
      claimedSellerId,
      chosenMarketplace,
    });
    if ('error' in result) return result;
    return {
      code: await issueAuthorizationCode(context, 'seller', result.seller, signIn.codeChallenge),
    };
  } catch (error) {
    logFailure('completeConsent', error);
    return { error: SIGN_IN_ERRORS_BY_CODE[getErrorCode(error)] ?? 'server_error' };
  }
}

/** Handles Amazon's redirect and returns the URL that hands the result to the app. */
export async function finishSignIn(
  context: BackendContext,
  callback: AmazonCallback,
): Promise<string> {
  const signIn = await pendingSignIns.consume(
    context.firestore,
    callback.state,
    context.getNowMs(),
  );
  if (!signIn) throw new OperationError('code_invalid', 'state is unknown, used or expired');
  const result = await completeConsent(context, signIn, callback);
  return `${signIn.returnUrl}?${new URLSearchParams({ ...result, state: signIn.appState })}`;
}
