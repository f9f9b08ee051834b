import { z } from 'zod';
import { MARKETPLACES } from '../marketplaces';
import {
  accountRequestSchema,
  countSchema,
  dayRangeSchema,
  daySchema,
  errorCodeSchema,
  marketplaceIdSchema,
} from './primitives';
import { adsConnectionSchema, codeRedemptionSchema } from './session';

const spendEstimateSchema = z.object({
  day: daySchema,
  spendMinor: countSchema,
  /** European budgets can roll over at 00:00 UTC, after the local day has begun. */
  mayIncludeYesterday: z.boolean(),
});
export type SpendEstimate = z.infer<typeof spendEstimateSchema>;

/** Amazon restates a day's figures until the day is this old. */
export const SETTLED_AGE_DAY_COUNT = 60;
/** Product rows are daily for this many days, and monthly before them. */
export const DAILY_PRODUCT_DAY_COUNT = 120;
export const MAX_COLLECTED_REPORT_COUNT = 32;

export type AdRow = readonly [
  spendMinor: number,
  adSalesMinor: number,
  adOrderCount: number,
  clickCount: number,
  impressionCount: number,
  /** The day's age when its report was requested. 0 means that its spend is not complete. */
  reportAgeDayCount: number,
];

/** `campaigns` has each day's totals, and `products` has spend and sales by ASIN. */
const AD_TABLE_NAMES = ['campaigns', 'products'] as const;
export type AdTableName = (typeof AD_TABLE_NAMES)[number];

const reportIdSchema = z.string().min(1).max(200);
const reportRequestSchema = accountRequestSchema.extend({ reportId: reportIdSchema });
const collectedReportSchema = z.object({
  requestedAtMs: z.int(),
  /** The report covers the days that Amazon still restates, and will be requested again. */
  isRecent: z.boolean(),
});

const reportedDaysSchema = z.object({
  marketplaceId: marketplaceIdSchema,
  /** False when the file had no row of this marketplace, so that `rows` are all zero. */
  isListed: z.boolean(),
  start: daySchema,
  rows: z.array(z.tuple([z.int(), z.int(), z.int(), z.int(), z.int(), countSchema]).readonly()),
});
export type ReportedDays = z.infer<typeof reportedDaysSchema>;

/** One day's or one month's products, as columns of equal length. */
export const productBucketSchema = z.object({
  range: dayRangeSchema,
  asins: z.array(z.string()),
  spendMinor: z.array(z.int()),
  adSalesMinor: z.array(z.int()),
});
export type ProductBucket = z.infer<typeof productBucketSchema>;

export const adsOperations = {
  redeemAdsCode: {
    request: accountRequestSchema.extend(codeRedemptionSchema.shape),
    /** `connection` is null when the login has no profile of this seller. */
    response: z.object({ connection: adsConnectionSchema.nullable() }),
  },
  /** Each marketplace with a profile has an estimate or a failure. */
  estimateAdSpend: {
    request: accountRequestSchema,
    response: z.object({
      fetchedAtMs: z.int(),
      estimates: z.array(spendEstimateSchema.extend({ marketplaceId: marketplaceIdSchema })),
      failures: z.array(
        z.object({ marketplaceId: marketplaceIdSchema, errorCode: errorCodeSchema }),
      ),
    }),
  },
  /** Queues the reports that the phone lacks, advances the queue, and waits for no report. */
  requestAdReports: {
    request: accountRequestSchema.extend({
      tableName: z.enum(AD_TABLE_NAMES),
      marketplaces: z
        .array(
          z.object({
            marketplaceId: marketplaceIdSchema,
            /** The days without settled rows. Two years hold at most 366 such ranges. */
            missingRanges: z.array(dayRangeSchema).max(366),
            /** The recent reports that the phone has stored. */
            collectedReportIds: z.array(reportIdSchema).max(MAX_COLLECTED_REPORT_COUNT),
          }),
        )
        .max(MARKETPLACES.length),
    }),
    response: z.object({
      /** Finished reports for the phone to collect, newest days first. */
      readyReportIds: z.array(reportIdSchema),
      /** Null unless reports of older days are pending. */
      importPercent: countSchema.max(100).nullable(),
      /** Amazon is refusing or throttling the requests for a pending report. */
      isDelayed: z.boolean(),
      hasFailedReport: z.boolean(),
      /** Null when none of the phone's reports is pending. */
      nextCheckInMs: countSchema.nullable(),
    }),
  },
  collectCampaignReport: {
    request: reportRequestSchema,
    response: collectedReportSchema.extend({ marketplaces: z.array(reportedDaysSchema) }),
  },
  /** Returns the newest buckets up to `end` that fit into one reply. */
  collectProductReport: {
    request: reportRequestSchema.extend({ end: daySchema.nullable() }),
    response: collectedReportSchema.extend({
      buckets: z.array(
        productBucketSchema.extend({
          marketplaceId: marketplaceIdSchema,
          /** `YYYY-MM-DD` for a day and `YYYY-MM` for a month. */
          name: z.string().regex(/^\d{4}-\d\d(-\d\d)?$/),
        }),
      ),
      /** The `end` of the next call, or null when the report is exhausted. */
      remainingEnd: daySchema.nullable(),
    }),
  },
};
