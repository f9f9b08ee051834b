import type { AnalyticsSummary } from '../../hooks/useAnalyticsSummary';
import AnalyticsList from './AnalyticsList';
import GrowthCard from './GrowthCard';

export default function GrowthTab({ source }: { source: AnalyticsSummary }) {
  return (
    <AnalyticsList
      source={source}
      items={source.groups}
      renderCard={(group) => <GrowthCard group={group} />}
    />
  );
}
