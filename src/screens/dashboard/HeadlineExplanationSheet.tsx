import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChannelSummary } from '../../../core/salesSummary';
import CountryFlag from '../../components/CountryFlag';
import ModalSheet from '../../components/ModalSheet';
import ThemedText from '../../components/ThemedText';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { formatDayRange, formatMoment } from '../../i18n/dates';
import { getChannelName } from '../../i18n/names';
import { defineStyles, gaps } from '../../theme';

type HeadlineExplanationSheetProps = { channels: ChannelSummary[]; onClose: () => void };

function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.indexOf('/') + 1).replace('_', ' ');
}

export default function HeadlineExplanationSheet({
  channels,
  onClose,
}: HeadlineExplanationSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useCurrentMinuteMs();

  return (
    <ModalSheet
      title={t('dashboard.explanation.title')}
      onClose={onClose}
      testID="headline-explanation"
    >
      <ThemedText>{t('dashboard.explanation.counts')}</ThemedText>
      <ThemedText color="textMuted">{t('dashboard.explanation.timing')}</ThemedText>
      {channels.map(({ channel, range, fetchedAtMs }) => (
        <View key={channel.key} accessible style={styles.row}>
          <CountryFlag countryCode={channel.marketplace.countryCode} size={22} />
          <View style={styles.texts}>
            <ThemedText variant="strong">{getChannelName(channel)}</ThemedText>
            <ThemedText variant="caption" color="textMuted">
              {t('dashboard.explanation.localDay', {
                dates: formatDayRange(range),
                city: getZoneCity(channel.marketplace.timeZone),
              })}
            </ThemedText>
            <ThemedText variant="caption" color="textMuted">
              {fetchedAtMs === null
                ? t('dashboard.explanation.notFetched')
                : t('dashboard.explanation.fetchedAt', { time: formatMoment(fetchedAtMs, nowMs) })}
            </ThemedText>
          </View>
        </View>
      ))}
    </ModalSheet>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.large,
    paddingTop: gaps.large,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  texts: { flex: 1, gap: 2 },
}));
