import type { CampaignAction, CampaignItem, CampaignOutcome } from './campaignPlan';
import type { Channel } from './channels';
import type { Campaign, CampaignList } from './contracts/campaigns';
import { DAY_MS } from './time';

const OUTCOME_LIFETIME_MS = DAY_MS;

export type StoredCampaigns = { list: CampaignList | null; outcomes: CampaignOutcome[] };
type ChannelCampaigns = StoredCampaigns & { channel: Channel };

export type ChangeSummary = {
  action: CampaignAction;
  successCount: number;
  failedItems: CampaignItem[];
};

export function isOutcomeCurrent({ submittedAtMs }: CampaignOutcome, nowMs: number): boolean {
  return nowMs - submittedAtMs < OUTCOME_LIFETIME_MS;
}

function getLockReason(campaign: Campaign, list: CampaignList): CampaignItem['lockReason'] {
  if (campaign.state === 'archived') return 'archived';
  return list.isWritable ? null : 'viewOnly';
}

/** In the order of the channels and their lists, with archived campaigns last. */
export function listCampaignItems(
  channelCampaigns: ChannelCampaigns[],
  nowMs: number,
): CampaignItem[] {
  const items = channelCampaigns.flatMap(({ channel, list, outcomes }) => {
    if (!list) return [];
    const outcomesById = new Map(
      outcomes
        .filter((outcome) => isOutcomeCurrent(outcome, nowMs))
        .map((outcome) => [outcome.result.id, outcome]),
    );
    return list.campaigns.map((campaign) => ({
      key: `${channel.key}:${campaign.id}`,
      channel,
      campaign,
      lockReason: getLockReason(campaign, list),
      outcome: outcomesById.get(campaign.id),
    }));
  });
  return [
    ...items.filter(({ lockReason }) => lockReason !== 'archived'),
    ...items.filter(({ lockReason }) => lockReason === 'archived'),
  ];
}

/** Keeps the campaigns whose name contains every word of `searchText`. */
export function searchCampaignItems(items: CampaignItem[], searchText: string): CampaignItem[] {
  const words = searchText.toLowerCase().split(/\s+/).filter(Boolean);
  return items.filter(({ campaign }) =>
    words.every((word) => campaign.name.toLowerCase().includes(word)),
  );
}

export function getVisibleOutcome({ outcome }: CampaignItem): CampaignOutcome | undefined {
  return outcome?.isDismissed ? undefined : outcome;
}

export function isUnfinished(item: CampaignItem): boolean {
  return getVisibleOutcome(item)?.result.ok === false;
}

export function summarizeLastChange(items: CampaignItem[]): ChangeSummary | null {
  const outcomes = items.flatMap((item) => getVisibleOutcome(item) ?? []);
  if (outcomes.length === 0) return null;
  const { action, submittedAtMs } = outcomes.reduce((latest, outcome) =>
    outcome.submittedAtMs > latest.submittedAtMs ? outcome : latest,
  );
  const changedItems = items.filter(({ outcome }) => outcome?.submittedAtMs === submittedAtMs);
  const failedItems = changedItems.filter(isUnfinished);
  return { action, successCount: changedItems.length - failedItems.length, failedItems };
}
