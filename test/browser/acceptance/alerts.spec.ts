import {
  SELLER_ID,
  alertScenario,
  enableAlerts,
  listPushes,
  placeOrder,
  pollNextHealthReport,
  pollSpendOf,
} from '../../support/alerts';
import { TestPhone } from '../../support/testPhone';
import { saveGermanLimit, signInWithAlert } from '../alertSteps';
import { expect, test } from '../fixtures';

test('acceptance check 5: a new order rings once, with the sale sound', async ({
  app,
  page,
  stack,
}) => {
  await signInWithAlert(app, 'sale');
  await page.getByTestId('back').click();
  await page.getByTestId('tab-dashboard').click();

  const soundResponse = page.waitForResponse(/sale\.wav$/);
  const order = await placeOrder(stack, { status: 'UNSHIPPED' });
  await stack.control.advanceClock(5);
  await expect(page.getByTestId('push-notice')).toContainText('Germany · 1 unit · €19.99');
  await expect(page.getByTestId('headline-orders')).toHaveText('1');
  expect((await soundResponse).ok()).toBe(true);

  await placeOrder(stack, { ...order, status: 'SHIPPED' });
  await stack.control.advanceClock(6);
  expect(await listPushes(stack)).toMatchObject([{ kind: 'sale', sound: 'sale.wav' }]);
});

test('acceptance check 6: spend of 50, 100 and 150 against a limit of 50 alerts twice', async ({
  app,
  page,
  stack,
}) => {
  await signInWithAlert(app, 'spend');
  await saveGermanLimit(page, '50,00');

  for (const spend of ['50.00', '100.00', '150.00']) await pollSpendOf(stack, spend);

  expect(await listPushes(stack)).toMatchObject([
    { kind: 'spend', body: 'Germany: about €50.00 today. Your limit is €50.00.' },
    { kind: 'spend', body: 'Germany: about €100.00 today. Your limit is €50.00.' },
  ]);
});

test('acceptance check 7: a status that turns at risk alerts once, and Health shows it', async ({
  app,
  page,
  stack,
}) => {
  await signInWithAlert(app, 'health');
  await stack.control.advanceClock(3);

  await stack.control.addRows({ health: [{ marketplace: 'DE', score: 150, status: 'AT_RISK' }] });
  await pollNextHealthReport(stack);
  await page.getByTestId('open-push').click();

  await expect(page.getByTestId('health-card-DE')).toContainText('At risk');
  await pollNextHealthReport(stack);
  expect(await listPushes(stack)).toMatchObject([
    { kind: 'health', title: 'Account health is at risk' },
  ]);
});

test('the scheduled tick’s job document triggers a poll', async ({ stack }) => {
  const phone = new TestPhone(stack);
  await stack.control.loadScenario(alertScenario);
  await phone.connectSeller(SELLER_ID);
  await enableAlerts(stack, phone, { sale: ['DE'] });
  await placeOrder(stack);
  await stack.control.jumpClock(3);

  await fetch(`${stack.addresses.functionsUrl}/devControl/schedule`, { method: 'POST' });

  await expect.poll(() => listPushes(stack)).toMatchObject([{ kind: 'sale' }]);
  await expect
    .poll(async () => (await stack.firestore.collectionGroup('pollJobs').get()).size)
    .toBe(0);
});
