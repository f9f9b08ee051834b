import { z } from 'zod';
import { MARKETPLACES } from '../marketplaces';
import {
  accountRequestSchema,
  countSchema,
  currencySchema,
  dayRangeSchema,
  daySchema,
  emptySchema,
  errorCodeSchema,
  marketplaceIdSchema,
  marketplaceIdsSchema,
} from './primitives';

export type SalesRow = readonly [orderCount: number, unitCount: number, salesMinor: number];

const salesChunkSchema = z.discriminatedUnion('ok', [
  z.object({
    ok: z.literal(true),
    marketplaceId: marketplaceIdSchema,
    currency: currencySchema,
    fetchedAtMs: z.int(),
    start: daySchema,
    rows: z.array(z.tuple([countSchema, countSchema, z.int()]).readonly()),
  }),
  z.object({
    ok: z.literal(false),
    marketplaceId: marketplaceIdSchema,
    errorCode: errorCodeSchema,
  }),
]);
export type SalesChunk = z.infer<typeof salesChunkSchema>;

/** `orderCounts` is indexed by the hour on the marketplace's clock. */
export const hourlyOrdersSchema = z.object({
  day: daySchema,
  orderCounts: z.array(countSchema).length(24),
});
export type HourlyOrders = z.infer<typeof hourlyOrdersSchema>;

export const salesOperations = {
  /** Streams one chunk per marketplace. `period` is clamped to the days Amazon serves. */
  streamSales: {
    request: accountRequestSchema.extend({
      period: dayRangeSchema,
      marketplaceIds: marketplaceIdsSchema,
    }),
    chunk: salesChunkSchema,
    response: emptySchema,
  },
  getHourlyOrders: {
    request: accountRequestSchema.extend({
      days: z
        .array(z.object({ marketplaceId: marketplaceIdSchema, day: daySchema }))
        .max(MARKETPLACES.length),
    }),
    response: z.object({
      results: z.array(hourlyOrdersSchema.extend({ marketplaceId: marketplaceIdSchema })),
    }),
  },
};
