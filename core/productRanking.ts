import { groupByCurrency, type Channel } from './channels';
import { sumBy } from './lists';
import type { Currency } from './money';
import type { ChannelProductAds } from './productAdSpend';

const FREE_PRODUCT_COUNT = 3;

export type SpendRow = {
  channel: Channel;
  /** Null for the spend that no product carries. */
  asin: string | null;
  spendMinor: number;
  adSalesMinor: number;
};

export type CurrencyRanking = {
  currency: Currency;
  /** Of all the currency's rows, including any that the free plan hides. */
  spendMinor: number;
  productRows: SpendRow[];
  unassignedRows: SpendRow[];
};

/** The sort is stable, so ties keep the order of the channels. */
function rankRows(rows: SpendRow[]): SpendRow[] {
  return rows
    .filter(({ spendMinor, adSalesMinor }) => spendMinor !== 0 || adSalesMinor !== 0)
    .sort(
      (first, second) =>
        second.spendMinor - first.spendMinor || second.adSalesMinor - first.adSalesMinor,
    );
}

/** Ranks by spend within each currency, and omits a currency without rows. */
export function rankProductsBySpend(channelProducts: ChannelProductAds[]): CurrencyRanking[] {
  return groupByCurrency(channelProducts).flatMap(({ currency, items }) => {
    const reportedItems = items.filter(({ products }) => products !== null);
    const productRows = rankRows(
      items.flatMap(({ channel, products }) => products?.map((row) => ({ channel, ...row })) ?? []),
    );
    const unassignedRows = rankRows(
      reportedItems.map(({ channel, unassigned }) => ({ channel, asin: null, ...unassigned })),
    );
    const rows = productRows.concat(unassignedRows);
    if (rows.length === 0) return [];
    const spendMinor = sumBy(rows, (row) => row.spendMinor);
    return { currency, spendMinor, productRows, unassignedRows };
  });
}

export function countProductRows(rankings: CurrencyRanking[]): number {
  return sumBy(rankings, ({ productRows }) => productRows.length);
}

/** The top three products of the first currency in which a product has spend. */
export function limitToFreePlan(rankings: CurrencyRanking[]): CurrencyRanking[] {
  const ranking =
    rankings.find(({ productRows }) => productRows.some(({ spendMinor }) => spendMinor > 0)) ??
    rankings[0];
  if (!ranking) return [];
  const productRows = ranking.productRows.slice(0, FREE_PRODUCT_COUNT);
  const unassignedRows = ranking.unassignedRows.slice(0, FREE_PRODUCT_COUNT - productRows.length);
  return [{ ...ranking, productRows, unassignedRows }];
}
