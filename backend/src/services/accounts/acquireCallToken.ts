import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import { reserveAccountCalls, type RateLimit } from '../../db/rateBuckets';

const DEFAULT_MAX_DELAY_MS = 2 * SECOND_MS;

/** Waits for one token of `limit`. Returns false if none is available within `maxDelayMs`. */
export async function acquireCallToken(
  { firestore, getNowMs }: BackendContext,
  sellerId: string,
  limit: RateLimit,
  { maxDelayMs = DEFAULT_MAX_DELAY_MS, reserveCount = 0 } = {},
): Promise<boolean> {
  const reservation = { callCount: 1, nowMs: getNowMs(), maxDelayMs, reserveCount };
  const [delayMs] = await reserveAccountCalls(firestore, sellerId, limit, reservation);
  if (delayMs === undefined) return false;
  await delay(delayMs);
  return true;
}
