import europe from '../scenarios/europe.json';
import { expectHeadline } from './assertions';
import { expect, test } from './fixtures';
import { accessRowStorage } from './phoneStorage';

const GERMANY_ID = 'A1PA6795UKMFR9';
const GERMAN_SALES_PATH = `orderMetrics?marketplaceIds=${GERMANY_ID}`;
const NEW_ORDER = {
  id: 'new',
  marketplace: 'GB',
  at: '2027-01-07T13:59:00Z',
  asin: 'B1',
  quantity: 1,
  unitPrice: '4.69',
};
const TODAY_WITH_NEW_ORDER = { orders: 10, sales: { GBP: '500.00', EUR: '470.42' } };

test('the figures refresh on return to the foreground', async ({ app, page, control }) => {
  await app.signIn(europe);
  await control.addRows({ orders: [NEW_ORDER] });

  await app.returnToForeground();

  await expectHeadline(page, TODAY_WITH_NEW_ORDER);
});

test('the figures refresh each minute', async ({ app, page, control }) => {
  await page.clock.install();
  await app.signIn(europe);
  await control.addRows({ orders: [NEW_ORDER] });

  await page.clock.fastForward('01:01');

  await expectHeadline(page, TODAY_WITH_NEW_ORDER);
});

test('a slow marketplace is named and holds up no other', async ({ app, page, control }) => {
  await app.signIn(europe);
  await control.forceReply({ path: GERMAN_SALES_PATH, delayMs: 14_000 });
  await page.getByTestId('refresh').click();
  await expect(page.getByTestId('banner-stale')).toContainText('Still waiting for Germany');

  await control.addRows({ orders: [NEW_ORDER] });
  await page.getByTestId('refresh').click();

  await expectHeadline(page, TODAY_WITH_NEW_ORDER);
  await expect(page.getByTestId('banner-stale')).toContainText('Still waiting for Germany');
});

test('an import that fails for one marketplace says so, and resumes after a restart', async ({
  app,
  page,
  control,
}) => {
  await control.loadScenario(europe);
  await control.forceReply({ path: GERMAN_SALES_PATH, status: 400 });
  await app.launch();
  await app.giveConsent(page.getByTestId('connect-seller'), europe.accounts[0].sellerId);
  await page.getByTestId('skip-ads').click();
  await expect(page.getByTestId('banner-stale')).toContainText('Germany: Amazon refused');
  await expect(page.getByTestId('headline-notes')).toContainText(
    'Not included yet: GermanyCovers United Kingdom and France',
  );

  await control.clearReplies();
  await app.launch();
  await app.selectPeriod('allTime');

  await expectHeadline(page, europe.expected.allTime);
});

test('offline after midnight, yesterday’s figure is not shown as today’s', async ({
  app,
  page,
  control,
}) => {
  await app.signIn(europe);
  await app.goOffline();

  await control.jumpClock(11 * 60);
  await page.getByTestId('refresh').click();

  await expect(page.getByTestId('headline-orders')).toHaveText('—');
  await expect(page.getByTestId('banner-stale')).toContainText(/Last updated Jan 7, 2:0\d\sPM/);
});

test('a corrupt stored year is fetched again', async ({ app, page }) => {
  await app.signIn(europe);
  const corruptKey = Object.keys(await accessRowStorage(page)).find((key) =>
    key.endsWith(`sales:${GERMANY_ID}:2025`),
  );
  await accessRowStorage(page, { [corruptKey]: '{"rows":[[' });
  await app.goOffline();
  await app.launch();
  await app.selectPeriod('allTime');
  await expect(page.getByTestId('headline-notes')).toContainText(
    'Some days are missing for Germany',
  );

  await app.goOnline();
  await page.getByTestId('refresh').click();

  await expectHeadline(page, europe.expected.allTime);
});

test('a full disk gives a message and keeps the stored figures', async ({ app, page, control }) => {
  await app.signIn(europe);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });

  await control.addRows({ orders: [NEW_ORDER] });
  await page.getByTestId('refresh').click();

  await expect(page.getByTestId('banner-stale')).toContainText('storage is full');
  await expectHeadline(page, europe.expected.today);
});
