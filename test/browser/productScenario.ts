import { expect, type Page } from '@playwright/test';
import type { ScenarioInput } from '../../dev/simulator/scenario';
import type { AppDriver } from './AppDriver';

const date = '2027-01-07';

export const PRODUCTS = [
  { asin: 'B0TESTMUG1', title: 'Enamel camp mug' },
  { asin: 'B0TESTPAN1', title: 'Cast iron skillet' },
  { asin: 'B0TESTMILL', title: 'Oak pepper mill <b>&amp;</b> grinder' },
  { asin: 'B0TESTAPRN', title: 'Linen apron' },
];
const [mug, pan, mill, apron] = PRODUCTS.map(({ asin }) => asin);

/** Today: four products in the home currency, GBP, and one in EUR. */
export const PRODUCT_SCENARIO = {
  now: `${date}T12:00:00Z`,
  accounts: [{ sellerId: 'A1SELLER', marketplaces: ['GB', 'DE', 'FR'] }],
  products: PRODUCTS,
  orders: [
    {
      id: '1',
      marketplace: 'DE',
      at: `${date}T09:00:00Z`,
      asin: mug,
      quantity: 1,
      unitPrice: '15.00',
    },
  ],
  campaigns: ['DE', 'FR', 'GB'].map((marketplace, index) => ({
    id: String(index + 1),
    marketplace,
    name: `Kitchen ${marketplace}`,
    dailyBudget: '500.00',
  })),
  adDays: [
    { campaignId: '3', date, asin: mug, spend: '10.00', sales: '40.00' },
    { campaignId: '3', date, asin: pan, spend: '30.00', sales: '0' },
    { campaignId: '3', date, asin: mill, spend: '20.00', sales: '50.00' },
    { campaignId: '3', date, asin: apron, spend: '5.00', sales: '100.00' },
    { campaignId: '1', date, asin: mug, spend: '99.00', sales: '198.00' },
  ],
} satisfies ScenarioInput;

export const PRODUCT_ROW_COUNT = PRODUCT_SCENARIO.adDays.length;

export async function openProductList(
  app: AppDriver,
  scenario: ScenarioInput = PRODUCT_SCENARIO,
): Promise<void> {
  await app.signIn(scenario, { connectAds: true });
  await app.openMenuItem('products');
}

/** Starts the trial from the product list, and returns to it. */
export async function purchaseFromProductList(page: Page): Promise<void> {
  await page.getByTestId('unlock-row').click();
  await page.getByTestId('purchase').click();
  await expect(page.getByTestId('purchase')).toHaveCount(0);
}

/** "Mug 1" to "Mug <productCount>" in one marketplace, in descending order of today's spend. */
export function createLongListScenario(productCount: number): ScenarioInput {
  const products = Array.from({ length: productCount }, (_, index) => ({
    asin: `B${String(index).padStart(9, '0')}`,
    title: `Mug ${index + 1}`,
  }));
  const adDays = products.map(({ asin }, index) => ({
    campaignId: '3',
    date,
    asin,
    spend: String(productCount - index),
    sales: '100',
  }));
  return { ...PRODUCT_SCENARIO, products, adDays };
}
