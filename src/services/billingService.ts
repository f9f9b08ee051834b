export type Plan = {
  /** As the store formats it for the buyer's storefront, such as "9,99 €". */
  monthlyPrice: string;
  /** Zero when this store account is not eligible for the trial. */
  trialDayCount: number;
  /** The store's page on which a subscriber cancels. */
  managementUrl: string;
};

/** What the store says. The app unlocks only on the backend's answer to `proof`. */
export type StoreEntitlement = {
  pro: boolean;
  /** In epoch milliseconds. */
  expiresAt: number | null;
  /** The signed transaction or purchase token. Never null while `pro` is true. */
  proof: string | null;
};

/** `pending` is a payment that awaits approval, from a parent or a bank for example. */
export type PurchaseRefusal = 'cancelled' | 'declined' | 'pending';

/** An app store's billing. Every method rejects when the store is unreachable. See docs/billing.md. */
export type BillingService = {
  getPlan: () => Promise<Plan>;
  /** Shows the store's payment sheet. A refusal leaves the entitlement unchanged. */
  purchase: () => Promise<StoreEntitlement | { error: PurchaseRefusal }>;
  /** Like `getEntitlement`, but may ask the user to sign in to the store. */
  restore: () => Promise<StoreEntitlement>;
  /** Never prompts. */
  getEntitlement: () => Promise<StoreEntitlement>;
};
