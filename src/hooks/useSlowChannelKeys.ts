import { useEffect, useState } from 'react';
import { useSalesProgressStore } from '../stores/salesProgressStore';

const SLOW_SYNC_MS = 3000;
const NO_KEYS: string[] = [];

/** The channels that are still unanswered once a sync has lasted `SLOW_SYNC_MS`. */
export function useSlowChannelKeys(): string[] {
  const [isSlow, setIsSlow] = useState(false);
  const isSyncing = useSalesProgressStore((state) => state.syncingKeys.length > 0);

  useEffect(() => {
    if (!isSyncing) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_SYNC_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isSyncing]);

  return useSalesProgressStore((state) => (isSlow ? state.syncingKeys : NO_KEYS));
}
