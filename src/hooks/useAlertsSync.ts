import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE_MS } from '../../core/time';
import { handlePush } from '../services/alerts/handlePush';
import { syncAlertSettings } from '../services/alerts/saveAlertSettings';
import { getDeviceServices } from '../services/deviceServices';
import { SYNC_KEY } from '../services/queryClient';
import { useAccountsStore } from '../stores/accountsStore';
import { useAlertSettingsStore } from '../stores/alertSettingsStore';

/** Receives pushes, and keeps the server's copy of the alert settings and the push token current. */
export function useAlertsSync(): void {
  const { push } = getDeviceServices();
  const { accounts, revokedSellerIds } = useAccountsStore();
  const hasUsedAlerts = useAlertSettingsStore((state) => state.hasUsedAlerts);
  const signIns = accounts.map(({ sellerId, connectedAtMs }) => [sellerId, connectedAtMs]);

  useEffect(() => push?.onReceive((received) => handlePush(received)), [push]);

  useQuery({
    queryKey: [SYNC_KEY, 'alerts', signIns, revokedSellerIds],
    queryFn: () => syncAlertSettings().then(() => null),
    enabled: push !== null && hasUsedAlerts,
    // This sync makes a request only when the server's copy is out of date.
    refetchInterval: MINUTE_MS,
    notifyOnChangeProps: [],
  });
}
