import { useTranslation } from 'react-i18next';
import InlineBanner from '../../components/InlineBanner';
import ProgressNotice from '../../components/ProgressNotice';
import type { ReturnsSyncState } from '../../hooks/useReturnsSync';
import type { AccountReturnsView } from '../../hooks/useStoredReturns';
import { describeReportFailure } from '../../i18n/reportFailures';
import SyncErrorBanners from '../health/SyncErrorBanners';

type ReturnsNoticesProps = { accounts: AccountReturnsView[]; sync: ReturnsSyncState };

export default function ReturnsNotices({ accounts, sync }: ReturnsNoticesProps) {
  const { t } = useTranslation();
  const totalCount = accounts.reduce((sum, account) => sum + account.reportCount, 0);
  const neededCount = accounts.reduce((sum, account) => sum + account.neededReportCount, 0);
  const counts = { doneCount: totalCount - neededCount, totalCount };

  return (
    <>
      <SyncErrorBanners error={sync.error} />
      {[...sync.failures].map(([source, failure]) => (
        <InlineBanner
          key={source}
          tone={failure.cause === 'cancelled' ? 'info' : 'error'}
          message={describeReportFailure(source, failure)}
          testID="returns-failure"
        />
      ))}
      {accounts.some(({ lacksFbaReport }) => lacksFbaReport) && (
        <InlineBanner tone="info" message={t('returns.noFbaReport')} testID="returns-no-fba" />
      )}
      {sync.isImporting && (
        <ProgressNotice
          {...counts}
          message={t('returns.importing', counts)}
          testID="returns-import"
        />
      )}
    </>
  );
}
