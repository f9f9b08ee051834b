import { getBidKey, getDefaultBidRange } from '../../../../core/bids';
import {
  createCampaignResult,
  type Bid,
  type BidChange,
  type CampaignFailure,
  type CampaignResult,
} from '../../../../core/contracts/campaigns';
import type { ChunkOf, RequestOf } from '../../../../core/contracts/operations';
import { getErrorCode } from '../../../../core/errors';
import { fetchBids, writeBids } from '../../amazon/ads/bids';
import type { BackendContext } from '../../context';
import { logFailure } from '../../logFailure';
import type { AccountCaller } from '../accounts/accountAccess';
import { groupCampaigns, requireCampaignAccess, type CampaignGroup } from './campaignAccess';

type CampaignChange = RequestOf<'updateCampaignBids'>['campaigns'][number];

type BidComparison = {
  campaign: CampaignChange;
  currentBids: Bid[];
  /** Bids that already have their new value, as after a request whose reply was lost. */
  alreadyAppliedCount: number;
  hasConflict: boolean;
  /** Empty after a conflict, so that the campaign is not left half changed. */
  pendingChanges: BidChange[];
};

function compareWithCurrentBids(campaign: CampaignChange, currentBids: Bid[]): BidComparison {
  const amountsByKey = new Map(currentBids.map((bid) => [getBidKey(bid), bid.amountMinor]));
  const unappliedChanges = campaign.bidChanges.filter(
    (change) => amountsByKey.get(getBidKey(change)) !== change.newMinor,
  );
  const hasConflict = unappliedChanges.some(
    (change) => amountsByKey.get(getBidKey(change)) !== change.oldMinor,
  );
  return {
    campaign,
    currentBids,
    alreadyAppliedCount: campaign.bidChanges.length - unappliedChanges.length,
    hasConflict,
    pendingChanges: hasConflict ? [] : unappliedChanges,
  };
}

function createBidResult(
  { campaign, currentBids, alreadyAppliedCount, hasConflict, pendingChanges }: BidComparison,
  failuresByChange: Map<BidChange, CampaignFailure>,
): CampaignResult {
  const failures = pendingChanges.flatMap((change) => failuresByChange.get(change) ?? []);
  const writtenAmounts = new Map(
    pendingChanges
      .filter((change) => !failuresByChange.has(change))
      .map((change) => [getBidKey(change), change.newMinor]),
  );
  const finalBids = currentBids.map((bid) => ({
    ...bid,
    amountMinor: writtenAmounts.get(getBidKey(bid)) ?? bid.amountMinor,
  }));
  // An unconfirmed write takes precedence, since it may have changed more than is counted.
  const failure = failures.find(({ reason }) => reason === 'unconfirmed') ?? failures[0] ?? null;
  return createCampaignResult(campaign, hasConflict ? { reason: 'changed_elsewhere' } : failure, {
    appliedCount: alreadyAppliedCount + writtenAmounts.size,
    defaultBids: getDefaultBidRange(finalBids),
  });
}

/** Reads every bid of the group before writing any, so that the writes fill Amazon's batches. */
async function updateGroupBids(
  { connection, profile, adProduct, campaigns }: CampaignGroup<CampaignChange>,
  reportProgress: (handledCount: number) => void,
): Promise<CampaignResult[]> {
  const failGroup = (failure: CampaignFailure) =>
    campaigns.map((campaign) => createCampaignResult(campaign, failure));
  if (!profile.isWritable) return failGroup({ reason: 'view_only' });

  let bidsByCampaign: Map<string, Bid[]>;
  try {
    const campaignIds = campaigns.map(({ id }) => id);
    bidsByCampaign = await fetchBids(connection, profile, { adProduct, campaignIds });
  } catch (error) {
    logFailure('fetchBids', error);
    return failGroup({ reason: getErrorCode(error) });
  }

  const comparisons = campaigns.map((campaign) =>
    compareWithCurrentBids(campaign, bidsByCampaign.get(campaign.id) ?? []),
  );
  const bidChanges = comparisons.flatMap(({ pendingChanges }) => pendingChanges);
  const requestedCount = campaigns.flatMap((campaign) => campaign.bidChanges).length;
  reportProgress(requestedCount - bidChanges.length);
  const failures = await writeBids(connection, profile, { adProduct, bidChanges }, reportProgress);
  return comparisons.map((comparison) => createBidResult(comparison, failures));
}

export async function updateCampaignBids(
  context: BackendContext,
  caller: AccountCaller,
  { campaigns }: RequestOf<'updateCampaignBids'>,
  sendChunk: (chunk: ChunkOf<'updateCampaignBids'>) => void,
) {
  const groups = groupCampaigns(await requireCampaignAccess(context, caller), campaigns);
  const groupResults = await Promise.all(
    groups.map((group) => updateGroupBids(group, (handledCount) => sendChunk({ handledCount }))),
  );
  return { results: groupResults.flat() };
}
