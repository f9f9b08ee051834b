import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { summarizeAds, type ChannelAds } from '../../../core/adSummary';
import type { SalesSummary } from '../../../core/salesSummary';
import LabeledFigure from '../../components/LabeledFigure';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import ToneTag from '../../components/ToneTag';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { formatMoment } from '../../i18n/dates';
import { formatCount } from '../../i18n/figures';
import { defineStyles, gaps } from '../../theme';
import AdAmountColumn from '../ads/AdAmountColumn';
import AdSyncNotices from '../ads/AdSyncNotices';
import AdTotalsNotes from '../ads/AdTotalsNotes';

type AdTotalsCardProps = { summary: SalesSummary; channelAds: ChannelAds[] };

function formatOldestTime(timesMs: (number | null)[], nowMs: number): string | null {
  const knownTimesMs = timesMs.filter((timeMs) => timeMs !== null);
  return knownTimesMs.length > 0 ? formatMoment(Math.min(...knownTimesMs), nowMs) : null;
}

function getSpendTimeMs({ fetchedAtMs, estimatedAtMs }: ChannelAds): number | null {
  return Math.max(fetchedAtMs ?? 0, estimatedAtMs ?? 0) || null;
}

export default function AdTotalsCard({ summary, channelAds }: AdTotalsCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useCurrentMinuteMs();
  const adSummary = useMemo(() => summarizeAds(summary, channelAds), [summary, channelAds]);
  const { channels, currencyLines, adOrderCount, isPartial } = adSummary;
  // Each marketplace's ad card then offers to connect.
  if (channels.every(({ connection }) => connection === 'notConnected')) return null;

  const reportTime = formatOldestTime(
    channels.map(({ fetchedAtMs }) => fetchedAtMs),
    nowMs,
  );
  const spendTime = isPartial ? formatOldestTime(channels.map(getSpendTimeMs), nowMs) : reportTime;
  const hasOlderReport = adOrderCount !== null && reportTime !== null && reportTime !== spendTime;

  return (
    <SurfaceCard testID="ad-totals" style={styles.card}>
      <View style={styles.header}>
        <ThemedText role="heading" variant="overline" color="primary">
          {t('ads.title')}
        </ThemedText>
        <ThemedText variant="caption" color="textMuted" style={styles.time} testID="ads-as-of">
          {spendTime && t('ads.asOf', { time: spendTime })}
        </ThemedText>
        {isPartial && <ToneTag label={t('ads.partial')} testID="ads-partial" />}
      </View>
      <View style={styles.figures}>
        <AdAmountColumn name="spend" currencyLines={currencyLines} />
        <AdAmountColumn name="net" currencyLines={currencyLines} />
      </View>
      <LabeledFigure
        layout="inline"
        label={hasOlderReport ? t('ads.ordersAsOf', { time: reportTime }) : t('ads.orders')}
        value={adOrderCount === null ? t('ads.notReported') : formatCount(adOrderCount)}
        variant={adOrderCount === null ? 'caption' : 'heading'}
        color={adOrderCount === null ? 'textMuted' : 'text'}
        style={styles.orders}
        testID="headline-ad-orders"
      />
      <AdTotalsNotes summary={adSummary} />
      <AdSyncNotices subject="campaigns" hasOfflineBanner />
    </SurfaceCard>
  );
}

const useStyles = defineStyles((palette) => ({
  // With the border, the text lines up with the headline card's.
  card: { gap: 8, paddingHorizontal: gaps.page - 1, paddingVertical: gaps.large },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 20 },
  time: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.small },
  orders: { paddingTop: 8, borderTopWidth: 1, borderColor: palette.border },
}));
