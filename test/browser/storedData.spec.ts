import { readFileSync, readdirSync } from 'node:fs';
import { Timestamp } from 'firebase-admin/firestore';
import { restoreGrant } from '../../dev/simulator/auth/grants';
import europe from '../scenarios/europe.json';
import { listPushes, placeOrder } from '../support/alerts';
import type { TestStack } from '../support/testStack';
import type { AppDriver } from './AppDriver';
import { expectHeadline, expectHeadlineAmounts } from './assertions';
import { expect, test } from './fixtures';
import { accessRowStorage } from './phoneStorage';
import { TOUR_STOPS, returnToDashboard, tapThrough } from './screenTour';

// One sample per release. Each holds `europe` and a German order of 19.99, which was
// placed after the returns reports were read.
const SAMPLE_DIRECTORY = 'test/storedData';

const EXPECTED_TEXTS: Record<string, [testId: string, text: RegExp]> = {
  'analytics-returns': ['returns-total-sold', /^59$/],
  health: ['health-rating', /^200$/],
  products: ['product-title', /^Product #1$/],
  campaigns: ['campaign-row', /0\.55/],
};

async function restoreSample(app: AppDriver, stack: TestStack, fileName: string): Promise<void> {
  const reviveTimestamp = (_key, value) =>
    value?.timestampMs ? Timestamp.fromMillis(value.timestampMs) : value;
  const sample = JSON.parse(
    readFileSync(`${SAMPLE_DIRECTORY}/${fileName}`, 'utf8'),
    reviveTimestamp,
  );
  await stack.control.loadScenario({ ...europe, now: sample.now });
  for (const grant of sample.grants) restoreGrant(stack.simulator, grant);
  await Promise.all(
    Object.entries(sample.documents).map(([path, fields]) => stack.firestore.doc(path).set(fields)),
  );

  await app.launch();
  await app.page.getByTestId('connect-seller').waitFor();
  await accessRowStorage(app.page, sample.rowStorage);
  await app.page.evaluate(
    (entries) => void Object.assign(localStorage, entries),
    sample.secureStorage,
  );
}

for (const fileName of readdirSync(SAMPLE_DIRECTORY)) {
  test(`the phone storage in ${fileName} opens whole, offline`, async ({ app, page, stack }) => {
    await restoreSample(app, stack, fileName);
    await app.goOffline();

    await app.launch();

    await expect(page.getByTestId('period-last7')).toBeChecked();
    for (const [screenName, [testId, text]] of Object.entries(EXPECTED_TEXTS)) {
      await tapThrough(app, TOUR_STOPS.find(({ name }) => name === screenName).path);
      await expect(page.getByTestId(testId).first()).toHaveText(text);
      await returnToDashboard(app);
    }
    await app.selectPeriod('allTime');
    await expectHeadline(page, { orders: 117, sales: { EUR: '5748.91', GBP: '3282.35' } });
    await expectHeadlineAmounts(page, 'spend', europe.expected.allTime.adSpend);
    await app.openMenuItem('alerts');
    await expect(page.getByTestId('spend-limit-DE')).toHaveValue('20.00');
    await tapThrough(app, ['back', 'menu-leaderboard']);
    await expect(page.getByTestId('leaderboard-rank')).toHaveText('#1');
  });

  test(`the session, grants and alerts in ${fileName} carry on`, async ({ app, page, stack }) => {
    await restoreSample(app, stack, fileName);
    // The first order has already been pushed.
    await placeOrder(stack);
    await placeOrder(stack, { id: 'new', marketplace: 'GB', unitPrice: '4.69' });
    await stack.control.addRows({ adDays: [{ ...europe.adDays[0], spend: '11.00' }] });

    await stack.control.advanceClock(5);
    await app.launch();
    await app.selectPeriod('today');

    expect(await listPushes(stack)).toMatchObject([
      { kind: 'sale', body: 'United Kingdom · 1 unit · £4.69' },
    ]);
    await expectHeadline(page, { orders: 11, sales: { EUR: '490.41', GBP: '500.00' } });
    await expectHeadlineAmounts(page, 'spend', { EUR: '55.13', GBP: '11.00' });
  });
}
