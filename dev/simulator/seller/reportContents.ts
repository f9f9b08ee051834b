import Big from 'big.js';
import { encode } from 'iconv-lite';
import { DateTime } from 'luxon';
import type { Ledger } from '../ledger';
import type { Account, Order } from '../scenario';
import { getStore, type Store } from '../stores';
import { DAY_MS, HOUR_MS } from '../time';
import { ALL_ORDERS_COLUMNS, FBA_RETURNS_COLUMNS, MERCHANT_RETURNS_COLUMNS } from './reportColumns';
import type { ReportFile } from './reportState';

export type ReportQuery = {
  ledger: Ledger;
  account: Account;
  stores: Store[];
  startMs: number;
  endMs: number;
};

type ReportDefinition = {
  /** Returns null where Amazon cancels the report for lack of data. */
  buildFile: (query: ReportQuery) => ReportFile | null;
  isGzipped: boolean;
  /** A report requested sooner than this after the last one is cancelled. */
  minIntervalMs?: number;
};

type FlatRow = Record<string, string | number | undefined>;

const formatUtcTime = (timeMs: number) => `${new Date(timeMs).toISOString().slice(0, 19)}+00:00`;

/** Tab-separated, with unescaped quotes. Japan's files are Shift JIS whatever the report. */
function buildFlatFile(
  { stores }: ReportQuery,
  { columns, charset }: { columns: string[]; charset: string },
  rows: FlatRow[],
): ReportFile {
  const formatRow = (row: FlatRow) =>
    columns.map((column) => String(row[column] ?? '').replace(/[\t\r\n]/g, ' '));
  const text = [columns, ...rows.map(formatRow)].map((fields) => fields.join('\t')).join('\r\n');
  const fileCharset = stores[0]?.countryCode === 'JP' ? 'Windows-31J' : charset;
  return { contentType: `text/plain;charset=${fileCharset}`, body: encode(text, fileCharset) };
}

/** Amazon answers an over-long range with a finished report that holds one line of prose. */
function buildRangeRefusal({ startMs, endMs }: ReportQuery, maxDayCount: number) {
  if (endMs - startMs <= maxDayCount * DAY_MS) return null;
  const text = `Date range exceeded. Report can be requested only upto ${maxDayCount} days`;
  return { contentType: 'text/plain', body: Buffer.from(text) };
}

function listReturns({ ledger, account, startMs, endMs }: ReportQuery, by: Order['fulfilledBy']) {
  return [...ledger.returns.values()].flatMap(({ orderId, at, quantity }) => {
    const order = ledger.orders.get(orderId);
    const atMs = Date.parse(at);
    if (order?.sellerId !== account.sellerId || order.fulfilledBy !== by) return [];
    return atMs >= startMs && atMs <= endMs ? { order, atMs, quantity } : [];
  });
}

function buildOrderRow(ledger: Ledger, order: Order): FlatRow {
  const store = getStore(order.marketplace);
  const isCancelled = order.status === 'CANCELLED';
  const status = order.status.charAt(0) + order.status.slice(1).toLowerCase();
  return {
    'amazon-order-id': order.id,
    'purchase-date': formatUtcTime(order.createdAtMs),
    'last-updated-date': formatUtcTime(order.updatedAtMs),
    'order-status': status,
    'fulfillment-channel': order.fulfilledBy === 'AMAZON' ? 'Amazon' : 'Merchant',
    'sales-channel': order.kind === 'multiChannel' ? 'Non-Amazon' : store.salesChannel,
    'ship-service-level': 'Standard',
    'product-name': ledger.products.get(order.asin)?.title,
    sku: `SKU-${order.asin}`,
    asin: order.asin,
    'item-status': status,
    quantity: isCancelled ? 0 : order.quantity,
    currency: isCancelled ? '' : store.currency,
    'item-price': isCancelled ? '' : new Big(order.unitPrice).times(order.quantity).toString(),
    'ship-city': 'Buyerville',
    'ship-postal-code': '12345',
    'ship-country': store.countryCode,
    'is-business-order': 'false',
    'is-replacement-order': String(order.kind === 'replacement'),
  };
}

