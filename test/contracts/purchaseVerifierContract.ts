import { beforeEach, describe, expect, test } from 'vitest';
import type { PurchaseVerifier, VerifiedPurchase } from '../../backend/src/purchaseVerifier';
import type { StoreDriver } from './storeDriver';

type Subject = { verifier: PurchaseVerifier; store: StoreDriver; proof: string };

/** `createSubject` runs before each test, and must give the proof of a trial that has just begun. */
export function describePurchaseVerifier(
  name: string,
  createSubject: () => Promise<Subject>,
): void {
  describe(`${name} meets the PurchaseVerifier contract`, () => {
    let verifier: PurchaseVerifier;
    let store: StoreDriver;
    let proof: string;

    beforeEach(async () => {
      ({ verifier, store, proof } = await createSubject());
    });

    async function verifyGenuineProof(): Promise<VerifiedPurchase> {
      const purchase = await verifier.verifyPurchase(proof);
      if (!purchase) throw new Error('verifyPurchase returned null for a genuine proof');
      return purchase;
    }

    test('a genuine proof verifies as a renewing trial', async () => {
      const purchase = await verifyGenuineProof();

      expect(purchase).toMatchObject({ isTrial: true, willRenew: true });
      expect(purchase.expiresAtMs).toBeGreaterThan(store.getNowMs());
    });

    test('an invented proof resolves to null', async () => {
      expect(await verifier.verifyPurchase('{"pro":true}')).toBeNull();
    });

    test('an altered proof resolves to null', async () => {
      expect(await verifier.verifyPurchase(`${proof.slice(0, -8)}tampered`)).toBeNull();
    });

    test('after a renewal an old proof gives the same id and the new expiry', async () => {
      const trial = await verifyGenuineProof();

      await store.advancePast(trial.expiresAtMs);

      const renewal = await verifyGenuineProof();
      expect(renewal).toMatchObject({ purchaseId: trial.purchaseId, isTrial: false });
      expect(renewal.expiresAtMs).toBeGreaterThan(store.getNowMs());
    });

    test('a cancellation keeps the expiry and stops the renewal', async () => {
      const { expiresAtMs } = await verifyGenuineProof();

      await store.cancelSubscription();

      expect(await verifyGenuineProof()).toMatchObject({ expiresAtMs, willRenew: false });
    });

    test('a proof issued before a refund verifies as expired', async () => {
      await store.refundSubscription();

      expect((await verifyGenuineProof()).expiresAtMs).toBeLessThanOrEqual(store.getNowMs());
    });

    test('an unreachable store rejects instead of resolving to null', async () => {
      await store.disconnectStore();

      await expect(verifier.verifyPurchase(proof)).rejects.toThrow();
    });
  });
}
