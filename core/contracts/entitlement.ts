import { z } from 'zod';

/** An App Store transaction with its certificate chain is about 6 kB. */
export const MAX_PROOF_LENGTH = 32_768;

export const entitlementSchema = z.object({
  pro: z.boolean(),
  /** The end of the current or last period, in epoch milliseconds. Null without a purchase. */
  expiresAt: z.int().nullable(),
  isTrial: z.boolean(),
  willRenew: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  pro: false,
  expiresAt: null,
  isTrial: false,
  willRenew: false,
};

export const entitlementOperations = {
  /** Replaces the caller's entitlement with what `proof` grants. Null: the store has no purchase. */
  presentPurchase: {
    request: z.object({ proof: z.string().min(1).max(MAX_PROOF_LENGTH).nullable() }),
    response: entitlementSchema,
  },
};
