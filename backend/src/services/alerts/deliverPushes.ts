import { groupBy } from '../../../../core/lists';
import { MINUTE_MS, SECOND_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import { requestPoll } from '../../db/pollSchedule';
import {
  OUTBOX_PAGE_SIZE,
  deletePendingPushes,
  listPendingPushes,
  type PendingPush,
} from '../../db/pushOutbox';
import { logFailure } from '../../logFailure';
import type { PushSender } from '../../pushSender';
import type { PollTask } from '../polling/pollTask';

/** In real time. A poll that timed out before deleting its sent pushes would send them all again. */
const SEND_TIME_BUDGET_MS = 30 * SECOND_MS;

/** Sends in order and stops at the first failure. Returns the pushes that need no further send. */
async function sendInOrder(pushSender: PushSender, pushes: PendingPush[]): Promise<PendingPush[]> {
  const deadlineMs = performance.now() + SEND_TIME_BUDGET_MS;
  const settledPushes = [];
  try {
    for (const push of pushes) {
      if (performance.now() > deadlineMs) break;
      await pushSender.send(push.pushToken, push.message);
      settledPushes.push(push);
    }
  } catch (error) {
    logFailure('sendPush', error);
  }
  return settledPushes;
}

/** Serves each phone on its own, so a failing one delays no other. Returns whether all are sent. */
async function sendAndDelete(
  { firestore, pushSender }: BackendContext,
  pushes: PendingPush[],
): Promise<boolean> {
  if (!pushSender) return pushes.length === 0;
  const pushesByUserId = groupBy(pushes, ({ userId }) => userId);
  const results = await Promise.all(
    [...pushesByUserId.values()].map(async (userPushes) => {
      const settledPushes = await sendInOrder(pushSender, userPushes);
      await deletePendingPushes(firestore, settledPushes);
      return settledPushes.length === userPushes.length;
    }),
  );
  return results.every(Boolean);
}

/** Sends pushes that were just added to the outbox, and leaves the failed ones to `pollOutbox`. */
export async function deliverPushes(
  context: BackendContext,
  sellerId: string,
  pushes: PendingPush[],
): Promise<void> {
  const areAllSent = await sendAndDelete(context, pushes);
  if (!areAllSent) await requestPoll(context.firestore, sellerId, context.getNowMs());
}

/** Retries the pushes that a failed send or a crash left behind. */
export const pollOutbox: PollTask = async (context, { sellerId, holderIds }, tickMs) => {
  const pushes = await listPendingPushes(context.firestore, sellerId);
  const obsoletePushes = pushes.filter(
    ({ userId, expiresAt }) =>
      !holderIds.includes(userId) || expiresAt.toMillis() <= context.getNowMs(),
  );
  await deletePendingPushes(context.firestore, obsoletePushes);

  const livePushes = pushes.filter((push) => !obsoletePushes.includes(push));
  // A push of this tick is being sent by the task that raised it.
  const duePushes = livePushes.filter((push) => push.tickMs < tickMs);
  const areAllSent = await sendAndDelete(context, duePushes);
  const isEmpty =
    areAllSent && duePushes.length === livePushes.length && pushes.length < OUTBOX_PAGE_SIZE;
  return isEmpty ? null : tickMs + MINUTE_MS;
};
