import { t } from 'i18next';
import { MAX_REPORT_MEGABYTES, type ReportFailure } from '../../core/contracts/reportFailure';
import type { UnitSource } from '../../core/contracts/returns';

/** Names the report, the cause of its failure, and what happens next. */
export function describeReportFailure(
  reportName: UnitSource | 'health',
  { cause, columnName, lineNumber }: ReportFailure,
): string {
  const reason = t(`returns.failures.${cause}`, {
    report: t(`returns.reportNames.${reportName}`),
    columnName,
    lineNumber,
    maxMegabytes: MAX_REPORT_MEGABYTES,
  });
  return t('returns.failure', { reason });
}
