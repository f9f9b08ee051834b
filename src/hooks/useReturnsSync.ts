import { queryOptions, useQueries } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '../../core/time';
import { SYNC_KEY } from '../services/queryClient';
import { syncReturns } from '../services/sync/syncReturns';
import type { AccountReturnsView } from './useStoredReturns';

const PENDING_INTERVAL_MS = 4 * SECOND_MS;

function getSyncOptions({ scope, neededReportCount }: AccountReturnsView) {
  return queryOptions({
    queryKey: [SYNC_KEY, 'returns', scope.sellerId, scope.range],
    queryFn: ({ signal }) => syncReturns(scope, signal),
    enabled: neededReportCount > 0,
    refetchInterval: ({ state }) =>
      state.data?.isPending && !state.error ? PENDING_INTERVAL_MS : MINUTE_MS,
    gcTime: 0,
  });
}

/** Fetches the reports that each account needs, for as long as it needs any. */
export function useReturnsSync(accounts: AccountReturnsView[]) {
  const results = useQueries({ queries: accounts.map(getSyncOptions) }).filter(
    ({ isEnabled }) => isEnabled,
  );
  const isStarting = results.some(({ isFetched, failureCount }) => !isFetched && !failureCount);
  return {
    /** The period's first sync is running, and has met no error. */
    isStarting,
    isImporting: isStarting || results.some(({ data, error }) => data?.isPending && !error),
    failures: new Map(results.flatMap(({ data }) => [...(data?.failures ?? [])])),
    error: results.map(({ error, failureReason }) => error ?? failureReason).find(Boolean) ?? null,
  };
}

export type ReturnsSyncState = ReturnType<typeof useReturnsSync>;
