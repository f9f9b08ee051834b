export type VerifiedPurchase = {
  /** The same for every renewal and every proof of one subscription. */
  purchaseId: string;
  /** The end of the latest period, with any grace period. After a refund, the time of the refund. */
  expiresAtMs: number;
  isTrial: boolean;
  willRenew: boolean;
};

/** The server side of an app store's billing. See docs/billing.md. */
export type PurchaseVerifier = {
  /**
   * Asks the store for the current state of the subscription that `proof` belongs to. Resolves to
   * null when the store did not issue `proof` for this app, and rejects when it is unreachable.
   */
  verifyPurchase: (proof: string) => Promise<VerifiedPurchase | null>;
};
