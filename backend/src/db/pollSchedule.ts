import {
  GrpcStatus,
  type DocumentReference,
  type Firestore,
  type Precondition,
  type Timestamp,
} from 'firebase-admin/firestore';
import { findMinimum } from '../../../core/lists';
import { HOUR_MS } from '../../../core/time';
import { getAccountReference, getAccountsCollection, type AccountDocument } from './accounts';
import { addExpiry } from './expiry';

export const POLL_JOB_PATH = 'accounts/{sellerId}/pollJobs/{tickMs}';

/** By task name. A missing task is due at once, and a null one is idle. */
export type TaskDueTimes = Record<string, number | null>;

type PollSchedule = { pollDueAtMs: number | null; taskDueTimes?: TaskDueTimes };

export type PollLease = {
  account: AccountDocument;
  taskDueTimes: TaskDueTimes;
  /** The account document's version as the lease left it. */
  updateTime: Timestamp;
};

function getScheduleReference(firestore: Firestore, sellerId: string) {
  return getAccountReference(firestore, sellerId) as DocumentReference<
    AccountDocument & PollSchedule
  >;
}

function getJobReference(firestore: Firestore, sellerId: string, tickMs: number) {
  return getAccountReference(firestore, sellerId).collection('pollJobs').doc(String(tickMs));
}

/** Returns the new version, or null if the account was deleted or fails `precondition`. */
async function updateSchedule(
  reference: DocumentReference,
  schedule: PollSchedule,
  precondition: Precondition = { exists: true },
): Promise<Timestamp | null> {
  try {
    return (await reference.update(schedule, precondition)).writeTime;
  } catch (error) {
    const { code } = error as { code?: GrpcStatus };
    if (code === GrpcStatus.FAILED_PRECONDITION || code === GrpcStatus.NOT_FOUND) return null;
    throw error;
  }
}

/** Has the next tick run every task of the account. */
export async function requestPoll(
  firestore: Firestore,
  sellerId: string,
  nowMs: number,
): Promise<void> {
  await updateSchedule(getScheduleReference(firestore, sellerId), {
    pollDueAtMs: nowMs,
    taskDueTimes: {},
  });
}

export async function listDueSellerIds(firestore: Firestore, nowMs: number): Promise<string[]> {
  const query = getAccountsCollection(firestore).where('pollDueAtMs', '<=', nowMs).select();
  return (await query.get()).docs.map(({ id }) => id);
}

/**
 * Postpones a due account by `durationMs`, which keeps other polls away. If this poll crashes,
 * every task is due when that time ends. Returns null if the account is not due.
 */
export async function acquirePollLease(
  firestore: Firestore,
  sellerId: string,
  nowMs: number,
  durationMs: number,
): Promise<PollLease | null> {
  const snapshot = await getScheduleReference(firestore, sellerId).get();
  const account = snapshot.data();
  if (!account || (account.pollDueAtMs ?? Infinity) > nowMs) return null;

  const schedule = { pollDueAtMs: nowMs + durationMs, taskDueTimes: {} };
  const updateTime = await updateSchedule(snapshot.ref, schedule, {
    lastUpdateTime: snapshot.updateTime,
  });
  return updateTime && { account, taskDueTimes: account.taskDueTimes ?? {}, updateTime };
}

/** Schedules the next poll. Returns false, and writes nothing, if the account changed meanwhile. */
export async function releasePollLease(
  firestore: Firestore,
  { account, updateTime }: PollLease,
  taskDueTimes: TaskDueTimes,
): Promise<boolean> {
  const pollDueAtMs = findMinimum(Object.values(taskDueTimes));
  const reference = getScheduleReference(firestore, account.sellerId);
  const precondition = { lastUpdateTime: updateTime };
  return (await updateSchedule(reference, { pollDueAtMs, taskDueTimes }, precondition)) !== null;
}

/** A job's id is its tick, so a repeated tick adds no second job. */
export async function createPollJobs(
  firestore: Firestore,
  sellerIds: string[],
  tickMs: number,
): Promise<void> {
  const writer = firestore.bulkWriter();
  const writes = sellerIds.map((sellerId) =>
    writer.set(getJobReference(firestore, sellerId, tickMs), addExpiry({}, tickMs + HOUR_MS)),
  );
  await Promise.all([...writes, writer.close()]);
}

export async function deletePollJob(
  firestore: Firestore,
  sellerId: string,
  tickMs: number,
): Promise<void> {
  await getJobReference(firestore, sellerId, tickMs).delete();
}
