import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import UnderlineTabs from '../components/UnderlineTabs';
import { useIsPro } from '../hooks/useIsPro';
import {
  ANALYTICS_TABS,
  isMonthlyHistoryTab,
  isPaidTab,
  useAnalyticsViewStore,
} from '../stores/analyticsViewStore';
import ReturnsTab from './analytics/ReturnsTab';
import SummaryTab from './analytics/SummaryTab';
import LockedFeature from './paywall/LockedFeature';
import PeriodBar from './period/PeriodBar';

export default function AnalyticsScreen() {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const activeTab = useAnalyticsViewStore((state) => state.activeTab);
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
      {!isLocked && !isMonthlyHistoryTab(activeTab) && <PeriodBar />}
      {isLocked && (
        <LockedFeature
          title={t('analytics.locked.title', { tab: t(`analytics.tabs.${activeTab}`) })}
          message={t(`analytics.locked.${activeTab}`)}
        />
      )}
      {!isLocked && (activeTab === 'returns' ? <ReturnsTab /> : <SummaryTab tab={activeTab} />)}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
