import { getAccounts, getChannels, onAccountRemoved } from '../stores/accountsStore';
import { restoreStores } from '../stores/restoreStores';
import { useSalesProgressStore } from '../stores/salesProgressStore';
import { publishToday } from './publishToday';

// The widgets keep their last snapshot, which names its own day and time, until the next sync.
function logPublishFailure(error: unknown): void {
  console.warn('publishToday failed', error);
}

function countSyncingAccounts(syncingKeys: string[]): number {
  const syncingChannels = getChannels().filter(({ key }) => syncingKeys.includes(key));
  return new Set(syncingChannels.map(({ sellerId }) => sellerId)).size;
}

/** No sync follows a launch without an account, and a widget is blank until its first snapshot. */
async function publishIfDisconnected(): Promise<void> {
  await restoreStores();
  if (getAccounts().length === 0) await publishToday();
}

/** Updates the widgets and the badge after each account's sales sync, and after a disconnect. */
export function startWidgets(): void {
  useSalesProgressStore.subscribe((state, previousState) => {
    if (countSyncingAccounts(state.syncingKeys) < countSyncingAccounts(previousState.syncingKeys)) {
      publishToday().catch(logPublishFailure);
    }
  });
  onAccountRemoved(() => void publishToday().catch(logPublishFailure));
  publishIfDisconnected().catch(logPublishFailure);
}
