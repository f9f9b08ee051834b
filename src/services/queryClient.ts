import { QueryClient } from '@tanstack/react-query';
import { getErrorCode, type ErrorCode } from '../../core/errors';

const MAX_RETRY_COUNT = 2;
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['network', 'internal'];

/** Every query that fetches from the backend into storage has a key that starts with this. */
export const SYNC_KEY = 'sync';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Stored rows must load offline, and an offline sync must fail visibly instead of pausing.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && TRANSIENT_ERROR_CODES.includes(getErrorCode(error)),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Runs every sync that a mounted screen uses. */
export function refetchActiveSyncs(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [SYNC_KEY] });
}
