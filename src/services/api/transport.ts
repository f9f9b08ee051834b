import { FunctionsError, httpsCallableFromURL } from 'firebase/functions';
import { z } from 'zod';
import {
  OPERATIONS,
  type ChunkOf,
  type OperationContract,
  type OperationName,
  type RequestOf,
  type ResponseOf,
} from '../../../core/contracts/operations';
import { errorCodeSchema } from '../../../core/contracts/primitives';
import { OperationError } from '../../../core/errors';
import { getFirebaseClients } from './firebaseClients';

const DEFAULT_TIMEOUT_MS = 70_000;

export type CallOptions = { timeoutMs?: number };

const errorDetailsSchema = z.object({ code: errorCodeSchema });

function getCallable(name: OperationName, timeoutMs: number) {
  const { functions, functionsUrl } = getFirebaseClients();
  return httpsCallableFromURL(functions, `${functionsUrl}/api/${name}`, { timeout: timeoutMs });
}

/** The backend puts a code in every error, so an error without one never reached it. */
function translateError(name: OperationName, error: unknown): unknown {
  if (!(error instanceof FunctionsError)) return error;
  const fallbackCode = error.code === 'functions/unauthenticated' ? 'unauthenticated' : 'network';
  const code = errorDetailsSchema.safeParse(error.details).data?.code ?? fallbackCode;
  return new OperationError(code, `${name} failed with ${code}`, { cause: error });
}

function validatePayload(
  name: OperationName,
  part: 'response' | 'chunk',
  payload: unknown,
): unknown {
  const contract: OperationContract = OPERATIONS[name];
  const result = contract[part]?.safeParse(payload);
  if (!result?.success) {
    throw new OperationError('unexpected_response', `${name} ${part} does not match its contract`);
  }
  return result.data;
}

export async function sendCall<Name extends OperationName>(
  name: Name,
  request: RequestOf<Name>,
  { timeoutMs = DEFAULT_TIMEOUT_MS }: CallOptions = {},
): Promise<ResponseOf<Name>> {
  try {
    const { data } = await getCallable(name, timeoutMs)(request);
    return validatePayload(name, 'response', data) as ResponseOf<Name>;
  } catch (error) {
    throw translateError(name, error);
  }
}

export async function sendStreamingCall<Name extends OperationName>(
  name: Name,
  request: RequestOf<Name>,
  onChunk: (chunk: ChunkOf<Name>) => void | Promise<void>,
  { timeoutMs = DEFAULT_TIMEOUT_MS }: CallOptions = {},
): Promise<ResponseOf<Name>> {
  // The SDK applies no timeout to streams.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const { stream, data } = await getCallable(name, timeoutMs).stream(request, {
      signal: controller.signal,
    });
    // A failure rejects both `stream` and `data`, and is handled once, through `stream`.
    data.catch(() => {});
    for await (const chunk of stream) {
      await onChunk(validatePayload(name, 'chunk', chunk) as ChunkOf<Name>);
    }
    // If the stream was truncated, `data` never settles unless it is aborted.
    controller.abort();
    return validatePayload(name, 'response', await data) as ResponseOf<Name>;
  } catch (error) {
    throw translateError(name, error);
  } finally {
    clearTimeout(timer);
  }
}
