import { defineScenarioState, type Simulator } from './simulator';

type Quota = { perSecond: number; burst: number };

const getBuckets = defineScenarioState(
  () => new Map<string, { tokenCount: number; refilledAtMs: number }>(),
);

/** Takes one token from the bucket `key`, which refills by the simulated clock. */
export function tryConsumeQuota(
  simulator: Simulator,
  key: string,
  { perSecond, burst }: Quota,
): boolean {
  const nowMs = simulator.getNowMs();
  const bucket = getBuckets(simulator).get(key) ?? { tokenCount: burst, refilledAtMs: nowMs };
  const tokenCount = Math.min(
    burst,
    bucket.tokenCount + ((nowMs - bucket.refilledAtMs) / 1000) * perSecond,
  );
  if (tokenCount < 1) return false;
  getBuckets(simulator).set(key, { tokenCount: tokenCount - 1, refilledAtMs: nowMs });
  return true;
}
