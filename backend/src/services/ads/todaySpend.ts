import Big from 'big.js';
import type { SpendEstimate } from '../../../../core/contracts/ads';
import { AD_PRODUCTS } from '../../../../core/contracts/campaigns';
import { getUtcDay } from '../../../../core/days';
import { OperationError } from '../../../../core/errors';
import { getMarketplace } from '../../../../core/marketplaces';
import { convertToMinor } from '../../../../core/money';
import { fetchBudgetReadings, type BudgetReading } from '../../amazon/ads/budgetUsage';
import { listCampaigns } from '../../amazon/ads/campaigns';
import type { AdsProfile } from '../../amazon/ads/profiles';
import type { BackendContext } from '../../context';
import { getDayInZone, getDayStart } from '../../timeZones';
import type { AdsAccess } from './adsAccess';

async function fetchProfileReadings(
  { connection }: AdsAccess,
  profile: AdsProfile,
): Promise<BudgetReading[]> {
  const allCampaigns = await listCampaigns(connection, profile, ['enabled', 'paused']);
  // The usage of a lifetime budget is cumulative, so it says nothing about today.
  const campaigns = allCampaigns.filter(({ budget }) => budget?.recurrence !== 'LIFETIME');
  const readingLists = await Promise.all(
    AD_PRODUCTS.map((adProduct) =>
      fetchBudgetReadings(connection, {
        profileId: profile.profileId,
        adProduct,
        campaignIds: campaigns
          .filter((campaign) => campaign.adProduct === adProduct)
          .map(({ id }) => id),
      }),
    ),
  );
  const readings = readingLists.flat();
  if (readings.length === 0 && campaigns.length > 0) {
    throw new OperationError('amazon_rejected', 'campaignsBudgetUsage failed for every campaign');
  }
  return readings;
}

/** Estimates the profile's spend on its current day from budget usage. */
export async function fetchTodaySpend(
  context: BackendContext,
  access: AdsAccess,
  profile: AdsProfile,
): Promise<SpendEstimate> {
  const readings = await fetchProfileReadings(access, profile);
  const nowMs = context.getNowMs();
  const day = getDayInZone(nowMs, profile.timeZone);
  const dayStartMs = getDayStart(day, profile.timeZone).toMillis();
  const spend = readings
    // After midnight, an idle campaign keeps yesterday's reading and timestamp.
    .filter(({ updatedAtMs }) => updatedAtMs >= dayStartMs)
    .reduce((sum, reading) => sum.plus(reading.spend), new Big(0));

  return {
    day,
    spendMinor: convertToMinor(spend, getMarketplace(profile.marketplaceId).currency),
    mayIncludeYesterday:
      spend.gt(0) && profile.timeZone.startsWith('Europe/') && getUtcDay(nowMs) < day,
  };
}
