import type { Figure } from '../metrics';
import type { ChannelSummary, SalesSummary } from '../salesSummary';
import { calculateShare } from './shares';

export type ComparedChannel = ChannelSummary & { orderShare: Figure };

/** Ranks by orders, which can be compared across currencies. Unknown channels come last. */
export function compareChannels({ activeChannels, orderCount }: SalesSummary): ComparedChannel[] {
  return activeChannels
    .map((summary) => ({ ...summary, orderShare: calculateShare(summary.orderCount, orderCount) }))
    .sort((first, second) => (second.orderCount ?? -1) - (first.orderCount ?? -1));
}
