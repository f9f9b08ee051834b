import { expect } from 'vitest';
import { createGrant, issueAccessToken } from '../../dev/simulator/auth/grants';
import { STORES } from '../../dev/simulator/stores';
import { test } from './fixtures';

const US = 'ATVPDKIKX0DER';
const CA = 'A2EUQ1WTGCTBG2';
const SELLER_ID = 'A1SELLER';
const TODAY = { start: '2027-01-07', end: '2027-01-07' };
const METRICS_PATH = '/sales/v1/orderMetrics';

const buildOrder = (at) => ({
  id: at,
  marketplace: 'US',
  at,
  asin: 'B1',
  quantity: 3,
  unitPrice: '19.99',
});

async function connectSeller({ stack, phone }, { marketplaces = ['US', 'CA'], orders = [] } = {}) {
  await stack.control.loadScenario({
    now: '2027-01-07T20:00:00Z',
    accounts: [{ sellerId: SELLER_ID, marketplaces }],
    orders,
  });
  return (await phone.connectSeller(SELLER_ID)).account;
}

async function fetchChunks(phone, period = TODAY, marketplaceIds = [US]) {
  return (
    await phone.streamOperation('streamSales', { sellerId: SELLER_ID, marketplaceIds, period })
  ).chunks;
}

function buildMetricsBody(totalSales, rowCount = 1) {
  const row = {
    interval: '2027-01-07T00:00-08:00--2027-01-08T00:00-08:00',
    orderCount: 1,
    unitCount: 2,
    totalSales,
  };
  return JSON.stringify({ payload: Array(rowCount).fill(row) });
}

test('non-retail participations are left out of the account', async ({ stack, phone }) => {
  const account = await connectSeller({ stack, phone }, { marketplaces: ['US'] });

  expect(account.marketplaces.map(({ id }) => id)).toEqual([US]);
});

test('a US order at 03:00 UTC belongs to the previous day', async ({ stack, phone }) => {
  await connectSeller({ stack, phone }, { orders: [buildOrder('2027-01-07T03:00:00Z')] });

  const chunks = await fetchChunks(phone, { start: '2027-01-06', end: '2027-01-07' });

  expect(chunks).toMatchObject([
    {
      start: '2027-01-06',
      currency: 'USD',
      rows: [
        [1, 3, 5997],
        [0, 0, 0],
      ],
    },
  ]);
});

test('the day on which daylight saving ends counts 25 hours', async ({ stack, phone }) => {
  const times = [
    '2026-11-01T06:59:59Z',
    '2026-11-01T07:00:00Z',
    '2026-11-02T07:59:59Z',
    '2026-11-02T08:00:00Z',
  ];
  await connectSeller({ stack, phone }, { orders: times.map(buildOrder) });

  const [{ rows }] = await fetchChunks(phone, { start: '2026-11-01', end: '2026-11-01' });

  expect(rows).toEqual([[2, 6, 11994]]);
});

test('a period is clamped to the two years that Amazon serves', async ({ stack, phone }) => {
  await connectSeller({ stack, phone });

  const [{ start, rows }] = await fetchChunks(phone, { start: '2000-01-01', end: '2099-01-01' });

  expect({ start, dayCount: rows.length }).toEqual({ start: '2025-01-08', dayCount: 730 });
});

test('all 16 European marketplaces import with one accepted call each', async ({
  stack,
  phone,
}) => {
  const stores = STORES.filter(({ region }) => region === 'EU');
  await connectSeller(
    { stack, phone },
    { marketplaces: stores.map(({ countryCode }) => countryCode) },
  );

  await fetchChunks(
    phone,
    { start: '2025-01-01', end: '2027-01-08' },
    stores.map(({ id }) => id),
  );

  expect((await stack.control.listCalls(METRICS_PATH)).map(({ status }) => status)).toEqual(
    Array(16).fill(200),
  );
});

