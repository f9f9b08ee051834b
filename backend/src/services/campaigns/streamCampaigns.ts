import { getDefaultBidRange } from '../../../../core/bids';
import type { CampaignList } from '../../../../core/contracts/campaigns';
import type { ChunkOf, RequestOf } from '../../../../core/contracts/operations';
import { getErrorCode } from '../../../../core/errors';
import { getMarketplace } from '../../../../core/marketplaces';
import type { AdsConnection } from '../../amazon/ads/adsApi';
import { fetchBidConfigurations, getBidLimits } from '../../amazon/ads/bidLimits';
import { fetchDefaultBids } from '../../amazon/ads/bids';
import { listCampaigns } from '../../amazon/ads/campaigns';
import type { AdsProfile } from '../../amazon/ads/profiles';
import type { BackendContext } from '../../context';
import { logFailure } from '../../logFailure';
import type { AccountCaller } from '../accounts/accountAccess';
import { requireCampaignAccess } from './campaignAccess';

const nameCollator = new Intl.Collator('en', { numeric: true });

async function fetchCampaignList(
  connection: AdsConnection,
  profile: AdsProfile,
): Promise<CampaignList> {
  const marketplace = getMarketplace(profile.marketplaceId);
  const fetchedAtMs = connection.context.getNowMs();
  const [adsCampaigns, bidConfigurations] = await Promise.all([
    listCampaigns(connection, profile),
    fetchBidConfigurations(connection, profile).catch((error: unknown) => {
      // getBidLimits falls back to the published limits.
      logFailure('fetchBidConfigurations', error);
      return {};
    }),
  ]);
  const adProducts = new Set(adsCampaigns.map(({ adProduct }) => adProduct));
  const bidMaps = await Promise.all(
    [...adProducts].map((adProduct) => fetchDefaultBids(connection, profile, adProduct)),
  );
  const bidsByCampaign = new Map(bidMaps.flatMap((bidMap) => [...bidMap]));

  const campaigns = adsCampaigns.map((campaign) => {
    const { id, adProduct, name, state, budget, costType } = campaign;
    return {
      marketplaceId: marketplace.id,
      id,
      adProduct,
      name,
      state,
      budget: budget && { amountMinor: budget.amountMinor, isDaily: budget.recurrence === 'DAILY' },
      isPerClick: costType === 'CPC',
      defaultBids: getDefaultBidRange(bidsByCampaign.get(id) ?? []),
      bidLimits: getBidLimits(bidConfigurations, marketplace, campaign),
    };
  });
  campaigns.sort((first, second) => nameCollator.compare(first.name, second.name));
  return { fetchedAtMs, isWritable: profile.isWritable, campaigns };
}

/** Fetches all profiles concurrently. One profile's failure does not affect the others. */
export async function streamCampaigns(
  context: BackendContext,
  caller: AccountCaller,
  _request: RequestOf<'streamCampaigns'>,
  sendChunk: (chunk: ChunkOf<'streamCampaigns'>) => void,
) {
  const { connection, profiles } = await requireCampaignAccess(context, caller);
  await Promise.all(
    profiles.map(async (profile) => {
      const { marketplaceId } = profile;
      try {
        sendChunk({ ok: true, marketplaceId, list: await fetchCampaignList(connection, profile) });
      } catch (error) {
        if (getErrorCode(error) === 'ads_revoked') throw error;
        logFailure('fetchCampaignList', error);
        sendChunk({ ok: false, marketplaceId, errorCode: getErrorCode(error) });
      }
    }),
  );
  return {};
}
