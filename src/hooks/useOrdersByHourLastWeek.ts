import { queryOptions, useQueries } from '@tanstack/react-query';
import { sumCompleteFigures, type Figure } from '../../core/metrics';
import { countOrdersByHourLastWeek } from '../../core/orderTrend';
import type { ChannelSales } from '../../core/salesSummary';
import { MINUTE_MS, SECOND_MS } from '../../core/time';
import { getHourlyOrdersQueryOptions } from '../services/figures/hourlyOrders';
import { syncHourlyOrders } from '../services/sync/syncHourlyOrders';
import { useSalesProgressStore } from '../stores/salesProgressStore';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';
import { useStoredValues } from './useStoredValues';

// Time for the rate limit to refill between two attempts.
const RETRY_INTERVAL_MS = 30 * SECOND_MS;
const FAILURE_RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** Null until every channel's hourly rows are stored. They are fetched once a day, after sales. */
export function useOrdersByHourLastWeek(channelSales: ChannelSales[]): Figure {
  const nowMs = useCurrentMinuteMs();
  const hasSalesSynced = useSalesProgressStore(({ errorCodes }) =>
    channelSales.every(({ channel }) => errorCodes[channel.key] === null),
  );
  const hourlyOrders = useStoredValues(
    channelSales.map(({ channel }) => getHourlyOrdersQueryOptions(channel)),
  );

  const orderCounts = channelSales.map((sales, index) =>
    countOrdersByHourLastWeek(sales, hourlyOrders[index], nowMs),
  );
  const missingChannels = channelSales
    .filter((_, index) => hourlyOrders[index] !== undefined && orderCounts[index] === null)
    .map(({ channel }) => channel);

  useQueries({
    queries: [...new Set(missingChannels.map(({ sellerId }) => sellerId))].map((sellerId) =>
      queryOptions({
        queryKey: ['hourlyOrders', sellerId],
        queryFn: () =>
          syncHourlyOrders(
            sellerId,
            missingChannels.filter((channel) => channel.sellerId === sellerId),
          ).then(() => null),
        enabled: hasSalesSynced,
        refetchInterval: ({ state }) =>
          state.error ? FAILURE_RETRY_INTERVAL_MS : RETRY_INTERVAL_MS,
      }),
    ),
  });

  return sumCompleteFigures(orderCounts);
}
