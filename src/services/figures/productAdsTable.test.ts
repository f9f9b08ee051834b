import { beforeEach, expect, test, vi } from 'vitest';
import { getMonthRange } from '../../../core/days';
import { findMarketplaceByCountry } from '../../../core/marketplaces';
import { summarizeProductAds } from '../../../core/productAdSpend';
import { installMemoryStorage } from '../../../test/support/memoryStorage';
import { useAccountsStore } from '../../stores/accountsStore';
import { getDeviceServices } from '../deviceServices';
import {
  getProductSumsQueryOptions,
  listStoredBucketNames,
  writeProductBuckets,
} from './productAdsTable';

const TODAY = '2027-01-07';
const channel = { sellerId: 'A1', today: TODAY, marketplace: findMarketplaceByCountry('DE') };

function buildBucket(name, productCount = 1, amountMinor = 100) {
  return {
    name,
    range: name.length === 7 ? getMonthRange(`${name}-01`) : { start: name, end: name },
    asins: Array.from({ length: productCount }, (_, index) => String(index).padStart(32, 'B')),
    spendMinor: Array(productCount).fill(amountMinor),
    adSalesMinor: Array(productCount).fill(amountMinor),
  };
}

async function readProductAds(start = TODAY, end = start) {
  const sums = await getProductSumsQueryOptions(channel, { start, end }).queryFn();
  return summarizeProductAds({ channel, hasProfile: true, series: null }, sums, { start, end });
}

let storedValues;

beforeEach(() => {
  storedValues = installMemoryStorage();
  useAccountsStore.setState({ accounts: [{ sellerId: 'A1' }] });
});

test('12,000 products with the longest ASINs and amounts fit into values under 500 kB', async () => {
  await writeProductBuckets(channel, [buildBucket(TODAY, 12_000, Number.MAX_SAFE_INTEGER)]);

  expect(Math.max(...[...storedValues.values()].map(({ length }) => length))).toBeLessThan(500_000);
  expect((await readProductAds()).products).toHaveLength(12_000);
});

test('a smaller bucket replaces every part of a larger one', async () => {
  await writeProductBuckets(channel, [buildBucket(TODAY, 6000)]);

  await writeProductBuckets(channel, [buildBucket(TODAY, 2)]);

  expect((await readProductAds()).products).toHaveLength(2);
});

test('a report without any product of the marketplace erases nothing', async () => {
  await writeProductBuckets(channel, [buildBucket(TODAY, 2)]);

  await writeProductBuckets(channel, [buildBucket(TODAY, 0)]);

  expect((await readProductAds()).products).toHaveLength(2);
});

test('a bucket with a corrupt part becomes unknown and missing', async () => {
  await writeProductBuckets(channel, [buildBucket(TODAY, 6000)]);
  storedValues.set(
    [...storedValues.keys()].find((key) => key.endsWith(`${TODAY}:1`)),
    '{',
  );

  expect((await readProductAds()).products).toBeNull();
  expect(await listStoredBucketNames(channel)).toEqual(new Set());
});

test('a month bucket replaces only its days before the last 120', async () => {
  await writeProductBuckets(
    channel,
    ['2026-08-31', '2026-09-09', '2026-09-10'].map((day) => buildBucket(day)),
  );

  await writeProductBuckets(channel, [buildBucket('2026-09')]);

  expect(await listStoredBucketNames(channel)).toEqual(
    new Set(['2026-08-31', '2026-09', '2026-09-10']),
  );
});

test.each([
  {
    start: '2026-09-10',
    spendMinor: 100,
    isWidened: false,
    range: { start: '2026-09-10', end: '2026-09-10' },
  },
  {
    start: '2026-09-09',
    spendMinor: 900,
    isWidened: true,
    range: { start: '2026-09-01', end: '2026-09-30' },
  },
])(
  'a range from $start uses either days or their month, never both',
  async ({ start, spendMinor, ...expected }) => {
    await writeProductBuckets(channel, [buildBucket('2026-09', 1, 900), buildBucket('2026-09-10')]);

    expect(await readProductAds(start, '2026-09-10')).toMatchObject({
      ...expected,
      products: [{ spendMinor }],
      isComplete: true,
    });
  },
);

test('a range with an unreported day is incomplete', async () => {
  await writeProductBuckets(channel, [buildBucket('2027-01-06')]);

  expect((await readProductAds('2027-01-06', TODAY)).isComplete).toBe(false);
});

test('a month that Amazon has partly dropped does not replace the whole stored one', async () => {
  await writeProductBuckets(channel, [buildBucket('2025-01', 1, 3100)]);
  const range = { start: '2025-01-08', end: '2025-01-31' };

  await writeProductBuckets(channel, [{ ...buildBucket('2025-01', 1, 2400), range }]);

  expect((await readProductAds('2025-01-01', '2025-01-31')).products).toMatchObject([
    { spendMinor: 3100 },
  ]);
});

test('a bucket that gains a part during a read is not removed as corrupt', async () => {
  await writeProductBuckets(channel, [buildBucket(TODAY, 2)]);
  const earlierKeys = [...storedValues.keys()];
  await writeProductBuckets(channel, [buildBucket(TODAY, 6000)]);
  vi.spyOn(getDeviceServices().rowStorage, 'getAllKeys').mockResolvedValueOnce(earlierKeys);

  await readProductAds();

  expect((await readProductAds()).products).toHaveLength(6000);
});
