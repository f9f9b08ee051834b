import type { Channel } from './channels';
import { mergeRanges, type DayRange } from './days';
import { sumKnownFigures, type Figure } from './metrics';
import type { Currency } from './money';
import { summarizeSales, type ChannelSales, type SalesSummary } from './salesSummary';
import { getLocalDay, getNextDayStartMs } from './zoneOffsets';

/** What is known of today from `startMs` until the next entry starts. */
export type TodayEntry = {
  startMs: number;
  /** The marketplaces' days that the figures belong to. Null when no figure is known. */
  days: DayRange | null;
  orderCount: Figure;
  /** The currencies with a known amount, in the headline's order. */
  currencyLines: { currency: Currency; salesMinor: number }[];
  /** The active channels whose current day has not been fetched. */
  missingChannels: Channel[];
  /** The oldest fetch behind the figures, or the last fetch when no figure is known. */
  updatedAtMs: number | null;
};

function listFetchTimes(channelSales: ChannelSales[]): number[] {
  return channelSales
    .flatMap(({ fetchedAtMs }) => fetchedAtMs ?? [])
    .sort((first, second) => first - second);
}

function buildEntry({ activeChannels, currencyLines }: SalesSummary, startMs: number): TodayEntry {
  const knownChannels = activeChannels.filter(
    ({ channel, isComplete }) =>
      isComplete && getLocalDay(channel.zoneOffsets, startMs) === channel.today,
  );
  const knownRanges = knownChannels.map(({ range }) => range);
  return {
    startMs,
    days: knownRanges.length > 0 ? knownRanges.reduce(mergeRanges) : null,
    orderCount: sumKnownFigures(knownChannels.map(({ orderCount }) => orderCount)),
    currencyLines: currencyLines.flatMap(({ currency }) => {
      const salesMinor = sumKnownFigures(
        knownChannels
          .filter(({ channel }) => channel.marketplace.currency === currency)
          .map((summary) => summary.salesMinor),
      );
      return salesMinor === null ? [] : { currency, salesMinor };
    }),
    missingChannels: activeChannels
      .filter((summary) => !knownChannels.includes(summary))
      .map(({ channel }) => channel),
    updatedAtMs: listFetchTimes(knownChannels)[0] ?? listFetchTimes(activeChannels).at(-1) ?? null,
  };
}

/**
 * Today's figures at `nowMs`, then an entry at each marketplace's midnight, where that
 * marketplace becomes unknown. The last entry holds no figure, so it stays true without a sync.
 */
export function buildTodayTimeline(
  channelSales: ChannelSales[],
  nowMs: number,
): [TodayEntry, ...TodayEntry[]] {
  const summary = summarizeSales(channelSales, { name: 'today' });
  const midnightsMs = summary.activeChannels
    .filter(({ isComplete }) => isComplete)
    .map(({ channel }) => getNextDayStartMs(channel.zoneOffsets, nowMs))
    .sort((first, second) => first - second);
  return [
    buildEntry(summary, nowMs),
    ...[...new Set(midnightsMs)].map((startMs) => buildEntry(summary, startMs)),
  ];
}

/** The first entry also applies to earlier times, which a corrected clock can produce. */
export function findDueEntry<Entry extends { startMs: number }>(
  timeline: Entry[],
  nowMs: number,
): Entry | undefined {
  return timeline.findLast(({ startMs }) => startMs <= nowMs) ?? timeline[0];
}
