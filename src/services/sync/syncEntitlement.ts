import pLimit from 'p-limit';
import { getAccounts } from '../../stores/accountsStore';
import { lockOverdueEntitlement, useEntitlementStore } from '../../stores/entitlementStore';
import { callBackend } from '../api/backend';
import type { StoreEntitlement } from '../billingService';
import { getDeviceServices } from '../deviceServices';

// Closing the payment sheet also starts a sync, whose older answer must not replace the purchase's.
const runExclusively = pLimit(1);

async function presentProof({ pro, proof }: StoreEntitlement): Promise<void> {
  const cached = useEntitlementStore.getState();
  // With nothing to grant or withdraw, a free user costs no backend call.
  if (!pro && !cached.pro && !cached.willRenew) return;
  const entitlement = await callBackend('presentPurchase', { proof });
  if (getAccounts().length > 0) useEntitlementStore.setState(entitlement);
}

/** Has the backend verify a purchase or a restore, and returns whether Pro is now unlocked. */
export async function verifyStoreEntitlement(storeEntitlement: StoreEntitlement): Promise<boolean> {
  await runExclusively(() => presentProof(storeEntitlement));
  return useEntitlementStore.getState().pro;
}

/** Presents the store's current proof. On failure the cached answer holds, unless it has expired. */
export async function syncEntitlement(): Promise<void> {
  const { billing } = getDeviceServices();
  if (!billing) return;
  try {
    await runExclusively(async () => presentProof(await billing.getEntitlement()));
  } catch (error) {
    lockOverdueEntitlement();
    throw error;
  }
}
