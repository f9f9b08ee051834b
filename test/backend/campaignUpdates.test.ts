import { expect } from 'vitest';
import { MAX_CAMPAIGN_COUNT } from '../../core/contracts/campaigns';
import {
  CAMPAIGN_SELLER_ID,
  createCampaign,
  createCampaigns,
  fetchSimulatorBids,
  fetchSimulatorCampaigns,
} from '../support/campaigns';
import type { TestStack } from '../support/testStack';
import { test } from './campaignFixtures';

const campaign = createCampaign('1');

function forceAdGroupReply(stack: TestStack, body: object, times?: number) {
  return stack.control.forceReply({
    path: 'update/adGroups',
    status: 207,
    body: JSON.stringify(body),
    times,
  });
}

test('bids change in all three ad products', async ({ stack, advertiser }) => {
  const campaigns = [
    createCampaign('1', { targetBids: ['0.80'] }),
    createCampaign('2', { adProduct: 'SPONSORED_BRANDS', targetBids: ['0.80'] }),
    createCampaign('3', { adProduct: 'SPONSORED_DISPLAY', marketplace: 'GB' }),
  ];
  await advertiser.signIn(campaigns);

  const results = await advertiser.setBids(campaigns, 435);

  expect(results).toMatchObject(campaigns.map(({ id }) => ({ id, ok: true, reason: null })));
  expect(await fetchSimulatorBids(stack.control)).toEqual([['4.35', '4.35'], ['4.35'], ['4.35']]);
});

test('a bid in yen is sent as whole yen', async ({ stack, advertiser }) => {
  const adGroups = [{ id: 'group', defaultBid: '50' }];
  const campaigns = [createCampaign('1', { marketplace: 'JP', dailyBudget: '5000', adGroups })];
  const accounts = [{ sellerId: CAMPAIGN_SELLER_ID, marketplaces: ['JP'] }];
  await advertiser.signIn(campaigns, { accounts });

  await advertiser.setBids(campaigns, 55);

  expect(await fetchSimulatorBids(stack.control)).toEqual([['55']]);
});

test('a repeated request succeeds without writing again', async ({ stack, advertiser }) => {
  await advertiser.signIn([campaign]);
  await advertiser.setBids([campaign], 55);

  expect(await advertiser.setBids([campaign], 55)).toMatchObject([{ ok: true }]);
  expect(await stack.control.listCalls('/update/')).toHaveLength(1);
});

test('a bid that changed after the review is reported, and its campaign is not written', async ({
  stack,
  advertiser,
}) => {
  const campaigns = createCampaigns(2, { targetBids: ['0.80'] });
  await advertiser.signIn(campaigns);
  await stack.control.addRows({ campaigns: [createCampaign('1', { targetBids: ['0.70'] })] });

  const results = await advertiser.setBids(campaigns, 55);

  expect(results).toMatchObject([{ ok: false, reason: 'changed_elsewhere' }, { ok: true }]);
  expect(await fetchSimulatorBids(stack.control)).toEqual([
    ['0.50', '0.70'],
    ['0.55', '0.55'],
  ]);
});

test('an item error reaches its own campaign, and the successes are kept', async ({
  stack,
  advertiser,
}) => {
  const campaigns = [campaign, createCampaign('2', { dailyBudget: '1.00' }), createCampaign('3')];
  await advertiser.signIn(campaigns);

  expect(await advertiser.setBids(campaigns, 200)).toMatchObject([
    { id: '1', ok: true },
    {
      id: '2',
      ok: false,
      reason: 'refused',
      amazonMessage: 'The bid exceeds the campaign budget.',
    },
    { id: '3', ok: true },
  ]);
  expect(await fetchSimulatorBids(stack.control)).toEqual([['2.00'], ['0.50'], ['2.00']]);
});

test('a campaign changed in part counts the bids that were written', async ({
  stack,
  advertiser,
}) => {
  const campaigns = [createCampaign('1', { targetBids: ['0.80', '0.90'] })];
  await advertiser.signIn(campaigns);
  await stack.control.forceReply({ path: 'update/targets', status: 400 });

  expect(await advertiser.setBids(campaigns, 55)).toMatchObject([
    {
      ok: false,
      reason: 'amazon_rejected',
      bids: { appliedCount: 1, defaultBids: { minMinor: 55, maxMinor: 55 } },
    },
  ]);
});

test('a success entry that holds the old bid is a failure', async ({ stack, advertiser }) => {
  await advertiser.signIn([campaign]);
  const adGroup = { adGroupId: '1-g', bid: { defaultBid: 0.5 } };
  await forceAdGroupReply(stack, { success: [{ index: 0, adGroup }], error: null });

  expect(await advertiser.setBids([campaign], 55)).toMatchObject([
    { ok: false, reason: 'not_applied', bids: { defaultBids: { minMinor: 50, maxMinor: 50 } } },
  ]);
});

