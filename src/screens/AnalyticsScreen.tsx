import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import UnderlineTabs from '../components/UnderlineTabs';
import { useIsPro } from '../hooks/useIsPro';
import {
  ANALYTICS_TABS,
  isPaidTab,
  useAnalyticsViewStore,
  type AnalyticsTab,
} from '../stores/analyticsViewStore';
import CompareTab from './analytics/CompareTab';
import EfficiencyTab from './analytics/EfficiencyTab';
import GrowthTab from './analytics/GrowthTab';
import MonthlyTab from './analytics/MonthlyTab';
import NetSalesTab from './analytics/NetSalesTab';
import OrganicTab from './analytics/OrganicTab';
import ReturnsTab from './analytics/ReturnsTab';
import SalesChartTab from './analytics/SalesChartTab';
import LockedFeature from './paywall/LockedFeature';
import PeriodBar from './period/PeriodBar';

const TAB_COMPONENTS = {
  sales: SalesChartTab,
  monthly: MonthlyTab,
  growth: GrowthTab,
  compare: CompareTab,
  returns: ReturnsTab,
  net: NetSalesTab,
  organic: OrganicTab,
  efficiency: EfficiencyTab,
};

/** These always show thirteen months, so no period applies. */
const MONTHLY_HISTORY_TABS: AnalyticsTab[] = ['monthly', 'net'];

export default function AnalyticsScreen() {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const activeTab = useAnalyticsViewStore((state) => state.activeTab);
  const ActiveTab = TAB_COMPONENTS[activeTab];
  const isLocked = isPaidTab(activeTab) && !isPro;

  const choices = ANALYTICS_TABS.map((value) => ({
    value,
    label: t(`analytics.tabs.${value}`),
    icon: isPaidTab(value) && !isPro ? ('lock-outline' as const) : undefined,
    testID: `analytics-${value}`,
  }));

  return (
    <View style={styles.screen}>
      <UnderlineTabs
        accessibilityLabel={t('analytics.tabsLabel')}
        choices={choices}
        selectedValue={activeTab}
        onSelect={(tab) => useAnalyticsViewStore.setState({ activeTab: tab })}
      />
      {!isLocked && !MONTHLY_HISTORY_TABS.includes(activeTab) && <PeriodBar />}
      {isLocked ? (
        <LockedFeature
          title={t('analytics.locked.title', { tab: t(`analytics.tabs.${activeTab}`) })}
          message={t(`analytics.locked.${activeTab}`)}
        />
      ) : (
        <ActiveTab />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
