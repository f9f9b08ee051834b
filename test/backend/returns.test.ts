import { expect, vi } from 'vitest';
import type { Period } from '../../core/periods';
import { mergeProductReturns, summarizeReturns } from '../../core/returns/returnRates';
import { resolveReturnsScope } from '../../core/returns/returnsScope';
import type { ScenarioInput } from '../../dev/simulator/scenario';
import { callBackend } from '../../src/services/api/backend';
import { getDeviceServices } from '../../src/services/deviceServices';
import { readUnitBlocks } from '../../src/services/figures/returnsTable';
import { syncReturns } from '../../src/services/sync/syncReturns';
import { getAccounts, getChannels, useAccountsStore } from '../../src/stores/accountsStore';
import { installMemoryStorage } from '../support/memoryStorage';
import { countCreatedReports, forceReportFile, formatFlatFile } from '../support/reportFiles';
import type { TestPhone } from '../support/testPhone';
import type { TestStack } from '../support/testStack';
import { test } from './fixtures';

// The app's sync and storage run here against the real backend. Only its transport is replaced.
vi.mock('../../src/services/api/backend', () => ({ callBackend: vi.fn() }));

const SELLER_ID = 'A1SELLER';
const ASIN = 'B000000001';
const FBA_HEADER = ['return-date', 'order-id', 'asin', 'quantity', 'license-plate-number'];
const CANCELLED_REPLY = {
  path: '/reports/2021-06-30/reports/',
  status: 200,
  body: '{"processingStatus":"CANCELLED"}',
};

function createOrder(id: string, marketplace: string, at: string, quantity: number) {
  return { id, marketplace, at, asin: ASIN, quantity, unitPrice: '10.00' };
}

async function connectSeller(stack: TestStack, phone: TestPhone, overrides: ScenarioInput = {}) {
  await stack.control.loadScenario({
    now: '2026-12-07T20:00:00Z',
    accounts: [{ sellerId: SELLER_ID, marketplaces: ['US', 'CA'] }],
    products: [{ asin: ASIN, title: 'Enamel camp mug' }],
    orders: [createOrder('1', 'US', '2026-12-01T20:00:00Z', 40)],
    returns: [{ orderId: '1', at: '2026-12-05T20:00:00Z', quantity: 3 }],
    ...overrides,
  });
  const { account } = await phone.connectSeller(SELLER_ID);
  useAccountsStore.setState({ accounts: [account] });
  vi.mocked(callBackend).mockImplementation((name, request) => phone.callOperation(name, request));
  const storedValues = installMemoryStorage();
  getDeviceServices().clock.getNowMs = () => stack.simulator.getNowMs();
  return storedValues;
}

async function syncAndSummarize(period: Period = { name: 'last7' }) {
  const channelSales = getChannels().map((channel) => ({ channel, series: null }));
  const scope = resolveReturnsScope(getAccounts()[0], channelSales, period);
  const { isPending, failures } = await syncReturns(scope, new AbortController().signal);
  const seriesKeys = scope.series.map(({ key }) => key);
  const summary = summarizeReturns(scope, await readUnitBlocks(SELLER_ID, seriesKeys, scope.range));
  const [product] = mergeProductReturns(summary.products);
  return { ...summary, ...product, isPending, failures: Object.fromEntries(failures) };
}

test('a cancelled seller-fulfilled report is no rows and no error', async ({ stack, phone }) => {
  await connectSeller(stack, phone);

  const result = await syncAndSummarize();

  expect(result).toMatchObject({ unitsReturned: 3, unitsSold: 40, firstMissingDay: null });
  expect(result.failures).toEqual({});
});

test('no report is requested again within four hours', async ({ stack, phone }) => {
  await connectSeller(stack, phone);
  await syncAndSummarize();

  await stack.control.jumpClock(239);
  await syncAndSummarize();

  // FBA returns and orders once for the account, and seller-fulfilled returns per marketplace.
  expect(await countCreatedReports(stack.control)).toBe(4);
});

test('a new day stays unknown until an FBA report may be requested', async ({ stack, phone }) => {
  await connectSeller(stack, phone, { now: '2026-12-07T07:00:00Z' });
  await syncAndSummarize();

  await stack.control.jumpClock(120);

  expect(await syncAndSummarize()).toMatchObject({
    coveredRange: { start: '2026-12-01', end: '2026-12-06' },
    unitsReturned: 3,
    isPending: false,
  });
});

test('cancelled reports erase no stored units', async ({ stack, phone }) => {
  await connectSeller(stack, phone);
  await syncAndSummarize();
  await stack.control.forceReply(CANCELLED_REPLY);
  await stack.control.jumpClock(300);

  expect(await syncAndSummarize()).toMatchObject({
    unitsReturned: 3,
    unitsSold: 40,
    failures: { fbaReturns: { cause: 'cancelled' } },
  });
});

test('a cancelled FBA report is replaced four hours later', async ({ stack, phone }) => {
  await connectSeller(stack, phone);
  await syncAndSummarize();
  await stack.control.forceReply(CANCELLED_REPLY);
  await stack.control.jumpClock(300);
  await syncAndSummarize();

  await stack.control.clearReplies();
  await stack.control.addRows({
    returns: [{ orderId: '1', at: '2026-12-05T20:00:00Z', quantity: 4 }],
  });
  await stack.control.jumpClock(300);

  expect((await syncAndSummarize()).unitsReturned).toBe(4);
});

