import { expect } from 'vitest';
import {
  SELLER_ID,
  alertScenario,
  enableAlerts,
  listPushes,
  placeOrder,
  pollNextHealthReport,
} from '../support/alerts';
import type { TestStack } from '../support/testStack';
import { test } from './fixtures';

test.beforeEach(async ({ stack, phone }) => {
  await stack.control.loadScenario(alertScenario);
  await phone.connectSeller(SELLER_ID);
  await enableAlerts(stack, phone, { health: ['DE'] });
});

async function pollHealthOf(
  stack: TestStack,
  score: number | null,
  marketplace = 'DE',
): Promise<void> {
  await stack.control.addRows({ health: [{ marketplace, score }] });
  await pollNextHealthReport(stack);
}

test('a drop is pushed once, and a recovery not at all', async ({ stack }) => {
  for (const score of [248, 220, 220, 300]) await pollHealthOf(stack, score);

  expect(await listPushes(stack)).toMatchObject([
    {
      kind: 'health',
      title: 'Account health rating dropped',
      body: 'Germany: the rating fell from 248 to 220.',
    },
  ]);
});

test('a first snapshot that is at risk raises nothing until it gets worse', async ({ stack }) => {
  for (const score of [150, 80]) await pollHealthOf(stack, score);

  expect(await listPushes(stack)).toMatchObject([{ title: 'Account health is critical' }]);
});

test('a missing rating raises nothing, and hides no later drop', async ({ stack }) => {
  for (const score of [248, null, 230]) await pollHealthOf(stack, score);

  expect(await listPushes(stack)).toMatchObject([
    { body: 'Germany: the rating fell from 248 to 230.' },
  ]);
});

test('a marketplace whose alert is off raises nothing', async ({ stack }) => {
  for (const score of [248, 150]) await pollHealthOf(stack, score, 'GB');

  expect(await listPushes(stack)).toEqual([]);
});

test('a report that hangs for a day raises nothing, and sales still ring', async ({
  stack,
  phone,
}) => {
  await enableAlerts(stack, phone, { health: ['DE'], sale: ['DE'] });
  await pollHealthOf(stack, 248);
  await stack.control.addRows({ reportMinutes: 48 * 60 });

  for (let index = 0; index < 6; index += 1) await pollHealthOf(stack, 100);
  await placeOrder(stack);
  await stack.control.advanceClock(5);

  expect(await listPushes(stack)).toMatchObject([{ kind: 'sale' }]);
});
