import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Everything else about a user is in subcollections, and is deleted with it. */
export type UserDocument = { lastSeenAtMs: number };

export function getUserReference(firestore: Firestore, userId: string) {
  return firestore.collection('users').doc(userId) as DocumentReference<UserDocument>;
}

export async function recordUserSeen(
  firestore: Firestore,
  userId: string,
  nowMs: number,
): Promise<void> {
  await getUserReference(firestore, userId).set({ lastSeenAtMs: nowMs });
}
