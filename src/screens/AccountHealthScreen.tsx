import { useTranslation } from 'react-i18next';
import { HEALTH_STATUSES } from '../../core/contracts/health';
import InlineBanner from '../components/InlineBanner';
import ScrollPage from '../components/ScrollPage';
import SectionHeading from '../components/SectionHeading';
import StateMessage from '../components/StateMessage';
import ThemedText from '../components/ThemedText';
import { useAccountHealth, type ChannelHealth } from '../hooks/useAccountHealth';
import { useRefresh } from '../hooks/useRefresh';
import { describeReportFailure } from '../i18n/reportFailures';
import { useStackNavigation } from '../navigation';
import HealthCard from './health/HealthCard';
import SyncErrorBanners from './health/SyncErrorBanners';

function getSeverity({ history: [latest] }: ChannelHealth): number {
  return HEALTH_STATUSES.indexOf(latest?.status ?? 'normal');
}

export default function AccountHealthScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const pullToRefresh = useRefresh();
  const { channelHealths, isLoading, isReportPending, failure, error } = useAccountHealth();
  if (isLoading) return <StateMessage isLoading title={t('common.loading')} />;

  const worstFirst = [...channelHealths].sort(
    (first, second) => getSeverity(second) - getSeverity(first),
  );

  return (
    <ScrollPage pullToRefresh={pullToRefresh}>
      <SyncErrorBanners error={error} />
      {failure && (
        <InlineBanner
          tone="warning"
          message={describeReportFailure('health', failure)}
          testID="health-failure"
        />
      )}
      {isReportPending && channelHealths.some(({ history }) => history.length > 0) && (
        <InlineBanner tone="info" message={t('health.refreshing')} testID="health-pending" />
      )}
      <SectionHeading title={t('health.title')} />
      {worstFirst.map((health) => (
        <HealthCard
          key={health.channel.key}
          health={health}
          onPress={() => navigation.navigate('HealthHistory', { channelKey: health.channel.key })}
          testID={`health-card-${health.channel.marketplace.countryCode}`}
        />
      ))}
      <ThemedText variant="caption" color="textMuted">
        {t('health.explanation')}
      </ThemedText>
    </ScrollPage>
  );
}
