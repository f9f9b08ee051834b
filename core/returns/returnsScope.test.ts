import { expect, test } from 'vitest';
import { createChannelSales } from '../../test/support/channelSales';
import { mergeProductReturns, summarizeReturns } from './returnRates';
import { resolveReturnsScope } from './returnsScope';

function createAccountSales(sellerId, countryCode, today) {
  const sales = createChannelSales(countryCode, { today, start: '2027-01-01' });
  return { ...sales, channel: { ...sales.channel, sellerId } };
}

const ALL_SALES = [
  createAccountSales('A1US', 'US', '2027-01-07'),
  createAccountSales('A2JP', 'JP', '2027-01-08'),
];

const resolveTodayScope = (sellerId) =>
  resolveReturnsScope({ sellerId }, ALL_SALES, { name: 'today' });

/** A source that `unitCounts` lacks has no report yet. */
function listTodayProducts(sellerId, unitCounts) {
  const scope = resolveTodayScope(sellerId);
  const entries = scope.series
    .filter(({ source }) => source in unitCounts)
    .map(({ key, source }) => [
      key,
      [{ ...scope.range, requestedAtMs: 1, products: [['B1', unitCounts[source]]] }],
    ]);
  return summarizeReturns(scope, new Map(entries)).products;
}

const US_PRODUCTS = listTodayProducts('A1US', { orders: 10, fbaReturns: 4, merchantReturns: 1 });

test('each account’s scope has its own channels and its own today', () => {
  expect(resolveTodayScope('A2JP')).toMatchObject({
    channels: [{ sellerId: 'A2JP' }],
    range: { start: '2027-01-08', end: '2027-01-08' },
  });
});

test('a product of two accounts sums their units', () => {
  const japanProducts = listTodayProducts('A2JP', {
    orders: 90,
    fbaReturns: 2,
    merchantReturns: 0,
  });

  expect(mergeProductReturns([...US_PRODUCTS, ...japanProducts])).toMatchObject([
    { asin: 'B1', unitsReturned: 7, unitsSold: 100 },
  ]);
});

test('an account that lacks a returns report does not dilute the other’s rate', () => {
  const japanProducts = listTodayProducts('A2JP', { orders: 90, merchantReturns: 0 });

  expect(mergeProductReturns([...US_PRODUCTS, ...japanProducts])).toMatchObject([
    { asin: 'B1', unitsReturned: 5, unitsSold: 10 },
  ]);
});
