import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Channel } from './channels';
import { findMarketplaceByCountry } from './marketplaces';
import type { ChannelProductAds } from './productAdSpend';
import { limitToFreePlan, rankProductsBySpend, type CurrencyRanking } from './productRanking';

function createChannelProducts(
  countryCode: string,
  spendByAsin: Record<string, number> | null,
  unassignedSpendMinor = 0,
): ChannelProductAds {
  return {
    channel: { key: countryCode, marketplace: findMarketplaceByCountry(countryCode) } as Channel,
    products:
      spendByAsin &&
      Object.entries(spendByAsin).map(([asin, spendMinor]) => ({
        asin,
        spendMinor,
        adSalesMinor: 0,
      })),
    unassigned: { spendMinor: unassignedSpendMinor, adSalesMinor: 0 },
    range: { start: '2027-01-01', end: '2027-01-07' },
    isWidened: false,
    isComplete: true,
  };
}

function listRowNames(rankings: CurrencyRanking[]): string[][] {
  return rankings.map(({ productRows, unassignedRows }) =>
    [...productRows, ...unassignedRows].map(({ channel, asin }) => `${channel.key} ${asin}`),
  );
}

test('marketplaces of one currency are ranked together', () => {
  const rankings = rankProductsBySpend([
    createChannelProducts('DE', { A: 100, B: 300 }),
    createChannelProducts('FR', { A: 200 }),
  ]);

  expect(listRowNames(rankings)).toEqual([['DE B', 'FR A', 'DE A']]);
});

test('a larger number in another currency does not rank higher', () => {
  const rankings = rankProductsBySpend([
    createChannelProducts('GB', { A: 100 }),
    createChannelProducts('JP', { B: 90_000 }),
  ]);

  expect(listRowNames(rankings)).toEqual([['GB A'], ['JP B']]);
});

test('spend that no product carries is its own row, after the products', () => {
  const rankings = rankProductsBySpend([createChannelProducts('DE', { A: 100 }, 500)]);

  expect(listRowNames(rankings)).toEqual([['DE A', 'DE null']]);
});

test('a marketplace without a product report has no rows', () => {
  expect(rankProductsBySpend([createChannelProducts('DE', null, 500)])).toEqual([]);
});

test('a currency’s total equals the spend of its marketplaces', () => {
  const spendArbitrary = fc.integer({ min: 1, max: 1e9 });
  const productsArbitrary = fc.dictionary(fc.stringMatching(/^B\d{3}$/), spendArbitrary);
  fc.assert(
    fc.property(productsArbitrary, productsArbitrary, spendArbitrary, (de, fr, unassignedMinor) => {
      const [ranking] = rankProductsBySpend([
        createChannelProducts('DE', de, unassignedMinor),
        createChannelProducts('GB', de),
        createChannelProducts('FR', fr),
      ]);

      const amounts = [unassignedMinor, ...Object.values(de), ...Object.values(fr)];
      expect(ranking.spendMinor).toBe(amounts.reduce((sum, amount) => sum + amount));
    }),
  );
});

test('the free plan shows the top three of the first currency with spend', () => {
  const rankings = rankProductsBySpend([
    createChannelProducts('GB', { A: 0 }),
    createChannelProducts('DE', { A: 1, B: 4, C: 2, D: 3 }, 50),
    createChannelProducts('SE', { A: 900 }),
  ]);

  expect(listRowNames(limitToFreePlan(rankings))).toEqual([['DE B', 'DE D', 'DE C']]);
});

test('the free plan skips a currency whose spend no product carries', () => {
  const rankings = rankProductsBySpend([
    createChannelProducts('GB', {}, 700),
    createChannelProducts('DE', { A: 1 }),
  ]);

  expect(listRowNames(limitToFreePlan(rankings))).toEqual([['DE A']]);
});

test('the free plan is not empty while there is spend', () => {
  const rankings = rankProductsBySpend([createChannelProducts('GB', {}, 700)]);

  expect(listRowNames(limitToFreePlan(rankings))).toEqual([['GB null']]);
});
