import type { PurchaseVerifier, VerifiedPurchase } from '../../backend/src/purchaseVerifier';

/** Verifies proofs with the simulator's app store. */
export function createLocalPurchaseVerifier(simulatorUrl: string): PurchaseVerifier {
  return {
    async verifyPurchase(proof) {
      const response = await fetch(`${simulatorUrl}/control/store/verify`, {
        method: 'POST',
        body: JSON.stringify({ proof }),
      });
      if (!response.ok) throw new Error(`/control/store/verify returned HTTP ${response.status}`);
      return (await response.json()) as VerifiedPurchase | null;
    },
  };
}
