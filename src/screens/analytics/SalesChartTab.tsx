import { useAnalyticsSummary } from '../../hooks/useAnalyticsSummary';
import { usePeriod } from '../../hooks/usePeriod';
import { useAnalyticsViewStore } from '../../stores/analyticsViewStore';
import AnalyticsList from './AnalyticsList';
import ChartToggles from './ChartToggles';
import SalesChartCard from './SalesChartCard';

export default function SalesChartTab() {
  const source = useAnalyticsSummary(usePeriod());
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
