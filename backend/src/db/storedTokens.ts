import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import { getCiphertextRange } from '../crypto/keyring';
import { getAccountsCollection } from './accounts';
import { ADS_GRANTS_COLLECTION } from './adsGrants';

/** The encrypted refresh token of an account, or of one holder's advertising consent. */
export type StoredToken = {
  reference: DocumentReference;
  sellerId: string;
  adsUserId: string | null;
  encryptedRefreshToken: string;
};

/** Returns up to `limit` tokens of each kind. */
export async function listTokensEncryptedWith(
  firestore: Firestore,
  keyId: string,
  limit: number,
): Promise<StoredToken[]> {
  const { start, end } = getCiphertextRange(keyId);
  const collections: Query[] = [
    getAccountsCollection(firestore),
    firestore.collectionGroup(ADS_GRANTS_COLLECTION),
  ];
  const snapshots = await Promise.all(
    collections.map((collection) =>
      collection.orderBy('encryptedRefreshToken').startAt(start).endBefore(end).limit(limit).get(),
    ),
  );
  return snapshots
    .flatMap(({ docs }) => docs)
    .map((document) => {
      const parentAccount = document.ref.parent.parent;
      return {
        reference: document.ref,
        sellerId: parentAccount?.id ?? document.id,
        adsUserId: parentAccount ? document.id : null,
        encryptedRefreshToken: document.get('encryptedRefreshToken'),
      };
    });
}

/** Does nothing if the token was deleted or replaced after it was read. */
export function replaceStoredToken(
  firestore: Firestore,
  token: StoredToken,
  encryptedRefreshToken: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const current = await transaction.get(token.reference);
    if (current.get('encryptedRefreshToken') === token.encryptedRefreshToken) {
      transaction.update(token.reference, { encryptedRefreshToken });
    }
  });
}
