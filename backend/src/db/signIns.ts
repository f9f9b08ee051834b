import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { GrantKind } from '../../../core/contracts/session';
import type { MarketplaceId } from '../../../core/marketplaces';
import { hashSecret } from '../crypto/secrets';
import { addExpiry, deleteExpiredDocuments, readUnexpired, type Expiring } from './expiry';

/** A sign-in whose browser is on Amazon's pages. Its secret is the `state` sent to Amazon. */
export type PendingSignIn = {
  grantKind: GrantKind;
  marketplaceId: MarketplaceId;
  /** Set for a reconnect, which no other seller may complete. */
  expectedSellerId: string | null;
  returnUrl: string;
  appState: string;
  codeChallenge: string;
};

/** A finished consent that the app has yet to redeem. Its secret is our authorization code. */
type AuthorizationCode = { codeChallenge: string; encryptedGrant: string };

/** Documents are keyed by the secret's hash, so reading the database reveals no usable secret. */
function defineSingleUseCollection<Fields>(collectionName: string) {
  const getReference = (firestore: Firestore, secret: string) =>
    firestore.collection(collectionName).doc(hashSecret(secret)) as DocumentReference<
      Expiring<Fields>
    >;

  return {
    async create(
      firestore: Firestore,
      secret: string,
      fields: Fields,
      expiresAtMs: number,
    ): Promise<void> {
      await getReference(firestore, secret).create(addExpiry(fields, expiresAtMs));
    },
    /** Also returns an expired document, and does not spend it. */
    async peek(firestore: Firestore, secret: string): Promise<Fields | undefined> {
      return (await getReference(firestore, secret).get()).data();
    },
    consume(firestore: Firestore, secret: string, nowMs: number): Promise<Fields | null> {
      return firestore.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(getReference(firestore, secret));
        if (snapshot.exists) transaction.delete(snapshot.ref);
        return readUnexpired(snapshot, nowMs);
      });
    },
    deleteExpired(firestore: Firestore, nowMs: number, limit: number): Promise<void> {
      return deleteExpiredDocuments(firestore.collection(collectionName), nowMs, limit);
    },
  };
}

export const pendingSignIns = defineSingleUseCollection<PendingSignIn>('pendingSignIns');
export const authorizationCodes =
  defineSingleUseCollection<AuthorizationCode>('authorizationCodes');
