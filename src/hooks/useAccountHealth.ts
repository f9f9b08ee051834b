import { queryOptions, useQueries } from '@tanstack/react-query';
import type { Channel } from '../../core/channels';
import { isHealthDue, type HealthEntry } from '../../core/health';
import { MINUTE_MS, SECOND_MS } from '../../core/time';
import { getHealthHistoryOptions } from '../services/figures/healthHistory';
import { SYNC_KEY } from '../services/queryClient';
import { syncHealth } from '../services/sync/syncHealth';
import { useChannels } from './useChannels';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';

const FAST_INTERVAL_MS = 2 * SECOND_MS;
const SLOW_INTERVAL_MS = 10 * SECOND_MS;
const FAST_SYNC_COUNT = 15;

export type ChannelHealth = { channel: Channel; history: HealthEntry[]; isAwaitingReport: boolean };

function getSyncOptions(sellerId: string, isDue: boolean) {
  return queryOptions({
    queryKey: [SYNC_KEY, 'health', sellerId],
    queryFn: () => syncHealth(sellerId),
    refetchInterval: ({ state }) => {
      if (!isDue) return false;
      if (state.error || state.data?.failure) return MINUTE_MS;
      return state.dataUpdateCount < FAST_SYNC_COUNT ? FAST_INTERVAL_MS : SLOW_INTERVAL_MS;
    },
    gcTime: 0,
  });
}

/** Each channel's stored history. It syncs on mount, and keeps syncing while a report is due. */
export function useAccountHealth() {
  const nowMs = useCurrentMinuteMs();
  const channels = useChannels();
  const storedResults = useQueries({
    queries: channels.map(({ sellerId, marketplace }) =>
      getHealthHistoryOptions(sellerId, marketplace.id),
    ),
  });
  const histories = storedResults.map(({ data }) => data ?? []);

  const sellerIds = [...new Set(channels.map(({ sellerId }) => sellerId))];
  const syncResults = useQueries({
    queries: sellerIds.map((sellerId) => {
      const ownHistories = histories.filter((_, index) => channels[index]?.sellerId === sellerId);
      return getSyncOptions(sellerId, isHealthDue(ownHistories, nowMs));
    }),
  });
  const errors = syncResults.map(({ error, failureReason }) => error ?? failureReason);

  return {
    channelHealths: channels.map((channel, index): ChannelHealth => {
      const accountIndex = sellerIds.indexOf(channel.sellerId);
      const isReportPending = syncResults[accountIndex]?.data?.isReportPending ?? true;
      const isAwaitingReport = isReportPending && !errors[accountIndex];
      return { channel, history: histories[index] ?? [], isAwaitingReport };
    }),
    isLoading: storedResults.some(({ isPending }) => isPending),
    isReportPending: syncResults.some(({ data, error }) => data?.isReportPending && !error),
    failure: syncResults.map(({ data }) => data?.failure).find(Boolean) ?? null,
    error: errors.find(Boolean) ?? null,
  };
}
