import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { SECOND_MS } from '../../../core/time';
import { getAccountReference } from './accounts';

export type RateLimit = { name: string; tokensPerSecond: number; burst: number };

/** `tokenCount` is negative while reserved calls are waiting for their turn. */
export type RateBucket = { tokenCount: number; updatedAtMs: number };

type Reservation = {
  callCount: number;
  nowMs: number;
  /** A call that would wait longer gets no token. */
  maxDelayMs: number;
  /** Tokens to leave for more urgent calls. */
  reserveCount?: number;
};

/** Returns the bucket's next state and the delay of each call that got a token. */
export function takeTokens(
  bucket: RateBucket | undefined,
  { tokensPerSecond, burst }: RateLimit,
  { callCount, nowMs, maxDelayMs, reserveCount = 0 }: Reservation,
): { bucket: RateBucket; delaysMs: number[] } {
  const { tokenCount, updatedAtMs } = bucket ?? { tokenCount: burst, updatedAtMs: nowMs };
  const tokenIntervalMs = SECOND_MS / tokensPerSecond;
  const availableCount = Math.min(
    burst,
    tokenCount + Math.max(0, nowMs - updatedAtMs) / tokenIntervalMs,
  );

  const delaysMs = Array.from({ length: callCount }, (_, index) => {
    const missingCount = index + 1 + reserveCount - availableCount;
    return Math.max(0, Math.ceil(missingCount * tokenIntervalMs));
  }).filter((delayMs) => delayMs <= maxDelayMs);

  return {
    bucket: {
      tokenCount: availableCount - delaysMs.length,
      updatedAtMs: Math.max(nowMs, updatedAtMs),
    },
    delaysMs,
  };
}

/**
 * Mirrors Amazon's token bucket for one account and operation, across phones and instances.
 * Returns one delay per granted call, which can be fewer than `reservation.callCount`.
 */
export function reserveAccountCalls(
  firestore: Firestore,
  sellerId: string,
  limit: RateLimit,
  reservation: Reservation,
): Promise<number[]> {
  const accountReference = getAccountReference(firestore, sellerId);
  const reference = accountReference
    .collection('rateBuckets')
    .doc(limit.name) as DocumentReference<RateBucket>;
  return firestore.runTransaction(async (transaction) => {
    const storedBucket = (await transaction.get(reference)).data();
    // Buckets are deleted with their account, so only a new one needs this check.
    if (!storedBucket && !(await transaction.get(accountReference)).exists) return [];
    const { bucket, delaysMs } = takeTokens(storedBucket, limit, reservation);
    if (delaysMs.length > 0) transaction.set(reference, bucket);
    return delaysMs;
  });
}
