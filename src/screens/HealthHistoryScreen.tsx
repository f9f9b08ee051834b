import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRatingChange } from '../../core/health';
import PageList from '../components/PageList';
import SectionHeading from '../components/SectionHeading';
import StateMessage from '../components/StateMessage';
import ThemedText from '../components/ThemedText';
import { useAccountHealth } from '../hooks/useAccountHealth';
import { useCurrentMinuteMs } from '../hooks/useCurrentMinuteMs';
import type { ScreenProps } from '../navigation';
import { gaps } from '../theme';
import HealthCard from './health/HealthCard';
import HealthEntryCard from './health/HealthEntryCard';
import DetailLayout from './shell/DetailLayout';

export default function HealthHistoryScreen({ route }: ScreenProps<'HealthHistory'>) {
  const { t } = useTranslation();
  const nowMs = useCurrentMinuteMs();
  const { channelHealths } = useAccountHealth();
  const health = channelHealths.find(({ channel }) => channel.key === route.params.channelKey);

  return (
    <DetailLayout title={t('health.historyTitle')}>
      {health && health.history.length > 0 ? (
        <PageList
          data={health.history}
          keyExtractor={({ firstTakenAtMs }) => String(firstTakenAtMs)}
          renderItem={({ item, index }) => (
            <HealthEntryCard
              entry={item}
              change={getRatingChange(health.history, index)}
              nowMs={nowMs}
            />
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              <HealthCard health={health} />
              <SectionHeading title={t('health.snapshots')} />
            </View>
          }
          ListFooterComponent={
            <ThemedText variant="caption" color="textMuted" style={styles.footer}>
              {t('health.historyNote')}
            </ThemedText>
          }
        />
      ) : (
        <StateMessage
          icon="history"
          title={t('health.emptyHistoryTitle')}
          message={t('health.emptyHistoryMessage')}
        />
      )}
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: gaps.large, paddingTop: gaps.page },
  footer: { marginTop: gaps.large },
});
