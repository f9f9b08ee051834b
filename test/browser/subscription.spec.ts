import { DAY_MINUTES, refundSubscription, setStoreMode } from '../support/subscription';
import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';
import {
  PRODUCT_ROW_COUNT,
  PRODUCT_SCENARIO,
  openProductList,
  purchaseFromProductList,
} from './productScenario';

async function openPaywallFromSettings(app: AppDriver): Promise<void> {
  await app.signIn(PRODUCT_SCENARIO);
  await app.openMenuItem('settings');
  await app.page.getByTestId('see-pro').click();
  await expect(app.page.getByTestId('purchase')).toHaveText('Start free trial');
}

async function startTrialFromSettings(app: AppDriver): Promise<void> {
  await openPaywallFromSettings(app);
  await app.page.getByTestId('purchase').click();
  await expect(app.page.getByTestId('subscription')).toContainText('first payment is on Jan 14');
}

test('a declined payment is explained and unlocks nothing', async ({ app, page, control }) => {
  await openPaywallFromSettings(app);
  await setStoreMode(control, 'declining');

  await page.getByTestId('purchase').click();

  await expect(page.getByTestId('purchase-outcome')).toContainText('declined the payment');
  await page.getByTestId('back').click();
  await expect(page.getByTestId('subscription')).toContainText('Free plan');
});

test('a purchase that the backend did not receive unlocks through Restore', async ({
  app,
  page,
}) => {
  await openPaywallFromSettings(app);
  await page.route('**/api/presentPurchase', (route) => route.abort(), { times: 1 });
  await page.getByTestId('purchase').click();
  await expect(page.getByTestId('purchase-outcome')).toContainText('could not confirm it yet');

  await page.getByTestId('restore').click();

  await expect(page.getByTestId('subscription').getByText('Free trial')).toBeVisible();
});

test('a converting trial and a renewing month never lock, even briefly', async ({
  app,
  page,
  control,
}) => {
  await startTrialFromSettings(app);
  const subscription = page.getByTestId('subscription');
  const renderedTexts = await subscription.evaluateHandle((element) => {
    const texts: string[] = [];
    const observer = new MutationObserver(() => texts.push(element.textContent));
    observer.observe(element, { subtree: true, childList: true, characterData: true });
    return texts;
  });

  await control.jumpClock(7 * DAY_MINUTES);
  await expect(subscription).toContainText('Renews on Feb 14, 2027');
  await control.jumpClock(31 * DAY_MINUTES);
  await expect(subscription).toContainText('Renews on Mar 14, 2027');

  expect((await renderedTexts.jsonValue()).join()).not.toContain('Free plan');
});

test('a refund locks on the next return to the foreground', async ({ app, page, control }) => {
  await startTrialFromSettings(app);
  await refundSubscription(control);

  await app.returnToForeground();

  await expect(page.getByTestId('subscription')).toContainText('Pro ended on Jan 7, 2027');
});

test('a trial cancelled through Manage subscription ends, and is not offered again', async ({
  app,
  page,
  control,
}) => {
  await startTrialFromSettings(app);
  const [storePage] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByTestId('manage-subscription').click(),
  ]);
  await storePage.getByRole('button', { name: 'Cancel subscription' }).click();
  await expect(storePage.getByText('Free trial, ends')).toBeVisible();
  await storePage.close();
  await app.returnToForeground();
  await expect(page.getByTestId('subscription')).toContainText('Pro lasts until Jan 14, 2027');

  await control.jumpClock(7 * DAY_MINUTES);

  await page.getByTestId('see-pro').click();
  await expect(page.getByTestId('purchase')).toHaveText('Subscribe');
});

test('Pro holds through an offline launch', async ({ app, page }) => {
  await startTrialFromSettings(app);

  await app.goOffline();
  await app.launch();
  await expect(page.getByTestId('sync-status')).toHaveText('Offline');
  await app.openMenuItem('settings');

  await expect(page.getByTestId('subscription')).toContainText('first payment is on Jan 14');
});

test('without the store the free view returns at expiry, and the full list after it answers', async ({
  app,
  page,
  control,
}) => {
  await openProductList(app);
  await app.selectPeriod('thisMonth');
  await purchaseFromProductList(page);
  await expect(page.getByTestId('product-row')).toHaveCount(PRODUCT_ROW_COUNT);

  await setStoreMode(control, 'unreachable');
  await control.jumpClock(7 * DAY_MINUTES);
  await expect(page.getByTestId('product-row')).toHaveCount(3);

  await setStoreMode(control, 'available');
  await app.returnToForeground();
  await expect(page.getByTestId('product-row')).toHaveCount(PRODUCT_ROW_COUNT);
});
