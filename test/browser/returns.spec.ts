import type { Page } from '@playwright/test';
import type { ScenarioInput } from '../../dev/simulator/scenario';
import { countCreatedReports, forceReportFile, formatFlatFile } from '../support/reportFiles';
import type { SimulatorControl } from '../support/simulatorControl';
import type { AppDriver } from './AppDriver';
import { expectAccessible } from './assertions';
import { expect, test } from './fixtures';

const MUG = 'B000000001';
const PAN = 'B000000002';
const LID = 'B000000003';
const FBA_HEADER = ['return-date', 'order-id', 'asin', 'quantity', 'license-plate-number'];

function createOrder(id: string, marketplace: string, day: string, asin: string, quantity: number) {
  return { id, marketplace, at: `${day}T10:00:00Z`, asin, quantity, unitPrice: '10.00' };
}

// In the last 90 days: 2 of 40 mugs, 1 of 8 pans, and 1 lid that was sold before them.
const SCENARIO: ScenarioInput = {
  now: '2027-01-07T12:00:00Z',
  accounts: [{ sellerId: 'A1SELLER', marketplaces: ['GB', 'DE', 'FR', 'IT'] }],
  products: [
    { asin: MUG, title: 'Enamel camp mug' },
    { asin: PAN, title: '"Big pan' },
    { asin: LID, title: 'Glass lid' },
  ],
  orders: [
    createOrder('1', 'GB', '2026-10-12', MUG, 25),
    createOrder('2', 'DE', '2026-11-20', MUG, 5),
    createOrder('3', 'FR', '2027-01-07', MUG, 10),
    { ...createOrder('4', 'IT', '2026-10-15', PAN, 8), fulfilledBy: 'MERCHANT' },
    createOrder('5', 'FR', '2026-06-20', LID, 4),
    { ...createOrder('6', 'GB', '2026-12-01', MUG, 9), status: 'CANCELLED' },
    { ...createOrder('7', 'GB', '2026-12-02', MUG, 9), kind: 'multiChannel' },
  ],
  returns: [
    { orderId: '1', at: '2026-11-02T10:00:00Z', quantity: 2 },
    { orderId: '4', at: '2026-12-10T10:00:00Z', quantity: 1 },
    { orderId: '5', at: '2027-01-05T10:00:00Z', quantity: 1 },
  ],
};

const getRate = (page: Page, asin: string) => page.getByTestId(`return-rate-${asin}`);

async function openReturns({ page }: AppDriver, periodName = 'last90'): Promise<void> {
  await page.getByTestId('tab-analytics').click();
  await page.getByTestId('analytics-returns').click();
  await page.getByTestId(`period-${periodName}`).click();
}

async function refreshFiveHoursLater(page: Page, control: SimulatorControl): Promise<void> {
  await control.jumpClock(300);
  await page.getByTestId('refresh').click();
}

test('90 days of four marketplaces show each product’s rate and counts at once', async ({
  app,
  control,
  page,
}) => {
  await app.signIn(SCENARIO);

  await openReturns(app);

  await expect(page.getByTestId('returns-total')).toContainText('Oct 10, 2026 – Jan 7, 2027');
  await expect(getRate(page, MUG)).toHaveText('5.0%');
  await expect(getRate(page, PAN)).toHaveText('12.5%');
  await expect(getRate(page, LID)).toHaveText('—');
  await expect(page.getByTestId('returns-row').filter({ hasText: 'Enamel camp mug' })).toHaveText(
    /Returned2Sold40/,
  );
  const reportCalls = await control.listCalls('/reports/');
  expect(reportCalls.filter(({ status }) => status === 429)).toEqual([]);
  await expect(page.getByTestId('returns-failure')).toHaveCount(0);
  await expectAccessible(page);
});

test('stored rates show offline, and privacy mode hides their titles', async ({ app, page }) => {
  await app.signIn(SCENARIO);
  await openReturns(app);
  await expect(getRate(page, MUG)).toHaveText('5.0%');
  await app.openMenuItem('settings');
  await page.getByTestId('privacy-toggle').click();

  await app.goOffline();
  await app.launch();
  await openReturns(app);

  await expect(getRate(page, MUG)).toHaveText('5.0%');
  await expect(page.getByTestId('product-title')).toHaveText(Array(3).fill(/^Product #\d$/));
});

test('slow reports show progress, and then the rates', async ({ app, control, page }) => {
  await app.signIn({ ...SCENARIO, reportMinutes: 2 });

  await openReturns(app, 'last7');
  await expect(page.getByTestId('returns-import')).toContainText('0 of 6 reports');
  await expect(page.getByTestId('returns-waiting')).toBeVisible();
  await expect.poll(() => countCreatedReports(control)).toBe(7);
  await control.advanceClock(2);
  await page.getByTestId('refresh').click();

  await expect(page.getByTestId('returns-total-rate')).toHaveText('10.0%');
  await expect(page.getByTestId('returns-import')).toHaveCount(0);
});

test('an unreadable file names its cause and keeps the earlier rates', async ({
  app,
  control,
  page,
}) => {
  await app.signIn(SCENARIO);
  await openReturns(app, 'last7');
  await expect(page.getByTestId('returns-total-rate')).toHaveText('10.0%');
  const rows = [FBA_HEADER.with(3, '数量'), ['2027-01-05T10:00:00+00:00', '1', MUG, 2, 'LPN1']];
  await forceReportFile(control, 'fbaReturns', formatFlatFile(rows));

  await refreshFiveHoursLater(page, control);

  await expect(page.getByTestId('returns-failure')).toContainText('no “quantity” column');
  await expect(page.getByTestId('returns-total-rate')).toHaveText('10.0%');
});

test('a custom range older than 120 days is widened to whole months', async ({ app, page }) => {
  await app.signIn(SCENARIO);

  await openReturns(app, 'custom');
  await page.getByLabel('Start date').fill('2026-06-03');
  await page.getByLabel('End date').fill('2026-06-05');
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByTestId('returns-total')).toContainText(/Jun 1 – Jun 30, 2026.*widened/);
  await expect(page.getByTestId('returns-total-sold')).toHaveText('4');
});
