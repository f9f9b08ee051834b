import type { Locator, Page } from '@playwright/test';
import europe from '../scenarios/europe.json';
import { expectAccessible, expectNoClippedText, formatExpectedAmount } from './assertions';
import { expect, test } from './fixtures';

// The expected figures are sums of europe.json's orders and ad days, made without the app's code.

const FRANCE_ID = 'A13V1IB3VIYZZH';

async function tapPoint(card: Locator, index: number, pointCount: number): Promise<void> {
  const plot = card.getByTestId('chart-plot');
  const { width: plotWidth } = await plot.getByTestId('chart-grid').boundingBox();
  await plot.click({ position: { x: ((index + 0.5) * plotWidth) / pointCount, y: 60 } });
}

async function openTab(page: Page, tab: string): Promise<(code: string) => Locator> {
  await page.getByTestId('tab-analytics').click();
  await page.getByTestId(`analytics-${tab}`).click();
  return (code) => page.getByTestId(`${tab}-card-${code}`);
}

async function purchaseFromLockedCard(page: Page): Promise<void> {
  await page.getByTestId('locked-card').getByRole('button').click();
  await page.getByTestId('purchase').click();
}

test('Sales chart totals agree with the Dashboard for every period', async ({ app, page }) => {
  await app.signIn(europe);
  const getCard = await openTab(page, 'sales');

  for (const [preset, { sales }] of Object.entries(europe.expected)) {
    await app.selectPeriod(preset);
    for (const [currency, amount] of Object.entries(sales)) {
      await expect(getCard(currency).getByTestId('card-total')).toHaveText(
        formatExpectedAmount(amount, currency),
      );
    }
  }
});

test('Sales chart gives the exact sales or units of a day or week', async ({ app, page }) => {
  await app.signIn(europe);
  const card = (await openTab(page, 'sales'))('EUR');
  const readout = card.getByTestId('chart-readout');

  await expect(readout).toContainText('Jan 7, 2027Unfinished€470.42');
  await expect(card).toContainText('They are not in the total');
  await tapPoint(card, 9, 14);
  await expect(readout).toContainText('Jan 3, 2027€266.28');

  await app.selectPeriod('last7');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByRole('radio', { name: 'Units' }).click();
  await expect(readout).toContainText('Jan 4 – Jan 7, 2027Unfinished26 units');
  await card.getByRole('button', { name: 'Previous point' }).click();
  await expect(readout).toContainText('Jan 1 – Jan 3, 2027Partly in period12 units');
  await expectAccessible(page);
});

test('Monthly reads 13 months from the phone after an offline launch', async ({ app, page }) => {
  await app.signIn(europe);
  await app.goOffline();
  await app.launch();

  const card = (await openTab(page, 'monthly'))('GBP');

  await expect(card.getByRole('img')).toHaveAccessibleName(
    'Chart of Sales in GBP. Jan 2026: £262.77; Feb 2026: £0.00; Mar 2026: £97.36; ' +
      'Apr 2026: £95.37; May 2026: £262.72; Jun 2026: £0.00; Jul 2026: £0.00; Aug 2026: £41.15; ' +
      'Sep 2026: £0.00; Oct 2026: £364.44; Nov 2026: £298.84; Dec 2026: £369.87; ' +
      'Jan 2027: £1,135.90 (Unfinished)',
  );
  await expect(card.getByTestId('card-total')).toHaveText('£2,928.42');
  await expect(page.getByTestId('banner-stale')).toContainText('Last updated');
});

test('Monthly ignores the period, and the next tab follows it again', async ({ app, page }) => {
  await app.signIn(europe);
  await app.selectPeriod('allTime');

  const card = (await openTab(page, 'monthly'))('GBP');
  await expect(card.getByTestId('card-total')).toHaveText('£2,928.42');
  await page.getByTestId('analytics-sales').click();

  await expect(page.getByTestId('sales-card-GBP').getByTestId('card-total')).toHaveText(
    formatExpectedAmount(europe.expected.allTime.sales.GBP, 'GBP'),
  );
});

test('Growth compares with the period before, where that is known', async ({ app, page }) => {
  await app.signIn(europe);
  const card = (await openTab(page, 'growth'))('GBP');

  await app.selectPeriod('last7');
  await expect(card.getByTestId('growth-current')).toHaveText(['£1,135.90', '15', '21']);
  await expect(card.getByTestId('growth-prior')).toHaveText(['£141.21', '3', '5']);
  await expect(card.getByTestId('growth-change')).toHaveText(['+704.4%', '+400.0%', '+320.0%']);
  await expect(card).toContainText('This period: Jan 1 – Jan 7, 2027');
  await expect(card).toContainText('Period before: Dec 25 – Dec 31, 2026');
  await expect(card).toContainText('This period is unfinished');

  await app.selectPeriod('lastYear');
  await expect(card.getByTestId('growth-change')).toHaveText(['—', '—', '—']);
  await expect(card).toContainText('not fully in the known history');
  await expectAccessible(page);
});

