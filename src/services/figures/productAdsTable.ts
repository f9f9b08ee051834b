import { z } from 'zod';
import type { Channel } from '../../../core/channels';
import { productBucketSchema, type ProductBucket } from '../../../core/contracts/ads';
import type { DayRange } from '../../../core/days';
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
import { readStoredValues, removeStoredValues, type StoredEntry } from './storedValues';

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
  const keysByBucket = new Map<string, string[]>();
  for (const key of await listKeysUnder(getPath(channel))) {
    const name = key.split(':').at(-2) ?? '';
    keysByBucket.set(name, [...(keysByBucket.get(name) ?? []), key]);
  }
  return keysByBucket;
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

/** Replaces whole buckets, except that a report without any product erases no stored one. */
export function writeProductBuckets(channel: Channel, buckets: NamedBucket[]): Promise<void> {
  return updateAccountValues(getPath(channel), async () => {
    const keysByBucket = await listKeysByBucket(channel);
    const isListed = buckets.some(({ asins }) => asins.length > 0);
    const newBuckets = buckets.filter(({ name }) => isListed || !keysByBucket.has(name));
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

/** A bucket with a corrupt or missing part is removed, so that a sync imports it again. */
async function readBucketParts(keys: string[]): Promise<ProductBucket[]> {
  const parts = (await readStoredValues(keys, partSchema)).filter((part) => part !== null);
  if (parts.length === keys.length && parts.every(({ partCount }) => partCount === keys.length))
    return parts;
  await removeStoredValues(keys);
  return [];
}

async function readProductSums(channel: Channel, range: DayRange): Promise<ProductSums> {
  const keysByBucket = await listKeysByBucket(channel);
  const sums: ProductSums = { totalsByAsin: new Map(), ranges: [] };
  // One month at a time bounds the memory that a large seller's rows take.
  for (const names of selectBucketNames(new Set(keysByBucket.keys()), range)) {
    const buckets = await Promise.all(
      names.map((name) => readBucketParts(keysByBucket.get(name) ?? [])),
    );
    for (const parts of buckets) {
      if (parts[0]) sums.ranges.push(parts[0].range);
      for (const part of parts) addProductColumns(sums.totalsByAsin, part);
    }
  }
  return sums;
}

export function getProductSumsQueryOptions(channel: Channel, range: DayRange) {
  return getStoredQueryOptions([...getPath(channel), range.start, range.end], () =>
    readProductSums(channel, range),
  );
}
