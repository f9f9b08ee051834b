import { expect, test } from 'vitest';
import { findMarketplaceByCountry } from '../../../../../core/marketplaces';
import { createReportFile, formatFlatFile } from '../../../../../test/support/reportFiles';
import { readFbaReturns, readMerchantReturns } from './returnsReports';

const FBA_HEADER = ['return-date', 'order-id', 'license-plate-number', 'asin', 'quantity'];
const MERCHANT_HEADER = [
  'Return request date',
  'Order ID',
  'Amazon RMA ID',
  'ASIN',
  'Return quantity',
];

async function countUnits(readReport, rows) {
  const { days } = await readReport(
    createReportFile(formatFlatFile(rows)),
    findMarketplaceByCountry('GB'),
    { start: '2026-12-01', end: '2026-12-31' },
  );
  return days.flatMap(({ products }) => products).reduce((sum, [, count]) => sum + count, 0);
}

test('an FBA plate that appears with two dates is one unit', async () => {
  const rows = [
    ['2026-12-01T09:00:00+00:00', '111-2', 'LPN1', 'B1', 1],
    ['2026-12-03T09:00:00+00:00', '111-2', 'LPN1', 'B1', 1],
  ];

  expect(await countUnits(readFbaReturns, [FBA_HEADER, ...rows])).toBe(1);
});

test('identical FBA rows without a plate are separate units', async () => {
  const row = ['2026-12-01T09:00:00+00:00', '111-2', '', 'B1', 1];

  expect(await countUnits(readFbaReturns, [FBA_HEADER, row, row])).toBe(2);
});

test('seller-fulfilled returns are identified by order, RMA and ASIN', async () => {
  const rows = [
    ['03-Dec-2026', '111-2', 'RMA1', 'B1', 1],
    ['04-Dec-2026', '111-2', 'RMA1', 'B1', 1],
    ['03-Dec-2026', '111-2', 'RMA2', 'B1', 2],
    ['03-Dec-2026', '111-2', 'RMA1', 'B2', 4],
  ];

  expect(await countUnits(readMerchantReturns, [MERCHANT_HEADER, ...rows])).toBe(7);
});
