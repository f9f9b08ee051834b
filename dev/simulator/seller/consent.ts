import { randomUUID } from 'node:crypto';
import { Router, type Request } from 'express';
import { APPLICATION_ID } from '../../credentials';
import { issueCode } from '../auth/grants';
import { beginConsent } from '../auth/signInPages';
import { getRegisteredRedirectUri } from '../auth/tokenEndpoint';
import { HttpError } from '../httpError';
import { defineScenarioState, type Simulator } from '../simulator';

const CONFIRM_PATH = `/apps/authorize/confirm/${APPLICATION_ID}`;

const getSellerIdsByAmazonState = defineScenarioState(() => new Map<string, string>());

export function createSellerConsent(simulator: Simulator): Router {
  function assertRedirectUri({ query }: Request): void {
    if (
      query.redirect_uri !== undefined &&
      query.redirect_uri !== getRegisteredRedirectUri(simulator)
    ) {
      throw new HttpError(400, { code: 'MD5101', message: 'redirect_uri is not registered' });
    }
  }

  function buildRedirectUrl(sellerId: string, state: string): string {
    const spapi_oauth_code = issueCode(simulator, 'seller', sellerId);
    const query = new URLSearchParams({ state, selling_partner_id: sellerId, spapi_oauth_code });
    return `${getRegisteredRedirectUri(simulator)}?${query}`;
  }

  function buildLoginUrl(sellerId: string): string {
    const amazon_state = randomUUID();
    getSellerIdsByAmazonState(simulator).set(amazon_state, sellerId);
    const amazon_callback_uri = `${simulator.url}${CONFIRM_PATH}`;
    const query = new URLSearchParams({
      amazon_callback_uri,
      amazon_state,
      selling_partner_id: sellerId,
    });
    return `${simulator.functionsUrl}/oauth/login?${query}`;
  }

  return Router()
    .get('/apps/authorize/consent', (request, response) => {
      if (request.query.application_id !== APPLICATION_ID) {
        throw new HttpError(400, { code: 'MD1000', message: 'application_id is not published' });
      }
      assertRedirectUri(request);
      const state = String(request.query.state);
      const getAllowedUrl = (sellerId: string) =>
        simulator.ledger.loginUriHop ? buildLoginUrl(sellerId) : buildRedirectUrl(sellerId, state);
      response.send(
        beginConsent(simulator, { scopeDescription: 'orders, sales and reports', getAllowedUrl }),
      );
    })
    .get(CONFIRM_PATH, (request, response) => {
      assertRedirectUri(request);
      const amazonState = String(request.query.amazon_state);
      const sellerId = getSellerIdsByAmazonState(simulator).get(amazonState);
      if (!sellerId) throw new HttpError(400, { message: 'amazon_state is unknown or used' });
      getSellerIdsByAmazonState(simulator).delete(amazonState);
      response.redirect(buildRedirectUrl(sellerId, String(request.query.state)));
    });
}
