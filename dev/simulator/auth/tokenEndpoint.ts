import { Router, urlencoded } from 'express';
import { ADS_CLIENT, SELLER_CLIENT } from '../../credentials';
import { HttpError } from '../httpError';
import type { Simulator } from '../simulator';
import {
  ACCESS_TOKEN_SECONDS,
  consumeCode,
  findActiveGrant,
  issueAccessToken,
  type GrantKind,
} from './grants';

type TokenForm = Partial<Record<string, string>>;

/** The one Redirect URI that is registered, for seller and ads consent alike. */
export function getRegisteredRedirectUri(simulator: Simulator): string {
  return `${simulator.functionsUrl}/oauth/callback`;
}

function authenticateClient({ client_id, client_secret }: TokenForm): GrantKind {
  if (client_id === SELLER_CLIENT.id && client_secret === SELLER_CLIENT.secret) return 'seller';
  if (client_id === ADS_CLIENT.id && client_secret === ADS_CLIENT.secret) return 'ads';
  throw new HttpError(401, {
    error: 'invalid_client',
    error_description: 'Client authentication failed',
  });
}

function createInvalidGrantError(parameterName: string): HttpError {
  const error_description = `The request has an invalid grant parameter : ${parameterName}`;
  return new HttpError(400, { error: 'invalid_grant', error_description });
}

function resolveGrant(simulator: Simulator, form: TokenForm) {
  const kind = authenticateClient(form);
  if (form.grant_type === 'refresh_token') {
    const grant = findActiveGrant(simulator, form.refresh_token ?? '');
    if (grant?.kind !== kind) throw createInvalidGrantError('refresh_token');
    return grant;
  }
  if (form.grant_type !== 'authorization_code')
    throw new HttpError(400, { error: 'unsupported_grant_type' });
  if (form.redirect_uri !== getRegisteredRedirectUri(simulator))
    throw createInvalidGrantError('redirect_uri');
  const grant = consumeCode(simulator, form.code ?? '');
  if (grant?.kind !== kind) throw createInvalidGrantError('code');
  return grant;
}

export function createTokenEndpoint(simulator: Simulator): Router {
  return Router().post('/auth/o2/token', urlencoded(), (request, response) => {
    const grant = resolveGrant(simulator, request.body ?? {});
    response.json({
      access_token: issueAccessToken(simulator, grant),
      refresh_token: grant.refreshToken,
      token_type: 'bearer',
      expires_in: ACCESS_TOKEN_SECONDS,
    });
  });
}
