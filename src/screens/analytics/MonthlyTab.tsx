import { useMonthlyHistorySummary } from '../../hooks/useAnalyticsSummary';
import AnalyticsList from './AnalyticsList';
import ChartToggles from './ChartToggles';
import SalesChartCard from './SalesChartCard';

export default function MonthlyTab() {
  const source = useMonthlyHistorySummary();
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
