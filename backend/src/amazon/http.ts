import pRetry from 'p-retry';
import type { z } from 'zod';
import { OperationError } from '../../../core/errors';

const USER_AGENT = 'Soldbell/1.0 (Language=TypeScript)';
const DEFAULT_TIMEOUT_MS = 15_000;
const DEFAULT_RETRY_COUNT = 3;
const FIRST_BACKOFF_MS = 200;

export type HttpRequest = {
  /** Amazon's operation name, for logs. URLs and bodies are never logged. */
  operationName: string;
  url: string;
  method?: 'GET' | 'POST' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | URLSearchParams;
  /** Limits one attempt. No new attempt starts once this much time has passed in total. */
  timeoutMs?: number;
  /** Use 0 where a repeat is unsafe, or where the rate limit refills too slowly to wait for. */
  retryCount?: number;
};

export type HttpResponse = { operationName: string; status: number; text: string };

async function sendOnce(request: HttpRequest, timeoutMs: number): Promise<HttpResponse> {
  const { operationName, url, method, headers, body } = request;
  try {
    const response = await fetch(url, {
      method,
      headers: { 'user-agent': USER_AGENT, ...headers },
      body,
      // A redirect would forward the access token header to another host.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { operationName, status: response.status, text: await response.text() };
  } catch (cause) {
    throw new OperationError(
      'amazon_unavailable',
      `${operationName} timed out or lost its connection`,
      { cause },
    );
  }
}

/** Retries 429, 5xx and connection failures with jittered backoff. Returns any other status. */
export function sendWithRetry(request: HttpRequest): Promise<HttpResponse> {
  const { timeoutMs = DEFAULT_TIMEOUT_MS, retryCount = DEFAULT_RETRY_COUNT } = request;
  return pRetry(
    async () => {
      const response = await sendOnce(request, timeoutMs);
      const message = `${request.operationName} returned HTTP ${response.status}`;
      if (response.status === 429) throw new OperationError('throttled', message);
      if (response.status >= 500) throw new OperationError('amazon_unavailable', message);
      return response;
    },
    { retries: retryCount, minTimeout: FIRST_BACKOFF_MS, randomize: true, maxRetryTime: timeoutMs },
  );
}

/** Validates the body of a 2xx response, and throws `amazon_rejected` for any other status. */
export function parseResponse<Schema extends z.ZodType>(
  { operationName, status, text }: HttpResponse,
  schema: Schema,
  parseJson: (text: string) => unknown = JSON.parse,
): z.infer<Schema> {
  if (status >= 300) {
    throw new OperationError('amazon_rejected', `${operationName} returned HTTP ${status}`);
  }
  try {
    return schema.parse(parseJson(text));
  } catch (cause) {
    throw new OperationError(
      'unexpected_response',
      `${operationName} response does not match its schema`,
      { cause },
    );
  }
}
