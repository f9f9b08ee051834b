import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChoiceChips from '../components/ChoiceChips';
import { ANALYTICS_TABS, useAnalyticsViewStore } from '../stores/analyticsViewStore';
import { gaps } from '../theme';
import ReturnsTab from './analytics/ReturnsTab';
import PeriodPicker from './period/PeriodPicker';

export default function AnalyticsScreen() {
  const { t } = useTranslation();
  const activeTab = useAnalyticsViewStore((state) => state.activeTab);

  const choices = ANALYTICS_TABS.map((value) => ({
    value,
    label: t(`analytics.tabs.${value}`),
    testID: `analytics-${value}`,
  }));

  return (
    <View style={styles.screen}>
      <View style={styles.controls}>
        <ChoiceChips
          accessibilityLabel={t('analytics.tabsLabel')}
          choices={choices}
          selectedValue={activeTab}
          onSelect={(tab) => useAnalyticsViewStore.setState({ activeTab: tab })}
        />
        <PeriodPicker />
      </View>
      {activeTab === 'returns' && <ReturnsTab />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { gap: gaps.medium, paddingHorizontal: gaps.page },
});
