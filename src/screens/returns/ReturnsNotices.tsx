import { useTranslation } from 'react-i18next';
import InlineBanner from '../../components/InlineBanner';
import type { ReturnsSyncState } from '../../hooks/useReturnsSync';
import type { AccountReturnsView } from '../../hooks/useStoredReturns';
import { describeReportFailure } from '../../i18n/reportFailures';
import SyncErrorBanners from '../health/SyncErrorBanners';
import ReturnsImportProgress from './ReturnsImportProgress';

type ReturnsNoticesProps = { accounts: AccountReturnsView[]; sync: ReturnsSyncState };

export default function ReturnsNotices({ accounts, sync }: ReturnsNoticesProps) {
  const { t } = useTranslation();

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
      {sync.isImporting && <ReturnsImportProgress accounts={accounts} />}
    </>
  );
}
