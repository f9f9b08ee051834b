import {
  FREE_ENTITLEMENT,
  entitlementSchema,
  type Entitlement,
} from '../../core/contracts/entitlement';
import { getNowMs } from '../services/deviceServices';
import { onAccountRemoved } from './accountsStore';
import { createPersistedStore } from './createPersistedStore';

/** The backend's last answer. `useEntitlementSync` turns `pro` off at `expiresAt`. */
export const useEntitlementStore = createPersistedStore(
  'entitlement',
  entitlementSchema,
  FREE_ENTITLEMENT,
);

/** True from `expiresAt` until the entitlement is either renewed or locked. */
export function isEntitlementOverdue({ pro, expiresAt }: Entitlement): boolean {
  return pro && (expiresAt === null || expiresAt <= getNowMs());
}

export function lockOverdueEntitlement(): void {
  if (isEntitlementOverdue(useEntitlementStore.getState())) {
    useEntitlementStore.setState({ pro: false });
  }
}

// The entitlement belongs to the Firebase user, who is deleted with the last account.
onAccountRemoved((remainingSellerIds) => {
  if (remainingSellerIds.length === 0) useEntitlementStore.setState(FREE_ENTITLEMENT);
});
