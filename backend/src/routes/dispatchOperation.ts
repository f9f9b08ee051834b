import { posix } from 'node:path';
import {
  HttpsError,
  type CallableRequest,
  type CallableResponse,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import {
  OPERATIONS,
  type OperationContract,
  type OperationName,
} from '../../../core/contracts/operations';
import { OperationError, getErrorCode, type ErrorCode } from '../../../core/errors';
import type { BackendContext } from '../context';
import { logFailure } from '../logFailure';
import type { Route } from './defineRoute';
import { ROUTES } from './routeTable';

const STATUSES_BY_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  auth_revoked: 'permission-denied',
  ads_revoked: 'permission-denied',
  code_invalid: 'permission-denied',
  subscription_required: 'permission-denied',
  feature_unavailable: 'failed-precondition',
  invalid_request: 'invalid-argument',
  throttled: 'resource-exhausted',
  amazon_unavailable: 'unavailable',
};

function isOperationName(name: string): name is OperationName {
  return Object.hasOwn(OPERATIONS, name);
}

function parseRequestData(contract: OperationContract, data: unknown): unknown {
  const result = contract.request.safeParse(data);
  if (result.success) return result.data;
  const fieldName = String(result.error.issues[0]?.path[0] ?? 'data');
  throw new OperationError('invalid_request', `request field ${fieldName} is invalid`);
}

/** Runs the operation that the last path segment names. Clients receive error codes only. */
export async function dispatchOperation(
  context: BackendContext,
  request: CallableRequest<unknown>,
  response: CallableResponse | undefined,
): Promise<unknown> {
  const name = posix.basename(request.rawRequest.path);
  if (!isOperationName(name)) {
    throw new HttpsError('not-found', 'unknown operation', { code: 'invalid_request' });
  }
  const contract: OperationContract = OPERATIONS[name];
  const route = ROUTES[name] as Route<unknown, unknown, unknown>;
  let isSettled = false;

  // A write after the response has ended, or to a phone that has gone, must not crash the instance.
  function sendChunk(chunk: unknown): void {
    if (isSettled) return;
    response
      ?.sendChunk(contract.chunk?.parse(chunk))
      .catch((error) => logFailure('sendChunk', error));
  }

  try {
    const result = await route({
      context,
      rawRequest: request.rawRequest,
      userId: request.auth?.uid ?? null,
      parseRequest: () => parseRequestData(contract, request.data),
      sendChunk,
    });
    return contract.response.parse(result);
  } catch (error) {
    logFailure(name, error);
    const code = getErrorCode(error);
    throw new HttpsError(STATUSES_BY_CODE[code] ?? 'internal', code, { code });
  } finally {
    isSettled = true;
  }
}
