import europe from '../../scenarios/europe.json';
import { fetchSimulatorBids } from '../../support/campaigns';
import { getCampaignRow, openCampaigns, reviewPercentChange } from '../campaignSteps';
import { expect, test } from '../fixtures';

test('acceptance check 9: +10% on three campaigns at 0.50 shows 0.55 and success on each', async ({
  app,
  page,
  control,
}) => {
  await openCampaigns(app, europe);

  await reviewPercentChange(page, '10');
  await expect(page.getByTestId('change-headline')).toHaveText(
    'Increase bids by 10% in 3 campaigns',
  );
  await page.getByTestId('confirm-changes').click();

  await expect(getCampaignRow(page, 'Kitchen GB')).toContainText(/£0\.55.*Success/);
  await expect(getCampaignRow(page, 'Kitchen DE')).toContainText(/€0\.55.*Success/);
  await expect(getCampaignRow(page, 'Kitchen FR')).toContainText(/€0\.55.*Success/);
  expect(await fetchSimulatorBids(control)).toEqual([['0.55'], ['0.55'], ['0.55']]);
});
