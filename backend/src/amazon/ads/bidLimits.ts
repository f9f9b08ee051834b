import { z } from 'zod';
import type { AdProduct, BidRange } from '../../../../core/contracts/campaigns';
import { getMarketplace, type Marketplace } from '../../../../core/marketplaces';
import { convertToMinor } from '../../../../core/money';
import { callAdsApi, parseAdsResponse, type AdsConnection } from './adsApi';
import type { AdsCampaign } from './campaigns';
import type { AdsProfile } from './profiles';
import { findPublishedBidLimits } from './publishedBidLimits';

const MEDIA_TYPE =
  'application/vnd.AdsApiValidationConfigsServiceLambda.TargetingClausesResource.v1+json';

const PROGRAM_TYPES: Record<AdProduct, string> = {
  SPONSORED_PRODUCTS: 'SP',
  SPONSORED_BRANDS: 'SB',
  SPONSORED_DISPLAY: 'SD',
};

const limitSchema = z.number().positive().nullish().catch(null);

const programsSchema = z.record(
  z.string(),
  z
    .object({
      SELLER: z
        .object({
          minBid: limitSchema,
          maxBid: limitSchema,
          maxBidVideoAdvertisement: limitSchema,
          minBidVCpm: limitSchema,
          maxBidVCpm: limitSchema,
          maxBidVideoAdvertisementVCpm: limitSchema,
        })
        .nullish(),
    })
    .nullish(),
);

const responseSchema = z.object({
  targetingClausesValidationConfigs: z.record(z.string(), programsSchema.nullish()),
});

/** One marketplace's validation configurations, by program type. */
type BidConfigurations = z.infer<typeof programsSchema>;

export async function fetchBidConfigurations(
  connection: AdsConnection,
  { profileId, marketplaceId }: AdsProfile,
): Promise<BidConfigurations> {
  const { countryCode } = getMarketplace(marketplaceId);
  const adsCountryCode = countryCode === 'GB' ? 'UK' : countryCode;
  const response = await callAdsApi(connection, {
    operationName: 'getTargetingClausesValidationConfigs',
    path: '/validationConfigurations/targetingClauses',
    profileId,
    mediaType: MEDIA_TYPE,
    json: {
      countryCodesList: [adsCountryCode],
      entityTypesList: ['SELLER'],
      programTypesList: Object.values(PROGRAM_TYPES),
    },
  });
  const { targetingClausesValidationConfigs } = parseAdsResponse(response, responseSchema);
  return targetingClausesValidationConfigs[adsCountryCode] ?? {};
}

/**
 * The limits in `configurations`, or else the published ones. A campaign does not say whether its
 * ads are images or videos, so the range covers both and Amazon checks the rest on writing.
 */
export function getBidLimits(
  configurations: BidConfigurations,
  { countryCode, currency }: Marketplace,
  { adProduct, costType }: AdsCampaign,
): BidRange | null {
  if (costType !== 'CPC' && costType !== 'VCPM') return null;
  const limits = configurations[PROGRAM_TYPES[adProduct]]?.SELLER;
  const [minBid, maxBid, maxVideoBid] =
    costType === 'CPC'
      ? [limits?.minBid, limits?.maxBid, limits?.maxBidVideoAdvertisement]
      : [limits?.minBidVCpm, limits?.maxBidVCpm, limits?.maxBidVideoAdvertisementVCpm];
  const range: [min: number, max: number] | undefined =
    minBid && maxBid
      ? [minBid, Math.max(maxBid, maxVideoBid ?? 0)]
      : findPublishedBidLimits(countryCode, adProduct, costType);
  if (!range) return null;
  return {
    minMinor: convertToMinor(range[0], currency),
    maxMinor: convertToMinor(range[1], currency),
  };
}
