import { expect } from 'vitest';
import { requestPoll } from '../../backend/src/db/pollSchedule';
import { SELLER_ID, alertScenario, enableAlerts, listPushes, pollSpendOf } from '../support/alerts';
import { TestPhone } from '../support/testPhone';
import { test } from './fixtures';

test.beforeEach(async ({ stack, phone }) => {
  await stack.control.loadScenario({ ...alertScenario, now: '2027-01-07T22:20:00Z' });
  await phone.connectSeller(SELLER_ID);
  await phone.connectAds(SELLER_ID);
  await enableAlerts(stack, phone, { spendLimitsMinor: { DE: 5000, GB: 3000 } });
});

test('each marketplace is held to its own limit, in its own currency', async ({ stack }) => {
  await pollSpendOf(stack, '49.99');
  await pollSpendOf(stack, '31.20', { campaignId: '12' });

  expect(await listPushes(stack)).toMatchObject([
    {
      kind: 'spend',
      sound: 'default',
      body: 'United Kingdom: about £31.20 today. Your limit is £30.00.',
    },
  ]);
});

test('the counter resets at the marketplace’s midnight, an hour before UTC’s', async ({
  stack,
}) => {
  await pollSpendOf(stack, '50.00');
  await pollSpendOf(stack, '100.00');

  await pollSpendOf(stack, '50.00', { date: '2027-01-08' });

  expect(new Set((await listPushes(stack)).map(({ id }) => id)).size).toBe(3);
});

test('turning the alert off and on does not reset the counter', async ({ stack, phone }) => {
  await pollSpendOf(stack, '50.00');

  await enableAlerts(stack, phone, {});
  await enableAlerts(stack, phone, { spendLimitsMinor: { DE: 5000 } });
  await pollSpendOf(stack, '60.00');

  expect(await listPushes(stack)).toHaveLength(1);
});

test('a phone without its own ads consent learns nothing of the spend', async ({
  stack,
  phone,
}) => {
  const otherPhone = new TestPhone(stack);
  await otherPhone.connectSeller(SELLER_ID);
  await enableAlerts(stack, otherPhone, { spendLimitsMinor: { DE: 100 } });

  await pollSpendOf(stack, '50.00');

  expect(await listPushes(stack)).toMatchObject([{ token: `local-${phone.userId}` }]);
});

test('a limit reached during an Ads outage is pushed afterwards', async ({ stack }) => {
  await stack.control.forceReply({ path: '/budget/usage', status: 400 });
  await pollSpendOf(stack, '50.00');
  expect(await listPushes(stack)).toEqual([]);

  await stack.control.clearReplies();
  await pollSpendOf(stack, '50.00');

  expect(await listPushes(stack)).toHaveLength(1);
});

test('a revoked ads grant sends one push to say that spend alerts have stopped', async ({
  stack,
}) => {
  await stack.control.revokeGrant(SELLER_ID, 'ads');

  await pollSpendOf(stack, '50.00');
  await pollSpendOf(stack, '100.00');

  expect(await listPushes(stack)).toMatchObject([
    { kind: 'reconnect', title: 'Ad spend alerts have stopped' },
  ]);
});

test('a revoked seller grant stops spend alerts too', async ({ stack }) => {
  await stack.control.revokeGrant(SELLER_ID);

  await pollSpendOf(stack, '50.00');
  await pollSpendOf(stack, '100.00');

  expect(await listPushes(stack)).toMatchObject([
    { kind: 'reconnect', title: 'Alerts have stopped' },
  ]);
});

test('a poll requested for a report does not check spend ahead of its 15 minutes', async ({
  stack,
}) => {
  await stack.control.advanceClock(1);

  await requestPoll(stack.firestore, SELLER_ID, stack.simulator.getNowMs());
  await stack.control.advanceClock(1);

  // One call for each of the two marketplaces.
  expect(await stack.control.listCalls('/budget/usage')).toHaveLength(2);
});
