import { z } from 'zod';
import { countSchema, daySchema, marketplaceIdSchema, sellerIdSchema } from './primitives';

export const SALE_SOUND = 'sale.wav';

export const pushMessageSchema = z.object({
  /** The same for every delivery of one alert to one phone, so that the receiver can collapse them. */
  id: z.string().max(64),
  kind: z.enum(['sale', 'spend', 'health', 'reconnect']),
  title: z.string(),
  body: z.string(),
  sound: z.enum([SALE_SOUND, 'default']),
  /** Null leaves the app icon's badge as it is. */
  badge: countSchema.nullable(),
  sellerId: sellerIdSchema,
  marketplaceId: marketplaceIdSchema.nullable(),
  /** For a sale, the marketplace's local day on which the order was placed. */
  orderDay: daySchema.nullable(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const alertsOperations = {};
