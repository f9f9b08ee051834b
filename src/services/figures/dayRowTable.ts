import { z } from 'zod';
import type { Channel } from '../../../core/channels';
import { daySchema } from '../../../core/contracts/primitives';
import { getYear, getYearRange, listYears } from '../../../core/days';
import {
  getSeriesRange,
  mergeSeries,
  sliceSeries,
  type DayRow,
  type DaySeries,
} from '../../../core/daySeries';
import { getAmazonHistoryRange, type Period } from '../../../core/periods';
import {
  getStorageKey,
  getStoredQueryOptions,
  listKeysUnder,
  updateAccountPaths,
  type StoragePath,
} from './accountStorage';
import { readStoredValues, type StoredEntry } from './storedValues';

/** `recent` is this year and the last: all that a launch, and every preset but "All time", reads. */
export type HistoryScope = 'recent' | 'all';

export type StoredSeries<Row extends DayRow> = {
  series: DaySeries<Row> | null;
  fetchedAtMs: number | null;
};

export type SeriesUpdate<Row extends DayRow> = {
  channel: Channel;
  series: DaySeries<Row>;
  fetchedAtMs: number;
};

export type DayRowTable<Row extends DayRow> = ReturnType<typeof defineDayRowTable<Row>>;

export function getHistoryScope(period: Period): HistoryScope {
  return period.name === 'allTime' || period.name === 'custom' ? 'all' : 'recent';
}

/** Stores one value per channel and calendar year. */
export function defineDayRowTable<Row extends DayRow>(
  tableName: string,
  columnCount: Row['length'],
) {
  // One predicate for all rows is several times faster than a schema per row, and launch waits for it.
  const isValidRow = (row: unknown) =>
    row === null ||
    (Array.isArray(row) && row.length === columnCount && row.every(Number.isSafeInteger));
  const yearSchema = z.object({
    fetchedAtMs: z.int(),
    start: daySchema,
    rows: z.custom<(Row | null)[]>((rows) => Array.isArray(rows) && rows.every(isValidRow)),
  });

  const getPath = (channel: Channel): StoragePath => [
    channel.sellerId,
    tableName,
    channel.marketplace.id,
  ];
  const getYearKey = (channel: Channel, year: number) =>
    getStorageKey([...getPath(channel), String(year)]);
  const readYears = (channel: Channel, years: number[]) =>
    readStoredValues(
      years.map((year) => getYearKey(channel, year)),
      yearSchema,
    );

  async function listScopeYears(channel: Channel, scope: HistoryScope): Promise<number[]> {
    if (scope === 'recent') return [getYear(channel.today) - 1, getYear(channel.today)];
    return (await listKeysUnder(getPath(channel))).map((key) => Number(key.slice(-4)));
  }

  async function readSeries(
    channel: Channel,
    scope: HistoryScope | number[],
  ): Promise<StoredSeries<Row>> {
    const years = Array.isArray(scope) ? scope : await listScopeYears(channel, scope);
    const values = await readYears(channel, years);
    const validValues = values.filter((value) => value !== null);
    if (validValues.length === 0) return { series: null, fetchedAtMs: null };

    const yearSeries: DaySeries<Row>[] = [...validValues];
    // A corrupt first year counts as unknown days while Amazon can still serve it. After that, the
    // history starts later, or "All time" would be permanently incomplete.
    const oldestAmazonYear = getYear(getAmazonHistoryRange(channel.today).start);
    const firstYear = years.find((year, index) => values[index] || year >= oldestAmazonYear);
    if (scope === 'all' && firstYear && !values[years.indexOf(firstYear)])
      yearSeries.push({ start: getYearRange(firstYear).start, rows: [null] });
    return {
      series: yearSeries.reduce(mergeSeries),
      fetchedAtMs: Math.max(...validValues.map(({ fetchedAtMs }) => fetchedAtMs)),
    };
  }

  /** Replaces whole days. A series fetched before the stored one only fills unknown days. */
  async function buildEntries({
    channel,
    series,
    fetchedAtMs,
  }: SeriesUpdate<Row>): Promise<StoredEntry[]> {
    const years = listYears(getSeriesRange(series));
    const storedYears = await readYears(channel, years);
    return years.flatMap((year, index): StoredEntry[] => {
      const fetched = sliceSeries(series, getYearRange(year));
      if (!fetched) return [];
      const stored = storedYears[index] ?? { ...fetched, fetchedAtMs };
      const merged =
        fetchedAtMs < stored.fetchedAtMs
          ? mergeSeries(fetched, stored)
          : mergeSeries(stored, fetched);
      const value = { ...merged, fetchedAtMs: Math.max(fetchedAtMs, stored.fetchedAtMs) };
      return [[getYearKey(channel, year), value]];
    });
  }

  /** Stores the series of distinct channels of one account in a single write. */
  function writeUpdates(sellerId: string, updates: SeriesUpdate<Row>[]): Promise<void> {
    return updateAccountPaths(
      sellerId,
      updates.map(({ channel }) => getPath(channel)),
      async () => (await Promise.all(updates.map(buildEntries))).flat(),
    );
  }

  function writeSeries(
    channel: Channel,
    series: DaySeries<Row>,
    fetchedAtMs: number,
  ): Promise<void> {
    return writeUpdates(channel.sellerId, [{ channel, series, fetchedAtMs }]);
  }

  function getQueryOptions(channel: Channel, scope: HistoryScope) {
    const path: StoragePath = [...getPath(channel), scope, String(getYear(channel.today))];
    // An unchanged series keeps its identity, so that a refresh does not render its cards again.
    return {
      ...getStoredQueryOptions(path, () => readSeries(channel, scope)),
      structuralSharing: true,
    };
  }

  return { readSeries, writeSeries, writeUpdates, getQueryOptions };
}
