import Big from 'big.js';
import type { ResponseOf } from '../../../../core/contracts/operations';
import { getMonthKey, listDays, type DayRange } from '../../../../core/days';
import { OperationError } from '../../../../core/errors';
import { getMarketplace, type MarketplaceId } from '../../../../core/marketplaces';
import { convertToMinor } from '../../../../core/money';
import { readReportRows } from '../../amazon/ads/reportRows';
import type { FinishedReport } from './finishedReport';

/** About 11 MB of JSON. It bounds the memory of a call too, whatever the size of the file. */
export const MAX_REPLY_ROW_COUNT = 500_000;

/** Exact sums as decimal text, which takes a fraction of the memory of `Big` objects. */
type ProductSum = { spend: string; adSales: string };
type ProductSums = Map<string, ProductSum>;
type Bucket = {
  name: string;
  range: DayRange;
  rowCount: number;
  sums: Map<MarketplaceId, ProductSums>;
};
type ProductReply = Pick<ResponseOf<'collectProductReport'>, 'buckets' | 'remainingEnd'>;

/** The result is keyed by bucket name, oldest first. */
function createBuckets(
  { range, marketplaces }: FinishedReport,
  isMonthly: boolean,
): Map<string, Bucket> {
  const buckets = new Map<string, Bucket>();
  for (const day of listDays(range)) {
    const name = isMonthly ? getMonthKey(day) : day;
    buckets.set(name, {
      name,
      range: { start: buckets.get(name)?.range.start ?? day, end: day },
      rowCount: 0,
      sums: new Map(marketplaces.map(({ marketplaceId }) => [marketplaceId, new Map()])),
    });
  }
  return buckets;
}

function addAmounts(sum: ProductSum | undefined, { spend, adSales }: ProductSum): ProductSum {
  return {
    spend: new Big(spend).plus(sum?.spend ?? 0).toString(),
    adSales: new Big(adSales).plus(sum?.adSales ?? 0).toString(),
  };
}

function serializeBucket({ name, range, sums }: Bucket, marketplaceId: MarketplaceId) {
  const { currency } = getMarketplace(marketplaceId);
  const products = [...(sums.get(marketplaceId) ?? [])];
  return {
    marketplaceId,
    name,
    range,
    asins: products.map(([asin]) => asin),
    spendMinor: products.map(([, { spend }]) => convertToMinor(spend, currency)),
    adSalesMinor: products.map(([, { adSales }]) => convertToMinor(adSales, currency)),
  };
}

/**
 * Adds the file's rows exactly, by marketplace, bucket and ASIN. Whenever the sums exceed
 * `maxRowCount` rows, the oldest bucket is dropped and left to a further call.
 */
export async function sumProductReport(
  file: FinishedReport,
  { isMonthly, maxRowCount }: { isMonthly: boolean; maxRowCount: number },
): Promise<ProductReply> {
  const buckets = createBuckets(file, isMonthly);
  let rowCount = 0;
  let remainingEnd: ProductReply['remainingEnd'] = null;

  function dropOldestBuckets(): void {
    for (const bucket of buckets.values()) {
      if (rowCount <= maxRowCount) return;
      if (buckets.size === 1) {
        throw new OperationError(
          'unexpected_response',
          `one bucket has over ${maxRowCount} products`,
        );
      }
      buckets.delete(bucket.name);
      rowCount -= bucket.rowCount;
      remainingEnd = bucket.range.end;
    }
  }

  await readReportRows(file.partUrls, ({ marketplace, bucketName, asin, spend, adSales }) => {
    const bucket = buckets.get(bucketName);
    const sums = bucket?.sums.get(marketplace.id);
    const hasAmounts = Number(spend) !== 0 || Number(adSales) !== 0;
    if (!bucket || !sums || asin === null || !hasAmounts) return;

    const sum = sums.get(asin);
    sums.set(asin, addAmounts(sum, { spend: spend ?? '0', adSales }));
    if (sum) return;
    bucket.rowCount += 1;
    rowCount += 1;
    dropOldestBuckets();
  });

  return {
    buckets: file.marketplaces.flatMap(({ marketplaceId, requestDay }) =>
      [...buckets.values()]
        .filter(({ range }) => range.start <= requestDay)
        .map((bucket) => serializeBucket(bucket, marketplaceId)),
    ),
    remainingEnd,
  };
}
