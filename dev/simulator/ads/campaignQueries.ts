import { Router } from 'express';
import { z } from 'zod';
import type { Campaign } from '../scenario';
import type { Simulator } from '../simulator';
import { authorizeProfileRequest, createAdsApiError, listProfileCampaigns } from './authorization';
import {
  AD_PRODUCTS,
  mapAdProducts,
  serializeAdGroup,
  serializeCampaign,
  serializeTarget,
} from './campaignEntities';
import { parseApiRequest } from './parseApiRequest';

type AdProduct = (typeof AD_PRODUCTS)[number];

type QueryDefinition = {
  maxPageSizes: Record<AdProduct, number>;
  maxFilterSizes: Record<AdProduct, number>;
  listRows: (campaign: Campaign) => { state: string; negative?: boolean }[];
};

const DEFAULT_PAGE_SIZE = 100;

const QUERIES: Record<string, QueryDefinition> = {
  campaigns: {
    maxPageSizes: mapAdProducts(1000, 100, 100),
    maxFilterSizes: mapAdProducts(1000, 10, 1000),
    listRows: (campaign) => [serializeCampaign(campaign)],
  },
  adGroups: {
    maxPageSizes: mapAdProducts(1000, 100, 100),
    maxFilterSizes: mapAdProducts(100, 100, 100),
    listRows: (campaign) => campaign.adGroups.map((adGroup) => serializeAdGroup(campaign, adGroup)),
  },
  targets: {
    maxPageSizes: mapAdProducts(1000, 5000, 5000),
    maxFilterSizes: mapAdProducts(100, 100, 100),
    listRows: (campaign) =>
      campaign.adGroups.flatMap((adGroup) =>
        (adGroup.targets ?? []).map((target) => serializeTarget(campaign, adGroup, target)),
      ),
  },
};

const createFilterSchema = <Value>(valueSchema: z.ZodType<Value>) =>
  z.strictObject({ include: z.array(valueSchema).min(1) }).optional();

const querySchema = z.strictObject({
  adProductFilter: z.strictObject({ include: z.tuple([z.enum(AD_PRODUCTS)]) }),
  stateFilter: createFilterSchema<string>(z.enum(['ENABLED', 'PAUSED', 'ARCHIVED'])),
  campaignIdFilter: createFilterSchema(z.string()),
  negativeFilter: createFilterSchema<boolean | undefined>(z.boolean()),
  maxResults: z.int().positive().default(DEFAULT_PAGE_SIZE),
  nextToken: z
    .string()
    .regex(/^offset-\d+$/)
    .optional(),
});

type Query = z.output<typeof querySchema>;

function findLimitViolation(entityType: string, definition: QueryDefinition, query: Query) {
  const [adProduct] = query.adProductFilter.include;
  if (query.maxResults > definition.maxPageSizes[adProduct])
    return `maxResults must be at most ${definition.maxPageSizes[adProduct]}`;
  if ((query.campaignIdFilter?.include.length ?? 0) > definition.maxFilterSizes[adProduct])
    return `campaignIdFilter must hold at most ${definition.maxFilterSizes[adProduct]} ids`;
  if (query.negativeFilter && (entityType !== 'targets' || adProduct === 'SPONSORED_DISPLAY'))
    return `negativeFilter is not supported for ${adProduct} ${entityType}`;
  return null;
}

export function createCampaignQueries(simulator: Simulator): Router {
  const router = Router();
  for (const [entityType, definition] of Object.entries(QUERIES)) {
    router.post(`/adsApi/v1/query/${entityType}`, (request, response) => {
      const profile = authorizeProfileRequest(simulator, request);
      const query = parseApiRequest(request, querySchema);
      const violation = findLimitViolation(entityType, definition, query);
      if (violation) throw createAdsApiError(400, 'BAD_REQUEST', violation);

      const rows = listProfileCampaigns(simulator, profile)
        .filter(({ adProduct }) => adProduct === query.adProductFilter.include[0])
        .filter(({ id }) => query.campaignIdFilter?.include.includes(id) ?? true)
        .flatMap(definition.listRows)
        .filter(({ state }) => query.stateFilter?.include.includes(state) ?? true)
        .filter(({ negative }) => query.negativeFilter?.include.includes(negative) ?? true);
      const startIndex = Number(query.nextToken?.replace('offset-', '') ?? 0);
      const endIndex = startIndex + query.maxResults;
      response.json({
        [entityType]: rows.slice(startIndex, endIndex),
        nextToken: endIndex < rows.length ? `offset-${endIndex}` : undefined,
      });
    });
  }
  return router;
}
