import type { Page } from '@playwright/test';
import { connectNewPhone, serializeAllDocuments } from '../support/serverData';
import { DAY_MINUTES } from '../support/subscription';
import { JP_SELLER_ID, US_SELLER_ID, twoSellers, usAccount } from '../support/twoSellers';
import type { AppDriver } from './AppDriver';
import { expectAccessible, expectHeadline, expectNoClippedText } from './assertions';
import { expect, test } from './fixtures';
import { accessRowStorage } from './phoneStorage';

const [usOrder] = twoSellers.orders;
const usSeller = { ...twoSellers, accounts: [usAccount], orders: [usOrder] };
const usHeadline = { orders: 1, sales: { USD: '19.99' } };

const getReconnectButton = (page: Page) => page.getByTestId('banner-reconnect').getByRole('button');
const serializeRowStorage = async (page: Page) => JSON.stringify(await accessRowStorage(page));
const serializeSecureStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function confirmAccountAction(app: AppDriver, sellerId: string, name: string) {
  await app.openMenuItem('settings');
  await app.page.getByTestId(`account-${sellerId}`).getByRole('button', { name }).click();
  await app.page.getByTestId('confirm-account-action').click();
}

test('a revoked account keeps its figures under a banner while another keeps syncing', async ({
  app,
  page,
  control,
}) => {
  await app.signIn(twoSellers);
  await control.revokeGrant(JP_SELLER_ID);
  await control.addRows({ orders: [{ ...usOrder, id: '3' }] });

  await page.getByTestId('refresh').click();

  await expect(page.getByTestId('banner-reconnect')).toContainText('Sakura Tools');
  await expectHeadline(page, { orders: 3, sales: { USD: '39.98', JPY: '2500' } });
});

test('reconnecting as a different seller changes nothing', async ({ app, page, control }) => {
  await app.signIn(usSeller);
  await control.addRows(twoSellers);
  await control.revokeGrant(US_SELLER_ID);
  await page.getByTestId('refresh').click();

  await app.giveConsent(getReconnectButton(page), JP_SELLER_ID);

  await expect(page.getByTestId('sign-in-error')).toContainText('a different seller');
  await expectHeadline(page, usHeadline);
});

test('a phone that another phone signed out reconnects from the banner', async ({
  app,
  page,
  stack,
}) => {
  await app.signIn(usSeller);
  const otherPhone = await connectNewPhone(stack, US_SELLER_ID);
  await otherPhone.callOperation('signOutOtherPhones', { sellerId: US_SELLER_ID });
  await stack.control.addRows({ orders: [{ ...usOrder, id: '3' }] });
  await page.getByTestId('refresh').click();

  await app.giveConsent(getReconnectButton(page), US_SELLER_ID);

  await expectHeadline(page, { orders: 2, sales: { USD: '39.98' } });
  await expect(page.getByTestId('banner-reconnect')).toHaveCount(0);
});

test('Settings signs out the other phones', async ({ app, page, stack }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.signIn(usSeller);
  const otherPhone = await connectNewPhone(stack, US_SELLER_ID);

  await confirmAccountAction(app, US_SELLER_ID, 'Sign out other phones');

  await expect(page.getByText('One other phone was signed out.')).toBeVisible();
  await expect(otherPhone.resumeSession()).rejects.toMatchObject({ code: 'auth_revoked' });
  await expectAccessible(page);
  await expectNoClippedText(page);
});

test('a nearly year-old ads consent asks to reconnect ads alone', async ({
  app,
  page,
  control,
}) => {
  await app.signIn(usSeller, { connectAds: true });

  await control.jumpClock(350 * DAY_MINUTES);
  await expect(getReconnectButton(page)).toHaveText('Reconnect ads');
  await app.giveConsent(getReconnectButton(page), US_SELLER_ID);

  await expect(page.getByTestId('banner-reconnect')).toHaveCount(0);
});

test('a marketplace that opens and advertises later appears within a day', async ({
  app,
  page,
  control,
}) => {
  await app.signIn(usSeller, { connectAds: true });
  await control.addRows({
    accounts: [{ ...usAccount, marketplaces: ['US', 'CA'] }],
    orders: [{ ...usOrder, id: '3', marketplace: 'CA', at: '2027-01-08T19:00:00Z' }],
    campaigns: [{ id: '12', marketplace: 'CA', name: 'Launch', dailyBudget: '5.00' }],
    adDays: [{ campaignId: '12', date: '2027-01-08', asin: usOrder.asin, spend: '3.00' }],
  });

  await control.jumpClock(DAY_MINUTES);

  await expect(page.getByTestId('headline-sales-CAD')).toHaveText('CA$19.99');
  await expect(page.getByTestId('headline-spend-CAD')).toHaveText('CA$3.00');
});

test('a disconnect wipes one account, and a sync in flight writes nothing back', async ({
  app,
  page,
  stack,
}) => {
  await app.signIn(twoSellers);
  const releaseResponses: (() => Promise<void>)[] = [];
  await page.route('**/api/streamSales', async (route) => {
    const response = await route.fetch();
    releaseResponses.push(() => route.fulfill({ response }));
  });
  await page.getByTestId('refresh').click();
  await expect.poll(() => releaseResponses.length).toBe(2);

  await confirmAccountAction(app, JP_SELLER_ID, 'Disconnect');
  await expect.poll(() => serializeSecureStorage(page)).not.toContain(JP_SELLER_ID);
  await Promise.all(releaseResponses.map((releaseResponse) => releaseResponse()));
  await page.getByTestId('back').click();
  await page.getByTestId('tab-dashboard').click();
  await app.waitForSalesSync();

  await expectHeadline(page, usHeadline);
  expect(await serializeRowStorage(page)).not.toContain(JP_SELLER_ID);
  expect((await stack.firestore.doc(`accounts/${JP_SELLER_ID}`).get()).exists).toBe(false);
});

test('an offline disconnect wipes the figures at once and the token when back online', async ({
  app,
  page,
  stack,
}) => {
  await app.signIn(usSeller);
  await app.goOffline();

  await confirmAccountAction(app, US_SELLER_ID, 'Disconnect');
  await expect(page.getByTestId('connect-seller')).toBeVisible();
  await expect.poll(() => serializeRowStorage(page)).not.toContain(US_SELLER_ID);
  expect(await serializeSecureStorage(page)).toContain(US_SELLER_ID);
  await app.goOnline();
  await app.launch();

  await expect.poll(() => serializeSecureStorage(page)).not.toContain(US_SELLER_ID);
  await expect(page.getByTestId('connect-seller')).toBeVisible();
  expect(await serializeAllDocuments(stack)).not.toMatch(/users\/|encryptedRefreshToken/);
});

test('a corrupt account list is rebuilt from the sealed token', async ({ app, page }) => {
  await app.signIn(usSeller);
  await accessRowStorage(page, { 'soldbell:v1:accounts': '{"accounts":[{' });
  await app.goOffline();
  await app.launch();
  await expect(page.getByTestId('banner-recovery')).toContainText('You are still signed in');

  await app.goOnline();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expectHeadline(page, usHeadline);
  await expect(page.getByRole('heading', { name: 'Harbor Goods' })).toBeVisible();
});

test('a failed read of secure storage does not ask to reconnect', async ({ app, page }) => {
  await app.signIn(usSeller);
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.includes('.seal')) throw new Error('keychain is locked');
      return getItem.call(this, key);
    };
  });

  await app.launch();

  await expect(page.getByTestId('banner-stale')).toBeVisible();
  await expectHeadline(page, usHeadline);
  await expect(page.getByTestId('banner-reconnect')).toHaveCount(0);
});
