import type { ScenarioInput } from '../../dev/simulator/scenario';

export const SELLER_ID = 'A1SELLER';
export const DE = 'A1PA6795UKMFR9';
export const TODAY = '2027-01-07';
export const YESTERDAY = '2027-01-06';

export function createCampaign(id: string, marketplace: string, fields = {}) {
  return { id, marketplace, name: `Campaign ${id}`, dailyBudget: '40.00', ...fields };
}

/** By default, a seller with campaign 11 in Germany and campaign 12 in France. */
export function createAdsScenario(overrides: ScenarioInput = {}): ScenarioInput {
  return {
    now: `${TODAY}T10:00:00Z`,
    accounts: [{ sellerId: SELLER_ID, marketplaces: ['DE', 'FR'] }],
    campaigns: [createCampaign('11', 'DE'), createCampaign('12', 'FR')],
    ...overrides,
  };
}

/** Spend of campaign 11, in Germany. */
export function createAdDay(date: string, spend: string, fields = {}) {
  return { campaignId: '11', date, asin: 'B000000001', spend, ...fields };
}
