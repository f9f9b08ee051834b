import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Granularity } from '../../../core/analytics/calendarIntervals';
import { addSalesTotals, getOverallRange } from '../../../core/analytics/currencyGroups';
import { listMonthlyPoints, listSalesPoints } from '../../../core/analytics/salesTimeline';
import TimeChart from '../../components/charts/TimeChart';
import SurfaceCard from '../../components/SurfaceCard';
import type { AnalyticsGroup } from '../../hooks/useAnalyticsSummary';
import { formatDayRange } from '../../i18n/dates';
import { formatMinorAmount, formatCount } from '../../i18n/figures';
import { useAnalyticsViewStore } from '../../stores/analyticsViewStore';
import CardNote from './CardNote';
import { createSalesSeries } from './chartSeries';
import SalesGapNotes from './SalesGapNotes';
import TotalHeader from './TotalHeader';

type SalesChartCardProps = { group: AnalyticsGroup; granularity: Granularity; testID: string };

export default function SalesChartCard({
  group: { currency, items: channels },
  granularity,
  testID,
}: SalesChartCardProps) {
  const { t } = useTranslation();
  const measure = useAnalyticsViewStore((state) => state.measure);
  const periodRange = useMemo(() => getOverallRange(channels), [channels]);
  const series = useMemo(() => {
    const points =
      granularity === 'month'
        ? listMonthlyPoints(channels)
        : listSalesPoints(channels, granularity);
    return createSalesSeries(points, { currency, measure, granularity, periodRange });
  }, [channels, currency, measure, granularity, periodRange]);

  const { orderCount, unitCount, salesMinor, isComplete } = addSalesTotals(channels);
  const title = t(measure === 'sales' ? 'dashboard.salesIn' : 'analytics.unitsIn', { currency });
  const isMonthly = granularity === 'month';
  const dates = isMonthly ? t('analytics.monthlyHistory') : formatDayRange(periodRange);

  return (
    <SurfaceCard testID={testID}>
      <TotalHeader
        title={title}
        value={
          measure === 'sales' ? formatMinorAmount(salesMinor, currency) : formatCount(unitCount)
        }
        dates={dates}
        channels={channels}
      />
      {isComplete && orderCount === 0 && <CardNote text={t('dashboard.noOrders')} />}
      <SalesGapNotes channels={channels} />
      {/* The key resets the selected point when the points stand for other days. */}
      <TimeChart key={`${granularity} ${dates}`} title={title} series={series} />
      {!isMonthly && getOverallRange(series.items).start < periodRange.start && (
        <CardNote text={t(`analytics.chart.context.${granularity}`)} />
      )}
    </SurfaceCard>
  );
}
