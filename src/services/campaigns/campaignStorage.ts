import { z } from 'zod';
import { isOutcomeCurrent, type StoredCampaigns } from '../../../core/campaignItems';
import { campaignOutcomeSchema, type CampaignOutcome } from '../../../core/campaignPlan';
import type { Channel } from '../../../core/channels';
import {
  campaignListSchema,
  type Campaign,
  type CampaignList,
} from '../../../core/contracts/campaigns';
import { getNowMs } from '../deviceServices';
import {
  getStorageKey,
  getStoredQueryOptions,
  updateAccountValues,
  type StoragePath,
} from '../figures/accountStorage';
import { readPagedValue, splitIntoPages } from '../figures/pagedValues';

const getPath = ({ sellerId, marketplace }: Channel): StoragePath => [
  sellerId,
  'campaigns',
  marketplace.id,
];
const getListKey = (channel: Channel) => getStorageKey([...getPath(channel), 'list']);
const getOutcomesKey = (channel: Channel) => getStorageKey([...getPath(channel), 'outcomes']);

async function readOutcomes(channel: Channel): Promise<CampaignOutcome[]> {
  return (await readPagedValue(getOutcomesKey(channel), z.array(campaignOutcomeSchema))) ?? [];
}

async function readStoredCampaigns(channel: Channel): Promise<StoredCampaigns> {
  const [list, outcomes] = await Promise.all([
    readPagedValue(getListKey(channel), campaignListSchema),
    readOutcomes(channel),
  ]);
  return { list, outcomes };
}

export function getCampaignsQueryOptions(channel: Channel) {
  return getStoredQueryOptions(getPath(channel), () => readStoredCampaigns(channel));
}

/** A null `list` removes the stored one. */
export function writeCampaignList(channel: Channel, list: CampaignList | null): Promise<void> {
  return updateAccountValues(getPath(channel), () => splitIntoPages([[getListKey(channel), list]]));
}

function applyOutcome(campaign: Campaign, outcome: CampaignOutcome | undefined): Campaign {
  if (outcome?.result.bids) return { ...campaign, defaultBids: outcome.result.bids.defaultBids };
  if (outcome?.result.ok && outcome.action.type === 'setState')
    return { ...campaign, state: outcome.action.state };
  return campaign;
}

/**
 * Stores `newOutcomes` beside those of other campaigns, and copies their confirmed values into the
 * list, because a read from Amazon may not reflect a write at once.
 */
export function writeOutcomes(channel: Channel, newOutcomes: CampaignOutcome[]): Promise<void> {
  const outcomesById = new Map(newOutcomes.map((outcome) => [outcome.result.id, outcome]));
  return updateAccountValues(getPath(channel), async () => {
    const { list, outcomes } = await readStoredCampaigns(channel);
    const keptOutcomes = outcomes.filter(
      (outcome) => !outcomesById.has(outcome.result.id) && isOutcomeCurrent(outcome, getNowMs()),
    );
    const campaigns = list?.campaigns.map((campaign) =>
      applyOutcome(campaign, outcomesById.get(campaign.id)),
    );
    return splitIntoPages([
      [getListKey(channel), list && { ...list, campaigns }],
      [getOutcomesKey(channel), [...keptOutcomes, ...newOutcomes]],
    ]);
  });
}

export function dismissChannelOutcomes(channel: Channel): Promise<void> {
  return updateAccountValues(getPath(channel), async () => {
    const failures = (await readOutcomes(channel))
      .filter(({ result }) => !result.ok)
      .map((outcome) => ({ ...outcome, isDismissed: true }));
    return splitIntoPages([[getOutcomesKey(channel), failures.length > 0 ? failures : null]]);
  });
}
