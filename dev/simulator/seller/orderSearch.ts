import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import { Router, type Request } from 'express';
import { z } from 'zod';
import type { Account, Order } from '../scenario';
import { defineScenarioState, type Simulator } from '../simulator';
import { getStore } from '../stores';
import { DAY_MS, MINUTE_MS } from '../time';
import { authorizeSellerRequest, createInvalidInputError, getAccountStore } from './authorization';

const VISIBILITY_DELAY_MS = 2 * MINUTE_MS;
const PAGE_TOKEN_LIFETIME_MS = DAY_MS;

const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse).optional();
const listSchema = z.string().transform((text) => text.split(','));

// Strict, so that a filter or data set that is not simulated fails instead of being ignored.
const querySchema = z.strictObject({
  createdAfter: timeSchema,
  createdBefore: timeSchema,
  lastUpdatedAfter: timeSchema,
  lastUpdatedBefore: timeSchema,
  marketplaceIds: listSchema.optional(),
  includedData: listSchema.pipe(z.array(z.enum(['FULFILLMENT', 'PROCEEDS']))).default([]),
  maxResultsPerPage: z.coerce.number().int().min(1).max(100).default(100),
  paginationToken: z.string().optional(),
});
type Filters = Omit<z.output<typeof querySchema>, 'paginationToken'>;

/** The result is fixed at the first page. `key` holds what later pages must repeat. */
type Search = { key: string; remainingOrders: Order[]; endMs: number };

const getSearchesByToken = defineScenarioState(
  () => new Map<string, Search & { expiresAtMs: number }>(),
);

function parseQuery(query: Request['query']) {
  const { data, error } = querySchema.safeParse(query);
  if (error) throw createInvalidInputError(z.prettifyError(error));
  return data;
}

function findOrders(simulator: Simulator, account: Account, filters: Filters) {
  const isByCreation = (filters.createdAfter ?? filters.createdBefore) !== undefined;
  const isByUpdate = (filters.lastUpdatedAfter ?? filters.lastUpdatedBefore) !== undefined;
  const startMs = filters.createdAfter ?? filters.lastUpdatedAfter;
  if (startMs === undefined || isByCreation === isByUpdate)
    throw createInvalidInputError('Exactly one of createdAfter and lastUpdatedAfter is required');

  const visibleUntilMs = simulator.getNowMs() - VISIBILITY_DELAY_MS;
  const endMs = filters.createdBefore ?? filters.lastUpdatedBefore ?? visibleUntilMs;
  if (endMs > visibleUntilMs || endMs < startMs)
    throw createInvalidInputError('The range must end after its start and two minutes or more ago');

  const countryCodes =
    filters.marketplaceIds?.map((id) => getAccountStore(account, id).countryCode) ??
    account.marketplaces;
  const remainingOrders = simulator.ledger.listOrders(account.sellerId, endMs).filter((order) => {
    const timeMs = isByCreation ? order.createdAtMs : order.updatedAtMs;
    return timeMs >= startMs && timeMs <= endMs && countryCodes.includes(order.marketplace);
  });
  return { remainingOrders, endMs };
}

function resumeSearch(simulator: Simulator, paginationToken: string, key: string): Search {
  const search = getSearchesByToken(simulator).get(paginationToken);
  if (search?.key !== key || search.expiresAtMs <= simulator.getNowMs())
    throw createInvalidInputError('paginationToken is unknown, expired or for other filters');
  return search;
}

function formatOrder(simulator: Simulator, order: Order, { includedData }: Filters) {
  const { id: marketplaceId, currency: currencyCode } = getStore(order.marketplace);
  const hasPrice = order.status !== 'PENDING';
  const total = Big(order.unitPrice).times(order.quantity).toString();
  return {
    orderId: order.id,
    createdTime: new Date(order.createdAtMs).toISOString(),
    lastUpdatedTime: new Date(order.updatedAtMs).toISOString(),
    salesChannel: {
      channelName: order.kind === 'multiChannel' ? 'NON_AMAZON' : 'AMAZON',
      marketplaceId,
    },
    ...(order.kind === 'replacement' && {
      associatedOrders: [{ orderId: `${order.id}-0`, associationType: 'REPLACEMENT_ORIGINAL_ID' }],
    }),
    ...(includedData.includes('FULFILLMENT') && {
      fulfillment: { fulfillmentStatus: order.status, fulfilledBy: order.fulfilledBy },
    }),
    ...(includedData.includes('PROCEEDS') &&
      hasPrice && { proceeds: { grandTotal: { amount: total, currencyCode } } }),
    orderItems: [
      {
        orderItemId: '1',
        quantityOrdered: order.quantity,
        product: {
          asin: order.asin,
          title: simulator.ledger.products.get(order.asin)?.title,
          ...(hasPrice && { price: { unitPrice: { amount: order.unitPrice, currencyCode } } }),
        },
      },
    ],
  };
}

export function createOrderSearchApi(simulator: Simulator): Router {
  return Router().get('/orders/2026-01-01/orders', (request, response) => {
    const account = authorizeSellerRequest(simulator, request, 'searchOrders');
    const { paginationToken, ...filters } = parseQuery(request.query);
    const key = JSON.stringify([account.sellerId, filters]);
    const { remainingOrders, endMs } = paginationToken
      ? resumeSearch(simulator, paginationToken, key)
      : findOrders(simulator, account, filters);

    const laterOrders = remainingOrders.slice(filters.maxResultsPerPage);
    const nextToken = laterOrders.length > 0 && randomUUID();
    if (nextToken) {
      const expiresAtMs = simulator.getNowMs() + PAGE_TOKEN_LIFETIME_MS;
      getSearchesByToken(simulator).set(nextToken, {
        key,
        remainingOrders: laterOrders,
        endMs,
        expiresAtMs,
      });
    }
    const endName = filters.createdAfter === undefined ? 'lastUpdatedBefore' : 'createdBefore';
    response.json({
      orders: remainingOrders
        .slice(0, filters.maxResultsPerPage)
        .map((order) => formatOrder(simulator, order, filters)),
      ...(nextToken && { pagination: { nextToken } }),
      [endName]: new Date(endMs).toISOString(),
    });
  });
}
