import type { Period } from '../../core/periods';
import type { ChannelProductAds } from '../../core/productAdSpend';

/** One entry per channel whose account has connected ads, in the order of `useChannels`. */
export function useProductAds(_period: Period): {
  channelProducts: ChannelProductAds[];
  isLoading: boolean;
} {
  return { channelProducts: [], isLoading: false };
}
