export const AD_PRODUCTS = ['SPONSORED_PRODUCTS', 'SPONSORED_BRANDS', 'SPONSORED_DISPLAY'] as const;
export const CAMPAIGN_STATES = ['enabled', 'paused', 'archived'] as const;

export type AdProduct = (typeof AD_PRODUCTS)[number];
export type CampaignState = (typeof CAMPAIGN_STATES)[number];

export const campaignsOperations = {};
