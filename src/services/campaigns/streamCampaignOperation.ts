import type { campaignsOperations } from '../../../core/contracts/campaigns';
import type { ChunkOf, RequestOf, ResponseOf } from '../../../core/contracts/operations';
import { getErrorCode } from '../../../core/errors';
import { SECOND_MS } from '../../../core/time';
import { streamFromBackend } from '../api/backend';
import { syncEntitlement } from '../sync/syncEntitlement';

// Longer than the function's own timeout, so that the phone never gives up first.
const TIMEOUT_MS = 310 * SECOND_MS;

/**
 * The server's entitlement can lag the store's, so a refusal is retried once after presenting the
 * proof again. That is safe for updates too, since the server refuses before it writes.
 */
export async function streamCampaignOperation<Name extends keyof typeof campaignsOperations>(
  name: Name,
  request: RequestOf<Name>,
  onChunk: (chunk: ChunkOf<Name>) => void | Promise<void>,
): Promise<ResponseOf<Name>> {
  const sendRequest = () => streamFromBackend(name, request, onChunk, { timeoutMs: TIMEOUT_MS });
  try {
    return await sendRequest();
  } catch (error) {
    if (getErrorCode(error) !== 'subscription_required') throw error;
    await syncEntitlement();
    return sendRequest();
  }
}
