/** What the billing contract suites need from a store's test environment. */
export type StoreDriver = {
  getNowMs: () => number;
  /** Resolves once the store's clock is past `timeMs`. */
  advancePast: (timeMs: number) => Promise<void>;
  cancelSubscription: () => Promise<void>;
  refundSubscription: () => Promise<void>;
  declinePayments: () => Promise<void>;
  dismissPaymentSheet: () => Promise<void>;
  disconnectStore: () => Promise<void>;
};
