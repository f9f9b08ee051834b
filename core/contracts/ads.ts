import { z } from 'zod';
import { accountRequestSchema, countSchema, daySchema, marketplaceIdSchema } from './primitives';
import { codeRedemptionSchema } from './session';

export const adsConnectionSchema = z.object({
  consentedAtMs: z.int(),
  /** The marketplaces that have an advertising profile. The others have no spend. */
  marketplaceIds: z.array(marketplaceIdSchema),
});

export const spendEstimateSchema = z.object({
  day: daySchema,
  spendMinor: countSchema,
  /** European budgets can roll over at 00:00 UTC, after the local day has begun. */
  mayIncludeYesterday: z.boolean(),
});
export type SpendEstimate = z.infer<typeof spendEstimateSchema>;

export const adsOperations = {
  redeemAdsCode: {
    request: accountRequestSchema.extend(codeRedemptionSchema.shape),
    /** `connection` is null when the login has no profile of this seller. */
    response: z.object({ connection: adsConnectionSchema.nullable() }),
  },
};
