import type { Request } from 'express';
import { checkAccessToken } from '../auth/grants';
import { HttpError } from '../httpError';
import { tryConsumeQuota } from '../rateLimits';
import type { Account } from '../scenario';
import type { Simulator } from '../simulator';
import { getStore, type Store } from '../stores';

const QUOTAS = {
  getMarketplaceParticipations: { perSecond: 0.016, burst: 15 },
  getMyFeesEstimateForASIN: { perSecond: 1, burst: 2 },
  getOrderMetrics: { perSecond: 0.5, burst: 15 },
  searchOrders: { perSecond: 0.0056, burst: 20 },
  createReport: { perSecond: 0.0167, burst: 15 },
  getReport: { perSecond: 2, burst: 15 },
  getReportDocument: { perSecond: 0.0167, burst: 15 },
  searchCatalogItems: { perSecond: 2, burst: 2 },
};

export function createSellerApiError(
  status: number,
  code: string,
  message: string,
  details = '',
): HttpError {
  return new HttpError(status, { errors: [{ code, message, details }] });
}

export function createInvalidInputError(message: string): HttpError {
  return createSellerApiError(400, 'InvalidInput', message);
}

export function createAccessDeniedError(details = ''): HttpError {
  return createSellerApiError(
    403,
    'Unauthorized',
    'Access to requested resource is denied.',
    details,
  );
}

/** Checks the access token, the region and the operation's rate limit, as Amazon's gateway does. */
export function authorizeSellerRequest(
  simulator: Simulator,
  request: Request,
  operationName: keyof typeof QUOTAS,
): Account {
  const accessToken = request.get('x-amz-access-token');
  if (!accessToken) throw createAccessDeniedError('Access token is missing in the request header.');
  const grant = checkAccessToken(simulator, 'seller', accessToken);
  if (grant === 'expired')
    throw createAccessDeniedError('The access token you provided has expired.');
  if (grant === 'invalid')
    throw createAccessDeniedError(
      'The access token you provided is revoked, malformed or invalid.',
    );

  const account = simulator.ledger.accounts.get(grant.sellerId);
  const isOwnRegion = (countryCode: string) =>
    request.baseUrl.endsWith(`/${getStore(countryCode).region}`);
  if (!account?.marketplaces.every(isOwnRegion)) throw createAccessDeniedError();

  const quota = QUOTAS[operationName];
  if (!tryConsumeQuota(simulator, `${account.sellerId}:${operationName}`, quota)) {
    throw createSellerApiError(
      429,
      'QuotaExceeded',
      'You exceeded your quota for the requested resource.',
    );
  }
  request.res?.set('x-amzn-RateLimit-Limit', String(quota.perSecond));
  return account;
}

export function getAccountStore(account: Account, marketplaceId: unknown): Store {
  const store = account.marketplaces.map(getStore).find(({ id }) => id === marketplaceId);
  if (!store) throw createInvalidInputError(`Invalid marketplace id ${String(marketplaceId)}`);
  return store;
}