test('a first FBA report that is cancelled is flagged', async ({ stack, phone }) => {
  await connectSeller(stack, phone);
  await stack.control.forceReply({ ...CANCELLED_REPLY, times: 1 });

  expect(await syncAndSummarize()).toMatchObject({ unitsSold: 40, lacksFbaReport: true });
});

test('an FBA return whose date changes between files is one unit', async ({ stack, phone }) => {
  await connectSeller(stack, phone);
  const forceReturnDay = (day: string) => {
    const row = [`${day}T20:00:00+00:00`, '111-0000002-0000002', ASIN, 1, 'LPN1'];
    return forceReportFile(stack.control, 'fbaReturns', formatFlatFile([FBA_HEADER, row]));
  };
  await forceReturnDay('2026-12-01');
  await syncAndSummarize();

  await forceReturnDay('2026-12-03');
  await stack.control.jumpClock(300);

  const thirdOfDecember = { start: '2026-12-03', end: '2026-12-03' };
  expect((await syncAndSummarize()).unitsReturned).toBe(1);
  expect((await syncAndSummarize({ name: 'custom', range: thirdOfDecember })).unitsReturned).toBe(
    1,
  );
});

test('a return that every marketplace’s file repeats counts once', async ({ stack, phone }) => {
  await connectSeller(stack, phone, { returns: [] });
  const rows = [
    ['Order ID', 'Return request date', 'Amazon RMA ID', 'ASIN', 'Return quantity'],
    ['1', '03-Dec-2026', 'RMA1', ASIN, 2],
  ];
  await forceReportFile(stack.control, 'merchantReturns', formatFlatFile(rows));

  expect((await syncAndSummarize({ name: 'last90' })).unitsReturned).toBe(2);
});

test('an unreadable first file leaves the period unknown, and is downloaded once', async ({
  stack,
  phone,
}) => {
  await connectSeller(stack, phone);
  await forceReportFile(stack.control, 'fbaReturns', 'Date range exceeded. Try fewer days');
  await syncAndSummarize();

  expect(await syncAndSummarize()).toMatchObject({
    coveredRange: null,
    products: [],
    failures: { fbaReturns: { cause: 'range_exceeded' } },
  });
  expect(await stack.control.listCalls('/documents/')).toHaveLength(2);
});

test('hourly orders across zones and a clock change each count once', async ({ stack, phone }) => {
  const times = Array.from({ length: 24 * 75 }, (_, hour) =>
    new Date(Date.UTC(2026, 8, 20, hour)).toISOString(),
  );
  await connectSeller(stack, phone, {
    accounts: [{ sellerId: SELLER_ID, marketplaces: ['US', 'BR'] }],
    orders: ['US', 'BR'].flatMap((country) =>
      times.map((at) => createOrder(country + at, country, at, 1)),
    ),
  });

  const range = { start: '2026-10-01', end: '2026-11-30' };
  const { unitsSold } = await syncAndSummarize({ name: 'custom', range });

  // 1 November has 25 hours in the US.
  expect(unitsSold).toBe(2 * 61 * 24 + 1);
});

test('a long import starts with the newest days and leaves health its quota', async ({
  stack,
  phone,
}) => {
  await connectSeller(stack, phone);

  const partial = await syncAndSummarize({ name: 'thisYear' });
  const health = await phone.callOperation('refreshHealth', { sellerId: SELLER_ID });

  expect(partial).toMatchObject({ isPending: true, coveredRange: { end: '2026-12-07' } });
  expect(health.snapshots).toHaveLength(2);
});

test('the poll finishes a long import with no 429', async ({ stack, phone }) => {
  await connectSeller(stack, phone);
  await syncAndSummarize({ name: 'thisYear' });

  await stack.control.advanceClock(15);
  const createdCount = await countCreatedReports(stack.control);
  const result = await syncAndSummarize({ name: 'thisYear' });

  expect(result.coveredRange).toEqual({ start: '2026-01-01', end: '2026-12-07' });
  expect(await countCreatedReports(stack.control)).toBe(createdCount);
  expect((await stack.control.listCalls()).filter(({ status }) => status === 429)).toEqual([]);
});

test('buyer text stays off the phone, and products stay out of the queue', async ({
  stack,
  phone,
}) => {
  const storedValues = await connectSeller(stack, phone);

  await syncAndSummarize();

  const phoneText = [...storedValues.values()].join();
  const queue = await stack.firestore.doc(`reportQueues/returns:${SELLER_ID}`).get();
  expect(phoneText).toContain('Enamel camp mug');
  expect(phoneText).not.toMatch(/Buyerville|Smaller than/);
  expect(JSON.stringify(queue.data())).not.toMatch(/Enamel|B000000001/);
});

test.for([
  { source: 'orders', range: { start: '2026-10-01', end: '2026-10-30' } },
  { source: 'fbaReturns', marketplaceId: 'A1PA6795UKMFR9' },
])('the invalid report %j is refused', async (report, { stack, phone }) => {
  await connectSeller(stack, phone);

  const request = { sellerId: SELLER_ID, requests: [{ report, minRequestedAtMs: 0 }] };

  await expect(phone.callOperation('requestUnitReports', request)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});
