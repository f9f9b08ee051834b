import { expect, type Locator, type Page, type Request, type Route } from '@playwright/test';
import { getTestLogin } from '../../dev/credentials';
import type { ScenarioInput } from '../../dev/simulator/scenario';
import { TestPhone } from '../support/testPhone';
import type { TestStack } from '../support/testStack';

const abortAsOffline = (route: Route) => route.abort('internetdisconnected');

/** The steps that many browser tests share. */
export class AppDriver {
  readonly page: Page;
  private readonly stack: TestStack;
  private readonly pendingCalls = new Set<Request>();

  constructor(page: Page, stack: TestStack) {
    this.page = page;
    this.stack = stack;
    page.on(
      'request',
      (request) => request.url().includes('/api/') && this.pendingCalls.add(request),
    );
    page.on('requestfinished', (request) => this.pendingCalls.delete(request));
    page.on('requestfailed', (request) => this.pendingCalls.delete(request));
    page.on('framenavigated', () => this.pendingCalls.clear());
  }

  private readonly isRemoteUrl = (url: URL) => url.origin !== this.stack.addresses.appUrl;

  /** Launches the app, or restarts it with its storage kept. */
  async launch(): Promise<void> {
    await this.page.addInitScript((addresses) => {
      globalThis.soldbellDevAddresses = addresses;
    }, this.stack.addresses);
    await this.page.goto(this.stack.addresses.appUrl);
  }

  /** Taps `trigger`, signs in on the simulator's page, and returns that page at Allow and Cancel. */
  async openConsent(trigger: Locator, sellerId: string, password = 'any password'): Promise<Page> {
    const [popup] = await Promise.all([this.page.waitForEvent('popup'), trigger.click()]);
    await popup.getByLabel('Email').fill(getTestLogin(sellerId));
    await popup.getByLabel('Password').fill(password);
    await popup.getByRole('button', { name: 'Sign in' }).click();
    return popup;
  }

  async giveConsent(trigger: Locator, sellerId: string, password?: string): Promise<void> {
    const popup = await this.openConsent(trigger, sellerId, password);
    await Promise.all([
      popup.waitForEvent('close'),
      popup.getByRole('button', { name: 'Allow' }).click({ noWaitAfter: true }),
    ]);
  }

  /** The same flow with the popup played over HTTP, which saves a second for each consent. */
  private async giveConsentOverHttp(trigger: Locator, sellerId: string): Promise<void> {
    await trigger.waitFor();
    const popup = await this.page.evaluateHandle(() => {
      const { open } = window;
      const url = new Promise((resolve) => {
        window.open = (startUrl) => {
          window.open = open;
          resolve(startUrl);
          return { close() {} };
        };
      });
      return { url };
    });
    await trigger.click();
    const phone = new TestPhone(this.stack);
    const signInPage = await phone.navigate(new URL(await popup.evaluate(({ url }) => url)));
    const { url } = await phone.allowAccess(signInPage, sellerId);
    await this.page.evaluate((message) => window.postMessage(message), {
      url: url.href,
      expoSender: url.searchParams.get('state'),
    });
  }

  /** Loads `scenario`, signs in to each of its accounts and waits for the first sales sync. */
  async signIn(scenario: ScenarioInput, { connectAds = false } = {}): Promise<void> {
    // The acceptance checks, which run on the Functions emulator, use the real popup.
    const giveConsent = (testId: string, sellerId: string) =>
      this.stack.usesFunctionsEmulator
        ? this.giveConsent(this.page.getByTestId(testId), sellerId)
        : this.giveConsentOverHttp(this.page.getByTestId(testId), sellerId);

    await this.stack.control.loadScenario(scenario);
    await this.launch();
    for (const [index, { sellerId }] of (scenario.accounts ?? []).entries()) {
      if (index > 0) {
        await this.openMenuItem('settings');
        await this.page.getByTestId('add-account').click();
      }
      await giveConsent('connect-seller', sellerId);
      if (connectAds) await giveConsent('connect-ads', sellerId);
      else await this.page.getByTestId('skip-ads').click();
      await this.waitForSalesSync();
    }
    // The cards and the shell's syncs mount one frame after the headline.
    await this.page
      .getByTestId(/^marketplace-card-/)
      .first()
      .waitFor();
  }

  async waitForSalesSync(): Promise<void> {
    await expect(this.page.getByTestId('sync-status')).toHaveText('Up to date');
  }

  /** Waits until the shell is mounted, its thread is idle and no backend call is in flight. */
  async waitForIdle(): Promise<void> {
    await expect(this.page.getByTestId('sync-status')).not.toHaveText('Updating…');
    await expect(async () => {
      await this.page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
      expect(this.pendingCalls.size).toBe(0);
    }).toPass({ intervals: [100] });
  }

  async waitForAdsImport(): Promise<void> {
    await expect(this.page.getByTestId('ads-as-of')).toContainText('As of');
    await expect(this.page.getByTestId('ads-import-campaigns')).toBeHidden();
    await this.waitForIdle();
  }

  async selectPeriod(preset: string): Promise<void> {
    await this.page.getByTestId(`period-${preset}`).click();
    await expect(this.page.getByTestId(`period-${preset}`)).toBeChecked();
  }

  async returnToForeground(): Promise<void> {
    await this.page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }

  async openMenuItem(name: string): Promise<void> {
    await this.page.getByTestId('tab-menu').click();
    await this.page.getByTestId(`menu-${name}`).click();
  }

  /** Fails every request except for the app's own files, which a phone has installed. */
  async goOffline(): Promise<void> {
    await this.page.context().route(this.isRemoteUrl, abortAsOffline);
  }

  async goOnline(): Promise<void> {
    await this.page.context().unroute(this.isRemoteUrl, abortAsOffline);
  }
}
