import { create } from 'zustand';
import type { ErrorCode } from '../../core/errors';

type SalesProgress = {
  syncingKeys: string[];
  /** The outcome of each channel's last finished sync, by channel key. */
  errorCodes: Partial<Record<string, ErrorCode | null>>;
};

export const useSalesProgressStore = create<SalesProgress>(() => ({
  syncingKeys: [],
  errorCodes: {},
}));

export function isChannelSyncing(channelKey: string): boolean {
  return useSalesProgressStore.getState().syncingKeys.includes(channelKey);
}

export function startChannelSyncs(channelKeys: string[]): void {
  useSalesProgressStore.setState(({ syncingKeys }) => ({
    syncingKeys: [...syncingKeys, ...channelKeys],
  }));
}

export function finishChannelSync(channelKey: string, errorCode: ErrorCode | null): void {
  useSalesProgressStore.setState(({ syncingKeys, errorCodes }) => ({
    syncingKeys: syncingKeys.filter((key) => key !== channelKey),
    errorCodes: { ...errorCodes, [channelKey]: errorCode },
  }));
}
