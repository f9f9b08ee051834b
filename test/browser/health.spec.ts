import type { Page } from '@playwright/test';
import type { ScenarioInput } from '../../dev/simulator/scenario';
import { expectAccessible } from './assertions';
import { expect, test } from './fixtures';

const SCENARIO: ScenarioInput = {
  now: '2027-01-07T09:00:00Z',
  accounts: [{ sellerId: 'A1SELLER', marketplaces: ['GB', 'DE', 'FR'] }],
  health: [
    { marketplace: 'GB', score: 248 },
    { marketplace: 'DE', score: 150, status: 'AT_RISK' },
    { marketplace: 'FR', score: 320, status: 'DEACTIVATED' },
  ],
};

const getBritishCard = (page: Page) => page.getByTestId('health-card-GB');

test('the Health tab shows each marketplace’s rating and status, worst first', async ({
  app,
  page,
}) => {
  await app.signIn(SCENARIO);

  await page.getByTestId('tab-health').click();

  await expect(page.getByTestId('health-rating')).toHaveText(['320', '150', '248']);
  await expect(page.getByTestId('health-status')).toContainText(['Critical', 'At risk', 'Normal']);
  await expectAccessible(page);
});

test('a new snapshot joins the history, which is still there offline', async ({
  app,
  control,
  page,
}) => {
  await app.signIn(SCENARIO);
  await page.getByTestId('tab-health').click();
  await expect(getBritishCard(page)).toContainText('248');

  await control.addRows({ health: [{ marketplace: 'GB', score: 180, status: 'AT_RISK' }] });
  await control.jumpClock(240);
  await page.getByTestId('refresh').click();
  await expect(getBritishCard(page)).toContainText('180');
  await app.goOffline();
  await app.launch();
  await page.getByTestId('tab-health').click();
  await getBritishCard(page).click();

  await expect(page.getByTestId('health-entry')).toHaveText([
    /^180.*Down 68.*At risk/,
    /^248.*Normal/,
  ]);
  await expectAccessible(page);
});

test('a hung report leaves the last rating on screen, with its age', async ({
  app,
  control,
  page,
}) => {
  await app.signIn(SCENARIO);
  await page.getByTestId('tab-health').click();
  await expect(getBritishCard(page)).toContainText('248');

  await control.addRows({ reportMinutes: 100_000 });
  await control.jumpClock(24 * 60);
  await page.getByTestId('refresh').click();

  await expect(page.getByTestId('health-pending')).toBeVisible();
  await expect(getBritishCard(page)).toContainText(/Normal.*248.*1 day ago/);
});
