import { randomUUID } from 'expo-crypto';
import { SALE_SOUND, pushMessageSchema } from '../../core/contracts/alerts';
import type { PushPermission, PushService, ReceivedPush } from '../../src/services/pushService';
import { getDevAddresses } from './devAddresses';
import { devStorage } from './devStorage';
import { postToSimulator, subscribeToSimulator } from './simulatorConnection';

const TOKEN_KEY = 'soldbell.dev.pushToken';

function playSaleSound(): void {
  // A phone has no Audio, and a browser refuses to play before the first click on the page.
  if (typeof Audio === 'undefined') return;
  new Audio(`${getDevAddresses().simulatorUrl}/control/${SALE_SOUND}`).play().catch(() => {});
}

/** Receives pushes from the simulator, whose control panel holds the permission and the badge. */
export function createLocalPushService(): PushService {
  const listeners = new Set<(push: ReceivedPush) => void>();
  const receivedIds = new Set<string>();

  subscribeToSimulator<{ token: string; wasTapped: boolean }>('push', (event) => {
    if (event.token !== devStorage.getItem(TOKEN_KEY)) return;
    const push = { ...pushMessageSchema.parse(event), wasTapped: event.wasTapped };
    if (!push.wasTapped) {
      if (receivedIds.has(push.id)) return;
      receivedIds.add(push.id);
      if (push.sound === SALE_SOUND) playSaleSound();
    }
    for (const listener of listeners) listener(push);
  });

  return {
    async requestPermission() {
      const path = 'push-permission/request';
      return (await postToSimulator<{ permission: PushPermission }>(path, {})).permission;
    },
    async getToken() {
      const token = devStorage.getItem(TOKEN_KEY) ?? `local-${randomUUID()}`;
      devStorage.setItem(TOKEN_KEY, token);
      console.log(`Push token: ${token}`);
      return token;
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async setBadge(count) {
      // A real badge needs no network, so an unreachable simulator is not an error.
      await postToSimulator('badge', { count }).catch(() => {});
    },
  };
}
