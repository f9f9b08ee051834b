import { expect, test } from 'vitest';
import { findMarketplaceByCountry } from '../../../../../core/marketplaces';
import { createReportFile, formatFlatFile } from '../../../../../test/support/reportFiles';
import { readAllOrders } from './allOrdersReport';

const [DE, FR] = ['DE', 'FR'].map(findMarketplaceByCountry);
const HEADER = [
  'purchase-date',
  'sales-channel',
  'asin',
  'quantity',
  'order-status',
  'item-status',
  'is-replacement-order',
];
const TIME = '2026-12-03T09:15:00+00:00';

async function readDays(rows) {
  const file = createReportFile(formatFlatFile([HEADER, ...rows]));
  return (await readAllOrders(file, [DE, FR], { start: '2026-12-01', end: '2026-12-29' })).days;
}

test('units are split by sales channel, without the Non-Amazon ones', async () => {
  const days = await readDays([
    [TIME, 'Amazon.de', 'B1', 2],
    [TIME, 'amazon.FR', 'B1', 3],
    [TIME, 'Non-Amazon', 'B1', 4],
  ]);

  expect(days).toEqual([
    { marketplaceId: DE.id, day: '2026-12-03', products: [['B1', 2]] },
    { marketplaceId: FR.id, day: '2026-12-03', products: [['B1', 3]] },
  ]);
});

test('cancelled orders, cancelled items and replacements are not sales', async () => {
  const days = await readDays([
    [TIME, 'Amazon.de', 'B1', '', 'Cancelled', ''],
    [TIME, 'Amazon.de', 'B1', 2, 'Shipped', 'Cancelled'],
    [TIME, 'Amazon.de', 'B1', 4, 'Shipped', 'Shipped', 'true'],
    [TIME, 'Amazon.de', 'B1', 8, 'Pending', 'Unshipped', 'false'],
  ]);

  expect(days).toMatchObject([{ products: [['B1', 8]] }]);
});

test('only rows whose local day is in the range count', async () => {
  const days = await readDays([
    ['2026-11-30T22:59:59+00:00', 'Amazon.de', 'B1', 1],
    ['2026-11-30T23:00:00+00:00', 'Amazon.de', 'B1', 2],
    ['2026-12-29T23:00:00+00:00', 'Amazon.de', 'B1', 4],
  ]);

  expect(days).toMatchObject([{ day: '2026-12-01', products: [['B1', 2]] }]);
});
