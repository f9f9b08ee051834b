import { TODAY, createAdsScenario } from '../../support/adsScenario';
import { expectAccessible } from '../assertions';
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
