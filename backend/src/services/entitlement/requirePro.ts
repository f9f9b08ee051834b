import { OperationError } from '../../../../core/errors';
import type { BackendContext } from '../../context';
import { readEntitlement } from '../../db/entitlements';

/** Throws `subscription_required` unless the user has an unexpired entitlement. */
export async function requirePro(context: BackendContext, userId: string): Promise<void> {
  const entitlement = await readEntitlement(context.firestore, userId);
  if (!entitlement || entitlement.expiresAtMs <= context.getNowMs()) {
    throw new OperationError('subscription_required', 'caller has no unexpired entitlement');
  }
}
