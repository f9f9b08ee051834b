import {
  FieldValue,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import type { MarketplaceId, Region } from '../../../core/marketplaces';

export type Holder = {
  /** New each time the user becomes a holder, so a sealed token from before a sign-out stays invalid. */
  sealId: string;
  connectedAtMs: number;
  homeMarketplaceId: MarketplaceId;
};

/** By user id. */
export type Holders = Record<string, Holder>;

/** Everything else about an account is in subcollections, and is deleted with it. */
export type AccountDocument = {
  sellerId: string;
  region: Region;
  marketplaceIds: MarketplaceId[];
  encryptedRefreshToken: string;
  revokedAtMs: number | null;
  holders: Holders;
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

export async function listAccountsRevokedBefore(
  firestore: Firestore,
  timeMs: number,
  limit: number,
): Promise<AccountDocument[]> {
  const query = getAccountsCollection(firestore).where('revokedAtMs', '<=', timeMs).limit(limit);
  return (await query.get()).docs.map((document) => document.data());
}

/** A user who signed in again after `removedHolders` was read is kept. */
function omitHolders(holders: Holders, removedHolders: Holders): Holders {
  return Object.fromEntries(
    Object.entries(holders).filter(
      ([userId, { connectedAtMs }]) => removedHolders[userId]?.connectedAtMs !== connectedAtMs,
    ),
  );
}

/** Creates the account or replaces its grant, and changes its holders in the same transaction. */
export function saveAccountGrant(
  firestore: Firestore,
  grant: Pick<AccountDocument, 'sellerId' | 'region' | 'marketplaceIds' | 'encryptedRefreshToken'>,
  userId: string,
  holder: Holder,
  removedHolders: Holders = {},
): Promise<AccountDocument> {
  const reference = getAccountReference(firestore, grant.sellerId);
  return firestore.runTransaction(async (transaction) => {
    const existing = (await transaction.get(reference)).data();
    const holders = { ...omitHolders(existing?.holders ?? {}, removedHolders), [userId]: holder };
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

/** Deletes the account's document, and with it the token, when no holder remains. */
export function removeAccountHolders(
  firestore: Firestore,
  sellerId: string,
  removedHolders: Holders,
): Promise<void> {
  const reference = getAccountReference(firestore, sellerId);
  return firestore.runTransaction(async (transaction) => {
    const account = (await transaction.get(reference)).data();
    if (!account) return;
    const holders = omitHolders(account.holders, removedHolders);
    const holderIds = Object.keys(holders);
    if (holderIds.length > 0) transaction.update(reference, { holders, holderIds });
    else transaction.delete(reference);
  });
}

/** Does nothing if the account was deleted. */
export function addAccountMarketplaces(
  firestore: Firestore,
  sellerId: string,
  marketplaceIds: MarketplaceId[],
): Promise<void> {
  const reference = getAccountReference(firestore, sellerId);
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      transaction.update(reference, { marketplaceIds: FieldValue.arrayUnion(...marketplaceIds) });
    }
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
