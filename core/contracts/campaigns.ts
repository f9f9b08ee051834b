import { z } from 'zod';
import { ERROR_CODES } from '../errors';
import {
  accountRequestSchema,
  countSchema,
  emptySchema,
  errorCodeSchema,
  marketplaceIdSchema,
} from './primitives';

export const AD_PRODUCTS = ['SPONSORED_PRODUCTS', 'SPONSORED_BRANDS', 'SPONSORED_DISPLAY'] as const;
export const CAMPAIGN_STATES = ['enabled', 'paused', 'archived'] as const;

/** The size limits of one bulk change, which has to finish within the function's timeout. */
export const MAX_CAMPAIGN_COUNT = 1000;
export const MAX_BID_COUNT = 50_000;

const CAMPAIGN_FAILURE_REASONS = [
  /** A bid has neither its reviewed old value nor its new one, so nothing was written. */
  'changed_elsewhere',
  /** The caller's ads login may not edit the campaign's profile. */
  'view_only',
  /** Amazon returned an error for an item. */
  'refused',
  /** Amazon reported success, and returned a value other than the one sent. */
  'not_applied',
  /** The write was sent, and no readable answer came back. */
  'unconfirmed',
] as const;

export type AdProduct = (typeof AD_PRODUCTS)[number];
export type CampaignState = (typeof CAMPAIGN_STATES)[number];

const entityIdSchema = z.string().min(1).max(64);
const bidRangeSchema = z.object({ minMinor: countSchema, maxMinor: countSchema });
export const writableStateSchema = z.enum(['enabled', 'paused']);

/** Campaign ids are unique only within one marketplace's profile. */
const campaignReferenceSchema = z.object({
  marketplaceId: marketplaceIdSchema,
  adProduct: z.enum(AD_PRODUCTS),
  id: entityIdSchema,
});

const campaignSchema = campaignReferenceSchema.extend({
  name: z.string(),
  state: z.enum(CAMPAIGN_STATES),
  budget: z.object({ amountMinor: countSchema, isDaily: z.boolean() }).nullable(),
  /** False where a bid buys 1,000 views. */
  isPerClick: z.boolean(),
  /** Null when no ad group has a default bid, as in Sponsored Brands. */
  defaultBids: bidRangeSchema.nullable(),
  /** Null when Amazon publishes none for this kind of campaign. */
  bidLimits: bidRangeSchema.nullable(),
});

export const campaignListSchema = z.object({
  fetchedAtMs: z.int(),
  isWritable: z.boolean(),
  /** Ordered by name. */
  campaigns: z.array(campaignSchema),
});

/** An ad group's default bid, or a keyword's or target's own bid. */
const bidReferenceSchema = z.object({
  entityType: z.enum(['adGroups', 'targets']),
  id: entityIdSchema,
});
const bidSchema = bidReferenceSchema.extend({ amountMinor: countSchema });
export const bidChangeSchema = bidReferenceSchema.extend({
  oldMinor: countSchema,
  newMinor: z.int().positive(),
});

export const campaignResultSchema = z.object({
  marketplaceId: marketplaceIdSchema,
  id: entityIdSchema,
  ok: z.boolean(),
  reason: z.enum([...CAMPAIGN_FAILURE_REASONS, ...ERROR_CODES]).nullable(),
  amazonMessage: z.string().nullable(),
  /** The campaign's bids after a bid change. Null when they were not read. */
  bids: z
    .object({
      /** The reviewed bids that now have their new value. */
      appliedCount: countSchema,
      defaultBids: bidRangeSchema.nullable(),
    })
    .nullable(),
});

export type BidRange = z.infer<typeof bidRangeSchema>;
export type WritableState = z.infer<typeof writableStateSchema>;
export type CampaignReference = z.infer<typeof campaignReferenceSchema>;
export type Campaign = z.infer<typeof campaignSchema>;
export type CampaignList = z.infer<typeof campaignListSchema>;
export type BidReference = z.infer<typeof bidReferenceSchema>;
export type Bid = z.infer<typeof bidSchema>;
export type BidChange = z.infer<typeof bidChangeSchema>;
export type CampaignResult = z.infer<typeof campaignResultSchema>;
export type CampaignFailure = {
  reason: NonNullable<CampaignResult['reason']>;
  amazonMessage?: string | null;
};

type CampaignIdentity = Pick<CampaignReference, 'marketplaceId' | 'id'>;

/** Unique within one seller account. */
export function getCampaignKey({ marketplaceId, id }: CampaignIdentity): string {
  return `${marketplaceId}:${id}`;
}

/** A null `failure` gives a success. */
export function createCampaignResult(
  { marketplaceId, id }: CampaignIdentity,
  failure: CampaignFailure | null,
  bids: CampaignResult['bids'] = null,
): CampaignResult {
  const { reason = null, amazonMessage = null } = failure ?? {};
  return { marketplaceId, id, ok: failure === null, reason, amazonMessage, bids };
}

function createSelectionSchema<Item extends CampaignReference>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema)
    .min(1)
    .max(MAX_CAMPAIGN_COUNT)
    .refine(
      (items) => new Set(items.map(getCampaignKey)).size === items.length,
      'campaigns must be distinct',
    );
}

const bidChangesSchema = createSelectionSchema(
  campaignReferenceSchema.extend({ bidChanges: z.array(bidChangeSchema).min(1) }),
).refine(
  (campaigns) => campaigns.flatMap(({ bidChanges }) => bidChanges).length <= MAX_BID_COUNT,
  `campaigns must hold at most ${MAX_BID_COUNT} bid changes`,
);

const updateContract = {
  /** The states or bids that were handled since the previous chunk. */
  chunk: z.object({ handledCount: countSchema }),
  response: z.object({ results: z.array(campaignResultSchema) }),
};

export const campaignsOperations = {
  /** Streams one chunk per marketplace that has an advertising profile. */
  streamCampaigns: {
    request: accountRequestSchema,
    chunk: z.discriminatedUnion('ok', [
      z.object({
        ok: z.literal(true),
        marketplaceId: marketplaceIdSchema,
        list: campaignListSchema,
      }),
      z.object({
        ok: z.literal(false),
        marketplaceId: marketplaceIdSchema,
        errorCode: errorCodeSchema,
      }),
    ]),
    response: emptySchema,
  },
  /** Streams the current bids, one chunk per campaign. */
  streamCampaignBids: {
    request: accountRequestSchema.extend({
      campaigns: createSelectionSchema(campaignReferenceSchema),
    }),
    chunk: campaignReferenceSchema.extend({ bids: z.array(bidSchema) }),
    response: emptySchema,
  },
  updateCampaignStates: {
    request: accountRequestSchema.extend({
      state: writableStateSchema,
      campaigns: createSelectionSchema(campaignReferenceSchema),
    }),
    ...updateContract,
  },
  /** Takes absolute old and new values, so repeating a request changes nothing further. */
  updateCampaignBids: {
    request: accountRequestSchema.extend({ campaigns: bidChangesSchema }),
    ...updateContract,
  },
};
