import type { Simulator } from '../simulator';
import { MINUTE_MS } from '../time';
import { generateOrder, generateScenario } from './generateScenario';

export const DEMO_SELLER_ID = 'DEMO';
const SALE_INTERVAL_MS = MINUTE_MS;
const SALE_PROBABILITY = 0.08;

const DEMO_ACCOUNTS = [
  {
    sellerId: DEMO_SELLER_ID,
    storeName: 'Demo Kitchenware',
    marketplaces: ['DE', 'GB', 'FR', 'SE'],
  },
  { sellerId: 'DEMOUS', storeName: 'Demo Kitchenware US', marketplaces: ['US', 'CA'] },
  { sellerId: 'DEMOJP', storeName: 'Demo Kitchenware Japan', marketplaces: ['JP'] },
];

/** Loads two years of history, then keeps making sales until another scenario is loaded. */
export function startDemoSeller(simulator: Simulator): void {
  const scenario = generateScenario({
    seed: 'demo',
    nowMs: Date.now(),
    dayCount: 730,
    accounts: DEMO_ACCOUNTS,
    ordersPerDay: 28,
  });
  simulator.loadScenario({ ...scenario, now: undefined });

  const demoLedger = simulator.ledger;
  const timer = setInterval(() => {
    if (simulator.ledger !== demoLedger) return clearInterval(timer);
    const orders = DEMO_ACCOUNTS.flatMap(({ sellerId, marketplaces }) =>
      marketplaces
        .filter(() => Math.random() < SALE_PROBABILITY)
        .map((marketplace) =>
          generateOrder(Math.random, { sellerId, marketplace }, simulator.getNowMs()),
        ),
    );
    simulator.addScenario({ orders });
  }, SALE_INTERVAL_MS);
}
