import { groupByCurrency, type Channel } from './channels';
import type { SalesRow } from './contracts/sales';
import { getTrailingRange, type DayRange } from './days';
import { sumRange, type DaySeries } from './daySeries';
import { sumKnownFigures, type Figure } from './metrics';
import type { Currency } from './money';
import { resolvePeriod, type Period } from './periods';

export const ACTIVITY_WINDOW_DAYS = 90;
const ZERO_SALES_ROW: SalesRow = [0, 0, 0];

export type ChannelSales = {
  channel: Channel;
  series: DaySeries<SalesRow> | null;
  fetchedAtMs: number | null;
};

export type SalesTotal = {
  orderCount: Figure;
  unitCount: Figure;
  salesMinor: Figure;
  /** False when at least one day of the range has no stored row. */
  isComplete: boolean;
};

export type ChannelSummary = ChannelSales & SalesTotal & { range: DayRange };

export type SalesSummary = {
  orderCount: Figure;
  currencyLines: { currency: Currency; salesMinor: Figure }[];
  /** Channels with sales or spend in the period or the last 90 days, or not yet fetched. */
  activeChannels: ChannelSummary[];
  inactiveChannels: ChannelSummary[];
};

export function sumSales(series: DaySeries<SalesRow> | null, range: DayRange): SalesTotal {
  const { sum, unknownDayCount } = sumRange(series, range, ZERO_SALES_ROW);
  const [orderCount, unitCount, salesMinor] = sum ?? [null, null, null];
  return { orderCount, unitCount, salesMinor, isComplete: unknownDayCount === 0 };
}

export function resolveChannelPeriod({ channel, series }: ChannelSales, period: Period): DayRange {
  return resolvePeriod(period, channel.today, series?.start ?? channel.today);
}

function hasSalesActivity(summary: ChannelSummary): boolean {
  const activityRange = getTrailingRange(summary.channel.today, ACTIVITY_WINDOW_DAYS);
  return (summary.orderCount ?? 0) > 0 || sumSales(summary.series, activityRange).orderCount !== 0;
}

/** `advertisedChannelKeys` are channels that stay active through ad spend alone. */
export function summarizeSales(
  channelSales: ChannelSales[],
  period: Period,
  advertisedChannelKeys: readonly string[] = [],
): SalesSummary {
  const summaries = channelSales.map((sales): ChannelSummary => {
    const range = resolveChannelPeriod(sales, period);
    return { ...sales, ...sumSales(sales.series, range), range };
  });
  const withActivity = summaries.filter(
    (summary) => hasSalesActivity(summary) || advertisedChannelKeys.includes(summary.channel.key),
  );
  // A seller with no activity at all still sees a zero in the home currency.
  const activeChannels = withActivity.length > 0 ? withActivity : summaries.slice(0, 1);

  // Grouping all channels keeps the currency order the same for every period.
  const currencyLines = groupByCurrency(summaries).flatMap(({ currency, items }) => {
    const activeItems = items.filter((summary) => activeChannels.includes(summary));
    if (activeItems.length === 0) return [];
    return { currency, salesMinor: sumKnownFigures(activeItems.map((item) => item.salesMinor)) };
  });

  return {
    orderCount: sumKnownFigures(activeChannels.map((summary) => summary.orderCount)),
    currencyLines,
    activeChannels,
    inactiveChannels: summaries.filter((summary) => !activeChannels.includes(summary)),
  };
}
