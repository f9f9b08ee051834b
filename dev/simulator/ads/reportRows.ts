import Big from 'big.js';
import { LosslessNumber } from 'lossless-json';
import type { AdDay, Campaign } from '../scenario';
import type { Simulator } from '../simulator';
import { getStore } from '../stores';
import { getProfileDay, listProfileCampaigns, type Profile } from './authorization';
import type { ReportDefinition } from './reportRequest';

const AD_PRODUCT_LABELS: Record<string, string> = {
  SPONSORED_PRODUCTS: 'Sponsored Products',
  SPONSORED_BRANDS: 'Sponsored Brands',
  SPONSORED_DISPLAY: 'Sponsored Display',
};

type Activity = { adDay: AdDay; campaign: Campaign };

function listActivity(
  simulator: Simulator,
  profiles: Profile[],
  { periods, query }: ReportDefinition,
): Activity[] {
  const { startDate, endDate } = periods[0].datePeriod;
  const filter = query.filter?.on;
  const campaignsById = new Map(
    profiles.flatMap((profile) => {
      const today = getProfileDay(simulator, profile);
      return listProfileCampaigns(simulator, profile)
        .filter(({ adProduct }) => !filter || filter.values.includes(adProduct) !== filter.not)
        .map((campaign) => [campaign.id, { campaign, today }]);
    }),
  );
  return [...simulator.ledger.adDays.values()].flatMap((adDay) => {
    const match = campaignsById.get(adDay.campaignId);
    const isInPeriod = startDate <= adDay.date && adDay.date <= endDate;
    return match && isInPeriod && adDay.date <= match.today
      ? { adDay, campaign: match.campaign }
      : [];
  });
}

function getDimensions({ adDay, campaign }: Activity) {
  return {
    'date.value': adDay.date,
    'year.value': Number(adDay.date.slice(0, 4)),
    'month.value': Number(adDay.date.slice(5, 7)),
    'campaign.id': /^[1-9]\d*$/.test(campaign.id) ? BigInt(campaign.id) : campaign.id,
    'campaign.name': campaign.name,
    'campaign.country': campaign.marketplace,
    'adProduct.value': AD_PRODUCT_LABELS[campaign.adProduct] ?? campaign.adProduct,
    'budgetCurrency.value': getStore(campaign.marketplace).currency,
    'advertisedProduct.id': adDay.asin ?? null,
    'advertisedProductMarketplace.value': adDay.asin ? campaign.marketplace : null,
  };
}

function getMetrics({ adDay }: Activity) {
  return {
    'metric.totalCost': adDay.spend,
    'metric.sales': adDay.sales,
    'metric.purchases': adDay.orders,
    'metric.clicks': adDay.clicks,
    'metric.impressions': adDay.impressions,
  };
}

/** Sums the ledger as it is now by the requested dimensions, across all of the profiles' regions. */
export function buildReportRows(
  simulator: Simulator,
  profiles: Profile[],
  definition: ReportDefinition,
): object[] {
  const isRequested = ([field]: [string, unknown]) => definition.query.fields.includes(field);
  const groups = new Map<string, { dimensions: [string, unknown][]; sums: Map<string, Big> }>();

  for (const activity of listActivity(simulator, profiles, definition)) {
    const dimensions = Object.entries(getDimensions(activity)).filter(isRequested);
    const key = dimensions.join('\n');
    const group = groups.get(key) ?? { dimensions, sums: new Map<string, Big>() };
    groups.set(key, group);
    for (const [field, value] of Object.entries(getMetrics(activity)).filter(isRequested)) {
      group.sums.set(field, new Big(value).plus(group.sums.get(field) ?? 0));
    }
  }

  return [...groups.values()].map(({ dimensions, sums }) =>
    Object.fromEntries([
      ...dimensions,
      ...[...sums].map(([field, sum]) => [field, new LosslessNumber(sum.toFixed())]),
    ]),
  );
}
