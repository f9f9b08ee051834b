import { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import type { Campaign } from '../scenario';
import type { Simulator } from '../simulator';
import { getStore } from '../stores';
import { authorizeProfileRequest, createAdsApiError, listProfileCampaigns } from './authorization';
import { findCampaignLimits } from './bidLimits';
import {
  mapAdProducts,
  serializeAdGroup,
  serializeCampaign,
  serializeTarget,
  type AdGroup,
  type Target,
} from './campaignEntities';
import { parseApiRequest } from './parseApiRequest';

type ItemError = { errors: { code: string; message: string }[] };
type ItemResult = ItemError | { campaign: object } | { adGroup: object } | { target: object };

type UpdateDefinition<Value> = {
  entityType: string;
  maxBatchSizes: Record<string, number>;
  itemSchema: z.ZodType<{ id: string; value: Value }>;
  listEntities: (campaign: Campaign) => { id: string; applyValue: (value: Value) => ItemResult }[];
};

const createItemError = (code: string, message: string): ItemError => ({
  errors: [{ code, message }],
});

function formatBid({ marketplace }: Campaign, bid: number): string {
  return bid.toFixed(getStore(marketplace).fractionDigits);
}

function validateBid(campaign: Campaign, bid: number): ItemError | null {
  const { min = 0.01, max = Infinity } = findCampaignLimits(campaign);
  if (Number(formatBid(campaign, bid)) !== bid)
    return createItemError('FIELD_VALUE_IS_INVALID', 'The bid has too many decimal places.');
  if (bid < min)
    return createItemError('FIELD_VALUE_IS_BELOW_MINIMUM_LIMIT', `The minimum bid is ${min}.`);
  if (bid > max)
    return createItemError('FIELD_VALUE_IS_ABOVE_MAXIMUM_LIMIT', `The maximum bid is ${max}.`);
  if (bid > Number(campaign.dailyBudget))
    return createItemError('FIELD_VALUE_IS_OUT_OF_RANGE', 'The bid exceeds the campaign budget.');
  return null;
}

function applyState(campaign: Campaign, state: string): ItemResult {
  campaign.state = state;
  return { campaign: serializeCampaign(campaign) };
}

function applyDefaultBid(campaign: Campaign, adGroup: AdGroup, bid: number): ItemResult {
  if (campaign.adProduct === 'SPONSORED_BRANDS')
    return createItemError('FIELD_VALUE_IS_INVALID', 'This ad group takes no default bid.');
  const error = validateBid(campaign, bid);
  if (error) return error;
  adGroup.defaultBid = formatBid(campaign, bid);
  return { adGroup: serializeAdGroup(campaign, adGroup) };
}

function applyTargetBid(
  campaign: Campaign,
  adGroup: AdGroup,
  target: Target,
  bid: number,
): ItemResult {
  if (target.negative)
    return createItemError('FIELD_VALUE_IS_INVALID', 'A negative target takes no bid.');
  const error = validateBid(campaign, bid);
  if (error) return error;
  target.bid = formatBid(campaign, bid);
  return { target: serializeTarget(campaign, adGroup, target) };
}

const CAMPAIGN_UPDATE: UpdateDefinition<string> = {
  entityType: 'campaigns',
  maxBatchSizes: mapAdProducts(1000, 10, 100),
  itemSchema: z
    .strictObject({ campaignId: z.string(), state: z.enum(['ENABLED', 'PAUSED']) })
    .transform(({ campaignId, state }) => ({ id: campaignId, value: state })),
  listEntities: (campaign) => [
    { id: campaign.id, applyValue: (state) => applyState(campaign, state) },
  ],
};

const AD_GROUP_UPDATE: UpdateDefinition<number> = {
  entityType: 'adGroups',
  maxBatchSizes: mapAdProducts(1000, 10, 100),
  itemSchema: z
    .strictObject({ adGroupId: z.string(), bid: z.strictObject({ defaultBid: z.number() }) })
    .transform(({ adGroupId, bid }) => ({ id: adGroupId, value: bid.defaultBid })),
  listEntities: (campaign) =>
    campaign.adGroups.map((adGroup) => ({
      id: adGroup.id,
      applyValue: (bid) => applyDefaultBid(campaign, adGroup, bid),
    })),
};

const TARGET_UPDATE: UpdateDefinition<number> = {
  entityType: 'targets',
  maxBatchSizes: mapAdProducts(1000, 1000, 1000),
  itemSchema: z
    .strictObject({ targetId: z.string(), bid: z.strictObject({ bid: z.number() }) })
    .transform(({ targetId, bid }) => ({ id: targetId, value: bid.bid })),
  listEntities: (campaign) =>
    campaign.adGroups.flatMap((adGroup) =>
      (adGroup.targets ?? []).map((target) => ({
        id: target.id,
        applyValue: (bid: number) => applyTargetBid(campaign, adGroup, target, bid),
      })),
    ),
};

function createUpdateHandler<Value>(
  simulator: Simulator,
  { entityType, maxBatchSizes, itemSchema, listEntities }: UpdateDefinition<Value>,
): RequestHandler {
  const bodySchema = z.strictObject({ [entityType]: z.array(itemSchema).min(1) });
  return (request, response) => {
    const profile = authorizeProfileRequest(simulator, request);
    if (!profile.isWritable)
      throw createAdsApiError(401, 'UNAUTHORIZED', 'Not authorized to edit this profile');
    const items = parseApiRequest(request, bodySchema)[entityType] ?? [];
    const entitiesById = new Map(
      listProfileCampaigns(simulator, profile).flatMap((campaign) =>
        listEntities(campaign).map((entity) => [entity.id, { ...entity, campaign }] as const),
      ),
    );

    const [adProduct = 'SPONSORED_PRODUCTS', ...otherAdProducts] = new Set(
      items.flatMap(({ id }) => entitiesById.get(id)?.campaign.adProduct ?? []),
    );
    if (otherAdProducts.length > 0)
      throw createAdsApiError(400, 'BAD_REQUEST', 'A request must hold one ad product');
    if (items.length > (maxBatchSizes[adProduct] ?? 0))
      throw createAdsApiError(400, 'BAD_REQUEST', `Too many ${entityType} for ${adProduct}`);

    const seenIds = new Set<string>();
    function applyItem(id: string, value: Value): ItemResult {
      const entity = entitiesById.get(id);
      if (!entity) return createItemError('RESOURCE_ID_NOT_FOUND', `Id ${id} was not found.`);
      if (seenIds.has(id))
        return createItemError('DUPLICATE_RESOURCE_ID_FOUND', `Id ${id} is repeated.`);
      seenIds.add(id);
      if (entity.campaign.state !== 'ARCHIVED') return entity.applyValue(value);
      const subject = entityType === 'campaigns' ? 'RESOURCE' : 'PARENT';
      return createItemError(`ARCHIVED_${subject}_CANNOT_EDIT`, 'The campaign is archived.');
    }

    const entries = items.map(({ id, value }, index) => ({ index, ...applyItem(id, value) }));
    response.status(207).json({
      success: entries.filter((entry) => !('errors' in entry)),
      error: entries.filter((entry) => 'errors' in entry),
    });
  };
}

export function createCampaignUpdates(simulator: Simulator): Router {
  return Router()
    .post('/adsApi/v1/update/campaigns', createUpdateHandler(simulator, CAMPAIGN_UPDATE))
    .post('/adsApi/v1/update/adGroups', createUpdateHandler(simulator, AD_GROUP_UPDATE))
    .post('/adsApi/v1/update/targets', createUpdateHandler(simulator, TARGET_UPDATE));
}
