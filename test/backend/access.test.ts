import { describe, expect } from 'vitest';
import { createFunctions } from '../../backend/src/createFunctions';
import { OPERATIONS } from '../../core/contracts/operations';
import { SALES_BUCKETS_USD } from '../../core/leaderboard/salesBucket';
import { getStore } from '../../dev/simulator/stores';
import { connectNewPhone, readAllDocuments } from '../support/serverData';
import { subscribePhone } from '../support/subscription';
import { TestPhone } from '../support/testPhone';
import type { TestStack } from '../support/testStack';
import { JP_SELLER_ID, US_SELLER_ID, twoSellers } from '../support/twoSellers';
import { test as baseTest } from './fixtures';

const sellerId = US_SELLER_ID;
const marketplaceId = getStore('US').id;
const period = { start: '2027-01-07', end: '2027-01-07' };
const redemption = { code: 'unknown', codeVerifier: 'v'.repeat(43) };
const score = { periodKey: '2027-01', salesBucketUsd: SALES_BUCKETS_USD[0] };
const report = { source: 'fbaReturns', marketplaceId };
const bidChanges = [{ entityType: 'adGroups', id: '1', oldMinor: 50, newMinor: 55 }];
const campaigns = [{ marketplaceId, adProduct: 'SPONSORED_PRODUCTS', id: '11', bidChanges }];

type CallerName = 'anonymous' | 'otherUser' | 'signedOut';

/** The error that each caller must get, by access level. */
const REFUSALS = {
  /** The request carries its own credential. */
  open: {},
  /** Any Firebase user, for deleting that user's own data. */
  session: { anonymous: 'unauthenticated' },
  /** A holder of any active account. */
  user: { anonymous: 'unauthenticated', signedOut: 'auth_revoked' },
  /** A holder of the account that the request names. */
  account: { anonymous: 'unauthenticated', signedOut: 'auth_revoked', otherUser: 'auth_revoked' },
} satisfies Record<string, Partial<Record<CallerName, string>>>;

/** A new operation needs one line here: its access level and a valid request. */
const OPERATION_ACCESS: Record<string, [keyof typeof REFUSALS, object]> = {
  redeemSellerCode: ['open', redemption],
  resumeSession: ['open', { sealedTokens: ['dev.unknown'] }],
  disconnectAccount: ['open', { sealedToken: 'dev.unknown' }],
  refreshAccount: ['account', { sellerId }],
  signOutOtherPhones: ['account', { sellerId }],
  streamSales: ['account', { sellerId, period, marketplaceIds: [marketplaceId] }],
  getHourlyOrders: ['account', { sellerId, days: [] }],
  redeemAdsCode: ['account', { sellerId, ...redemption }],
  estimateAdSpend: ['account', { sellerId }],
  requestAdReports: ['account', { sellerId, tableName: 'campaigns', marketplaces: [] }],
  collectCampaignReport: ['account', { sellerId, reportId: 'r1' }],
  collectProductReport: ['account', { sellerId, reportId: 'r1', end: null }],
  describeProducts: ['account', { sellerId, marketplaceId, asins: ['B000000001'] }],
  presentPurchase: ['user', { proof: null }],
  registerForAlerts: ['user', { pushToken: 'local-x', localeTag: 'en-US', changedAtMs: 0 }],
  refreshHealth: ['account', { sellerId }],
  requestUnitReports: ['account', { sellerId, requests: [{ report, minRequestedAtMs: 0 }] }],
  collectUnitReport: ['account', { sellerId, report }],
  streamCampaigns: ['account', { sellerId }],
  streamCampaignBids: ['account', { sellerId, campaigns }],
  updateCampaignStates: ['account', { sellerId, campaigns, state: 'paused' }],
  updateCampaignBids: ['account', { sellerId, campaigns }],
  joinLeaderboard: ['user', { ...score, handle: 'Heron' }],
  rankLeaderboard: ['user', score],
  leaveLeaderboard: ['session', {}],
};

/** A new function needs a line here. Only Google can invoke a schedule or an event trigger. */
const FUNCTION_TRIGGERS = {
  api: 'callableTrigger',
  oauth: 'httpsTrigger',
  pollTick: 'scheduleTrigger',
  pollJob: 'eventTrigger',
};

async function createCallers(stack: TestStack): Promise<Record<CallerName, TestPhone>> {
  await stack.control.loadScenario(twoSellers);
  const otherUser = await connectNewPhone(stack, JP_SELLER_ID);
  await subscribePhone(stack, otherUser);
  const signedOut = await connectNewPhone(stack, sellerId);
  const holder = await connectNewPhone(stack, sellerId);
  await holder.connectAds(sellerId);
  await holder.callOperation('signOutOtherPhones', { sellerId });
  // In production an ID token outlives its user. The emulator refuses one, so this issues another.
  const { auth } = await stack.createContext();
  await signedOut.openSession(await auth.createCustomToken(signedOut.userId));
  return { anonymous: new TestPhone(stack), otherUser, signedOut };
}

const test = baseTest.extend<{ callers: Record<CallerName, TestPhone> }>({
  callers: [
    async ({ fileStack }, provide) => provide(await createCallers(fileStack)),
    { scope: 'file' },
  ],
});

test('the table lists every operation', () => {
  expect(Object.keys(OPERATION_ACCESS).sort()).toEqual(Object.keys(OPERATIONS).sort());
});

test('the table lists every function', ({ stack }) => {
  const functions = createFunctions({ secrets: [], createContext: stack.createContext });

  const triggers = Object.entries(functions).map(([name, { __endpoint: endpoint }]) => [
    name,
    Object.keys(endpoint).find((key) => key.endsWith('Trigger')),
  ]);

  expect(Object.fromEntries(triggers)).toEqual(FUNCTION_TRIGGERS);
});

describe.for<CallerName>(['anonymous', 'otherUser', 'signedOut'])('the %s caller', (callerName) => {
  const cases = Object.entries(OPERATION_ACCESS).map(([name, [level, request]]) => ({
    name,
    request,
    expectedCode: REFUSALS[level][callerName],
  }));

  test.for(cases.filter(({ expectedCode }) => expectedCode))(
    'gets $expectedCode from $name',
    async ({ name, request, expectedCode }, { callers }) => {
      await expect(callers[callerName].callOperation(name, request)).rejects.toMatchObject({
        code: expectedCode,
      });
    },
  );

  test('gets no session from the other operations, and cannot change the account', async ({
    stack,
    callers,
  }) => {
    const account = stack.firestore.doc(`accounts/${sellerId}`);
    const readAccountData = async () => [
      (await account.get()).data(),
      await readAllDocuments(account),
    ];
    const previousData = await readAccountData();

    for (const { name, request } of cases.filter(({ expectedCode }) => !expectedCode)) {
      const outcome = await callers[callerName]
        .callOperation(name, { ...request, sellerId })
        .catch((error) => error);
      expect(outcome, name).not.toHaveProperty('customToken');
    }

    expect(await readAccountData()).toEqual(previousData);
  });
});

test('a signed-out phone cannot resume with its sealed token', async ({
  callers: { signedOut },
}) => {
  const sealedTokens = [signedOut.sealedTokens.get(sellerId)];

  await expect(signedOut.callOperation('resumeSession', { sealedTokens })).rejects.toMatchObject({
    code: 'auth_revoked',
  });
});
