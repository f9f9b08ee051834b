import type { Region } from '../../../../core/marketplaces';
import { sendWithRetry, type HttpRequest, type HttpResponse } from '../http';
import { sendAuthorized, type AmazonContext, type Grant } from '../tokens';

export type SellerConnection = { context: AmazonContext; region: Region; grant: Grant };

type SellerRequest = Pick<HttpRequest, 'operationName' | 'method' | 'retryCount' | 'timeoutMs'> & {
  path: string;
  query?: Record<string, string>;
  json?: unknown;
};

export function createSellerGrant(context: AmazonContext, refreshToken: string): Grant {
  return { client: context.amazon.sellerClient, refreshToken, revokedErrorCode: 'auth_revoked' };
}

// A 403 also means a missing role or the wrong region; only its details blame the token.
function isTokenRejected({ status, text }: HttpResponse): boolean {
  return status === 403 && text.includes('The access token you provided');
}

export function callSellerApi(
  { context, region, grant }: SellerConnection,
  { path, query, json, ...request }: SellerRequest,
): Promise<HttpResponse> {
  const search = query ? `?${new URLSearchParams(query)}` : '';
  const send = (accessToken: string) =>
    sendWithRetry({
      ...request,
      url: `${context.amazon.endpoints.sellerApiUrls[region]}${path}${search}`,
      headers: { 'x-amz-access-token': accessToken, 'content-type': 'application/json' },
      body: json === undefined ? undefined : JSON.stringify(json),
    });
  return sendAuthorized(context, grant, send, isTokenRejected);
}
