import { z } from 'zod';
import {
  AD_PRODUCTS,
  CAMPAIGN_STATES,
  type AdProduct,
  type CampaignFailure,
  type CampaignState,
  type WritableState,
} from '../../../../core/contracts/campaigns';
import { getMarketplace } from '../../../../core/marketplaces';
import { convertToMinor } from '../../../../core/money';
import { adsIdSchema, type AdsConnection } from './adsApi';
import { queryEntities } from './entityQueries';
import { updateEntities } from './entityUpdates';
import type { AdsProfile } from './profiles';

export type AdsCampaign = {
  id: string;
  adProduct: AdProduct;
  name: string;
  state: CampaignState;
  /** `recurrence` is Amazon's open enum, such as `DAILY` or `LIFETIME`. */
  budget: { amountMinor: number; recurrence: string } | null;
  /** Amazon's open enum, such as `CPC` or `VCPM`. */
  costType: string;
};

const budgetSchema = z.object({
  recurrenceTimePeriod: z.string().nullish(),
  budgetValue: z.object({
    monetaryBudgetValue: z.object({ monetaryBudget: z.object({ value: z.number() }) }),
  }),
});

const campaignSchema = z
  .object({
    campaignId: adsIdSchema,
    name: z.string().nullish(),
    state: z.string(),
    budgets: z.array(budgetSchema.nullable().catch(null)).nullish(),
    costType: z.string().nullish(),
  })
  .transform(({ campaignId, ...campaign }) => ({ id: campaignId, ...campaign }));

async function queryCampaigns(
  connection: AdsConnection,
  { profileId, marketplaceId }: AdsProfile,
  filter: { adProduct: AdProduct; states: readonly CampaignState[] },
): Promise<AdsCampaign[]> {
  const { currency } = getMarketplace(marketplaceId);
  const campaigns = await queryEntities(
    connection,
    { ...filter, profileId, entityType: 'campaigns' },
    campaignSchema,
  );

  return campaigns.flatMap(({ id, name, state: stateText, budgets, costType }) => {
    const state = CAMPAIGN_STATES.find((candidate) => candidate === stateText.toLowerCase());
    if (!state) return [];
    const budget = budgets?.find((candidate) => candidate !== null);
    return {
      id,
      adProduct: filter.adProduct,
      name: name ?? id,
      state,
      budget: budget
        ? {
            amountMinor: convertToMinor(
              budget.budgetValue.monetaryBudgetValue.monetaryBudget.value,
              currency,
            ),
            recurrence: budget.recurrenceTimePeriod ?? 'DAILY',
          }
        : null,
      // Sponsored Products campaigns carry no cost type, since they always pay per click.
      costType: costType ?? 'CPC',
    };
  });
}

/** Reads the profile's campaigns of all three ad products. */
export async function listCampaigns(
  connection: AdsConnection,
  profile: AdsProfile,
  states: readonly CampaignState[] = CAMPAIGN_STATES,
): Promise<AdsCampaign[]> {
  const campaignLists = await Promise.all(
    AD_PRODUCTS.map((adProduct) => queryCampaigns(connection, profile, { adProduct, states })),
  );
  return campaignLists.flat();
}

/** Returns one failure per campaign id, in order, with null for each confirmed write. */
export function writeCampaignStates(
  connection: AdsConnection,
  { profileId }: AdsProfile,
  change: { adProduct: AdProduct; campaignIds: string[]; state: WritableState },
  onBatchHandled: (handledCount: number) => void,
): Promise<(CampaignFailure | null)[]> {
  const state = change.state.toUpperCase();
  const updates = change.campaignIds.map((campaignId) => ({
    item: { campaignId, state },
    isApplied(entity: unknown) {
      const { data } = campaignSchema.safeParse(entity);
      return data?.id === campaignId && data.state === state;
    },
  }));
  return updateEntities(
    connection,
    { profileId, adProduct: change.adProduct, entityType: 'campaigns' },
    updates,
    onBatchHandled,
  );
}
