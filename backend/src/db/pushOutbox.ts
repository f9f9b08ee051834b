import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { PushMessage } from '../../../core/contracts/alerts';
import { DAY_MS } from '../../../core/time';
import { getAccountReference } from './accounts';
import { addExpiry, type Expiring } from './expiry';

export const OUTBOX_PAGE_SIZE = 500;

/** One alert for one phone, from the transaction that raises it until it is sent. */
export type PendingPush = {
  userId: string;
  pushToken: string;
  message: PushMessage;
  tickMs: number;
};

function getOutboxCollection(firestore: Firestore, sellerId: string) {
  return getAccountReference(firestore, sellerId).collection('pushOutbox') as CollectionReference<
    Expiring<PendingPush>
  >;
}

export function addPendingPushes(
  firestore: Firestore,
  transaction: Transaction,
  pushes: PendingPush[],
): void {
  for (const push of pushes) {
    const reference = getOutboxCollection(firestore, push.message.sellerId).doc(push.message.id);
    transaction.set(reference, addExpiry(push, push.tickMs + DAY_MS));
  }
}

/** The oldest page of the outbox, expired pushes included. */
export async function listPendingPushes(
  firestore: Firestore,
  sellerId: string,
): Promise<Expiring<PendingPush>[]> {
  const query = getOutboxCollection(firestore, sellerId).orderBy('tickMs').limit(OUTBOX_PAGE_SIZE);
  return (await query.get()).docs.map((document) => document.data());
}

export async function deletePendingPushes(
  firestore: Firestore,
  pushes: PendingPush[],
): Promise<void> {
  if (pushes.length === 0) return;
  const batch = firestore.batch();
  for (const { message } of pushes)
    batch.delete(getOutboxCollection(firestore, message.sellerId).doc(message.id));
  await batch.commit();
}

export async function deleteUserPushes(
  firestore: Firestore,
  sellerId: string,
  userId: string,
): Promise<void> {
  const { docs } = await getOutboxCollection(firestore, sellerId)
    .where('userId', '==', userId)
    .get();
  await deletePendingPushes(
    firestore,
    docs.map((document) => document.data()),
  );
}
