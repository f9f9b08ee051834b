import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { summarizeSales, type ChannelSales } from '../../../core/salesSummary';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import { selectPeriod } from '../../hooks/usePeriod';
import { formatMinorAmount, formatOrderCount } from '../../i18n/figures';
import { joinChannelNames } from '../../i18n/names';
import { gaps } from '../../theme';

export default function TodayLine({ channelSales }: { channelSales: ChannelSales[] }) {
  const { t } = useTranslation();
  const { orderCount, currencyLines, activeChannels } = summarizeSales(channelSales, {
    name: 'today',
  });
  const missingChannels = activeChannels.filter(({ isComplete }) => !isComplete);

  return (
    <SurfaceCard
      onPress={() => selectPeriod({ name: 'today' })}
      testID="today-line"
      style={styles.line}
    >
      <ThemedText variant="overline" color="primary">
        {t('periods.names.today')}
      </ThemedText>
      <ThemedText variant="strong">{formatOrderCount(orderCount)}</ThemedText>
      {currencyLines
        .filter(({ salesMinor }) => salesMinor !== null)
        .map(({ currency, salesMinor }) => (
          <ThemedText key={currency} variant="label" color="amount">
            {formatMinorAmount(salesMinor, currency)}
          </ThemedText>
        ))}
      {orderCount !== null && missingChannels.length > 0 && (
        <ThemedText variant="caption" color="textMuted">
          {t('dashboard.missing', { names: joinChannelNames(missingChannels) })}
        </ThemedText>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    rowGap: gaps.tight,
    paddingVertical: gaps.medium,
  },
});
