import type { ChunkOf, RequestOf } from '../../../../core/contracts/operations';
import { splitIntoBatches } from '../../../../core/lists';
import { fetchBids } from '../../amazon/ads/bids';
import { ENTITY_LIMITS } from '../../amazon/ads/entityQueries';
import type { BackendContext } from '../../context';
import type { AccountCaller } from '../accounts/accountAccess';
import { groupCampaigns, requireCampaignAccess, type CampaignGroup } from './campaignAccess';

type SendChunk = (chunk: ChunkOf<'streamCampaignBids'>) => void;

async function streamGroupBids(
  { connection, profile, adProduct, campaigns }: CampaignGroup,
  sendChunk: SendChunk,
): Promise<void> {
  const { campaignFilterSize } = ENTITY_LIMITS[adProduct].targets;
  for (const batch of splitIntoBatches(campaigns, campaignFilterSize)) {
    const campaignIds = batch.map(({ id }) => id);
    const bidsByCampaign = await fetchBids(connection, profile, { adProduct, campaignIds });
    for (const campaign of batch)
      sendChunk({ ...campaign, bids: bidsByCampaign.get(campaign.id) ?? [] });
  }
}

export async function streamCampaignBids(
  context: BackendContext,
  caller: AccountCaller,
  { campaigns }: RequestOf<'streamCampaignBids'>,
  sendChunk: SendChunk,
) {
  const groups = groupCampaigns(await requireCampaignAccess(context, caller), campaigns);
  await Promise.all(groups.map((group) => streamGroupBids(group, sendChunk)));
  return {};
}
