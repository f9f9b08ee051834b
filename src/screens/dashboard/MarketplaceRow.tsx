import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { ChannelAds } from '../../../core/adSummary';
import type { ChannelSummary } from '../../../core/salesSummary';
import { getReadableWidth } from '../../components/figureWidth';
import { formatMinorAmount } from '../../i18n/figures';
import { gaps } from '../../theme';
import AdCard from './AdCard';
import MarketplaceCard from './MarketplaceCard';

// With large text or a long amount the two cards no longer fit side by side, and stack.
const MIN_CARD_WIDTH = 136;

type MarketplaceRowProps = { summary: ChannelSummary; channelAds: ChannelAds[] };

function MarketplaceRow({ summary, channelAds }: MarketplaceRowProps) {
  const salesText = formatMinorAmount(summary.salesMinor, summary.channel.marketplace.currency);
  const flexBasis = Math.max(
    MIN_CARD_WIDTH * PixelRatio.getFontScale(),
    getReadableWidth(salesText) + 2 * gaps.large,
  );
  const cardStyle = [styles.card, { flexBasis }];
  return (
    <View style={styles.row}>
      <MarketplaceCard summary={summary} style={cardStyle} />
      <AdCard summary={summary} channelAds={channelAds} style={cardStyle} />
    </View>
  );
}

/** A summary's figures follow from its channel, series and range. */
function haveSameFigures(previous: MarketplaceRowProps, next: MarketplaceRowProps): boolean {
  return (
    previous.channelAds === next.channelAds &&
    previous.summary.channel === next.summary.channel &&
    previous.summary.series === next.summary.series &&
    shallow(previous.summary.range, next.summary.range)
  );
}

export default memo(MarketplaceRow, haveSameFigures);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.small },
  card: { flexGrow: 1, flexShrink: 1 },
});
