import { isDeepStrictEqual } from 'node:util';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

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
};

/** One document per queue, so that a sync costs one read. It holds report ids and no figures. */
export type ReportQueue<Spec> = {
  /** The seller accounts that use the queue. An advertiser account can span several. */
  sellerIds: string[];
  jobs: ReportJob<Spec>[];
  /** No report is requested before this time, after a 429 or an outage. */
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
 * Runs `mutateQueue` in a transaction, and writes only if it changed the queue. Without an
 * `initialQueue`, a deleted queue stays deleted and the result is undefined.
 */
export function updateReportQueue<Spec, Result>(
  firestore: Firestore,
  queueId: string,
  mutateQueue: (queue: ReportQueue<Spec>) => Result,
  initialQueue?: ReportQueue<Spec>,
): Promise<Result | undefined> {
  const reference = getQueuesCollection<Spec>(firestore).doc(queueId);
  return firestore.runTransaction(async (transaction) => {
    const storedQueue = (await transaction.get(reference)).data();
    const queue = structuredClone(storedQueue ?? initialQueue);
    if (!queue) return undefined;
    const result = mutateQueue(queue);
    if (!isDeepStrictEqual(queue, storedQueue)) transaction.set(reference, queue);
    return result;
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
