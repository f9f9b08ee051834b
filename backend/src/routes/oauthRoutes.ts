import { posix } from 'node:path';
import { parse as parseCookies } from 'cookie';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { marketplaceIdSchema } from '../../../core/contracts/primitives';
import { GRANT_KINDS } from '../../../core/contracts/session';
import type { BackendContext } from '../context';
import { logFailure } from '../logFailure';
import {
  SIGN_IN_LIFETIME_MS,
  continueSignIn,
  finishSignIn,
  startSignIn,
} from '../services/signIn/browserFlow';

// Firebase Hosting forwards no other cookie name to a function.
const STATE_COOKIE = '__session';

const parameterSchema = z.string().min(1).max(2048);

const startQuerySchema = z.object({
  grant: z.enum(GRANT_KINDS),
  marketplace_id: marketplaceIdSchema,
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
  state: parameterSchema,
  code: parameterSchema.optional(),
  spapi_oauth_code: parameterSchema.optional(),
  selling_partner_id: parameterSchema.optional(),
});

type OauthHandler = (
  context: BackendContext,
  request: Request,
  response: Response,
) => Promise<void>;

const handleStart: OauthHandler = async (context, request, response) => {
  const query = startQuerySchema.parse(request.query);
  const { state, consentUrl } = await startSignIn(context, {
    grantKind: query.grant,
    marketplaceId: query.marketplace_id,
    returnUrl: query.redirect_uri,
    appState: query.state,
    codeChallenge: query.code_challenge,
  });
  // Amazon's Login URI hop omits our state, so a cookie carries it there.
  response.cookie(STATE_COOKIE, state, {
    httpOnly: true,
    sameSite: 'lax',
    secure: context.oauthUrl.startsWith('https:'),
    maxAge: SIGN_IN_LIFETIME_MS,
  });
  response.redirect(consentUrl);
};

const handleLogin: OauthHandler = async (context, request, response) => {
  const query = loginQuerySchema.parse(request.query);
  const state = parameterSchema.parse(parseCookies(request.headers.cookie ?? '')[STATE_COOKIE]);
  const hop = { callbackUri: query.amazon_callback_uri, amazonState: query.amazon_state };
  response.redirect(continueSignIn(context, hop, state));
};

const handleCallback: OauthHandler = async (context, request, response) => {
  const query = callbackQuerySchema.parse(request.query);
  response.redirect(
    await finishSignIn(context, {
      state: query.state,
      amazonCode: query.spapi_oauth_code ?? query.code,
      claimedSellerId: query.selling_partner_id,
    }),
  );
};

const HANDLERS = new Map([
  ['start', handleStart],
  ['login', handleLogin],
  ['callback', handleCallback],
]);

export const handleOauthRequest: OauthHandler = async (context, request, response) => {
  response.set({ 'Referrer-Policy': 'no-referrer', 'Cache-Control': 'no-store' });
  const handler = HANDLERS.get(posix.basename(request.path));
  if (!handler || request.method !== 'GET') {
    response.sendStatus(404);
    return;
  }
  try {
    await handler(context, request, response);
  } catch (error) {
    logFailure('oauth', error);
    response
      .status(400)
      .type('text')
      .send('This sign-in cannot continue. Open Soldbell and connect again.');
  }
};
