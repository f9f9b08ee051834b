import { z } from 'zod';
import { getBidKey, getBidRange, scaleBid } from './bids';
import type { Channel } from './channels';
import {
  bidChangeSchema,
  campaignResultSchema,
  writableStateSchema,
  type Bid,
  type BidChange,
  type Campaign,
  type WritableState,
} from './contracts/campaigns';

const campaignActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setState'), state: writableStateSchema }),
  z.object({ type: z.literal('setBid'), amountMinor: z.int() }),
  z.object({ type: z.literal('scaleBid'), percent: z.number() }),
]);

/** What became of the last change that was sent for one campaign. */
export const campaignOutcomeSchema = z.object({
  action: campaignActionSchema,
  submittedAtMs: z.int(),
  /** The values that were sent. Kept only until the change succeeds. */
  bidChanges: z.array(bidChangeSchema),
  result: campaignResultSchema,
  /** A dismissed outcome is not shown, and still keeps a repeat from compounding. */
  isDismissed: z.boolean().optional(),
});

export type CampaignAction = z.infer<typeof campaignActionSchema>;
export type BidAction = Exclude<CampaignAction, { type: 'setState' }>;
export type CampaignOutcome = z.infer<typeof campaignOutcomeSchema>;

export type CampaignItem = {
  key: string;
  channel: Channel;
  campaign: Campaign;
  /** Why the campaign cannot be changed, if it cannot. */
  lockReason: 'archived' | 'viewOnly' | null;
  outcome: CampaignOutcome | undefined;
};

export type PlannedChange = {
  item: CampaignItem;
  bidChanges: BidChange[];
  /** Some bids already have their new value from an unfinished run of the same action. */
  isResumed: boolean;
};

type ExclusionCause =
  | { reason: 'noBids' | 'unchanged' | 'notPerClick' }
  | {
      reason: 'belowMinimum' | 'aboveMaximum' | 'aboveBudget';
      bidMinor: number;
      limitMinor: number;
    };

export type Exclusion = { item: CampaignItem; cause: ExclusionCause };

/** Exactly what the confirmation sheet shows, and what is then sent. */
export type ChangePlan = {
  action: CampaignAction;
  changes: PlannedChange[];
  exclusions: Exclusion[];
};

function findLimitViolation(
  { bidLimits, budget }: Campaign,
  bidChanges: BidChange[],
): ExclusionCause | null {
  const range = getBidRange(bidChanges.map(({ newMinor }) => newMinor));
  if (!range) return null;
  const minLimitMinor = Math.max(1, bidLimits?.minMinor ?? 1);
  if (range.minMinor < minLimitMinor)
    return { reason: 'belowMinimum', bidMinor: range.minMinor, limitMinor: minLimitMinor };
  if (bidLimits && range.maxMinor > bidLimits.maxMinor)
    return { reason: 'aboveMaximum', bidMinor: range.maxMinor, limitMinor: bidLimits.maxMinor };
  if (budget && range.maxMinor > budget.amountMinor)
    return { reason: 'aboveBudget', bidMinor: range.maxMinor, limitMinor: budget.amountMinor };
  return null;
}

/** The values of an unfinished change by the same percentage, by bid key. */
function getUnfinishedChanges(
  { outcome }: CampaignItem,
  action: BidAction,
): Map<string, BidChange> {
  const isSameAction =
    action.type === 'scaleBid' &&
    outcome?.action.type === 'scaleBid' &&
    outcome.action.percent === action.percent;
  return new Map(
    isSameAction ? outcome.bidChanges.map((change) => [getBidKey(change), change]) : [],
  );
}

function planCampaignBids(
  item: CampaignItem,
  bids: Bid[],
  action: BidAction,
): PlannedChange | Exclusion {
  if (action.type === 'setBid' && !item.campaign.isPerClick)
    return { item, cause: { reason: 'notPerClick' } };
  if (bids.length === 0) return { item, cause: { reason: 'noBids' } };

  const unfinishedChanges = getUnfinishedChanges(item, action);
  const bidChanges: BidChange[] = [];
  let isResumed = false;
  for (const { amountMinor: oldMinor, ...reference } of bids) {
    const earlierChange = unfinishedChanges.get(getBidKey(reference));
    if (earlierChange?.newMinor === oldMinor) {
      // The earlier run already wrote this bid, and scaling it again would compound.
      bidChanges.push(earlierChange);
      isResumed = true;
      continue;
    }
    const newMinor =
      action.type === 'setBid' ? action.amountMinor : scaleBid(oldMinor, action.percent);
    if (newMinor !== oldMinor) bidChanges.push({ ...reference, oldMinor, newMinor });
  }

  if (bidChanges.length === 0) return { item, cause: { reason: 'unchanged' } };
  const cause = findLimitViolation(item.campaign, bidChanges);
  return cause ? { item, cause } : { item, bidChanges, isResumed };
}

/** Fixes each bid's absolute new value. One bid outside the limits excludes its whole campaign. */
export function planBidChange(
  campaignBids: { item: CampaignItem; bids: Bid[] }[],
  action: BidAction,
): ChangePlan {
  const entries = campaignBids.map(({ item, bids }) => planCampaignBids(item, bids, action));
  return {
    action,
    changes: entries.filter((entry) => 'bidChanges' in entry),
    exclusions: entries.filter((entry) => 'cause' in entry),
  };
}

/** Includes campaigns listed in that state already, since the stored list can be out of date. */
export function planStateChange(items: CampaignItem[], state: WritableState): ChangePlan {
  return {
    action: { type: 'setState', state },
    changes: items.map((item) => ({ item, bidChanges: [], isResumed: false })),
    exclusions: [],
  };
}

export function listBidChanges({ changes }: ChangePlan): BidChange[] {
  return changes.flatMap(({ bidChanges }) => bidChanges);
}
