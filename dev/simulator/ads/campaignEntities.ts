import type { Campaign } from '../scenario';
import { getStore } from '../stores';

export const AD_PRODUCTS = ['SPONSORED_PRODUCTS', 'SPONSORED_BRANDS', 'SPONSORED_DISPLAY'] as const;

export type AdGroup = Campaign['adGroups'][number];
export type Target = NonNullable<AdGroup['targets']>[number];

export const mapAdProducts = (products: number, brands: number, display: number) => ({
  SPONSORED_PRODUCTS: products,
  SPONSORED_BRANDS: brands,
  SPONSORED_DISPLAY: display,
});

const getCurrencyCode = (campaign: Campaign) => getStore(campaign.marketplace).currency;

export function serializeCampaign(campaign: Campaign) {
  const { id, adProduct, name, state, dailyBudget, costType = 'CPC' } = campaign;
  const monetaryBudget = { value: Number(dailyBudget), currencyCode: getCurrencyCode(campaign) };
  return {
    campaignId: id,
    adProduct,
    name,
    state,
    budgets: [
      {
        budgetType: 'MONETARY',
        recurrenceTimePeriod: campaign.hasLifetimeBudget ? 'LIFETIME' : 'DAILY',
        budgetValue: { monetaryBudgetValue: { monetaryBudget } },
      },
    ],
    costType: adProduct === 'SPONSORED_PRODUCTS' ? undefined : costType,
  };
}

export function serializeAdGroup(campaign: Campaign, { id, defaultBid }: AdGroup) {
  const hasBid = defaultBid !== undefined && campaign.adProduct !== 'SPONSORED_BRANDS';
  return {
    adGroupId: id,
    campaignId: campaign.id,
    adProduct: campaign.adProduct,
    name: `Ad group ${id}`,
    state: campaign.state === 'ARCHIVED' ? 'ARCHIVED' : 'ENABLED',
    bid: hasBid
      ? { defaultBid: Number(defaultBid), currencyCode: getCurrencyCode(campaign) }
      : undefined,
  };
}

export function serializeTarget(campaign: Campaign, adGroup: AdGroup, target: Target) {
  const { id, bid, negative = false } = target;
  return {
    targetId: id,
    campaignId: campaign.id,
    adGroupId: adGroup.id,
    adProduct: campaign.adProduct,
    state: campaign.state === 'ARCHIVED' ? 'ARCHIVED' : 'ENABLED',
    negative,
    targetType: 'KEYWORD',
    targetDetails: { keywordTarget: { keyword: `keyword ${id}`, matchType: 'EXACT' } },
    // A target that inherits its ad group's bid has a currency and no amount.
    bid: {
      bid: bid === undefined ? undefined : Number(bid),
      currencyCode: getCurrencyCode(campaign),
    },
  };
}
