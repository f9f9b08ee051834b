import type { ChannelAds } from '../../../core/adSummary';
import type { SalesSummary } from '../../../core/salesSummary';

export default function AdTotalsCard(_props: { summary: SalesSummary; channelAds: ChannelAds[] }) {
  return null;
}
