import { expect, vi } from 'vitest';
import { reserveAccountCalls } from '../../backend/src/db/rateBuckets';
import { SELLER_ID, alertScenario, enableAlerts, listPushes, placeOrder } from '../support/alerts';
import { readAllDocuments } from '../support/serverData';
import { test } from './fixtures';

test('a call that outlives its account stores no rate bucket', async ({ stack }) => {
  await stack.control.loadScenario({});
  const limit = { name: 'getOrderMetrics', tokensPerSecond: 1, burst: 1 };

  await reserveAccountCalls(stack.firestore, SELLER_ID, limit, {
    callCount: 1,
    nowMs: 0,
    maxDelayMs: 0,
  });

  expect(await readAllDocuments(stack.firestore)).toEqual({});
});

test('a sale is pushed when Firestore retries a transaction that had committed', async ({
  stack,
  phone,
}) => {
  await stack.control.loadScenario(alertScenario);
  await phone.connectSeller(SELLER_ID);
  await enableAlerts(stack, phone, { sale: ['DE'] });
  await stack.control.advanceClock(1);
  await placeOrder(stack);
  const runTransaction = stack.firestore.runTransaction.bind(stack.firestore);
  vi.spyOn(stack.firestore, 'runTransaction').mockImplementationOnce(async (update) => {
    await runTransaction(update);
    return runTransaction(update);
  });

  await stack.control.advanceClock(6);

  expect(await listPushes(stack)).toMatchObject([{ kind: 'sale' }]);
});
