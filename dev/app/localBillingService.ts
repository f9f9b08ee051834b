import type { BillingService } from '../../src/services/billingService';
import { postToSimulator } from './simulatorConnection';

/** Buys from the simulator's app store, which keeps the subscription in memory. */
export function createLocalBillingService(): BillingService {
  return {
    getPlan: () => postToSimulator('store/plan', {}),
    purchase: () => postToSimulator('store/purchase', {}),
    restore: () => postToSimulator('store/entitlement', {}),
    getEntitlement: () => postToSimulator('store/entitlement', {}),
  };
}
