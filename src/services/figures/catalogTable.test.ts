import { beforeEach, expect, test } from 'vitest';
import { MAX_TITLE_LENGTH } from '../../../core/contracts/products';
import { findMarketplaceByCountry } from '../../../core/marketplaces';
import { installMemoryStorage } from '../../../test/support/memoryStorage';
import { useAccountsStore } from '../../stores/accountsStore';
import { getCatalogShardQueryOptions, writeCatalogProducts } from './catalogTable';

const channel = {
  sellerId: 'A1',
  today: '2027-01-07',
  marketplace: findMarketplaceByCountry('DE'),
};

async function readTitles(asin: string): Promise<string[]> {
  const shard = await getCatalogShardQueryOptions(channel, asin).queryFn();
  return shard.filter((product) => product.asin === asin).map(({ title }) => title);
}

beforeEach(async () => {
  installMemoryStorage();
  useAccountsStore.setState({ accounts: [{ sellerId: 'A1' }] });
  await writeCatalogProducts(channel, [{ asin: 'B0FIRST', title: 'Mug', imageUrl: null }]);
});

test('a refetched product replaces its stored entry', async () => {
  await writeCatalogProducts(channel, [{ asin: 'B0FIRST', title: 'Camp mug', imageUrl: null }]);

  expect(await readTitles('B0FIRST')).toEqual(['Camp mug']);
});

test('a full catalogue drops the products that were fetched longest ago', async () => {
  const title = 'x'.repeat(MAX_TITLE_LENGTH);
  const products = Array.from({ length: 20_000 }, (_, index) => ({
    asin: `B${index}`,
    title,
    imageUrl: null,
  }));

  await writeCatalogProducts(channel, products);

  expect(await readTitles('B0FIRST')).toEqual([]);
  expect(await readTitles('B0')).toEqual([title]);
});
