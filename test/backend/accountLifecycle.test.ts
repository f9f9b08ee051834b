import { describe, expect } from 'vitest';
import { SALES_BUCKETS_USD } from '../../core/leaderboard/salesBucket';
import { getStore } from '../../dev/simulator/stores';
import { SELLER_ID, alertScenario, enableAlerts, placeOrder } from '../support/alerts';
import {
  connectNewPhone,
  readAllDocuments,
  runMaintenanceAfter,
  serializeAllDocuments,
} from '../support/serverData';
import { DAY_MINUTES, subscribePhone } from '../support/subscription';
import type { TestStack } from '../support/testStack';
import { JP_SELLER_ID, US_SELLER_ID, twoSellers, usAccount } from '../support/twoSellers';
import { test } from './fixtures';

const CLEANUP_MINUTES = 65;
const revocation = { code: 'auth_revoked' };
const usAccountResponse = { account: { sellerId: US_SELLER_ID } };

/** Loads a scenario of its own, and creates every kind of document that a phone can cause. */
async function connectPhoneWithAllFeatures(stack: TestStack) {
  await stack.control.loadScenario(alertScenario);
  const phone = await connectNewPhone(stack, SELLER_ID);
  await phone.connectAds(SELLER_ID);
  await subscribePhone(stack, phone);
  await phone.callOperation('joinLeaderboard', {
    handle: 'Heron',
    periodKey: '2027-01',
    salesBucketUsd: SALES_BUCKETS_USD[0],
  });
  await enableAlerts(stack, phone, { sale: ['DE'], health: ['DE'], spendLimitsMinor: { DE: 100 } });
  await placeOrder(stack);
  await stack.control.advanceClock(4);
  return phone;
}

test.beforeEach(async ({ stack, phone }) => {
  await stack.control.loadScenario(twoSellers);
  await phone.connectSeller(US_SELLER_ID);
});

describe('revocation', () => {
  test('affects that account alone', async ({ stack, phone }) => {
    await phone.connectSeller(JP_SELLER_ID);

    await stack.control.revokeGrant(JP_SELLER_ID);

    await expect(phone.refreshAccount(JP_SELLER_ID)).rejects.toMatchObject(revocation);
    expect(await phone.refreshAccount(US_SELLER_ID)).toMatchObject(usAccountResponse);
  });

  test.for([
    ['marketplaceParticipations', 403, ''],
    ['marketplaceParticipations', 403, 'The access token you provided is revoked'],
    ['/auth/o2/token', 401, '{"error":"invalid_client"}'],
  ] as const)(
    'is not inferred from %s answering %i %j',
    async ([path, status, body], { stack, phone }) => {
      await stack.control.jumpClock(60);
      await stack.control.forceReply({ path, status, body });
      await expect(phone.refreshAccount(US_SELLER_ID)).rejects.toMatchObject({
        code: 'amazon_rejected',
      });

      await stack.control.jumpClock(25);
      await stack.control.clearReplies();

      expect(await phone.refreshAccount(US_SELLER_ID)).toMatchObject(usAccountResponse);
    },
  );

  test('ends with a reconnect, as the same user', async ({ stack, phone }) => {
    const { userId } = phone;
    await stack.control.revokeGrant(US_SELLER_ID);
    await expect(phone.refreshAccount(US_SELLER_ID)).rejects.toMatchObject(revocation);

    await phone.resumeSession();
    await phone.connectSeller(US_SELLER_ID);

    expect(phone.userId).toBe(userId);
    expect(await phone.refreshAccount(US_SELLER_ID)).toMatchObject(usAccountResponse);
  });
});

