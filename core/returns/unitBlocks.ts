import { DAILY_PRODUCT_DAY_COUNT } from '../contracts/ads';
import type { ProductUnits } from '../contracts/returns';
import {
  addDays,
  countDays,
  getMonthRange,
  getUtcMidnightMs,
  type Day,
  type DayRange,
} from '../days';
import { DAY_MS } from '../time';

/** Cancellations and late rows change a day for this long, so it is fetched again until then. */
const SETTLING_MS = 14 * DAY_MS;

/** Each product's units on one day or, for older days, in one calendar month. */
export type UnitBlock = DayRange & {
  requestedAtMs: number;
  products: ProductUnits[];
  /** The block is empty only because Amazon cancelled the FBA report, which is ambiguous. */
  isUnconfirmed?: boolean;
};

export function isMonthlyBlock({ start, end }: UnitBlock): boolean {
  return start !== end;
}

export function isSettledBlock({ end, requestedAtMs, isUnconfirmed }: UnitBlock): boolean {
  return !isUnconfirmed && requestedAtMs >= getUtcMidnightMs(end) + SETTLING_MS;
}

/** The first day of the oldest month that is still kept day by day. */
export function getFirstDailyDay(today: Day): Day {
  return getMonthRange(addDays(today, 1 - DAILY_PRODUCT_DAY_COUNT)).start;
}

/** `blocks` are in chronological order. A sum keeps its earliest fingerprint. */
export function sumBlocks(blocks: UnitBlock[]): ProductUnits[] {
  const sumsByAsin = new Map<string, ProductUnits>();
  for (const { products } of blocks) {
    for (const product of products) {
      const [asin, unitCount] = product;
      const sum = sumsByAsin.get(asin);
      if (sum) sum[1] += unitCount;
      else sumsByAsin.set(asin, [...product]);
    }
  }
  return [...sumsByAsin.values()];
}

export function findBlock(blocks: UnitBlock[], day: Day): UnitBlock | undefined {
  return blocks.find(({ start, end }) => start <= day && day <= end);
}

function compactMonth(blocks: UnitBlock[], month: DayRange, today: Day): UnitBlock[] {
  const isFinal = blocks.length === countDays(month) && blocks.every(isSettledBlock);
  if (!isFinal || month.start >= getFirstDailyDay(today)) return blocks;
  const requestedAtMs = Math.max(...blocks.map((block) => block.requestedAtMs));
  return [{ ...month, requestedAtMs, products: sumBlocks(blocks) }];
}

/**
 * Merges `fetchedDays` into the `stored` blocks of one `month`. A newer block replaces its whole
 * day, and a complete month that is old enough becomes one block.
 */
export function mergeMonthBlocks(
  stored: UnitBlock[],
  fetchedDays: UnitBlock[],
  month: DayRange,
  today: Day,
): UnitBlock[] {
  const monthlyBlock = stored.find(isMonthlyBlock);
  if (monthlyBlock) {
    const newerDays = fetchedDays.filter((day) => day.requestedAtMs > monthlyBlock.requestedAtMs);
    return newerDays.length === countDays(month) ? compactMonth(newerDays, month, today) : stored;
  }
  const oldestFirst = [...stored, ...fetchedDays].sort(
    (first, second) => first.requestedAtMs - second.requestedAtMs,
  );
  const newestByDay = new Map(oldestFirst.map((block) => [block.start, block]));
  const days = [...newestByDay.values()].sort((first, second) =>
    first.start < second.start ? -1 : 1,
  );
  return compactMonth(days, month, today);
}
