import type { SalesRow } from '../../core/contracts/sales';
import { countDays, type Day } from '../../core/days';
import { findMarketplaceByCountry, type CountryCode } from '../../core/marketplaces';
import type { ChannelSales } from '../../core/salesSummary';

type StoredDays = { today: Day; start: Day; end?: Day; row?: SalesRow };

/** A channel with the same `row` on every day from `start` to `end`. */
export function createChannelSales(
  countryCode: CountryCode,
  { today, start, end = today, row = [1, 2, 1000] }: StoredDays,
): ChannelSales {
  const marketplace = findMarketplaceByCountry(countryCode);
  if (!marketplace) throw new RangeError(`unknown countryCode ${countryCode}`);
  return {
    channel: {
      key: countryCode,
      sellerId: 'A1SELLER',
      storeName: 'Test store',
      marketplace,
      zoneOffsets: [{ fromMs: 0, offsetMinutes: 0 }],
      today,
      sharesMarketplace: false,
    },
    series: { start, rows: Array.from({ length: countDays({ start, end }) }, () => row) },
    fetchedAtMs: 0,
  };
}
