import { getErrorCode } from '../../core/errors';
import type { BillingService, PurchaseRefusal } from './billingService';
import { verifyStoreEntitlement } from './sync/syncEntitlement';

export type UnlockMethod = 'purchase' | 'restore';

export type UnlockOutcome =
  | 'unlocked'
  | PurchaseRefusal
  | 'storeUnreachable'
  | 'notSubscribed'
  /** The store reports a subscription, and the backend does not accept its proof. */
  | 'rejected'
  /** The store reports a subscription, and the backend has not answered. */
  | 'unverified'
  | 'reconnectRequired';

/** Buys or restores the subscription, then has the backend verify it. Never rejects. */
export async function unlockPro(
  billing: BillingService,
  method: UnlockMethod,
): Promise<UnlockOutcome> {
  const storeResult = await billing[method]().catch(() => null);
  if (!storeResult) return 'storeUnreachable';
  if ('error' in storeResult) return storeResult.error;
  if (!storeResult.pro) return 'notSubscribed';
  try {
    return (await verifyStoreEntitlement(storeResult)) ? 'unlocked' : 'rejected';
  } catch (error) {
    return getErrorCode(error) === 'auth_revoked' ? 'reconnectRequired' : 'unverified';
  }
}
