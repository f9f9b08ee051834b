import { expect } from 'vitest';
import { readAccount } from '../../backend/src/db/accounts';
import { acquirePollLease, releasePollLease, requestPoll } from '../../backend/src/db/pollSchedule';
import { MINUTE_MS } from '../../core/time';
import { test } from './fixtures';

const sellerId = 'A1POLLED';
const NOW_MS = 1_000_000;

test.beforeEach(async ({ stack, phone }) => {
  await stack.control.loadScenario({ accounts: [{ sellerId, marketplaces: ['DE'] }] });
  await phone.connectSeller(sellerId);
  await requestPoll(stack.firestore, sellerId, NOW_MS);
});

test('an account with no alert and no report leaves the schedule', async ({ stack }) => {
  await stack.control.advanceClock(1);

  expect((await readAccount(stack.firestore, sellerId))?.pollDueAtMs).toBeNull();
});

test('only one of several concurrent polls gets the lease', async ({ stack }) => {
  const leases = await Promise.all(
    [1, 2, 3].map(() => acquirePollLease(stack.firestore, sellerId, NOW_MS, MINUTE_MS)),
  );

  expect(leases.filter(Boolean)).toHaveLength(1);
});

test('a poll requested during a lease is not overwritten by its release', async ({ stack }) => {
  const lease = await acquirePollLease(stack.firestore, sellerId, NOW_MS, MINUTE_MS);
  await requestPoll(stack.firestore, sellerId, NOW_MS + 1);

  await releasePollLease(stack.firestore, lease!, {});

  expect((await readAccount(stack.firestore, sellerId))?.pollDueAtMs).toBe(NOW_MS + 1);
});

test('requesting a poll does not bring back a deleted account', async ({ stack }) => {
  await requestPoll(stack.firestore, 'A1DELETED', NOW_MS);

  expect(await readAccount(stack.firestore, 'A1DELETED')).toBeUndefined();
});
