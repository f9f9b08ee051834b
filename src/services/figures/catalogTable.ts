import { z } from 'zod';
import type { Channel } from '../../../core/channels';
import { daySchema } from '../../../core/contracts/primitives';
import { productSchema, type Product } from '../../../core/contracts/products';
import { groupBy } from '../../../core/lists';
import {
  getStorageKey,
  getStoredQueryOptions,
  updateAccountValues,
  type StoragePath,
} from './accountStorage';
import { readStoredValue } from './storedValues';

// A key per product would slow every listing of keys, and one value would outgrow the size limit.
const SHARD_COUNT = 64;
const MAX_PRODUCTS_PER_SHARD = 200;

// The URL was validated on arrival, and parsing hundreds of them again would slow scrolling.
const shardSchema = z.array(
  productSchema.extend({ imageUrl: z.string().nullable(), fetchedOn: daySchema }),
);

function getShardIndex(asin: string): number {
  const hash = [...asin].reduce((sum, character) => (sum * 37 + character.charCodeAt(0)) >>> 0, 0);
  return hash % SHARD_COUNT;
}

function getShardPath(channel: Channel, shardIndex: number): StoragePath {
  return [channel.sellerId, 'catalog', channel.marketplace.id, String(shardIndex)];
}

async function readShard(path: StoragePath) {
  return (await readStoredValue(getStorageKey(path), shardSchema)) ?? [];
}

/** Reads the shard that holds `asin`, if it is stored. */
export function getCatalogShardQueryOptions(channel: Channel, asin: string) {
  const path = getShardPath(channel, getShardIndex(asin));
  return getStoredQueryOptions(path, () => readShard(path));
}

/** A full shard drops the products that were fetched longest ago. */
function writeShard(channel: Channel, shardIndex: number, products: Product[]): Promise<void> {
  const path = getShardPath(channel, shardIndex);
  return updateAccountValues(path, async () => {
    const fetched = products.map((product) => ({ ...product, fetchedOn: channel.today }));
    const retained = (await readShard(path)).filter(
      (stored) => !products.some(({ asin }) => asin === stored.asin),
    );
    return [[getStorageKey(path), [...fetched, ...retained].slice(0, MAX_PRODUCTS_PER_SHARD)]];
  });
}

export async function writeCatalogProducts(channel: Channel, products: Product[]): Promise<void> {
  const productsByShard = groupBy(products, ({ asin }) => getShardIndex(asin));
  await Promise.all(
    [...productsByShard].map(([shardIndex, shardProducts]) =>
      writeShard(channel, shardIndex, shardProducts),
    ),
  );
}
