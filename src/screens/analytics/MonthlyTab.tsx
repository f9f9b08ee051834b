import type { AnalyticsSummary } from '../../hooks/useAnalyticsSummary';
import AnalyticsList from './AnalyticsList';
import ChartToggles from './ChartToggles';
import SalesChartCard from './SalesChartCard';

export default function MonthlyTab({ source }: { source: AnalyticsSummary }) {
  return (
    <AnalyticsList
      source={source}
      items={source.groups}
      header={<ChartToggles hasGranularity={false} />}
      renderCard={(group) => (
        <SalesChartCard
          group={group}
          granularity="month"
          testID={`monthly-card-${group.currency}`}
        />
      )}
    />
  );
}
