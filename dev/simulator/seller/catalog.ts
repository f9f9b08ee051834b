import { Router } from 'express';
import { z } from 'zod';
import type { Simulator } from '../simulator';
import { authorizeSellerRequest, createInvalidInputError, getAccountStore } from './authorization';
import { getProductImageUrl } from './productImages';

const IMAGE_VARIANTS = [
  { variant: 'PT01', size: 500 },
  { variant: 'MAIN', size: 2000 },
  { variant: 'MAIN', size: 500 },
  { variant: 'MAIN', size: 75 },
];

const commaListSchema = z.string().transform((text) => text.split(','));

const searchQuerySchema = z.object({
  identifiers: commaListSchema.pipe(z.array(z.string().min(1)).max(20)),
  identifiersType: z.literal('ASIN'),
  marketplaceIds: z.string(),
  includedData: commaListSchema.default(['summaries']),
  pageSize: z.coerce.number().int().min(1).max(20).default(10),
  pageToken: z.coerce.number().int().nonnegative().default(0),
});

export function createCatalogApi(simulator: Simulator): Router {
  const listImages = (asin: string) =>
    IMAGE_VARIANTS.map(({ variant, size }) => ({
      variant,
      link: getProductImageUrl(simulator, asin, variant, size),
      height: size,
      width: size,
    }));

  return Router().get('/catalog/2022-04-01/items', (request, response) => {
    const account = authorizeSellerRequest(simulator, request, 'searchCatalogItems');
    const query = searchQuerySchema.safeParse(request.query);
    if (!query.success) throw createInvalidInputError(z.prettifyError(query.error));
    const { identifiers, marketplaceIds, includedData, pageSize, pageToken } = query.data;
    const marketplaceId = getAccountStore(account, marketplaceIds).id;

    // Amazon omits unknown ASINs and does not keep the order of the request.
    const products = [...new Set(identifiers)]
      .flatMap((asin) => simulator.ledger.products.get(asin) ?? [])
      .reverse();
    const endIndex = pageToken + pageSize;
    response.json({
      numberOfResults: products.length,
      pagination: endIndex < products.length ? { nextToken: String(endIndex) } : undefined,
      items: products.slice(pageToken, endIndex).map(({ asin, title }) => ({
        asin,
        summaries: includedData.includes('summaries')
          ? [{ marketplaceId, itemName: title }]
          : undefined,
        images: includedData.includes('images')
          ? [{ marketplaceId, images: listImages(asin) }]
          : undefined,
      })),
    });
  });
}
