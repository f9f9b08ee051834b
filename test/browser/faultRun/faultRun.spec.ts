import seedrandom from 'seedrandom';
import { SELLER_ID, alertScenario, listPushes } from '../../support/alerts';
import { serializeAllDocuments } from '../../support/serverData';
import type { TestStack } from '../../support/testStack';
import { saveGermanLimit, signInWithAlert } from '../alertSteps';
import type { AppDriver } from '../AppDriver';
import { expectHeadline, expectHeadlineAmounts } from '../assertions';
import { expect, test } from '../fixtures';
import { TIMEOUT_FAULT, generateFault, pickRandom, type Random } from './faults';
import { PRESET_AGES, calculateLedgerFigures } from './ledgerFigures';
import { SPEND_LIMIT, TradingSeller, UNIT_PRICE_MINOR } from './TradingSeller';

const SEEDS = (process.env.FAULT_RUN_SEEDS ?? '1').split(',');
const STEPS_PER_DAY = Number(process.env.FAULT_RUN_STEPS_PER_DAY ?? 2);
const DAY_COUNT = 7;
const FAULTS_PER_STEP = 3;
// Steps lie between 09:00 and 19:00 UTC, so that each one ends on the local day on which it began.
const TRADING_MINUTES = 600;

async function jumpToMinute({ control, simulator }: TestStack, minuteOfWeek: number) {
  const elapsedMinutes = (simulator.getNowMs() - Date.parse(alertScenario.now)) / 60_000;
  await control.jumpClock(Math.max(0, minuteOfWeek - elapsedMinutes));
}

/** Ends the faults, then polls past every backoff and the spend interval. */
async function recoverFromFaults({ control }: TestStack) {
  await control.clearReplies();
  await control.jumpClock(15);
  await control.advanceClock(2);
}

async function runFaultyStep(
  app: AppDriver,
  stack: TestStack,
  seller: TradingSeller,
  random: Random,
) {
  await stack.control.addRows(seller.generateRows(stack.simulator.getNowMs()));
  for (let index = 0; index < FAULTS_PER_STEP; index += 1)
    await stack.control.forceReply(generateFault(random));
  const operateApp = pickRandom(random, [
    () => app.launch(),
    () => app.page.getByTestId('refresh').click(),
    () => openReturns(app),
  ]);
  await Promise.all([operateApp(), stack.control.advanceClock(4)]);
  await recoverFromFaults(stack);
}

async function revokeAndReconnect(app: AppDriver, stack: TestStack, grant: 'seller' | 'ads') {
  await stack.control.revokeGrant(SELLER_ID, grant);
  await recoverFromFaults(stack);
  await app.launch();
  const banner = app.page.getByTestId('banner-reconnect');
  await app.giveConsent(banner.getByRole('button'), SELLER_ID);
  await expect(banner).toHaveCount(0);
  await app.waitForIdle();
}

async function openReturns({ page }: AppDriver) {
  await page.getByTestId('tab-analytics').click();
  await page.getByTestId('analytics-returns').click();
}

async function runWeek(app: AppDriver, stack: TestStack, seller: TradingSeller, random: Random) {
  const revocationDays = { seller: pickRandom(random, [1, 2, 3]), ads: pickRandom(random, [4, 5]) };
  const timeoutDay = pickRandom(random, [0, 3, 6]);

  for (let day = 0; day < DAY_COUNT; day += 1) {
    if (day === timeoutDay) await stack.control.forceReply(TIMEOUT_FAULT);
    if (day % 3 === 1) await stack.control.addRows(seller.lowerHealth());
    for (let step = 0; step < STEPS_PER_DAY; step += 1) {
      await jumpToMinute(stack, day * 1440 + (step * TRADING_MINUTES) / STEPS_PER_DAY);
      await runFaultyStep(app, stack, seller, random);
    }
    for (const grant of ['seller', 'ads'] as const) {
      if (day !== revocationDays[grant]) continue;
      await revokeAndReconnect(app, stack, grant);
      seller.expectedAlertCounts.reconnect += 1;
    }
  }
  // Late enough for every report to be requested again.
  await stack.control.jumpClock(300);
  await recoverFromFaults(stack);
}

async function expectLedgerFigures(
  app: AppDriver,
  { simulator }: TestStack,
  seller: TradingSeller,
) {
  const { page } = app;
  await app.launch();
  for (const preset of Object.keys(PRESET_AGES)) {
    const expected = calculateLedgerFigures(simulator, preset);
    await app.selectPeriod(preset);
    await expectHeadline(page, expected);
    await expectHeadlineAmounts(page, 'spend', expected.spend);
    await expectHeadlineAmounts(page, 'net', expected.net);
  }

  const { unitsSold, unitsReturned } = calculateLedgerFigures(simulator, 'last7');
  await app.selectPeriod('last7');
  await openReturns(app);
  await expect(page.getByTestId('returns-total-sold')).toHaveText(String(unitsSold));
  await expect(page.getByTestId('returns-total-returned')).toHaveText(String(unitsReturned));

  await page.getByTestId('tab-health').click();
  await expect(page.getByTestId('health-card-DE').getByTestId('health-rating')).toHaveText(
    String(seller.healthScore),
  );
}

async function expectEachAlertOnce(stack: TestStack, seller: TradingSeller) {
  const alertCounts = { sale: 0, spend: 0, health: 0, reconnect: 0 };
  // A receiver shows sends with the same id as one alert.
  const kindsById = new Map((await listPushes(stack)).map(({ id, kind }) => [id, kind]));
  for (const kind of kindsById.values()) alertCounts[kind] += 1;
  expect(alertCounts).toEqual(seller.expectedAlertCounts);
}

function expectNoLeak(text: string) {
  const isSalesFigure = (numberText: string) => {
    const unitCount = Number(numberText.replace(/\D/g, '')) / UNIT_PRICE_MINOR;
    return Number.isInteger(unitCount) && unitCount > 0 && unitCount < 10_000;
  };
  expect(text.match(/\d{1,3}(,\d{3})+\.\d+|\d+(\.\d+)?/g).filter(isSalesFigure)).toEqual([]);
  expect(text).not.toContain(alertScenario.products[0].title);
  expect(text).not.toMatch(/Atz[ar](\||%7C)/);
}

for (const seed of SEEDS) {
  test(`a week of faults with seed ${seed} loses, repeats and leaks nothing`, async ({
    app,
    page,
    stack,
    logLines,
  }) => {
    test.setTimeout(STEPS_PER_DAY * 150_000);
    const random = seedrandom(seed);
    const seller = new TradingSeller(random);
    await signInWithAlert(app, 'spend');
    await saveGermanLimit(page, String(SPEND_LIMIT));
    for (const kind of ['sale', 'health']) {
      await page.getByTestId(`alert-${kind}`).click();
      await expect(page.getByTestId(`alert-${kind}`)).toBeChecked();
    }
    await page.getByTestId('back').click();

    await runWeek(app, stack, seller, random);

    await expectLedgerFigures(app, stack, seller);
    await expectEachAlertOnce(stack, seller);
    expectNoLeak(await serializeAllDocuments(stack));
    expectNoLeak(logLines.join('\n'));
  });
}
