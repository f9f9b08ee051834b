import { expect } from 'vitest';
import { readAccount } from '../../backend/src/db/accounts';
import {
  ORDER_SEARCH_PATH,
  SELLER_ID,
  alertScenario,
  createOrder,
  enableAlerts,
  listPushes,
  placeOrder,
} from '../support/alerts';
import { TestPhone } from '../support/testPhone';
import { test } from './fixtures';

test.beforeEach(async ({ stack, phone }) => {
  await stack.control.loadScenario(alertScenario);
  await phone.connectSeller(SELLER_ID);
  await enableAlerts(stack, phone, { sale: ['DE'] });
});

test('each phone that asked gets the sale in its own number format', async ({ stack, phone }) => {
  const [germanPhone, silentPhone] = [new TestPhone(stack), new TestPhone(stack)];
  await germanPhone.connectSeller(SELLER_ID);
  await silentPhone.connectSeller(SELLER_ID);
  await enableAlerts(stack, germanPhone, { sale: ['DE'], registration: { localeTag: 'de-DE' } });

  await placeOrder(stack, { quantity: 2 });
  await stack.control.advanceClock(5);

  const pushes = await listPushes(stack);
  expect(pushes.map(({ token, body }) => [token, body]).sort()).toEqual(
    [
      [`local-${phone.userId}`, 'Germany · 2 units · €39.98'],
      [`local-${germanPhone.userId}`, 'Germany · 2 units · 39,98\u00a0€'],
    ].sort(),
  );
});

test('only a new, real sale in a chosen marketplace is pushed', async ({ stack }) => {
  const orders = [
    { id: 'earlier', at: '2027-01-07T08:59:30Z' },
    { id: 'cancelled', status: 'CANCELLED' },
    { id: 'replacement', kind: 'replacement' as const },
    { id: 'multi-channel', kind: 'multiChannel' as const },
    { id: 'other-marketplace', marketplace: 'GB' },
    { id: 'sale', quantity: 3 },
  ];

  await stack.control.addRows({ orders: orders.map((fields) => createOrder(stack, fields)) });
  await stack.control.advanceClock(5);

  expect(await listPushes(stack)).toMatchObject([{ body: 'Germany · 3 units · €59.97' }]);
});

test('a marketplace turned on later gets none of its earlier orders', async ({ stack, phone }) => {
  await placeOrder(stack, { id: 'earlier-gb', marketplace: 'GB' });
  await placeOrder(stack, { id: 'earlier-de' });
  await stack.control.jumpClock(1);

  await enableAlerts(stack, phone, { sale: ['DE', 'GB'] });
  await stack.control.advanceClock(5);

  expect(await listPushes(stack)).toMatchObject([{ body: 'Germany · 1 unit · €19.99' }]);
});

test('an order placed between the tap and its registration is pushed', async ({ stack, phone }) => {
  const changedAtMs = stack.simulator.getNowMs();
  await placeOrder(stack, { marketplace: 'GB' });
  await stack.control.jumpClock(10);

  await enableAlerts(stack, phone, { sale: ['GB'], registration: { changedAtMs } });
  await stack.control.advanceClock(1);

  expect(await listPushes(stack)).toHaveLength(1);
});

test('an order placed a minute before a search is pushed by the next one', async ({ stack }) => {
  await placeOrder(stack);
  await stack.control.advanceClock(1);
  expect(await listPushes(stack)).toEqual([]);

  await stack.control.advanceClock(3);

  expect(await listPushes(stack)).toHaveLength(1);
  expect(await stack.control.listCalls(ORDER_SEARCH_PATH)).toMatchObject([
    { status: 200 },
    { status: 200 },
  ]);
});

test('a pending order is pushed once, without an amount', async ({ stack }) => {
  const order = await placeOrder(stack, { status: 'PENDING' });
  await stack.control.advanceClock(5);

  await placeOrder(stack, { ...order, status: 'UNSHIPPED' });
  await stack.control.advanceClock(5);

  expect(await listPushes(stack)).toMatchObject([{ body: 'Germany · 1 unit' }]);
});

test('orders with only their guaranteed fields, or beside a malformed one, are pushed', async ({
  stack,
}) => {
  const order = {
    createdTime: '2027-01-07T09:00:59Z',
    salesChannel: { channelName: 'AMAZON' },
    orderItems: [{ quantityOrdered: 2 }],
  };
  const proceeds = { grandTotal: { amount: '21.59', currencyCode: 'EUR' } };
  const orders = [
    { orderId: 'malformed' },
    { ...order, orderId: 'a/1' },
    { ...order, orderId: '2', proceeds },
  ];

  await stack.control.forceReply({
    path: ORDER_SEARCH_PATH,
    status: 200,
    body: JSON.stringify({ orders }),
  });
  await stack.control.advanceClock(4);

  expect(await listPushes(stack)).toMatchObject([
    { body: '2 units' },
    { body: '2 units · €21.59' },
  ]);
});

test.for([403, 429, 503])(
  'a sale during an hour of HTTP %i is pushed afterwards',
  async (status, { stack }) => {
    await stack.control.advanceClock(1);
    await stack.control.forceReply({ path: ORDER_SEARCH_PATH, status });
    await placeOrder(stack);
    await stack.control.advanceClock(6);
    await stack.control.jumpClock(53);
    await stack.control.advanceClock(1);

    await stack.control.clearReplies();
    await stack.control.advanceClock(4);

    expect(await listPushes(stack)).toMatchObject([{ kind: 'sale' }]);
  },
);

test('saving settings again does not search sooner than every three minutes', async ({
  stack,
  phone,
}) => {
  await stack.control.advanceClock(1);

  await enableAlerts(stack, phone, { sale: ['DE', 'GB'] });
  await stack.control.advanceClock(1);

  expect(await stack.control.listCalls(ORDER_SEARCH_PATH)).toHaveLength(1);
});

test('turning the last alert off ends the polling', async ({ stack, phone }) => {
  await enableAlerts(stack, phone, {});

  await stack.control.advanceClock(1);

  expect((await readAccount(stack.firestore, SELLER_ID))?.pollDueAtMs).toBeNull();
});

test('a revoked account sends one push, and is polled no more', async ({ stack }) => {
  await stack.control.revokeGrant(SELLER_ID);

  await stack.control.advanceClock(10);

  expect(await listPushes(stack)).toMatchObject([
    { kind: 'reconnect', title: 'Alerts have stopped', sound: 'default' },
  ]);
  expect((await readAccount(stack.firestore, SELLER_ID))?.pollDueAtMs).toBeNull();
});

test('a build without a sender refuses to register', async ({ stack, phone }) => {
  stack.contextOverrides = { pushSender: null };

  await expect(enableAlerts(stack, phone, { sale: ['DE'] })).rejects.toMatchObject({
    code: 'feature_unavailable',
  });
});

test('a malformed locale is refused before it can fail a poll', async ({ stack, phone }) => {
  const registration = { localeTag: 'not a locale' };

  await expect(enableAlerts(stack, phone, { registration })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});
