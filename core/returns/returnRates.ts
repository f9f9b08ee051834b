import type { Channel } from '../channels';
import {
  addDays,
  findFirstDayFrom,
  getDayDifference,
  intersectRanges,
  subtractRanges,
  type Day,
  type DayRange,
} from '../days';
import { findMinimum } from '../lists';
import { getReportableRange } from '../periods';
import {
  listMissingRanges,
  type BlocksBySeries,
  type ReturnsScope,
  type UnitSeries,
} from './returnsScope';
import { isMonthlyBlock, sumBlocks, type UnitBlock } from './unitBlocks';

export type ProductReturns = {
  asin: string;
  /** The first channel that sold the product, for its title and picture. */
  channel: Channel;
  unitsReturned: number;
  unitsSold: number;
};

export type AccountReturns = {
  /** The days that `products` counts: the latest run of days that all three sources cover. */
  coveredRange: DayRange | null;
  /** The period's first day that a report could cover and none does yet. */
  firstMissingDay: Day | null;
  /** When the least recently refreshed source was requested. */
  requestedAtMs: number | null;
  /** Amazon cancelled the FBA report, so `products` counts no FBA return. */
  lacksFbaReport: boolean;
  /** A product can appear several times. `mergeProductReturns` adds those up. */
  products: ProductReturns[];
};

type CountedSeries = UnitSeries & { blocks: UnitBlock[] };

/** The required days that some series lacks, sorted by `start`. The ranges can overlap. */
function listUnknownRanges(scope: ReturnsScope, blocksBySeries: BlocksBySeries): DayRange[] {
  return scope.series
    .flatMap((series) => listMissingRanges(series, blocksBySeries.get(series.key) ?? []))
    .sort((first, second) => getDayDifference(second.start, first.start));
}

function findCoveredRange(knownRanges: DayRange[], blocks: UnitBlock[]): DayRange | null {
  const latestRange = knownRanges.at(-1);
  if (!latestRange) return null;
  let { start, end } = latestRange;

  // A month that one source holds as a whole cannot be counted in part.
  for (const block of blocks.filter(isMonthlyBlock)) {
    if (block.start < start && start <= block.end) start = addDays(block.end, 1);
    if (block.start <= end && end < block.end) end = addDays(block.start, -1);
  }
  return start <= end ? { start, end } : null;
}

function sumSoldUnits(orderSeries: CountedSeries[]): ProductReturns[] {
  const totalsByAsin = new Map<string, ProductReturns>();
  for (const { channel, blocks } of orderSeries) {
    for (const { products } of blocks) {
      for (const product of products) {
        // Destructuring would create an iterator for each of tens of thousands of entries.
        const asin = product[0];
        const unitsSold = product[1];
        const total = totalsByAsin.get(asin);
        if (total) total.unitsSold += unitsSold;
        else totalsByAsin.set(asin, { asin, channel, unitsSold, unitsReturned: 0 });
      }
    }
  }
  return [...totalsByAsin.values()];
}

function sumReturnedUnits(returnSeries: CountedSeries[]): ProductReturns[] {
  const products: ProductReturns[] = [];
  const seenFingerprints = new Set<string>();
  for (const { channel, blocks } of returnSeries) {
    for (const [asin, unitsReturned, fingerprint] of sumBlocks(blocks)) {
      // The same returns come again if Amazon ignores a report's marketplace filter.
      if (fingerprint && seenFingerprints.has(fingerprint)) continue;
      if (fingerprint) seenFingerprints.add(fingerprint);
      products.push({ asin, channel, unitsSold: 0, unitsReturned });
    }
  }
  return products;
}

/** Counts units sold and returned over the same days, so that a partial import skews no rate. */
export function summarizeReturns(
  scope: ReturnsScope,
  blocksBySeries: BlocksBySeries,
): AccountReturns {
  const unknownRanges = listUnknownRanges(scope, blocksBySeries);
  const allBlocks = [...blocksBySeries.values()].flat();
  const coveredRange = findCoveredRange(subtractRanges(scope.range, unknownRanges), allBlocks);

  const countedSeries = scope.series.map((series): CountedSeries => {
    const range = coveredRange && intersectRanges(coveredRange, series.range);
    const blocks = (blocksBySeries.get(series.key) ?? []).filter(
      ({ start, end }) => range && start >= range.start && end <= range.end,
    );
    return { ...series, blocks };
  });

  const firstReportableDay = getReportableRange(scope.today).start;
  return {
    coveredRange,
    firstMissingDay: findFirstDayFrom(unknownRanges, firstReportableDay),
    requestedAtMs: findMinimum(
      countedSeries.map(({ blocks }) => blocks.at(-1)?.requestedAtMs ?? null),
    ),
    lacksFbaReport: allBlocks.some(
      ({ start, isUnconfirmed }) => isUnconfirmed && start >= firstReportableDay,
    ),
    products: [
      ...sumSoldUnits(countedSeries.filter(({ source }) => source === 'orders')),
      ...sumReturnedUnits(countedSeries.filter(({ source }) => source !== 'orders')),
    ],
  };
}

/** One entry per ASIN, the most returned first and then the best selling. */
export function mergeProductReturns(products: ProductReturns[]): ProductReturns[] {
  const totalsByAsin = new Map<string, ProductReturns>();
  for (const product of products) {
    const total = totalsByAsin.get(product.asin) ?? { ...product, unitsReturned: 0, unitsSold: 0 };
    total.unitsReturned += product.unitsReturned;
    total.unitsSold += product.unitsSold;
    totalsByAsin.set(product.asin, total);
  }
  return [...totalsByAsin.values()].sort(
    (first, second) =>
      second.unitsReturned - first.unitsReturned ||
      second.unitsSold - first.unitsSold ||
      (first.asin < second.asin ? -1 : 1),
  );
}
