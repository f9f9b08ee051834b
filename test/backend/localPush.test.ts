import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { createLocalPushService } from '../../dev/app/localPushService';
import { connectToSimulator, subscribeToSimulator } from '../../dev/app/simulatorConnection';
import { createLocalPushSender } from '../../dev/functions/localPushSender';
import { describePushSender } from '../contracts/pushSenderContract';
import { describePushService } from '../contracts/pushServiceContract';
import { listPushes } from '../support/alerts';
import { startTestStack, type TestStack } from '../support/testStack';

let stack: TestStack;

// These three need React Native, which Node cannot load.
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('../../dev/app/devAddresses', () => ({ getDevAddresses: () => stack.addresses }));
vi.mock('../../dev/app/devStorage', () => {
  const values = new Map<string, string>();
  return { devStorage: { getItem: values.get.bind(values), setItem: values.set.bind(values) } };
});

beforeAll(async () => {
  stack = await startTestStack();
  connectToSimulator();
  await new Promise((resolve) => subscribeToSimulator('clock', resolve));
});
beforeEach(() => stack.simulator.loadScenario({}));
afterAll(() => stack.stop());

describePushSender('the local sender', async () => ({
  sender: createLocalPushSender(stack.addresses.simulatorUrl),
  disconnectedSender: createLocalPushSender(`${stack.addresses.simulatorUrl}/missing`),
  token: 'local-1',
  unregisteredToken: 'uninstalled',
  listDeliveries: () => listPushes(stack),
}));

describePushService('the local service', async () => ({
  push: createLocalPushService(),
  device: {
    setPermission: (permission) =>
      stack.control.sendRequest('POST', 'push-permission', { permission }),
    deliverPush: createLocalPushSender(stack.addresses.simulatorUrl).send,
    tapPush: (pushId) => stack.control.sendRequest('POST', `pushes/${pushId}/tap`),
    readBadgeCount: async () => (await stack.control.sendRequest('GET', 'badge')).count,
  },
}));
