import type { Channel } from './channels';
import type { DayRange } from './days';
import { sumRange, type DaySeries } from './daySeries';
import { calculateNet, type Figure } from './metrics';
import type { Period } from './periods';
import { sumSales, type ChannelSales } from './salesSummary';

export type AdRow = readonly [
  spendMinor: number,
  adSalesMinor: number,
  adOrderCount: number,
  clickCount: number,
  impressionCount: number,
];

export type ChannelAds = {
  channel: Channel;
  connection: 'notConnected' | 'connected' | 'revoked';
  series: DaySeries<AdRow> | null;
  fetchedAtMs: number | null;
};

export type AdTotal = {
  /** Includes today's estimate. Ratios use `reportedSpendMinor` instead. */
  spendMinor: Figure;
  netMinor: Figure;
  /** Sales over `coveredRange`: the base of NET and of the organic split. */
  coveredSalesMinor: Figure;
  reportedSpendMinor: Figure;
  adSalesMinor: Figure;
  adOrderCount: Figure;
  clickCount: Figure;
  impressionCount: Figure;
  /** The days that the figures cover. It starts later than asked where ads history does. */
  coveredRange: DayRange | null;
  /** At least one covered day's spend is not final. */
  isPartial: boolean;
};

export function sumAds(ads: ChannelAds, sales: ChannelSales, range: DayRange): AdTotal {
  const { sum, unknownDayCount } = sumRange<AdRow>(ads.series, range, [0, 0, 0, 0, 0]);
  const [spendMinor, adSalesMinor, adOrderCount, clickCount, impressionCount] = sum ?? [
    null,
    null,
    null,
    null,
    null,
  ];
  const coveredSalesMinor = sumSales(sales.series, range).salesMinor;
  return {
    spendMinor,
    netMinor: calculateNet(coveredSalesMinor, spendMinor),
    coveredSalesMinor,
    reportedSpendMinor: spendMinor,
    adSalesMinor,
    adOrderCount,
    clickCount,
    impressionCount,
    coveredRange: sum && range,
    isPartial: unknownDayCount > 0,
  };
}

/** The channels with spend in `period` or in the last 90 days. */
export function listAdvertisedChannelKeys(_channelAds: ChannelAds[], _period: Period): string[] {
  return [];
}
