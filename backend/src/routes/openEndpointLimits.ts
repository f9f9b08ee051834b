import { posix } from 'node:path';
import type { Request } from 'express';
import { LRUCache } from 'lru-cache';
import { OperationError } from '../../../core/errors';
import { MINUTE_MS } from '../../../core/time';

/** Per client address and endpoint. It is generous because many phones share a carrier's address. */
export const MAX_REQUESTS_PER_MINUTE = 1000;
export const MAX_URL_LENGTH = 8192;
export const MAX_BODY_BYTES = 512 * 1024;

// Counted in each instance's memory, so that refusing a request costs no Firestore operation.
const requestCounts = new LRUCache<string, { count: number }>({ max: 50_000, ttl: MINUTE_MS });

// A client can send any X-Forwarded-For. Only the last entry is appended by Google's front end.
function getClientAddress(request: Request): string {
  const forwardedAddress = request.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return forwardedAddress ?? request.socket.remoteAddress ?? '';
}

/** Returns the number of requests in the current window, including this one. */
export function countRequest(endpointName: string, clientAddress: string): number {
  const key = `${endpointName} ${clientAddress}`;
  const counter = requestCounts.get(key) ?? { count: 0 };
  if (counter.count === 0) requestCounts.set(key, counter);
  counter.count += 1;
  return counter.count;
}

/** Guards an endpoint that needs no ID token. Throws `throttled` or `invalid_request`. */
export function enforceOpenEndpointLimits(request: Request): void {
  const endpointName = posix.basename(request.path);
  if (countRequest(endpointName, getClientAddress(request)) > MAX_REQUESTS_PER_MINUTE) {
    throw new OperationError(
      'throttled',
      `client exceeded ${MAX_REQUESTS_PER_MINUTE} requests a minute`,
    );
  }
  if (request.originalUrl.length > MAX_URL_LENGTH) {
    throw new OperationError('invalid_request', `URL exceeds ${MAX_URL_LENGTH} characters`);
  }
  if (Number(request.get('content-length')) > MAX_BODY_BYTES) {
    throw new OperationError('invalid_request', `body exceeds ${MAX_BODY_BYTES} bytes`);
  }
}