describe('a sign-in on a second phone', () => {
  test('keeps the first phone while the old grant is valid', async ({ stack, phone }) => {
    await connectNewPhone(stack, US_SELLER_ID);

    expect(await phone.refreshAccount(US_SELLER_ID)).toMatchObject(usAccountResponse);
  });

  test('drops the first phone after a revocation that nobody noticed', async ({ stack, phone }) => {
    await stack.control.revokeGrant(US_SELLER_ID);

    await connectNewPhone(stack, US_SELLER_ID);

    await expect(phone.resumeSession()).rejects.toMatchObject(revocation);
  });

  test('fails if Amazon cannot say whether the old grant is valid', async ({ stack }) => {
    const secondPhone = await connectNewPhone(stack);
    const { code, codeVerifier } = await secondPhone.giveConsent(US_SELLER_ID);
    await stack.control.forceReply({ path: '/auth/o2/token', status: 200, body: '<html>' });

    await expect(
      secondPhone.callOperation('redeemSellerCode', { code, codeVerifier }),
    ).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  test('gives no access to the first phone’s other accounts', async ({ stack, phone }) => {
    await phone.connectSeller(JP_SELLER_ID);

    const secondPhone = await connectNewPhone(stack, US_SELLER_ID);

    await expect(secondPhone.refreshAccount(JP_SELLER_ID)).rejects.toMatchObject(revocation);
  });
});

describe('signOutOtherPhones', () => {
  test('removes the other phones from that account alone', async ({ stack, phone }) => {
    const otherPhone = await connectNewPhone(stack, US_SELLER_ID, JP_SELLER_ID);

    const result = await phone.callOperation('signOutOtherPhones', { sellerId: US_SELLER_ID });

    expect(result).toEqual({ signedOutCount: 1 });
    expect((await otherPhone.resumeSession()).accounts).toMatchObject([{ sellerId: JP_SELLER_ID }]);
    expect(await phone.refreshAccount(US_SELLER_ID)).toMatchObject(usAccountResponse);
  });

  test('leaves no document about a phone that held nothing else', async ({ stack }) => {
    const otherPhone = await connectPhoneWithAllFeatures(stack);
    const phone = await connectNewPhone(stack, SELLER_ID);

    await phone.callOperation('signOutOtherPhones', { sellerId: SELLER_ID });

    expect(await serializeAllDocuments(stack)).not.toContain(otherPhone.userId);
  });
});

describe('disconnectAccount', () => {
  test('by the last holder deletes all that names the account or its user', async ({ stack }) => {
    const phone = await connectPhoneWithAllFeatures(stack);

    await phone.disconnectAccount(SELLER_ID);

    const documentsJson = await serializeAllDocuments(stack);
    expect(documentsJson).not.toContain(SELLER_ID);
    expect(documentsJson).not.toContain(phone.userId);
  });

  test('of the last account deletes the Firebase user', async ({ stack, phone }) => {
    const { auth } = await stack.createContext();

    await phone.disconnectAccount(US_SELLER_ID);

    await expect(auth.getUser(phone.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('keeps the account for another holder', async ({ stack, phone }) => {
    const otherPhone = await connectNewPhone(stack, US_SELLER_ID);

    await phone.disconnectAccount(US_SELLER_ID);

    expect(await otherPhone.refreshAccount(US_SELLER_ID)).toMatchObject(usAccountResponse);
  });

  test('works for a revoked account, without a session', async ({ stack, phone }) => {
    await stack.control.revokeGrant(US_SELLER_ID);
    await expect(phone.refreshAccount(US_SELLER_ID)).rejects.toMatchObject(revocation);
    phone.idToken = undefined;

    await phone.disconnectAccount(US_SELLER_ID);

    expect(await serializeAllDocuments(stack)).not.toContain(US_SELLER_ID);
  });

  test('can be repeated', async ({ phone }) => {
    phone.idToken = undefined;
    await phone.disconnectAccount(US_SELLER_ID);

    expect(await phone.disconnectAccount(US_SELLER_ID)).toEqual({});
  });
});

describe('maintenance', () => {
  test('deletes what calls in flight wrote after a disconnect', async ({ stack, phone }) => {
    await phone.disconnectAccount(US_SELLER_ID);
    await stack.firestore.doc(`accounts/${US_SELLER_ID}/rateBuckets/late`).set({ tokenCount: 1 });
    await stack.firestore.doc(`users/${phone.userId}/entitlement/current`).set({ expiresAtMs: 1 });
    await stack.firestore.doc('reportQueues/late').set({ sellerIds: [US_SELLER_ID] });

    await stack.control.jumpClock(CLEANUP_MINUTES);
    await stack.control.advanceClock(6);

    expect(await readAllDocuments(stack.firestore)).toEqual({});
  });

  test('spares an account that was connected again after a disconnect', async ({
    stack,
    phone,
  }) => {
    await phone.connectSeller(JP_SELLER_ID);
    await phone.disconnectAccount(US_SELLER_ID);
    await phone.connectSeller(US_SELLER_ID);
    const { connection } = await phone.connectAds(US_SELLER_ID);

    await runMaintenanceAfter(stack, CLEANUP_MINUTES);

    expect((await phone.refreshAccount(US_SELLER_ID)).adsConnection).toEqual(connection);
  });

  test('deletes unfinished sign-ins and their tokens', async ({ stack, phone }) => {
    const previousDocuments = await readAllDocuments(stack.firestore);
    await phone.startConsent(JP_SELLER_ID);
    await phone.giveConsent(JP_SELLER_ID);

    await runMaintenanceAfter(stack, 15);

    expect(await readAllDocuments(stack.firestore)).toEqual(previousDocuments);
  });

  test('deletes a user unseen for 90 days, with the account', async ({ stack, phone }) => {
    await runMaintenanceAfter(stack, 89 * DAY_MINUTES);
    expect(await serializeAllDocuments(stack)).toContain(phone.userId);

    await runMaintenanceAfter(stack, DAY_MINUTES);

    expect(await serializeAllDocuments(stack)).not.toMatch(/users\/|accounts\//);
  });

  test.for(['resumeSession', 'refreshAccount'] as const)(
    'counts %s as seeing the user',
    async (methodName, { stack, phone }) => {
      await stack.control.jumpClock(60 * DAY_MINUTES);
      await phone[methodName](US_SELLER_ID);

      await runMaintenanceAfter(stack, 60 * DAY_MINUTES);

      expect(await phone.refreshAccount(US_SELLER_ID)).toMatchObject(usAccountResponse);
    },
  );

  test('deletes an account revoked for 28 days, and no other', async ({ stack, phone }) => {
    await phone.connectSeller(JP_SELLER_ID);
    await stack.control.revokeGrant(JP_SELLER_ID);
    await expect(phone.refreshAccount(JP_SELLER_ID)).rejects.toMatchObject(revocation);
    await runMaintenanceAfter(stack, 27 * DAY_MINUTES);
    expect(await serializeAllDocuments(stack)).toContain(JP_SELLER_ID);

    await runMaintenanceAfter(stack, DAY_MINUTES);

    expect(await serializeAllDocuments(stack)).not.toContain(JP_SELLER_ID);
    expect(await phone.refreshAccount(US_SELLER_ID)).toMatchObject(usAccountResponse);
  });
});

describe('refreshAccount', () => {
  const usAndCanada = [{ id: getStore('US').id }, { id: getStore('CA').id }];

  test('stores a marketplace that the account gained', async ({ stack, phone }) => {
    await stack.control.addRows({ accounts: [{ ...usAccount, marketplaces: ['US', 'CA'] }] });

    await phone.refreshAccount(US_SELLER_ID);

    expect((await phone.resumeSession()).accounts[0].marketplaces).toMatchObject(usAndCanada);
  });

  test('keeps a marketplace that Amazon no longer lists', async ({ stack, phone }) => {
    await stack.control.addRows({ accounts: [{ ...usAccount, marketplaces: ['CA'] }] });

    const { account } = await phone.refreshAccount(US_SELLER_ID);

    expect(account.marketplaces).toMatchObject(usAndCanada);
  });
});
