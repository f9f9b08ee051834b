import type { Channel } from './channels';
import type { HourlyOrders } from './contracts/sales';
import { addDays, getTrailingRange, type Day } from './days';
import { selectRows } from './daySeries';
import { sumCompleteFigures, type Figure } from './metrics';
import { sumSales, type ChannelSales } from './salesSummary';
import { getLocalHour } from './zoneOffsets';

const TREND_DAY_COUNT = 14;

/** Orders per day, oldest first. Each marketplace counts back from its own today. */
export function listDailyOrderCounts(channelSales: ChannelSales[]): Figure[] {
  const rowsByChannel = channelSales.map(({ channel, series }) =>
    selectRows(series, getTrailingRange(channel.today, TREND_DAY_COUNT)),
  );
  return Array.from({ length: TREND_DAY_COUNT }, (_, dayIndex) =>
    sumCompleteFigures(rowsByChannel.map((rows) => rows[dayIndex]?.[0] ?? null)),
  );
}

export function getComparisonDay(channel: Channel): Day {
  return addDays(channel.today, -7);
}

function countComparisonDayOrders({ channel, series }: ChannelSales): Figure {
  return sumSales(series, getTrailingRange(getComparisonDay(channel), 1)).orderCount;
}

/** Orders on the same weekday last week, up to the marketplace's last whole hour. */
export function countOrdersByHourLastWeek(
  sales: ChannelSales,
  hourlyOrders: HourlyOrders | null | undefined,
  nowMs: number,
): Figure {
  if (countComparisonDayOrders(sales) === 0) return 0;
  if (hourlyOrders?.day !== getComparisonDay(sales.channel)) return null;
  return sumCompleteFigures(
    hourlyOrders.orderCounts.slice(0, getLocalHour(sales.channel.zoneOffsets, nowMs)),
  );
}
