import { sellerIdSchema } from '../../../../core/contracts/primitives';
import type { SignInError } from '../../../../core/contracts/session';
import {
  REGIONS,
  type Marketplace,
  type MarketplaceId,
  type Region,
} from '../../../../core/marketplaces';
import {
  fetchParticipations,
  findHomeParticipation,
  type Participation,
} from '../../amazon/seller/participations';
import { createSellerGrant, type SellerConnection } from '../../amazon/seller/sellerApi';
import { fetchTokenOwnerId } from '../../amazon/seller/sellerIdentity';
import type { BackendContext } from '../../context';

export type VerifiedSeller = {
  sellerId: string;
  storeName: string;
  region: Region;
  marketplaceIds: MarketplaceId[];
  homeMarketplaceId: MarketplaceId;
  refreshToken: string;
};

type SellerClaim = {
  refreshToken: string;
  claimedSellerId: string;
  chosenMarketplace: Marketplace;
};

async function findTokenOwnerId(connection: SellerConnection, participations: Participation[]) {
  for (const { marketplace } of participations) {
    const ownerId = await fetchTokenOwnerId(connection, marketplace);
    // The id becomes a document id and a storage key.
    if (ownerId) return sellerIdSchema.safeParse(ownerId).data ?? null;
  }
  return null;
}

/** `claimedSellerId` comes from an editable query string, so Amazon must confirm it. */
export async function verifySeller(
  context: BackendContext,
  { refreshToken, claimedSellerId, chosenMarketplace }: SellerClaim,
): Promise<{ seller: VerifiedSeller } | { error: SignInError }> {
  const grant = createSellerGrant(context, refreshToken);
  let hasAnyRegionAnswered = false;

  // The seller can switch region on Amazon's pages, and the callback names none.
  for (const region of new Set([chosenMarketplace.region, ...REGIONS])) {
    const connection = { context, region, grant };
    const participations = await fetchParticipations(connection);
    if (!participations) continue;
    hasAnyRegionAnswered = true;

    const home = findHomeParticipation(participations, chosenMarketplace.id);
    if (!home) continue;

    const sellerId = await findTokenOwnerId(connection, participations);
    if (sellerId !== claimedSellerId) return { error: 'seller_unverified' };
    return {
      seller: {
        sellerId,
        storeName: home.storeName || sellerId,
        region,
        marketplaceIds: participations.map(({ marketplace }) => marketplace.id),
        homeMarketplaceId: home.marketplace.id,
        refreshToken,
      },
    };
  }
  return { error: hasAnyRegionAnswered ? 'no_marketplace' : 'amazon_unavailable' };
}
