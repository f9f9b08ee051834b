import type { SellerAccount } from './contracts/session';
import type { Day } from './days';
import { groupBy } from './lists';
import { getMarketplace, type Marketplace } from './marketplaces';
import type { Currency } from './money';
import { getLocalDay, type ZoneOffsets } from './zoneOffsets';

/** One seller account in one marketplace: the unit that rows are stored and cards are drawn for. */
export type Channel = {
  key: string;
  sellerId: string;
  storeName: string;
  marketplace: Marketplace;
  zoneOffsets: ZoneOffsets;
  today: Day;
  /** Another connected account sells in the same marketplace, so labels need `storeName`. */
  sharesMarketplace: boolean;
};

/** In connection order, with each account's home marketplace first. */
export function listChannels(accounts: SellerAccount[], nowMs: number): Channel[] {
  const allIds = accounts.flatMap((account) => account.marketplaces.map(({ id }) => id));
  return accounts.flatMap(({ sellerId, storeName, marketplaces }) =>
    marketplaces.map(({ id, zoneOffsets }) => ({
      key: `${sellerId}:${id}`,
      sellerId,
      storeName,
      marketplace: getMarketplace(id),
      zoneOffsets,
      today: getLocalDay(zoneOffsets, nowMs),
      sharesMarketplace: allIds.filter((otherId) => otherId === id).length > 1,
    })),
  );
}

export type CurrencyGroup<Item> = { currency: Currency; items: Item[] };

/** Groups in order of first appearance. Amounts may be added only within one group. */
export function groupByCurrency<Item extends { channel: Channel }>(
  items: Item[],
): CurrencyGroup<Item>[] {
  const groups = groupBy(items, ({ channel }) => channel.marketplace.currency);
  return [...groups].map(([currency, groupItems]) => ({ currency, items: groupItems }));
}
