import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

/** Everything else about a user is in subcollections, and is deleted with it. */
type UserDocument = {
  lastSeenAtMs: number;
  /** The keys that this user's sealed tokens may need. */
  sealKeyIds: string[];
};

function getUsersCollection(firestore: Firestore) {
  return firestore.collection('users') as CollectionReference<UserDocument>;
}

export function getUserReference(firestore: Firestore, userId: string) {
  return getUsersCollection(firestore).doc(userId);
}

export async function readUser(
  firestore: Firestore,
  userId: string,
): Promise<UserDocument | undefined> {
  return (await getUserReference(firestore, userId).get()).data();
}

/** Without `sealKeyIds`, the stored ones are kept. */
export async function recordUserSeen(
  firestore: Firestore,
  userId: string,
  nowMs: number,
  sealKeyIds?: string[],
): Promise<void> {
  const fields = {
    lastSeenAtMs: nowMs,
    ...(sealKeyIds && { sealKeyIds: [...new Set(sealKeyIds)] }),
  };
  await getUserReference(firestore, userId).set(fields, { merge: true });
}

export async function listUserIdsUnseenSince(
  firestore: Firestore,
  timeMs: number,
  limit: number,
): Promise<string[]> {
  const query = getUsersCollection(firestore).where('lastSeenAtMs', '<=', timeMs).limit(limit);
  return (await query.get()).docs.map(({ id }) => id);
}

export async function isSealKeyInUse(firestore: Firestore, keyId: string): Promise<boolean> {
  const query = getUsersCollection(firestore).where('sealKeyIds', 'array-contains', keyId).limit(1);
  return !(await query.get()).empty;
}
