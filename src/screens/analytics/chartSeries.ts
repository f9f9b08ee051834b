import { t } from 'i18next';
import type { ChannelAdTotal } from '../../../core/adSummary';
import type { NetPoint } from '../../../core/analytics/adAnalytics';
import type { Granularity, IntervalStatus } from '../../../core/analytics/calendarIntervals';
import type { SalesPoint } from '../../../core/analytics/salesTimeline';
import { countDays, type DayRange } from '../../../core/days';
import type { Figure } from '../../../core/metrics';
import { convertToMajor, type Currency } from '../../../core/money';
import type { PointStyle } from '../../components/charts/chartGeometry';
import type { ChartSeries } from '../../components/charts/TimeChart';
import { formatDay, formatDayRange } from '../../i18n/dates';
import { formatMinorAmount, formatCount, formatOrderCount } from '../../i18n/figures';
import { joinChannelNames } from '../../i18n/names';
import type { ChartMeasure } from '../../stores/analyticsViewStore';
import { describeAdCoverage } from '../ads/describeAdCoverage';
import { getNetColor } from '../ads/getNetColor';

// On a longer axis, labels name the month and year instead of the day.
const MAX_DAY_LABELLED_DAY_COUNT = 200;

type SalesSeriesOptions = {
  currency: Currency;
  measure: ChartMeasure;
  granularity: Granularity;
  periodRange: DayRange;
};

function describeStatus(status: IntervalStatus, figure: Figure): string | undefined {
  if (figure === null) return t('analytics.chart.unknown');
  return status === 'final' ? undefined : t(`analytics.chart.statuses.${status}`);
}

function getPointStyle(status: IntervalStatus): PointStyle {
  return status === 'final' ? 'final' : 'provisional';
}

function getAxisAmount(amountMinor: Figure, currency: Currency): Figure {
  return amountMinor === null ? null : convertToMajor(amountMinor, currency);
}

function formatMeasure(
  { salesMinor, unitCount }: SalesPoint,
  measure: ChartMeasure,
  currency: Currency,
): string {
  return measure === 'sales'
    ? formatMinorAmount(salesMinor, currency)
    : t('analytics.unitCount', { count: unitCount ?? 0, formattedCount: formatCount(unitCount) });
}

export function createSalesSeries(
  items: SalesPoint[],
  { currency, measure, granularity, periodRange }: SalesSeriesOptions,
): ChartSeries<SalesPoint> {
  const isMonthly = granularity === 'month';
  const otherMeasure = measure === 'sales' ? 'units' : 'sales';
  const dayStyle = countDays(periodRange) > MAX_DAY_LABELLED_DAY_COUNT ? 'monthAndYear' : 'short';
  return {
    items,
    getPoint: ({ range, status, salesMinor, unitCount }) => ({
      value: measure === 'sales' ? getAxisAmount(salesMinor, currency) : unitCount,
      style: range.end < periodRange.start ? 'context' : getPointStyle(status),
    }),
    getTimeLabel: ({ range }) => formatDay(range.start, isMonthly ? 'month' : dayStyle),
    describeItem: (point) => ({
      dates: isMonthly ? formatDay(point.range.start, 'monthAndYear') : formatDayRange(point.range),
      value: formatMeasure(point, measure, currency),
      caveat: describeStatus(point.status, point.salesMinor),
    }),
    listDetails: (point) => [
      `${formatOrderCount(point.orderCount)} · ${formatMeasure(point, otherMeasure, currency)}`,
    ],
  };
}

export function describeUnknownNet(totals: ChannelAdTotal[]): string {
  const names = joinChannelNames(totals.filter(({ netMinor }) => netMinor === null));
  return t('analytics.net.unknown', { names });
}

function listNetDetails(point: NetPoint, currency: Currency): string[] {
  if (point.netMinor === null) return [describeUnknownNet(point.totals)];
  const amounts = {
    sales: formatMinorAmount(point.salesMinor, currency),
    spend: formatMinorAmount(point.spendMinor, currency),
  };
  return [t('analytics.net.detail', amounts), ...describeAdCoverage(point.totals)];
}

export function createNetSeries(items: NetPoint[], currency: Currency): ChartSeries<NetPoint> {
  return {
    items,
    getPoint: ({ netMinor, status }) => ({
      value: getAxisAmount(netMinor, currency),
      style: getPointStyle(status),
    }),
    getTimeLabel: ({ month }) => formatDay(month.start, 'month'),
    describeItem: (point) => ({
      dates: formatDay(point.month.start, 'monthAndYear'),
      value: formatMinorAmount(point.netMinor, currency),
      valueColor: getNetColor(point.netMinor),
      caveat: describeStatus(point.status, point.netMinor),
    }),
    listDetails: (point) => listNetDetails(point, currency),
  };
}
