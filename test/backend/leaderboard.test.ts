import { expect } from 'vitest';
import {
  listLeaderboardCollections,
  listLeaderboardRows,
  seedLeaderboardRows,
} from '../support/leaderboardRows';
import { DAY_MINUTES } from '../support/subscription';
import { TestPhone } from '../support/testPhone';
import type { TestStack } from '../support/testStack';
import { test } from './fixtures';

const SELLER_ID = 'A1SELLER';
const OTHER_SELLER_ID = 'A2SELLER';
const SCORE = { periodKey: '2027-01', salesBucketUsd: 2000 };
const ENTRY = { ...SCORE, handle: 'BriskOtter482' };

async function connectPhone(stack: TestStack, sellerId: string): Promise<TestPhone> {
  const phone = new TestPhone(stack);
  await phone.connectSeller(sellerId);
  return phone;
}

test.beforeEach(async ({ stack, phone }) => {
  await stack.control.loadScenario({
    now: '2027-01-20T12:00:00Z',
    accounts: [SELLER_ID, OTHER_SELLER_ID].map((sellerId) => ({ sellerId, marketplaces: ['US'] })),
  });
  await phone.connectSeller(SELLER_ID);
});

test('ties share a rank, and the reply holds no user id or other bucket', async ({
  stack,
  phone,
}) => {
  await seedLeaderboardRows(stack.firestore, '2027-01', [5000, 5000, 2000, 100]);

  const response = await phone.callOperation('joinLeaderboard', ENTRY);

  expect(response).toEqual({
    ok: true,
    standing: {
      entry: ENTRY,
      rank: 3,
      memberCount: 5,
      percentile: 60,
      leaders: [
        { handle: 'Seller0', rank: 1 },
        { handle: 'Seller1', rank: 1 },
        { handle: 'BriskOtter482', rank: 3 },
        { handle: 'Seller2', rank: 3 },
        { handle: 'Seller3', rank: 5 },
      ],
    },
  });
});

test('a member outside the top 50 is ranked among this month’s rows only', async ({
  stack,
  phone,
}) => {
  await seedLeaderboardRows(stack.firestore, '2027-01', Array(60).fill(5000));
  await seedLeaderboardRows(stack.firestore, '2026-12', [10_000]);

  const { standing } = await phone.callOperation('joinLeaderboard', ENTRY);

  expect(standing).toMatchObject({ rank: 61, memberCount: 61, percentile: 1 });
  expect(standing.leaders).toHaveLength(50);
});

test('rank replaces the member’s bucket', async ({ stack, phone }) => {
  await seedLeaderboardRows(stack.firestore, '2027-01', [5000]);
  await phone.callOperation('joinLeaderboard', ENTRY);

  const { standing } = await phone.callOperation('rankLeaderboard', {
    ...SCORE,
    salesBucketUsd: 10_000,
  });

  expect(standing).toMatchObject({ rank: 1, memberCount: 2 });
});

test('rank stores and reveals nothing for a user who has not joined', async ({ stack, phone }) => {
  expect(await phone.callOperation('rankLeaderboard', SCORE)).toEqual({ standing: null });
  expect(await listLeaderboardCollections(stack.firestore)).toEqual([]);
});

test('join refuses invalid entries and stores nothing', async ({ stack, phone }) => {
  const invalidFields = [
    { salesBucketUsd: 2345 },
    { salesBucketUsd: -1000 },
    { periodKey: '2026-12' },
    { periodKey: '2027-02' },
    { handle: 'ab' },
    { handle: 'a'.repeat(21) },
    { handle: '<b>Otter</b>' },
    { handle: '__name__' },
    { salesMinor: 234_567 },
  ];

  for (const fields of invalidFields) {
    await expect(
      phone.callOperation('joinLeaderboard', { ...ENTRY, ...fields }),
      JSON.stringify(fields),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  }
  expect(await listLeaderboardCollections(stack.firestore)).toEqual([]);
});

test('a handle is unique in any letter case', async ({ stack, phone }) => {
  const otherPhone = await connectPhone(stack, OTHER_SELLER_ID);
  await phone.callOperation('joinLeaderboard', ENTRY);

  const response = await otherPhone.callOperation('joinLeaderboard', {
    ...SCORE,
    handle: 'briskotter482',
  });

  expect(response).toEqual({ ok: false, reason: 'handle_taken' });
  expect(await listLeaderboardRows(stack.firestore)).toMatchObject([{ userId: phone.userId }]);
});

test('joining again under a new handle frees the old one', async ({ stack, phone }) => {
  const otherPhone = await connectPhone(stack, OTHER_SELLER_ID);
  await phone.callOperation('joinLeaderboard', ENTRY);
  await phone.callOperation('joinLeaderboard', { ...SCORE, handle: 'CalmHeron100' });

  const response = await otherPhone.callOperation('joinLeaderboard', ENTRY);

  expect(response).toMatchObject({ ok: true, standing: { memberCount: 2 } });
});

test('a seller who joins from a new phone replaces the old row and may keep the handle', async ({
  stack,
  phone,
}) => {
  await phone.callOperation('joinLeaderboard', ENTRY);
  const newPhone = await connectPhone(stack, SELLER_ID);

  await newPhone.callOperation('joinLeaderboard', ENTRY);

  expect(await phone.callOperation('rankLeaderboard', SCORE)).toEqual({ standing: null });
  expect(await listLeaderboardRows(stack.firestore)).toMatchObject([
    { ...ENTRY, userId: newPhone.userId },
  ]);
});

test('leave deletes the rows of every period', async ({ stack, phone }) => {
  await phone.callOperation('joinLeaderboard', ENTRY);
  await stack.control.jumpClock(14 * DAY_MINUTES);
  await phone.callOperation('rankLeaderboard', { periodKey: '2027-02', salesBucketUsd: 100 });
  expect(await listLeaderboardRows(stack.firestore)).toHaveLength(2);

  await phone.callOperation('leaveLeaderboard', {});

  expect(await listLeaderboardCollections(stack.firestore)).toEqual([]);
});

test('leave keeps the rows of other members', async ({ stack, phone }) => {
  await seedLeaderboardRows(stack.firestore, '2027-01', [5000]);
  await phone.callOperation('joinLeaderboard', ENTRY);

  await phone.callOperation('leaveLeaderboard', {});

  expect(await listLeaderboardRows(stack.firestore)).toMatchObject([{ handle: 'Seller0' }]);
});

test('a switched-off leaderboard allows only leave', async ({ stack, phone }) => {
  await phone.callOperation('joinLeaderboard', ENTRY);
  stack.contextOverrides = { isLeaderboardEnabled: false };

  const refusal = { code: 'feature_unavailable' };
  await expect(phone.callOperation('joinLeaderboard', ENTRY)).rejects.toMatchObject(refusal);
  await expect(phone.callOperation('rankLeaderboard', SCORE)).rejects.toMatchObject(refusal);
  await phone.callOperation('leaveLeaderboard', {});
  expect(await listLeaderboardCollections(stack.firestore)).toEqual([]);
});
