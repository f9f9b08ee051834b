import { z } from 'zod';
import { create } from 'zustand';
import { marketplaceIdSchema, sellerIdSchema } from '../../core/contracts/primitives';
import type { SignInError } from '../../core/contracts/session';

export const signInRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('newAccount'), marketplaceId: marketplaceIdSchema }),
  z.object({ kind: z.enum(['reconnect', 'ads']), sellerId: sellerIdSchema }),
]);
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export type SignInFailure =
  | SignInError
  /** Android only: the app returned to the foreground, and the browser may still be open. */
  | 'unfinished'
  /** The app was killed while the browser was open. */
  | 'interrupted'
  | 'browser_unavailable'
  | 'network'
  | 'storage_failed'
  | 'too_many_accounts'
  | 'no_ads_profile'
  | 'account_revoked';

export type SignInOutcome = SignInFailure | 'reconnected';

type SignInState = {
  /** The sign-in that is running, or that ran last. */
  request: SignInRequest | null;
  phase: 'idle' | 'browser' | 'redeeming';
  /** Null when the sign-in left nothing to tell the seller. */
  outcome: SignInOutcome | null;
  /** Set while the phone has sealed tokens but has lost its list of accounts. */
  recovery: 'running' | 'failed' | null;
};

export const useSignInStore = create<SignInState>(() => ({
  request: null,
  phase: 'idle',
  outcome: null,
  recovery: null,
}));

export function getRequestSellerId(request: SignInRequest | null): string | undefined {
  return request && request.kind !== 'newAccount' ? request.sellerId : undefined;
}

/** `idle` unless the running sign-in is of the same kind and account as `request`. */
export function useSignInPhase(request: SignInRequest): SignInState['phase'] {
  return useSignInStore((state) => {
    const isSameRequest =
      state.request?.kind === request.kind &&
      getRequestSellerId(state.request) === getRequestSellerId(request);
    return isSameRequest ? state.phase : 'idle';
  });
}

export function clearSignInOutcome(): void {
  useSignInStore.setState({ outcome: null });
}
