import { useQuery } from '@tanstack/react-query';
import { preloadSales } from '../services/figures/preloadFigures';
import { getAccounts } from '../stores/accountsStore';
import { usePeriodStore } from '../stores/periodStore';
import { restoreStores } from '../stores/restoreStores';

async function prepareLaunch(): Promise<'Shell' | 'Welcome'> {
  await restoreStores();
  // Sales never wait for ads, whose cards are not in the first frame.
  await preloadSales(usePeriodStore.getState().period);
  return getAccounts().length > 0 ? 'Shell' : 'Welcome';
}

/** Undefined until storage has been read. Nothing here waits for the network. */
export function useLaunchRoute() {
  return useQuery({
    queryKey: ['launch'],
    queryFn: prepareLaunch,
    staleTime: Infinity,
    gcTime: 0,
    throwOnError: true,
  }).data;
}
