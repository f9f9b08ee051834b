import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SalesSummary } from '../../../core/salesSummary';
import ThemedText from '../../components/ThemedText';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { formatWeekday, getPhoneDay } from '../../i18n/dates';
import { joinChannelNames } from '../../i18n/names';
import { gaps } from '../../theme';

/** Which marketplaces the headline covers, which it lacks, and where it is another day. */
export default function HeadlineNotes({ summary: { activeChannels } }: { summary: SalesSummary }) {
  const { t } = useTranslation();
  const phoneDay = getPhoneDay(useCurrentMinuteMs());

  const coveredChannels = activeChannels.filter(({ orderCount }) => orderCount !== null);
  const gapNotes = [
    { key: 'missing', channels: activeChannels.filter(({ orderCount }) => orderCount === null) },
    { key: 'partial', channels: coveredChannels.filter(({ isComplete }) => !isComplete) },
  ] as const;
  const otherDays = [...new Set(activeChannels.map(({ channel }) => channel.today))].filter(
    (day) => day !== phoneDay,
  );

  return (
    <View testID="headline-notes" style={styles.notes}>
      {gapNotes
        .filter(({ channels }) => channels.length > 0)
        .map(({ key, channels }) => (
          <ThemedText key={key} variant="label" color="headlineWarning">
            {t(`dashboard.${key}`, { names: joinChannelNames(channels) })}
          </ThemedText>
        ))}
      {coveredChannels.length > 0 && (
        <ThemedText variant="caption" color="headlineMuted">
          {t('dashboard.covers', { names: joinChannelNames(coveredChannels) })}
        </ThemedText>
      )}
      {otherDays.map((day) => (
        <ThemedText key={day} variant="caption" color="headlineMuted">
          {t(day > phoneDay ? 'dashboard.dayAhead' : 'dashboard.dayBehind', {
            names: joinChannelNames(activeChannels.filter(({ channel }) => channel.today === day)),
            weekday: formatWeekday(day),
          })}
        </ThemedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: gaps.tight } });
