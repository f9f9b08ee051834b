import type { PushMessage } from '../../core/contracts/alerts';

/** The server's side of a push vendor. test/contracts/pushSenderContract.ts checks an adapter. */
export type PushSender = {
  /**
   * Resolves with `accepted` once the vendor has the message, or with `refused` if it never will,
   * as for an unregistered token. Rejects on a temporary failure, and is then called again with
   * the same `message.id`.
   */
  send(token: string, message: PushMessage): Promise<'accepted' | 'refused'>;
};
