import { describe, expect, test } from 'vitest';
import { listAdvertisedChannelKeys, sumAds, summarizeAds } from './adSummary';
import { addDays, getTrailingRange } from './days';
import { findMarketplaceByCountry } from './marketplaces';
import { summarizeSales } from './salesSummary';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';
const DAILY_SALES_MINOR = 1000;

const buildChannel = (key) => ({ key, today: TODAY, marketplace: findMarketplaceByCountry(key) });
const buildRow = (spendMinor, reportAge = 1) => [spendMinor, 400, 2, 10, 100, reportAge];
const buildSeries = (rows, end = TODAY) => ({ start: addDays(end, 1 - rows.length), rows });
const buildSales = (countryCode = 'DE', end = TODAY) => ({
  channel: buildChannel(countryCode),
  series: buildSeries(Array(1000).fill([1, 1, DAILY_SALES_MINOR]), end),
});
const buildAds = (fields, countryCode = 'DE') => ({
  channel: buildChannel(countryCode),
  connection: 'connected',
  hasProfile: true,
  series: null,
  estimates: {},
  ...fields,
});
const sumLastDays = (dayCount, fields) =>
  sumAds(buildAds(fields), buildSales(), getTrailingRange(TODAY, dayCount));

describe('sumAds', () => {
  test.each([
    { reportedMinor: 100, estimateMinor: 250 },
    { reportedMinor: 250, estimateMinor: 100 },
  ])(
    'today is the larger of report $reportedMinor and estimate $estimateMinor, and partial',
    ({ reportedMinor, estimateMinor }) => {
      const total = sumLastDays(1, {
        series: buildSeries([buildRow(reportedMinor, 0)]),
        estimates: { [TODAY]: estimateMinor },
      });

      expect(total).toMatchObject({
        spendMinor: 250,
        netMinor: 750,
        reportedSpendMinor: reportedMinor,
        isPartial: true,
      });
    },
  );

  test('an estimate alone gives no ad orders or ad sales', () => {
    expect(sumLastDays(1, { estimates: { [TODAY]: 250 } })).toMatchObject({
      spendMinor: 250,
      adOrderCount: null,
      adSalesMinor: null,
    });
  });

  test.each([
    { name: 'replaces the estimate', reportedMinor: 1100, spendMinor: 1100, isPartial: false },
    { name: 'stays partial if it is empty', reportedMinor: 0, spendMinor: 1200, isPartial: true },
  ])('a day reported after it ended $name', ({ reportedMinor, spendMinor, isPartial }) => {
    const ads = buildAds({
      series: buildSeries([buildRow(reportedMinor)], YESTERDAY),
      estimates: { [YESTERDAY]: 1200 },
    });

    expect(sumAds(ads, buildSales(), getTrailingRange(YESTERDAY, 1))).toMatchObject({
      spendMinor,
      isPartial,
    });
  });

  test('spend and NET are unknown while earlier days are not imported', () => {
    expect(sumLastDays(7, { series: buildSeries([buildRow(100)]) })).toMatchObject({
      spendMinor: null,
      netMinor: null,
    });
  });

  test('sales older than Amazon’s ads history are left out of NET', () => {
    const total = sumLastDays(1000, { series: buildSeries(Array(730).fill(buildRow(100))) });

    expect(total).toMatchObject({
      netMinor: 730 * 900,
      coveredRange: { start: '2025-01-08', end: TODAY },
    });
  });

  test('sales after the last known ad day are left out of NET', () => {
    const total = sumLastDays(2, { series: buildSeries([buildRow(100)], YESTERDAY) });

    expect(total).toMatchObject({
      netMinor: 900,
      coveredRange: { start: YESTERDAY, end: YESTERDAY },
    });
  });

  test('NET is unknown while a covered day has no sales row', () => {
    const ads = buildAds({ series: buildSeries([buildRow(100), buildRow(100)]) });

    expect(sumAds(ads, buildSales('DE', YESTERDAY), getTrailingRange(TODAY, 2))).toMatchObject({
      spendMinor: 200,
      netMinor: null,
    });
  });

  test('a marketplace without a profile has zero spend', () => {
    expect(sumLastDays(1, { hasProfile: false })).toMatchObject({
      spendMinor: 0,
      netMinor: DAILY_SALES_MINOR,
    });
  });

  test('spend is unknown before ads are connected', () => {
    expect(sumLastDays(1, { connection: 'notConnected', hasProfile: false }).spendMinor).toBeNull();
  });
});

describe('summarizeAds, when France is unknown', () => {
  function summarizeWithGermany(fields) {
    const sales = summarizeSales([buildSales('DE'), buildSales('FR')], { name: 'today' });
    return summarizeAds(sales, [buildAds(fields), buildAds({}, 'FR')]).currencyLines;
  }

  test('has Germany’s spend and no NET', () => {
    expect(summarizeWithGermany({ estimates: { [TODAY]: 250 } })).toEqual([
      { currency: 'EUR', spendMinor: 250, netMinor: null },
    ]);
  });

  test('is not zero merely because Germany has no profile', () => {
    expect(summarizeWithGermany({ hasProfile: false })).toEqual([
      { currency: 'EUR', spendMinor: null, netMinor: null },
    ]);
  });
});

test.each([
  { daysAgo: 89, name: 'today', expected: ['DE'] },
  { daysAgo: 90, name: 'today', expected: [] },
  { daysAgo: 90, name: 'allTime', expected: ['DE'] },
])(
  'spend $daysAgo days ago makes $expected advertised for $name',
  ({ daysAgo, name, expected }) => {
    const ads = buildAds({ series: buildSeries([buildRow(1)], addDays(TODAY, -daysAgo)) });

    expect(listAdvertisedChannelKeys([ads], { name })).toEqual(expected);
  },
);
