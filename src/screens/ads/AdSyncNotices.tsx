import { useTranslation } from 'react-i18next';
import type { AdTableName } from '../../../core/contracts/ads';
import InlineBanner from '../../components/InlineBanner';
import ProgressNotice from '../../components/ProgressNotice';
import ThemedText from '../../components/ThemedText';
import { useAdSyncStatus } from '../../hooks/useAdSyncStatus';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { formatMoment } from '../../i18n/dates';
import { formatRatio } from '../../i18n/figures';

type AdSyncNoticesProps = {
  subject: AdTableName;
  /** The screen already says when the phone is offline. */
  hasOfflineBanner?: boolean;
};

/** An import's progress, and the one reason that matters most why ad figures are behind. */
export default function AdSyncNotices({ subject, hasOfflineBanner }: AdSyncNoticesProps) {
  const { t } = useTranslation();
  const nowMs = useCurrentMinuteMs();
  const { importPercent, isDelayed, hasFailedReport, errorCode, reportedAtMs } =
    useAdSyncStatus(subject);

  function getWarning(): string | null {
    if (errorCode === 'network' && hasOfflineBanner) return null;
    if (errorCode) return t('ads.syncFailed', { reason: t(`errors.${errorCode}`) });
    if (hasFailedReport) return t('ads.reportFailed');
    return isDelayed ? t('ads.delayed') : null;
  }
  const warning = getWarning();

  return (
    <>
      {warning !== null && <InlineBanner tone="warning" message={warning} testID="ads-warning" />}
      {importPercent !== null && (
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
