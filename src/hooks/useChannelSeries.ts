import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Channel } from '../../core/channels';
import type { DayRow } from '../../core/daySeries';
import type { DayRowTable, HistoryScope, StoredSeries } from '../services/figures/dayRowTable';
import { useChannels } from './useChannels';

export type ChannelSeries<Row extends DayRow> = StoredSeries<Row> & { channel: Channel };

/** Every channel's stored rows. It reads storage only, and follows each write to `table`. */
export function useChannelSeries<Row extends DayRow>(table: DayRowTable<Row>, scope: HistoryScope) {
  const channels = useChannels();
  const results = useQueries({
    queries: channels.map((channel) => table.getQueryOptions(channel, scope)),
  });
  // Keeps the array's identity until one channel's data changes.
  const selectData = useShallow((current: UseQueryResult<StoredSeries<Row>>[]) =>
    current.map(({ data }) => data),
  );
  const storedSeries = selectData(results);

  const channelSeries = useMemo(
    () =>
      channels.map((channel, index): ChannelSeries<Row> => ({
        channel,
        series: null,
        fetchedAtMs: null,
        ...storedSeries[index],
      })),
    [channels, storedSeries],
  );
  return { channelSeries, isLoading: results.some(({ isPending }) => isPending) };
}
