import type { Simulator } from './simulator';
import { MINUTE_MS } from './time';

const TICK_INTERVAL_MS = MINUTE_MS;

/** Stands in for Cloud Scheduler: runs the backend's polling job once per real minute. */
export function startPolling(simulator: Simulator): void {
  setInterval(() => {
    simulator.callDevBackend('poll').catch((error) => console.error(`Polling failed: ${error}`));
  }, TICK_INTERVAL_MS);
}
