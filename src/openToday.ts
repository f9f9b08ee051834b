import { selectPeriod } from './hooks/usePeriod';
import { navigationRef } from './navigation';
import { openDashboard } from './services/session/sessionNavigation';
import { getAccounts } from './stores/accountsStore';
import { restoreStores } from './stores/restoreStores';
import { selectShellTab } from './stores/shellTabStore';

/** Shows the Dashboard on Today. Safe to call before the navigator has mounted. */
export async function openToday(): Promise<void> {
  // A later restore would replace Today with the stored period.
  await restoreStores();
  if (getAccounts().length === 0) return;

  await selectPeriod({ name: 'today' });
  if (navigationRef.isReady()) openDashboard();
  else selectShellTab('dashboard');
}
