import Big from 'big.js';
import { DateTime } from 'luxon';
import type { Simulator } from '../../../dev/simulator/simulator';
import { getStore } from '../../../dev/simulator/stores';

/** The presets as days before each marketplace's today, both ends inclusive. */
export const PRESET_AGES = {
  today: [0, 0],
  yesterday: [1, 1],
  last7: [0, 6],
  last90: [0, 89],
  allTime: [0, Infinity],
};

/** Computes a preset's figures from the simulator's ledger, with none of the product's code. */
export function calculateLedgerFigures(simulator: Simulator, preset: keyof typeof PRESET_AGES) {
  const { orders, adDays, campaigns, returns, accounts } = simulator.ledger;
  const [minAge, maxAge] = PRESET_AGES[preset];

  function isInPeriod(time: string, marketplace: string): boolean {
    const zone = getStore(marketplace).timeZone;
    const today = DateTime.fromMillis(simulator.getNowMs(), { zone }).startOf('day');
    const age = today.diff(DateTime.fromISO(time, { zone }).startOf('day'), 'days').days;
    return minAge <= age && age <= maxAge;
  }

  function sumByCurrency(entries: { marketplace: string; amount: Big }[]): Record<string, string> {
    const marketplaces = [...accounts.values()].flatMap((account) => account.marketplaces);
    const sums = Object.fromEntries(
      marketplaces.map((marketplace) => [getStore(marketplace).currency, '0']),
    );
    for (const { marketplace, amount } of entries) {
      const { currency } = getStore(marketplace);
      sums[currency] = amount.plus(sums[currency]).toString();
    }
    return sums;
  }

  const periodOrders = [...orders.values()].filter(
    (order) => order.status !== 'CANCELLED' && isInPeriod(order.at, order.marketplace),
  );
  const sales = periodOrders.map(({ marketplace, unitPrice, quantity }) => ({
    marketplace,
    amount: Big(unitPrice).times(quantity),
  }));
  const spend = [...adDays.values()]
    .map(({ campaignId, date, spend: amount }) => ({
      marketplace: campaigns.get(campaignId).marketplace,
      date,
      amount: Big(amount),
    }))
    .filter(({ date, marketplace }) => isInPeriod(date, marketplace));
  const periodReturns = [...returns.values()].filter(({ orderId, at }) =>
    isInPeriod(at, orders.get(orderId).marketplace),
  );
  const countUnits = (rows: { quantity: number }[]) =>
    rows.reduce((sum, { quantity }) => sum + quantity, 0);

  return {
    orders: periodOrders.length,
    sales: sumByCurrency(sales),
    spend: sumByCurrency(spend),
    net: sumByCurrency([
      ...sales,
      ...spend.map((entry) => ({ ...entry, amount: entry.amount.neg() })),
    ]),
    unitsSold: countUnits(periodOrders),
    unitsReturned: countUnits(periodReturns),
  };
}