test('a success entry that holds the old state is a failure', async ({ stack, advertiser }) => {
  await advertiser.signIn([campaign]);
  const body = '{"success":[{"index":0,"campaign":{"campaignId":"1","state":"ENABLED"}}]}';
  await stack.control.forceReply({ path: 'update/campaigns', status: 207, body });

  expect(await advertiser.setStates([campaign], 'paused')).toMatchObject([
    { ok: false, reason: 'not_applied' },
  ]);
});

test('a partial success that holds the new bid is a success', async ({ stack, advertiser }) => {
  await advertiser.signIn([campaign]);
  const adGroup = { adGroupId: '1-g', bid: { defaultBid: 0.55 } };
  await forceAdGroupReply(stack, {
    partialSuccess: [{ index: 0, adGroup, errors: [{ code: 'OTHER' }] }],
  });

  expect(await advertiser.setBids([campaign], 55)).toMatchObject([{ ok: true }]);
});

test('an item that the reply omits is unconfirmed', async ({ stack, advertiser }) => {
  await advertiser.signIn([campaign]);
  await forceAdGroupReply(stack, { success: [], error: [] });

  expect(await advertiser.setBids([campaign], 55)).toMatchObject([
    { ok: false, reason: 'unconfirmed' },
  ]);
});

test('a throttled item is resent with the same value', async ({ stack, advertiser }) => {
  await advertiser.signIn([campaign]);
  await forceAdGroupReply(
    stack,
    { error: [{ index: 0, errors: [{ code: 'TOO_MANY_REQUESTS' }] }] },
    1,
  );

  expect(await advertiser.setBids([campaign], 55)).toMatchObject([{ ok: true }]);
  expect(await fetchSimulatorBids(stack.control)).toEqual([['0.55']]);
});

test('nothing is written when the current bids cannot be read', async ({ stack, advertiser }) => {
  await advertiser.signIn([campaign]);
  await stack.control.forceReply({ path: 'query/targets', status: 200, body: '<html>' });

  expect(await advertiser.setBids([campaign], 55)).toMatchObject([
    { ok: false, reason: 'unexpected_response' },
  ]);
  expect(await stack.control.listCalls('/update/')).toEqual([]);
});

test('a view-only profile gets no write', async ({ stack, advertiser }) => {
  const campaigns = [createCampaign('1', { marketplace: 'FR' })];
  await advertiser.signIn(campaigns);

  expect(await advertiser.setBids(campaigns, 55)).toMatchObject([{ reason: 'view_only' }]);
  expect(await advertiser.setStates(campaigns, 'paused')).toMatchObject([{ reason: 'view_only' }]);
  expect(await stack.control.listCalls('/update/')).toEqual([]);
});

test('enabling changes a paused campaign and reports an archived one', async ({
  stack,
  advertiser,
}) => {
  const campaigns = [
    createCampaign('1', { state: 'ARCHIVED' }),
    createCampaign('2', { state: 'PAUSED' }),
  ];
  await advertiser.signIn(campaigns);

  expect(await advertiser.setStates(campaigns, 'enabled')).toMatchObject([
    { ok: false, reason: 'refused' },
    { ok: true },
  ]);
  expect(await fetchSimulatorCampaigns(stack.control)).toMatchObject([
    { state: 'ARCHIVED' },
    { state: 'ENABLED' },
  ]);
});

test('25 Sponsored Brands campaigns are paused in batches of ten', async ({
  stack,
  advertiser,
}) => {
  const campaigns = createCampaigns(25, { adProduct: 'SPONSORED_BRANDS' });
  await advertiser.signIn(campaigns);

  await advertiser.setStates(campaigns, 'paused');

  expect(await fetchSimulatorCampaigns(stack.control)).toMatchObject(
    Array(25).fill({ state: 'PAUSED' }),
  );
  expect(await stack.control.listCalls('update/campaigns')).toHaveLength(3);
});

test('150 campaigns with 20 targets each are written in four calls', async ({
  stack,
  advertiser,
}) => {
  const campaigns = createCampaigns(150, { targetBids: Array(20).fill('0.80') });
  await advertiser.signIn(campaigns);

  await advertiser.setBids(campaigns, 55);

  expect((await fetchSimulatorBids(stack.control)).flat()).toEqual(Array(3150).fill('0.55'));
  expect(await stack.control.listCalls('/update/')).toHaveLength(4);
});

test.for([
  ['too many campaigns', createCampaigns(MAX_CAMPAIGN_COUNT + 1), 55],
  ['a repeated campaign', [campaign, campaign], 55],
  ['a bid of zero', [campaign], 0],
  ['a marketplace with no profile', [createCampaign('1', { marketplace: 'GB' })], 55],
])('a request with %s is invalid', async ([, campaigns, newMinor], { advertiser }) => {
  await advertiser.signIn([campaign]);

  await expect(advertiser.setBids(campaigns, newMinor)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});
