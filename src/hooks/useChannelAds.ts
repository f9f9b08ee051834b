import { useMemo } from 'react';
import type { ChannelAds } from '../../core/adSummary';
import { adsTable, getEstimatesQueryOptions } from '../services/figures/adsTable';
import type { HistoryScope } from '../services/figures/dayRowTable';
import { useAccountsStore } from '../stores/accountsStore';
import { useAdsConnectionsStore, type StoredAdsConnection } from '../stores/adsConnectionsStore';
import { useChannelSeries } from './useChannelSeries';
import { useStoredValues } from './useStoredValues';

function describeConnection(connection: StoredAdsConnection | undefined): ChannelAds['connection'] {
  if (!connection) return 'notConnected';
  return connection.isRevoked ? 'revoked' : 'connected';
}

/** One entry per channel, in the order of `useChannels`. */
export function useChannelAds(
  scope: HistoryScope,
  { isEnabled = true } = {},
): {
  channelAds: ChannelAds[];
  isLoading: boolean;
} {
  const accounts = useAccountsStore((state) => state.accounts);
  const connections = useAdsConnectionsStore((state) => state.connections);
  const { channelSeries, isLoading } = useChannelSeries(adsTable, scope, isEnabled);
  const accountEstimates = useStoredValues(
    accounts.map(({ sellerId }) => getEstimatesQueryOptions(sellerId)),
    isEnabled,
  );

  const channelAds = useMemo(
    () =>
      channelSeries.map(({ channel, series, fetchedAtMs }): ChannelAds => {
        const connection = connections[channel.sellerId];
        const accountIndex = accounts.findIndex(({ sellerId }) => sellerId === channel.sellerId);
        return {
          channel,
          connection: describeConnection(connection),
          // Stored rows outlive a profile that a later login cannot see.
          hasProfile:
            connection !== undefined &&
            (series !== null || connection.marketplaceIds.includes(channel.marketplace.id)),
          series,
          fetchedAtMs: fetchedAtMs || null,
          estimates: {},
          estimatedAtMs: null,
          ...accountEstimates[accountIndex]?.[channel.marketplace.id],
        };
      }),
    [channelSeries, connections, accounts, accountEstimates],
  );
  return { channelAds, isLoading: isLoading || accountEstimates.includes(undefined) };
}
