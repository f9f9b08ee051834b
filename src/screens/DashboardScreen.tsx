import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { listAdvertisedChannelKeys } from '../../core/adSummary';
import { summarizeSales } from '../../core/salesSummary';
import ScrollPage from '../components/ScrollPage';
import SectionHeading from '../components/SectionHeading';
import SurfaceCard from '../components/SurfaceCard';
import ThemedText from '../components/ThemedText';
import { useChannelAds } from '../hooks/useChannelAds';
import { useChannelSeries } from '../hooks/useChannelSeries';
import { usePeriod } from '../hooks/usePeriod';
import { useRefresh } from '../hooks/useRefresh';
import { joinChannelNames } from '../i18n/names';
import { getHistoryScope } from '../services/figures/dayRowTable';
import { salesTable } from '../services/figures/salesTable';
import { gaps } from '../theme';
import AdCard from './dashboard/AdCard';
import AdTotalsCard from './dashboard/AdTotalsCard';
import HeadlineCard from './dashboard/HeadlineCard';
import MarketplaceCard from './dashboard/MarketplaceCard';
import ReconnectBanners from './dashboard/ReconnectBanners';
import SaleAlertOffer from './dashboard/SaleAlertOffer';
import SalesImportProgress from './dashboard/SalesImportProgress';
import StaleBanner from './dashboard/StaleBanner';
import TodayLine from './dashboard/TodayLine';
import PeriodPicker from './period/PeriodPicker';

// With large text the two cards no longer fit side by side, and stack.
const MIN_CARD_WIDTH = 136;

export default function DashboardScreen() {
  const { t } = useTranslation();
  const period = usePeriod();
  const pullToRefresh = useRefresh();
  const { channelSeries } = useChannelSeries(salesTable, getHistoryScope(period));
  const { channelAds } = useChannelAds(getHistoryScope(period));
  const summary = useMemo(
    () => summarizeSales(channelSeries, period, listAdvertisedChannelKeys(channelAds, period)),
    [channelSeries, channelAds, period],
  );
  const cardStyle = [styles.card, { flexBasis: MIN_CARD_WIDTH * PixelRatio.getFontScale() }];

  return (
    <ScrollPage pullToRefresh={pullToRefresh}>
      {period.name !== 'today' && <TodayLine channelSales={channelSeries} />}
      <PeriodPicker />
      <ReconnectBanners />
      <StaleBanner channelSales={channelSeries} />
      <SalesImportProgress channelSales={channelSeries} />
      <HeadlineCard period={period} summary={summary} />
      <AdTotalsCard summary={summary} channelAds={channelAds} />
      <SaleAlertOffer />
      <SectionHeading title={t('dashboard.marketplaces')} />
      {summary.activeChannels.map((channelSummary) => (
        <View key={channelSummary.channel.key} style={styles.cardRow}>
          <MarketplaceCard summary={channelSummary} style={cardStyle} />
          <AdCard summary={channelSummary} channelAds={channelAds} style={cardStyle} />
        </View>
      ))}
      {summary.inactiveChannels.length > 0 && (
        <SurfaceCard testID="inactive-marketplaces">
          <ThemedText variant="caption" color="textMuted">
            {t('dashboard.inactive', { names: joinChannelNames(summary.inactiveChannels) })}
          </ThemedText>
        </SurfaceCard>
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  cardRow: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.small },
  card: { flexGrow: 1, flexShrink: 1 },
});
