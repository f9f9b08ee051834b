import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../core/time';
import { getAccountReference, type AccountDocument } from './accounts';
import { addExpiry, readUnexpired, type Expiring } from './expiry';
import { addPendingPushes, type PendingPush } from './pushOutbox';
import type { RateBucket } from './rateBuckets';

/** An older order is never pushed. */
export const MAX_ORDER_AGE_MS = DAY_MS;
const NOTIFIED_ORDER_RETENTION_MS = 2 * MAX_ORDER_AGE_MS;

export type OrderCursor = {
  dueAtMs: number;
  /** Every change before this time has been handled. */
  searchedUntilMs: number;
  /** A search with pages left. Its `updatedBeforeMs` is that of its first page. */
  unfinishedSearch: { updatedAfterMs: number; updatedBeforeMs: number; pageToken: string } | null;
  /** Kept here, since nothing but the poll calls order search. */
  bucket: RateBucket;
};

function getCursorReference(firestore: Firestore, sellerId: string) {
  return getAccountReference(firestore, sellerId)
    .collection('pollCursors')
    .doc('orders') as DocumentReference<OrderCursor>;
}

export async function readOrderCursor(
  firestore: Firestore,
  sellerId: string,
): Promise<OrderCursor | undefined> {
  return (await getCursorReference(firestore, sellerId).get()).data();
}

/**
 * In one transaction: marks the orders as notified, adds the pushes of those that were not yet
 * notified to the outbox, and saves the cursor. Returns the added pushes.
 */
export function commitOrderPage(
  firestore: Firestore,
  sellerId: string,
  { cursor, pushesByOrderId }: { cursor: OrderCursor; pushesByOrderId: Map<string, PendingPush[]> },
  nowMs: number,
): Promise<PendingPush[]> {
  const accountReference: DocumentReference = getAccountReference(firestore, sellerId);
  const orders = [...pushesByOrderId].map(([orderId, pushes]) => ({
    reference: accountReference.collection('notifiedOrders').doc(encodeURIComponent(orderId)),
    pushes,
  }));

  return firestore.runTransaction(async (transaction) => {
    const [accountSnapshot, ...orderSnapshots] = await transaction.getAll(
      accountReference,
      ...orders.map(({ reference }) => reference),
    );
    const account = accountSnapshot?.data() as AccountDocument | undefined;
    if (!account?.holderIds.length) return [];

    const newOrders = orders.filter(
      (_, index) =>
        !readUnexpired(orderSnapshots[index] as DocumentSnapshot<Expiring<object>>, nowMs),
    );
    for (const { reference } of newOrders)
      transaction.set(reference, addExpiry({}, nowMs + NOTIFIED_ORDER_RETENTION_MS));
    const newPushes = newOrders
      .flatMap(({ pushes }) => pushes)
      .filter(({ userId }) => account.holderIds.includes(userId));
    addPendingPushes(firestore, transaction, newPushes);
    transaction.set(getCursorReference(firestore, sellerId), cursor);
    return newPushes;
  });
}
