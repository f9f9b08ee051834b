import { OperationError, getErrorCode } from '../../../../core/errors';
import { findMinimum } from '../../../../core/lists';
import { SECOND_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import {
  readReportQueue,
  updateReportQueue,
  type ReportJob,
  type ReportQueue,
} from '../../db/reportQueues';
import { logFailure } from '../../logFailure';
import { isJobPending } from './enqueueReports';
import {
  MIN_CHECK_INTERVAL_MS,
  applyCallOutcome,
  type CallOutcome,
  type ReportStatus,
} from './jobTransitions';

/** Outlasts one Amazon call with its retries. */
const JOB_LEASE_MS = 90 * SECOND_MS;
/** No further Amazon call starts after this much real time, so that no caller waits long. */
const TIME_BUDGET_MS = 3 * SECOND_MS;
/** Fewer failed calls in a row pass within seconds, and are not worth a notice. */
const OUTAGE_FAILURE_COUNT = 3;

/** What differs between Amazon's two reporting APIs. */
export type ReportDriver<Spec> = {
  maxRunningCount: number;
  /** A report still running after this long is abandoned and requested again. */
  deadlineMs: number;
  /** Returns the report id, or null when our own rate limit has no token yet. */
  createReport: (spec: Spec, requestedAtMs: number) => Promise<string | null>;
  checkReport: (reportId: string, spec: Spec) => Promise<ReportStatus>;
  /** Frees the slot that an abandoned report holds at Amazon. */
  cancelReport?: (reportId: string) => Promise<void>;
};

export type QueueProgress<Spec> = {
  jobs: ReportJob<Spec>[];
  /** Null when no job is pending. */
  nextDueAtMs: number | null;
  /** The Amazon calls that were throttled or unanswered since the last successful one. */
  consecutiveFailureCount: number;
};

/** Whether the queue's pending jobs are waiting out an outage, rather than a slow report. */
export function isAmazonUnavailable({ consecutiveFailureCount }: QueueProgress<unknown>): boolean {
  return consecutiveFailureCount >= OUTAGE_FAILURE_COUNT;
}

/** The jobs that wait only for time to pass, running ones first, each with its due time. */
function listActionableJobs<Spec>(
  queue: ReportQueue<Spec>,
  maxRunningCount: number,
  nowMs: number,
) {
  const runningJobs = queue.jobs.filter(({ status }) => status === 'running');
  const queuedJobs =
    runningJobs.length < maxRunningCount
      ? queue.jobs.filter(({ status }) => status === 'queued')
      : [];
  return [
    ...runningJobs.map((job) => ({
      job,
      // A lease is normally released long before it expires.
      dueAtMs: nowMs < (job.leasedUntilMs ?? 0) ? nowMs + MIN_CHECK_INTERVAL_MS : job.dueAtMs,
    })),
    ...queuedJobs.map((job) => ({ job, dueAtMs: Math.max(job.dueAtMs, queue.pausedUntilMs) })),
  ];
}

function describeProgress<Spec>(
  queue: ReportQueue<Spec> | undefined,
  maxRunningCount: number,
  nowMs: number,
): QueueProgress<Spec> {
  if (!queue) return { jobs: [], nextDueAtMs: null, consecutiveFailureCount: 0 };
  const dueTimesMs = listActionableJobs(queue, maxRunningCount, nowMs).map(
    ({ dueAtMs }) => dueAtMs,
  );
  return {
    jobs: queue.jobs,
    nextDueAtMs: findMinimum(dueTimesMs),
    consecutiveFailureCount: queue.consecutiveFailureCount,
  };
}

function leaseDueJob<Spec>(queue: ReportQueue<Spec>, maxRunningCount: number, nowMs: number) {
  const job = listActionableJobs(queue, maxRunningCount, nowMs).find(
    ({ dueAtMs }) => dueAtMs <= nowMs,
  )?.job;
  if (job) {
    job.status = 'running';
    job.leasedUntilMs = nowMs + JOB_LEASE_MS;
  }
  return job;
}

async function callAmazon<Spec>(
  driver: ReportDriver<Spec>,
  { spec, reportId, requestedAtMs }: ReportJob<Spec>,
  nowMs: number,
): Promise<CallOutcome> {
  try {
    if (reportId === null)
      return { type: 'created', reportId: await driver.createReport(spec, nowMs) };
    const report = await driver.checkReport(reportId, spec);
    const isOverdue = nowMs - (requestedAtMs ?? nowMs) > driver.deadlineMs;
    if (report.status === 'running' && isOverdue) await driver.cancelReport?.(reportId);
    return { type: 'checked', report };
  } catch (error) {
    logFailure('advanceReportQueue', error);
    return { type: 'error', code: getErrorCode(error) };
  }
}

/** Makes the Amazon call of the first due job, and returns the queue as it is afterwards. */
async function runDueJob<Spec>(
  { firestore, getNowMs }: BackendContext,
  queueId: string,
  driver: ReportDriver<Spec>,
): Promise<ReportQueue<Spec> | undefined> {
  const leasedJob = await updateReportQueue(firestore, queueId, (queue: ReportQueue<Spec>) =>
    leaseDueJob(queue, driver.maxRunningCount, getNowMs()),
  );
  if (!leasedJob) return readReportQueue(firestore, queueId);

  const nowMs = getNowMs();
  const outcome = await callAmazon(driver, leasedJob, nowMs);
  const updatedQueue = await updateReportQueue(firestore, queueId, (queue: ReportQueue<Spec>) => {
    const job = queue.jobs.find(({ key }) => key === leasedJob.key);
    // If the lease expired, another instance may have moved the job on.
    if (job?.reportId === leasedJob.reportId && isJobPending(job)) {
      applyCallOutcome(queue, job, outcome, { nowMs, deadlineMs: driver.deadlineMs });
    }
    return queue;
  });

  if (outcome.type === 'error' && ['auth_revoked', 'ads_revoked'].includes(outcome.code)) {
    throw new OperationError(outcome.code, 'the grant that advances the report queue is revoked');
  }
  return updatedQueue;
}

/** Makes the Amazon calls that are due, and never waits for a report. Safe to run concurrently. */
export async function advanceReportQueue<Spec>(
  context: BackendContext,
  queueId: string,
  driver: ReportDriver<Spec>,
): Promise<QueueProgress<Spec>> {
  const startedAtMs = performance.now();
  let queue = await readReportQueue<Spec>(context.firestore, queueId);
  for (;;) {
    const nowMs = context.getNowMs();
    const progress = describeProgress(queue, driver.maxRunningCount, nowMs);
    const hasDueJob = progress.nextDueAtMs !== null && progress.nextDueAtMs <= nowMs;
    if (!hasDueJob || performance.now() - startedAtMs > TIME_BUDGET_MS) return progress;
    queue = await runDueJob(context, queueId, driver);
  }
}
