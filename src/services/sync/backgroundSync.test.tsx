import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { OperationError } from '../../../core/errors';
import { getMarketplace } from '../../../core/marketplaces';
import { SYNC_TIME_MS, installTestServices, storeSeller } from '../../../test/support/storedSeller';
import { setAccountRevoked } from '../../stores/accountsStore';
import { streamFromBackend } from '../api/backend';
import { registerBackgroundSync } from './backgroundSync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => {
  const actual = jest.requireActual('expo-background-task');
  return {
    ...actual,
    getStatusAsync: async () => actual.BackgroundTaskStatus.Available,
    registerTaskAsync: jest.fn(),
  };
});
jest.mock('../api/backend', () => ({ streamFromBackend: jest.fn() }));

const setBadge = jest.fn();

async function streamFiveOrdersEach(_name, { marketplaceIds }, onChunk): Promise<void> {
  for (const marketplaceId of marketplaceIds) {
    onChunk({
      ok: true,
      marketplaceId,
      currency: getMarketplace(marketplaceId).currency,
      fetchedAtMs: SYNC_TIME_MS,
      start: '2027-01-07',
      rows: [[5, 5, 5000]],
    });
  }
}

function runTask(): Promise<BackgroundTaskResult> {
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall;
  return executeTask();
}

beforeEach(async () => {
  jest.mocked(streamFromBackend).mockImplementation(streamFiveOrdersEach);
  await installTestServices({ push: { setBadge }, widgetPublisher: { publish: jest.fn() } });
  registerBackgroundSync();
  await storeSeller({ GB: [1, 1, 1000] }, 'SELLER1');
  await storeSeller({ US: [1, 1, 1000] }, 'SELLER2');
});

test('the defined task is scheduled at the minimum interval', () => {
  const [taskName] = jest.mocked(defineTask).mock.lastCall;

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('the task syncs every account and publishes before it returns', async () => {
  expect(await runTask()).toBe(BackgroundTaskResult.Success);

  expect(setBadge.mock.calls).toEqual([[10]]);
});

test('one failing account does not keep the other from being published', async () => {
  jest.mocked(streamFromBackend).mockRejectedValueOnce(new OperationError('network', 'offline'));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);

  expect(setBadge.mock.calls).toEqual([[6]]);
});

test('the task skips a revoked account', async () => {
  setAccountRevoked('SELLER1', true);

  await runTask();

  const requests = jest.mocked(streamFromBackend).mock.calls.map(([, request]) => request);
  expect(requests).toMatchObject([{ sellerId: 'SELLER2' }]);
});
