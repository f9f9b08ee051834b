import { posix } from 'node:path';
import { parse as parseCookies } from 'cookie';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { marketplaceIdSchema, sellerIdSchema } from '../../../core/contracts/primitives';
import { GRANT_KINDS, SIGN_IN_LIFETIME_MS } from '../../../core/contracts/session';
import { OperationError, getErrorCode, type ErrorCode } from '../../../core/errors';
import type { BackendContext } from '../context';
import { logFailure } from '../logFailure';
import { continueSignIn, finishSignIn, startSignIn } from '../services/signIn/browserFlow';
import { sendPage, type PageName } from './oauthPages';
import { enforceOpenEndpointLimits } from './openEndpointLimits';

// Firebase Hosting forwards no other cookie name to a function.
const STATE_COOKIE = '__session';

const PAGE_NAMES_BY_CODE: Partial<Record<ErrorCode, PageName>> = {
  invalid_request: 'invalid',
  code_invalid: 'expired',
  throttled: 'throttled',
};

const parameterSchema = z.string().min(1).max(2048);

const startQuerySchema = z.object({
  grant: z.enum(GRANT_KINDS),
  marketplace_id: marketplaceIdSchema,
  seller_id: sellerIdSchema.optional(),
  redirect_uri: parameterSchema,
  state: z.string().min(8).max(128),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

const loginQuerySchema = z.object({
  amazon_callback_uri: parameterSchema,
  amazon_state: parameterSchema,
});

const callbackQuerySchema = z.object({
  state: parameterSchema.optional(),
  code: parameterSchema.optional(),
  error: z.string().max(64).optional(),
  spapi_oauth_code: parameterSchema.optional(),
  selling_partner_id: parameterSchema.optional(),
});

type OauthHandler = (
  context: BackendContext,
  request: Request,
  response: Response,
) => Promise<void>;

function parseQuery<Query>(request: Request, schema: z.ZodType<Query>): Query {
  const result = schema.safeParse(request.query);
  if (result.success) return result.data;
  const parameterName = String(result.error.issues[0]?.path[0]);
  throw new OperationError('invalid_request', `query parameter ${parameterName} is invalid`);
}

function readStateCookie(request: Request): string | undefined {
  return parseCookies(request.headers.cookie ?? '')[STATE_COOKIE];
}

const handleStart: OauthHandler = async (context, request, response) => {
  const query = parseQuery(request, startQuerySchema);
  const { state, consentUrl } = await startSignIn(context, {
    grantKind: query.grant,
    marketplaceId: query.marketplace_id,
    expectedSellerId: query.seller_id ?? null,
    returnUrl: query.redirect_uri,
    appState: query.state,
    codeChallenge: query.code_challenge,
  });
  // The cookie binds the state to this browser, and carries it to Amazon's Login URI hop.
  response.cookie(STATE_COOKIE, state, {
    httpOnly: true,
    sameSite: 'lax',
    secure: context.oauthUrl.startsWith('https:'),
    maxAge: SIGN_IN_LIFETIME_MS,
  });
  response.redirect(consentUrl);
};

const handleLogin: OauthHandler = async (context, request, response) => {
  const query = parseQuery(request, loginQuerySchema);
  const hop = { callbackUri: query.amazon_callback_uri, amazonState: query.amazon_state };
  const confirmationUrl = await continueSignIn(context, hop, readStateCookie(request));
  if (confirmationUrl) response.redirect(confirmationUrl);
  else sendPage(response, 'openApp');
};

const handleCallback: OauthHandler = async (context, request, response) => {
  const query = parseQuery(request, callbackQuerySchema);
  if (!query.state) return sendPage(response, 'openApp');
  if (query.state !== readStateCookie(request)) {
    throw new OperationError('code_invalid', 'state does not match the state cookie');
  }
  const returnUrl = await finishSignIn(context, query.state, {
    amazonCode: query.spapi_oauth_code ?? query.code,
    oauthError: query.error,
    claimedSellerId: query.selling_partner_id,
  });
  response.redirect(returnUrl);
};

const HANDLERS = new Map([
  ['start', handleStart],
  ['login', handleLogin],
  ['callback', handleCallback],
]);

export const handleOauthRequest: OauthHandler = async (context, request, response) => {
  response.set({
    'Referrer-Policy': 'no-referrer',
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
  });
  const handler = HANDLERS.get(posix.basename(request.path));
  if (!handler || request.method !== 'GET') return sendPage(response, 'notFound');
  try {
    enforceOpenEndpointLimits(request);
    await handler(context, request, response);
  } catch (error) {
    logFailure('oauth', error);
    sendPage(response, PAGE_NAMES_BY_CODE[getErrorCode(error)] ?? 'failed');
  }
};
