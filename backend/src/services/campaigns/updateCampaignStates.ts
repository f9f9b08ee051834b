import {
  createCampaignResult,
  type CampaignResult,
  type WritableState,
} from '../../../../core/contracts/campaigns';
import type { ChunkOf, RequestOf } from '../../../../core/contracts/operations';
import { writeCampaignStates } from '../../amazon/ads/campaigns';
import type { BackendContext } from '../../context';
import type { AccountCaller } from '../accounts/accountAccess';
import { groupCampaigns, requireCampaignAccess, type CampaignGroup } from './campaignAccess';

async function updateGroupStates(
  { connection, profile, adProduct, campaigns }: CampaignGroup,
  state: WritableState,
  reportProgress: (handledCount: number) => void,
): Promise<CampaignResult[]> {
  if (!profile.isWritable)
    return campaigns.map((campaign) => createCampaignResult(campaign, { reason: 'view_only' }));

  const change = { adProduct, campaignIds: campaigns.map(({ id }) => id), state };
  const failures = await writeCampaignStates(connection, profile, change, reportProgress);
  return campaigns.map((campaign, index) =>
    createCampaignResult(campaign, failures[index] ?? null),
  );
}

export async function updateCampaignStates(
  context: BackendContext,
  caller: AccountCaller,
  { campaigns, state }: RequestOf<'updateCampaignStates'>,
  sendChunk: (chunk: ChunkOf<'updateCampaignStates'>) => void,
) {
  const groups = groupCampaigns(await requireCampaignAccess(context, caller), campaigns);
  const groupResults = await Promise.all(
    groups.map((group) =>
      updateGroupStates(group, state, (handledCount) => sendChunk({ handledCount })),
    ),
  );
  return { results: groupResults.flat() };
}
