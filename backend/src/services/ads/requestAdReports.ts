import type { RequestOf, ResponseOf } from '../../../../core/contracts/operations';
import { countDays } from '../../../../core/days';
import { findMinimum, sumBy } from '../../../../core/lists';
import type { BackendContext } from '../../context';
import { readReportQueue } from '../../db/reportQueues';
import type { AccountCaller } from '../accounts/accountAccess';
import { advanceReportQueue, isAmazonUnavailable } from '../reports/advanceReportQueue';
import { enqueueReports, isJobPending } from '../reports/enqueueReports';
import { requireAdsAccess } from './adsAccess';
import { listAdsQueues, type AdsQueue } from './adsQueue';
import {
  isCollected,
  listReportRequests,
  planAdReports,
  type PlannedReport,
  type ReportDemand,
} from './planAdReports';
import { isRecentReport, resolveReportRange, type AdsReportSpec } from './reportSpecs';

const HISTORY_DAY_COUNT = 730;

type Request = RequestOf<'requestAdReports'>;

function calculateImportPercent(
  pendingReports: PlannedReport[],
  { marketplaces, nowMs }: ReportDemand,
): number | null {
  if (pendingReports.every(({ spec }) => isRecentReport(spec))) return null;
  // A refresh of days that the phone already has must not set the progress back.
  const hasRecentDays = marketplaces.every(
    ({ collectedReportIds }) => collectedReportIds.length > 0,
  );
  const pendingRanges = pendingReports
    .filter(({ spec }) => !(hasRecentDays && isRecentReport(spec)))
    .flatMap(({ spec }) => resolveReportRange(spec, nowMs) ?? []);
  const pendingDayCount = sumBy(pendingRanges, countDays);
  return Math.max(0, Math.floor(100 * (1 - pendingDayCount / HISTORY_DAY_COUNT)));
}

async function advanceAdsQueue(
  context: BackendContext,
  { queueId, profiles, driver }: AdsQueue,
  { sellerId, tableName, marketplaces }: Request,
) {
  const demand: ReportDemand = {
    tableName,
    nowMs: context.getNowMs(),
    marketplaces: profiles.flatMap(({ marketplaceId, timeZone }) => {
      const marketplace = marketplaces.find(
        (candidate) => candidate.marketplaceId === marketplaceId,
      );
      return marketplace ? { ...marketplace, timeZone } : [];
    }),
  };
  if (demand.marketplaces.length === 0) return null;

  const queue = await readReportQueue<AdsReportSpec>(context.firestore, queueId);
  const requests = listReportRequests(demand, queue?.jobs ?? [], context.adsRefreshIntervalMs);
  await enqueueReports(context, { queueId, sellerId }, requests);
  const progress = await advanceReportQueue(context, queueId, driver);

  const reports = planAdReports(demand, progress.jobs);
  // A report without a job is half of one that has just proved too large.
  const pendingReports = reports.filter(({ job }) => !job || isJobPending(job));
  return {
    readyReportIds: reports.flatMap(({ job }) =>
      job?.status === 'ready' && job.reportId && !isCollected(demand, job) ? job.reportId : [],
    ),
    isPending: pendingReports.length > 0,
    importPercent: calculateImportPercent(pendingReports, demand),
    hasFailedReport: reports.some(({ job }) => job?.status === 'failed'),
    isDelayed: isAmazonUnavailable(progress),
    nextDueAtMs: progress.nextDueAtMs ?? demand.nowMs,
  };
}

export async function requestAdReports(
  context: BackendContext,
  caller: AccountCaller,
  request: Request,
): Promise<ResponseOf<'requestAdReports'>> {
  const access = await requireAdsAccess(context, caller);
  const lacksAdvertiserAccount = access.profiles.some(
    ({ advertiserAccountId }) => !advertiserAccountId,
  );
  const results = await Promise.all(
    listAdsQueues(access).map((queue) => advanceAdsQueue(context, queue, request)),
  );
  const states = results.filter((state) => state !== null);
  const pendingStates = states.filter(({ isPending }) => isPending);
  const nowMs = context.getNowMs();
  const delaysMs = pendingStates.map(({ nextDueAtMs }) => Math.max(0, nextDueAtMs - nowMs));

  return {
    readyReportIds: states.flatMap(({ readyReportIds }) => readyReportIds),
    importPercent: findMinimum(states.map(({ importPercent }) => importPercent)),
    isDelayed: pendingStates.some(({ isDelayed }) => isDelayed),
    hasFailedReport:
      lacksAdvertiserAccount || states.some(({ hasFailedReport }) => hasFailedReport),
    nextCheckInMs: findMinimum(delaysMs),
  };
}
