import { FREE_ENTITLEMENT, type Entitlement } from '../../../../core/contracts/entitlement';
import type { RequestOf } from '../../../../core/contracts/operations';
import { OperationError } from '../../../../core/errors';
import type { BackendContext } from '../../context';
import { hashSecret } from '../../crypto/secrets';
import { deleteEntitlement, saveEntitlement } from '../../db/entitlements';
import type { UserCaller } from '../accounts/accountAccess';

const MAX_PHONES_PER_PURCHASE = 5;

/** An unreachable store rejects the call, which leaves the stored entitlement unchanged. */
export async function presentPurchase(
  { firestore, purchaseVerifier, getNowMs }: BackendContext,
  { userId }: UserCaller,
  { proof }: RequestOf<'presentPurchase'>,
): Promise<Entitlement> {
  if (!purchaseVerifier) {
    throw new OperationError('feature_unavailable', 'this build has no purchaseVerifier');
  }
  const purchase = proof === null ? null : await purchaseVerifier.verifyPurchase(proof);
  if (!purchase) {
    await deleteEntitlement(firestore, userId);
    return FREE_ENTITLEMENT;
  }

  const { purchaseId, expiresAtMs, isTrial, willRenew } = purchase;
  const presentedAtMs = getNowMs();
  const entitlement = { purchaseKey: hashSecret(purchaseId), expiresAtMs, presentedAtMs };
  await saveEntitlement(firestore, userId, entitlement, MAX_PHONES_PER_PURCHASE);
  return expiresAtMs > presentedAtMs
    ? { pro: true, expiresAt: expiresAtMs, isTrial, willRenew }
    : { ...FREE_ENTITLEMENT, expiresAt: expiresAtMs };
}