test.for([
  ['two marketplaces', { marketplaceIds: `${US},${CA}` }, 400],
  ['a one-digit offset', { interval: '2027-01-06T00:00:00-8:00--2027-01-07T00:00:00-08:00' }, 400],
  ['a stale offset', { interval: '2027-01-06T00:00:00-07:00--2027-01-07T00:00:00-08:00' }, 400],
  ['a well-formed query', {}, 200],
])(
  'the simulator answers %s as Amazon does',
  async ([, parameters, expectedStatus], { stack, phone }) => {
    await connectSeller({ stack, phone });
    const accessToken = issueAccessToken(
      stack.simulator,
      createGrant(stack.simulator, 'seller', SELLER_ID),
    );
    const query = new URLSearchParams({
      marketplaceIds: US,
      interval: '2027-01-06T00:00:00-08:00--2027-01-07T00:00:00-08:00',
      granularity: 'Day',
      granularityTimeZone: 'America/Los_Angeles',
      ...parameters,
    });

    const response = await fetch(`${stack.simulator.url}/seller-api/NA${METRICS_PATH}?${query}`, {
      headers: { 'x-amz-access-token': accessToken },
    });

    expect(response.status).toBe(expectedStatus);
  },
);

test('an amount sent as a string is read like a number', async ({ stack, phone }) => {
  await connectSeller({ stack, phone });
  await stack.control.forceReply({
    path: METRICS_PATH,
    status: 200,
    body: buildMetricsBody({ amount: '19.99', currencyCode: 'USD' }),
  });

  expect(await fetchChunks(phone)).toMatchObject([{ rows: [[1, 2, 1999]] }]);
});

test.for([
  ['another currency', buildMetricsBody({ amount: 5, currencyCode: 'EUR' })],
  ['a repeated day', buildMetricsBody({ amount: 5, currencyCode: 'USD' }, 2)],
  ['an amount that is not a number', buildMetricsBody({ amount: 'N/A', currencyCode: 'USD' })],
  ['no rows', '{"payload":[]}'],
  ['truncated JSON', '{"payload":[{"inter'],
])('a response with %s is refused', async ([, body], { stack, phone }) => {
  await connectSeller({ stack, phone });
  await stack.control.forceReply({ path: METRICS_PATH, status: 200, body });

  expect(await fetchChunks(phone)).toEqual([
    { ok: false, marketplaceId: US, errorCode: 'unexpected_response' },
  ]);
});

test.for([429, 500])('a passing %i is retried', async (status, { stack, phone }) => {
  await connectSeller({ stack, phone });
  await stack.control.forceReply({ path: METRICS_PATH, status, times: 1 });

  expect(await fetchChunks(phone)).toMatchObject([{ ok: true }]);
});

test('a throttled marketplace fails after four attempts and delays no other', async ({
  stack,
  phone,
}) => {
  await connectSeller({ stack, phone });
  await stack.control.forceReply({ path: US, status: 429 });

  const chunks = await fetchChunks(phone, TODAY, [US, CA]);

  expect(chunks).toMatchObject([
    { marketplaceId: CA, ok: true },
    { marketplaceId: US, errorCode: 'throttled' },
  ]);
  expect(await stack.control.listCalls(US)).toHaveLength(4);
});

test('an expired access token is refreshed once for all marketplaces', async ({ stack, phone }) => {
  await connectSeller({ stack, phone });
  await stack.control.jumpClock(61);

  await fetchChunks(phone, TODAY, [US, CA]);

  // The first token call is the sign-in's.
  expect(await stack.control.listCalls('/auth/o2/token')).toHaveLength(2);
});

test('a marketplace outside the account is refused', async ({ stack, phone }) => {
  await connectSeller({ stack, phone }, { marketplaces: ['US'] });

  await expect(fetchChunks(phone, TODAY, [CA])).rejects.toMatchObject({ code: 'invalid_request' });
});

test('hourly orders are indexed by the marketplace’s local hour', async ({ stack, phone }) => {
  await connectSeller(
    { stack, phone },
    { orders: ['2026-12-31T08:00:00Z', '2027-01-01T07:59:00Z'].map(buildOrder) },
  );

  const { results } = await phone.callOperation('getHourlyOrders', {
    sellerId: SELLER_ID,
    days: [{ marketplaceId: US, day: '2026-12-31' }],
  });

  expect(results[0].orderCounts).toEqual([1, ...Array(22).fill(0), 1]);
});
