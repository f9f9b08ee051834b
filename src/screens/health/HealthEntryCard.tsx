import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HealthEntry } from '../../../core/health';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import { formatMoment } from '../../i18n/dates';
import { formatCount } from '../../i18n/figures';
import { gaps, radii } from '../../theme';
import HealthStatusTag from './HealthStatusTag';
import RatingChange from './RatingChange';

type HealthEntryCardProps = { entry: HealthEntry; change: number | null; nowMs: number };

export default function HealthEntryCard({ entry, change, nowMs }: HealthEntryCardProps) {
  const { t } = useTranslation();
  const start = formatMoment(entry.firstTakenAtMs, nowMs);
  const end = formatMoment(entry.lastTakenAtMs, nowMs);
  return (
    <SurfaceCard testID="health-entry" style={styles.card}>
      <View style={styles.row}>
        <ThemedText variant="title" color="amount">
          {formatCount(entry.rating)}
        </ThemedText>
        <View style={styles.change}>
          <RatingChange change={change} />
        </View>
        <HealthStatusTag status={entry.status} />
      </View>
      <ThemedText variant="caption" color="textMuted">
        {start === end ? start : t('health.span', { start, end })}
      </ThemedText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginTop: gaps.medium, padding: gaps.large, borderRadius: radii.row },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gaps.medium },
  change: { flexGrow: 1 },
});
