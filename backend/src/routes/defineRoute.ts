import type { Request as HttpRequest } from 'express';
import type {
  ChunkOf,
  OperationName,
  RequestOf,
  ResponseOf,
} from '../../../core/contracts/operations';
import { OperationError } from '../../../core/errors';
import type { BackendContext } from '../context';
import {
  authorizeAccount,
  authorizeUser,
  type AccountCaller,
  type UserCaller,
} from '../services/accounts/accountAccess';
import { enforceOpenEndpointLimits } from './openEndpointLimits';

export type Call<Request, Chunk> = {
  context: BackendContext;
  rawRequest: HttpRequest;
  /** From the verified Firebase ID token. */
  userId: string | null;
  /** Validates lazily, so that a caller is authenticated before its input is examined. */
  parseRequest: () => Request;
  sendChunk: (chunk: Chunk) => void;
};

export type Route<Request, Response, Chunk> = (call: Call<Request, Chunk>) => Promise<Response>;

export type Routes = {
  [Name in OperationName]: Route<RequestOf<Name>, ResponseOf<Name>, ChunkOf<Name>>;
};

type Service<Caller, Request, Response, Chunk> = (
  context: BackendContext,
  caller: Caller,
  request: Request,
  sendChunk: (chunk: Chunk) => void,
) => Promise<Response>;

export function requireUserId(userId: string | null): string {
  if (userId === null) throw new OperationError('unauthenticated', 'request has no ID token');
  return userId;
}

/** A route that needs no ID token, because its request carries a credential of its own. */
export function defineOpenRoute<Request, Response>(
  service: (
    context: BackendContext,
    request: Request,
    callerId: string | null,
  ) => Promise<Response>,
): Route<Request, Response, never> {
  return async ({ context, userId, rawRequest, parseRequest }) => {
    enforceOpenEndpointLimits(rawRequest);
    return service(context, parseRequest(), userId);
  };
}

/** A route for any user who holds at least one active account. */
export function defineUserRoute<Request, Response, Chunk>(
  service: Service<UserCaller, Request, Response, Chunk>,
): Route<Request, Response, Chunk> {
  return async ({ context, userId, parseRequest, sendChunk }) => {
    const caller = await authorizeUser(context, requireUserId(userId));
    return service(context, caller, parseRequest(), sendChunk);
  };
}

/** A route for the holders of the account that `request.sellerId` names. */
export function defineAccountRoute<Request extends { sellerId: string }, Response, Chunk>(
  service: Service<AccountCaller, Request, Response, Chunk>,
): Route<Request, Response, Chunk> {
  return async ({ context, userId, parseRequest, sendChunk }) => {
    const callerId = requireUserId(userId);
    const request = parseRequest();
    const caller = await authorizeAccount(context, callerId, request.sellerId);
    return service(context, caller, request, sendChunk);
  };
}
