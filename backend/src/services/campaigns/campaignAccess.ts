import {
  AD_PRODUCTS,
  type AdProduct,
  type CampaignReference,
} from '../../../../core/contracts/campaigns';
import { OperationError } from '../../../../core/errors';
import type { AdsConnection } from '../../amazon/ads/adsApi';
import type { AdsProfile } from '../../amazon/ads/profiles';
import type { BackendContext } from '../../context';
import type { AccountCaller } from '../accounts/accountAccess';
import { requireAdsAccess, type AdsAccess } from '../ads/adsAccess';
import { requirePro } from '../entitlement/requirePro';

/** Campaigns that can share a call to Amazon: one profile and one ad product. */
export type CampaignGroup<Item extends CampaignReference = CampaignReference> = {
  connection: AdsConnection;
  profile: AdsProfile;
  adProduct: AdProduct;
  campaigns: Item[];
};

/** Every campaign operation needs a subscription and the caller's own advertising consent. */
export async function requireCampaignAccess(
  context: BackendContext,
  caller: AccountCaller,
): Promise<AdsAccess> {
  await requirePro(context, caller.userId);
  return requireAdsAccess(context, caller);
}

export function groupCampaigns<Item extends CampaignReference>(
  { connection, profiles }: AdsAccess,
  campaigns: Item[],
): CampaignGroup<Item>[] {
  const marketplaceIds = new Set(profiles.map(({ marketplaceId }) => marketplaceId));
  if (campaigns.some(({ marketplaceId }) => !marketplaceIds.has(marketplaceId)))
    throw new OperationError('invalid_request', 'campaigns names a marketplace with no profile');

  return profiles
    .flatMap((profile) =>
      AD_PRODUCTS.map((adProduct) => ({
        connection,
        profile,
        adProduct,
        campaigns: campaigns.filter(
          (campaign) =>
            campaign.marketplaceId === profile.marketplaceId && campaign.adProduct === adProduct,
        ),
      })),
    )
    .filter((group) => group.campaigns.length > 0);
}
