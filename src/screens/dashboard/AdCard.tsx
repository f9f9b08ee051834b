import type { StyleProp, ViewStyle } from 'react-native';
import type { ChannelAds } from '../../../core/adSummary';
import type { ChannelSummary } from '../../../core/salesSummary';

export default function AdCard(_props: {
  summary: ChannelSummary;
  channelAds: ChannelAds[];
  style?: StyleProp<ViewStyle>;
}) {
  return null;
}
