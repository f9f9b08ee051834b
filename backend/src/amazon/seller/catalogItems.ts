import { z } from 'zod';
import {
  MAX_ASINS_PER_CALL,
  MAX_TITLE_LENGTH,
  imageUrlSchema,
  type Product,
} from '../../../../core/contracts/products';
import type { MarketplaceId } from '../../../../core/marketplaces';
import { parseResponse } from '../http';
import { callSellerApi, type SellerConnection } from './sellerApi';

export const CATALOG_RATE_LIMIT = { name: 'searchCatalogItems', tokensPerSecond: 2, burst: 2 };

// A thumbnail of 48 points at three pixels per point.
const MIN_IMAGE_PIXELS = 144;

const imageSchema = z.object({
  variant: z.string(),
  link: z.string(),
  width: z.number(),
  height: z.number(),
});

// Only `asin` is guaranteed, and one malformed item must not fail the whole response.
const itemSchema = z.object({
  asin: z.string(),
  summaries: z
    .array(z.object({ marketplaceId: z.string(), itemName: z.string().nullish() }))
    .catch([]),
  images: z.array(z.object({ marketplaceId: z.string(), images: z.array(imageSchema) })).catch([]),
});

const searchResultsSchema = z.object({ items: z.array(itemSchema) });

/** The smallest main image that is sharp as a thumbnail, or else the largest. */
function selectImageUrl(images: z.infer<typeof imageSchema>[]): string | null {
  const candidates = images
    .filter(({ variant, link }) => variant === 'MAIN' && imageUrlSchema.safeParse(link).success)
    .map(({ link, width, height }) => ({ link, pixels: Math.max(width, height) }))
    .sort((first, second) => first.pixels - second.pixels);
  const image = candidates.find(({ pixels }) => pixels >= MIN_IMAGE_PIXELS) ?? candidates.at(-1);
  return image?.link ?? null;
}

/** Returns one product per entry of `asins`, although Amazon omits unknown ones and reorders. */
export async function fetchCatalogProducts(
  connection: SellerConnection,
  marketplaceId: MarketplaceId,
  asins: string[],
): Promise<Product[]> {
  const response = await callSellerApi(connection, {
    operationName: CATALOG_RATE_LIMIT.name,
    path: '/catalog/2022-04-01/items',
    query: {
      identifiers: asins.join(','),
      identifiersType: 'ASIN',
      marketplaceIds: marketplaceId,
      includedData: 'summaries,images',
      // The default is 10.
      pageSize: String(MAX_ASINS_PER_CALL),
    },
  });
  const { items } = parseResponse(response, searchResultsSchema);
  const isInMarketplace = (entry: { marketplaceId: string }) =>
    entry.marketplaceId === marketplaceId;

  return asins.map((asin) => {
    const item = items.find((candidate) => candidate.asin === asin);
    const itemName = item?.summaries.find(isInMarketplace)?.itemName;
    return {
      asin,
      title: itemName?.trim().slice(0, MAX_TITLE_LENGTH) || null,
      imageUrl: selectImageUrl(item?.images.find(isInMarketplace)?.images ?? []),
    };
  });
}
