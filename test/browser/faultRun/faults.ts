import type { ForcedReply } from '../../../dev/simulator/interception';

export type Random = () => number;

const AMAZON_PATHS = [
  '/auth/o2/token',
  '/sales/v1/orderMetrics',
  '/orders/2026-01-01/orders',
  '/reports/2021-06-30/reports',
  '/reports/2021-06-30/documents',
  '/sellers/v1/',
  '/catalog/',
  '/v2/profiles',
  '/adsApi/v1/create/reports',
  '/adsApi/v1/retrieve/reports',
  '/adsApi/v1/query/campaigns',
  '/budget/usage',
  // Matches every request, report downloads included.
  '/',
];

const FAULTS: Omit<ForcedReply, 'path'>[] = [
  { status: 429, body: '{"errors":[{"code":"QuotaExceeded"}]}' },
  { status: 500, body: '{"errors":[{"code":"InternalFailure"}]}' },
  { status: 503, body: '<html>Service Unavailable</html>' },
  { status: 403, body: '{"errors":[{"code":"Unauthorized","details":""}]}' },
  { status: 200, body: '<html>Maintenance</html>' },
  { status: 200, body: '{}' },
  { status: 200, body: '' },
  { isTruncated: true },
];

/** Outlasts the backend's timeout for the Selling Partner API, in real time. */
export const TIMEOUT_FAULT: ForcedReply = {
  path: '/orders/2026-01-01/orders',
  delayMs: 16_000,
  times: 1,
};

export function pickRandom<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random() * items.length)];
}

/** Five repeats outlast the backend's retries. */
export function generateFault(random: Random): ForcedReply {
  return {
    path: pickRandom(random, AMAZON_PATHS),
    times: pickRandom(random, [1, 2, 5]),
    ...pickRandom(random, FAULTS),
  };
}
