import type { Firestore } from 'firebase-admin/firestore';
import { getAccountReference } from './accounts';

/** Has the account polled no later than `dueAtMs`. */
export function requestPoll(
  firestore: Firestore,
  sellerId: string,
  dueAtMs: number,
): Promise<void> {
  const reference = getAccountReference(firestore, sellerId);
  return firestore.runTransaction(async (transaction) => {
    const account = (await transaction.get(reference)).data();
    if (account && dueAtMs < (account.pollDueAtMs ?? Infinity))
      transaction.update(reference, { pollDueAtMs: dueAtMs });
  });
}
