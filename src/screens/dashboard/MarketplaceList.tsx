import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { ChannelAds } from '../../../core/adSummary';
import type { SalesSummary } from '../../../core/salesSummary';
import SectionHeading from '../../components/SectionHeading';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import { joinChannelNames } from '../../i18n/names';
import { gaps } from '../../theme';
import AdCard from './AdCard';
import MarketplaceCard from './MarketplaceCard';

// With large text the two cards no longer fit side by side, and stack.
const MIN_CARD_WIDTH = 136;

type MarketplaceListProps = { summary: SalesSummary; channelAds: ChannelAds[] };

export default function MarketplaceList({ summary: { activeChannels, inactiveChannels }, channelAds }: MarketplaceListProps) {
  const { t } = useTranslation();
  const cardStyle = [styles.card, { flexBasis: MIN_CARD_WIDTH * PixelRatio.getFontScale() }];

  return (
    <>
      <SectionHeading title={t('dashboard.marketplaces')} />
      {activeChannels.map((channelSummary) => (
        <View key={channelSummary.channel.key} style={styles.row}>
          <MarketplaceCard summary={channelSummary} style={cardStyle} />
          <AdCard summary={channelSummary} channelAds={channelAds} style={cardStyle} />
        </View>
      ))}
      {inactiveChannels.length > 0 && (
        <SurfaceCard testID="inactive-marketplaces">
          <ThemedText variant="caption" color="textMuted">
            {t('dashboard.inactive', { names: joinChannelNames(inactiveChannels) })}
          </ThemedText>
        </SurfaceCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.small },
  card: { flexGrow: 1, flexShrink: 1 },
});
