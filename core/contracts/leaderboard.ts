import { z } from 'zod';
import { SALES_BUCKETS_USD } from '../leaderboard/salesBucket';
import { emptySchema } from './primitives';

export const HANDLE_LENGTH = { min: 3, max: 20 };
export const LEADER_COUNT = 50;

/** ASCII only, so that no handle can imitate another or reorder the text around it. */
export const handleSchema = z
  .string()
  .min(HANDLE_LENGTH.min)
  .max(HANDLE_LENGTH.max)
  .regex(/^[A-Za-z0-9][\w-]*$/);

const monthlyScoreSchema = z.strictObject({
  periodKey: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  salesBucketUsd: z.literal(SALES_BUCKETS_USD),
});
export type MonthlyScore = z.infer<typeof monthlyScoreSchema>;

const leaderboardEntrySchema = monthlyScoreSchema.extend({ handle: handleSchema });
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

const rankSchema = z.int().positive();

export const standingSchema = z.object({
  entry: leaderboardEntrySchema,
  /** One more than the number of members in a higher bucket, so ties share a rank. */
  rank: rankSchema,
  memberCount: z.int().positive(),
  /** The percentage of members in the same bucket or a lower one. */
  percentile: z.int().min(0).max(100),
  leaders: z.array(z.object({ handle: handleSchema, rank: rankSchema })).max(LEADER_COUNT),
});
export type Standing = z.infer<typeof standingSchema>;

export const leaderboardOperations = {
  /** Replaces the entry of any other phone that holds one of the caller's accounts. */
  joinLeaderboard: {
    request: leaderboardEntrySchema,
    response: z.discriminatedUnion('ok', [
      z.object({ ok: z.literal(true), standing: standingSchema }),
      z.object({ ok: z.literal(false), reason: z.literal('handle_taken') }),
    ]),
  },
  /** Stores a member's bucket and ranks it. For a non-member it stores nothing and gives null. */
  rankLeaderboard: {
    request: monthlyScoreSchema,
    response: z.object({ standing: standingSchema.nullable() }),
  },
  leaveLeaderboard: { request: emptySchema, response: emptySchema },
};
