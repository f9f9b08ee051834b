import type { z } from 'zod';
import { adsOperations } from './ads';
import { alertsOperations } from './alerts';
import { campaignsOperations } from './campaigns';
import { entitlementOperations } from './entitlement';
import { healthOperations } from './health';
import { leaderboardOperations } from './leaderboard';
import { productsOperations } from './products';
import { returnsOperations } from './returns';
import { salesOperations } from './sales';
import { sessionOperations } from './session';

/** Every call the app can make. The backend must define a route for each. */
export const OPERATIONS = {
  ...sessionOperations,
  ...salesOperations,
  ...adsOperations,
  ...productsOperations,
  ...entitlementOperations,
  ...alertsOperations,
  ...healthOperations,
  ...returnsOperations,
  ...campaignsOperations,
  ...leaderboardOperations,
};

type Operations = typeof OPERATIONS;

export type OperationContract = { request: z.ZodType; response: z.ZodType; chunk?: z.ZodType };
export type OperationName = keyof Operations;
export type RequestOf<Name extends OperationName> = z.infer<Operations[Name]['request']>;
export type ResponseOf<Name extends OperationName> = z.infer<Operations[Name]['response']>;
export type ChunkOf<Name extends OperationName> = Operations[Name] extends { chunk: infer Schema }
  ? z.infer<Schema>
  : never;
