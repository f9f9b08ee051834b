import { Router } from 'express';
import { ADS_CLIENT } from '../../credentials';
import { issueCode } from '../auth/grants';
import { beginConsent } from '../auth/signInPages';
import { getRegisteredRedirectUri } from '../auth/tokenEndpoint';
import { HttpError } from '../httpError';
import type { Simulator } from '../simulator';

export function createAdsConsent(simulator: Simulator): Router {
  return Router().get('/ads-consent/:region/ap/oa', ({ query }, response) => {
    const redirectUri = getRegisteredRedirectUri(simulator);
    if (
      query.client_id !== ADS_CLIENT.id ||
      query.redirect_uri !== redirectUri ||
      query.response_type !== 'code'
    ) {
      throw new HttpError(400, {
        error: 'client_id, redirect_uri or response_type is not registered',
      });
    }
    const buildReturnUrl = (parameters: Record<string, string>) =>
      `${redirectUri}?${new URLSearchParams({ ...parameters, state: String(query.state) })}`;
    if (query.scope !== 'advertising::campaign_management')
      return response.redirect(buildReturnUrl({ error: 'invalid_scope' }));

    response.send(
      beginConsent(simulator, {
        scopeDescription: 'advertising campaigns and reports',
        getAllowedUrl: (sellerId) =>
          buildReturnUrl({ code: issueCode(simulator, 'ads', sellerId) }),
        cancelledUrl: buildReturnUrl({ error: 'access_denied' }),
      }),
    );
  });
}
