import { SELLER_ID, alertScenario, listPushes, placeOrder, pollSpendOf } from '../support/alerts';
import type { TestStack } from '../support/testStack';
import { saveGermanLimit, signInWithAlert } from './alertSteps';
import { expectAccessible } from './assertions';
import { expect, test } from './fixtures';

/** After a sign-in the app registers on its own, with nothing on screen to wait for. */
async function waitForSaleRegistration({ firestore }: TestStack, sellerId: string): Promise<void> {
  const recipients = firestore.collection(`accounts/${sellerId}/alertRecipients`);
  const listEnabledIds = async () =>
    (await recipients.get()).docs.flatMap((recipient) =>
      Object.keys(recipient.get('saleEnabledAtMs')),
    );
  await expect.poll(listEnabledIds).not.toEqual([]);
}

test('the Dashboard’s offer turns sale alerts on, and the panel’s sale rings', async ({
  app,
  page,
  stack,
}) => {
  await app.signIn(alertScenario);
  await page.getByTestId('accept-sale-alerts').click();
  await expect(page.getByTestId('sale-alert-offer')).toBeHidden();

  const panel = await page.context().newPage();
  await panel.goto(stack.addresses.simulatorUrl);
  await panel.getByLabel('Seller and marketplace').selectOption(`${SELLER_ID} GB`);
  await panel.getByRole('button', { name: 'Make a sale' }).click();

  await expect(panel.getByRole('list', { name: 'Pushes' })).toContainText(
    'New sale. United Kingdom',
  );
  await expect(page.getByTestId('push-notice')).toContainText('United Kingdom');
  await expectAccessible(page);
});

test('a dismissed offer stays away, and never asks for permission', async ({
  app,
  page,
  control,
}) => {
  await app.signIn(alertScenario);

  await page.getByTestId('dismiss-sale-alerts').click();
  await app.launch();

  await app.waitForSalesSync();
  await expect(page.getByTestId('sale-alert-offer')).toBeHidden();
  expect(await control.sendRequest('GET', 'push-permission')).toMatchObject({ requestCount: 0 });
});

test('the headline says so while Amazon’s totals lack a sale that rang', async ({
  app,
  page,
  stack,
}) => {
  await app.signIn({ ...alertScenario, salesLagMinutes: 20 });
  await page.getByTestId('accept-sale-alerts').click();
  await expect(page.getByTestId('sale-alert-offer')).toBeHidden();

  await placeOrder(stack);
  await stack.control.advanceClock(5);
  await expect(page.getByTestId('pending-sale-note')).toBeVisible();
  await app.waitForSalesSync();
  await expect(page.getByTestId('pending-sale-note')).toHaveText(
    'A new sale is not in Amazon’s totals yet.',
  );

  await stack.control.jumpClock(20);
  await page.getByTestId('refresh').click();
  await expect(page.getByTestId('headline-orders')).toHaveText('1');
  await expect(page.getByTestId('pending-sale-note')).toBeHidden();
});

test('a denied permission shows a banner until it is allowed in the system’s settings', async ({
  app,
  page,
  control,
}) => {
  await app.signIn(alertScenario);
  await control.sendRequest('POST', 'push-permission', { permission: 'denied' });
  await app.openMenuItem('alerts');

  await page.getByTestId('alert-sale').click();
  await expect(page.getByTestId('banner-permission')).toBeVisible();
  await expectAccessible(page);

  const settingsPage = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Open settings' }).click();
  await (await settingsPage).getByRole('button', { name: 'Allow' }).click();
  await expect((await settingsPage).getByRole('status')).toHaveText('Done.');
  await app.returnToForeground();
  await expect(page.getByTestId('banner-permission')).toBeHidden();
});

test('a marketplace’s own switch mutes its sales', async ({ app, page, stack }) => {
  await signInWithAlert(app, 'sale');

  await page.getByTestId('sale-alert-DE').click();
  await expect(page.getByTestId('sale-alert-DE')).not.toBeChecked();
  await placeOrder(stack, { id: 'de' });
  await placeOrder(stack, { id: 'gb', marketplace: 'GB' });
  await stack.control.advanceClock(5);

  expect(await listPushes(stack)).toMatchObject([{ body: 'United Kingdom · 1 unit · £19.99' }]);
});

test('offline, a switch keeps its state and says why', async ({ app, page }) => {
  await signInWithAlert(app, 'sale');
  await app.goOffline();

  await page.getByTestId('alert-sale').click();

  await expect(page.getByTestId('alerts-error')).toContainText('Not saved. No connection.');
  await expect(page.getByTestId('alert-sale')).toBeChecked();
});

test('an ambiguous limit is refused with the reason, and is not lost without a question', async ({
  app,
  page,
}) => {
  await app.signIn(alertScenario);
  await app.openMenuItem('alerts');

  await page.getByTestId('spend-limit-DE').fill('1,500');
  await page.getByTestId('save-alerts').click();
  await expect(page.getByText('That could mean thousands or decimals.')).toBeVisible();

  await page.getByTestId('back').click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByTestId('spend-limit-DE')).toHaveValue('1,500');
  await page.getByTestId('back').click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByTestId('menu-alerts')).toBeVisible();
});

test('a tap on a spend push opens that marketplace’s products, after a restart too', async ({
  app,
  page,
  stack,
}) => {
  await signInWithAlert(app, 'spend');
  await saveGermanLimit(page, '50');
  await pollSpendOf(stack, '60.00');
  await app.launch();
  await app.openMenuItem('alerts');
  await expect(page.getByTestId('spend-limit-DE')).toHaveValue('50.00');

  const [{ id }] = await listPushes(stack);
  await stack.control.sendRequest('POST', `pushes/${id}/tap`);

  await expect(page.getByRole('heading', { name: 'Product ad spend' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Germany' })).toBeChecked();
});

test('after a revocation and a reconnect, only new sales ring', async ({ app, page, stack }) => {
  await signInWithAlert(app, 'sale');
  await stack.control.revokeGrant(SELLER_ID);
  await placeOrder(stack, { id: 'while-revoked' });
  await stack.control.advanceClock(5);
  await page.getByTestId('open-push').click();

  await app.giveConsent(page.getByTestId('banner-reconnect').getByRole('button'), SELLER_ID);
  await waitForSaleRegistration(stack, SELLER_ID);
  await placeOrder(stack, { id: 'after-reconnect', quantity: 2 });
  await stack.control.advanceClock(5);

  expect(await listPushes(stack)).toMatchObject([
    { kind: 'reconnect' },
    { body: 'Germany · 2 units · €39.98' },
  ]);
});

test('an added account follows the sale switch', async ({ app, page, stack }) => {
  await signInWithAlert(app, 'sale');
  await stack.control.addRows({ accounts: [{ sellerId: 'A2JAPAN', marketplaces: ['JP'] }] });
  await page.getByTestId('back').click();

  await app.openMenuItem('settings');
  await page.getByTestId('add-account').click();
  await app.giveConsent(page.getByTestId('connect-seller'), 'A2JAPAN');
  await page.getByTestId('skip-ads').click();
  await waitForSaleRegistration(stack, 'A2JAPAN');
  await placeOrder(stack, { marketplace: 'JP', unitPrice: '1980' });
  await stack.control.advanceClock(5);

  expect(await listPushes(stack)).toMatchObject([{ body: 'Japan · 1 unit · ¥1,980' }]);
});
