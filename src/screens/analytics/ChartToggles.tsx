import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SegmentedToggle from '../../components/SegmentedToggle';
import { useAnalyticsViewStore } from '../../stores/analyticsViewStore';
import { gaps } from '../../theme';

const GRANULARITIES = ['day', 'week'] as const;
const MEASURES = ['sales', 'units'] as const;

export default function ChartToggles({ hasGranularity }: { hasGranularity: boolean }) {
  const { t } = useTranslation();
  const { granularity, measure } = useAnalyticsViewStore();
  return (
    <View style={styles.row}>
      {hasGranularity && (
        <SegmentedToggle
          accessibilityLabel={t('analytics.granularity.label')}
          choices={GRANULARITIES.map((value) => ({
            value,
            label: t(`analytics.granularity.${value}`),
          }))}
          selectedValue={granularity}
          onSelect={(value) => useAnalyticsViewStore.setState({ granularity: value })}
        />
      )}
      <SegmentedToggle
        accessibilityLabel={t('analytics.measure.label')}
        choices={MEASURES.map((value) => ({ value, label: t(`analytics.measure.${value}`) }))}
        selectedValue={measure}
        onSelect={(value) => useAnalyticsViewStore.setState({ measure: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.medium },
});
