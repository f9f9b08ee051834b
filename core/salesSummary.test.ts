import { expect, test } from 'vitest';
import { addDays } from './days';
import { findMarketplaceByCountry } from './marketplaces';
import { summarizeSales } from './salesSummary';

const TODAY = '2027-01-07';
const ZERO_ROW = [0, 0, 0];

/** 100 days of zeros, then `todayRow`. */
function buildSales(countryCode, todayRow) {
  return {
    channel: { key: countryCode, today: TODAY, marketplace: findMarketplaceByCountry(countryCode) },
    series: { start: addDays(TODAY, -100), rows: [...Array(100).fill(ZERO_ROW), todayRow] },
  };
}

const summarizeToday = (channelSales, advertisedKeys) =>
  summarizeSales(channelSales, { name: 'today' }, advertisedKeys);

test('sales are added only within one currency, in the order of the marketplaces', () => {
  const summary = summarizeToday([
    buildSales('DE', [1, 1, 1000]),
    buildSales('GB', [2, 2, 500]),
    buildSales('FR', [3, 4, 250]),
  ]);

  expect(summary).toMatchObject({
    orderCount: 6,
    currencyLines: [
      { currency: 'EUR', salesMinor: 1250 },
      { currency: 'GBP', salesMinor: 500 },
    ],
  });
});

test('a day that was never fetched is unknown, not zero', () => {
  expect(summarizeToday([buildSales('DE', null)])).toMatchObject({
    orderCount: null,
    currencyLines: [{ currency: 'EUR', salesMinor: null }],
  });
});

test.each([
  [89, ['EUR', 'GBP']],
  [90, ['EUR']],
])('a marketplace whose last sale was %i days ago gives the lines %j', (daysAgo, expected) => {
  const britain = buildSales('GB', ZERO_ROW);
  britain.series.rows[100 - daysAgo] = [1, 1, 100];

  const { currencyLines } = summarizeToday([buildSales('DE', [1, 1, 1000]), britain]);

  expect(currencyLines.map(({ currency }) => currency)).toEqual(expected);
});

test('ad spend alone keeps a marketplace’s line', () => {
  const { currencyLines } = summarizeToday(
    [buildSales('DE', [1, 1, 1000]), buildSales('GB', ZERO_ROW)],
    ['GB'],
  );

  expect(currencyLines).toContainEqual({ currency: 'GBP', salesMinor: 0 });
});

test('a seller with no activity sees zero in the home currency', () => {
  expect(
    summarizeToday([buildSales('GB', ZERO_ROW), buildSales('DE', ZERO_ROW)]).currencyLines,
  ).toEqual([{ currency: 'GBP', salesMinor: 0 }]);
});
