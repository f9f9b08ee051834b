import { useAccountsStore } from '../stores/accountsStore';
import { useSalesProgressStore } from '../stores/salesProgressStore';
import { useChannels } from './useChannels';
import { useIsOnline } from './useIsOnline';

export type SyncStatus = 'reconnect' | 'offline' | 'syncing' | 'delayed' | 'current';

/** The one status that matters most, for the status strip. */
export function useSyncStatus(): SyncStatus {
  const channels = useChannels();
  const isOnline = useIsOnline();
  const hasRevokedAccount = useAccountsStore((state) => state.revokedSellerIds.length > 0);

  return useSalesProgressStore(({ syncingKeys, errorCodes }) => {
    const outcomes = channels.map(({ key }) => errorCodes[key]);
    if (hasRevokedAccount) return 'reconnect';
    if (!isOnline || outcomes.includes('network')) return 'offline';
    if (syncingKeys.length > 0 || outcomes.includes(undefined)) return 'syncing';
    return outcomes.some(Boolean) ? 'delayed' : 'current';
  });
}
