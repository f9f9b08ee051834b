import type { BidChange, CampaignResult } from '../../core/contracts/campaigns';
import type { ScenarioInput } from '../../dev/simulator/scenario';
import { getStore } from '../../dev/simulator/stores';
import {
  CAMPAIGN_SELLER_ID,
  createCampaignScenario,
  type ScenarioCampaign,
} from '../support/campaigns';
import { subscribePhone } from '../support/subscription';
import type { TestPhone } from '../support/testPhone';
import type { TestStack } from '../support/testStack';
import { test as baseTest } from './fixtures';

const sellerId = CAMPAIGN_SELLER_ID;

function getReference({ id, marketplace, adProduct = 'SPONSORED_PRODUCTS' }: ScenarioCampaign) {
  return { marketplaceId: getStore(marketplace).id, adProduct, id };
}

/** The request item that moves each of the campaign's bids from its scenario value to `newMinor`. */
export function createBidChanges(campaign: ScenarioCampaign, newMinor: number) {
  const createChange = (entityType: BidChange['entityType'], id: string, bid?: string) =>
    bid ? [{ entityType, id, oldMinor: Number(bid.replace('.', '')), newMinor }] : [];
  const bidChanges = (campaign.adGroups ?? []).flatMap(({ id, defaultBid, targets = [] }) => [
    ...createChange('adGroups', id, defaultBid),
    ...targets.flatMap((target) => createChange('targets', target.id, target.bid)),
  ]);
  return { ...getReference(campaign), bidChanges };
}

function createAdvertiser(stack: TestStack, phone: TestPhone) {
  async function sendUpdate(name: string, request: object): Promise<CampaignResult[]> {
    return (await phone.streamOperation(name, { sellerId, ...request })).result.results;
  }

  return {
    /** Loads `campaigns`, signs in, connects ads and subscribes. */
    async signIn(campaigns: ScenarioCampaign[], overrides: ScenarioInput = {}) {
      await stack.control.loadScenario({ ...createCampaignScenario(campaigns), ...overrides });
      await phone.connectSeller(sellerId);
      await phone.connectAds(sellerId);
      await subscribePhone(stack, phone);
    },
    async fetchListChunk(countryCode = 'DE') {
      const { chunks } = await phone.streamOperation('streamCampaigns', { sellerId });
      return chunks.find(({ marketplaceId }) => marketplaceId === getStore(countryCode).id);
    },
    async fetchBids(campaigns: ScenarioCampaign[]) {
      const request = { sellerId, campaigns: campaigns.map(getReference) };
      const { chunks } = await phone.streamOperation('streamCampaignBids', request);
      return chunks.flatMap(({ bids }) => bids);
    },
    setStates: (campaigns: ScenarioCampaign[], state: string) =>
      sendUpdate('updateCampaignStates', { state, campaigns: campaigns.map(getReference) }),
    setBids: (campaigns: ScenarioCampaign[], newMinor: number) =>
      sendUpdate('updateCampaignBids', {
        campaigns: campaigns.map((campaign) => createBidChanges(campaign, newMinor)),
      }),
  };
}

export const test = baseTest.extend<{ advertiser: ReturnType<typeof createAdvertiser> }>({
  advertiser: ({ stack, phone }, provide) => provide(createAdvertiser(stack, phone)),
});
