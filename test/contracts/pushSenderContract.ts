import { beforeEach, describe, expect, test } from 'vitest';
import type { PushSender } from '../../backend/src/pushSender';
import { createPushMessage } from './pushMessage';

type Subject = {
  sender: PushSender;
  /** The same adapter, pointed at an address where no vendor answers. */
  disconnectedSender: PushSender;
  token: string;
  unregisteredToken: string;
  /** The messages that reached the device behind `token`. */
  listDeliveries: () => Promise<object[]>;
};

/** `createSubject` runs before each test, and must give a device that has received nothing. */
export function describePushSender(name: string, createSubject: () => Promise<Subject>): void {
  describe(`${name} meets the PushSender contract`, () => {
    let subject: Subject;

    beforeEach(async () => {
      subject = await createSubject();
    });

    test('an accepted message reaches the device with every field', async () => {
      const message = createPushMessage();

      expect(await subject.sender.send(subject.token, message)).toBe('accepted');

      await expect.poll(subject.listDeliveries).toMatchObject([message]);
    });

    test('a repeat of a message is accepted', async () => {
      const message = createPushMessage();
      await subject.sender.send(subject.token, message);

      expect(await subject.sender.send(subject.token, message)).toBe('accepted');
    });

    test('an unregistered token is refused without an error', async () => {
      expect(await subject.sender.send(subject.unregisteredToken, createPushMessage())).toBe(
        'refused',
      );
    });

    test('an unreachable vendor is an error, so that the push is retried', async () => {
      await expect(
        subject.disconnectedSender.send(subject.token, createPushMessage()),
      ).rejects.toThrow();
    });
  });
}
