import type { Request } from 'express';
import { prettifyError, type z } from 'zod';
import { createAdsApiError } from './authorization';

/** Checks the media types and the body as Amazon does, with its error shape. */
export function parseApiRequest<Schema extends z.ZodType>(
  request: Request,
  schema: Schema,
  mediaType = 'application/json',
): z.output<Schema> {
  if (request.get('Content-Type') !== mediaType)
    throw createAdsApiError(415, 'UNSUPPORTED_MEDIA_TYPE', `Content-Type must be ${mediaType}`);
  if (request.get('Accept') !== mediaType)
    throw createAdsApiError(406, 'NOT_ACCEPTABLE', `Accept must be ${mediaType}`);
  const result = schema.safeParse(request.body);
  if (!result.success) throw createAdsApiError(400, 'BAD_REQUEST', prettifyError(result.error));
  return result.data;
}
