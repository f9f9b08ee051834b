import { afterAll, vi } from 'vitest';
import { MINUTE_MS } from '../../core/time';
import { createLocalBillingService } from '../../dev/app/localBillingService';
import { createLocalPurchaseVerifier } from '../../dev/functions/localPurchaseVerifier';
import { startSimulator } from '../../dev/simulator/server';
import { describeBillingService } from '../contracts/billingServiceContract';
import { describePurchaseVerifier } from '../contracts/purchaseVerifierContract';
import type { StoreDriver } from '../contracts/storeDriver';
import { createSimulatorControl } from '../support/simulatorControl';
import { cancelSubscription, refundSubscription, setStoreMode } from '../support/subscription';

// The real module reads the host from Expo, which does not load in Node.
vi.mock('../../dev/app/devAddresses', () => ({
  getDevAddresses: () => ({ simulatorUrl: simulator.url }),
}));

const { simulator, close } = await startSimulator({ port: 0, functionsUrl: '' });
const control = createSimulatorControl(simulator.url);
afterAll(() => close());

const store: StoreDriver = {
  getNowMs: () => simulator.getNowMs(),
  advancePast: (timeMs) => control.jumpClock(1 + (timeMs - simulator.getNowMs()) / MINUTE_MS),
  cancelSubscription: () => cancelSubscription(control),
  refundSubscription: () => refundSubscription(control),
  declinePayments: () => setStoreMode(control, 'declining'),
  dismissPaymentSheet: () => setStoreMode(control, 'dismissing'),
  disconnectStore: () => setStoreMode(control, 'unreachable'),
};

describeBillingService('the local billing service', async () => {
  simulator.loadScenario({});
  return { billing: createLocalBillingService(), store };
});

describePurchaseVerifier('the local purchase verifier', async () => {
  simulator.loadScenario({});
  const { proof } = await control.sendRequest('POST', 'store/purchase');
  return { verifier: createLocalPurchaseVerifier(simulator.url), store, proof };
});
