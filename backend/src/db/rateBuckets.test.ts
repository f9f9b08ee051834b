import fc from 'fast-check';
import { expect, test } from 'vitest';
import { takeTokens } from './rateBuckets';

const LIMIT = { name: 'getOrderMetrics', tokensPerSecond: 0.5, burst: 15 };

test('no sequence of refreshes schedules more calls than Amazon’s bucket allows', () => {
  const refreshes = fc.array(
    fc.record({ gapMs: fc.nat(20_000), callCount: fc.integer({ min: 1, max: 16 }) }),
    { maxLength: 20 },
  );
  fc.assert(
    fc.property(refreshes, (sequence) => {
      let bucket;
      let nowMs = 0;
      const callTimesMs = [];
      for (const { gapMs, callCount } of sequence) {
        nowMs += gapMs;
        const result = takeTokens(bucket, LIMIT, { callCount, nowMs, maxDelayMs: 30_000 });
        bucket = result.bucket;
        callTimesMs.push(...result.delaysMs.map((delayMs) => nowMs + delayMs));
      }

      let amazonTokenCount = LIMIT.burst;
      let previousMs = 0;
      for (const callMs of callTimesMs.sort((first, second) => first - second)) {
        amazonTokenCount =
          Math.min(LIMIT.burst, amazonTokenCount + (callMs - previousMs) / 2000) - 1;
        previousMs = callMs;
        expect(amazonTokenCount).toBeGreaterThan(-0.001);
      }
    }),
  );
});

test('a low-priority call leaves the reserved tokens', () => {
  const { delaysMs } = takeTokens(undefined, LIMIT, {
    callCount: 10,
    nowMs: 0,
    maxDelayMs: 0,
    reserveCount: 12,
  });

  expect(delaysMs).toEqual([0, 0, 0]);
});
