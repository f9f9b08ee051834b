import { expect } from 'vitest';
import type { ScenarioInput } from '../../dev/simulator/scenario';
import { countCreatedReports, forceReportFile } from '../support/reportFiles';
import type { TestPhone } from '../support/testPhone';
import type { TestStack } from '../support/testStack';
import { test } from './fixtures';

const SELLER_ID = 'A1SELLER';
const GB = 'A1F83G8C2ARO7P';
const DE = 'A1PA6795UKMFR9';
const FIRST_SNAPSHOTS = [
  { marketplaceId: GB, rating: 248, status: 'normal' },
  { marketplaceId: DE, rating: 150, status: 'at_risk' },
];

const refreshHealth = (phone: TestPhone) =>
  phone.callOperation('refreshHealth', { sellerId: SELLER_ID });

async function connectSeller(stack: TestStack, phone: TestPhone, overrides: ScenarioInput = {}) {
  await stack.control.loadScenario({
    now: '2027-01-07T14:00:00Z',
    accounts: [{ sellerId: SELLER_ID, marketplaces: ['GB', 'DE'] }],
    health: [
      { marketplace: 'GB', score: 248 },
      { marketplace: 'DE', score: 150, status: 'AT_RISK' },
    ],
    ...overrides,
  });
  await phone.connectSeller(SELLER_ID);
}

test('one call and one report give every marketplace’s rating', async ({ stack, phone }) => {
  await connectSeller(stack, phone);

  const result = await refreshHealth(phone);

  expect(result).toMatchObject({ snapshots: FIRST_SNAPSHOTS, isReportPending: false });
  expect(await countCreatedReports(stack.control)).toBe(1);
});

test('a new report is requested after four hours and no sooner', async ({ stack, phone }) => {
  await connectSeller(stack, phone);
  await refreshHealth(phone);
  await stack.control.addRows({ health: [{ marketplace: 'GB', score: 90 }] });

  await stack.control.jumpClock(238);
  expect((await refreshHealth(phone)).snapshots[0].rating).toBe(248);

  await stack.control.jumpClock(2);
  expect((await refreshHealth(phone)).snapshots[0]).toMatchObject({
    rating: 90,
    status: 'critical',
  });
});

test('a slow report that finished a day ago is still collected', async ({ stack, phone }) => {
  await connectSeller(stack, phone, { reportMinutes: 20 });
  expect(await refreshHealth(phone)).toMatchObject({ snapshots: [], isReportPending: true });

  await stack.control.jumpClock(24 * 60);

  expect((await refreshHealth(phone)).snapshots).toMatchObject(FIRST_SNAPSHOTS);
});

test('a report that hangs for a day keeps the rating and piles up no requests', async ({
  stack,
  phone,
}) => {
  await connectSeller(stack, phone);
  await refreshHealth(phone);
  await stack.control.addRows({ reportMinutes: 100_000 });

  for (let hour = 0; hour < 24; hour += 2) {
    await stack.control.jumpClock(120);
    expect((await refreshHealth(phone)).snapshots).toMatchObject(FIRST_SNAPSHOTS);
  }

  const hungReportCount = (await countCreatedReports(stack.control)) - 1;
  expect(hungReportCount).toBeGreaterThan(1);
  expect(hungReportCount).toBeLessThanOrEqual(6);
});

test('an unreadable report names its cause and keeps the ratings', async ({ stack, phone }) => {
  await connectSeller(stack, phone);
  await refreshHealth(phone);
  await forceReportFile(stack.control, 'health', '{"accountStatuses": [');
  await stack.control.jumpClock(240);

  expect(await refreshHealth(phone)).toMatchObject({
    snapshots: FIRST_SNAPSHOTS,
    failure: { cause: 'corrupt_file' },
  });
});

test('a marketplace that a report omits keeps its earlier snapshot', async ({ stack, phone }) => {
  await connectSeller(stack, phone);
  const first = await refreshHealth(phone);
  const report = { accountStatuses: [{ marketplaceId: GB, status: 'DEACTIVATED' }] };
  await forceReportFile(stack.control, 'health', JSON.stringify(report));
  await stack.control.jumpClock(240);

  expect((await refreshHealth(phone)).snapshots).toMatchObject([
    { marketplaceId: GB, rating: null, status: 'critical' },
    first.snapshots[1],
  ]);
});

test('repeated failures of createReport are reported as an outage', async ({ stack, phone }) => {
  await connectSeller(stack, phone);
  await stack.control.forceReply({ path: '/reports/', status: 500 });

  const failures = [];
  for (let minute = 0; minute < 3; minute += 1) {
    failures.push((await refreshHealth(phone)).failure);
    await stack.control.jumpClock(1);
  }

  expect(failures).toEqual([null, null, { cause: 'amazon_unavailable' }]);
});

test('a failed download is repeated without a new report', async ({ stack, phone }) => {
  await connectSeller(stack, phone);
  await stack.control.forceReply({ path: '/seller/', status: 503, times: 1 });
  expect((await refreshHealth(phone)).failure).toEqual({ cause: 'amazon_unavailable' });

  expect((await refreshHealth(phone)).snapshots).toMatchObject(FIRST_SNAPSHOTS);
  expect(await countCreatedReports(stack.control)).toBe(1);
});
