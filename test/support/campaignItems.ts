import type { CampaignItem } from '../../core/campaignPlan';
import type { Campaign } from '../../core/contracts/campaigns';
import { getMarketplace } from '../../core/marketplaces';

const marketplace = getMarketplace('A1PA6795UKMFR9');

/** An editable German campaign with a budget of 50.00 and bid limits of 0.02 to 39.00. */
export function createCampaignItem(fields: Partial<Campaign> = {}): CampaignItem {
  const campaign: Campaign = {
    marketplaceId: marketplace.id,
    adProduct: 'SPONSORED_PRODUCTS',
    id: '1',
    name: 'Kitchen',
    state: 'enabled',
    budget: { amountMinor: 5000, isDaily: true },
    isPerClick: true,
    defaultBids: { minMinor: 50, maxMinor: 50 },
    bidLimits: { minMinor: 2, maxMinor: 3900 },
    ...fields,
  };
  const channel = {
    key: `A1:${marketplace.id}`,
    sellerId: 'A1',
    storeName: 'Store',
    marketplace,
    zoneOffsets: [],
    today: '2027-01-07',
    sharesMarketplace: false,
  };
  return {
    key: `${channel.key}:${campaign.id}`,
    channel,
    campaign,
    lockReason: null,
    outcome: undefined,
  };
}
