import { z } from 'zod';
import { REGIONS } from '../marketplaces';
import { MINUTE_MS } from '../time';
import {
  accountRequestSchema,
  countSchema,
  emptySchema,
  marketplaceIdSchema,
  sellerIdSchema,
} from './primitives';

export const MAX_ACCOUNT_COUNT = 50;
export const SIGN_IN_LIFETIME_MS = 15 * MINUTE_MS;

/** The `error` parameter with which the backend returns the browser to the app. */
export const SIGN_IN_ERRORS = [
  'access_denied',
  'expired',
  'no_marketplace',
  'seller_unverified',
  /** A reconnect ended with the login of another seller. */
  'different_seller',
  /** Amazon refused this app's registration, as with `invalid_scope`. */
  'app_not_approved',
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

export const sealedTokenSchema = z.string().max(8192);

export const GRANT_KINDS = ['seller', 'ads'] as const;
export type GrantKind = (typeof GRANT_KINDS)[number];

export const codeRedemptionSchema = z.object({
  code: z.string().max(128),
  codeVerifier: z.string().min(43).max(128),
});

export const adsConnectionSchema = z.object({
  consentedAtMs: z.int(),
  /** The marketplaces that have an advertising profile. The others have no spend. */
  marketplaceIds: z.array(marketplaceIdSchema),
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
      /** Replacements for the tokens that were sealed with an older key. */
      resealedTokens: z.array(accountRequestSchema.extend({ sealedToken: sealedTokenSchema })),
    }),
  },
  /** Reads the account's marketplaces and the caller's advertising profiles from Amazon again. */
  refreshAccount: {
    request: accountRequestSchema,
    response: z.object({
      account: sellerAccountSchema,
      /** Null when the caller has no active advertising consent. */
      adsConnection: adsConnectionSchema.nullable(),
    }),
  },
  signOutOtherPhones: {
    request: accountRequestSchema,
    response: z.object({ signedOutCount: countSchema }),
  },
  /** The sealed token is the proof, since an offline disconnect is sent after the session ended. */
  disconnectAccount: {
    request: z.object({ sealedToken: sealedTokenSchema }),
    response: emptySchema,
  },
};
