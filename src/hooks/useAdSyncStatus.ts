import { useQueries } from '@tanstack/react-query';
import type { AdTableName } from '../../core/contracts/ads';
import { getErrorCode, type ErrorCode } from '../../core/errors';
import { findMinimum } from '../../core/lists';
import { getCollectedReportsQueryOptions } from '../services/figures/collectedAdReports';
import { getEstimateSyncOptions, getReportSyncOptions } from '../services/sync/adSyncQueries';
import { useAdsAccounts } from './useAdsSync';
import { useStoredValues } from './useStoredValues';

export type AdSyncStatus = {
  /** The progress of the slowest account. Null unless an import is under way. */
  importPercent: number | null;
  isDelayed: boolean;
  hasFailedReport: boolean;
  errorCode: ErrorCode | null;
  /** When the oldest of the accounts' latest reports was requested. */
  reportedAtMs: number | null;
};

/** Follows the syncs of one table across all accounts, and starts none. */
export function useAdSyncStatus(tableName: AdTableName): AdSyncStatus {
  const accounts = useAdsAccounts();
  const reportSyncs = useQueries({
    queries: accounts.map((account) => ({
      ...getReportSyncOptions(account, tableName),
      enabled: false,
    })),
  });
  const estimateSyncs = useQueries({
    queries: (tableName === 'campaigns' ? accounts : []).map((account) => ({
      ...getEstimateSyncOptions(account),
      enabled: false,
    })),
  });
  const collectedReports = useStoredValues(
    accounts.map(({ sellerId }) => getCollectedReportsQueryOptions(sellerId, tableName)),
  );

  const importPercents = reportSyncs.flatMap(({ data, isPending }, index) => {
    const isFirstImport = isPending && collectedReports[index]?.requestedAtMs === null;
    return isFirstImport ? 0 : (data?.importPercent ?? []);
  });
  const errorCodes = [
    ...[...reportSyncs, ...estimateSyncs].flatMap(({ error }) =>
      error ? getErrorCode(error) : [],
    ),
    ...estimateSyncs.flatMap(({ data = [] }) => data.map(({ errorCode }) => errorCode)),
  ];
  return {
    importPercent: findMinimum(importPercents),
    isDelayed: reportSyncs.some(({ data }) => data?.isDelayed),
    hasFailedReport: reportSyncs.some(({ data }) => data?.hasFailedReport),
    errorCode: errorCodes[0] ?? null,
    reportedAtMs: findMinimum(collectedReports.flatMap((reports) => reports?.requestedAtMs ?? [])),
  };
}
