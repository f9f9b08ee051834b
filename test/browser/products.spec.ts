import { expect, test } from './fixtures';
import {
  PRODUCTS,
  PRODUCT_SCENARIO,
  createLongListScenario,
  openProductList,
  purchaseFromProductList,
} from './productScenario';

const CATALOG_PATH = '/catalog/2022-04-01/items';
const [mug, pan, mill] = PRODUCTS;

test('a purchase opens the full list, ranked within each currency', async ({ app, page }) => {
  await openProductList(app);

  await purchaseFromProductList(page);

  await expect(page.getByTestId('row-spend')).toHaveText([
    '£30.00',
    '£20.00',
    '£10.00',
    '£5.00',
    '€99.00',
  ]);
  await expect(page.getByTestId('row-acos')).toHaveText(['—', '40.0%', '25.0%', '5.0%', '50.0%']);
  await expect(page.getByTestId('unlock-row')).toHaveCount(0);
});

test('an ad card opens its marketplace, where spend without a product has its own row', async ({
  app,
  page,
}) => {
  const { campaigns, adDays } = PRODUCT_SCENARIO;
  const brandCampaign = { ...campaigns[0], id: '9', adProduct: 'SPONSORED_BRANDS' };
  const brandDay = { campaignId: '9', date: adDays[0].date, spend: '7.50' };
  await app.signIn(
    {
      ...PRODUCT_SCENARIO,
      campaigns: [...campaigns, brandCampaign],
      adDays: [...adDays, brandDay],
    },
    { connectAds: true },
  );
  await expect(page.getByTestId('ad-card-DE')).toContainText('€106.50');

  await page.getByTestId('ad-card-DE').click();

  await expect(page.getByTestId('product-row')).toHaveText([/camp mug.*Germany.*€99\.00/]);
  await expect(page.getByTestId('unassigned-row').getByTestId('row-spend')).toHaveText('€7.50');
  await expect(page.getByTestId('products-spend-EUR')).toHaveText('€106.50');
});

test('an empty list says "no spend" only after the report has arrived', async ({
  app,
  page,
  control,
}) => {
  await openProductList(app, { ...PRODUCT_SCENARIO, reportMinutes: 1 });
  await page.getByTestId('products-filter-FR').click();
  await expect(page.getByTestId('products-empty')).toContainText('Not reported yet');

  await control.addRows({ reportMinutes: 0 });
  await control.advanceClock(2);

  await expect(page.getByTestId('products-empty')).toContainText('No ad spend in this period');
});

test('titles are kept on the phone for an offline launch', async ({ app, page }) => {
  const expectedTitles = [pan.title, mill.title, mug.title];
  await openProductList(app);
  await expect(page.getByTestId('product-title')).toHaveText(expectedTitles);

  await app.goOffline();
  await app.launch();
  await app.openMenuItem('products');

  await expect(page.getByTestId('product-title')).toHaveText(expectedTitles);
});

test('a list of 5,000 products fetches titles only for rows that are shown', async ({
  app,
  page,
  control,
}) => {
  await openProductList(app, createLongListScenario(5000));
  await purchaseFromProductList(page);
  await expect(page.getByText('Mug 5', { exact: true })).toBeVisible();

  await expect(async () => {
    await page.getByTestId('product-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('Mug 5000', { exact: true })).toBeVisible({ timeout: 500 });
  }).toPass();

  const calls = await control.listCalls(CATALOG_PATH);
  const requestedAsins = new Set(calls.flatMap(({ query }) => query.match(/B\d{9}/g) ?? []));
  expect(requestedAsins.size).toBeLessThan(60);
});

test('a product keeps its number in another marketplace and after a restart', async ({
  app,
  page,
}) => {
  await app.signIn(PRODUCT_SCENARIO, { connectAds: true });
  await app.openMenuItem('settings');
  await page.getByTestId('privacy-toggle').click();
  await page.getByTestId('back').click();
  await app.openMenuItem('products');
  await expect(page.getByTestId('product-row').filter({ hasText: '£10.00' })).toContainText(
    'Product #3',
  );

  await app.launch();
  await app.openMenuItem('products');
  await page.getByTestId('products-filter-DE').click();

  await expect(page.getByTestId('product-title')).toHaveText(['Product #3']);
});
