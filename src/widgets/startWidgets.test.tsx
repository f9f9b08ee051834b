import { setImmediate as flushPromises } from 'node:timers/promises';
import { buildAccount, installTestServices, storeSeller } from '../../test/support/storedSeller';
import { salesTable } from '../services/figures/salesTable';
import { KEY_PREFIX, writeStoredValues } from '../services/figures/storedValues';
import { getChannels, useAccountsStore } from '../stores/accountsStore';
import {
  finishChannelSync,
  startChannelSyncs,
  useSalesProgressStore,
} from '../stores/salesProgressStore';
import { publishToday } from './publishToday';
import { startWidgets } from './startWidgets';

const publish = jest.fn();
const setBadge = jest.fn();
const services = { push: { setBadge }, widgetPublisher: { publish } };
let launchPublishCount: number;

function getPublishedContents() {
  const [[firstEntry]] = publish.mock.lastCall;
  return firstEntry.contents;
}

async function syncChannels(finishedCount = Infinity): Promise<void> {
  const channelKeys = getChannels().map(({ key }) => key);
  startChannelSyncs(channelKeys);
  for (const channelKey of channelKeys.slice(0, finishedCount)) {
    finishChannelSync(channelKey, null);
    await flushPromises();
  }
}

// The stores restore once per process, so there is one launch for the whole file.
beforeAll(async () => {
  await installTestServices(services);
  const storedAccounts = { ...useAccountsStore.getState(), accounts: [buildAccount(['GB'])] };
  await writeStoredValues([[`${KEY_PREFIX}:accounts`, storedAccounts]]);
  startWidgets();
  await flushPromises();
  launchPublishCount = publish.mock.calls.length;
});

beforeEach(async () => {
  await installTestServices(services);
  useSalesProgressStore.setState(useSalesProgressStore.getInitialState());
  await flushPromises();
  jest.clearAllMocks();
});

test('a launch with a stored account leaves the widgets as they are', () => {
  expect(launchPublishCount).toBe(0);
});

test('a sync of several marketplaces sets the badge once, to today’s order count', async () => {
  await storeSeller({ GB: [1, 1, 1000], DE: [2, 2, 2000] });

  await syncChannels();

  expect(setBadge.mock.calls).toEqual([[3]]);
});

test('an account that is still syncing does not delay another’s publish', async () => {
  await storeSeller({ GB: [1, 1, 1000] }, 'SELLER1');
  await storeSeller({ US: null }, 'SELLER2');

  await syncChannels(1);

  expect(getPublishedContents().TodayOrders).toMatchObject({
    figures: ['1+'],
    note: 'Without United States',
  });
});

test('a first sync that stores nothing shows unknown figures, not zero', async () => {
  await storeSeller({ GB: null });

  await syncChannels();

  expect(getPublishedContents().TodayOrders).toMatchObject({
    figures: ['—'],
    status: 'Not updated yet',
  });
});

test('currencies without a sale today come last', async () => {
  await storeSeller({ GB: [0, 0, 0], DE: [2, 2, 2000] });
  await salesTable.writeSeries(getChannels()[0], { start: '2027-01-06', rows: [[1, 1, 1000]] }, 0);

  await syncChannels();

  expect(getPublishedContents().TodaySales.figures).toEqual(['€20.00', '£0.00']);
});

test('disconnecting one account leaves only the other’s figures', async () => {
  await storeSeller({ GB: [1, 1, 1000] }, 'SELLER1');
  await storeSeller({ US: [2, 2, 2000] }, 'SELLER2');

  useAccountsStore.setState(({ accounts }) => ({ accounts: accounts.slice(1) }));
  await flushPromises();

  expect(getPublishedContents().TodaySales.figures).toEqual(['$20.00']);
});

test('a failing badge does not keep the widgets from updating', async () => {
  await storeSeller({ GB: [1, 1, 1000] });
  setBadge.mockRejectedValueOnce(new Error('setBadge failed'));

  await expect(publishToday()).rejects.toThrow('setBadge failed');

  expect(getPublishedContents().TodayOrders.figures).toEqual(['1']);
});
