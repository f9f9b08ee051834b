import { onlineManager } from '@tanstack/react-query';
import {
  MAX_ACCOUNT_COUNT,
  SIGN_IN_ERRORS,
  SIGN_IN_LIFETIME_MS,
} from '../../../core/contracts/session';
import { getErrorCode, type ErrorCode } from '../../../core/errors';
import { getAccounts } from '../../stores/accountsStore';
import {
  useSignInStore,
  type SignInFailure,
  type SignInOutcome,
  type SignInRequest,
} from '../../stores/signInStore';
import { getNowMs } from '../deviceServices';
import { openConsentPage, type BrowserOptions } from './consentPage';
import {
  readPendingSignIn,
  removePendingSignIn,
  writePendingSignIn,
  type PendingSignIn,
} from './pendingSignIn';
import { redeemCode } from './redeemCode';
import { runSessionTask } from './sessionQueue';

const FAILURES_BY_CODE: Partial<Record<ErrorCode, SignInFailure>> = {
  network: 'network',
  code_invalid: 'expired',
  auth_revoked: 'account_revoked',
  storage_full: 'storage_failed',
  throttled: 'amazon_unavailable',
  amazon_unavailable: 'amazon_unavailable',
  amazon_rejected: 'amazon_unavailable',
  unexpected_response: 'amazon_unavailable',
};

function getQueryParameters(url: string): URLSearchParams {
  return new URLSearchParams(/\?([^#]*)/.exec(url)?.[1]);
}

/** Shows `request` as running until `runSignIn` settles, and then shows its outcome. */
async function trackSignIn(
  request: SignInRequest,
  runSignIn: () => Promise<SignInOutcome | null>,
): Promise<void> {
  useSignInStore.setState({ request, phase: 'browser', outcome: null });
  const outcome = await runSignIn().catch(
    (error: unknown) => FAILURES_BY_CODE[getErrorCode(error)] ?? 'server_error',
  );
  useSignInStore.setState({ phase: 'idle', outcome });
}

async function finishSignIn(
  { request, state, codeVerifier }: PendingSignIn,
  returnUrl: string,
): Promise<SignInOutcome | null> {
  useSignInStore.setState({ phase: 'redeeming' });
  await removePendingSignIn();
  const parameters = getQueryParameters(returnUrl);
  // The link on the backend's own pages carries no state.
  if (parameters.get('state') !== state) return 'expired';
  const code = parameters.get('code');
  if (code) return redeemCode(request, { code, codeVerifier });
  return SIGN_IN_ERRORS.find((error) => error === parameters.get('error')) ?? 'server_error';
}

async function promptAndFinish(
  request: SignInRequest,
  options: BrowserOptions,
): Promise<SignInOutcome | null> {
  if (!onlineManager.isOnline()) return 'network';
  if (request.kind === 'newAccount' && getAccounts().length >= MAX_ACCOUNT_COUNT) {
    return 'too_many_accounts';
  }
  const result = await openConsentPage(request, options);
  return 'failure' in result
    ? result.failure
    : finishSignIn(result.pendingSignIn, result.returnUrl);
}

/** Never rejects: the outcome goes to the sign-in store. Ignored while another sign-in runs. */
export async function startSignIn(
  request: SignInRequest,
  options: BrowserOptions = {},
): Promise<void> {
  if (useSignInStore.getState().phase !== 'idle') return;
  await trackSignIn(request, () => runSessionTask(promptAndFinish, request, options));
}

/** Finishes the pending sign-in if `url` is its return link, and ignores any other link. */
export function handleSignInLink(url: string): Promise<void> {
  return runSessionTask(async () => {
    const state = getQueryParameters(url).get('state');
    const pendingSignIn = state ? await readPendingSignIn() : null;
    if (pendingSignIn?.state !== state) return;
    await trackSignIn(pendingSignIn.request, () => finishSignIn(pendingSignIn, url));
  });
}

/** At launch, tells the seller once about a sign-in whose browser outlived the app. */
export function reportInterruptedSignIn(): Promise<void> {
  return runSessionTask(async () => {
    const pendingSignIn = await readPendingSignIn();
    if (!pendingSignIn) return;
    const { request, isReported, startedAtMs } = pendingSignIn;
    if (!isReported && useSignInStore.getState().phase === 'idle') {
      useSignInStore.setState({ request, outcome: 'interrupted' });
    }
    if (getNowMs() > startedAtMs + SIGN_IN_LIFETIME_MS) await removePendingSignIn();
    else await writePendingSignIn({ ...pendingSignIn, isReported: true });
  });
}
