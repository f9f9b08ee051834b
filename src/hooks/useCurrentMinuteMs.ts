import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { MINUTE_MS, SECOND_MS } from '../../core/time';
import { getDeviceServices, getNowMs } from '../services/deviceServices';

function getCurrentMinuteMs(): number {
  return Math.floor(getNowMs() / MINUTE_MS) * MINUTE_MS;
}

export function subscribeToTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, SECOND_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  const unsubscribeFromClock = getDeviceServices().clock.onAdjust(onChange);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
    unsubscribeFromClock();
  };
}

/** The time, floored to the minute. It renders once a minute, which includes every midnight. */
export function useCurrentMinuteMs(): number {
  return useSyncExternalStore(subscribeToTime, getCurrentMinuteMs);
}
