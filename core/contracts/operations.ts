import type { z } from 'zod';
import { salesOperations } from './sales';
import { sessionOperations } from './session';

/** Every call the app can make. The backend must define a route for each. */
export const OPERATIONS = {
  ...sessionOperations,
  ...salesOperations,
};

type Operations = typeof OPERATIONS;

export type OperationContract = { request: z.ZodType; response: z.ZodType; chunk?: z.ZodType };
export type OperationName = keyof Operations;
export type RequestOf<Name extends OperationName> = z.infer<Operations[Name]['request']>;
export type ResponseOf<Name extends OperationName> = z.infer<Operations[Name]['response']>;
export type ChunkOf<Name extends OperationName> = Operations[Name] extends { chunk: infer Schema }
  ? z.infer<Schema>
  : never;