test('Compare ranks marketplaces by orders, each in its own currency', async ({ app, page }) => {
  await app.signIn(europe);
  await openTab(page, 'compare');

  await app.selectPeriod('last7');

  const expectedRows = {
    GB: ['39.5% of orders', '£1,135.90', '15', '21'],
    FR: ['31.6% of orders', '€1,272.16', '12', '20'],
    DE: ['28.9% of orders', '€975.68', '11', '18'],
  };
  const cardTops = [];
  for (const [countryCode, [share, ...figures]] of Object.entries(expectedRows)) {
    const card = page.getByTestId(`compare-card-${countryCode}`);
    await expect(card).toContainText(share);
    await expect(card.getByTestId(/^compare-/)).toHaveText(figures);
    cardTops.push((await card.boundingBox()).y);
  }
  expect(cardTops).toEqual(cardTops.toSorted((first, second) => first - second));
  await expectAccessible(page);
});

test('a total that lacks a marketplace names it, and has no growth', async ({
  app,
  page,
  control,
}) => {
  await control.loadScenario(europe);
  await control.forceReply({ path: `orderMetrics?marketplaceIds=${FRANCE_ID}`, status: 400 });
  await app.launch();
  await app.giveConsent(page.getByTestId('connect-seller'), europe.accounts[0].sellerId);
  await page.getByTestId('skip-ads').click();

  const salesCard = (await openTab(page, 'sales'))('EUR');
  await expect(salesCard.getByTestId('card-total')).toHaveText('€256.51');
  await expect(salesCard).toContainText('Not included yet: France');

  const growthCard = (await openTab(page, 'growth'))('EUR');
  await expect(growthCard.getByTestId('growth-change')).toHaveText(['—', '—', '—']);
});

test('the paid tabs are locked until a purchase, and then ask for ads', async ({ app, page }) => {
  await app.signIn(europe);
  for (const tab of ['efficiency', 'organic', 'net']) {
    const getCard = await openTab(page, tab);
    await expect(page.getByTestId('locked-card')).toContainText('is part of Soldbell Pro');
    await expect(getCard('GBP').or(getCard('GB'))).toHaveCount(0);
  }

  await purchaseFromLockedCard(page);

  await expect(page.getByTestId('net-card-GBP').getByTestId('card-total')).toHaveText('—');
  await expect(page.getByRole('button', { name: 'Connect ads' })).toBeVisible();
});

// One test, because importing two years of ads is the slow part.
test('the paid tabs show figures from summed ad rows', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 1000 });
  await app.signIn(europe, { connectAds: true });
  await app.selectPeriod('last7');

  await test.step('Net Sales', async () => {
    const getCard = await openTab(page, 'net');
    await purchaseFromLockedCard(page);
    await expect(getCard('GBP').getByTestId('card-total')).toHaveText('£2,740.71');
    for (const [currency, amount] of Object.entries(europe.expected.thisMonth.net)) {
      await expect(getCard(currency).getByTestId('point-value')).toHaveText(
        formatExpectedAmount(amount, currency),
      );
    }
    await tapPoint(getCard('GBP'), 5, 13);
    await expect(getCard('GBP').getByTestId('chart-readout')).toContainText(
      'Jun 2026-£37.31£0.00 sales − £37.31 ads',
    );
  });

  await test.step('Organic vs Ad', async () => {
    const card = (await openTab(page, 'organic'))('EUR');
    await expect(card.getByTestId('card-total')).toHaveText('€2,247.84');
    await expect(card.getByTestId('split-amount')).toHaveText(['€1,934.78', '€313.06']);
    await expect(card.getByTestId('split-share')).toHaveText(['86.1%', '13.9%']);
    await expectAccessible(page);
  });

  await test.step('Ad Efficiency', async () => {
    const card = (await openTab(page, 'efficiency'))('GB');
    const expectedFigures = {
      acos: '44.7%',
      roas: '2.24',
      ctr: '0.88%',
      cpc: '£0.39',
      conversion: '5.1%',
      spend: formatExpectedAmount(europe.expected.last7.adSpend.GBP, 'GBP'),
    };
    for (const [name, expectedText] of Object.entries(expectedFigures)) {
      await expect(card.getByTestId(`efficiency-${name}`)).toHaveText(expectedText);
    }
    await expectNoClippedText(page);
    await expectAccessible(page);
  });
});
