import { useQuery } from '@tanstack/react-query';
import type { Channel } from '../../core/channels';
import { catalogAsinSchema, type Product } from '../../core/contracts/products';
import { getDayDifference } from '../../core/days';
import { MINUTE_MS } from '../../core/time';
import { getCatalogShardQueryOptions } from '../services/figures/catalogTable';
import { SYNC_KEY } from '../services/queryClient';
import { syncCatalogProduct } from '../services/sync/syncCatalogProduct';

const MAX_AGE_DAYS = 7;

/** The stored title and image URL. With `canFetch`, a missing or old entry is fetched. */
export function useCatalogProduct(
  channel: Channel,
  asin: string,
  canFetch: boolean,
): Product | undefined {
  const { data: product, isPending } = useQuery({
    ...getCatalogShardQueryOptions(channel, asin),
    select: (shard) => shard.find((candidate) => candidate.asin === asin),
  });
  const isFresh = product && getDayDifference(product.fetchedOn, channel.today) < MAX_AGE_DAYS;

  // React Query aborts `signal` when the row scrolls out of the list.
  useQuery({
    queryKey: [SYNC_KEY, 'catalog', channel.sellerId, channel.marketplace.id, asin],
    queryFn: ({ signal }) => syncCatalogProduct(channel, asin, signal).then(() => null),
    enabled: canFetch && !isPending && !isFresh && catalogAsinSchema.safeParse(asin).success,
    // Only repeats a failure, since a stored product disables the query.
    refetchInterval: MINUTE_MS,
    gcTime: 0,
    notifyOnChangeProps: [],
  });
  return product;
}
