import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS } from '../../core/time';
import type { BillingService, StoreEntitlement } from '../../src/services/billingService';
import type { StoreDriver } from './storeDriver';

type Subject = { billing: BillingService; store: StoreDriver };

/** `createSubject` runs before each test, and must give a store account that has never subscribed. */
export function describeBillingService(name: string, createSubject: () => Promise<Subject>): void {
  describe(`${name} meets the BillingService contract`, () => {
    let billing: BillingService;
    let store: StoreDriver;

    beforeEach(async () => {
      ({ billing, store } = await createSubject());
    });

    async function purchaseSubscription(): Promise<StoreEntitlement> {
      const result = await billing.purchase();
      if ('error' in result) throw new Error(`purchase was refused with ${result.error}`);
      return result;
    }

    test('a new store account has no entitlement', async () => {
      expect(await billing.getEntitlement()).toEqual({ pro: false, expiresAt: null, proof: null });
    });

    test('the plan has a price, a seven-day trial and a management page', async () => {
      expect(await billing.getPlan()).toEqual({
        monthlyPrice: expect.stringMatching(/\d/),
        trialDayCount: 7,
        managementUrl: expect.stringMatching(/^https?:\/\//),
      });
    });

    test('a first purchase gives a proof and an expiry within the trial', async () => {
      const { pro, expiresAt, proof } = await purchaseSubscription();

      expect({ pro, proof }).toEqual({ pro: true, proof: expect.stringMatching(/./) });
      expect(expiresAt).toBeGreaterThan(store.getNowMs());
      expect(expiresAt).toBeLessThanOrEqual(store.getNowMs() + 7 * DAY_MS);
    });

    test.for(['getEntitlement', 'restore', 'purchase'] as const)(
      '%s returns the active subscription',
      async (method) => {
        const { expiresAt } = await purchaseSubscription();

        expect(await billing[method]()).toEqual({
          pro: true,
          expiresAt,
          proof: expect.any(String),
        });
      },
    );

    test('a restore without a purchase grants nothing', async () => {
      expect(await billing.restore()).toMatchObject({ pro: false });
    });

    test.for([
      { driverMethod: 'declinePayments', error: 'declined' },
      { driverMethod: 'dismissPaymentSheet', error: 'cancelled' },
    ] as const)('a $error purchase changes nothing', async ({ driverMethod, error }) => {
      await store[driverMethod]();

      expect(await billing.purchase()).toEqual({ error });
      expect(await billing.getEntitlement()).toMatchObject({ pro: false });
      expect(await billing.getPlan()).toMatchObject({ trialDayCount: 7 });
    });

    test('the trial converts into a paid month', async () => {
      const trial = await purchaseSubscription();

      await store.advancePast(trial.expiresAt!);

      const { pro, expiresAt } = await billing.getEntitlement();
      expect(pro).toBe(true);
      expect(expiresAt).toBeGreaterThan(trial.expiresAt!);
    });

    test('a cancelled subscription lasts until its expiry', async () => {
      const { expiresAt } = await purchaseSubscription();

      await store.cancelSubscription();
      expect(await billing.getEntitlement()).toMatchObject({ pro: true, expiresAt });

      await store.advancePast(expiresAt!);
      expect(await billing.getEntitlement()).toMatchObject({ pro: false });
    });

    test('a refund ends the subscription at once', async () => {
      await purchaseSubscription();

      await store.refundSubscription();

      expect(await billing.getEntitlement()).toMatchObject({ pro: false });
    });

    test('a former subscriber is offered no trial', async () => {
      await purchaseSubscription();
      await store.refundSubscription();

      expect(await billing.getPlan()).toMatchObject({ trialDayCount: 0 });
    });

    test.for(['getPlan', 'purchase', 'restore', 'getEntitlement'] as const)(
      '%s rejects when the store is unreachable',
      async (method) => {
        await store.disconnectStore();

        await expect(billing[method]()).rejects.toThrow();
      },
    );
  });
}