/** Ignores the requested marketplaces. */
function buildAllOrders(query: ReportQuery): ReportFile {
  const { ledger, account, startMs, endMs } = query;
  const rows = ledger
    .listOrders(account.sellerId, endMs)
    .filter((order) => order.createdAtMs >= startMs)
    .map((order) => buildOrderRow(ledger, order));
  const format = { columns: ALL_ORDERS_COLUMNS, charset: 'UTF-8' };
  return buildRangeRefusal(query, 30) ?? buildFlatFile(query, format, rows);
}

/** Ignores the requested marketplaces, and has one row for each unit. */
function buildFbaReturns(query: ReportQuery): ReportFile {
  const rows = listReturns(query, 'AMAZON').flatMap(({ order, atMs, quantity }) =>
    Array.from({ length: quantity }, (_, unitIndex) => ({
      'return-date': formatUtcTime(atMs),
      'order-id': order.id,
      sku: `SKU-${order.asin}`,
      asin: order.asin,
      fnsku: order.asin,
      'product-name': query.ledger.products.get(order.asin)?.title,
      quantity: 1,
      'fulfillment-center-id': 'XYZ1',
      'detailed-disposition': 'SELLABLE',
      reason: 'UNWANTED_ITEM',
      status: 'Unit returned to inventory',
      'license-plate-number': `LPN${order.id.replaceAll('-', '')}${unitIndex}`,
      'customer-comments': '"Smaller than I expected',
    })),
  );
  return buildFlatFile(query, { columns: FBA_RETURNS_COLUMNS, charset: 'Cp1252' }, rows);
}

/** Covers only the first of the requested marketplaces. */
function buildMerchantReturns(query: ReportQuery): ReportFile | null {
  const [store] = query.stores;
  const formatDay = (timeMs: number) =>
    DateTime.fromMillis(timeMs, { zone: store?.timeZone, locale: 'en-US' }).toFormat('dd-MMM-yyyy');
  const rows = listReturns(query, 'MERCHANT')
    .filter(({ order }) => order.marketplace === store?.countryCode)
    .map(({ order, atMs, quantity }) => ({
      'Order ID': order.id,
      'Order date': formatDay(order.createdAtMs),
      'Return request date': formatDay(atMs),
      'Return request status': 'Approved',
      'Amazon RMA ID': `D${order.id.slice(-7)}RRMA`,
      'Currency code': store?.currency,
      ASIN: order.asin,
      'Merchant SKU': `SKU-${order.asin}`,
      'Item Name': query.ledger.products.get(order.asin)?.title,
      'Return quantity': quantity,
      'Return Reason': 'CR-UNWANTED_ITEM',
      'Order quantity': order.quantity,
    }));
  const format = { columns: MERCHANT_RETURNS_COLUMNS, charset: 'utf8' };
  const file = rows.length > 0 ? buildFlatFile(query, format, rows) : null;
  return buildRangeRefusal(query, 60) ?? file;
}

function buildPerformance({ ledger, account, stores }: ReportQuery): ReportFile {
  const entries = stores.map(({ id, countryCode }) => ({
    marketplaceId: id,
    ...(ledger.health.get(`${account.sellerId}:${countryCode}`) ?? {
      score: 200,
      status: 'NORMAL',
    }),
  }));
  const report = {
    accountStatuses: entries.map(({ marketplaceId, status }) => ({ marketplaceId, status })),
    performanceMetrics: entries.map(({ marketplaceId, score }) => ({
      marketplaceId,
      accountHealthRating:
        score === null ? {} : { ahrStatus: score < 200 ? 'WARNED' : 'GREAT', ahrScore: score },
      warningStates: [],
    })),
  };
  return { contentType: 'application/json', body: Buffer.from(JSON.stringify(report)) };
}

export const REPORT_TYPES = new Map<string, ReportDefinition>([
  ['GET_V2_SELLER_PERFORMANCE_REPORT', { buildFile: buildPerformance, isGzipped: true }],
  [
    'GET_FLAT_FILE_ALL_ORDERS_DATA_BY_ORDER_DATE_GENERAL',
    { buildFile: buildAllOrders, isGzipped: true },
  ],
  [
    'GET_FBA_FULFILLMENT_CUSTOMER_RETURNS_DATA',
    { buildFile: buildFbaReturns, isGzipped: true, minIntervalMs: 4 * HOUR_MS },
  ],
  [
    'GET_FLAT_FILE_RETURNS_DATA_BY_RETURN_DATE',
    { buildFile: buildMerchantReturns, isGzipped: false },
  ],
]);
