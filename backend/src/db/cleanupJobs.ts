import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Repeats a deletion later. Its subject is encrypted, so no document names a deleted account. */
export type CleanupJob = { encryptedSubject: string; dueAtMs: number };

function getJobsCollection(firestore: Firestore) {
  return firestore.collection('cleanupJobs') as CollectionReference<CleanupJob>;
}

export async function createCleanupJob(firestore: Firestore, job: CleanupJob): Promise<void> {
  await getJobsCollection(firestore).add(job);
}

export async function listDueCleanupJobs(
  firestore: Firestore,
  nowMs: number,
  limit: number,
): Promise<(CleanupJob & { id: string })[]> {
  const query = getJobsCollection(firestore).where('dueAtMs', '<=', nowMs).limit(limit);
  return (await query.get()).docs.map((document) => ({ ...document.data(), id: document.id }));
}

export async function deleteCleanupJob(firestore: Firestore, jobId: string): Promise<void> {
  await getJobsCollection(firestore).doc(jobId).delete();
}

/** Leaves the document itself, which a concurrent sign-in may have just created again. */
export async function deleteSubcollections(reference: DocumentReference): Promise<void> {
  const collections = await reference.listCollections();
  await Promise.all(
    collections.map((collection) => reference.firestore.recursiveDelete(collection)),
  );
}
