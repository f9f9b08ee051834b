import type { AnalyticsSummary } from '../../hooks/useAnalyticsSummary';
import { useAnalyticsViewStore } from '../../stores/analyticsViewStore';
import AnalyticsList from './AnalyticsList';
import ChartToggles from './ChartToggles';
import SalesChartCard from './SalesChartCard';

export default function SalesChartTab({ source }: { source: AnalyticsSummary }) {
  const granularity = useAnalyticsViewStore((state) => state.granularity);
  return (
    <AnalyticsList
      source={source}
      items={source.groups}
      header={<ChartToggles hasGranularity />}
      renderCard={(group) => (
        <SalesChartCard
          group={group}
          granularity={granularity}
          testID={`sales-card-${group.currency}`}
        />
      )}
    />
  );
}
