import Big from 'big.js';
import { z } from 'zod';
import type { AdProduct } from '../../../../core/contracts/campaigns';
import { splitIntoBatches } from '../../../../core/lists';
import { callAdsApi, parseAdsResponse, type AdsConnection } from './adsApi';

const USAGE_BATCH_SIZE = 100;
const MEDIA_TYPE_REFUSAL_STATUSES = [404, 406, 415];
const PATH_PREFIXES: Record<AdProduct, string> = {
  SPONSORED_PRODUCTS: 'sp',
  SPONSORED_BRANDS: 'sb',
  SPONSORED_DISPLAY: 'sd',
};

/** `spend` is in major units and unrounded. */
export type BudgetReading = { spend: Big; updatedAtMs: number };

type UsageRequest = { profileId: string; adProduct: AdProduct; campaignIds: string[] };

const readingSchema = z
  .object({
    budget: z.number().nonnegative(),
    budgetUsagePercent: z.number().nonnegative(),
    usageUpdatedTimestamp: z.string().nullish(),
    // The name that Amazon's guide gives the same field.
    lastUpdatedDate: z.string().nullish(),
  })
  .transform((usage): BudgetReading => ({
    spend: new Big(usage.budget).times(usage.budgetUsagePercent).div(100),
    updatedAtMs: Date.parse(usage.usageUpdatedTimestamp ?? usage.lastUpdatedDate ?? ''),
  }))
  .refine(({ spend, updatedAtMs }) => spend.eq(0) || !Number.isNaN(updatedAtMs));

const usageSchema = z.object({ success: z.array(readingSchema).nullish() });

async function fetchUsageBatch(
  connection: AdsConnection,
  { profileId, adProduct, campaignIds }: UsageRequest,
): Promise<BudgetReading[]> {
  const prefix = PATH_PREFIXES[adProduct];
  const sendRequest = (version: 'v1' | 'v3') =>
    callAdsApi(connection, {
      operationName: 'campaignsBudgetUsage',
      path: `/${prefix}/campaigns/budget/usage`,
      mediaType: `application/vnd.${prefix}campaignbudgetusage.${version}+json`,
      profileId,
      json: { campaignIds },
    });

  let response = await sendRequest('v1');
  if (MEDIA_TYPE_REFUSAL_STATUSES.includes(response.status)) response = await sendRequest('v3');
  return parseAdsResponse(response, usageSchema).success ?? [];
}

/** Campaigns that Amazon lists under `error` have no reading. */
export async function fetchBudgetReadings(
  connection: AdsConnection,
  request: UsageRequest,
): Promise<BudgetReading[]> {
  const readings: BudgetReading[] = [];
  for (const campaignIds of splitIntoBatches(request.campaignIds, USAGE_BATCH_SIZE)) {
    readings.push(...(await fetchUsageBatch(connection, { ...request, campaignIds })));
  }
  return readings;
}
