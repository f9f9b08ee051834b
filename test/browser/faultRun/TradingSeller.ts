import { DateTime } from 'luxon';
import type { ScenarioInput } from '../../../dev/simulator/scenario';
import { alertScenario } from '../../support/alerts';
import { pickRandom, type Random } from './faults';

export const SPEND_LIMIT = 50;
/** Every sales figure is a multiple of this, which makes a leaked one recognisable. */
export const UNIT_PRICE_MINOR = 7_391_773;
const ASIN = alertScenario.products[0].asin;

/** Generates what happens to `alertScenario`'s seller, and counts the alerts that it must raise. */
export class TradingSeller {
  readonly expectedAlertCounts = { sale: 0, spend: 0, health: 0, reconnect: 0 };
  healthScore = alertScenario.health[0].score;
  private readonly openOrders = [];
  private readonly spendByDay = new Map<string, number>();
  private readonly random: Random;

  constructor(random: Random) {
    this.random = random;
  }

  generateRows(nowMs: number): ScenarioInput {
    const at = new Date(nowMs).toISOString();
    const cancellations = this.takeOrdersAtRandom().map((order) => ({
      ...order,
      status: 'CANCELLED',
    }));
    const returns = this.takeOrdersAtRandom().map(({ id }) => ({ orderId: id, at, quantity: 1 }));
    const newOrders = Array.from({ length: pickRandom(this.random, [1, 2, 4]) }, () =>
      this.generateOrder(at),
    );
    return {
      orders: [...cancellations, ...newOrders],
      returns,
      adDays: [this.increaseSpend(nowMs)],
    };
  }

  lowerHealth(): ScenarioInput {
    this.healthScore -= 10;
    this.expectedAlertCounts.health += 1;
    return { health: [{ marketplace: 'DE', score: this.healthScore }] };
  }

  private takeOrdersAtRandom() {
    return this.openOrders.splice(0, pickRandom(this.random, [0, 0, 1]));
  }

  private generateOrder(at: string) {
    this.expectedAlertCounts.sale += 1;
    const order = {
      id: `111-0000000-${String(this.expectedAlertCounts.sale).padStart(7, '0')}`,
      marketplace: pickRandom(this.random, ['DE', 'GB']),
      fulfilledBy: pickRandom(this.random, ['AMAZON', 'MERCHANT']),
      quantity: pickRandom(this.random, [1, 2]),
      unitPrice: String(UNIT_PRICE_MINOR / 100),
      asin: ASIN,
      at,
    };
    this.openOrders.push(order);
    return order;
  }

  /** An increase is below the limit, so it crosses at most one threshold. */
  private increaseSpend(nowMs: number) {
    const date = DateTime.fromMillis(nowMs, { zone: 'Europe/Paris' }).toISODate();
    const previousSpend = this.spendByDay.get(date) ?? 0;
    const spend = previousSpend + pickRandom(this.random, [12.25, 30.5, 44.75]);
    this.spendByDay.set(date, spend);
    const crossesThreshold = [SPEND_LIMIT, 2 * SPEND_LIMIT].some(
      (threshold) => previousSpend < threshold && threshold <= spend,
    );
    if (crossesThreshold) this.expectedAlertCounts.spend += 1;
    return { campaignId: '11', date, asin: ASIN, spend: spend.toFixed(2) };
  }
}
