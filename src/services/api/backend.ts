import pLimit from 'p-limit';
import type {
  ChunkOf,
  OperationName,
  RequestOf,
  ResponseOf,
} from '../../../core/contracts/operations';
import { getErrorCode } from '../../../core/errors';
import { findAccount, isAccountRevoked, setAccountRevoked } from '../../stores/accountsStore';
import { findAdsConnection, markAdsRevoked } from '../../stores/adsConnectionsStore';
import { discardFirebaseSession, ensureFirebaseSession } from '../session/firebaseSession';
import { sendCall, sendStreamingCall, type CallOptions } from './transport';

const limitBackgroundCalls = pLimit(3);

/** A refused ID token means that the operation never ran, so it is safe to send again. */
async function sendWithSession<Response>(send: () => Promise<Response>): Promise<Response> {
  const user = await ensureFirebaseSession();
  try {
    return await send();
  } catch (error) {
    if (getErrorCode(error) !== 'unauthenticated') throw error;
    await discardFirebaseSession(user);
    await ensureFirebaseSession();
    return send();
  }
}

/** Changes whenever the seller gives either consent for the account again. */
function getConsentVersion(sellerId: string): string {
  return `${findAccount(sellerId)?.connectedAtMs}:${findAdsConnection(sellerId)?.consentedAtMs}`;
}

async function runInSession<Response>(
  request: object,
  send: () => Promise<Response>,
): Promise<Response> {
  if (!('sellerId' in request)) return sendWithSession(send);
  const sellerId = String(request.sellerId);
  const consentVersion = getConsentVersion(sellerId);
  const wasRevoked = isAccountRevoked(sellerId);
  try {
    const response = await sendWithSession(send);
    // A call that began before the revocation was noticed must not clear it.
    if (wasRevoked) setAccountRevoked(sellerId, false);
    return response;
  } catch (error) {
    // A refusal of a call that began before a reconnect says nothing about the new consent.
    if (getConsentVersion(sellerId) !== consentVersion) throw error;
    if (getErrorCode(error) === 'auth_revoked') setAccountRevoked(sellerId, true);
    if (getErrorCode(error) === 'ads_revoked') markAdsRevoked(sellerId);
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
