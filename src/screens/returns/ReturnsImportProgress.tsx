import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sumBy } from '../../../core/lists';
import { countReports } from '../../../core/returns/planUnitReports';
import ProgressNotice from '../../components/ProgressNotice';
import type { AccountReturnsView } from '../../hooks/useStoredReturns';

export default function ReturnsImportProgress({ accounts }: { accounts: AccountReturnsView[] }) {
  const { t } = useTranslation();
  const counts = useMemo(() => {
    const totalCount = sumBy(accounts, ({ scope }) => countReports(scope));
    const neededCount = sumBy(accounts, ({ neededReportCount }) => neededReportCount);
    return { doneCount: totalCount - neededCount, totalCount };
  }, [accounts]);

  return (
    <ProgressNotice {...counts} message={t('returns.importing', counts)} testID="returns-import" />
  );
}
