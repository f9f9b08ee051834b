import { isSafeNumber, parse as parseLosslessJson } from 'lossless-json';
import { z } from 'zod';
import type { Region } from '../../../../core/marketplaces';
import { parseResponse, sendWithRetry, type HttpRequest, type HttpResponse } from '../http';
import { sendAuthorized, type AmazonContext, type Grant } from '../tokens';

// Amazon allows its synchronous calls 30 seconds.
const ADS_TIMEOUT_MS = 35_000;

export type AdsConnection = { context: AmazonContext; region: Region; grant: Grant };

type AdsRequest = Pick<HttpRequest, 'operationName' | 'retryCount'> & {
  path: string;
  /** A request with a body is a POST. */
  json?: unknown;
  profileId?: string;
  mediaType?: string;
};

/** Ids arrive as JSON numbers or strings, and are always kept as strings. */
export const adsIdSchema = z.union([z.string(), z.int().transform(String)]);

export function createAdsGrant(context: AmazonContext, refreshToken: string): Grant {
  return { client: context.amazon.adsClient, refreshToken, revokedErrorCode: 'ads_revoked' };
}

export function callAdsApi(
  { context, region, grant }: AdsConnection,
  { path, json, profileId, mediaType = 'application/json', ...request }: AdsRequest,
): Promise<HttpResponse> {
  const send = (accessToken: string) =>
    sendWithRetry({
      ...request,
      timeoutMs: ADS_TIMEOUT_MS,
      url: `${context.amazon.endpoints.adsApiUrls[region]}${path}`,
      method: json === undefined ? 'GET' : 'POST',
      headers: {
        authorization: `Bearer ${accessToken}`,
        // Older paths read the first name and /adsApi/v1 the second.
        'amazon-advertising-api-clientid': grant.client.id,
        'amazon-ads-clientid': grant.client.id,
        ...(profileId && { 'amazon-advertising-api-scope': profileId }),
        'content-type': mediaType,
        accept: mediaType,
      },
      body: json === undefined ? undefined : JSON.stringify(json),
    });
  return sendAuthorized(context, grant, send, ({ status }) => status === 401);
}

/** A number that a double would round, such as a 64-bit id, reaches `schema` as a string. */
export function parseAdsResponse<Schema extends z.ZodType>(
  response: HttpResponse,
  schema: Schema,
): z.infer<Schema> {
  const parseNumber = (text: string) =>
    isSafeNumber(text, { approx: true }) ? Number(text) : text;
  return parseResponse(response, schema, (text) => parseLosslessJson(text, null, parseNumber));
}
