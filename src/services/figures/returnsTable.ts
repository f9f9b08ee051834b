import { z } from 'zod';
import type { UnitCounts } from '../../../core/contracts/returns';
import {
  getMonthKey,
  getMonthRange,
  listMonths,
  type Day,
  type DayRange,
} from '../../../core/days';
import type { BlocksBySeries, ReturnsScope } from '../../../core/returns/returnsScope';
import {
  getFirstDailyDay,
  mergeMonthBlocks,
  type UnitBlock,
} from '../../../core/returns/unitBlocks';
import { getStorageKey, getStoredQueryOptions, updateAccountValues } from './accountStorage';
import { readPagedValue, readPagedValues, splitIntoPages } from './pagedValues';
import type { StoredEntry } from './storedValues';
import { unitBlocksSchema } from './unitBlocksSchema';

const TABLE_NAME = 'returns';
/** Each write also compacts this many months that have become too old to keep by day. */
const AGED_MONTH_COUNT = 3;

type StoredReturns = { blocksBySeries: BlocksBySeries; titles: UnitCounts['titles'] };

const titlesSchema = z.array(z.tuple([z.string(), z.string()]));

const getTitlesKey = (sellerId: string) => getStorageKey([sellerId, TABLE_NAME, 'titles']);
const getBlocksKey = (sellerId: string, seriesKey: string, month: DayRange) =>
  getStorageKey([sellerId, TABLE_NAME, seriesKey, getMonthKey(month.start)]);

async function readTitles(sellerId: string): Promise<UnitCounts['titles']> {
  return (await readPagedValue(getTitlesKey(sellerId), titlesSchema)) ?? [];
}

/** Reads the blocks of every month that overlaps `range`. A corrupt month has none. */
export async function readUnitBlocks(
  sellerId: string,
  seriesKeys: string[],
  range: DayRange,
): Promise<BlocksBySeries> {
  const months = listMonths(range);
  const keys = seriesKeys.flatMap((key) =>
    months.map((month) => getBlocksKey(sellerId, key, month)),
  );
  const values = await readPagedValues(keys, unitBlocksSchema);
  return new Map(
    seriesKeys.map((key, index) => {
      const seriesValues = values.slice(index * months.length, (index + 1) * months.length);
      return [key, seriesValues.flatMap((blocks) => blocks ?? [])];
    }),
  );
}

async function buildMonthEntries(
  sellerId: string,
  [seriesKey, fetchedDays]: [string, UnitBlock[]],
  today: Day,
): Promise<StoredEntry[]> {
  const agedMonths = Array.from({ length: AGED_MONTH_COUNT }, (_, index) =>
    getMonthRange(getFirstDailyDay(today), -1 - index),
  );
  const fetchedMonths = fetchedDays.map(({ start }) => getMonthRange(start));
  const months = [
    ...new Map([...agedMonths, ...fetchedMonths].map((month) => [month.start, month])).values(),
  ];
  const storedMonths = await readPagedValues(
    months.map((month) => getBlocksKey(sellerId, seriesKey, month)),
    unitBlocksSchema,
  );

  return months.flatMap((month, index): StoredEntry[] => {
    const stored = storedMonths[index] ?? [];
    const fetched = fetchedDays.filter(({ start }) => start >= month.start && start <= month.end);
    const merged = mergeMonthBlocks(stored, fetched, month, today);
    const isUnchanged = fetched.length === 0 && merged.length === stored.length;
    return isUnchanged ? [] : [[getBlocksKey(sellerId, seriesKey, month), merged]];
  });
}

/** Stores one report. `fetched.blocksBySeries` holds one block for each of its days. */
export function writeReturns(sellerId: string, fetched: StoredReturns, today: Day): Promise<void> {
  return updateAccountValues([sellerId, TABLE_NAME], async () => {
    const monthEntries = await Promise.all(
      [...fetched.blocksBySeries].map((series) => buildMonthEntries(sellerId, series, today)),
    );
    const titles = [...new Map([...fetched.titles, ...(await readTitles(sellerId))])];
    return splitIntoPages([...monthEntries.flat(), [getTitlesKey(sellerId), titles]]);
  });
}

export function getReturnsQueryOptions({ sellerId, series, range }: ReturnsScope) {
  const seriesKeys = series.map(({ key }) => key);
  return getStoredQueryOptions(
    [sellerId, TABLE_NAME, getMonthKey(range.start), getMonthKey(range.end), ...seriesKeys],
    async (): Promise<StoredReturns> => {
      const [blocksBySeries, titles] = await Promise.all([
        readUnitBlocks(sellerId, seriesKeys, range),
        readTitles(sellerId),
      ]);
      return { blocksBySeries, titles };
    },
  );
}
