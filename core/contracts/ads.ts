import { z } from 'zod';
import { accountRequestSchema, marketplaceIdSchema } from './primitives';
import { codeRedemptionSchema } from './session';

export const adsConnectionSchema = z.object({
  consentedAtMs: z.int(),
  /** The marketplaces that have an advertising profile. The others have no spend. */
  marketplaceIds: z.array(marketplaceIdSchema),
});

export const adsOperations = {
  redeemAdsCode: {
    request: accountRequestSchema.extend(codeRedemptionSchema.shape),
    /** `connection` is null when the login has no profile of this seller. */
    response: z.object({ connection: adsConnectionSchema.nullable() }),
  },
};
