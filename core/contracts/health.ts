import { z } from 'zod';
import { accountRequestSchema, countSchema, marketplaceIdSchema } from './primitives';
import { reportFailureSchema } from './reportFailure';

/** From best to worst. */
export const HEALTH_STATUSES = ['normal', 'at_risk', 'critical'] as const;
export type HealthStatus = (typeof HEALTH_STATUSES)[number];

export const healthSnapshotSchema = z.object({
  marketplaceId: marketplaceIdSchema,
  /** Null where Amazon reports a status but no rating. */
  rating: countSchema.nullable(),
  status: z.enum(HEALTH_STATUSES),
  /** When the report was requested. */
  takenAtMs: z.int(),
});
export type HealthSnapshot = z.infer<typeof healthSnapshotSchema>;

export const healthOperations = {
  /** Requests the performance report when it is due, and returns the latest snapshots. */
  refreshHealth: {
    request: accountRequestSchema,
    response: z.object({
      snapshots: z.array(healthSnapshotSchema),
      isReportPending: z.boolean(),
      failure: reportFailureSchema.nullable(),
    }),
  },
};
