import { useTranslation } from 'react-i18next';
import type { AdTableName } from '../../../core/contracts/ads';
import InlineBanner from '../../components/InlineBanner';
import ProgressNotice from '../../components/ProgressNotice';
import ThemedText from '../../components/ThemedText';
import { useAdSyncStatus } from '../../hooks/useAdSyncStatus';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatMoment } from '../../i18n/dates';
import { formatRatio } from '../../i18n/figures';
import { useSalesProgressStore } from '../../stores/salesProgressStore';

type AdSyncNoticesProps = {
  subject: AdTableName;
  /** The screen has a `StaleBanner`, which reports being offline and failed sales syncs. */
  hasOfflineBanner?: boolean;
};

/** An import's progress, and the one reason that matters most why ad figures are behind. */
export default function AdSyncNotices({ subject, hasOfflineBanner }: AdSyncNoticesProps) {
  const { t } = useTranslation();
  const nowMs = useCurrentMinuteMs();
  const { importPercent, isDelayed, hasFailedReport, errorCode, reportedAtMs } =
    useAdSyncStatus(subject);
  const isOffline = useSyncStatus() === 'offline' || errorCode === 'network';
  const hasSameSalesError = useSalesProgressStore(({ errorCodes }) =>
    Object.values(errorCodes).includes(errorCode),
  );

  function getWarning(): string | null {
    if (isOffline) return hasOfflineBanner ? null : t('dashboard.offline');
    if (errorCode && hasOfflineBanner && hasSameSalesError) return t('ads.syncFailedWithSales');
    if (errorCode) return t('ads.syncFailed', { reason: t(`errors.${errorCode}`) });
    if (hasFailedReport) return t('ads.reportFailed');
    return isDelayed ? t('ads.delayed') : null;
  }
  const warning = getWarning();

  return (
    <>
      {warning !== null && <InlineBanner tone="warning" message={warning} testID="ads-warning" />}
      {importPercent !== null && !isOffline && !errorCode && (
        <ProgressNotice
          message={t(`ads.importing.${subject}`, { percent: formatRatio(importPercent / 100, 0) })}
          doneCount={importPercent}
          totalCount={100}
          testID={`ads-import-${subject}`}
        />
      )}
      {subject === 'products' && reportedAtMs !== null && (
        <ThemedText variant="caption" color="textMuted">
          {t('ads.productsAsOf', { time: formatMoment(reportedAtMs, nowMs) })}
        </ThemedText>
      )}
    </>
  );
}
