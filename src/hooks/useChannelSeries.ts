import { useMemo } from 'react';
import type { Channel } from '../../core/channels';
import type { DayRow } from '../../core/daySeries';
import type { DayRowTable, HistoryScope, StoredSeries } from '../services/figures/dayRowTable';
import { useChannels } from './useChannels';
import { useStoredValues } from './useStoredValues';

type ChannelSeries<Row extends DayRow> = StoredSeries<Row> & { channel: Channel };

/** Every channel's stored rows. It reads storage only, and follows each write to `table`. */
export function useChannelSeries<Row extends DayRow>(
  table: DayRowTable<Row>,
  scope: HistoryScope,
  isEnabled = true,
) {
  const channels = useChannels();
  const storedSeries = useStoredValues(
    channels.map((channel) => table.getQueryOptions(channel, scope)),
    isEnabled,
  );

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
  return { channelSeries, isLoading: storedSeries.includes(undefined) };
}
