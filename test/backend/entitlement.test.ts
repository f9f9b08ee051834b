import { expect } from 'vitest';
import { requirePro } from '../../backend/src/services/entitlement/requirePro';
import { FREE_ENTITLEMENT, MAX_PROOF_LENGTH } from '../../core/contracts/entitlement';
import { getErrorCode } from '../../core/errors';
import {
  DAY_MINUTES,
  cancelSubscription,
  refundSubscription,
  setStoreMode,
  subscribePhone,
} from '../support/subscription';
import { TestPhone } from '../support/testPhone';
import type { TestStack } from '../support/testStack';
import { test } from './fixtures';

const SELLER_ID = 'A1SELLER';

async function connectPhone(stack: TestStack): Promise<TestPhone> {
  const phone = new TestPhone(stack);
  // Refills Amazon's rate limit for the identity check.
  await stack.control.jumpClock(1);
  await phone.connectSeller(SELLER_ID);
  return phone;
}

async function isPro(stack: TestStack, phone: TestPhone): Promise<boolean> {
  try {
    await requirePro(await stack.createContext(), phone.userId!);
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'subscription_required') return false;
    throw error;
  }
}

const getDay = (timeMs: number | null) => new Date(timeMs!).toISOString().slice(0, 10);

test.beforeEach(async ({ stack, phone }) => {
  await stack.control.loadScenario({
    now: '2027-01-07T12:00:00Z',
    accounts: [{ sellerId: SELLER_ID, marketplaces: ['US'] }],
  });
  await phone.connectSeller(SELLER_ID);
});

test('a first purchase grants a seven-day trial', async ({ stack, phone }) => {
  const { entitlement } = await subscribePhone(stack, phone);

  expect(entitlement).toMatchObject({ pro: true, isTrial: true, willRenew: true });
  expect(getDay(entitlement.expiresAt)).toBe('2027-01-14');
  expect(await isPro(stack, phone)).toBe(true);
});

test('a purchase grants nothing to another holder of the account', async ({ stack, phone }) => {
  await subscribePhone(stack, phone);

  expect(await isPro(stack, await connectPhone(stack))).toBe(false);
});

test('a forged proof grants nothing', async ({ stack, phone }) => {
  const { proof } = await subscribePhone(stack, await connectPhone(stack));

  const entitlement = await phone.callOperation('presentPurchase', {
    proof: `${proof}0`,
    pro: true,
    expiresAt: Date.parse('2099-01-01'),
  });

  expect(entitlement).toEqual(FREE_ENTITLEMENT);
  expect(await isPro(stack, phone)).toBe(false);
});

test('an oversized proof is refused', async ({ phone }) => {
  const call = phone.callOperation('presentPurchase', { proof: 'x'.repeat(MAX_PROOF_LENGTH + 1) });

  await expect(call).rejects.toMatchObject({ code: 'invalid_request' });
});

test('a build without a verifier grants nothing', async ({ stack, phone }) => {
  stack.contextOverrides = { purchaseVerifier: null };

  await expect(subscribePhone(stack, phone)).rejects.toMatchObject({ code: 'feature_unavailable' });
  expect(await isPro(stack, phone)).toBe(false);
});

test('the entitlement expires unless its proof is presented again', async ({ stack, phone }) => {
  await subscribePhone(stack, phone);

  await stack.control.jumpClock(7 * DAY_MINUTES);

  expect(await isPro(stack, phone)).toBe(false);
});

test.for([
  { name: 'a converted trial', dayCount: 7, expectedDay: '2027-02-14' },
  { name: 'a renewed month', dayCount: 38, expectedDay: '2027-03-14' },
])('$name extends the entitlement', async ({ dayCount, expectedDay }, { stack, phone }) => {
  const { proof } = await subscribePhone(stack, phone);
  await stack.control.jumpClock(dayCount * DAY_MINUTES);

  const entitlement = await phone.callOperation('presentPurchase', { proof });

  expect(entitlement).toMatchObject({ pro: true, isTrial: false });
  expect(getDay(entitlement.expiresAt)).toBe(expectedDay);
  expect(await isPro(stack, phone)).toBe(true);
});

test('a cancelled subscription lasts to the end of its period', async ({ stack, phone }) => {
  const { proof } = await subscribePhone(stack, phone);
  await cancelSubscription(stack.control);

  const beforeExpiry = await phone.callOperation('presentPurchase', { proof });
  await stack.control.jumpClock(7 * DAY_MINUTES);
  const afterExpiry = await phone.callOperation('presentPurchase', { proof });

  expect(beforeExpiry).toMatchObject({ pro: true, willRenew: false });
  expect(afterExpiry).toMatchObject({ pro: false, expiresAt: beforeExpiry.expiresAt });
});

test('a refund that one phone presents locks every phone', async ({ stack, phone }) => {
  const otherPhone = await connectPhone(stack);
  await subscribePhone(stack, otherPhone);
  const { proof } = await subscribePhone(stack, phone);
  await refundSubscription(stack.control);

  await phone.callOperation('presentPurchase', { proof });

  expect([await isPro(stack, phone), await isPro(stack, otherPhone)]).toEqual([false, false]);
});

test('a phone whose store has no purchase loses its entitlement', async ({ stack, phone }) => {
  await subscribePhone(stack, phone);

  await phone.callOperation('presentPurchase', { proof: null });

  expect(await isPro(stack, phone)).toBe(false);
});

test('an unreachable store leaves the entitlement unchanged', async ({ stack, phone }) => {
  const { proof } = await subscribePhone(stack, phone);
  await setStoreMode(stack.control, 'unreachable');

  const call = phone.callOperation('presentPurchase', { proof });

  await expect(call).rejects.toMatchObject({ code: 'internal' });
  expect(await isPro(stack, phone)).toBe(true);
});

test('one purchase unlocks the five phones that last presented it', async ({ stack, phone }) => {
  const phones = [phone];
  while (phones.length < 6) phones.push(await connectPhone(stack));

  for (const index of [0, 1, 2, 3, 4, 0, 5]) await subscribePhone(stack, phones[index]);

  const results = await Promise.all(phones.map((candidate) => isPro(stack, candidate)));
  expect(results).toEqual([true, false, true, true, true, true]);
});

test('concurrent phones cannot exceed the limit of five', async ({ stack, phone }) => {
  const phones = [phone];
  while (phones.length < 6) phones.push(await connectPhone(stack));
  for (const earlyPhone of phones.slice(0, 4)) await subscribePhone(stack, earlyPhone);

  await Promise.all(phones.slice(4).map((latePhone) => subscribePhone(stack, latePhone)));

  const results = await Promise.all(phones.map((candidate) => isPro(stack, candidate)));
  expect(results).toEqual([false, true, true, true, true, true]);
});

test('the stored entitlement does not hold the proof', async ({ stack, phone }) => {
  const { proof, entitlement } = await subscribePhone(stack, phone);

  const snapshot = await stack.firestore.doc(`users/${phone.userId}/entitlement/current`).get();

  expect(snapshot.get('expiresAtMs')).toBe(entitlement.expiresAt);
  expect(JSON.stringify(snapshot.data())).not.toContain(proof);
});
