import { z } from 'zod';
import type { Channel } from '../../../core/channels';
import { productBucketSchema, type ProductBucket } from '../../../core/contracts/ads';
import { getMonthKey, getMonthRange, type DayRange } from '../../../core/days';
import { groupBy } from '../../../core/lists';
import {
  addProductColumns,
  listExpiredBucketNames,
  selectBucketNames,
  type ProductSums,
} from '../../../core/productAdSpend';
import {
  getStorageKey,
  getStoredQueryOptions,
  listKeysUnder,
  updateAccountValues,
  type StoragePath,
} from './accountStorage';
import { readStoredValues, type StoredEntry } from './storedValues';

/** Keeps a value under `MAX_VALUE_LENGTH` even with the longest ASINs and amounts. */
const PART_PRODUCT_COUNT = 5000;

type NamedBucket = ProductBucket & { name: string };

const partSchema = productBucketSchema.extend({ partCount: z.int() });

/** A bucket's parts are stored under `<path>:<bucket name>:<part index>`. */
const getPath = ({ sellerId, marketplace }: Channel): StoragePath => [
  sellerId,
  'productAds',
  marketplace.id,
];

async function listKeysByBucket(channel: Channel): Promise<Map<string, string[]>> {
  return groupBy(await listKeysUnder(getPath(channel)), (key) => key.split(':').at(-2) ?? '');
}

export async function listStoredBucketNames(channel: Channel): Promise<Set<string>> {
  return new Set((await listKeysByBucket(channel)).keys());
}

function splitIntoParts(channel: Channel, { name, range, ...columns }: NamedBucket): StoredEntry[] {
  const partCount = Math.max(1, Math.ceil(columns.asins.length / PART_PRODUCT_COUNT));
  return Array.from({ length: partCount }, (_, index) => {
    const start = index * PART_PRODUCT_COUNT;
    const end = start + PART_PRODUCT_COUNT;
    const part: z.infer<typeof partSchema> = {
      range,
      partCount,
      asins: columns.asins.slice(start, end),
      spendMinor: columns.spendMinor.slice(start, end),
      adSalesMinor: columns.adSalesMinor.slice(start, end),
    };
    return [getStorageKey([...getPath(channel), name, String(index)]), part];
  });
}

/** A report's oldest month lacks the days that Amazon no longer keeps. */
function isTruncatedMonth({ name, range }: NamedBucket): boolean {
  return name === getMonthKey(range.start) && range.start !== getMonthRange(range.start).start;
}

/** Replaces whole buckets, but never with a truncated month or from a report without any product. */
export function writeProductBuckets(channel: Channel, buckets: NamedBucket[]): Promise<void> {
  return updateAccountValues(getPath(channel), async () => {
    const keysByBucket = await listKeysByBucket(channel);
    const isListed = buckets.some(({ asins }) => asins.length > 0);
    const newBuckets = buckets.filter(
      (bucket) => !keysByBucket.has(bucket.name) || (isListed && !isTruncatedMonth(bucket)),
    );
    const newNames = newBuckets.map(({ name }) => name);
    const expiredNames = listExpiredBucketNames(
      new Set([...keysByBucket.keys(), ...newNames]),
      channel.today,
    );

    const removals = [...newNames, ...expiredNames]
      .flatMap((name) => keysByBucket.get(name) ?? [])
      .map((key): StoredEntry => [key, null]);
    // A new part overrides the removal of its key.
    return [
      ...new Map([...removals, ...newBuckets.flatMap((bucket) => splitIntoParts(channel, bucket))]),
    ];
  });
}

/** Empty if any part is corrupt or missing. */
async function readBucketParts(keys: string[] = []): Promise<ProductBucket[]> {
  const parts = (await readStoredValues(keys, partSchema)).filter((part) => part !== null);
  const isIntact =
    parts.length === keys.length && parts.every(({ partCount }) => partCount === keys.length);
  return isIntact ? parts : [];
}

/** Makes a sync import them again. Each is read once more, since a write may have replaced it. */
function removeCorruptBuckets(channel: Channel, names: string[]): Promise<void> {
  return updateAccountValues(getPath(channel), async () => {
    const keysByBucket = await listKeysByBucket(channel);
    const corruptKeys: string[] = [];
    for (const name of names) {
      const keys = keysByBucket.get(name) ?? [];
      if ((await readBucketParts(keys)).length === 0) corruptKeys.push(...keys);
    }
    return corruptKeys.map((key) => [key, null]);
  });
}

async function readProductSums(channel: Channel, range: DayRange): Promise<ProductSums> {
  const keysByBucket = await listKeysByBucket(channel);
  const sums: ProductSums = { totalsByAsin: new Map(), ranges: [] };
  const corruptNames: string[] = [];
  // One month at a time bounds the memory that a large seller's rows take.
  for (const names of selectBucketNames(new Set(keysByBucket.keys()), range)) {
    const buckets = await Promise.all(
      names.map(async (name) => ({ name, parts: await readBucketParts(keysByBucket.get(name)) })),
    );
    for (const { name, parts } of buckets) {
      if (parts[0]) sums.ranges.push(parts[0].range);
      else corruptNames.push(name);
      for (const part of parts) addProductColumns(sums.totalsByAsin, part);
    }
  }
  if (corruptNames.length > 0) await removeCorruptBuckets(channel, corruptNames);
  return sums;
}

export function getProductSumsQueryOptions(channel: Channel, range: DayRange) {
  return getStoredQueryOptions([...getPath(channel), range.start, range.end], () =>
    readProductSums(channel, range),
  );
}
