import type { RequestOf, ResponseOf } from '../../../../core/contracts/operations';
import type { UnitReport, UnitReportRequest } from '../../../../core/contracts/returns';
import {
  RETURNS_REFRESH_INTERVAL_MS,
  getUnitReportKey,
} from '../../../../core/returns/unitReports';
import { MINUTE_MS, SECOND_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import { readReportQueue, type ReportJob } from '../../db/reportQueues';
import { assertAccountMarketplaces, type AccountCaller } from '../accounts/accountAccess';
import { isAmazonUnavailable, type QueueProgress } from '../reports/advanceReportQueue';
import { getJobFailure } from '../reports/collectSellerReport';
import { enqueueReports, isJobPending } from '../reports/enqueueReports';
import { advanceSellerQueue, getSellerQueueId } from '../reports/sellerReportDriver';
import { RETURNS_QUEUE, getCoveredRange } from './returnsQueue';

// The margin allows for Amazon receiving a request later than its `requestedAtMs`.
const MIN_FBA_INTERVAL_MS = RETURNS_REFRESH_INTERVAL_MS + 3 * SECOND_MS;

type UnitJob = ReportJob<UnitReport>;
type ReportState = ResponseOf<'requestUnitReports'>['states'][number];

function findJob(jobs: UnitJob[], report: UnitReport): UnitJob | undefined {
  const key = getUnitReportKey(report);
  return jobs.find((job) => job.key === key);
}

/** Amazon cancels an FBA report that is requested too soon, which would read as no returns. */
function isTooSoon(job: UnitJob | undefined, nowMs: number): boolean {
  if (!job?.requestedAtMs || isJobPending(job)) return false;
  const minIntervalMs = job.spec.source === 'fbaReturns' ? MIN_FBA_INTERVAL_MS : MINUTE_MS;
  return nowMs < job.requestedAtMs + minIntervalMs;
}

function getReportState(
  progress: QueueProgress<UnitReport>,
  request: UnitReportRequest,
): ReportState {
  const job = findJob(progress.jobs, request.report);
  if (!job) return { status: 'deferred' };
  if (isJobPending(job)) {
    return isAmazonUnavailable(progress)
      ? { status: 'failed', failure: { cause: 'amazon_unavailable' } }
      : { status: 'pending' };
  }
  if (job.status === 'failed') return { status: 'failed', failure: getJobFailure(job) };
  return { status: (job.requestedAtMs ?? 0) < request.minRequestedAtMs ? 'deferred' : 'ready' };
}

export async function requestUnitReports(
  context: BackendContext,
  { account }: AccountCaller,
  { requests }: RequestOf<'requestUnitReports'>,
): Promise<ResponseOf<'requestUnitReports'>> {
  assertAccountMarketplaces(
    account,
    requests.flatMap(({ report }) => (report.source === 'orders' ? [] : report.marketplaceId)),
  );
  const { sellerId } = account;
  const nowMs = context.getNowMs();
  const queueId = getSellerQueueId(RETURNS_QUEUE, sellerId);
  const storedJobs = (await readReportQueue<UnitReport>(context.firestore, queueId))?.jobs ?? [];

  const dueRequests = requests
    .filter(({ report }) => getCoveredRange(report, account, nowMs) !== null)
    .filter(({ report }) => !isTooSoon(findJob(storedJobs, report), nowMs))
    .map(({ report, minRequestedAtMs }, index) => ({
      key: getUnitReportKey(report),
      spec: report,
      // The period that the seller selected last comes first.
      priority: nowMs - index,
      minRequestedAtMs,
    }));
  await enqueueReports(context, { queueId, sellerId }, dueRequests);

  const progress = await advanceSellerQueue(context, account, RETURNS_QUEUE);
  return {
    states: requests.map((request) => getReportState(progress, request)),
    hasDueJobs: (progress.nextDueAtMs ?? Infinity) <= context.getNowMs(),
  };
}
