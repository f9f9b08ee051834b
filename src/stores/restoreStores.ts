import { useAccountsStore } from './accountsStore';
import { usePeriodStore } from './periodStore';

/** Must resolve before the first screen renders or a background task reads a store. */
export async function restoreStores(): Promise<void> {
  await Promise.all([useAccountsStore, usePeriodStore].map((store) => store.restore()));
}
