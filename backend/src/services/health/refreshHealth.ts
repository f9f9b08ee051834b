import type { HealthSnapshot } from '../../../../core/contracts/health';
import type { ResponseOf } from '../../../../core/contracts/operations';
import { getHealthDueAtMs } from '../../../../core/health';
import { MINUTE_MS } from '../../../../core/time';
import {
  readPerformanceReport,
  specifyPerformanceReport,
  type MarketplaceHealth,
} from '../../amazon/seller/reports/performanceReport';
import type { BackendContext } from '../../context';
import type { AccountDocument } from '../../db/accounts';
import { readHealthSnapshots, saveHealthSnapshots } from '../../db/health';
import { readReportQueue, type ReportJob } from '../../db/reportQueues';
import { isAmazonUnavailable } from '../reports/advanceReportQueue';
import { collectSellerReport, type Collection } from '../reports/collectSellerReport';
import { enqueueReports, isJobPending } from '../reports/enqueueReports';
import {
  advanceSellerQueue,
  getSellerQueueId,
  type SellerQueue,
} from '../reports/sellerReportDriver';

const FAILURE_RECHECK_MS = 5 * MINUTE_MS;

/** It holds one job, so requests cannot pile up behind a hung report. */
export const HEALTH_QUEUE: SellerQueue<null> = {
  name: 'health',
  reserveCount: 0,
  specifyReport: (_spec, account) => specifyPerformanceReport(account.marketplaceIds),
  isRetryable: () => true,
};

type HealthRefresh = ResponseOf<'refreshHealth'> & { nextDueAtMs: number };

/** A report that finished between two calls is collected before another is requested. */
function needsRequest(job: ReportJob<null> | undefined, takenAtMs: number, nowMs: number): boolean {
  if (!job || job.status === 'failed') return true;
  if (isJobPending(job)) return false;
  const requestedAtMs = job.requestedAtMs ?? 0;
  const hasUncollectedFile = job.detail !== null && requestedAtMs > takenAtMs;
  return !hasUncollectedFile && nowMs >= getHealthDueAtMs(requestedAtMs);
}

async function collectPerformanceReport(
  context: BackendContext,
  account: AccountDocument,
  takenAtMs: number,
): Promise<Collection<MarketplaceHealth[]>> {
  const { sellerId, marketplaceIds } = account;
  const nowMs = context.getNowMs();
  const queueId = getSellerQueueId(HEALTH_QUEUE, sellerId);
  const storedJob = (await readReportQueue<null>(context.firestore, queueId))?.jobs[0];
  if (needsRequest(storedJob, takenAtMs, nowMs)) {
    const minRequestedAtMs = (storedJob?.requestedAtMs ?? 0) + 1;
    await enqueueReports(context, { queueId, sellerId }, [
      { key: 'performance', spec: null, priority: 0, minRequestedAtMs },
    ]);
  }
  const progress = await advanceSellerQueue(context, account, HEALTH_QUEUE);
  const [job] = progress.jobs;
  if (job && isJobPending(job) && isAmazonUnavailable(progress)) {
    return { status: 'failed', failure: { cause: 'amazon_unavailable' } };
  }
  return collectSellerReport(context, account, { queue: HEALTH_QUEUE, job }, (file) =>
    readPerformanceReport(file, marketplaceIds),
  );
}

async function refreshSnapshots(
  context: BackendContext,
  account: AccountDocument,
  snapshots: HealthSnapshot[],
): Promise<HealthRefresh> {
  const nowMs = context.getNowMs();
  const takenAtMs = Math.max(0, ...snapshots.map((snapshot) => snapshot.takenAtMs));
  const nextDueAtMs = getHealthDueAtMs(takenAtMs);
  const current = { snapshots, isReportPending: false, failure: null, nextDueAtMs };
  if (nowMs < nextDueAtMs) return current;

  const report = await collectPerformanceReport(context, account, takenAtMs);
  switch (report.status) {
    case 'pending':
      return { ...current, isReportPending: true, nextDueAtMs: nowMs };
    case 'failed':
      return { ...current, failure: report.failure, nextDueAtMs: nowMs + FAILURE_RECHECK_MS };
    case 'cancelled':
      return {
        ...current,
        failure: { cause: 'cancelled' },
        nextDueAtMs: getHealthDueAtMs(report.requestedAtMs),
      };
    case 'collected': {
      const fetched = report.content.map((health) => ({
        ...health,
        takenAtMs: report.requestedAtMs,
      }));
      const saved = await saveHealthSnapshots(context.firestore, account.sellerId, fetched);
      // The collected report can itself be old enough for the next one to be due.
      return refreshSnapshots(context, account, saved);
    }
  }
}

/**
 * Requests the performance report when the last is four hours old, and returns each marketplace's
 * latest snapshot. A pending or failed report leaves the earlier snapshots as they are.
 */
export async function refreshHealth(
  context: BackendContext,
  account: AccountDocument,
): Promise<HealthRefresh> {
  const snapshots = await readHealthSnapshots(context.firestore, account.sellerId);
  return refreshSnapshots(context, account, snapshots);
}
