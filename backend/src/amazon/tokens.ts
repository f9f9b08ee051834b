import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { OperationError, type ErrorCode } from '../../../core/errors';
import { MINUTE_MS, SECOND_MS } from '../../../core/time';
import type { BackendContext } from '../context';
import { parseResponse, sendWithRetry, type HttpResponse } from './http';
import type { OauthClient } from './settings';

const EXPIRY_MARGIN_MS = 2 * MINUTE_MS;

export type AmazonContext = Pick<BackendContext, 'amazon' | 'getNowMs'>;

/** One consent at Login with Amazon. */
export type Grant = {
  client: OauthClient;
  refreshToken: string;
  /** The code to throw when Amazon answers `invalid_grant`. */
  revokedErrorCode: 'auth_revoked' | 'ads_revoked';
  /** Awaited before that error is thrown. */
  onRevoked?: () => Promise<void>;
};

type AccessToken = { value: string; expiresAtMs: number };

const accessTokenSchema = z.object({ access_token: z.string().min(1), expires_in: z.number() });
const codeExchangeSchema = accessTokenSchema.extend({ refresh_token: z.string().min(1) });

// Keyed by refresh token. Holding promises makes concurrent calls share one refresh.
const accessTokens = new LRUCache<string, Promise<AccessToken>>({ max: 5000 });

async function postTokenRequest(
  context: AmazonContext,
  client: OauthClient,
  parameters: Record<string, string>,
  invalidGrantCode: ErrorCode,
): Promise<HttpResponse> {
  const response = await sendWithRetry({
    operationName: 'token',
    url: context.amazon.endpoints.tokenUrl,
    method: 'POST',
    body: new URLSearchParams({
      ...parameters,
      client_id: client.id,
      client_secret: client.secret,
    }),
  });
  if (response.status === 400 && /"error"\s*:\s*"invalid_grant"/.test(response.text)) {
    throw new OperationError(
      invalidGrantCode,
      `invalid_grant for grant_type ${parameters.grant_type}`,
    );
  }
  return response;
}

function createAccessToken(
  context: AmazonContext,
  body: z.infer<typeof accessTokenSchema>,
): AccessToken {
  const expiresAtMs = context.getNowMs() + body.expires_in * SECOND_MS - EXPIRY_MARGIN_MS;
  return { value: body.access_token, expiresAtMs };
}

/** Exchanges Amazon's authorization code and returns the refresh token. */
export async function exchangeAmazonCode(
  context: AmazonContext,
  client: OauthClient,
  code: string,
  redirectUri: string,
): Promise<string> {
  const parameters = { grant_type: 'authorization_code', code, redirect_uri: redirectUri };
  const response = await postTokenRequest(context, client, parameters, 'code_invalid');
  const body = parseResponse(response, codeExchangeSchema);
  accessTokens.set(body.refresh_token, Promise.resolve(createAccessToken(context, body)));
  return body.refresh_token;
}

/** Always asks Amazon, so it also tells whether `grant` is still valid. */
export async function requestAccessToken(
  context: AmazonContext,
  grant: Grant,
): Promise<AccessToken> {
  const parameters = { grant_type: 'refresh_token', refresh_token: grant.refreshToken };
  try {
    const response = await postTokenRequest(
      context,
      grant.client,
      parameters,
      grant.revokedErrorCode,
    );
    return createAccessToken(context, parseResponse(response, accessTokenSchema));
  } catch (error) {
    accessTokens.delete(grant.refreshToken);
    if (error instanceof OperationError && error.code === grant.revokedErrorCode) {
      await grant.onRevoked?.();
    }
    throw error;
  }
}

/** Returns the cached token unless it is `staleToken`, so concurrent callers refresh only once. */
function getAccessToken(
  context: AmazonContext,
  grant: Grant,
  staleToken?: Promise<AccessToken>,
): Promise<AccessToken> {
  const cachedToken = accessTokens.get(grant.refreshToken);
  if (cachedToken && cachedToken !== staleToken) return cachedToken;
  const token = requestAccessToken(context, grant);
  accessTokens.set(grant.refreshToken, token);
  return token;
}

/** Sends with a valid access token. If Amazon rejects the token, refreshes it and sends again. */
export async function sendAuthorized(
  context: AmazonContext,
  grant: Grant,
  send: (accessToken: string) => Promise<HttpResponse>,
  isTokenRejected: (response: HttpResponse) => boolean,
): Promise<HttpResponse> {
  const firstToken = getAccessToken(context, grant);
  const { value, expiresAtMs } = await firstToken;
  if (expiresAtMs > context.getNowMs()) {
    const response = await send(value);
    if (!isTokenRejected(response)) return response;
  }
  return send((await getAccessToken(context, grant, firstToken)).value);
}
