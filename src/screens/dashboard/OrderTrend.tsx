import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../../core/metrics';
import ThemedText from '../../components/ThemedText';
import TrendLine from '../../components/TrendLine';
import { useIsFirstFramePainted } from '../../hooks/useIsFirstFramePainted';

export default function OrderTrend({ orderCounts }: { orderCounts: Figure[] }) {
  const { t } = useTranslation();
  // The order count does not wait for the SVG library to load.
  if (!useIsFirstFramePainted()) return null;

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
