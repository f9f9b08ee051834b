import { expectAccessible } from '../assertions';
import { expect, test } from '../fixtures';
import { PRODUCTS, openProductList } from '../productScenario';

const PRODUCT_PATTERN = /camp mug|skillet|pepper mill|apron|B0TEST/;

test('acceptance check 8: a free user sees three products and an unlock row, and Campaigns opens the Paywall', async ({
  app,
  page,
}) => {
  await openProductList(app);

  const [mug, pan, mill] = PRODUCTS;
  await expect(page.getByTestId('product-row')).toHaveCount(3);
  await expect(page.getByTestId('product-title')).toHaveText([pan.title, mill.title, mug.title]);
  await expect(page.getByTestId('unlock-row')).toContainText('2 more products');
  await expectAccessible(page);

  await page.getByTestId('back').click();
  await app.openMenuItem('campaigns');

  await expect(page.getByTestId('plan')).toContainText('Free for 7 days, then $9.99');
  await expectAccessible(page);
});

test('acceptance check 10: privacy mode hides titles and images on the Dashboard, product list and widget', async ({
  app,
  page,
  control,
}) => {
  await openProductList(app);
  await expect(page.getByTestId('product-row').locator('img')).toHaveCount(3);
  expect(await page.content()).toMatch(PRODUCT_PATTERN);
  await page.getByTestId('back').click();

  await app.openMenuItem('settings');
  await page.getByTestId('privacy-toggle').click();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.getByTestId('back').click();

  await page.getByTestId('tab-dashboard').click();
  await expect(page.getByTestId('headline-orders')).toHaveText('1');
  expect(await page.content()).not.toMatch(PRODUCT_PATTERN);

  await app.openMenuItem('products');
  await expect(page.getByTestId('product-title')).toHaveText([
    'Product #1',
    'Product #2',
    'Product #3',
  ]);
  await expect(page.getByTestId('product-row').locator('img')).toHaveCount(0);
  expect(await page.content()).not.toMatch(PRODUCT_PATTERN);
  expect(requestedUrls.filter((url) => url.includes('/images/'))).toEqual([]);

  const readWidgetText = async () => JSON.stringify(await control.sendRequest('GET', 'widgets'));
  await expect.poll(readWidgetText).toContain('€15');
  expect(await readWidgetText()).not.toMatch(PRODUCT_PATTERN);
});
