import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import { getUserReference } from './users';

const COLLECTION_ID = 'entitlement';

type EntitlementDocument = {
  /** A hash of the store's purchase id, shared by the phones that presented the purchase. */
  purchaseKey: string;
  expiresAtMs: number;
  presentedAtMs: number;
};

function getEntitlementReference(firestore: Firestore, userId: string) {
  return getUserReference(firestore, userId)
    .collection(COLLECTION_ID)
    .doc('current') as DocumentReference<EntitlementDocument>;
}

export async function readEntitlement(
  firestore: Firestore,
  userId: string,
): Promise<EntitlementDocument | undefined> {
  return (await getEntitlementReference(firestore, userId).get()).data();
}

export async function deleteEntitlement(firestore: Firestore, userId: string): Promise<void> {
  await getEntitlementReference(firestore, userId).delete();
}

/**
 * Writes the user's entitlement. Of all users of the same purchase, the `maxUserCount` most recent
 * get its new expiry and the others lose their entitlement. Does nothing for a deleted user.
 */
export function saveEntitlement(
  firestore: Firestore,
  userId: string,
  entitlement: EntitlementDocument,
  maxUserCount: number,
): Promise<void> {
  const ownReference = getEntitlementReference(firestore, userId);
  const purchaseQuery = firestore
    .collectionGroup(COLLECTION_ID)
    .where('purchaseKey', '==', entitlement.purchaseKey) as Query<EntitlementDocument>;

  return firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(getUserReference(firestore, userId))).exists) return;
    const otherReferences = (await transaction.get(purchaseQuery)).docs
      .filter(({ ref }) => ref.path !== ownReference.path)
      .sort((first, second) => second.data().presentedAtMs - first.data().presentedAtMs)
      .map(({ ref }) => ref);

    transaction.set(ownReference, entitlement);
    for (const reference of otherReferences.slice(0, maxUserCount - 1)) {
      transaction.update(reference, { expiresAtMs: entitlement.expiresAtMs });
    }
    for (const reference of otherReferences.slice(maxUserCount - 1)) transaction.delete(reference);
  });
}
