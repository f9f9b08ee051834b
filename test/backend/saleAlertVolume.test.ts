import seedrandom from 'seedrandom';
import { expect } from 'vitest';
import type { BackendContext } from '../../backend/src/context';
import type { PushMessage } from '../../core/contracts/alerts';
import { DAY_MS, MINUTE_MS } from '../../core/time';
import { runDirectTick } from '../../dev/functions/createDevFunctions';
import {
  ORDER_SEARCH_PATH,
  SELLER_ID,
  alertScenario,
  createOrder,
  enableAlerts,
} from '../support/alerts';
import type { TestStack } from '../support/testStack';
import { test } from './fixtures';

const START_MS = Date.parse(alertScenario.now) + 5 * MINUTE_MS;
const TIMEOUT_MS = 240_000;

test.beforeEach(async ({ stack, phone }) => {
  await stack.control.loadScenario(alertScenario);
  await phone.connectSeller(SELLER_ID);
  await enableAlerts(stack, phone, { sale: ['DE'] });
});

async function addOrdersAt(stack: TestStack, timesMs: number[]): Promise<void> {
  const orders = timesMs.map((timeMs, index) =>
    createOrder(stack, { id: `order-${index}`, at: new Date(timeMs).toISOString() }),
  );
  await stack.control.addRows({ orders });
}

/** Sets the clock to each minute exactly, so that the real time of a run does not move it. */
async function runTicks(stack: TestStack, tickCount: number) {
  const sends: (PushMessage & { tickMs: number })[] = [];
  const context = await stack.createContext();
  for (let index = 0; index < tickCount; index += 1) {
    const tickMs = START_MS + index * MINUTE_MS;
    const pushSender: BackendContext['pushSender'] = {
      async send(_token, message) {
        sends.push({ ...message, tickMs });
        return 'accepted';
      },
    };
    stack.simulator.setClockOffset(tickMs - Date.now());
    await runDirectTick({ ...context, pushSender, getNowMs: () => stack.simulator.getNowMs() });
  }
  return sends;
}

async function listSearchStatuses({ control }: TestStack) {
  return [...new Set((await control.listCalls(ORDER_SEARCH_PATH)).map(({ status }) => status))];
}

test(
  'each of a day’s 300 orders is pushed once, by the third tick that shows it, with no 429',
  { timeout: TIMEOUT_MS },
  async ({ stack }) => {
    const random = seedrandom('a day of orders');
    const orderTimesMs = Array.from(
      { length: 300 },
      () => START_MS + Math.floor(random() * DAY_MS),
    ).sort();
    await addOrdersAt(stack, orderTimesMs);

    const sends = await runTicks(stack, 24 * 60 + 6);

    expect(sends.map(({ orderedAtMs }) => orderedAtMs)).toEqual(orderTimesMs);
    // Order search shows an order after two minutes, and the third tick is under three later.
    const delaysMs = sends.map(({ tickMs, orderedAtMs }) => tickMs - Number(orderedAtMs));
    expect(Math.max(...delaysMs)).toBeLessThan(5 * MINUTE_MS);
    expect(await listSearchStatuses(stack)).toEqual([200]);
  },
);

test(
  '2,500 changed orders are paged within the rate limit, and each is pushed once',
  { timeout: TIMEOUT_MS },
  async ({ stack }) => {
    const orderTimesMs = Array.from({ length: 2500 }, (_, index) => START_MS + index);
    await addOrdersAt(stack, orderTimesMs);

    const sends = await runTicks(stack, 45);

    expect(sends.map(({ orderedAtMs }) => orderedAtMs)).toEqual(orderTimesMs);
    expect(await listSearchStatuses(stack)).toEqual([200]);
  },
);
