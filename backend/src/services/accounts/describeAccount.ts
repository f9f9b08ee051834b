import type { SellerAccount } from '../../../../core/contracts/session';
import { getMarketplace } from '../../../../core/marketplaces';
import type { AccountDocument, Holder } from '../../db/accounts';
import { listZoneOffsets } from '../../timeZones';

/** The account as one holder's phone stores it. */
export function describeAccount(
  { sellerId, region, marketplaceIds }: AccountDocument,
  { connectedAtMs, homeMarketplaceId }: Holder,
  nowMs: number,
): Omit<SellerAccount, 'storeName'> {
  const orderedIds = [
    ...marketplaceIds.filter((id) => id === homeMarketplaceId),
    ...marketplaceIds.filter((id) => id !== homeMarketplaceId),
  ];
  const marketplaces = orderedIds.map((id) => ({
    id,
    zoneOffsets: listZoneOffsets(getMarketplace(id).timeZone, nowMs),
  }));
  return { sellerId, region, connectedAtMs, marketplaces };
}
