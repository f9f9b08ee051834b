import type { Firestore } from 'firebase-admin/firestore';

export async function deleteLeaderboardRows(
  _firestore: Firestore,
  _userId: string,
): Promise<void> {}
