import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listDailyOrderCounts } from '../../../core/orderTrend';
import type { ChannelSales } from '../../../core/salesSummary';
import ThemedText from '../../components/ThemedText';
import TrendLine from '../../components/TrendLine';

export default function OrderTrend({ channelSales }: { channelSales: ChannelSales[] }) {
  const { t } = useTranslation();
  const orderCounts = listDailyOrderCounts(channelSales);
  if (!orderCounts.some(Boolean)) return null;

  const counts = orderCounts.map((count) => count ?? t('common.unknownFigure')).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('dashboard.trendDescription', { counts })}
      testID="order-trend"
      style={styles.trend}
    >
      <TrendLine values={orderCounts} />
      <ThemedText variant="caption" color="headlineMuted">
        {t('dashboard.trend')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ trend: { alignItems: 'flex-end', gap: 2 } });
