import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { mergeRanges } from '../../../core/days';
import { listDailyOrderCounts } from '../../../core/orderTrend';
import type { Period } from '../../../core/periods';
import type { SalesSummary } from '../../../core/salesSummary';
import GlyphButton from '../../components/GlyphButton';
import LabeledFigure from '../../components/LabeledFigure';
import ThemedText from '../../components/ThemedText';
import { formatDayRange } from '../../i18n/dates';
import { formatMinorAmount, formatCount } from '../../i18n/figures';
import { defineStyles, gaps, radii } from '../../theme';
import HeadlineExplanationSheet from './HeadlineExplanationSheet';
import HeadlineNotes from './HeadlineNotes';
import LastWeekComparison from './LastWeekComparison';
import OrderTrend from './OrderTrend';
import PendingSaleNote from './PendingSaleNote';

const MAX_LARGE_LINE_COUNT = 3;

export default function HeadlineCard({
  period,
  summary,
}: {
  period: Period;
  summary: SalesSummary;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const { orderCount, currencyLines, activeChannels, inactiveChannels } = summary;
  if (activeChannels.length === 0) return null;

  const dates = formatDayRange(activeChannels.map(({ range }) => range).reduce(mergeRanges));
  const dailyOrderCounts = period.name === 'today' ? listDailyOrderCounts(activeChannels) : [];
  const hasRecentOrders = dailyOrderCounts.some(Boolean);
  const openExplanation = () => setIsExplanationOpen(true);

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View style={styles.period} testID="headline-period">
          <ThemedText role="heading" variant="overline" color="headlineAccent">
            {t(`periods.names.${period.name}`)}
          </ThemedText>
          <ThemedText variant="label" color="headlineMuted">
            {dates}
          </ThemedText>
        </View>
        <GlyphButton
          icon="information-outline"
          color="headlineMuted"
          label={t('dashboard.explanation.open')}
          onPress={openExplanation}
          testID="explain-headline"
        />
      </View>

      {/* Screen readers use the button above, and read each figure in here on its own. */}
      <Pressable accessible={false} tabIndex={-1} onPress={openExplanation} style={styles.body}>
        <View>
          <View style={styles.ordersRow}>
            <LabeledFigure
              style={styles.orders}
              label={t('dashboard.orders')}
              value={formatCount(orderCount)}
              variant="display"
              color="onFill"
              labelColor="headlineMuted"
              testID="headline-orders"
            />
            {hasRecentOrders && <OrderTrend orderCounts={dailyOrderCounts} />}
          </View>
          {hasRecentOrders && <LastWeekComparison channelSales={activeChannels} />}
        </View>
        {orderCount === 0 && activeChannels.every(({ isComplete }) => isComplete) && (
          <ThemedText variant="label" color="onFill">
            {t('dashboard.noOrders')}
          </ThemedText>
        )}
        <View style={styles.salesLines}>
          {currencyLines.map(({ currency, salesMinor }) => (
            <LabeledFigure
              key={currency}
              layout="inline"
              label={t('dashboard.salesIn', { currency })}
              value={formatMinorAmount(salesMinor, currency)}
              variant={currencyLines.length > MAX_LARGE_LINE_COUNT ? 'title' : 'amount'}
              color="onFill"
              labelColor="headlineMuted"
              testID={`headline-sales-${currency}`}
            />
          ))}
        </View>
        <PendingSaleNote />
        <HeadlineNotes summary={summary} />
      </Pressable>

      {isExplanationOpen && (
        <HeadlineExplanationSheet
          channels={[...activeChannels, ...inactiveChannels]}
          onClose={() => setIsExplanationOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: { borderRadius: radii.headline, backgroundColor: palette.headline },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: gaps.tight,
    paddingLeft: gaps.page,
    paddingRight: gaps.tight,
  },
  period: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  body: { gap: gaps.medium, paddingHorizontal: gaps.page, paddingBottom: gaps.card },
  ordersRow: { flexDirection: 'row', alignItems: 'center', gap: gaps.large },
  orders: { flex: 1 },
  salesLines: {
    gap: gaps.small,
    paddingVertical: gaps.medium,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.headlineRule,
  },
}));
