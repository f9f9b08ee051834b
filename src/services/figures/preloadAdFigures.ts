import { getChannels } from '../../stores/accountsStore';
import { findAdsConnection } from '../../stores/adsConnectionsStore';
import { queryClient } from '../queryClient';
import { adsTable, getEstimatesQueryOptions } from './adsTable';
import type { HistoryScope } from './dayRowTable';

export async function preloadAdFigures(scope: HistoryScope): Promise<void> {
  const channels = getChannels().filter(({ sellerId }) => findAdsConnection(sellerId));
  const sellerIds = new Set(channels.map(({ sellerId }) => sellerId));
  await Promise.all([
    ...channels.map((channel) =>
      queryClient.prefetchQuery(adsTable.getQueryOptions(channel, scope)),
    ),
    ...[...sellerIds].map((sellerId) =>
      queryClient.prefetchQuery(getEstimatesQueryOptions(sellerId)),
    ),
  ]);
}
