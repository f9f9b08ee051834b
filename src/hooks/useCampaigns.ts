import { useQueries, type QueryFunctionContext } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listCampaignItems } from '../../core/campaignItems';
import type { Channel } from '../../core/channels';
import { getErrorCode, type ErrorCode } from '../../core/errors';
import { getCampaignsQueryOptions } from '../services/campaigns/campaignStorage';
import { getCampaignSyncKey, syncCampaigns } from '../services/campaigns/syncCampaigns';
import { useAdsConnectionsStore } from '../stores/adsConnectionsStore';
import { useChannels } from './useChannels';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';
import { useIsOnline } from './useIsOnline';
import { useResultData } from './useStoredValues';

export type StaleChannel = { channel: Channel; errorCode: ErrorCode; fetchedAtMs: number | null };

function useCampaignSync(channels: Channel[]) {
  const connections = useAdsConnectionsStore((state) => state.connections);
  const isOnline = useIsOnline();
  const sellerIds = [...new Set(channels.map(({ sellerId }) => sellerId))];
  const syncs = useQueries({
    queries: sellerIds.map((sellerId) => ({
      queryKey: getCampaignSyncKey(sellerId),
      queryFn: ({ signal }: QueryFunctionContext) => syncCampaigns(sellerId, signal),
      enabled: !connections[sellerId]?.isRevoked,
    })),
  });

  function findErrorCode({ sellerId, key }: Channel): ErrorCode | undefined {
    if (connections[sellerId]?.isRevoked) return 'ads_revoked';
    if (!isOnline) return 'network';
    const sync = syncs[sellerIds.indexOf(sellerId)];
    const error = sync?.failureReason ?? sync?.error;
    return error ? getErrorCode(error) : sync?.data?.[key];
  }

  // After a failed attempt a banner explains the state, while the retries go on.
  const isSyncing =
    isOnline && syncs.some(({ isFetching, failureCount }) => isFetching && !failureCount);
  return { findErrorCode, isSyncing, isFetching: syncs.some(({ isFetching }) => isFetching) };
}

/** The stored campaigns of every account with ads connected, which it also syncs. */
export function useCampaigns() {
  const allChannels = useChannels();
  const nowMs = useCurrentMinuteMs();
  const connections = useAdsConnectionsStore((state) => state.connections);
  const channels = useMemo(
    () => allChannels.filter(({ sellerId }) => connections[sellerId]),
    [allChannels, connections],
  );
  const { findErrorCode, isSyncing, isFetching } = useCampaignSync(channels);

  const reads = useQueries({ queries: channels.map(getCampaignsQueryOptions) });
  const storedCampaigns = useResultData(reads);
  const items = useMemo(() => {
    const channelCampaigns = channels.flatMap((channel, index) => {
      const stored = storedCampaigns[index];
      return stored ? { channel, ...stored } : [];
    });
    return listCampaignItems(channelCampaigns, nowMs);
  }, [channels, storedCampaigns, nowMs]);

  const staleChannels = channels.flatMap((channel, index): StaleChannel[] => {
    const errorCode = findErrorCode(channel);
    const fetchedAtMs = storedCampaigns[index]?.list?.fetchedAtMs ?? null;
    return errorCode ? [{ channel, errorCode, fetchedAtMs }] : [];
  });

  const lacksList = channels.some(
    ({ sellerId, marketplace }, index) =>
      connections[sellerId]?.marketplaceIds.includes(marketplace.id) &&
      !storedCampaigns[index]?.list,
  );

  return {
    items,
    isSyncing,
    staleChannels,
    isConnected: channels.length > 0,
    /** Some marketplace's campaigns are still on their way, so `items` is incomplete. */
    isLoading: (isFetching && lacksList) || reads.some(({ isPending }) => isPending),
  };
}
