import { isDeepStrictEqual } from 'node:util';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { getAccountReference } from './accounts';

export type ReportJob<Spec> = {
  /** Identifies what is reported, so that two phones that lack the same range share one job. */
  key: string;
  spec: Spec;
  /** The highest priority is requested first. */
  priority: number;
  status: 'queued' | 'running' | 'ready' | 'failed';
  reportId: string | null;
  /** The driver's handle on a ready report's file, or its reason for a failed one. */
  detail: string | null;
  attemptCount: number;
  requestedAtMs: number | null;
  /** For a queued or running job, the time of its next Amazon call. Else, when it ended. */
  dueAtMs: number;
  /** Set while an instance makes an Amazon call for the job, so that no other one does. */
  leasedUntilMs: number | null;
};

/** One document per queue, so that a sync costs one read. It holds report ids and no figures. */
export type ReportQueue<Spec> = {
  /** The seller accounts that use the queue. An advertiser account can span several. */
  sellerIds: string[];
  jobs: ReportJob<Spec>[];
  /** No new report is requested before this time, after a 429 or an outage. */
  pausedUntilMs: number;
  consecutiveFailureCount: number;
};

function getQueuesCollection<Spec>(firestore: Firestore) {
  return firestore.collection('reportQueues') as CollectionReference<ReportQueue<Spec>>;
}

export async function readReportQueue<Spec>(
  firestore: Firestore,
  queueId: string,
): Promise<ReportQueue<Spec> | undefined> {
  return (await getQueuesCollection<Spec>(firestore).doc(queueId).get()).data();
}

/**
 * Runs `mutateQueue` in a transaction, and writes only if it changed the queue. A deleted queue
 * stays deleted, and the result is then undefined.
 */
export function updateReportQueue<Spec, Result>(
  firestore: Firestore,
  queueId: string,
  mutateQueue: (queue: ReportQueue<Spec>) => Result,
): Promise<Result | undefined> {
  const reference = getQueuesCollection<Spec>(firestore).doc(queueId);
  return firestore.runTransaction(async (transaction) => {
    const storedQueue = (await transaction.get(reference)).data();
    if (!storedQueue) return undefined;
    const queue = structuredClone(storedQueue);
    const result = mutateQueue(queue);
    if (!isDeepStrictEqual(queue, storedQueue)) transaction.set(reference, queue);
    return result;
  });
}

/** Adds the seller to the queue, which is created if needed. A deleted account joins nothing. */
export function joinReportQueue(
  firestore: Firestore,
  queueId: string,
  sellerId: string,
): Promise<void> {
  const reference = getQueuesCollection(firestore).doc(queueId);
  return firestore.runTransaction(async (transaction) => {
    const account = (await transaction.get(getAccountReference(firestore, sellerId))).data();
    if (!account?.holderIds.length) return;
    const queue = (await transaction.get(reference)).data();
    transaction.set(reference, {
      jobs: [],
      pausedUntilMs: 0,
      consecutiveFailureCount: 0,
      ...queue,
      sellerIds: [...new Set([...(queue?.sellerIds ?? []), sellerId])],
    });
  });
}

/** Removes the seller from its queues, and deletes those that no other seller uses. */
export function leaveReportQueues(firestore: Firestore, sellerId: string): Promise<void> {
  const query = getQueuesCollection(firestore).where('sellerIds', 'array-contains', sellerId);
  return firestore.runTransaction(async (transaction) => {
    for (const document of (await transaction.get(query)).docs) {
      const sellerIds = document.data().sellerIds.filter((id) => id !== sellerId);
      if (sellerIds.length > 0) transaction.update(document.ref, { sellerIds });
      else transaction.delete(document.ref);
    }
  });
}
