import {
  SELLER_ID,
  TODAY,
  YESTERDAY,
  createAdDay,
  createAdsScenario,
} from '../support/adsScenario';
import { expectHeadlineAmounts } from './assertions';
import { expect, test } from './fixtures';

const adDays = [
  createAdDay(TODAY, '12.00', { sales: '48.00', orders: 2 }),
  createAdDay(YESTERDAY, '5.00'),
  createAdDay('2025-06-01', '1.00'),
];

test('before the first report, today is a partial estimate and earlier days are unknown', async ({
  app,
  page,
}) => {
  await app.signIn(createAdsScenario({ adDays, reportMinutes: 180 }), { connectAds: true });

  await expectHeadlineAmounts(page, 'spend', { EUR: '12.00' });
  await expect(page.getByTestId('ads-partial')).toBeVisible();
  await expect(page.getByTestId('headline-ad-orders')).toHaveText('Not reported yet');

  await app.selectPeriod('last7');
  await expect(page.getByTestId('headline-spend-EUR')).toHaveText('—');
  await expect(page.getByTestId('headline-net-EUR')).toHaveText('—');
});

test('an import shows its progress after a restart, and finishes when the clock jumps', async ({
  app,
  page,
  control,
}) => {
  await app.signIn(createAdsScenario({ adDays, reportMinutes: 180 }), { connectAds: true });
  await app.waitForIdle();
  await page.goto('about:blank');
  await control.jumpClock(180);

  await app.launch();
  await expect(page.getByTestId('ads-import-campaigns')).toContainText(/: [1-9]\d?%/);

  await control.addRows({ reportMinutes: 0 });
  await control.jumpClock(180);
  await app.selectPeriod('allTime');
  await expectHeadlineAmounts(page, 'spend', { EUR: '18.00' });
  await expect(page.getByTestId('ads-import-campaigns')).toBeHidden();
});

test('a pending report is collected with no tap and no clock change', async ({ app, page }) => {
  await app.signIn(createAdsScenario({ adDays, reportMinutes: 0.03 }), { connectAds: true });

  await expect(page.getByTestId('headline-ad-orders')).toHaveText('2');
  await expect(page.getByTestId('ad-card-DE').getByLabel('ACOS: 25.0%')).toBeVisible();
});

test('the refresh button updates today’s estimate', async ({ app, page, control }) => {
  await app.signIn(createAdsScenario({ adDays, reportMinutes: 180 }), { connectAds: true });
  await expectHeadlineAmounts(page, 'spend', { EUR: '12.00' });
  await control.addRows({ adDays: [createAdDay(TODAY, '20.00')] });

  await page.getByTestId('refresh').click();

  await expectHeadlineAmounts(page, 'spend', { EUR: '20.00' });
});

test('after Skip, an ad card connects ads', async ({ app, page }) => {
  await app.signIn(createAdsScenario({ adDays, reportMinutes: 180 }));

  await page.getByTestId('ad-card-DE').getByText('Connect ads').click();
  await app.giveConsent(page.getByTestId('connect-ads'), SELLER_ID);

  await expectHeadlineAmounts(page, 'spend', { EUR: '12.00' });
});

test('an offline launch shows the stored ad figures', async ({ app, page }) => {
  await app.signIn(createAdsScenario({ adDays }), { connectAds: true });
  await app.waitForAdsImport();

  await app.goOffline();
  await app.launch();

  await expectHeadlineAmounts(page, 'net', { EUR: '-12.00' });
  await expect(page.getByTestId('headline-ad-orders')).toHaveText('2');
});

test('a revoked ads grant asks to reconnect on Product Ad Spend', async ({
  app,
  page,
  control,
}) => {
  await app.signIn(createAdsScenario({ adDays, reportMinutes: 180 }), { connectAds: true });
  await app.waitForIdle();
  await control.revokeGrant(SELLER_ID, 'ads');
  await page.getByTestId('refresh').click();

  await app.openMenuItem('products');

  await expect(page.getByRole('button', { name: 'Reconnect ads' })).toBeVisible();
});
