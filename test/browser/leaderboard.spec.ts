import type { Page } from '@playwright/test';
import {
  listLeaderboardCollections,
  listLeaderboardRows,
  seedLeaderboardRows,
} from '../support/leaderboardRows';
import { TestPhone } from '../support/testPhone';
import type { TestStack } from '../support/testStack';
import { expectAccessible } from './assertions';
import { expect, test } from './fixtures';

const SELLER_ID = 'A1SELLER';
const ORDER = { marketplace: 'US', at: '2027-01-05T20:00:00Z', asin: 'B1', quantity: 1 };

async function joinFromOtherPhone(stack: TestStack, sellerId: string, handle: string) {
  const phone = new TestPhone(stack);
  await phone.connectSeller(sellerId);
  await phone.callOperation('joinLeaderboard', { handle, periodKey: '2027-01', salesBucketUsd: 0 });
}

async function joinLeaderboard(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Join' }).click();
  await expect(page.getByTestId('leaderboard-rank')).toBeVisible();
}

test.beforeEach(async ({ app }) => {
  await app.signIn({
    now: '2027-01-07T20:00:00Z',
    accounts: [{ sellerId: SELLER_ID, marketplaces: ['US'] }],
    orders: [{ ...ORDER, id: '1', unitPrice: '1234.56' }],
  });
  await app.openMenuItem('leaderboard');
});

test('an invalid or taken handle is refused, and another can be suggested', async ({
  page,
  stack,
}) => {
  await stack.control.addRows({ accounts: [{ sellerId: 'A2SELLER', marketplaces: ['US'] }] });
  await joinFromOtherPhone(stack, 'A2SELLER', 'MugMaker');
  const handleInput = page.getByLabel('Your handle');

  for (const [handle, expectedMessage] of [
    ['<b>Mug</b>', 'Use 3 to 20 letters'],
    [' mugmaker ', 'Another seller has that handle'],
  ]) {
    await handleInput.fill(handle);
    await page.getByRole('button', { name: 'Join' }).click();
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  }
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Suggest another' }).click();
  await expect(handleInput).toHaveValue(/^[A-Za-z]+\d{3}$/);
  await joinLeaderboard(page);
});

test('a member’s new bucket is sent without opening the leaderboard', async ({
  app,
  page,
  stack,
}) => {
  await joinLeaderboard(page);
  await page.getByTestId('back').click();

  await stack.control.addRows({ orders: [{ ...ORDER, id: '2', unitPrice: '4000.00' }] });
  await app.returnToForeground();

  await expect
    .poll(() => listLeaderboardRows(stack.firestore))
    .toMatchObject([{ salesBucketUsd: 5000 }]);
});

test('offline, the last rank stays and a failed Leave says so', async ({ app, page, stack }) => {
  await seedLeaderboardRows(stack.firestore, '2027-01', [5000, 1000, 500]);
  await joinLeaderboard(page);

  await app.goOffline();
  await app.launch();
  await app.openMenuItem('leaderboard');
  await page.getByRole('button', { name: 'Leave' }).click();

  await expect(page.getByRole('alert')).toContainText('You are still on the leaderboard');
  await expect(page.getByTestId('leaderboard-rank')).toHaveText('#2');
  await expect(page.getByTestId('leaderboard-percentile')).toHaveText('75');
  await expect(page.getByTestId('leader-row')).toHaveText([/^1/, /^2/, /^2/, /^4/]);
  await expect(page.getByTestId('leaderboard-stale')).toContainText('Last updated');
  await expectAccessible(page);
});

test('a join whose reply is lost still shows the membership', async ({ page }) => {
  await page.route('**/joinLeaderboard', async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });

  await page.getByRole('button', { name: 'Join' }).click();

  await expect(page.getByRole('button', { name: 'Leave' })).toBeVisible();
});

test('a phone whose entry was replaced opts out and says why', async ({ app, page, stack }) => {
  await joinLeaderboard(page);
  await joinFromOtherPhone(stack, SELLER_ID, 'NewPhone');

  await app.returnToForeground();

  await expect(page.getByText('This phone’s entry was removed')).toBeVisible();
  expect(await listLeaderboardRows(stack.firestore)).toMatchObject([{ handle: 'NewPhone' }]);
});

test('a member can leave a switched-off leaderboard, which then is hidden', async ({
  app,
  page,
  stack,
}) => {
  await joinLeaderboard(page);
  stack.contextOverrides = { isLeaderboardEnabled: false };
  await app.launch();
  await app.waitForSalesSync();
  await app.openMenuItem('leaderboard');
  await expect(page.getByText('The leaderboard is switched off')).toBeVisible();

  await page.getByRole('button', { name: 'Leave' }).click();

  await expect.poll(() => listLeaderboardCollections(stack.firestore)).toEqual([]);
  await page.getByTestId('back').click();
  await expect(page.getByTestId('menu-leaderboard')).toHaveCount(0);
});
