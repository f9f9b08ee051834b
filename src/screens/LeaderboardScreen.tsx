import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../core/errors';
import { calculateMonthlyScore } from '../../core/leaderboard/monthlyScore';
import ActionButton from '../components/ActionButton';
import InlineBanner from '../components/InlineBanner';
import ScrollPage from '../components/ScrollPage';
import StateMessage from '../components/StateMessage';
import { useChannelSeries } from '../hooks/useChannelSeries';
import { useCurrentMinuteMs } from '../hooks/useCurrentMinuteMs';
import { useStandingSync } from '../hooks/useLeaderboardSync';
import { useRefresh } from '../hooks/useRefresh';
import { formatMoment } from '../i18n/dates';
import { describeError, describeSyncError } from '../i18n/names';
import { salesTable } from '../services/figures/salesTable';
import { leaveLeaderboard } from '../services/sync/syncLeaderboard';
import { useLeaderboardStore } from '../stores/leaderboardStore';
import { useServerFeaturesStore } from '../stores/serverFeaturesStore';
import SalesImportProgress from './dashboard/SalesImportProgress';
import JoinForm from './leaderboard/JoinForm';
import LeaderList from './leaderboard/LeaderList';
import StandingCard from './leaderboard/StandingCard';
import DetailLayout from './shell/DetailLayout';

export default function LeaderboardScreen() {
  const { t } = useTranslation();
  const nowMs = useCurrentMinuteMs();
  const pullToRefresh = useRefresh();
  const isEnabled = useServerFeaturesStore((state) => state.isLeaderboardEnabled);
  const { isOptedIn, standing, exitReason } = useLeaderboardStore();
  const { channelSeries, isLoading } = useChannelSeries(salesTable, 'recent');
  const score = isLoading ? null : calculateMonthlyScore(channelSeries);
  const { error: syncError, isFetching, refetch } = useStandingSync(score);
  const leaveMutation = useMutation({ mutationFn: leaveLeaderboard });

  const leaveButton = (
    <ActionButton
      appearance="plain"
      label={t('leaderboard.leave')}
      onPress={leaveMutation.mutate}
      isBusy={leaveMutation.isPending}
      testID="leave-leaderboard"
    />
  );
  const canLeave = standing !== null || (isOptedIn && !isEnabled);

  function renderContent() {
    if (!isEnabled) {
      return (
        <StateMessage
          icon="podium"
          title={t('leaderboard.switchedOff')}
          message={canLeave ? t('leaderboard.switchedOffForMember') : undefined}
        />
      );
    }
    if (!standing) return <JoinForm score={score} />;
    const age = t('dashboard.lastUpdated', { time: formatMoment(standing.fetchedAtMs, nowMs) });
    return (
      <>
        {syncError && (
          <InlineBanner
            tone="warning"
            message={`${age} ${describeSyncError(getErrorCode(syncError))}`}
            action={{ label: t('common.retry'), onPress: refetch, isBusy: isFetching }}
            testID="leaderboard-stale"
          />
        )}
        <StandingCard standing={standing} />
        <LeaderList standing={standing} />
      </>
    );
  }

  return (
    <DetailLayout title={t('leaderboard.title')} headerAction={canLeave && leaveButton}>
      <ScrollPage pullToRefresh={pullToRefresh}>
        {leaveMutation.error && canLeave && (
          <InlineBanner
            tone="error"
            message={t('leaderboard.leaveFailed', { reason: describeError(leaveMutation.error) })}
          />
        )}
        {exitReason && (
          <InlineBanner
            tone="info"
            message={t(`leaderboard.exitReasons.${exitReason}`)}
            onDismiss={() => useLeaderboardStore.setState({ exitReason: null })}
          />
        )}
        <SalesImportProgress channelSales={channelSeries} />
        {isEnabled && !score && !isLoading && (
          <InlineBanner tone="warning" message={t('leaderboard.salesUnknown')} />
        )}
        {renderContent()}
      </ScrollPage>
    </DetailLayout>
  );
}
