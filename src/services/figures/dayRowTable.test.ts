import { beforeEach, expect, test } from 'vitest';
import { findMarketplaceByCountry } from '../../../core/marketplaces';
import { installMemoryStorage } from '../../../test/support/memoryStorage';
import { useAccountsStore } from '../../stores/accountsStore';
import { salesTable } from './salesTable';

const channel = {
  sellerId: 'A1',
  today: '2027-01-01',
  marketplace: findMarketplaceByCountry('DE'),
};
const KEY_2026 = 'soldbell:v1:account:A1:sales:A1PA6795UKMFR9:2026';
const buildRow = (count) => [count, count, count];
const readAllRows = async () => (await salesTable.readSeries(channel, 'all')).series.rows;

let storedValues;

beforeEach(async () => {
  storedValues = installMemoryStorage();
  useAccountsStore.setState({ accounts: [{ sellerId: 'A1' }] });
  await salesTable.writeSeries(channel, { start: '2026-12-31', rows: [1, 2].map(buildRow) }, 2000);
});

test('a newer response replaces its days and keeps the earlier ones', async () => {
  await salesTable.writeSeries(channel, { start: '2027-01-01', rows: [buildRow(0)] }, 3000);

  expect(await readAllRows()).toEqual([1, 0].map(buildRow));
});

test('an older response fills only the unknown days', async () => {
  await salesTable.writeSeries(
    channel,
    { start: '2026-12-30', rows: [9, 9, 9].map(buildRow) },
    1000,
  );

  expect(await readAllRows()).toEqual([9, 1, 2].map(buildRow));
});

test.each(['{"start":', 'null', '{"fetchedAtMs":1,"start":"2026-12-31","rows":[[1,1,"1"]]}'])(
  'the corrupt value %s makes its year unknown and keeps the other',
  async (corruptValue) => {
    storedValues.set(KEY_2026, corruptValue);

    expect(await readAllRows()).toEqual([...Array(365).fill(null), buildRow(2)]);
  },
);

test('nothing is written for a disconnected account', async () => {
  useAccountsStore.setState({ accounts: [] });
  storedValues.clear();

  await salesTable.writeSeries(channel, { start: '2027-01-01', rows: [buildRow(5)] }, 3000);

  expect(storedValues.size).toBe(0);
});

test('the history starts after a corrupt first year that Amazon no longer serves', async () => {
  storedValues.set(KEY_2026.replace(/2026$/, '2024'), '{');

  expect(await readAllRows()).toEqual([1, 2].map(buildRow));
});
