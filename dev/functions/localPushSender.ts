import type { PushSender } from '../../backend/src/pushSender';

const SEND_TIMEOUT_MS = 10_000;

/** Posts to the simulator, which lists each push and streams it to the dev app. */
export function createLocalPushSender(simulatorUrl: string): PushSender {
  return {
    async send(token, message) {
      const response = await fetch(`${simulatorUrl}/control/pushes`, {
        method: 'POST',
        body: JSON.stringify({ token, message }),
        signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      });
      const text = await response.text();
      if (response.status === 410) return 'refused';
      if (!response.ok)
        throw new Error(`/control/pushes returned HTTP ${response.status}: ${text}`);
      return 'accepted';
    },
  };
}
