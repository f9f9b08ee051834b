import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { useAccountsStore } from '../../stores/accountsStore';
import { restoreStores } from '../../stores/restoreStores';
import { publishToday } from '../../widgets/publishToday';
import { syncSales } from './syncSales';

const TASK_NAME = 'sync-sales';
/** The shortest interval that Android accepts. Both systems can wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

async function syncInBackground(): Promise<BackgroundTaskResult> {
  await restoreStores();
  const { accounts, revokedSellerIds } = useAccountsStore.getState();
  const results = await Promise.allSettled(
    accounts
      .filter(({ sellerId }) => !revokedSellerIds.includes(sellerId))
      .map(({ sellerId }) => syncSales(sellerId)),
  );
  // The system suspends the app as soon as this function returns.
  await publishToday();
  const hasFailed = results.some(({ status }) => status === 'rejected');
  return hasFailed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
}

async function scheduleTask(): Promise<void> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

/** Call this as the bundle loads: the system starts the task without mounting any component. */
export function registerBackgroundSync(): void {
  defineTask(TASK_NAME, syncInBackground);
  scheduleTask().catch((error: unknown) => console.warn(`scheduling ${TASK_NAME} failed`, error));
}
