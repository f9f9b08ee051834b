import seedrandom from 'seedrandom';
import type { Account, ScenarioInput } from '../scenario';
import { getStore } from '../stores';
import { DAY_MS } from '../time';

const CATALOG = [
  { title: 'Enamel camp mug, 350 ml', priceUsd: 15 },
  { title: 'Pre-seasoned cast iron skillet, 26 cm', priceUsd: 40 },
  { title: 'Oak pepper mill with ceramic grinder', priceUsd: 28 },
  { title: 'Bamboo chopsticks, 5 pairs', priceUsd: 10 },
  { title: 'Stonewashed linen apron with cross-back straps and two pockets', priceUsd: 33 },
  { title: 'Pour-over coffee dripper', priceUsd: 22 },
  { title: 'Walnut end-grain chopping board', priceUsd: 65 },
  { title: 'Beeswax food wraps, set of 3', priceUsd: 13 },
].map((product, index) => ({ ...product, asin: `B0DEMO000${index + 1}` }));

const CAMPAIGN_TYPES = [
  { name: 'Best sellers, exact', adProduct: 'SPONSORED_PRODUCTS', spendShare: 0.5 },
  { name: 'Catalogue, automatic', adProduct: 'SPONSORED_PRODUCTS', spendShare: 0.25 },
  { name: 'Brand banner', adProduct: 'SPONSORED_BRANDS', spendShare: 0.15 },
  { name: 'Remarketing', adProduct: 'SPONSORED_DISPLAY', spendShare: 0.1 },
];

// Only makes generated prices look plausible.
const PRICE_SCALES: Record<string, number> = {
  AED: 4,
  AUD: 1.5,
  BRL: 5,
  CAD: 1.4,
  EGP: 50,
  GBP: 0.8,
  INR: 80,
  JPY: 150,
  MXN: 18,
  PLN: 4,
  SAR: 4,
  SEK: 10,
  SGD: 1.3,
  TRY: 40,
  ZAR: 18,
};

type GeneratorOptions = {
  seed: string;
  nowMs: number;
  dayCount: number;
  accounts: Account[];
  /** In each account's first marketplace at the end of the history. The others sell less. */
  ordersPerDay: number;
};

type Random = () => number;
type Rows = Required<Pick<ScenarioInput, 'orders' | 'returns' | 'campaigns' | 'adDays' | 'health'>>;
type Storefront = { sellerId: string; marketplace: string };

function formatLocalAmount(amountUsd: number, marketplace: string): string {
  const { currency, fractionDigits } = getStore(marketplace);
  return (amountUsd * (PRICE_SCALES[currency] ?? 1)).toFixed(fractionDigits);
}

function pickProduct(random: Random) {
  // Squaring favours the first products, as real catalogues have best sellers.
  return CATALOG[Math.floor(random() ** 2 * CATALOG.length)] as (typeof CATALOG)[number];
}

export function generateOrder(random: Random, storefront: Storefront, atMs: number) {
  const { asin, priceUsd } = pickProduct(random);
  const generateDigits = () => String(Math.floor(random() * 1e7)).padStart(7, '0');
  return {
    ...storefront,
    id: `302-${generateDigits()}-${generateDigits()}`,
    at: new Date(atMs).toISOString(),
    asin,
    quantity: random() < 0.85 ? 1 : 2,
    unitPrice: formatLocalAmount(priceUsd - 0.01, storefront.marketplace),
    fulfilledBy: random() < 0.8 ? ('AMAZON' as const) : ('MERCHANT' as const),
  };
}

/** Demand grows towards today, and peaks before Christmas and on Sundays. */
function getDemandFactor(dayStartMs: number, nowMs: number): number {
  const date = new Date(dayStartMs);
  const growth = Math.max(0.2, 1 - (nowMs - dayStartMs) / DAY_MS / 1600);
  return growth * (date.getUTCMonth() >= 10 ? 1.5 : 1) * (date.getUTCDay() === 0 ? 1.25 : 1);
}

