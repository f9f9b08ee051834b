import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import type { AdsProfile } from '../amazon/ads/profiles';
import { getAccountReference } from './accounts';

/** One holder's advertising consent. A phone reaches ads only through its own. */
export type AdsGrantDocument = {
  userId: string;
  encryptedRefreshToken: string;
  consentedAtMs: number;
  revokedAtMs: number | null;
  profiles: AdsProfile[];
};

export const ADS_GRANTS_COLLECTION = 'adsGrants';

function getGrantsCollection(firestore: Firestore, sellerId: string) {
  return getAccountReference(firestore, sellerId).collection(
    ADS_GRANTS_COLLECTION,
  ) as CollectionReference<AdsGrantDocument>;
}

export async function readAdsGrant(
  firestore: Firestore,
  sellerId: string,
  userId: string,
): Promise<AdsGrantDocument | undefined> {
  return (await getGrantsCollection(firestore, sellerId).doc(userId).get()).data();
}

export async function listAdsGrants(
  firestore: Firestore,
  sellerId: string,
): Promise<AdsGrantDocument[]> {
  return (await getGrantsCollection(firestore, sellerId).get()).docs.map((document) =>
    document.data(),
  );
}

/** Returns false, and stores nothing, if the grant's user no longer holds the account. */
export function saveAdsGrant(
  firestore: Firestore,
  sellerId: string,
  grant: AdsGrantDocument,
): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const account = (await transaction.get(getAccountReference(firestore, sellerId))).data();
    if (!account?.holderIds.includes(grant.userId)) return false;
    transaction.set(getGrantsCollection(firestore, sellerId).doc(grant.userId), grant);
    return true;
  });
}

export async function deleteAdsGrant(
  firestore: Firestore,
  sellerId: string,
  userId: string,
): Promise<void> {
  await getGrantsCollection(firestore, sellerId).doc(userId).delete();
}

/** Does nothing if the grant was deleted or replaced after it was read. */
export function updateAdsGrant(
  firestore: Firestore,
  sellerId: string,
  grant: AdsGrantDocument,
  fields: Partial<AdsGrantDocument>,
): Promise<void> {
  const reference = getGrantsCollection(firestore, sellerId).doc(grant.userId);
  return firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(reference)).data();
    if (current?.encryptedRefreshToken === grant.encryptedRefreshToken)
      transaction.update(reference, fields);
  });
}
