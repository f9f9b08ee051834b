import {
  planBidChange,
  type BidAction,
  type CampaignItem,
  type ChangePlan,
} from '../../../core/campaignPlan';
import {
  getCampaignKey,
  type Bid,
  type CampaignReference,
} from '../../../core/contracts/campaigns';
import { OperationError } from '../../../core/errors';
import { groupBy } from '../../../core/lists';
import { streamCampaignOperation } from './streamCampaignOperation';

export function getCampaignReference({ campaign }: CampaignItem): CampaignReference {
  return { marketplaceId: campaign.marketplaceId, adProduct: campaign.adProduct, id: campaign.id };
}

async function fetchAccountBids(
  sellerId: string,
  items: CampaignItem[],
  onCampaignRead: () => void,
) {
  const bidsByCampaign = new Map<string, Bid[]>();
  await streamCampaignOperation(
    'streamCampaignBids',
    { sellerId, campaigns: items.map(getCampaignReference) },
    (chunk) => {
      bidsByCampaign.set(getCampaignKey(chunk), chunk.bids);
      onCampaignRead();
    },
  );
  return items.map((item) => {
    const bids = bidsByCampaign.get(getCampaignKey(item.campaign));
    if (!bids)
      throw new OperationError('unexpected_response', 'streamCampaignBids omitted a campaign');
    return { item, bids };
  });
}

/** Plans `action` from the bids that Amazon holds now, never from the stored list. */
export async function fetchBidPlan(
  items: CampaignItem[],
  action: BidAction,
  onCampaignRead: () => void,
): Promise<ChangePlan> {
  const itemsBySellerId = groupBy(items, ({ channel }) => channel.sellerId);
  const accountBids = await Promise.all(
    [...itemsBySellerId].map(([sellerId, accountItems]) =>
      fetchAccountBids(sellerId, accountItems, onCampaignRead),
    ),
  );
  return planBidChange(accountBids.flat(), action);
}
