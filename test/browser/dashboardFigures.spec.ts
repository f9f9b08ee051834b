import europe from '../scenarios/europe.json';
import threeRegions from '../scenarios/three-regions.json';
import {
  expectAccessible,
  expectHeadline,
  expectHeadlineAmounts,
  expectNoClippedText,
} from './assertions';
import { expect, test } from './fixtures';

const buildOrder = (marketplace, at, unitPrice = '10.00') => ({
  id: `${marketplace} ${at}`,
  marketplace,
  at,
  asin: 'B1',
  quantity: 1,
  unitPrice,
});

for (const [name, scenario, timezoneId] of [
  ['europe', europe, 'Pacific/Kiritimati'],
  ['three-regions', threeRegions, 'Pacific/Pago_Pago'],
]) {
  test.describe(`with the phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test(`${name} shows its expected sales, ad spend and NET for all nine presets, offline`, async ({
      app,
      page,
    }) => {
      await app.signIn(scenario, { connectAds: true });
      await app.selectPeriod('allTime');
      await expectHeadlineAmounts(page, 'net', scenario.expected.allTime.net);
      await app.goOffline();

      for (const [preset, expected] of Object.entries(scenario.expected)) {
        await app.selectPeriod(preset);
        await expectHeadline(page, expected);
        await expectHeadlineAmounts(page, 'spend', expected.adSpend);
        await expectHeadlineAmounts(page, 'net', expected.net);
      }
    });
  });
}

test('a custom range is applied and remembered across a restart', async ({ app, page }) => {
  await app.signIn(europe);
  await page.getByTestId('period-custom').click();
  await page.getByLabel('Start date').fill('2026-12-01');
  await page.getByLabel('End date').fill('2026-12-31');
  await page.getByTestId('apply-range').click();
  await expectHeadline(page, europe.expected.lastMonth);

  await app.launch();

  await expectHeadline(page, europe.expected.lastMonth);
  await expect(page.getByTestId('headline-period')).toHaveText('CustomDec 1 – Dec 31, 2026');
  await expect(page.getByTestId('today-line')).toHaveText('Today9 orders£495.31€470.42');
});

test('a new seller sees the empty state', async ({ app, page }) => {
  await app.signIn({ now: europe.now, accounts: europe.accounts });

  await expect(page.getByText('No orders in this period')).toBeVisible();
  await expectHeadline(page, { orders: 0, sales: { GBP: '0' } });
});

test('Today is compared with the same weekday last week, up to the last whole hour', async ({
  app,
  page,
}) => {
  const orders = ['2026-12-31T09:00:00Z', '2026-12-31T13:59:59Z', '2026-12-31T14:00:00Z'].map(
    (at) => buildOrder('DE', at),
  );

  await app.signIn({ now: '2027-01-07T14:30:00Z', accounts: europe.accounts, orders });

  await expect(page.getByTestId('last-week-orders')).toHaveText('By this hour last Thursday: 2');
});

test('the headline says where it is another day, and explains each local day', async ({
  app,
  page,
}) => {
  await app.signIn({
    now: '2027-01-07T16:00:00Z',
    accounts: [{ sellerId: 'A1JP', marketplaces: ['JP'] }],
  });
  await expect(page.getByTestId('headline-notes')).toContainText('Japan: already Friday');

  await page.getByTestId('headline-orders').click();

  await expect(page.getByTestId('headline-explanation')).toContainText(
    /Jan 8, 2027, Tokyo timeFetched 4:0\d\sPM/,
  );
  await expectAccessible(page);
});

test('a screen reader gets each headline figure with its label', async ({ app, page }) => {
  await app.signIn(europe);

  await expect(page.getByRole('group', { name: 'Orders: 9' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Sales in EUR: €470.42' })).toBeVisible();
  await expectAccessible(page);
});

test.describe('on a 320-point screen in German number format', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'de-DE' });

  test('nine currencies with ten-digit amounts are shown in full', async ({ app, page }) => {
    const marketplaces = ['DE', 'GB', 'SE', 'PL', 'TR', 'AE', 'SA', 'EG', 'ZA'];
    const orders = marketplaces.map((marketplace) =>
      buildOrder(marketplace, '2027-01-07T12:00:00Z', '9876543210.99'),
    );

    await app.signIn({
      now: europe.now,
      accounts: [{ sellerId: 'A1LARGE', marketplaces }],
      orders,
    });

    await expect(page.getByTestId(/^headline-sales-/)).toHaveText(
      Array(9).fill(/^9\.876\.543\.210,99\s\S+$/),
    );
    await expectNoClippedText(page);
    const fontSizes = await page
      .getByText(/^9\.876\.543/)
      .evaluateAll((figures) =>
        figures.map((figure) => parseFloat(getComputedStyle(figure).fontSize)),
      );
    expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(12);
  });
});

test.describe('in Canadian English', () => {
  test.use({ locale: 'en-CA' });

  test('the three North American dollar signs are told apart', async ({ app, page }) => {
    const marketplaces = ['US', 'CA', 'MX'];
    const orders = marketplaces.map((marketplace) =>
      buildOrder(marketplace, '2027-01-07T12:00:00Z'),
    );

    await app.signIn({ now: europe.now, accounts: [{ sellerId: 'A1NA', marketplaces }], orders });

    await expect(page.getByTestId(/^headline-sales-/)).toHaveText([
      '$10.00',
      'US$10.00',
      'MX$10.00',
    ]);
  });
});
