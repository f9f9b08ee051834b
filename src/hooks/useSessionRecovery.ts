import { useEffect } from 'react';
import { navigationRef } from '../navigation';
import { maintainSession } from '../services/session/maintainSession';

/** Starts after the first screen has rendered, so it never delays the stored headline. */
export function useSessionRecovery(): void {
  useEffect(() => {
    let stopMaintenance = navigationRef.isReady() ? maintainSession() : undefined;
    const unsubscribe = navigationRef.addListener('ready', () => {
      stopMaintenance ??= maintainSession();
    });
    return () => {
      unsubscribe();
      stopMaintenance?.();
    };
  }, []);
}
