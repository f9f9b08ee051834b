import type { Firestore } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

/** Stores one row of another seller per bucket, with the handles `Seller0`, `Seller1` and so on. */
export async function seedLeaderboardRows(
  firestore: Firestore,
  periodKey: string,
  salesBucketsUsd: number[],
): Promise<void> {
  const rows = salesBucketsUsd.map((salesBucketUsd, index) => ({
    userId: `seeded-user-${index}`,
    handle: `Seller${index}`,
    periodKey,
    salesBucketUsd,
  }));
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const row of rows.slice(startIndex, startIndex + BATCH_SIZE)) {
      batch.set(firestore.doc(`leaderboardRows/${row.userId}_${periodKey}`), row);
    }
    await batch.commit();
  }
}

export async function listLeaderboardRows(firestore: Firestore) {
  const snapshot = await firestore.collection('leaderboardRows').get();
  return snapshot.docs.map((document) => document.data());
}

/** Firestore lists a collection only while it has a document. */
export async function listLeaderboardCollections(firestore: Firestore): Promise<string[]> {
  const collections = await firestore.listCollections();
  return collections.map(({ id }) => id).filter((id) => id.startsWith('leaderboard'));
}
