import type { PushMessage } from '../../core/contracts/alerts';
import type { Unsubscribe } from './deviceServices';

export type PushPermission = 'granted' | 'denied';

export type ReceivedPush = PushMessage & {
  /** True when the user tapped the system's notification, false when it reached the open app. */
  wasTapped: boolean;
};

/** The phone's side of a push vendor. test/contracts/pushServiceContract.ts checks an adapter. */
export type PushService = {
  /** Prompts on first use only. Later calls return the system's current setting. */
  requestPermission(): Promise<PushPermission>;
  /** The address of this install for the server's `PushSender`. Needs no permission. */
  getToken(): Promise<string>;
  /** The first listener also gets the tap that launched the app. */
  onReceive(listener: (push: ReceivedPush) => void): Unsubscribe;
  /** Zero removes the badge. */
  setBadge(count: number): Promise<void>;
};
