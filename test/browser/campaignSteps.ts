import type { Locator, Page } from '@playwright/test';
import type { ScenarioInput } from '../../dev/simulator/scenario';
import type { AppDriver } from './AppDriver';

/** Signs in with ads, subscribes on the Paywall, and arrives on the Campaigns screen. */
export async function openCampaigns(app: AppDriver, scenario: ScenarioInput): Promise<void> {
  await app.signIn(scenario, { connectAds: true });
  await app.openMenuItem('campaigns');
  await app.page.getByTestId('purchase').click();
}

/** The list recycles its rows, so their order in the document is arbitrary. */
export function getCampaignRow(page: Page, name: string): Locator {
  return page.getByTestId('campaign-row').filter({ hasText: name });
}

export async function submitBidForm(page: Page, text: string): Promise<void> {
  await page.getByTestId('bid-input').fill(text);
  await page.getByTestId('review-changes').click();
}

/** Selects every campaign and opens the review of a change by `percentText`. */
export async function reviewPercentChange(page: Page, percentText: string): Promise<void> {
  await page.getByTestId('select-all').click();
  await page.getByTestId('bid-by-percent').click();
  await submitBidForm(page, percentText);
}
