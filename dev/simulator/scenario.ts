import { z } from 'zod';
import { STORES } from './stores';

const marketplace = z.enum(STORES.map(({ countryCode }) => countryCode));
const amount = z.string().regex(/^\d+(\.\d+)?$/);
const time = z.iso.datetime({ offset: true });
const count = z.int().nonnegative();
const sellerId = z.string().optional();
const state = z.string().toUpperCase().default('ENABLED');

const accountSchema = z.object({
  sellerId: z.string(),
  marketplaces: z.array(marketplace),
  storeName: z.string().optional(),
  /** Accounts with the same value share one ads login and one global advertiser account. */
  advertiser: z.string().optional(),
  /** Marketplaces whose ads profile the login may view but not edit. */
  viewOnlyAds: z.array(marketplace).optional(),
});

const productSchema = z.object({ asin: z.string(), title: z.string() });

const orderSchema = z.object({
  id: z.string(),
  sellerId,
  marketplace,
  at: time,
  asin: z.string(),
  quantity: count,
  unitPrice: amount,
  status: z.string().toUpperCase().default('SHIPPED'),
  kind: z.enum(['sale', 'replacement', 'multiChannel']).default('sale'),
  fulfilledBy: z.enum(['AMAZON', 'MERCHANT']).default('AMAZON'),
});

const returnSchema = z.object({ orderId: z.string(), at: time, quantity: count });

const healthSchema = z.object({
  sellerId,
  marketplace,
  score: z.number().nullable().default(200),
  status: z.string().default('NORMAL'),
});

const targetSchema = z.object({
  id: z.string(),
  bid: amount.optional(),
  negative: z.boolean().optional(),
});

const campaignSchema = z.object({
  id: z.string(),
  sellerId,
  marketplace,
  name: z.string(),
  dailyBudget: amount,
  /** `dailyBudget` is then the budget of the campaign's whole run. */
  hasLifetimeBudget: z.boolean().optional(),
  state,
  adProduct: z.string().default('SPONSORED_PRODUCTS'),
  costType: z.string().optional(),
  adGroups: z
    .array(
      z.object({
        id: z.string(),
        defaultBid: amount.optional(),
        targets: z.array(targetSchema).optional(),
      }),
    )
    .default([]),
});

const adDaySchema = z.object({
  campaignId: z.string(),
  date: z.iso.date(),
  /** Missing for spend that no product carries. */
  asin: z.string().nullish(),
  spend: amount,
  sales: amount.default('0'),
  orders: count.default(0),
  clicks: count.default(0),
  impressions: count.default(0),
});

export const scenarioSchema = z.object({
  now: time.optional(),
  reportMinutes: z.number().nonnegative().optional(),
  salesLagMinutes: z.number().nonnegative().optional(),
  /** Whether seller consent goes through the Login URI. Amazon has done both. */
  loginUriHop: z.boolean().optional(),
  accounts: z.array(accountSchema).default([]),
  products: z.array(productSchema).default([]),
  orders: z.array(orderSchema).default([]),
  returns: z.array(returnSchema).default([]),
  health: z.array(healthSchema).default([]),
  campaigns: z.array(campaignSchema).default([]),
  adDays: z.array(adDaySchema).default([]),
});

export type ScenarioInput = z.input<typeof scenarioSchema>;
export type Scenario = z.output<typeof scenarioSchema>;

type WithSeller<Row> = Row & { sellerId: string };

export type Account = z.output<typeof accountSchema>;
export type Product = z.output<typeof productSchema>;
export type Order = WithSeller<z.output<typeof orderSchema>> & {
  createdAtMs: number;
  updatedAtMs: number;
};
export type OrderReturn = z.output<typeof returnSchema>;
export type Health = WithSeller<z.output<typeof healthSchema>>;
export type Campaign = WithSeller<z.output<typeof campaignSchema>>;
export type AdDay = z.output<typeof adDaySchema>;
