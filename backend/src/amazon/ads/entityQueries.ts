import { z } from 'zod';
import type { AdProduct, CampaignState } from '../../../../core/contracts/campaigns';
import { splitIntoBatches } from '../../../../core/lists';
import { callAdsApi, parseAdsResponse, type AdsConnection } from './adsApi';
import { fetchAllPages } from './fetchAllPages';

export type EntityType = 'campaigns' | 'adGroups' | 'targets';

type EntityLimits = { pageSize: number; campaignFilterSize: number; updateSize: number };

export const ENTITY_LIMITS: Record<AdProduct, Record<EntityType, EntityLimits>> = {
  SPONSORED_PRODUCTS: {
    campaigns: { pageSize: 1000, campaignFilterSize: 1000, updateSize: 1000 },
    adGroups: { pageSize: 1000, campaignFilterSize: 100, updateSize: 1000 },
    targets: { pageSize: 1000, campaignFilterSize: 100, updateSize: 1000 },
  },
  SPONSORED_BRANDS: {
    campaigns: { pageSize: 100, campaignFilterSize: 10, updateSize: 10 },
    adGroups: { pageSize: 100, campaignFilterSize: 100, updateSize: 10 },
    targets: { pageSize: 5000, campaignFilterSize: 100, updateSize: 1000 },
  },
  SPONSORED_DISPLAY: {
    campaigns: { pageSize: 100, campaignFilterSize: 1000, updateSize: 100 },
    adGroups: { pageSize: 100, campaignFilterSize: 100, updateSize: 100 },
    targets: { pageSize: 5000, campaignFilterSize: 100, updateSize: 1000 },
  },
};

type EntityQuery = {
  profileId: string;
  adProduct: AdProduct;
  entityType: EntityType;
  states: readonly CampaignState[];
  /** All of the profile's campaigns when omitted. */
  campaignIds?: string[];
  extraFilters?: object;
};

const pageTokenSchema = z.object({ nextToken: z.string().nullish() });

/** Reads every page. Pages can repeat a row while data changes, so the last copy of an id wins. */
export async function queryEntities<Entity extends { id: string }>(
  connection: AdsConnection,
  { profileId, adProduct, entityType, states, campaignIds, extraFilters }: EntityQuery,
  entitySchema: z.ZodType<Entity>,
): Promise<Entity[]> {
  const { pageSize, campaignFilterSize } = ENTITY_LIMITS[adProduct][entityType];
  const entitiesSchema = z.array(entitySchema).nullish();
  const pageSchema = pageTokenSchema.extend({
    campaigns: entitiesSchema,
    adGroups: entitiesSchema,
    targets: entitiesSchema,
  });
  const operationName = `query ${entityType}`;
  const idBatches = campaignIds ? splitIntoBatches(campaignIds, campaignFilterSize) : [undefined];
  const entitiesById = new Map<string, Entity>();

  for (const idBatch of idBatches) {
    const pages = await fetchAllPages(operationName, async (nextToken) => {
      const response = await callAdsApi(connection, {
        operationName,
        path: `/adsApi/v1/query/${entityType}`,
        profileId,
        json: {
          ...extraFilters,
          adProductFilter: { include: [adProduct] },
          stateFilter: { include: states.map((state) => state.toUpperCase()) },
          campaignIdFilter: idBatch && { include: idBatch },
          maxResults: pageSize,
          nextToken,
        },
      });
      return parseAdsResponse(response, pageSchema);
    });
    const entities = pages.flatMap((page) => page[entityType] ?? []);
    for (const entity of entities) entitiesById.set(entity.id, entity);
  }
  return [...entitiesById.values()];
}
