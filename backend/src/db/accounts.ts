import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { MarketplaceId, Region } from '../../../core/marketplaces';

export type Holder = {
  /** Changes at each sign-in, which invalidates this user's earlier sealed token. */
  sealId: string;
  connectedAtMs: number;
  homeMarketplaceId: MarketplaceId;
};

/** Everything else about an account is in subcollections, and is deleted with it. */
export type AccountDocument = {
  sellerId: string;
  region: Region;
  marketplaceIds: MarketplaceId[];
  encryptedRefreshToken: string;
  revokedAtMs: number | null;
  holders: Record<string, Holder>;
  /** The keys of `holders`, because Firestore cannot query map keys. */
  holderIds: string[];
  /** Null while the account has no alert on and no report queued. */
  pollDueAtMs: number | null;
};

export function getAccountsCollection(firestore: Firestore) {
  return firestore.collection('accounts') as CollectionReference<AccountDocument>;
}

export function getAccountReference(
  firestore: Firestore,
  sellerId: string,
): DocumentReference<AccountDocument> {
  return getAccountsCollection(firestore).doc(sellerId);
}

export async function readAccount(
  firestore: Firestore,
  sellerId: string,
): Promise<AccountDocument | undefined> {
  return (await getAccountReference(firestore, sellerId).get()).data();
}

export async function listHeldAccounts(
  firestore: Firestore,
  userId: string,
): Promise<AccountDocument[]> {
  const snapshot = await getAccountsCollection(firestore)
    .where('holderIds', 'array-contains', userId)
    .get();
  return snapshot.docs.map((document) => document.data());
}

/** Creates the account or replaces its grant, and adds `userId` to its holders. */
export function saveAccountGrant(
  firestore: Firestore,
  grant: Pick<AccountDocument, 'sellerId' | 'region' | 'marketplaceIds' | 'encryptedRefreshToken'>,
  userId: string,
  holder: Holder,
): Promise<AccountDocument> {
  const reference = getAccountReference(firestore, grant.sellerId);
  return firestore.runTransaction(async (transaction) => {
    const existing = (await transaction.get(reference)).data();
    const holders = { ...existing?.holders, [userId]: holder };
    const account = {
      pollDueAtMs: null,
      ...existing,
      ...grant,
      revokedAtMs: null,
      holders,
      holderIds: Object.keys(holders),
    };
    transaction.set(reference, account);
    return account;
  });
}

/** Does nothing if a sign-in replaced the token after `account` was read. */
export function markAccountRevoked(
  firestore: Firestore,
  account: AccountDocument,
  nowMs: number,
): Promise<void> {
  const reference = getAccountReference(firestore, account.sellerId);
  return firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(reference)).data();
    if (
      current?.encryptedRefreshToken === account.encryptedRefreshToken &&
      current.revokedAtMs === null
    ) {
      transaction.update(reference, { revokedAtMs: nowMs });
    }
  });
}
