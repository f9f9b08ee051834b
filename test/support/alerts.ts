import { getAlertSettingsPath } from '../../core/contracts/alerts';
import type { RecordedPush } from '../../dev/simulator/device/pushControl';
import type { ScenarioInput } from '../../dev/simulator/scenario';
import { getStore } from '../../dev/simulator/stores';
import type { TestPhone } from './testPhone';
import type { TestStack } from './testStack';

export const SELLER_ID = 'A1BELL';
export const ORDER_SEARCH_PATH = '/orders/2026-01-01/orders';
export const HEALTH_INTERVAL_MINUTES = 240;
const ASIN = 'B000000001';

export const alertScenario = {
  now: '2027-01-07T09:00:00Z',
  accounts: [{ sellerId: SELLER_ID, marketplaces: ['DE', 'GB'] }],
  products: [{ asin: ASIN, title: 'Enamel camp mug' }],
  health: [{ marketplace: 'DE', score: 248 }],
  campaigns: [
    { id: '11', marketplace: 'DE', name: 'Mugs DE', dailyBudget: '200.00' },
    { id: '12', marketplace: 'GB', name: 'Mugs GB', dailyBudget: '200.00' },
  ],
} satisfies ScenarioInput;

type OrderRow = NonNullable<ScenarioInput['orders']>[number];

/** One unit at 19.99 in Germany, placed now unless `fields` say otherwise. */
export function createOrder(stack: TestStack, fields: Partial<OrderRow> = {}): OrderRow {
  const at = new Date(stack.simulator.getNowMs()).toISOString();
  return {
    id: '111-0000001-0000001',
    marketplace: 'DE',
    at,
    asin: ASIN,
    quantity: 1,
    unitPrice: '19.99',
    ...fields,
  };
}

export async function placeOrder(stack: TestStack, fields?: Partial<OrderRow>): Promise<OrderRow> {
  const order = createOrder(stack, fields);
  await stack.control.addRows({ orders: [order] });
  return order;
}

/** Sets a campaign's spend for the day, and moves the clock to the next spend poll. */
export async function pollSpendOf(
  { control }: TestStack,
  spend: string,
  { campaignId = '11', date = '2027-01-07' } = {},
): Promise<void> {
  await control.addRows({ adDays: [{ campaignId, date, asin: ASIN, spend }] });
  await control.jumpClock(14);
  await control.advanceClock(1);
}

/** Moves the clock until the next performance report has been read. */
export async function pollNextHealthReport({ control }: TestStack): Promise<void> {
  await control.jumpClock(HEALTH_INTERVAL_MINUTES);
  await control.advanceClock(3);
}

export function listPushes(stack: TestStack): Promise<RecordedPush[]> {
  return stack.control.sendRequest('GET', 'pushes');
}

/** Marketplaces are country codes. */
type AlertChoices = {
  sale?: string[];
  health?: string[];
  spendLimitsMinor?: Record<string, number>;
  registration?: object;
};

export async function enableAlerts(
  stack: TestStack,
  phone: TestPhone,
  { sale = [], health = [], spendLimitsMinor = {}, registration }: AlertChoices,
): Promise<void> {
  const getId = (countryCode: string) => getStore(countryCode).id;
  const limitEntries = Object.entries(spendLimitsMinor).map(([code, limit]) => [
    getId(code),
    limit,
  ]);
  await stack.firestore.doc(getAlertSettingsPath(String(phone.userId), SELLER_ID)).set({
    saleMarketplaceIds: sale.map(getId),
    healthMarketplaceIds: health.map(getId),
    spendLimitsMinor: Object.fromEntries(limitEntries),
  });
  await phone.callOperation('registerForAlerts', {
    pushToken: `local-${phone.userId}`,
    localeTag: 'en-US',
    changedAtMs: stack.simulator.getNowMs(),
    ...registration,
  });
}
