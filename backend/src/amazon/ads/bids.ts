import { z } from 'zod';
import type {
  AdProduct,
  Bid,
  BidChange,
  CampaignFailure,
} from '../../../../core/contracts/campaigns';
import { getMarketplace } from '../../../../core/marketplaces';
import { convertToMajor, convertToMinor } from '../../../../core/money';
import { adsIdSchema, type AdsConnection } from './adsApi';
import { queryEntities } from './entityQueries';
import { updateEntities, type EntityUpdate } from './entityUpdates';
import type { AdsProfile } from './profiles';

const EDITABLE_STATES = ['enabled', 'paused'] as const;

type BidFilter = { adProduct: AdProduct; campaignIds?: string[] };
type BidOwner = z.infer<typeof adGroupSchema | typeof targetSchema>;

const adGroupSchema = z
  .object({
    adGroupId: adsIdSchema,
    campaignId: adsIdSchema.nullish(),
    bid: z.object({ defaultBid: z.number().nullish() }).nullish(),
  })
  .transform(({ adGroupId, campaignId, bid }) => ({
    entityType: 'adGroups' as const,
    id: adGroupId,
    campaignId,
    amount: bid?.defaultBid,
  }));

const targetSchema = z
  .object({
    targetId: adsIdSchema,
    campaignId: adsIdSchema.nullish(),
    adGroupId: adsIdSchema.nullish(),
    negative: z.boolean().nullish(),
    bid: z.object({ bid: z.number().nullish() }).nullish(),
  })
  .transform(({ targetId, bid, ...target }) => ({
    ...target,
    entityType: 'targets' as const,
    id: targetId,
    amount: bid?.bid,
  }));

function queryAdGroups(connection: AdsConnection, { profileId }: AdsProfile, filter: BidFilter) {
  return queryEntities(
    connection,
    { ...filter, profileId, entityType: 'adGroups', states: EDITABLE_STATES },
    adGroupSchema,
  );
}

function queryTargets(connection: AdsConnection, { profileId }: AdsProfile, filter: BidFilter) {
  // Sponsored Display has no negativeFilter.
  const extraFilters =
    filter.adProduct === 'SPONSORED_DISPLAY' ? {} : { negativeFilter: { include: [false] } };
  return queryEntities(
    connection,
    { ...filter, profileId, entityType: 'targets', states: EDITABLE_STATES, extraFilters },
    targetSchema,
  );
}

/** Leaves out targets without an amount, since writing a bid would end their inheritance. */
function groupBidsByCampaign(owners: BidOwner[], profile: AdsProfile): Map<string, Bid[]> {
  const { currency } = getMarketplace(profile.marketplaceId);
  const bidsByCampaign = new Map<string, Bid[]>();
  for (const { entityType, id, campaignId, amount } of owners) {
    if (!campaignId || !amount) continue;
    const bids = bidsByCampaign.get(campaignId) ?? [];
    bids.push({ entityType, id, amountMinor: convertToMinor(amount, currency) });
    bidsByCampaign.set(campaignId, bids);
  }
  return bidsByCampaign;
}

/** The ad groups' default bids in all campaigns of `adProduct`, by campaign id. */
export async function fetchDefaultBids(
  connection: AdsConnection,
  profile: AdsProfile,
  adProduct: AdProduct,
): Promise<Map<string, Bid[]>> {
  if (adProduct === 'SPONSORED_BRANDS') return new Map();
  return groupBidsByCampaign(await queryAdGroups(connection, profile, { adProduct }), profile);
}

/** Every default bid and explicit target bid that can be edited, by campaign id. */
export async function fetchBids(
  connection: AdsConnection,
  profile: AdsProfile,
  filter: Required<BidFilter>,
): Promise<Map<string, Bid[]>> {
  const [adGroups, targets] = await Promise.all([
    queryAdGroups(connection, profile, filter),
    queryTargets(connection, profile, filter),
  ]);
  const campaignIdsByAdGroup = new Map(adGroups.map(({ id, campaignId }) => [id, campaignId]));
  // A target of an archived ad group gets no campaign id here, which excludes it.
  const positiveTargets = targets
    .filter(({ negative }) => !negative)
    .map((target) => ({
      ...target,
      campaignId: target.adGroupId ? campaignIdsByAdGroup.get(target.adGroupId) : target.campaignId,
    }));
  return groupBidsByCampaign([...adGroups, ...positiveTargets], profile);
}

function createBidUpdate(
  { entityType, id, newMinor }: BidChange,
  profile: AdsProfile,
): EntityUpdate {
  const amount = convertToMajor(newMinor, getMarketplace(profile.marketplaceId).currency);
  const isAdGroup = entityType === 'adGroups';
  return {
    item: isAdGroup
      ? { adGroupId: id, bid: { defaultBid: amount } }
      : { targetId: id, bid: { bid: amount } },
    isApplied(entity) {
      const { data } = (isAdGroup ? adGroupSchema : targetSchema).safeParse(entity);
      return data?.id === id && data.amount === amount;
    },
  };
}

/** Returns the failure of each change that Amazon did not confirm. */
export async function writeBids(
  connection: AdsConnection,
  profile: AdsProfile,
  { adProduct, bidChanges }: { adProduct: AdProduct; bidChanges: BidChange[] },
  onBatchHandled: (handledCount: number) => void,
): Promise<Map<BidChange, CampaignFailure>> {
  const failuresByChange = new Map<BidChange, CampaignFailure>();
  for (const entityType of ['adGroups', 'targets'] as const) {
    const changes = bidChanges.filter((change) => change.entityType === entityType);
    const failures = await updateEntities(
      connection,
      { profileId: profile.profileId, adProduct, entityType },
      changes.map((change) => createBidUpdate(change, profile)),
      onBatchHandled,
    );
    changes.forEach((change, index) => {
      const failure = failures[index];
      if (failure) failuresByChange.set(change, failure);
    });
  }
  return failuresByChange;
}
