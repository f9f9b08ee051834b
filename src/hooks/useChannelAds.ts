import type { ChannelAds } from '../../core/adSummary';
import type { HistoryScope } from '../services/figures/dayRowTable';

const NO_ADS = { channelAds: [], isLoading: false };

/** One entry per channel, in the order of `useChannels`. */
export function useChannelAds(_scope: HistoryScope): {
  channelAds: ChannelAds[];
  isLoading: boolean;
} {
  return NO_ADS;
}
