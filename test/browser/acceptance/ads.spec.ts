import { PERIOD_PRESETS } from '../../../core/periods';
import europe from '../../scenarios/europe.json';
import threeRegions from '../../scenarios/three-regions.json';
import { TODAY, createAdsScenario } from '../../support/adsScenario';
import { expectAccessible, expectHeadlineAmounts } from '../assertions';
import { expect, test } from '../fixtures';

test('acceptance check 3: spend without sales shows No sales, the spend and a negative NET', async ({
  app,
  page,
}) => {
  const adDays = [{ campaignId: '12', date: TODAY, asin: 'B000000001', spend: '12.00' }];

  await app.signIn(createAdsScenario({ adDays }), { connectAds: true });

  await expect(page.getByTestId('marketplace-card-FR')).toContainText('No sales');
  await expect(page.getByTestId('ad-card-FR').getByLabel('Ad spend: €12.00')).toBeVisible();
  await expect(page.getByTestId('ad-card-FR').getByLabel('NET: -€12.00')).toBeVisible();
  await expectAccessible(page);
});

for (const [name, scenario] of Object.entries({ europe, threeRegions })) {
  test(`${name} shows the expected ad spend and NET for all nine presets`, async ({
    app,
    page,
  }) => {
    await app.signIn(scenario, { connectAds: true });

    for (const preset of PERIOD_PRESETS) {
      await page.getByTestId(`period-${preset}`).click();
      await expectHeadlineAmounts(page, 'spend', scenario.expected[preset].adSpend);
      await expectHeadlineAmounts(page, 'net', scenario.expected[preset].net);
    }
  });
}
