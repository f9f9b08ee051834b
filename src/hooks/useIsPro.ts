import { useEntitlementStore } from '../stores/entitlementStore';

export function useIsPro(): boolean {
  return useEntitlementStore((entitlement) => entitlement.pro);
}
