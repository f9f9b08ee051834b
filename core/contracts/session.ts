import { z } from 'zod';
import { REGIONS } from '../marketplaces';
import { marketplaceIdSchema, sellerIdSchema } from './primitives';

export const MAX_ACCOUNT_COUNT = 50;

/** The `error` parameter with which the backend returns the browser to the app. */
export const SIGN_IN_ERRORS = [
  'access_denied',
  'expired',
  'no_marketplace',
  'seller_unverified',
  'amazon_unavailable',
  'server_error',
] as const;
export type SignInError = (typeof SIGN_IN_ERRORS)[number];

const zoneOffsetSchema = z.object({ fromMs: z.int(), offsetMinutes: z.int() });

export const sellerAccountSchema = z.object({
  sellerId: sellerIdSchema,
  storeName: z.string(),
  region: z.enum(REGIONS),
  connectedAtMs: z.int(),
  /** The home marketplace comes first. */
  marketplaces: z
    .array(
      z.object({
        id: marketplaceIdSchema,
        zoneOffsets: z.tuple([zoneOffsetSchema], zoneOffsetSchema),
      }),
    )
    .min(1),
});
export type SellerAccount = z.infer<typeof sellerAccountSchema>;

const sealedTokenSchema = z.string().max(8192);

export const GRANT_KINDS = ['seller', 'ads'] as const;
export type GrantKind = (typeof GRANT_KINDS)[number];

export const codeRedemptionSchema = z.object({
  code: z.string().max(128),
  codeVerifier: z.string().min(43).max(128),
});

export const serverFeaturesSchema = z.object({ isLeaderboardEnabled: z.boolean() });

export const sessionOperations = {
  redeemSellerCode: {
    request: codeRedemptionSchema,
    response: z.object({
      customToken: z.string(),
      features: serverFeaturesSchema,
      sealedToken: sealedTokenSchema,
      account: sellerAccountSchema,
    }),
  },
  resumeSession: {
    request: z.object({ sealedTokens: z.array(sealedTokenSchema).min(1).max(MAX_ACCOUNT_COUNT) }),
    response: z.object({
      customToken: z.string(),
      features: serverFeaturesSchema,
      /** The accounts this phone still holds. The backend stores no store name. */
      accounts: z.array(sellerAccountSchema.omit({ storeName: true })),
    }),
  },
};
