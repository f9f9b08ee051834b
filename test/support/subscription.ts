import type { Entitlement } from '../../core/contracts/entitlement';
import type { StoreMode } from '../../dev/simulator/device/appStore';
import type { SimulatorControl } from './simulatorControl';
import type { TestPhone } from './testPhone';
import type { TestStack } from './testStack';

export const DAY_MINUTES = 24 * 60;

/** Buys from the simulator's store, or reuses its active subscription, and presents the proof. */
export async function subscribePhone(
  stack: TestStack,
  phone: TestPhone,
): Promise<{ proof: string; entitlement: Entitlement }> {
  const { proof } = await stack.control.sendRequest('POST', 'store/purchase');
  return { proof, entitlement: await phone.callOperation('presentPurchase', { proof }) };
}

export function setStoreMode(control: SimulatorControl, mode: StoreMode): Promise<void> {
  return control.sendRequest('POST', 'billing/mode', { mode });
}

export function cancelSubscription(control: SimulatorControl): Promise<void> {
  return control.sendRequest('POST', 'billing/cancel');
}

export function refundSubscription(control: SimulatorControl): Promise<void> {
  return control.sendRequest('POST', 'billing/refund');
}
