import Big from 'big.js';
import type { Bid, BidRange, BidReference } from './contracts/campaigns';

/** An ad group and a target can share an id. */
export function getBidKey({ entityType, id }: BidReference): string {
  return `${entityType}:${id}`;
}

export function isDefaultBid({ entityType }: BidReference): boolean {
  return entityType === 'adGroups';
}

/** Changes a bid by `percent`, rounding half up to a whole minor unit. */
export function scaleBid(amountMinor: number, percent: number): number {
  return new Big(percent)
    .plus(100)
    .times(amountMinor)
    .div(100)
    .round(0, Big.roundHalfUp)
    .toNumber();
}

export function getBidRange(amountsMinor: number[]): BidRange | null {
  if (amountsMinor.length === 0) return null;
  return {
    minMinor: amountsMinor.reduce((first, second) => Math.min(first, second)),
    maxMinor: amountsMinor.reduce((first, second) => Math.max(first, second)),
  };
}

export function getDefaultBidRange(bids: Bid[]): BidRange | null {
  return getBidRange(bids.filter(isDefaultBid).map(({ amountMinor }) => amountMinor));
}
