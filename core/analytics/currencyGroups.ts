import type { CurrencyGroup } from '../channels';
import { mergeRanges, type DayRange } from '../days';
import { sumKnownFigures } from '../metrics';
import type { ChannelSummary, SalesSummary, SalesTotal } from '../salesSummary';

type SalesGroup = CurrencyGroup<ChannelSummary>;

/** The channels behind each of the headline's currency lines, in the headline's order. */
export function listSalesGroups({ currencyLines, activeChannels }: SalesSummary): SalesGroup[] {
  return currencyLines.map(({ currency }) => ({
    currency,
    items: activeChannels.filter(({ channel }) => channel.marketplace.currency === currency),
  }));
}

/** `totals` must share one currency. */
export function addSalesTotals(totals: SalesTotal[]): SalesTotal {
  return {
    orderCount: sumKnownFigures(totals.map((total) => total.orderCount)),
    unitCount: sumKnownFigures(totals.map((total) => total.unitCount)),
    salesMinor: sumKnownFigures(totals.map((total) => total.salesMinor)),
    isComplete: totals.every((total) => total.isComplete),
  };
}

/** `items` must not be empty. */
export function getOverallRange(items: { range: DayRange }[]): DayRange {
  return items.map(({ range }) => range).reduce(mergeRanges);
}
