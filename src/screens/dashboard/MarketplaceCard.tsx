import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ChannelSummary } from '../../../core/salesSummary';
import CountryFlag from '../../components/CountryFlag';
import LabeledFigure from '../../components/LabeledFigure';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import ToneTag from '../../components/ToneTag';
import { formatMinorAmount, formatCount } from '../../i18n/figures';
import { getChannelName } from '../../i18n/names';
import { useSalesProgressStore } from '../../stores/salesProgressStore';
import { gaps } from '../../theme';

type MarketplaceCardProps = { summary: ChannelSummary; style?: StyleProp<ViewStyle> };

export default function MarketplaceCard({ summary, style }: MarketplaceCardProps) {
  const { t } = useTranslation();
  const { channel, orderCount, unitCount, salesMinor, isComplete } = summary;
  const { countryCode, currency } = channel.marketplace;
  const hasFailed = useSalesProgressStore((state) => Boolean(state.errorCodes[channel.key]));
  const hasNoSales = isComplete && orderCount === 0;

  return (
    <SurfaceCard testID={`marketplace-card-${countryCode}`} style={[styles.card, style]}>
      <View style={styles.header}>
        <CountryFlag countryCode={countryCode} size={14} />
        <ThemedText variant="strong" style={styles.name}>
          {getChannelName(channel)}
        </ThemedText>
      </View>
      <LabeledFigure
        label={t('dashboard.sales')}
        value={formatMinorAmount(salesMinor, currency)}
        variant="title"
      />
      <LabeledFigure
        layout="inline"
        label={t('dashboard.units')}
        value={formatCount(unitCount)}
        color="text"
      />
      <LabeledFigure
        layout="inline"
        label={t('dashboard.orders')}
        value={formatCount(orderCount)}
        color="text"
      />
      {(hasNoSales || hasFailed) && (
        <View style={styles.tags}>
          {hasNoSales && <ToneTag label={t('dashboard.noSales')} />}
          {hasFailed && <ToneTag tone="warning" label={t('dashboard.notUpdated')} />}
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: gaps.small, padding: gaps.large },
  header: { flexDirection: 'row', alignItems: 'center', gap: gaps.small, minHeight: 20 },
  name: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.tight },
});
