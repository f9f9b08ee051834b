import { createCampaign, createCampaignScenario, fetchSimulatorBids } from '../support/campaigns';
import { expectAccessible } from './assertions';
import { getCampaignRow, openCampaigns, reviewPercentChange, submitBidForm } from './campaignSteps';
import { expect, test } from './fixtures';

const campaign = createCampaign('1', { targetBids: ['0.80'] });
const scenario = createCampaignScenario([campaign]);

test('Set bid refuses a value below Amazon’s minimum, then takes a decimal comma', async ({
  app,
  page,
  control,
}) => {
  await openCampaigns(app, scenario);
  await page.getByTestId('campaign-row').click();
  await page.getByTestId('set-bid').click();

  await submitBidForm(page, '0,01');
  await expect(page.getByRole('alert')).toContainText('minimum of €0.02');
  await submitBidForm(page, '0,65');
  await expect(page.getByText('This replaces the bids you set for single keywords')).toBeVisible();
  await page.getByTestId('confirm-changes').click();

  await expect(page.getByTestId('campaign-bid')).toHaveText('€0.65');
  expect(await fetchSimulatorBids(control)).toEqual([['0.65', '0.65']]);
});

test('Set bid refuses a selection in mixed currencies', async ({ app, page }) => {
  await openCampaigns(
    app,
    createCampaignScenario([campaign, createCampaign('2', { marketplace: 'GB' })]),
  );
  await page.getByTestId('select-all').click();

  await page.getByTestId('set-bid').click();

  await expect(page.getByRole('alert')).toContainText('different currencies (GBP and EUR)');
  await expect(page.getByTestId('bid-input')).toHaveCount(0);
});

test('a decrease needs no minus key, and leaves out a campaign that would fall below its minimum', async ({
  app,
  page,
  control,
}) => {
  const brandCampaign = createCampaign('2', {
    adProduct: 'SPONSORED_BRANDS',
    targetBids: ['0.10'],
  });
  await openCampaigns(app, createCampaignScenario([campaign, brandCampaign]));
  await page.getByTestId('select-all').click();
  await page.getByTestId('bid-by-percent').click();

  await page.getByRole('radio', { name: 'Decrease' }).click();
  await submitBidForm(page, '10');

  await expect(page.getByLabel('Default bid: from €0.50 to €0.45')).toBeVisible();
  await expect(page.getByText('1 keyword or target bid changes too.')).toBeVisible();
  await expect(page.getByTestId('excluded-campaign')).toContainText('minimum of €0.10');
  await expectAccessible(page);
  await page.getByTestId('confirm-changes').click();
  await expect(page.getByTestId('change-summary')).toHaveText('1 campaign changed.');
  expect(await fetchSimulatorBids(control)).toEqual([['0.45', '0.72'], ['0.10']]);
});

test('a double tap on Confirm sends one request', async ({ app, page }) => {
  await openCampaigns(app, scenario);
  await reviewPercentChange(page, '-10');
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  // Both taps land before React can remove the button.
  await page.getByTestId('confirm-changes').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(page.getByTestId('campaign-bid')).toHaveText('€0.45');
  expect(requestUrls.filter((url) => url.endsWith('/updateCampaignBids'))).toHaveLength(1);
});

test('a retry after a lost reply and a restart does not compound', async ({
  app,
  page,
  control,
}) => {
  await openCampaigns(app, scenario);
  await reviewPercentChange(page, '10');
  await page.route(
    '**/updateCampaignBids',
    async (route) => {
      await route.fetch();
      await route.abort('timedout');
    },
    { times: 1 },
  );
  await page.getByTestId('confirm-changes').click();
  await expect(page.getByTestId('campaign-outcome')).toContainText('Not confirmed');

  await app.launch();
  await app.openMenuItem('campaigns');
  await page.getByTestId('retry-changes').click();
  await expect(page.getByText('This finishes your earlier change.')).toBeVisible();
  await page.getByTestId('confirm-changes').click();

  await expect(page.getByTestId('campaign-outcome')).toContainText('Success');
  expect(await fetchSimulatorBids(control)).toEqual([['0.55', '0.88']]);
});

test('typing the same percentage again finishes a campaign that changed in part', async ({
  app,
  page,
  control,
}) => {
  await openCampaigns(app, scenario);
  await reviewPercentChange(page, '10');
  await control.forceReply({ path: 'update/targets', status: 400, times: 1 });
  await page.getByTestId('confirm-changes').click();
  await expect(page.getByTestId('campaign-outcome')).toContainText(/Changed in part.*1 of 2 bids/);
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByTestId('campaign-outcome')).toHaveCount(0);

  await reviewPercentChange(page, '10');
  await page.getByTestId('confirm-changes').click();

  await expect(page.getByTestId('campaign-outcome')).toContainText('Success');
  expect(await fetchSimulatorBids(control)).toEqual([['0.55', '0.88']]);
});

test('a bid changed after the sheet opened is reported on its row', async ({
  app,
  page,
  control,
}) => {
  await openCampaigns(app, createCampaignScenario([campaign, createCampaign('2')]));
  await reviewPercentChange(page, '10');
  await expect(page.getByTestId('planned-change')).toHaveCount(2);
  const adGroups = [{ id: '2-g', defaultBid: '0.70' }];
  await control.addRows({ campaigns: [createCampaign('2', { adGroups })] });

  await page.getByTestId('confirm-changes').click();

  await expect(getCampaignRow(page, 'Kitchen 1')).toContainText('Success');
  await expect(getCampaignRow(page, 'Kitchen 2')).toContainText('Someone changed a bid');
  await page.getByRole('radio', { name: 'Unfinished' }).click();
  await expect(page.getByTestId('campaign-bid').filter({ visible: true })).toHaveText(['€0.70']);
});

test('a change cannot be confirmed offline', async ({ app, page, context }) => {
  await openCampaigns(app, scenario);
  await reviewPercentChange(page, '10');
  await expect(page.getByTestId('confirm-changes')).toBeEnabled();

  await context.setOffline(true);

  await expect(page.getByTestId('confirm-changes')).toBeDisabled();
  await expect(page.getByTestId('change-sheet')).toContainText('never sent later');
});
