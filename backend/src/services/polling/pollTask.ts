import type { BackendContext } from '../../context';
import type { AccountDocument } from '../../db/accounts';

/**
 * One idempotent part of an account's poll. `tickMs` is the tick's scheduled minute. Returns when
 * the task is next due, or null if it needs no further poll.
 */
export type PollTask = (
  context: BackendContext,
  account: AccountDocument,
  tickMs: number,
) => Promise<number | null>;
