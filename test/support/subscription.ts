import type { Entitlement } from '../../core/contracts/entitlement';
import type { TestPhone } from './testPhone';
import type { TestStack } from './testStack';

/** Buys from the simulator's store, or reuses its active subscription, and presents the proof. */
export async function subscribePhone(
  stack: TestStack,
  phone: TestPhone,
): Promise<{ proof: string; entitlement: Entitlement }> {
  const { proof } = await stack.control.sendRequest('POST', 'store/purchase');
  return { proof, entitlement: await phone.callOperation('presentPurchase', { proof }) };
}
