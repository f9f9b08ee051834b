import { SIGN_IN_LIFETIME_MS } from '../../../../core/contracts/session';
import { OperationError } from '../../../../core/errors';
import { getMarketplace } from '../../../../core/marketplaces';
import { buildAdsConsentUrl } from '../../amazon/ads/consent';
import {
  buildConfirmationUrl,
  buildSellerConsentUrl,
  isAllowedCallbackUri,
} from '../../amazon/seller/consent';
import type { BackendContext } from '../../context';
import { createRandomSecret } from '../../crypto/secrets';
import { pendingSignIns, type PendingSignIn } from '../../db/signIns';
import {
  completeConsent,
  getRedirectUri,
  type AmazonCallback,
  type ConsentResult,
} from './completeConsent';

export async function startSignIn(
  context: BackendContext,
  signIn: PendingSignIn,
): Promise<{ state: string; consentUrl: string }> {
  if (!context.allowedReturnUrls.includes(signIn.returnUrl)) {
    throw new OperationError('invalid_request', 'redirect_uri is not in allowedReturnUrls');
  }
  const state = createRandomSecret();
  const expiresAtMs = context.getNowMs() + SIGN_IN_LIFETIME_MS;
  await pendingSignIns.create(context.firestore, state, signIn, expiresAtMs);

  const { countryCode, region } = getMarketplace(signIn.marketplaceId);
  const consentRequest = { state, redirectUri: getRedirectUri(context) };
  const consentUrl =
    signIn.grantKind === 'ads'
      ? buildAdsConsentUrl(context.amazon, region, consentRequest)
      : buildSellerConsentUrl(context.amazon, countryCode, consentRequest);
  return { state, consentUrl };
}

/**
 * Answers Amazon's Login URI hop with the URL that continues the sign-in. Returns null for a visit
 * that began on Amazon's side, where no app is waiting for the result.
 */
export async function continueSignIn(
  context: BackendContext,
  hop: { callbackUri: string; amazonState: string },
  state: string | undefined,
): Promise<string | null> {
  if (!isAllowedCallbackUri(context.amazon, hop.callbackUri)) {
    throw new OperationError('invalid_request', 'amazon_callback_uri is not an allowed URL');
  }
  if (!state) return null;
  const signIn = await pendingSignIns.peek(context.firestore, state);
  if (signIn?.grantKind !== 'seller') return null;
  return buildConfirmationUrl(context.amazon, hop, { state, redirectUri: getRedirectUri(context) });
}

/** Handles Amazon's redirect and returns the URL that hands the result to the app. */
export async function finishSignIn(
  context: BackendContext,
  state: string,
  callback: AmazonCallback,
): Promise<string> {
  const signIn = await pendingSignIns.peek(context.firestore, state);
  if (!signIn) throw new OperationError('code_invalid', 'state is unknown, used or expired');
  const unexpiredSignIn = await pendingSignIns.consume(
    context.firestore,
    state,
    context.getNowMs(),
  );
  const result: ConsentResult = unexpiredSignIn
    ? await completeConsent(context, unexpiredSignIn, callback)
    : { error: 'expired' };
  return `${signIn.returnUrl}?${new URLSearchParams({ ...result, state: signIn.appState })}`;
}
