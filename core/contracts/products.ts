import { z } from 'zod';
import { accountRequestSchema, marketplaceIdSchema } from './primitives';

/** Amazon's limit for one catalogue search. */
export const MAX_ASINS_PER_CALL = 20;
export const MAX_TITLE_LENGTH = 250;

/** Looser than Amazon's ten characters, but without the comma that separates identifiers. */
export const catalogAsinSchema = z.string().regex(/^[\w-]{1,32}$/);
export const imageUrlSchema = z.url({ protocol: /^https?$/ }).max(300);

export const productSchema = z.object({
  asin: catalogAsinSchema,
  title: z.string().max(MAX_TITLE_LENGTH).nullable(),
  imageUrl: imageUrlSchema.nullable(),
});
export type Product = z.infer<typeof productSchema>;

export const productsOperations = {
  /** Returns one product per ASIN, with nulls for what the catalogue does not have. */
  describeProducts: {
    request: accountRequestSchema.extend({
      marketplaceId: marketplaceIdSchema,
      asins: z.array(catalogAsinSchema).min(1).max(MAX_ASINS_PER_CALL),
    }),
    response: z.object({ products: z.array(productSchema) }),
  },
};
