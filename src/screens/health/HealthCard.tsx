import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_RATING, getRatingChange } from '../../../core/health';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/time';
import ChannelHeader from '../../components/ChannelHeader';
import Glyph from '../../components/Glyph';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import type { ChannelHealth } from '../../hooks/useAccountHealth';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { formatMoment } from '../../i18n/dates';
import { formatCount } from '../../i18n/figures';
import { gaps } from '../../theme';
import HealthStatusTag from './HealthStatusTag';
import RatingChange from './RatingChange';
import RatingScale from './RatingScale';

type HealthCardProps = { health: ChannelHealth; onPress?: () => void; testID?: string };

function formatAge(ageMs: number): string {
  if (ageMs >= DAY_MS) return t('health.ages.days', { count: Math.floor(ageMs / DAY_MS) });
  if (ageMs >= HOUR_MS) return t('health.ages.hours', { count: Math.floor(ageMs / HOUR_MS) });
  if (ageMs >= MINUTE_MS) return t('health.ages.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  return t('health.ages.now');
}

function describeAge({ history: [latest], isAwaitingReport }: ChannelHealth, minuteMs: number) {
  if (!latest) return t(isAwaitingReport ? 'health.waiting' : 'health.notReported');
  const takenMinuteMs = latest.lastTakenAtMs - (latest.lastTakenAtMs % MINUTE_MS);
  const time = formatMoment(takenMinuteMs, minuteMs);
  return t('health.asOf', { time, age: formatAge(minuteMs - takenMinuteMs) });
}

export default function HealthCard({ health, onPress, testID }: HealthCardProps) {
  const minuteMs = useCurrentMinuteMs();
  const { channel, history } = health;
  const [latest] = history;
  const rating = latest?.rating ?? null;
  const figures = { rating: formatCount(rating), maxRating: formatCount(MAX_RATING) };

  return (
    <SurfaceCard
      onPress={onPress}
      accessibilityHint={onPress && t('health.openHistory')}
      testID={testID}
      style={styles.card}
    >
      <ChannelHeader channel={channel}>
        {latest && <HealthStatusTag status={latest.status} testID="health-status" />}
        {onPress && <Glyph name="chevron-right" size={22} color="textMuted" />}
      </ChannelHeader>
      <View style={styles.ratingRow}>
        <View
          accessible
          role="group"
          aria-label={
            rating === null ? t('health.noRatingLabel') : t('health.ratingLabel', figures)
          }
          style={styles.rating}
        >
          <ThemedText variant="amount" color="amount" testID="health-rating">
            {figures.rating}
          </ThemedText>
          <ThemedText variant="caption" color="textMuted">
            {t('health.outOf', figures)}
          </ThemedText>
        </View>
        <RatingChange change={getRatingChange(history, 0)} />
      </View>
      {rating !== null && <RatingScale rating={rating} />}
      {latest && latest.status !== 'normal' && (
        <ThemedText variant="label">{t('health.advice')}</ThemedText>
      )}
      <ThemedText variant="caption" color="textMuted">
        {describeAge(health, minuteMs)}
      </ThemedText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: gaps.small },
  ratingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  rating: { flexDirection: 'row', alignItems: 'baseline', gap: gaps.small },
});
