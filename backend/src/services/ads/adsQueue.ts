import { OperationError } from '../../../../core/errors';
import { HOUR_MS } from '../../../../core/time';
import type { AdsConnection } from '../../amazon/ads/adsApi';
import type { AdsProfile } from '../../amazon/ads/profiles';
import { createAdsReport, deleteAdsReport, retrieveAdsReport } from '../../amazon/ads/reports';
import type { ReportDriver } from '../reports/advanceReportQueue';
import type { AdsAccess } from './adsAccess';
import { getReportLayout, resolveReportRange, type AdsReportSpec } from './reportSpecs';

/** Twice the longest generation time that Amazon documents. */
const REPORT_DEADLINE_MS = 6 * HOUR_MS;
export const TOO_LARGE_DETAIL = 'too_large';
export const INCOMPLETE_DETAIL = 'incomplete';

/** One advertiser account's queue, with the caller's own profiles in that account. */
export type AdsQueue = {
  queueId: string;
  profiles: AdsProfile[];
  driver: ReportDriver<AdsReportSpec>;
};

function createDriver(
  connection: AdsConnection,
  advertiserAccountId: string,
): ReportDriver<AdsReportSpec> {
  return {
    maxRunningCount: 1,
    deadlineMs: REPORT_DEADLINE_MS,
    async createReport(spec, requestedAtMs) {
      const range = resolveReportRange(spec, requestedAtMs);
      if (!range) throw new OperationError('amazon_rejected', 'report range is past retention');
      return createAdsReport(connection, advertiserAccountId, getReportLayout(spec), range);
    },
    async checkReport(reportId) {
      // The queue backs off by itself.
      const { status } = await retrieveAdsReport(connection, reportId, { retryCount: 0 });
      if (status === 'tooLarge') return { status: 'failed', detail: TOO_LARGE_DETAIL };
      if (status === 'incomplete') return { status: 'failed', detail: INCOMPLETE_DETAIL };
      return { status, isRetryable: true };
    },
    cancelReport: (reportId) => deleteAdsReport(connection, reportId),
  };
}

export function listAdsQueues({ connection, profiles }: AdsAccess): AdsQueue[] {
  const accountIds = new Set(profiles.flatMap((profile) => profile.advertiserAccountId ?? []));
  return [...accountIds].map((accountId) => ({
    queueId: `ads:${encodeURIComponent(accountId)}`,
    profiles: profiles.filter((profile) => profile.advertiserAccountId === accountId),
    driver: createDriver(connection, accountId),
  }));
}
