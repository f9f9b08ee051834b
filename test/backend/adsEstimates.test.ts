import { expect } from 'vitest';
import {
  DE,
  SELLER_ID,
  TODAY,
  YESTERDAY,
  createAdDay,
  createCampaign,
} from '../support/adsScenario';
import { test } from './adsPhone';

const campaigns = [createCampaign('11', 'DE')];

function forceUsageReply(stack, body: object) {
  return stack.control.forceReply({
    path: 'budget/usage',
    status: 207,
    body: JSON.stringify(body),
  });
}

test('the estimate adds all ad products, paused campaigns and spend above the budget', async ({
  ads,
}) => {
  await ads.connect({
    campaigns: [
      ...campaigns,
      createCampaign('21', 'DE', { adProduct: 'SPONSORED_BRANDS', state: 'PAUSED' }),
      createCampaign('31', 'DE', { adProduct: 'SPONSORED_DISPLAY', dailyBudget: '3.00' }),
    ],
    adDays: [
      createAdDay(TODAY, '70.00'),
      createAdDay(TODAY, '4.35', { campaignId: '21' }),
      createAdDay(TODAY, '1.00', { campaignId: '31' }),
    ],
  });

  await ads.syncEstimates();

  expect((await ads.readTotal('today')).spendMinor).toBe(7535);
});

test('more than 100 campaigns, with ids too long for a double, are all counted', async ({
  ads,
}) => {
  const campaignIds = Array.from({ length: 150 }, (_, index) =>
    String(144115188075855873n + BigInt(index)),
  );
  await ads.connect({
    campaigns: campaignIds.map((id) => createCampaign(id, 'DE')),
    adDays: campaignIds.map((campaignId) => createAdDay(TODAY, '0.01', { campaignId })),
  });

  await ads.syncEstimates();

  expect((await ads.readTotal('today')).spendMinor).toBe(150);
});

test('a reading stamped yesterday is not today’s spend', async ({ ads }) => {
  await ads.connect({ adDays: [createAdDay(YESTERDAY, '12.00')] });

  await ads.syncEstimates();

  expect((await ads.readTotal('today')).spendMinor).toBe(0);
});

test('the v3 media type is tried after a 404, and lastUpdatedDate is accepted', async ({
  stack,
  ads,
}) => {
  await ads.connect({ campaigns });
  await forceUsageReply(stack, {
    success: [{ budget: 40, budgetUsagePercent: 27.5, lastUpdatedDate: `${TODAY}T09:41:00Z` }],
  });
  await stack.control.forceReply({ path: 'budget/usage', status: 404, times: 1 });

  await ads.syncEstimates();

  expect((await ads.readTotal('today')).spendMinor).toBe(1100);
});

test('spend is unknown when every campaign’s reading fails', async ({ stack, ads }) => {
  await ads.connect({ campaigns });
  await forceUsageReply(stack, {
    success: [],
    error: [{ index: 0, campaignId: '11', code: 'INTERNAL' }],
  });

  expect(await ads.syncEstimates()).toEqual([{ marketplaceId: DE, errorCode: 'amazon_rejected' }]);
  expect((await ads.readTotal('today')).spendMinor).toBeNull();
});

test('one failing profile does not cost the other its estimate', async ({ stack, phone, ads }) => {
  await ads.connect();
  await stack.control.forceReply({ path: 'budget/usage', status: 400, times: 1 });

  const { estimates, failures } = await phone.callOperation('estimateAdSpend', {
    sellerId: SELLER_ID,
  });

  expect([estimates.length, failures.length]).toEqual([1, 1]);
});

test('spend that budget usage saw stays, as partial, when the report holds only France', async ({
  stack,
  ads,
}) => {
  await ads.connect({ adDays: [createAdDay(TODAY, '3.00', { campaignId: '12' })] });
  await forceUsageReply(stack, {
    success: [{ budget: 40, budgetUsagePercent: 30, usageUpdatedTimestamp: `${TODAY}T09:41:00Z` }],
  });
  await ads.syncEstimates();

  await stack.control.jumpClock(24 * 60);
  await ads.syncReports();

  expect(await ads.readTotal('yesterday')).toMatchObject({
    spendMinor: 1200,
    reportedSpendMinor: 0,
    isPartial: true,
  });
});
