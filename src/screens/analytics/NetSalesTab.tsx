import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listNetPoints } from '../../../core/analytics/adAnalytics';
import { sumKnownFigures } from '../../../core/metrics';
import TimeChart from '../../components/charts/TimeChart';
import SurfaceCard from '../../components/SurfaceCard';
import type { AnalyticsGroup, AnalyticsSummary } from '../../hooks/useAnalyticsSummary';
import { formatMinorAmount } from '../../i18n/figures';
import AdsStatusNotices from '../ads/AdsStatusNotices';
import { getNetColor } from '../ads/getNetColor';
import AnalyticsList from './AnalyticsList';
import CardNote from './CardNote';
import { createNetSeries, describeUnknownNet } from './chartSeries';
import TotalHeader from './TotalHeader';

function NetSalesCard({ group: { currency, items: channels } }: { group: AnalyticsGroup }) {
  const { t } = useTranslation();
  const series = useMemo(
    () => createNetSeries(listNetPoints(channels), currency),
    [channels, currency],
  );
  const netMinor = sumKnownFigures(series.items.map((point) => point.netMinor));
  const incompleteCount = series.items.filter(({ status }) => status === 'incomplete').length;
  const title = t('analytics.net.title', { currency });

  return (
    <SurfaceCard testID={`net-card-${currency}`}>
      <TotalHeader
        title={title}
        value={formatMinorAmount(netMinor, currency)}
        color={getNetColor(netMinor)}
        dates={t('analytics.monthlyHistory')}
        channels={channels}
      />
      {netMinor === null ? (
        <CardNote isWarning text={describeUnknownNet(series.items.at(-1)?.totals ?? [])} />
      ) : (
        <>
          {incompleteCount > 0 && (
            <CardNote
              isWarning
              text={t('analytics.net.incompleteMonths', { count: incompleteCount })}
            />
          )}
          <TimeChart title={title} series={series} />
        </>
      )}
    </SurfaceCard>
  );
}

export default function NetSalesTab({ source }: { source: AnalyticsSummary }) {
  return (
    <AnalyticsList
      source={source}
      items={source.groups}
      header={<AdsStatusNotices />}
      renderCard={(group) => <NetSalesCard group={group} />}
    />
  );
}
