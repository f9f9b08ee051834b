import {
  addDays,
  countDays,
  getDayDifference,
  getWeekRange,
  intersectRanges,
  type Day,
  type DayRange,
} from '../days';
import { selectRows } from '../daySeries';
import { sumKnownFigures, type Figure } from '../metrics';
import type { ChannelSales } from '../salesSummary';
import {
  getMonthlyHistoryRange,
  isUnfinished,
  listCalendarIntervals,
  type Granularity,
  type IntervalStatus,
} from './calendarIntervals';
import { getOverallRange } from './currencyGroups';

// A shorter period, such as Today, is drawn after earlier days or weeks that give it a scale.
const MIN_STANDALONE_DAY_COUNT = 7;
const PADDED_DAY_COUNT = 14;
const PADDED_WEEK_COUNT = 8;

type RangedSales = ChannelSales & { range: DayRange };

export type SalesPoint = {
  /** The days that the figures cover. */
  range: DayRange;
  orderCount: Figure;
  unitCount: Figure;
  salesMinor: Figure;
  status: IntervalStatus;
};

/** Indexes into each channel's rows, because parsing dates per channel and day is too slow. */
function sumIntervals(channels: RangedSales[], granularity: Granularity): SalesPoint[] {
  const chartRange = getOverallRange(channels);
  const alignedChannels = channels.map(({ series, range }) => ({
    offset: getDayDifference(chartRange.start, range.start),
    rows: selectRows(series, range),
  }));

  let endIndex = 0;
  return listCalendarIntervals(chartRange, granularity).map((interval) => {
    const range = intersectRanges(interval, chartRange) ?? interval;
    const startIndex = endIndex;
    endIndex += countDays(range);
    const intervalRows = alignedChannels.flatMap(({ offset, rows }) =>
      rows.slice(Math.max(0, startIndex - offset), Math.max(0, endIndex - offset)),
    );
    const sumColumn = (column: number) =>
      sumKnownFigures(intervalRows.map((row) => row?.[column] ?? null));

    function getStatus(): IntervalStatus {
      if (intervalRows.includes(null)) return 'incomplete';
      if (isUnfinished(interval, channels)) return 'unfinished';
      return intervalRows.length < countDays(interval) * channels.length ? 'clipped' : 'final';
    }

    return {
      range,
      orderCount: sumColumn(0),
      unitCount: sumColumn(1),
      salesMinor: sumColumn(2),
      status: getStatus(),
    };
  });
}

function getPaddedStart(end: Day, granularity: 'day' | 'week'): Day {
  return granularity === 'day'
    ? addDays(end, 1 - PADDED_DAY_COUNT)
    : addDays(getWeekRange(end).start, 7 * (1 - PADDED_WEEK_COUNT));
}

/** Each channel's own range by day or week. `channels` must share one currency. */
export function listSalesPoints(
  channels: RangedSales[],
  granularity: 'day' | 'week',
): SalesPoint[] {
  const periodRange = getOverallRange(channels);
  if (countDays(periodRange) >= MIN_STANDALONE_DAY_COUNT)
    return sumIntervals(channels, granularity);
  const start = getPaddedStart(periodRange.end, granularity);
  return sumIntervals(
    channels.map((sales) => ({ ...sales, range: { start, end: sales.range.end } })),
    granularity,
  );
}

/** `channels` must share one currency. */
export function listMonthlyPoints(channels: ChannelSales[]): SalesPoint[] {
  const { start } = getMonthlyHistoryRange(channels);
  return sumIntervals(
    channels.map((sales) => ({ ...sales, range: { start, end: sales.channel.today } })),
    'month',
  );
}
