import pLimit from 'p-limit';
import type {
  ChunkOf,
  OperationName,
  RequestOf,
  ResponseOf,
} from '../../../core/contracts/operations';
import { getErrorCode } from '../../../core/errors';
import { setAccountRevoked } from '../../stores/accountsStore';
import { markAdsRevoked } from '../../stores/adsConnectionsStore';
import { discardFirebaseSession, ensureFirebaseSession } from '../session/firebaseSession';
import { sendCall, sendStreamingCall, type CallOptions } from './transport';

const limitBackgroundCalls = pLimit(3);

async function runInSession<Response>(
  request: object,
  send: () => Promise<Response>,
): Promise<Response> {
  const sellerId = 'sellerId' in request ? String(request.sellerId) : null;
  try {
    await ensureFirebaseSession();
    const response = await send();
    if (sellerId) setAccountRevoked(sellerId, false);
    return response;
  } catch (error) {
    if (getErrorCode(error) === 'unauthenticated') await discardFirebaseSession();
    if (getErrorCode(error) === 'auth_revoked' && sellerId) setAccountRevoked(sellerId, true);
    if (getErrorCode(error) === 'ads_revoked' && sellerId) markAdsRevoked(sellerId);
    throw error;
  }
}

/** Calls the backend as the signed-in user. Fails with an `OperationError`. */
export function callBackend<Name extends OperationName>(
  name: Name,
  request: RequestOf<Name>,
  options?: CallOptions,
): Promise<ResponseOf<Name>> {
  return runInSession(request, () => sendCall(name, request, options));
}

/** For syncs that the seller is not waiting for. A few run at a time, so sales keep the network. */
export function callBackendInBackground<Name extends OperationName>(
  name: Name,
  request: RequestOf<Name>,
  options?: CallOptions,
): Promise<ResponseOf<Name>> {
  return limitBackgroundCalls(() => callBackend(name, request, options));
}

export function streamFromBackend<Name extends OperationName>(
  name: Name,
  request: RequestOf<Name>,
  onChunk: (chunk: ChunkOf<Name>) => void | Promise<void>,
  options?: CallOptions,
): Promise<ResponseOf<Name>> {
  return runInSession(request, () => sendStreamingCall(name, request, onChunk, options));
}
