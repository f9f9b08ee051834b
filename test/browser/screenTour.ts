import type { AppDriver } from './AppDriver';

export type TourStop = {
  name: string;
  /** The test ids to tap, starting from the Dashboard. */
  path: string[];
  /** Shown once the screen has its figures, for a paid seller with sales and ads. */
  readyTestId: string;
};

const defineAnalyticsStop = (tab: string, readyTestId: string): TourStop => ({
  name: `analytics-${tab}`,
  path: ['tab-analytics', `analytics-${tab}`],
  readyTestId,
});
const defineMenuStop = (item: string, readyTestId: string): TourStop => ({
  name: item,
  path: ['tab-menu', `menu-${item}`],
  readyTestId,
});

/** Every screen behind the Dashboard, for a seller whose home marketplace is the United Kingdom. */
export const TOUR_STOPS: TourStop[] = [
  { name: 'analytics-sales', path: ['tab-analytics'], readyTestId: 'sales-card-GBP' },
  defineAnalyticsStop('monthly', 'monthly-card-GBP'),
  defineAnalyticsStop('growth', 'growth-card-GBP'),
  defineAnalyticsStop('compare', 'compare-card-GB'),
  defineAnalyticsStop('returns', 'returns-total'),
  defineAnalyticsStop('net', 'net-card-GBP'),
  defineAnalyticsStop('organic', 'organic-card-GBP'),
  defineAnalyticsStop('efficiency', 'efficiency-card-GB'),
  { name: 'health', path: ['tab-health'], readyTestId: 'health-rating' },
  { name: 'health-history', path: ['tab-health', 'health-card-GB'], readyTestId: 'health-entry' },
  { name: 'menu', path: ['tab-menu'], readyTestId: 'menu-settings' },
  defineMenuStop('products', 'product-row'),
  defineMenuStop('campaigns', 'campaign-row'),
  defineMenuStop('alerts', 'alert-sale'),
  defineMenuStop('leaderboard', 'join-leaderboard'),
  defineMenuStop('settings', 'add-account'),
  {
    name: 'add-account',
    path: ['tab-menu', 'menu-settings', 'add-account'],
    readyTestId: 'connect-seller',
  },
];

export async function tapThrough({ page }: AppDriver, testIds: string[]): Promise<void> {
  for (const testId of testIds) await page.getByTestId(testId).click();
}

export async function returnToDashboard({ page }: AppDriver): Promise<void> {
  while (await page.getByTestId('back').isVisible()) await page.getByTestId('back').click();
  // Analytics reopens on its last tab.
  if (await page.getByTestId('analytics-sales').isVisible())
    await page.getByTestId('analytics-sales').click();
  await page.getByTestId('tab-dashboard').click();
}

export async function subscribeOnPaywall(app: AppDriver): Promise<void> {
  await tapThrough(app, ['tab-menu', 'menu-campaigns', 'purchase']);
  await app.page.getByTestId('purchase').waitFor({ state: 'detached' });
  await returnToDashboard(app);
}
