import { generateScenario } from '../../dev/simulator/demo/generateScenario';
import type { AppDriver } from '../browser/AppDriver';
import { expectAccessible, expectNoClippedText } from '../browser/assertions';
import { submitBidForm } from '../browser/campaignSteps';
import { expect, test } from '../browser/fixtures';
import {
  TOUR_STOPS,
  returnToDashboard,
  subscribeOnPaywall,
  tapThrough,
} from '../browser/screenTour';
import europe from '../scenarios/europe.json';
import { placeOrder } from '../support/alerts';

const IMPORT_TIMEOUT_MS = 90_000;
const HOME_ACCOUNT = { sellerId: 'A1HOME', storeName: 'Demo Kitchenware', marketplaces: ['GB'] };
const GENERATOR_DEFAULTS = {
  seed: 'tour',
  nowMs: Date.parse('2027-01-07T17:10:00Z'),
  dayCount: 420,
};

const SELLERS = {
  new: () => ({ now: '2027-01-07T17:10:00Z', accounts: [HOME_ACCOUNT] }),
  oneStore: () =>
    generateScenario({ ...GENERATOR_DEFAULTS, accounts: [HOME_ACCOUNT], ordersPerDay: 20 }),
  threeRegions: () =>
    generateScenario({
      ...GENERATOR_DEFAULTS,
      // About 300 a day over the six marketplaces.
      ordersPerDay: 70,
      accounts: [
        { ...HOME_ACCOUNT, marketplaces: ['GB', 'DE', 'SE'] },
        {
          sellerId: 'A2US',
          storeName: 'Demo Kitchenware and Outdoor Cooking Supplies North America',
          marketplaces: ['US', 'CA'],
        },
        { sellerId: 'A3JP', storeName: 'デモ台所用品', marketplaces: ['JP'] },
      ],
    }),
};

const TOURS = [
  { seller: 'new', isPaid: false, width: 320, locale: 'en-US' },
  { seller: 'new', isPaid: true, width: 430, locale: 'de-DE' },
  { seller: 'oneStore', isPaid: false, width: 430, locale: 'en-US' },
  { seller: 'oneStore', isPaid: true, width: 320, locale: 'en-US', condition: 'offline' },
  { seller: 'oneStore', isPaid: true, width: 320, locale: 'de-DE', condition: 'amazonRefuses' },
  { seller: 'oneStore', isPaid: true, width: 430, locale: 'en-US', condition: 'slowReports' },
  { seller: 'threeRegions', isPaid: true, width: 320, locale: 'de-DE' },
  { seller: 'threeRegions', isPaid: false, width: 430, locale: 'en-US' },
];

/** Saves a screenshot in each theme. A finding fails the tour at its end, not at this screen. */
async function inspectScreen(app: AppDriver, pathPrefix: string): Promise<void> {
  await expect.soft(expectAccessible(app.page), pathPrefix).resolves.toBeUndefined();
  await expect.soft(expectNoClippedText(app.page), pathPrefix).resolves.toBeUndefined();
  for (const colorScheme of ['dark', 'light'] as const) {
    await app.page.emulateMedia({ colorScheme });
    await app.page.screenshot({ path: `${pathPrefix}-${colorScheme}.png` });
  }
}

for (const { seller, isPaid, width, locale, condition = 'online' } of TOURS) {
  const tourName = [seller, isPaid ? 'paid' : 'free', width, locale, condition].join('-');

  test.describe(() => {
    test.use({ viewport: { width, height: 2 * width + 72 }, locale });

    test(`every screen is accessible and uncut: ${tourName}`, async ({ app, page, control }) => {
      const hasAllFigures = seller !== 'new' && isPaid && condition === 'online';
      const reportMinutes = condition === 'slowReports' ? 60 : 0;
      await app.signIn({ ...SELLERS[seller](), reportMinutes }, { connectAds: seller !== 'new' });
      if (isPaid) await subscribeOnPaywall(app);
      await app.waitForIdle();
      if (condition === 'offline') await app.goOffline();
      if (condition === 'amazonRefuses') await control.forceReply({ path: '/', status: 400 });
      await page.getByTestId('refresh').click();

      await app.waitForIdle();
      await inspectScreen(app, `.cache/tour/${tourName}/dashboard`);
      await app.selectPeriod('last90');
      for (const { name, path, readyTestId } of TOUR_STOPS) {
        await tapThrough(app, path);
        if (hasAllFigures)
          await page.getByTestId(readyTestId).first().waitFor({ timeout: IMPORT_TIMEOUT_MS });
        await app.waitForIdle();
        await inspectScreen(app, `.cache/tour/${tourName}/${name}`);
        await returnToDashboard(app);
      }
    });
  });
}

test.describe(() => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('sign-in, sheets and notices are accessible and uncut', async ({ app, page, stack }) => {
    const [{ sellerId }] = europe.accounts;
    async function inspectState(name: string, path: string[], readyTestId: string) {
      await tapThrough(app, path);
      await page.getByTestId(readyTestId).filter({ visible: true }).first().waitFor();
      await inspectScreen(app, `.cache/tour/states/${name}`);
    }
    async function inspectSheet(name: string, path: string[], readyTestId: string) {
      await inspectState(name, path, readyTestId);
      await page.getByRole('button', { name: 'Close' }).click();
    }

    await stack.control.loadScenario(europe);
    await app.launch();
    await inspectState('welcome', [], 'connect-seller');
    await inspectSheet('countries', ['country-picker'], 'country-US');
    await app.giveConsent(page.getByTestId('connect-seller'), sellerId);
    await inspectState('connect-ads', [], 'connect-ads');
    await app.giveConsent(page.getByTestId('connect-ads'), sellerId);
    await inspectSheet('explanation', ['explain-headline'], 'headline-explanation');
    await inspectSheet('custom-range', ['period-custom'], 'apply-range');

    await inspectState('paywall', ['accept-sale-alerts', 'tab-menu', 'menu-campaigns'], 'purchase');
    await inspectState('selection', ['purchase', 'select-all'], 'bid-by-percent');
    await inspectState('bid-form', ['bid-by-percent'], 'bid-input');
    await submitBidForm(page, '10');
    await inspectState('bid-review', [], 'confirm-changes');
    await inspectState('bid-outcome', ['confirm-changes'], 'change-summary');
    await inspectState('rank', ['back', 'menu-leaderboard', 'join-leaderboard'], 'leader-row');

    await tapThrough(app, ['back', 'menu-settings']);
    await page.getByRole('button', { name: 'Disconnect' }).click();
    await inspectSheet('disconnect', [], 'confirm-account-action');
    await placeOrder(stack);
    await stack.control.advanceClock(5);
    await inspectState('push-notice', [], 'push-notice');

    await stack.control.revokeGrant(sellerId);
    await inspectState('reconnect', ['open-push', 'refresh'], 'banner-reconnect');
    await inspectState('reconnect-alerts', ['tab-menu', 'menu-alerts'], 'banner-reconnect');
  });
});
