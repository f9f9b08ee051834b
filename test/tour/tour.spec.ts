import { generateScenario } from '../../dev/simulator/demo/generateScenario';
import type { AppDriver } from '../browser/AppDriver';
import { expectAccessible, expectNoClippedText } from '../browser/assertions';
import { expect, test } from '../browser/fixtures';
import {
  TOUR_STOPS,
  returnToDashboard,
  subscribeOnPaywall,
  tapThrough,
} from '../browser/screenTour';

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
  await app.waitForIdle();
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
      const reportMinutes = condition === 'slowReports' ? 60 : 0;
      await app.signIn({ ...SELLERS[seller](), reportMinutes }, { connectAds: seller !== 'new' });
      if (isPaid) await subscribeOnPaywall(app);
      await app.waitForIdle();
      if (condition === 'offline') await app.goOffline();
      if (condition === 'amazonRefuses') await control.forceReply({ path: '/', status: 400 });
      await page.getByTestId('refresh').click();

      await inspectScreen(app, `.cache/tour/${tourName}/dashboard`);
      await app.selectPeriod('last90');
      for (const { name, path } of TOUR_STOPS) {
        await tapThrough(app, path);
        await inspectScreen(app, `.cache/tour/${tourName}/${name}`);
        await returnToDashboard(app);
      }
    });
  });
}
