import { useAnalyticsSummary } from '../../hooks/useAnalyticsSummary';
import { isMonthlyHistoryTab } from '../../stores/analyticsViewStore';
import CompareTab from './CompareTab';
import EfficiencyTab from './EfficiencyTab';
import GrowthTab from './GrowthTab';
import MonthlyTab from './MonthlyTab';
import NetSalesTab from './NetSalesTab';
import OrganicTab from './OrganicTab';
import SalesChartTab from './SalesChartTab';

const TAB_COMPONENTS = {
  sales: SalesChartTab,
  monthly: MonthlyTab,
  growth: GrowthTab,
  compare: CompareTab,
  net: NetSalesTab,
  organic: OrganicTab,
  efficiency: EfficiencyTab,
};

/** Stays mounted from one of these tabs to the next, so that they share one summary. */
export default function SummaryTab({ tab }: { tab: keyof typeof TAB_COMPONENTS }) {
  const source = useAnalyticsSummary({
    isMonthlyHistory: isMonthlyHistoryTab(tab),
    includesPriorPeriod: tab === 'growth',
  });
  const Tab = TAB_COMPONENTS[tab];
  return <Tab source={source} />;
}
