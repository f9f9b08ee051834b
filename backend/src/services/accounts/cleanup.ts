import { MINUTE_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import { decryptText, encryptText } from '../../crypto/keyring';
import { getAccountReference, listHeldAccounts, readAccount } from '../../db/accounts';
import { deleteAdsGrant } from '../../db/adsGrants';
import { deleteAlertData } from '../../db/alertRecipients';
import {
  createCleanupJob,
  deleteCleanupJob,
  deleteSubcollections,
  type CleanupJob,
} from '../../db/cleanupJobs';
import { deleteLeaderboardRows } from '../../db/leaderboard';
import { leaveReportQueues } from '../../db/reportQueues';
import { getUserReference } from '../../db/users';
import { logFailure } from '../../logFailure';

// Longer than any function runs, and than the hour for which a Firebase ID token can still write.
const CLEANUP_REPEAT_DELAY_MS = 65 * MINUTE_MS;
const SUBJECT_BINDING = 'cleanup-job';

type CleanupSubject = { sellerId: string; userIds: string[] };

export async function deleteUserIfUnused(
  { firestore, auth }: BackendContext,
  userId: string,
): Promise<void> {
  if ((await listHeldAccounts(firestore, userId)).length > 0) return;
  const reference = getUserReference(firestore, userId);
  await Promise.all([
    deleteSubcollections(reference),
    deleteLeaderboardRows(firestore, userId),
    auth.deleteUser(userId).catch((error: { code?: string }) => {
      if (error.code !== 'auth/user-not-found') throw error;
    }),
  ]);
  // Deleted last, so that maintenance still finds a user whose deletion failed part-way.
  await reference.delete();
}

async function deleteUnusedData(
  context: BackendContext,
  { sellerId, userIds }: CleanupSubject,
): Promise<void> {
  const { firestore } = context;
  const account = await readAccount(firestore, sellerId);
  if (!account) {
    await deleteSubcollections(getAccountReference(firestore, sellerId));
    await leaveReportQueues(firestore, sellerId);
  }
  for (const userId of userIds.filter((id) => !account?.holderIds.includes(id))) {
    await deleteAdsGrant(firestore, sellerId, userId);
    await deleteAlertData(firestore, sellerId, userId);
    await deleteUserIfUnused(context, userId);
  }
}

/**
 * Runs `removeHolders`, then deletes the data that no holder uses any more. A job, written first,
 * repeats that deletion later, which covers a crash and the writes of calls still in flight.
 */
export async function runWithCleanup<Result>(
  context: BackendContext,
  subject: CleanupSubject,
  removeHolders: () => Promise<Result>,
): Promise<Result> {
  if (subject.userIds.length === 0) return removeHolders();
  await createCleanupJob(context.firestore, {
    encryptedSubject: encryptText(context.keyring, JSON.stringify(subject), SUBJECT_BINDING),
    dueAtMs: context.getNowMs() + CLEANUP_REPEAT_DELAY_MS,
  });
  const result = await removeHolders();
  await deleteUnusedData(context, subject).catch((error) => logFailure('deleteUnusedData', error));
  return result;
}

export async function runCleanupJob(
  context: BackendContext,
  job: CleanupJob & { id: string },
): Promise<void> {
  const subjectJson = decryptText(context.keyring, job.encryptedSubject, SUBJECT_BINDING);
  if (subjectJson !== null)
    await deleteUnusedData(context, JSON.parse(subjectJson) as CleanupSubject);
  await deleteCleanupJob(context.firestore, job.id);
}
