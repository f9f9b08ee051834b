import { expect } from 'vitest';
import { callAdsApi, createAdsGrant } from '../../backend/src/amazon/ads/adsApi';
import { fetchSellerProfiles } from '../../backend/src/amazon/ads/profiles';
import { createGrant } from '../../dev/simulator/auth/grants';
import { getStore } from '../../dev/simulator/stores';
import {
  CAMPAIGN_SELLER_ID,
  createCampaign,
  createCampaignScenario,
  createCampaigns,
} from '../support/campaigns';
import type { TestStack } from '../support/testStack';
import { test } from './fixtures';

const brandCampaigns = createCampaigns(11, { adProduct: 'SPONSORED_BRANDS', targetBids: ['0.80'] });
const brandIds = brandCampaigns.map(({ id }) => id);
const adProductFilter = { include: ['SPONSORED_BRANDS'] };

const createPauseBody = (ids: string[]) => ({
  campaigns: ids.map((campaignId) => ({ campaignId, state: 'PAUSED' })),
});

async function postToSimulator(stack: TestStack, path: string, json: object, countryCode = 'DE') {
  const campaigns = [
    ...brandCampaigns,
    createCampaign('de'),
    createCampaign('fr', { marketplace: 'FR' }),
  ];
  stack.simulator.loadScenario(createCampaignScenario(campaigns));
  const context = await stack.createContext();
  const { refreshToken } = createGrant(stack.simulator, 'ads', CAMPAIGN_SELLER_ID);
  const connection = {
    context,
    region: 'EU' as const,
    grant: createAdsGrant(context, refreshToken),
  };
  const profiles = await fetchSellerProfiles(connection, CAMPAIGN_SELLER_ID);
  const profile = profiles.find(({ marketplaceId }) => marketplaceId === getStore(countryCode).id);
  return callAdsApi(connection, {
    operationName: path,
    path: `/adsApi/v1/${path}`,
    profileId: profile?.profileId,
    json,
  });
}

test.for([
  ['an oversized page', 'query/campaigns', { adProductFilter, maxResults: 101 }],
  [
    'an oversized filter',
    'query/campaigns',
    { adProductFilter, campaignIdFilter: { include: brandIds } },
  ],
  ['an empty filter', 'query/targets', { adProductFilter, campaignIdFilter: { include: [] } }],
  ['an oversized batch', 'update/campaigns', createPauseBody(brandIds)],
  ['two ad products in one batch', 'update/campaigns', createPauseBody(['1', 'de'])],
])('the simulator answers 400 to %s', async ([, path, json], { stack }) => {
  expect(await postToSimulator(stack, path, json)).toMatchObject({ status: 400 });
});

test.for([
  [0.555, 'FIELD_VALUE_IS_INVALID'],
  [0.09, 'FIELD_VALUE_IS_BELOW_MINIMUM_LIMIT'],
  [39.01, 'FIELD_VALUE_IS_ABOVE_MAXIMUM_LIMIT'],
])('the simulator refuses a bid of %d with %s', async ([bid, code], { stack }) => {
  const { status, text } = await postToSimulator(stack, 'update/targets', {
    targets: [{ targetId: '1-t0', bid: { bid } }],
  });

  expect(status).toBe(207);
  expect(JSON.parse(text)).toMatchObject({
    success: [],
    error: [{ index: 0, errors: [{ code }] }],
  });
});

test('the simulator answers 401 to a write to a view-only profile', async ({ stack }) => {
  const response = await postToSimulator(stack, 'update/campaigns', createPauseBody(['fr']), 'FR');

  expect(response.status).toBe(401);
});
