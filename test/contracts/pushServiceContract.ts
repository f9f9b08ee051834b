import { beforeEach, describe, expect, test, vi } from 'vitest';
import type { PushMessage } from '../../core/contracts/alerts';
import type { PushPermission, PushService, ReceivedPush } from '../../src/services/pushService';
import { createPushMessage } from './pushMessage';

/** What the suite needs from the phone's system and the push vendor. */
type DeviceDriver = {
  setPermission: (permission: PushPermission) => Promise<unknown>;
  deliverPush: (token: string, message: PushMessage) => Promise<unknown>;
  tapPush: (pushId: string) => Promise<unknown>;
  readBadgeCount: () => Promise<number>;
};

type Subject = { push: PushService; device: DeviceDriver };

/** `createSubject` runs before each test, and must give an open app that may show notifications. */
export function describePushService(name: string, createSubject: () => Promise<Subject>): void {
  describe(`${name} meets the PushService contract`, () => {
    let push: PushService;
    let device: DeviceDriver;
    let token: string;
    let received: ReceivedPush[];

    beforeEach(async () => {
      ({ push, device } = await createSubject());
      token = await push.getToken();
      received = [];
      return push.onReceive((event) => received.push(event));
    });

    test.each(['granted', 'denied'] as const)(
      'requestPermission reports %s',
      async (permission) => {
        await device.setPermission(permission);

        expect(await push.requestPermission()).toBe(permission);
      },
    );

    test('the token stays the same, and needs no permission', async () => {
      await device.setPermission('denied');

      expect(await push.getToken()).toBe(token);
    });

    test('a push arrives with every field, and a tap on it follows as an event of its own', async () => {
      const message = createPushMessage();

      await device.deliverPush(token, message);
      await device.tapPush(message.id);

      await expect
        .poll(() => received)
        .toEqual([
          { ...message, wasTapped: false },
          { ...message, wasTapped: true },
        ]);
    });

    test('a repeated id is collapsed', async () => {
      const [repeated, last] = [createPushMessage(), createPushMessage()];

      for (const message of [repeated, repeated, last]) await device.deliverPush(token, message);

      await expect.poll(() => received.map(({ id }) => id)).toEqual([repeated.id, last.id]);
    });

    test('an unsubscribed listener gets nothing', async () => {
      const listener = vi.fn();
      const unsubscribe = push.onReceive(listener);

      unsubscribe();
      await device.deliverPush(token, createPushMessage());

      await expect.poll(() => received).toHaveLength(1);
      expect(listener).not.toHaveBeenCalled();
    });

    test.each([12, 0])('setBadge(%i) replaces the count on the icon', async (count) => {
      await push.setBadge(3);

      await push.setBadge(count);

      expect(await device.readBadgeCount()).toBe(count);
    });
  });
}
