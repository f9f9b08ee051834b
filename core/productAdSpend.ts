import type { Channel } from './channels';
import type { DayRange } from './days';

export type ProductAdTotal = { asin: string; spendMinor: number; adSalesMinor: number };

export type ChannelProductAds = {
  channel: Channel;
  /** Null until a product report covers the period. */
  products: ProductAdTotal[] | null;
  /** What the campaigns spent and sold beyond their products. */
  unassigned: Omit<ProductAdTotal, 'asin'>;
  range: DayRange;
  /** `range` was widened to whole months, because older product rows are monthly. */
  isWidened: boolean;
  /** False while some days of `range` have no product report. */
  isComplete: boolean;
};
