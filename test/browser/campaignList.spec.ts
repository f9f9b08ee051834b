import {
  createCampaign,
  createCampaignScenario,
  fetchSimulatorCampaigns,
} from '../support/campaigns';
import { refundSubscription } from '../support/subscription';
import { expectAccessible, expectNoClippedText } from './assertions';
import { getCampaignRow, openCampaigns } from './campaignSteps';
import { expect, test } from './fixtures';

const adGroups = [
  { id: 'a', defaultBid: '0.40' },
  { id: 'b', defaultBid: '11.35' },
];
const scenario = createCampaignScenario([
  createCampaign('1', { name: 'Skillet exact', marketplace: 'GB' }),
  createCampaign('2', { name: 'Skillet, top of search and product pages, autumn', adGroups }),
  createCampaign('3', { name: 'Wok_EXACT_B000000001_carbon_steel_top_of_search' }),
  createCampaign('4', { marketplace: 'FR' }),
  createCampaign('5', { state: 'ARCHIVED' }),
]);

test.use({ viewport: { width: 320, height: 900 } });

test('Select all skips view-only and archived campaigns, which say why', async ({ app, page }) => {
  await openCampaigns(app, scenario);

  await page.getByTestId('select-all').click();

  await expect(page.getByTestId('selected-count')).toHaveText('3 selected');
  await expect(getCampaignRow(page, 'Kitchen 4')).toContainText('View only');
  await expect(getCampaignRow(page, 'Kitchen 5')).toContainText('no changes to an archived');
  await expectNoClippedText(page);
  await expectAccessible(page);
});

test('Pause reaches only the selected campaigns that the filter and search show', async ({
  app,
  page,
  control,
}) => {
  await openCampaigns(app, scenario);
  await page.getByTestId('select-all').click();
  await page.getByRole('radio', { name: 'Germany' }).click();
  await page.getByLabel('Search campaigns').fill('skillet');

  await page.getByTestId('pause-campaigns').click();
  await page.getByTestId('confirm-changes').click();

  await expect(getCampaignRow(page, 'Skillet, top')).toContainText(/Paused.*Success/);
  const campaigns = await fetchSimulatorCampaigns(control);
  expect(campaigns.filter(({ state }) => state === 'PAUSED')).toMatchObject([{ id: '2' }]);
});

test('the list is readable after an offline launch', async ({ app, page }) => {
  await openCampaigns(app, scenario);
  await expect(page.getByText('5 campaigns')).toBeVisible();

  await app.goOffline();
  await app.launch();
  await app.openMenuItem('campaigns');

  await expect(page.getByTestId('campaign-row')).toHaveCount(5);
  await expect(getCampaignRow(page, 'Skillet, top')).toContainText('€0.40 – €11.35');
  await expect(page.getByTestId('banner-stale')).toContainText('Last updated');
  // Not retried, since the count must appear with the banner and not after the sync's last attempt.
  expect(await page.getByText('5 campaigns').isVisible()).toBe(true);
});

test('a list that has not arrived stays loading while its sync is retried', async ({
  app,
  page,
}) => {
  // The later route takes precedence, so the first call fails and its retry hangs.
  await page.route('**/api/streamCampaigns', () => {});
  await page.route('**/api/streamCampaigns', (route) => route.abort(), { times: 1 });

  await openCampaigns(app, scenario);

  await expect(page.getByTestId('banner-stale')).toBeVisible();
  await expect(page.getByText('Loading campaigns')).toBeVisible();
});

test('privacy mode masks names in the list and the review, and offers no search', async ({
  app,
  page,
}) => {
  await openCampaigns(app, scenario);
  await expect(page.getByText('Skillet exact')).toBeVisible();
  await page.getByTestId('back').click();
  await app.openMenuItem('settings');
  await page.getByTestId('privacy-toggle').click();
  await page.getByTestId('back').click();

  await app.openMenuItem('campaigns');
  await page.getByTestId('select-all').click();
  await page.getByTestId('pause-campaigns').click();

  await expect(page.getByTestId('planned-change').first()).toContainText('Campaign #1');
  await expect(page.getByTestId('campaign-search')).toHaveCount(0);
  expect(await page.content()).not.toMatch(/Skillet|Wok|Kitchen/);
});

test('a refunded subscription locks the open screen', async ({ app, page, control }) => {
  await openCampaigns(app, scenario);
  await expect(page.getByText('5 campaigns')).toBeVisible();

  await refundSubscription(control);
  await app.returnToForeground();

  await expect(page.getByText('Campaigns needs Soldbell Pro')).toBeVisible();
  await expect(page.getByTestId('campaign-row')).toHaveCount(0);
});
