import { z } from 'zod';
import type { MarketplaceId } from '../marketplaces';
import { emptySchema, marketplaceIdSchema, sellerIdSchema } from './primitives';

export const SALE_SOUND = 'sale.wav';

export type ByMarketplace<Value> = Partial<Record<MarketplaceId, Value>>;

/** What one phone asks of one account. The phone writes it, and firestore.rules validates it. */
export type AlertSettingsDocument = {
  saleMarketplaceIds: MarketplaceId[];
  healthMarketplaceIds: MarketplaceId[];
  spendLimitsMinor: ByMarketplace<number>;
};

export function getAlertSettingsPath(userId: string, sellerId: string): string {
  return `users/${userId}/alertSettings/${sellerId}`;
}

export const pushMessageSchema = z.object({
  /** The same for every delivery of one alert to one phone, so that the receiver can collapse them. */
  id: z.string().max(64),
  kind: z.enum(['sale', 'spend', 'health', 'reconnect']),
  title: z.string(),
  body: z.string(),
  sound: z.enum([SALE_SOUND, 'default']),
  sellerId: sellerIdSchema,
  marketplaceId: marketplaceIdSchema.nullable(),
  /** Null unless `kind` is `sale`. */
  orderedAtMs: z.int().nullable(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

function isLocaleTag(tag: string): boolean {
  try {
    return Intl.getCanonicalLocales(tag).length === 1;
  } catch {
    return false;
  }
}

export const alertsOperations = {
  /** Follows a write of the caller's settings: stores where to push, and starts the polling. */
  registerForAlerts: {
    request: z.object({
      pushToken: z.string().min(1).max(4096),
      /** Decides how the amounts in a push are written. */
      localeTag: z.string().max(64).refine(isLocaleTag),
      /** Sale alerts that this write turned on cover the orders placed from this time. */
      changedAtMs: z.int(),
    }),
    response: emptySchema,
  },
};
