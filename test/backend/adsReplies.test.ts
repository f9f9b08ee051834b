import { expect } from 'vitest';
import { createAdsGrant } from '../../backend/src/amazon/ads/adsApi';
import { fetchSellerProfiles } from '../../backend/src/amazon/ads/profiles';
import {
  createAdsReport,
  iteratePartUrls,
  retrieveAdsReport,
} from '../../backend/src/amazon/ads/reports';
import { fetchTodaySpend } from '../../backend/src/services/ads/todaySpend';
import { createGrant } from '../../dev/simulator/auth/grants';
import {
  DE,
  SELLER_ID,
  TODAY,
  YESTERDAY,
  createAdDay,
  createAdsScenario,
  createCampaign,
} from '../support/adsScenario';
import { test } from './adsPhone';

/** Skips the sign-in, for tests of the Ads API client alone. */
async function openAdsConnection(stack, overrides = {}) {
  stack.simulator.loadScenario(createAdsScenario(overrides));
  const context = { ...(await stack.createContext()), getNowMs: () => stack.simulator.getNowMs() };
  const { refreshToken } = createGrant(stack.simulator, 'ads', SELLER_ID);
  return { context, region: 'EU', grant: createAdsGrant(context, refreshToken) };
}

function forceJsonReply(stack, path: string, body: object) {
  return stack.control.forceReply({ path, status: 200, body: JSON.stringify(body) });
}

function forceReportWarning(stack, warningCode: string) {
  const warnings = [{ field: 'metric.totalCost', warningCodes: [warningCode] }];
  const report = { reportId: 'r1', status: 'COMPLETED', warnings, completedReportParts: [] };
  return forceJsonReply(stack, 'retrieve/reports', { success: [{ report }] });
}

test.for([
  ['DATE_LIMITED', 'incomplete'],
  ['NO_PERMISSION', 'incomplete'],
  ['PENDING_DEPRECATION', 'ready'],
])('a completed report with the warning %s is %s', async ([warningCode, status], { stack }) => {
  const connection = await openAdsConnection(stack);
  await forceReportWarning(stack, warningCode);

  expect(await retrieveAdsReport(connection, 'r1')).toMatchObject({ status });
});

test('a profile without an advertiser account is reported as a failed report', async ({
  stack,
  phone,
  ads,
}) => {
  await ads.connect();
  await forceJsonReply(stack, 'query/advertiserAccounts', { advertiserAccounts: [] });
  await phone.connectAds(SELLER_ID);

  expect(await ads.syncReports()).toMatchObject({ hasFailedReport: true, nextCheckInMs: null });
});

test('an incomplete report leaves its days unknown, and says that it failed', async ({
  stack,
  ads,
}) => {
  await ads.connect({ adDays: [createAdDay(YESTERDAY, '5.00')] });
  await forceReportWarning(stack, 'DATE_LIMITED');

  expect(await ads.syncReports()).toMatchObject({ hasFailedReport: true, nextCheckInMs: null });
  expect((await ads.readTotal('yesterday')).spendMinor).toBeNull();
});

test('a later part downloads after the first URLs have expired', async ({ stack }) => {
  const adDays = Array.from({ length: 2001 }, (_, index) =>
    createAdDay(TODAY, '0.10', { asin: `B${index}` }),
  );
  const connection = await openAdsConnection(stack, { adDays });
  const [{ advertiserAccountId }] = await fetchSellerProfiles(connection, SELLER_ID);
  const range = { start: TODAY, end: TODAY };
  const reportId = await createAdsReport(connection, advertiserAccountId, 'productDays', range);

  const statuses = [];
  for await (const url of iteratePartUrls(connection, reportId)) {
    statuses.push((await fetch(url)).status);
    await stack.control.jumpClock(3);
  }

  expect(statuses).toEqual([200, 200]);
});

test('advertiser accounts that repeat a page token are refused', async ({ stack }) => {
  const connection = await openAdsConnection(stack);
  await forceJsonReply(stack, 'advertiserAccounts', { nextToken: 'same' });

  await expect(fetchSellerProfiles(connection, SELLER_ID)).rejects.toMatchObject({
    code: 'unexpected_response',
  });
});

test('a profile with an unknown time zone takes its marketplace’s', async ({ stack }) => {
  const connection = await openAdsConnection(stack);
  const accountInfo = { marketplaceStringId: DE, id: SELLER_ID, type: 'seller' };
  await forceJsonReply(stack, '/v2/profiles', [
    { profileId: 1, timezone: 'Europe/Atlantis', accountInfo },
  ]);

  expect(await fetchSellerProfiles(connection, SELLER_ID)).toMatchObject([
    { timeZone: 'Europe/Paris' },
  ]);
});

test('the cumulative usage of a lifetime budget is not counted as today’s spend', async ({
  stack,
}) => {
  const connection = await openAdsConnection(stack, {
    campaigns: [
      createCampaign('11', 'DE'),
      createCampaign('21', 'DE', { adProduct: 'SPONSORED_BRANDS', hasLifetimeBudget: true }),
    ],
    adDays: [createAdDay(TODAY, '1.00'), createAdDay('2026-12-01', '30.00', { campaignId: '21' })],
  });
  const [profile] = await fetchSellerProfiles(connection, SELLER_ID);

  expect(await fetchTodaySpend(connection.context, { connection }, profile)).toMatchObject({
    spendMinor: 100,
  });
});
