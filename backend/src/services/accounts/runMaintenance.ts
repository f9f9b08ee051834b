import pLimit from 'p-limit';
import { DAY_MS, MINUTE_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import { listAccountsRevokedBefore, listHeldAccounts } from '../../db/accounts';
import { listDueCleanupJobs } from '../../db/cleanupJobs';
import { authorizationCodes, pendingSignIns } from '../../db/signIns';
import { listTokensEncryptedWith } from '../../db/storedTokens';
import { listUserIdsUnseenSince } from '../../db/users';
import { logFailure } from '../../logFailure';
import { deleteUserIfUnused, runCleanupJob } from './cleanup';
import { removeHolders } from './holders';
import { listOlderKeyIds, logIfKeyUnused, reencryptToken } from './keyRotation';

export const MAINTENANCE_INTERVAL_MINUTES = 5;

const UNSEEN_USER_RETENTION_MS = 90 * DAY_MS;
const REVOKED_ACCOUNT_RETENTION_MS = 28 * DAY_MS;
/** Per task and run. A larger backlog waits for the next run. */
const BATCH_SIZE = 100;
const CONCURRENCY = 5;

/** One item's failure is logged, and does not stop the others. */
async function processEach<Item>(items: Item[], processItem: (item: Item) => Promise<void>) {
  const limit = pLimit(CONCURRENCY);
  const results = await Promise.allSettled(items.map((item) => limit(processItem, item)));
  for (const result of results) {
    if (result.status === 'rejected') logFailure('runMaintenance', result.reason);
  }
}

async function deleteExpiredSignIns({ firestore }: BackendContext, nowMs: number): Promise<void> {
  await processEach([pendingSignIns, authorizationCodes], (collection) =>
    collection.deleteExpired(firestore, nowMs, BATCH_SIZE),
  );
}

async function deleteUnseenUsers(context: BackendContext, nowMs: number): Promise<void> {
  const cutoffMs = nowMs - UNSEEN_USER_RETENTION_MS;
  const userIds = await listUserIdsUnseenSince(context.firestore, cutoffMs, BATCH_SIZE);
  await processEach(userIds, async (userId) => {
    const accounts = await listHeldAccounts(context.firestore, userId);
    for (const account of accounts) await removeHolders(context, account, [userId]);
    if (accounts.length === 0) await deleteUserIfUnused(context, userId);
  });
}

async function deleteRevokedAccounts(context: BackendContext, nowMs: number): Promise<void> {
  const cutoffMs = nowMs - REVOKED_ACCOUNT_RETENTION_MS;
  const accounts = await listAccountsRevokedBefore(context.firestore, cutoffMs, BATCH_SIZE);
  await processEach(accounts, (account) => removeHolders(context, account, account.holderIds));
}

async function runDueCleanupJobs(context: BackendContext, nowMs: number): Promise<void> {
  const jobs = await listDueCleanupJobs(context.firestore, nowMs, BATCH_SIZE);
  await processEach(jobs, (job) => runCleanupJob(context, job));
}

async function reencryptOlderTokens(context: BackendContext): Promise<void> {
  for (const keyId of listOlderKeyIds(context)) {
    const tokens = await listTokensEncryptedWith(context.firestore, keyId, BATCH_SIZE);
    await processEach(tokens, (token) => reencryptToken(context, token));
    await logIfKeyUnused(context, keyId);
  }
}

const TASKS = [
  deleteExpiredSignIns,
  deleteUnseenUsers,
  deleteRevokedAccounts,
  runDueCleanupJobs,
  reencryptOlderTokens,
];

/** Called at every tick. It is idempotent and never throws. */
export async function runMaintenance(context: BackendContext, tickMs: number): Promise<void> {
  if (Math.floor(tickMs / MINUTE_MS) % MAINTENANCE_INTERVAL_MINUTES !== 0) return;
  await processEach(TASKS, (runTask) => runTask(context, tickMs));
}
