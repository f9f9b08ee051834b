import type { ErrorCode } from '../../../core/errors';
import { getChannels } from '../../stores/accountsStore';
import { SYNC_KEY, queryClient } from '../queryClient';
import { writeCampaignList } from './campaignStorage';
import { streamCampaignOperation } from './streamCampaignOperation';

/** The error of each marketplace that could not be fetched, by channel key. */
type CampaignSyncErrors = Partial<Record<string, ErrorCode>>;

const CAMPAIGN_SYNC_KEY = [SYNC_KEY, 'campaigns'];

export function getCampaignSyncKey(sellerId: string): string[] {
  return [...CAMPAIGN_SYNC_KEY, sellerId];
}

export function refetchCampaigns(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: CAMPAIGN_SYNC_KEY });
}

/**
 * Fetches an account's campaigns into storage. It stores nothing once `signal` is aborted, so an
 * older reply cannot overwrite a newer one or the result of a change.
 */
export async function syncCampaigns(
  sellerId: string,
  signal: AbortSignal,
): Promise<CampaignSyncErrors> {
  const unanswered = new Set(getChannels().filter((channel) => channel.sellerId === sellerId));
  const errorCodes: CampaignSyncErrors = {};
  await streamCampaignOperation('streamCampaigns', { sellerId }, async (chunk) => {
    const channel = [...unanswered].find(
      ({ marketplace }) => marketplace.id === chunk.marketplaceId,
    );
    if (!channel || signal.aborted) return;
    unanswered.delete(channel);
    if (chunk.ok) await writeCampaignList(channel, chunk.list);
    else errorCodes[channel.key] = chunk.errorCode;
  });
  // The remaining marketplaces have no advertising profile.
  if (!signal.aborted)
    await Promise.all([...unanswered].map((channel) => writeCampaignList(channel, null)));
  return errorCodes;
}
