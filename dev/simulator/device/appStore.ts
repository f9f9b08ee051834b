import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { defineScenarioState, type Simulator } from '../simulator';

const TRIAL_DAY_COUNT = 7;

/** `declining` refuses the payment, and `dismissing` simulates a closed payment sheet. */
export const STORE_MODES = ['available', 'declining', 'dismissing', 'unreachable'] as const;
export type StoreMode = (typeof STORE_MODES)[number];

type Subscription = {
  purchaseId: string;
  proof: string;
  /** The end of the trial, or the time of purchase without one. */
  firstChargeAtMs: number;
  /** Null while the subscription renews. */
  endsAtMs: number | null;
};

// Every phone shares one store account. Its latest subscription is last.
const getState = defineScenarioState(() => ({
  mode: 'available' as StoreMode,
  subscriptions: [] as Subscription[],
}));

function getNextChargeMs({ firstChargeAtMs }: Subscription, nowMs: number): number {
  const firstCharge = DateTime.fromMillis(firstChargeAtMs, { zone: 'utc' });
  let months = 0;
  while (firstCharge.plus({ months }).toMillis() <= nowMs) months += 1;
  return firstCharge.plus({ months }).toMillis();
}

function describeSubscription(subscription: Subscription, nowMs: number) {
  const { purchaseId, proof, firstChargeAtMs, endsAtMs } = subscription;
  const expiresAtMs = endsAtMs ?? getNextChargeMs(subscription, nowMs);
  return {
    purchaseId,
    proof,
    expiresAtMs,
    isActive: expiresAtMs > nowMs,
    isTrial: expiresAtMs <= firstChargeAtMs,
    willRenew: endsAtMs === null,
  };
}

/** The subscription that `proof` belongs to, or the latest one without `proof`. */
export function findSubscription(simulator: Simulator, proof?: string) {
  const subscription = getState(simulator).subscriptions.findLast(
    (candidate) => proof === undefined || candidate.proof === proof,
  );
  return subscription ? describeSubscription(subscription, simulator.getNowMs()) : null;
}

export function getStoreMode(simulator: Simulator): StoreMode {
  return getState(simulator).mode;
}

export function setStoreMode(simulator: Simulator, mode: StoreMode): void {
  getState(simulator).mode = mode;
}

/** A store account gets the trial once. */
export function getTrialDayCount(simulator: Simulator): number {
  return getState(simulator).subscriptions.length === 0 ? TRIAL_DAY_COUNT : 0;
}

/** Does nothing while a subscription is active, as a store never charges twice for one plan. */
export function startSubscription(simulator: Simulator): void {
  if (findSubscription(simulator)?.isActive) return;
  const now = DateTime.fromMillis(simulator.getNowMs(), { zone: 'utc' });
  getState(simulator).subscriptions.push({
    purchaseId: randomUUID(),
    proof: randomUUID(),
    firstChargeAtMs: now.plus({ days: getTrialDayCount(simulator) }).toMillis(),
    endsAtMs: null,
  });
}

/** Turns renewal off. The subscription lasts to the end of its period. */
export function cancelSubscription(simulator: Simulator): void {
  const subscription = getState(simulator).subscriptions.at(-1);
  if (subscription) subscription.endsAtMs ??= getNextChargeMs(subscription, simulator.getNowMs());
}

/** Ends the subscription at once. */
export function refundSubscription(simulator: Simulator): void {
  const subscription = getState(simulator).subscriptions.at(-1);
  if (!subscription) return;
  subscription.endsAtMs = Math.min(subscription.endsAtMs ?? Infinity, simulator.getNowMs());
}

/** One line for the simulator's pages. */
export function summarizeSubscription(simulator: Simulator): string {
  const subscription = findSubscription(simulator);
  if (!subscription) return 'No subscription.';
  const expiry = new Date(subscription.expiresAtMs).toUTCString();
  if (!subscription.isActive) return `Ended ${expiry}.`;
  const phase = subscription.isTrial ? 'Free trial' : 'Paid month';
  return `${phase}, ${subscription.willRenew ? 'renews' : 'ends'} ${expiry}.`;
}
