import { z } from 'zod';
import { ERROR_CODES } from '../errors';
import { MARKETPLACES } from '../marketplaces';
import { CURRENCIES } from '../money';

/** Seller ids become Firestore document ids and storage keys, hence the restricted alphabet. */
export const sellerIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);
export const marketplaceIdSchema = z.enum(MARKETPLACES.map(({ id }) => id));
export const marketplaceIdsSchema = z.array(marketplaceIdSchema).min(1).max(MARKETPLACES.length);
export const currencySchema = z.enum(CURRENCIES);
export const errorCodeSchema = z.enum(ERROR_CODES);
export const countSchema = z.int().nonnegative();
export const daySchema = z.iso.date();
export const dayRangeSchema = z
  .object({ start: daySchema, end: daySchema })
  .refine(({ start, end }) => start <= end, 'start must not be after end');

export const emptySchema = z.object({});
export const accountRequestSchema = z.object({ sellerId: sellerIdSchema });
