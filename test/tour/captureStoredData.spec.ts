import { writeFileSync } from 'node:fs';
import { listGrants } from '../../dev/simulator/auth/grants';
import { saveGermanLimit } from '../browser/alertSteps';
import { reviewPercentChange } from '../browser/campaignSteps';
import { expect, test } from '../browser/fixtures';
import { accessRowStorage } from '../browser/phoneStorage';
import {
  TOUR_STOPS,
  returnToDashboard,
  subscribeOnPaywall,
  tapThrough,
} from '../browser/screenTour';
import europe from '../scenarios/europe.json';
import { listPushes, placeOrder } from '../support/alerts';
import { readAllDocuments } from '../support/serverData';

test('uses every feature, and saves what was stored to .cache/storedData.json', async ({
  app,
  page,
  stack,
}) => {
  await app.signIn(europe, { connectAds: true });
  await app.waitForAdsImport();
  await app.selectPeriod('last7');
  await subscribeOnPaywall(app);
  for (const { path, readyTestId } of TOUR_STOPS) {
    await tapThrough(app, path);
    await page.getByTestId(readyTestId).first().waitFor();
    await app.waitForIdle();
    await returnToDashboard(app);
  }

  await app.openMenuItem('campaigns');
  await reviewPercentChange(page, '10');
  await page.getByTestId('confirm-changes').click();
  await expect(page.getByTestId('campaign-outcome')).toHaveCount(3);
  await tapThrough(app, ['back', 'menu-leaderboard', 'join-leaderboard']);
  await expect(page.getByTestId('leaderboard-rank')).toBeVisible();
  await tapThrough(app, ['back', 'menu-settings', 'privacy-toggle', 'back', 'menu-products']);
  await expect(page.getByTestId('product-title').first()).toHaveText(/Product #/);
  await tapThrough(app, ['back', 'menu-alerts']);
  for (const kind of ['sale', 'spend', 'health']) {
    await page.getByTestId(`alert-${kind}`).click();
    await expect(page.getByTestId(`alert-${kind}`)).toBeChecked();
  }
  await saveGermanLimit(page, '20');
  await placeOrder(stack);
  await stack.control.advanceClock(5);
  await app.launch();
  await app.waitForIdle();
  expect((await listPushes(stack)).map(({ kind }) => kind)).toContain('sale');

  const sample = {
    now: new Date(stack.simulator.getNowMs()).toISOString(),
    grants: listGrants(stack.simulator),
    secureStorage: await page.evaluate(() => ({ ...localStorage })),
    rowStorage: await accessRowStorage(page),
    documents: await readAllDocuments(stack.firestore),
  };
  writeFileSync(
    '.cache/storedData.json',
    JSON.stringify(
      sample,
      (key, value) =>
        key.startsWith('soldbell.dev.')
          ? undefined
          : value?.toMillis
            ? { timestampMs: value.toMillis() }
            : value,
      1,
    ),
  );
});
