import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { HealthSnapshot } from '../../../core/contracts/health';
import { getAccountReference } from './accounts';

/** The latest snapshot of each marketplace. The history is on the phone only. */
type HealthDocument = { snapshots: HealthSnapshot[] };

function getHealthReference(firestore: Firestore, sellerId: string) {
  return getAccountReference(firestore, sellerId)
    .collection('health')
    .doc('latest') as DocumentReference<HealthDocument>;
}

export async function readHealthSnapshots(
  firestore: Firestore,
  sellerId: string,
): Promise<HealthSnapshot[]> {
  return (await getHealthReference(firestore, sellerId).get()).data()?.snapshots ?? [];
}

/** Keeps and returns each marketplace's newest snapshot. Stores nothing for a deleted account. */
export function saveHealthSnapshots(
  firestore: Firestore,
  sellerId: string,
  fetchedSnapshots: HealthSnapshot[],
): Promise<HealthSnapshot[]> {
  const reference = getHealthReference(firestore, sellerId);
  return firestore.runTransaction(async (transaction) => {
    const account = await transaction.get(getAccountReference(firestore, sellerId));
    const storedSnapshots = (await transaction.get(reference)).data()?.snapshots ?? [];
    const oldestFirst = [...storedSnapshots, ...fetchedSnapshots].sort(
      (first, second) => first.takenAtMs - second.takenAtMs,
    );
    const newestById = new Map(oldestFirst.map((snapshot) => [snapshot.marketplaceId, snapshot]));
    const snapshots = [...newestById.values()];
    if (account.exists) transaction.set(reference, { snapshots });
    return snapshots;
  });
}
