import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { LosslessNumber, stringify } from 'lossless-json';
import { describe, expect, test } from 'vitest';
import { sumCampaignReport } from './sumCampaignReport';
import { sumProductReport } from './sumProductReport';

const DAY = '2027-01-06';

const buildRow = (cost, fields = {}) => ({
  'date.value': DAY,
  'campaign.id': '11',
  'campaign.country': 'GB',
  'adProduct.value': 'Sponsored Products',
  'budgetCurrency.value': 'GBP',
  'metric.totalCost': cost && new LosslessNumber(cost),
  ...fields,
});

function buildReport(rows, range = { start: DAY, end: DAY }) {
  const bytes = Buffer.isBuffer(rows) ? rows : gzipSync(stringify(rows));
  return {
    partUrls: [`data:application/gzip;base64,${bytes.toString('base64')}`],
    range,
    marketplaces: [{ marketplaceId: 'A1F83G8C2ARO7P', requestDay: '2027-01-07' }],
  };
}

describe('sumCampaignReport', () => {
  const sumDay = async (rows) => (await sumCampaignReport(buildReport(rows)))[0].rows[0];
  const sumSpend = async (rows) => (await sumDay(rows))[0];

  test('adds rows that repeat the same dimensions', async () => {
    const metrics = {
      'metric.sales': 4.35,
      'metric.purchases': 1,
      'metric.clicks': 3,
      'metric.impressions': 50,
    };

    expect(await sumDay([buildRow('1.10', metrics), buildRow('0.70', metrics)])).toEqual([
      180, 870, 2, 6, 100, 1,
    ]);
  });

  test('counts two campaigns whose numeric ids are equal as doubles', async () => {
    const rows = [
      buildRow('1', { 'campaign.id': 144115188075855873n }),
      buildRow('2', { 'campaign.id': 144115188075855874n }),
    ];

    expect(await sumSpend(rows)).toBe(300);
  });

  test('adds fractions of a penny exactly and rounds once', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.bigInt({ min: 0n, max: 10n ** 15n })), async (thousandths) => {
        const rows = thousandths.map((value) =>
          buildRow(`${value / 1000n}.${String(value % 1000n).padStart(3, '0')}`),
        );
        const total = thousandths.reduce((sum, value) => sum + value, 0n);

        expect(await sumSpend(rows)).toBe(Number((total + 5n) / 10n));
      }),
    );
  });

  test('accepts UK for GB, the enum for the label, and an exponent', async () => {
    const row = buildRow('1.5E1', {
      'campaign.country': 'UK',
      'adProduct.value': 'SPONSORED_BRANDS',
    });

    expect(await sumSpend([row])).toBe(1500);
  });

  test.each([
    { 'campaign.country': 'ZZ' },
    { 'campaign.country': 'US', 'budgetCurrency.value': 'USD' },
    { 'adProduct.value': 'Amazon DSP' },
  ])('leaves out a row with %o', async (fields) => {
    expect(await sumSpend([buildRow('1'), buildRow('9', fields)])).toBe(100);
  });

  test('leaves a day with a null cost partial', async () => {
    expect(await sumDay([buildRow('1'), buildRow(null)])).toEqual([100, 0, 0, 0, 0, 0]);
  });

  test.each(
    Object.entries({
      'another currency': [buildRow('1', { 'budgetCurrency.value': 'USD' })],
      'a cost that is no number': [buildRow(null, { 'metric.totalCost': '1,50' })],
      'no date': [buildRow('1', { 'date.value': undefined })],
      'an object for its array': { rows: [] },
      'truncated JSON': gzipSync(stringify([buildRow('1')]).slice(0, -1)),
      'truncated gzip data': gzipSync(stringify([buildRow('1')])).subarray(0, -12),
    }),
  )('refuses a file with %s', async (_name, rows) => {
    await expect(sumDay(rows)).rejects.toMatchObject({ code: 'unexpected_response' });
  });
});

describe('sumProductReport', () => {
  const buildProductRow = (asin, fields) =>
    buildRow('1', { 'advertisedProduct.id': asin, ...fields });

  test('adds a product across campaigns, and leaves out spend without a product', async () => {
    const rows = [
      buildProductRow('B1'),
      buildProductRow('B1', { 'campaign.id': '12' }),
      buildProductRow(null),
    ];

    const { buckets } = await sumProductReport(buildReport(rows), { maxRowCount: 10 });

    expect(buckets).toMatchObject([{ name: DAY, asins: ['B1'], spendMinor: [200] }]);
  });

  test('keeps the same month of two years apart', async () => {
    const rows = [2025, 2026].map((year) =>
      buildProductRow('B1', { 'date.value': undefined, 'year.value': year, 'month.value': 3 }),
    );
    const report = buildReport(rows, { start: '2025-03-10', end: '2026-03-31' });

    const { buckets } = await sumProductReport(report, { isMonthly: true, maxRowCount: 10 });

    expect(buckets.filter(({ asins }) => asins.length > 0)).toMatchObject([
      { range: { start: '2025-03-10', end: '2025-03-31' }, spendMinor: [100] },
      { range: { start: '2026-03-01', end: '2026-03-31' }, spendMinor: [100] },
    ]);
  });

  test('leaves the oldest whole days to a further call when a reply would be too large', async () => {
    const rows = ['B1', 'B2'].flatMap((asin) =>
      ['2027-01-05', DAY, '2027-01-04'].map((day) => buildProductRow(asin, { 'date.value': day })),
    );

    const reply = await sumProductReport(buildReport(rows, { start: '2027-01-04', end: DAY }), {
      maxRowCount: 5,
    });

    expect(reply).toMatchObject({
      buckets: [
        { name: '2027-01-05', asins: ['B1', 'B2'] },
        { name: DAY, asins: ['B1', 'B2'] },
      ],
      remainingEnd: '2027-01-04',
    });
  });
});
