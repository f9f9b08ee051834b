import { HttpError } from './httpError';
import type {
  Account,
  AdDay,
  Campaign,
  Health,
  Order,
  OrderReturn,
  Product,
  Scenario,
} from './scenario';

/** Everything that is true in the simulated marketplace. */
export class Ledger {
  reportMinutes = 0;
  salesLagMinutes = 0;
  loginUriHop = true;
  readonly accounts = new Map<string, Account>();
  readonly products = new Map<string, Product>();
  readonly orders = new Map<string, Order>();
  readonly returns = new Map<string, OrderReturn>();
  /** Keyed by `<sellerId>:<country code>`. */
  readonly health = new Map<string, Health>();
  readonly campaigns = new Map<string, Campaign>();
  readonly adDays = new Map<string, AdDay>();
  // Scanning all of a large seller's orders for each sales call would distort the benchmarks.
  private readonly ordersByStorefront = new Map<string, Order[]>();

  /** Adds the scenario's rows. A row replaces one with the same key. */
  addScenario(scenario: Scenario, nowMs: number): void {
    this.reportMinutes = scenario.reportMinutes ?? this.reportMinutes;
    this.salesLagMinutes = scenario.salesLagMinutes ?? this.salesLagMinutes;
    this.loginUriHop = scenario.loginUriHop ?? this.loginUriHop;

    this.ordersByStorefront.clear();
    for (const account of scenario.accounts) this.accounts.set(account.sellerId, account);
    for (const product of scenario.products) this.products.set(product.asin, product);
    for (const order of scenario.orders) {
      const createdAtMs = Date.parse(order.at);
      const updatedAtMs = this.orders.has(order.id) ? Math.max(nowMs, createdAtMs) : createdAtMs;
      this.orders.set(order.id, { ...this.assignSeller(order), createdAtMs, updatedAtMs });
    }
    for (const orderReturn of scenario.returns) this.returns.set(orderReturn.orderId, orderReturn);
    for (const row of scenario.health) {
      const health = this.assignSeller(row);
      this.health.set(`${health.sellerId}:${health.marketplace}`, health);
    }
    for (const campaign of scenario.campaigns)
      this.campaigns.set(campaign.id, this.assignSeller(campaign));
    for (const adDay of scenario.adDays)
      this.adDays.set(`${adDay.campaignId}:${adDay.date}:${adDay.asin}`, adDay);
  }

  /** The account's orders placed up to `untilMs`. A scenario may hold later ones. */
  listOrders(sellerId: string, untilMs: number): Order[] {
    return [...this.orders.values()].filter(
      (order) => order.sellerId === sellerId && order.createdAtMs <= untilMs,
    );
  }

  /** One account's orders in one marketplace, newest first. */
  listStorefrontOrders(sellerId: string, marketplace: string): readonly Order[] {
    const key = `${sellerId}:${marketplace}`;
    const orders =
      this.ordersByStorefront.get(key) ??
      this.listOrders(sellerId, Infinity)
        .filter((order) => order.marketplace === marketplace)
        .sort((first, second) => second.createdAtMs - first.createdAtMs);
    this.ordersByStorefront.set(key, orders);
    return orders;
  }

  private assignSeller<Row extends { sellerId?: string; marketplace: string }>(
    row: Row,
  ): Row & { sellerId: string } {
    const sellerId =
      row.sellerId ??
      [...this.accounts.values()].find(({ marketplaces }) => marketplaces.includes(row.marketplace))
        ?.sellerId;
    if (!sellerId)
      throw new HttpError(400, { error: `no account sells in marketplace ${row.marketplace}` });
    return { ...row, sellerId };
  }
}
