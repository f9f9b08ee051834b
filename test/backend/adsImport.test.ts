import { expect } from 'vitest';
import { SELLER_ID, TODAY, YESTERDAY, createAdDay, createCampaign } from '../support/adsScenario';
import { TestPhone } from '../support/testPhone';
import { FIRST_DAY, listCreatedReports, test } from './adsPhone';

const DAY_MINUTES = 24 * 60;
const US = 'ATVPDKIKX0DER';

const listCampaignReports = (stack) =>
  listCreatedReports(stack).filter(({ hasProducts }) => !hasProducts);

test('two years of all three ad products arrive, newest days first', async ({ stack, ads }) => {
  await ads.connect({
    campaigns: [
      createCampaign('11', 'DE'),
      createCampaign('21', 'DE', { adProduct: 'SPONSORED_BRANDS' }),
      createCampaign('31', 'DE', { adProduct: 'SPONSORED_DISPLAY' }),
    ],
    adDays: [
      createAdDay(TODAY, '1.00'),
      createAdDay('2026-03-01', '0.20', { campaignId: '21' }),
      createAdDay(FIRST_DAY, '0.03', { campaignId: '31' }),
    ],
  });

  await ads.syncReports();

  const startDates = listCampaignReports(stack).map(({ startDate }) => startDate);
  expect(startDates).toEqual(startDates.toSorted().reverse());
  expect(await ads.readTotal('allTime')).toMatchObject({
    spendMinor: 123,
    coveredRange: { start: FIRST_DAY, end: TODAY },
  });
});

test('a restated day is replaced after the refresh interval, by one report', async ({
  stack,
  ads,
}) => {
  await ads.connect({
    adDays: [createAdDay('2026-11-09', '5.00'), createAdDay(YESTERDAY, '1.80')],
  });
  await ads.syncReports();
  const importReportCount = listCreatedReports(stack).length;
  await stack.control.addRows({ adDays: [createAdDay('2026-11-09', '4.00')] });

  await stack.control.jumpClock(175);
  await ads.syncReports();
  expect((await ads.readTotal('last90')).spendMinor).toBe(680);

  await stack.control.jumpClock(5);
  await ads.syncReports();
  expect((await ads.readTotal('last90')).spendMinor).toBe(580);
  expect(listCreatedReports(stack)).toHaveLength(importReportCount + 1);
});

test('a phone that was off for 200 days completes the day it left on', async ({ stack, ads }) => {
  await ads.connect({ adDays: [createAdDay(TODAY, '1.00')] });
  await ads.syncReports();
  await stack.control.addRows({
    adDays: [createAdDay(TODAY, '3.00'), createAdDay('2027-03-01', '0.50')],
  });

  await stack.control.jumpClock(200 * DAY_MINUTES);
  await ads.syncReports();

  expect(await ads.readTotal('allTime')).toMatchObject({
    spendMinor: 350,
    coveredRange: { start: FIRST_DAY, end: '2027-07-26' },
  });
});

test('corrupt stored rows are imported again without a new report', async ({ stack, ads }) => {
  await ads.connect({
    adDays: [createAdDay('2026-02-01', '1.00'), createAdDay('2026-12-20', '0.20')],
  });
  await ads.syncReports();
  const importReportCount = listCreatedReports(stack).length;
  ads.storedValues.set(
    [...ads.storedValues.keys()].find((key) => /:ads:.*:2026$/.test(key)),
    '{',
  );
  expect((await ads.readTotal('lastYear')).spendMinor).toBeNull();

  await ads.syncReports();

  expect((await ads.readTotal('lastYear')).spendMinor).toBe(120);
  expect(listCreatedReports(stack)).toHaveLength(importReportCount);
});

test('products span daily and monthly rows, and the rest of the spend is unassigned', async ({
  ads,
}) => {
  await ads.connect({
    campaigns: [createCampaign('11', 'DE'), createCampaign('21', 'DE', { state: 'PAUSED' })],
    adDays: [
      createAdDay(YESTERDAY, '5.00', { sales: '20.00' }),
      createAdDay('2026-09-20', '2.00'),
      createAdDay(FIRST_DAY, '1.00'),
      createAdDay(YESTERDAY, '4.00', { campaignId: '21', asin: null }),
    ],
  });

  await ads.syncReports();
  await ads.syncReports('products');

  expect(await ads.readProducts('allTime')).toMatchObject({
    products: [{ asin: 'B000000001', spendMinor: 800, adSalesMinor: 2000 }],
    unassigned: { spendMinor: 400 },
    isComplete: true,
    isWidened: false,
  });
});

test('every part of a report with 5,000 products is read', async ({ ads }) => {
  const adDays = Array.from({ length: 5000 }, (_, index) =>
    createAdDay(YESTERDAY, '0.10', { asin: `B${index}` }),
  );
  await ads.connect({ adDays });

  await ads.syncReports('products');

  expect((await ads.readProducts('yesterday')).products).toHaveLength(5000);
});

async function connectSecondSeller({ stack, ads }, advertiser: string) {
  await ads.connect({
    accounts: [
      { sellerId: SELLER_ID, marketplaces: ['DE'], advertiser: 'brand' },
      { sellerId: 'A2SELLER', marketplaces: ['US'], advertiser },
    ],
    campaigns: [createCampaign('11', 'DE'), createCampaign('41', 'US')],
    adDays: [createAdDay(YESTERDAY, '5.00'), createAdDay(YESTERDAY, '7.00', { campaignId: '41' })],
    reportMinutes: 10,
  });
  await ads.syncReports();
  await stack.control.jumpClock(10);
  await ads.syncReports();
  const secondPhone = new TestPhone(stack);
  await secondPhone.connectSeller('A2SELLER');
  await secondPhone.connectAds('A2SELLER');
  return { secondPhone, reportId: listCreatedReports(stack)[0].reportId };
}

test('two accounts of one advertiser share a report, and each gets only its own rows', async ({
  stack,
  ads,
}) => {
  const { secondPhone, reportId } = await connectSecondSeller({ stack, ads }, 'brand');

  const { readyReportIds } = await secondPhone.callOperation('requestAdReports', {
    sellerId: 'A2SELLER',
    tableName: 'campaigns',
    marketplaces: [{ marketplaceId: US, missingRanges: [], collectedReportIds: [] }],
  });
  const { marketplaces } = await secondPhone.callOperation('collectCampaignReport', {
    sellerId: 'A2SELLER',
    reportId,
  });

  expect(readyReportIds).toEqual([reportId]);
  expect(marketplaces.map(({ marketplaceId, rows }) => [marketplaceId, rows.at(-2)[0]])).toEqual([
    [US, 700],
  ]);
});

test('another advertiser’s report id is refused', async ({ stack, ads }) => {
  const { secondPhone, reportId } = await connectSecondSeller({ stack, ads }, 'rival');

  await expect(
    secondPhone.callOperation('collectCampaignReport', { sellerId: 'A2SELLER', reportId }),
  ).rejects.toMatchObject({ code: 'invalid_request' });
});
