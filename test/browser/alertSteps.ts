import { expect, type Page } from '@playwright/test';
import { alertScenario } from '../support/alerts';
import type { AppDriver } from './AppDriver';

/** Signs in, opens Alerts and turns one alert on. A switch flips only when it is saved. */
export async function signInWithAlert(
  app: AppDriver,
  kind: 'sale' | 'spend' | 'health',
): Promise<void> {
  await app.signIn(alertScenario, { connectAds: kind === 'spend' });
  await app.openMenuItem('alerts');
  await app.page.getByTestId(`alert-${kind}`).click();
  await expect(app.page.getByTestId(`alert-${kind}`)).toBeChecked();
}

export async function saveGermanLimit(page: Page, text: string): Promise<void> {
  await page.getByTestId('spend-limit-DE').fill(text);
  await page.getByTestId('save-alerts').click();
  await expect(page.getByTestId('limits-saved')).toBeVisible();
}
