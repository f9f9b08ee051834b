import { z } from 'zod';
import { countDays } from '../days';
import {
  accountRequestSchema,
  countSchema,
  dayRangeSchema,
  daySchema,
  marketplaceIdSchema,
} from './primitives';
import { reportFailureSchema } from './reportFailure';

/** The reports that a return rate needs: one of units sold, and two of units returned. */
export type UnitSource = UnitReport['source'];

/** A day under Amazon's 30 and 60, since local days span zones and daylight-saving changes. */
export const REPORT_DAY_COUNTS = { orders: 29, merchantReturns: 59 };

export const REPORT_ASIN_PATTERN = /^[A-Z0-9]{1,20}$/;
/** Above the 250 reports that two years take for all 16 marketplaces of the EU region. */
const MAX_REQUESTED_REPORT_COUNT = 300;

const createRangeSchema = (maxDayCount: number) =>
  dayRangeSchema.refine((range) => countDays(range) <= maxDayCount, 'range is too long');

const unitReportSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('orders'), range: createRangeSchema(REPORT_DAY_COUNTS.orders) }),
  z.object({
    source: z.literal('merchantReturns'),
    marketplaceId: marketplaceIdSchema,
    range: createRangeSchema(REPORT_DAY_COUNTS.merchantReturns),
  }),
  // It covers the account's whole history. Its rows name no marketplace, and go to `marketplaceId`.
  z.object({ source: z.literal('fbaReturns'), marketplaceId: marketplaceIdSchema }),
]);
export type UnitReport = z.infer<typeof unitReportSchema>;

const unitReportRequestSchema = z.object({
  report: unitReportSchema,
  /** A report requested before this time would add nothing to what the phone has. */
  minRequestedAtMs: z.int(),
});
export type UnitReportRequest = z.infer<typeof unitReportRequestSchema>;

/** `fingerprint` is a hash of the first return's identity. It shows a repeat in another report. */
const productUnitsSchema = z.tuple([
  z.string().regex(REPORT_ASIN_PATTERN),
  countSchema,
  z.string().optional(),
]);
export type ProductUnits = [asin: string, unitCount: number, fingerprint?: string];

const unitCountsSchema = z.object({
  /** A day without units has no entry. */
  days: z.array(
    z.object({
      marketplaceId: marketplaceIdSchema,
      day: daySchema,
      products: z.array(productUnitsSchema),
    }),
  ),
  titles: z.array(z.tuple([z.string(), z.string()])),
});
export type UnitCounts = z.infer<typeof unitCountsSchema>;

const failedReportSchema = z.object({ status: z.literal('failed'), failure: reportFailureSchema });

const collectedReportSchema = unitCountsSchema.extend({
  /** Amazon cancels a report that has no rows, and also one that is requested too soon. */
  status: z.enum(['collected', 'cancelled']),
  requestedAtMs: z.int(),
  range: dayRangeSchema,
});
export type CollectedUnitReport = z.infer<typeof collectedReportSchema>;

export const returnsOperations = {
  /** Queues the reports, the first one most urgently, and returns their states in that order. */
  requestUnitReports: {
    request: accountRequestSchema.extend({
      requests: z.array(unitReportRequestSchema).min(1).max(MAX_REQUESTED_REPORT_COUNT),
    }),
    response: z.object({
      states: z.array(
        z.discriminatedUnion('status', [
          // `deferred`: the last report is too old to use, and too recent to request again.
          z.object({ status: z.enum(['pending', 'ready', 'deferred']) }),
          failedReportSchema,
        ]),
      ),
      /** The call ran out of time, and another one would advance the queue further. */
      hasDueJobs: z.boolean(),
    }),
  },
  /** Reads one ready report, and returns its units by marketplace, day and product. */
  collectUnitReport: {
    request: accountRequestSchema.extend({ report: unitReportSchema }),
    response: z.discriminatedUnion('status', [
      z.object({ status: z.literal('pending') }),
      failedReportSchema,
      collectedReportSchema,
    ]),
  },
};
