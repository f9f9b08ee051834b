import { expect } from 'vitest';
import { campaignsOperations } from '../../core/contracts/campaigns';
import {
  CAMPAIGN_SELLER_ID,
  createCampaign,
  createCampaignScenario,
  createCampaigns,
} from '../support/campaigns';
import { subscribePhone } from '../support/subscription';
import { TestPhone } from '../support/testPhone';
import { createBidChanges, test } from './campaignFixtures';

const sellerId = CAMPAIGN_SELLER_ID;
const campaign = createCampaign('1');

async function expectEveryOperationRefused(phone: TestPhone, code: string): Promise<void> {
  const request = { sellerId, state: 'paused', campaigns: [createBidChanges(campaign, 55)] };
  for (const name of Object.keys(campaignsOperations))
    await expect(phone.callOperation(name, request), name).rejects.toMatchObject({ code });
}

test('a free user is refused every campaign operation', async ({ stack, phone }) => {
  await stack.control.loadScenario(createCampaignScenario([campaign]));
  await phone.connectSeller(sellerId);
  await phone.connectAds(sellerId);

  await expectEveryOperationRefused(phone, 'subscription_required');
});

test('a subscriber cannot use another phone’s ads consent', async ({ stack, advertiser }) => {
  await advertiser.signIn([campaign]);
  const otherPhone = new TestPhone(stack);
  await otherPhone.connectSeller(sellerId);
  await subscribePhone(stack, otherPhone);

  await expectEveryOperationRefused(otherPhone, 'ads_revoked');
});

test('a revoked ads grant fails the list with ads_revoked', async ({ stack, advertiser }) => {
  await advertiser.signIn([campaign]);
  await stack.control.revokeGrant(sellerId, 'ads');

  await expect(advertiser.fetchListChunk()).rejects.toMatchObject({ code: 'ads_revoked' });
});

test('the list gives state, budget, default bids and limits for each ad product', async ({
  advertiser,
}) => {
  const adGroups = [
    { id: 'a', defaultBid: '0.40' },
    { id: 'b', defaultBid: '4.35' },
  ];
  await advertiser.signIn([
    createCampaign('1', { adGroups }),
    createCampaign('2', { adProduct: 'SPONSORED_BRANDS', state: 'PAUSED' }),
    createCampaign('3', { adProduct: 'SPONSORED_DISPLAY', costType: 'VCPM' }),
    createCampaign('4', { state: 'ARCHIVED' }),
  ]);

  const { list } = await advertiser.fetchListChunk();

  expect(list.campaigns).toMatchObject([
    {
      state: 'enabled',
      budget: { amountMinor: 5000, isDaily: true },
      defaultBids: { minMinor: 40, maxMinor: 435 },
      bidLimits: { minMinor: 2, maxMinor: 100_000 },
    },
    { state: 'paused', defaultBids: null, bidLimits: { minMinor: 10, maxMinor: 3900 } },
    { isPerClick: false, bidLimits: { minMinor: 100, maxMinor: 100_000 } },
    { state: 'archived' },
  ]);
});

test('the list follows every page', async ({ advertiser }) => {
  await advertiser.signIn(createCampaigns(250, { adProduct: 'SPONSORED_DISPLAY' }));

  const { list } = await advertiser.fetchListChunk();

  expect(list.campaigns).toMatchObject(Array(250).fill({ defaultBids: { minMinor: 50 } }));
});

test('one marketplace’s failure leaves the others readable', async ({
  stack,
  phone,
  advertiser,
}) => {
  await advertiser.signIn([campaign, createCampaign('2', { marketplace: 'GB' })]);
  await stack.control.forceReply({ path: 'query/adGroups', status: 400, times: 1 });

  const { chunks } = await phone.streamOperation('streamCampaigns', { sellerId });

  expect(chunks.map(({ errorCode }) => errorCode).sort()).toEqual(['amazon_rejected', undefined]);
});

test('bid limits come from the ads service', async ({ stack, advertiser }) => {
  await advertiser.signIn([createCampaign('1', { marketplace: 'GB' })]);
  const configurations = { UK: { SP: { SELLER: { minBid: 0.3, maxBid: 7 } } } };
  const body = JSON.stringify({ targetingClausesValidationConfigs: configurations });
  await stack.control.forceReply({ path: 'validationConfigurations', status: 200, body });

  const { list } = await advertiser.fetchListChunk('GB');

  expect(list.campaigns[0].bidLimits).toEqual({ minMinor: 30, maxMinor: 700 });
});

test('the ads service accepts the request for Britain’s limits', async ({ stack, advertiser }) => {
  await advertiser.signIn([createCampaign('1', { marketplace: 'GB' })]);

  await advertiser.fetchListChunk('GB');

  expect(await stack.control.listCalls('validationConfigurations')).toMatchObject([
    { status: 200 },
  ]);
});

test('the published limits apply when the ads service gives none', async ({
  stack,
  advertiser,
}) => {
  await advertiser.signIn([
    createCampaign('1', { marketplace: 'GB', adProduct: 'SPONSORED_BRANDS' }),
  ]);
  await stack.control.forceReply({ path: 'validationConfigurations', status: 404 });

  const { list } = await advertiser.fetchListChunk('GB');

  expect(list.campaigns[0].bidLimits).toEqual({ minMinor: 10, maxMinor: 3100 });
});

test('inheriting and negative targets have no bid to change', async ({ advertiser }) => {
  const targets = [
    { id: 'own', bid: '0.80' },
    { id: 'inherits' },
    { id: 'negative', bid: '0.30', negative: true },
  ];
  // Sponsored Display has no negative filter, so the client has to exclude them itself.
  const campaigns = [
    createCampaign('1', {
      adProduct: 'SPONSORED_DISPLAY',
      adGroups: [{ id: 'group', defaultBid: '0.50', targets }],
    }),
  ];
  await advertiser.signIn(campaigns);

  expect(await advertiser.fetchBids(campaigns)).toEqual([
    { entityType: 'adGroups', id: 'group', amountMinor: 50 },
    { entityType: 'targets', id: 'own', amountMinor: 80 },
  ]);
});

test('long numeric ids stay distinct, and a repeated row counts once', async ({
  stack,
  advertiser,
}) => {
  await advertiser.signIn([campaign]);
  const ids = ['144115188075855873', '144115188075855874', '144115188075855874'];
  const rows = ids.map((id) => `{"targetId":${id},"adGroupId":"1-g","bid":{"bid":1}}`);
  await stack.control.forceReply({
    path: 'query/targets',
    status: 200,
    body: `{"targets":[${rows}]}`,
  });

  const bids = await advertiser.fetchBids([campaign]);

  expect(bids.map(({ id }) => id)).toEqual(['1-g', '144115188075855873', '144115188075855874']);
});

test('a page token that repeats ends the read with an error', async ({ stack, advertiser }) => {
  await advertiser.signIn([campaign]);
  const body = '{"targets":[],"nextToken":"same"}';
  await stack.control.forceReply({ path: 'query/targets', status: 200, body });

  await expect(advertiser.fetchBids([campaign])).rejects.toMatchObject({
    code: 'unexpected_response',
  });
});
