import { useAnalyticsSummary } from '../../hooks/useAnalyticsSummary';
import { usePeriod } from '../../hooks/usePeriod';
import AnalyticsList from './AnalyticsList';
import GrowthCard from './GrowthCard';

export default function GrowthTab() {
  const source = useAnalyticsSummary(usePeriod(), { includesPriorPeriod: true });
  return (
    <AnalyticsList
      source={source}
      items={source.groups}
      renderCard={(group) => <GrowthCard group={group} />}
    />
  );
}
