import type { Day, DayRange } from '../../../../core/days';
import type { MarketplaceId } from '../../../../core/marketplaces';
import type { PartUrls } from '../../amazon/ads/reportRows';

/** A finished report, and the part of it that the caller may read. */
export type FinishedReport = {
  partUrls: PartUrls;
  range: DayRange;
  /** `requestDay` is the marketplace's day when the report was requested. */
  marketplaces: { marketplaceId: MarketplaceId; requestDay: Day }[];
};