function generateCampaigns(storefront: Storefront, firstId: number) {
  return CAMPAIGN_TYPES.map(({ name, adProduct, spendShare }, index) => {
    const id = String(firstId + index);
    const formatBid = (bidUsd: number) => formatLocalAmount(bidUsd, storefront.marketplace);
    const targets = [
      { id: `${id}01`, bid: formatBid(0.8) },
      { id: `${id}02`, bid: formatBid(0.65) },
    ];
    const defaultBid = adProduct === 'SPONSORED_BRANDS' ? undefined : formatBid(0.4 + index / 10);
    const campaign = {
      ...storefront,
      id,
      name: `${name} ${storefront.marketplace}`,
      adProduct,
      dailyBudget: formatLocalAmount(60, storefront.marketplace),
      adGroups: [{ id: `${id}0`, defaultBid, targets }],
    };
    return { campaign, spendShare };
  });
}

function addStorefrontRows(
  rows: Rows,
  options: GeneratorOptions,
  storefront: Storefront,
  rank: number,
): void {
  const { seed, nowMs, dayCount, ordersPerDay } = options;
  const random = seedrandom(`${seed} ${storefront.sellerId} ${storefront.marketplace}`);
  const campaigns = generateCampaigns(storefront, 100_000 + rows.campaigns.length);
  rows.campaigns.push(...campaigns.map(({ campaign }) => campaign));
  rows.health.push({ ...storefront, score: 204 + Math.floor(random() * 300) });

  for (let daysAgo = 0; daysAgo < dayCount; daysAgo += 1) {
    const dayStartMs = nowMs - (nowMs % DAY_MS) - daysAgo * DAY_MS;
    const elapsedMs = Math.min(DAY_MS, nowMs - dayStartMs);
    const demand =
      (ordersPerDay / rank) * getDemandFactor(dayStartMs, nowMs) * (elapsedMs / DAY_MS);
    const orderCount = Math.round(demand * (0.7 + random() * 0.6));

    for (let index = 0; index < orderCount; index += 1) {
      const atMs = dayStartMs + Math.floor(random() * elapsedMs);
      const order = generateOrder(random, storefront, atMs);
      rows.orders.push(order);
      if (random() < 0.04) {
        const returnedAt = new Date(atMs + (4 + random() * 14) * DAY_MS).toISOString();
        rows.returns.push({ orderId: order.id, at: returnedAt, quantity: 1 });
      }
    }

    for (const { campaign, spendShare } of campaigns) {
      const { asin, priceUsd } = pickProduct(random);
      const clicks = Math.round(demand * 4 * spendShare * (0.6 + random() * 0.8));
      const orders = Math.round(clicks * (0.04 + random() * 0.1));
      if (clicks === 0) continue;
      rows.adDays.push({
        campaignId: campaign.id,
        date: new Date(dayStartMs).toISOString().slice(0, 10),
        asin: campaign.adProduct === 'SPONSORED_BRANDS' ? null : asin,
        spend: formatLocalAmount(clicks * (0.4 + random() * 0.3), storefront.marketplace),
        sales: formatLocalAmount(orders * priceUsd, storefront.marketplace),
        orders,
        clicks,
        impressions: clicks * Math.round(150 + random() * 200),
      });
    }
  }
}

/** Generates a seller's history. The same options give the same scenario. */
export function generateScenario(options: GeneratorOptions) {
  const rows: Rows = { orders: [], returns: [], campaigns: [], adDays: [], health: [] };
  for (const { sellerId, marketplaces } of options.accounts) {
    marketplaces.forEach((marketplace, index) =>
      addStorefrontRows(rows, options, { sellerId, marketplace }, index + 1),
    );
  }
  return {
    ...rows,
    now: new Date(options.nowMs).toISOString(),
    accounts: options.accounts,
    products: CATALOG,
  };
}
