import { WriteBatch } from 'firebase-admin/firestore';
import { expect, vi } from 'vitest';
import { readAccount } from '../../backend/src/db/accounts';
import { listPendingPushes } from '../../backend/src/db/pushOutbox';
import type { PushSender } from '../../backend/src/pushSender';
import { pollOrders } from '../../backend/src/services/alerts/pollOrders';
import { pollAccount } from '../../backend/src/services/polling/pollAccount';
import { SELLER_ID, alertScenario, enableAlerts, listPushes, placeOrder } from '../support/alerts';
import { TestPhone } from '../support/testPhone';
import type { TestStack } from '../support/testStack';
import { test } from './fixtures';

const failingSender: PushSender = { send: () => Promise.reject(new Error('vendor unavailable')) };

test.beforeEach(async ({ stack, phone }) => {
  await stack.control.loadScenario(alertScenario);
  await phone.connectSeller(SELLER_ID);
  await enableAlerts(stack, phone, { sale: ['DE'] });
  await placeOrder(stack);
  await stack.control.jumpClock(2);
});

/** Starts a poll that stops for good, as a killed process does, before its side effect `stepIndex`. */
async function crashPoll(stack: TestStack, stepIndex: number): Promise<void> {
  const context = await stack.createContext();
  const { firestore, pushSender } = context;
  const { runTransaction } = firestore;
  const { commit } = WriteBatch.prototype;

  await new Promise<void>((resolve, reject) => {
    let remainingStepCount = stepIndex;
    function runStep<Result>(step: () => Promise<Result>): Promise<Result> {
      remainingStepCount -= 1;
      if (remainingStepCount >= 0) return step();
      resolve();
      return new Promise(() => {});
    }
    vi.spyOn(firestore, 'runTransaction').mockImplementation((update) =>
      runStep(() => runTransaction.call(firestore, update)),
    );
    vi.spyOn(WriteBatch.prototype, 'commit').mockImplementation(function (this: WriteBatch) {
      return runStep(() => commit.call(this));
    });
    const send: PushSender['send'] = (token, message) =>
      runStep(() => pushSender!.send(token, message));
    pollAccount({ ...context, pushSender: { send } }, SELLER_ID, context.getNowMs()).then(
      () => reject(new Error(`the poll ended before step ${stepIndex}`)),
      reject,
    );
  }).finally(() => vi.restoreAllMocks());
}

test.for([
  { stepIndex: 0, step: 'taking the lease', sendCount: 1 },
  { stepIndex: 1, step: 'recording the alert', sendCount: 1 },
  { stepIndex: 2, step: 'sending the push', sendCount: 1 },
  { stepIndex: 3, step: 'clearing the outbox', sendCount: 2 },
  { stepIndex: 4, step: 'releasing the lease', sendCount: 1 },
])(
  'after a crash before $step, the sale arrives under one id',
  async ({ stepIndex, sendCount }, { stack }) => {
    await crashPoll(stack, stepIndex);

    await stack.control.advanceClock(6);

    const pushIds = (await listPushes(stack)).map(({ id }) => id);
    expect(pushIds).toHaveLength(sendCount);
    expect(new Set(pushIds).size).toBe(1);
  },
);

test('repeated triggers of one job send one push', async ({ stack }) => {
  const context = await stack.createContext();
  const tickMs = context.getNowMs();

  await Promise.all([1, 2, 3].map(() => pollAccount(context, SELLER_ID, tickMs)));
  await pollAccount(context, SELLER_ID, tickMs);

  expect(await listPushes(stack)).toHaveLength(1);
});

test('order searches that overlap without a lease send one push', async ({ stack }) => {
  const context = await stack.createContext();
  const account = await readAccount(stack.firestore, SELLER_ID);
  await stack.control.forceReply({ path: '/orders/', delayMs: 300, times: 1 });

  await Promise.all([1, 2].map(() => pollOrders(context, account!, context.getNowMs())));

  expect(await stack.control.listCalls('/orders/')).toHaveLength(2);
  expect(await listPushes(stack)).toHaveLength(1);
});

test('a push is retried through an hour of sender failures', async ({ stack }) => {
  stack.contextOverrides = { pushSender: failingSender };
  await stack.control.advanceClock(4);
  await stack.control.jumpClock(55);
  await stack.control.advanceClock(1);

  stack.contextOverrides = {};
  await stack.control.advanceClock(4);

  expect(await listPushes(stack)).toMatchObject([{ kind: 'sale' }]);
});

test('a failing phone does not hold back another phone’s push', async ({ stack, phone }) => {
  const otherPhone = new TestPhone(stack);
  await otherPhone.connectSeller(SELLER_ID);
  await enableAlerts(stack, otherPhone, { sale: ['DE'], registration: { changedAtMs: 0 } });
  const { pushSender } = await stack.createContext();
  const selectSender = (token: string) =>
    token === `local-${phone.userId}` ? failingSender : pushSender!;
  stack.contextOverrides = {
    pushSender: { send: (token, message) => selectSender(token).send(token, message) },
  };

  await stack.control.advanceClock(4);

  expect(await listPushes(stack)).toMatchObject([{ token: `local-${otherPhone.userId}` }]);
});

test('a push that is refused for good is not retried', async ({ stack }) => {
  const send = vi.fn<PushSender['send']>().mockResolvedValue('refused');
  stack.contextOverrides = { pushSender: { send } };

  await stack.control.advanceClock(4);

  expect(send).toHaveBeenCalledOnce();
});

test('an unsent push is deleted after a day', async ({ stack }) => {
  stack.contextOverrides = { pushSender: failingSender };
  await stack.control.advanceClock(1);
  expect(await listPendingPushes(stack.firestore, SELLER_ID)).toHaveLength(1);

  stack.contextOverrides = {};
  await stack.control.jumpClock(24 * 60);
  await stack.control.advanceClock(1);

  expect(await listPendingPushes(stack.firestore, SELLER_ID)).toEqual([]);
  expect(await listPushes(stack)).toEqual([]);
});

test('a phone that disconnects gets neither its unsent push nor a later one', async ({
  stack,
  phone,
}) => {
  await new TestPhone(stack).connectSeller(SELLER_ID);
  stack.contextOverrides = { pushSender: failingSender };
  await stack.control.advanceClock(1);
  stack.contextOverrides = {};

  await phone.callOperation('disconnectAccount', {
    sealedToken: phone.sealedTokens.get(SELLER_ID),
  });
  await placeOrder(stack, { id: 'later' });
  await stack.control.advanceClock(5);

  expect(await listPushes(stack)).toEqual([]);
});
