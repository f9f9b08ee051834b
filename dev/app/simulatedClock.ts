import type { Clock } from '../../src/services/deviceServices';
import { devStorage } from './devStorage';
import { subscribeToSimulator } from './simulatorConnection';

const OFFSET_KEY = 'soldbell.dev.clockOffsetMs';

export function createSimulatedClock(): Clock {
  // The last known offset serves an offline launch.
  let offsetMs = Number(devStorage.getItem(OFFSET_KEY));
  subscribeToSimulator<{ offsetMs: number }>('clock', (clock) => {
    offsetMs = clock.offsetMs;
    devStorage.setItem(OFFSET_KEY, String(offsetMs));
  });
  return {
    getNowMs: () => Date.now() + offsetMs,
    onAdjust: (listener) => subscribeToSimulator('clock', listener),
  };
}
