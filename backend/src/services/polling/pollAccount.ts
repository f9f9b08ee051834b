import { MINUTE_MS, SECOND_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import {
  acquirePollLease,
  deletePollJob,
  releasePollLease,
  requestPoll,
  type PollLease,
  type TaskDueTimes,
} from '../../db/pollSchedule';
import { logFailure } from '../../logFailure';
import { pollAdsReports } from '../ads/pollAdsReports';
import { pollOutbox } from '../alerts/deliverPushes';
import { notifyRevocation } from '../alerts/notifyRevocation';
import { pollHealth } from '../alerts/pollHealth';
import { pollOrders } from '../alerts/pollOrders';
import { pollSpend } from '../alerts/pollSpend';
import { pollSellerReports } from '../reports/pollSellerReports';
import type { PollTask } from './pollTask';

export const POLL_TIMEOUT_SECONDS = 120;

const ACTIVE_ACCOUNT_TASKS = {
  pollOrders,
  pollSpend,
  pollHealth,
  pollOutbox,
  pollAdsReports,
  pollSellerReports,
};
const REVOKED_ACCOUNT_TASKS = { notifyRevocation, pollOutbox };

/** Tasks run concurrently, and one that fails is retried at the next tick. */
async function runDueTasks(
  context: BackendContext,
  { account, taskDueTimes }: PollLease,
  tickMs: number,
): Promise<TaskDueTimes> {
  const nowMs = context.getNowMs();
  const tasks = account.revokedAtMs === null ? ACTIVE_ACCOUNT_TASKS : REVOKED_ACCOUNT_TASKS;
  // A commit can succeed and still report a failure, which leaves its pushes in the outbox with no
  // task to send them. So every poll checks the outbox.
  const dueTimes: TaskDueTimes = { ...taskDueTimes, pollOutbox: tickMs };

  async function runTaskIfDue(name: string, runTask: PollTask): Promise<number | null> {
    const { [name]: dueAtMs = tickMs } = dueTimes;
    if (dueAtMs === null || dueAtMs > nowMs) return dueAtMs;
    try {
      return await runTask(context, account, tickMs);
    } catch (error) {
      logFailure(name, error);
      return tickMs + MINUTE_MS;
    }
  }

  const entries = Object.entries(tasks).map(
    async ([name, runTask]) => [name, await runTaskIfDue(name, runTask)] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}

/** Runs the account's due tasks and schedules its next poll. Safe to repeat and to overlap. */
export async function pollAccount(
  context: BackendContext,
  sellerId: string,
  tickMs: number,
): Promise<void> {
  const { firestore, getNowMs } = context;
  const leaseDurationMs = POLL_TIMEOUT_SECONDS * SECOND_MS;
  const lease = await acquirePollLease(firestore, sellerId, getNowMs(), leaseDurationMs);
  if (!lease) return;

  const taskDueTimes = await runDueTasks(context, lease, tickMs);
  const isScheduled = await releasePollLease(firestore, lease, taskDueTimes);
  // The tasks may have missed whatever changed the account, such as a newly queued report.
  if (!isScheduled) await requestPoll(firestore, sellerId, getNowMs());
}

export async function runPollJob(
  context: BackendContext,
  sellerId: string,
  tickMs: number,
): Promise<void> {
  await pollAccount(context, sellerId, tickMs);
  await deletePollJob(context.firestore, sellerId, tickMs);
}
