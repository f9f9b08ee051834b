import type { Page } from '@playwright/test';
import { serializeAllDocuments } from '../support/serverData';
import { JP_SELLER_ID, US_SELLER_ID, twoSellers } from '../support/twoSellers';
import { expectAccessible, expectHeadline, expectNoClippedText } from './assertions';
import { expect, test } from './fixtures';
import { accessRowStorage } from './phoneStorage';

const MARKED_PASSWORD = 'MarkedPassword7f3a';
const AMAZON_TOKEN_PATTERN = /Atz[ar](\||%7C)/;

const getConnectButton = (page: Page) => page.getByTestId('connect-seller');

test.beforeEach(async ({ app, control }) => {
  await control.loadScenario(twoSellers);
  await app.launch();
});

test('no request, log, document or app storage holds the password or an Amazon token', async ({
  app,
  page,
  stack,
  logLines,
}) => {
  const simulatorRequests: string[] = [];
  const otherTraffic: string[] = [];
  page.context().on('request', (request) => {
    const traffic = request.url().startsWith(stack.addresses.simulatorUrl)
      ? simulatorRequests
      : otherTraffic;
    traffic.push(JSON.stringify([request.url(), request.headers(), request.postData()]));
  });
  const redemptionBodies = [/redeemSellerCode/, /redeemAdsCode/].map(async (url) =>
    (await page.waitForResponse(url)).text(),
  );

  await app.giveConsent(getConnectButton(page), US_SELLER_ID, MARKED_PASSWORD);
  await app.giveConsent(page.getByTestId('connect-ads'), US_SELLER_ID, MARKED_PASSWORD);
  await app.waitForSalesSync();
  // A refused token makes the backend log a failure while it holds that token.
  await stack.control.revokeGrant(US_SELLER_ID);
  await page.getByTestId('refresh').click();
  await expect(page.getByTestId('banner-reconnect')).toBeVisible();

  const observedText = JSON.stringify([
    otherTraffic,
    await Promise.all(redemptionBodies),
    logLines,
    await serializeAllDocuments(stack),
    await accessRowStorage(page),
    await page.context().storageState(),
  ]);
  expect(simulatorRequests.join()).toContain(MARKED_PASSWORD);
  expect(logLines.join()).toContain('invalid_grant');
  expect(observedText).not.toContain(MARKED_PASSWORD);
  expect(observedText).not.toMatch(AMAZON_TOKEN_PATTERN);
});

test('the country search chooses the marketplace of the sign-in', async ({ page }) => {
  await page.getByTestId('country-picker').click();
  await expect(page.getByRole('radio')).toHaveCount(23);
  await page.getByLabel('Search countries').fill('turki');
  await page.getByRole('radio').click();

  const [request] = await Promise.all([
    page.context().waitForEvent('request', (candidate) => candidate.url().includes('/oauth/start')),
    getConnectButton(page).click(),
  ]);

  expect(request.url()).toContain('marketplace_id=A33AVAJ2PDY3EV');
});

test('Welcome, the country sheet and Connect Ads are accessible on a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByTestId('country-picker').click();
  await expectAccessible(page);
  await page.getByTestId('country-US').click();
  await expectAccessible(page);
  await expectNoClippedText(page);

  await app.giveConsent(getConnectButton(page), US_SELLER_ID);

  await expect(page.getByTestId('connected-account')).toContainText(
    /Harbor Goods is connected.*United States/,
  );
  await expectAccessible(page);
});

test('sales start to load while Connect Ads shows', async ({ app, page, control }) => {
  await app.giveConsent(getConnectButton(page), US_SELLER_ID);

  await expect.poll(() => control.listCalls('orderMetrics')).toHaveLength(1);
  await expect(page.getByTestId('skip-ads')).toBeVisible();
});

test('a double tap opens one page, and closing it leaves a message', async ({ page }) => {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getConnectButton(page).evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    }),
  ]);

  await popup.close();

  await expect(page.getByTestId('sign-in-error')).toContainText('cancelled');
  expect(page.context().pages()).toEqual([page]);
});

test('a blocked popup says how to allow it', async ({ page }) => {
  await page.evaluate(() => {
    window.open = () => null;
  });

  await getConnectButton(page).click();

  await expect(page.getByTestId('sign-in-error')).toContainText('allows pop-ups');
});

test('without a network no page opens, and a retry succeeds', async ({ app, page }) => {
  await expect(getConnectButton(page)).toBeVisible();
  await page.context().setOffline(true);
  await getConnectButton(page).click();
  await expect(page.getByTestId('sign-in-error')).toContainText('No connection');

  await page.context().setOffline(false);
  await app.giveConsent(getConnectButton(page), US_SELLER_ID);

  await expect(page.getByTestId('connected-account')).toBeVisible();
  await expect(page.getByTestId('sign-in-error')).toHaveCount(0);
});

test('the return link finishes a sign-in after the app was killed', async ({ app, page }) => {
  const popup = await app.openConsent(getConnectButton(page), US_SELLER_ID);
  await app.launch();
  await popup.getByRole('button', { name: 'Allow' }).click();
  await popup.waitForURL(/signed-in/);
  // With this key, the web build would take the launch for the popup's own page.
  await page.evaluate(() => localStorage.removeItem('ExpoWebBrowserRedirectHandle'));

  await page.goto(popup.url());

  await expect(page.getByTestId('connected-account')).toBeVisible();
});

test('an app that was killed while the browser was open says so', async ({ app, page }) => {
  await app.openConsent(getConnectButton(page), US_SELLER_ID);

  await app.launch();

  await expect(page.getByTestId('sign-in-error')).toContainText('Soldbell was closed');
});

test('connecting an account twice leaves one, and a private retry adds another', async ({
  app,
  page,
}) => {
  await app.giveConsent(getConnectButton(page), US_SELLER_ID);
  await page.getByTestId('add-region').click();
  await app.giveConsent(getConnectButton(page), US_SELLER_ID);
  await expect(page.getByText('Harbor Goods is already connected')).toBeVisible();

  await app.giveConsent(page.getByTestId('retry-private'), JP_SELLER_ID);
  await expect(page.getByText('Sakura Tools is connected')).toBeVisible();
  await page.getByTestId('skip-ads').click();

  await expectHeadline(page, { orders: 2, sales: { USD: '19.99', JPY: '2500' } });
});

test('an ads login with no profile of this seller says so', async ({ app, page }) => {
  await app.giveConsent(getConnectButton(page), US_SELLER_ID);

  await app.giveConsent(page.getByTestId('connect-ads'), JP_SELLER_ID);

  await expect(page.getByTestId('sign-in-error')).toContainText(
    'no advertising profile for Harbor Goods',
  );
});
