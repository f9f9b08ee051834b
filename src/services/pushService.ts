import type { Unsubscribe } from './deviceServices';

export type PushService = {
  requestPermission: () => Promise<'granted' | 'denied'>;
  getToken: () => Promise<string>;
  onReceive: (callback: (push: unknown) => void) => Unsubscribe;
  setBadge: (count: number) => Promise<void>;
};
