import pLimit from 'p-limit';
import type { Channel } from '../../../core/channels';
import { MAX_ASINS_PER_CALL } from '../../../core/contracts/products';
import { callBackend } from '../api/backend';
import { writeCatalogProducts } from '../figures/catalogTable';

// Long enough for a list to mount one screen of rows.
const BATCH_WINDOW_MS = 100;

type Batch = { asins: Set<string>; completion: Promise<void> };

/** By channel key: the batch that still accepts ASINs. */
const openBatches = new Map<string, Batch>();

// Amazon allows two searches a second, so concurrent calls would only wait on the backend.
const runSerially = pLimit(1);

async function sendBatch(channel: Channel, asins: Set<string>): Promise<void> {
  if (openBatches.get(channel.key)?.asins === asins) openBatches.delete(channel.key);
  if (asins.size === 0) return;
  const { products } = await callBackend('describeProducts', {
    sellerId: channel.sellerId,
    marketplaceId: channel.marketplace.id,
    asins: [...asins],
  });
  await writeCatalogProducts(channel, products);
}

function getOpenBatch(channel: Channel): Batch {
  const openBatch = openBatches.get(channel.key);
  if (openBatch && openBatch.asins.size < MAX_ASINS_PER_CALL) return openBatch;

  const asins = new Set<string>();
  const completion = new Promise((resolve) => setTimeout(resolve, BATCH_WINDOW_MS)).then(() =>
    runSerially(sendBatch, channel, asins),
  );
  const batch = { asins, completion };
  openBatches.set(channel.key, batch);
  return batch;
}

/**
 * Fetches and stores a product's title and image URL, in one call with its neighbours. Aborting
 * `signal` before that call starts removes the product from it.
 */
export function syncCatalogProduct(
  channel: Channel,
  asin: string,
  signal: AbortSignal,
): Promise<void> {
  const { asins, completion } = getOpenBatch(channel);
  asins.add(asin);
  signal.addEventListener('abort', () => asins.delete(asin));
  return completion;
}
