import { getErrorCode } from '../../../../core/errors';
import { MINUTE_MS, SECOND_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import {
  readReportQueue,
  updateReportQueue,
  type ReportJob,
  type ReportQueue,
} from '../../db/reportQueues';
import { logFailure } from '../../logFailure';

const MAX_ATTEMPT_COUNT = 3;
/** Outlasts one Amazon call with its retries, so that no two instances work on one job. */
const JOB_LEASE_MS = 90 * SECOND_MS;
const MIN_CHECK_INTERVAL_MS = 2 * SECOND_MS;
const MAX_CHECK_INTERVAL_MS = 55 * SECOND_MS;
const FIRST_PAUSE_MS = 30 * SECOND_MS;
const MAX_PAUSE_MS = 15 * MINUTE_MS;
/** No further Amazon call starts after this much real time, so that no caller waits long. */
const TIME_BUDGET_MS = 3 * SECOND_MS;

export type ReportStatus = {
  status: 'running' | 'ready' | 'failed';
  detail?: string | null;
  isRetryable?: boolean;
};

/** What differs between Amazon's two reporting APIs. */
export type ReportDriver<Spec> = {
  maxRunningCount: number;
  /** A report still running after this long is abandoned and requested again. */
  deadlineMs: number;
  /** Returns the report id, or null when our own rate budget has no call to spare yet. */
  createReport: (spec: Spec) => Promise<string | null>;
  checkReport: (reportId: string, spec: Spec) => Promise<ReportStatus>;
};

export type QueueProgress<Spec> = {
  jobs: ReportJob<Spec>[];
  /** Null when no job is pending. */
  nextDueAtMs: number | null;
};

type JobUpdate<Spec> = (job: ReportJob<Spec>, queue: ReportQueue<Spec>) => void;

/** The jobs that wait only for time to pass, running ones first, each with its due time. */
function listActionableJobs<Spec>(queue: ReportQueue<Spec>, driver: ReportDriver<Spec>) {
  const runningJobs = queue.jobs.filter(({ status }) => status === 'running');
  const queuedJobs =
    runningJobs.length < driver.maxRunningCount
      ? queue.jobs.filter(({ status }) => status === 'queued')
      : [];
  return [
    ...runningJobs.map((job) => ({ job, dueAtMs: job.dueAtMs })),
    ...queuedJobs.map((job) => ({ job, dueAtMs: Math.max(job.dueAtMs, queue.pausedUntilMs) })),
  ];
}

function claimDueJob<Spec>(queue: ReportQueue<Spec>, driver: ReportDriver<Spec>, nowMs: number) {
  const job = listActionableJobs(queue, driver).find(({ dueAtMs }) => dueAtMs <= nowMs)?.job;
  if (job) Object.assign(job, { status: 'running', dueAtMs: nowMs + JOB_LEASE_MS });
  return job;
}

function failAttempt(
  job: ReportJob<unknown>,
  { detail = null, isRetryable }: Omit<ReportStatus, 'status'>,
  nowMs: number,
): void {
  job.attemptCount += 1;
  const willRetry = isRetryable && job.attemptCount < MAX_ATTEMPT_COUNT;
  job.status = willRetry ? 'queued' : 'failed';
  job.dueAtMs = willRetry ? nowMs + FIRST_PAUSE_MS : nowMs;
  job.reportId = null;
  job.detail = detail;
}

async function requestReport<Spec>(
  driver: ReportDriver<Spec>,
  spec: Spec,
  nowMs: number,
): Promise<JobUpdate<Spec>> {
  const reportId = await driver.createReport(spec);
  return (job, queue) => {
    job.dueAtMs = nowMs;
    if (reportId === null) {
      job.status = 'queued';
      queue.pausedUntilMs = nowMs + FIRST_PAUSE_MS;
      return;
    }
    job.reportId = reportId;
    job.requestedAtMs = nowMs;
    queue.consecutiveFailureCount = 0;
  };
}

function applyReportStatus(
  job: ReportJob<unknown>,
  report: ReportStatus,
  deadlineMs: number,
  nowMs: number,
): void {
  const ageMs = nowMs - (job.requestedAtMs ?? nowMs);
  if (report.status === 'ready')
    Object.assign(job, { status: 'ready', detail: report.detail ?? null, dueAtMs: nowMs });
  else if (report.status === 'failed') failAttempt(job, report, nowMs);
  else if (ageMs > deadlineMs)
    failAttempt(job, { detail: 'deadline_exceeded', isRetryable: true }, nowMs);
  else
    job.dueAtMs = nowMs + Math.min(MAX_CHECK_INTERVAL_MS, Math.max(MIN_CHECK_INTERVAL_MS, ageMs));
}

function applyCallFailure<Spec>(
  driver: ReportDriver<Spec>,
  error: unknown,
  nowMs: number,
): JobUpdate<Spec> {
  const code = getErrorCode(error);
  return (job, queue) => {
    if (code === 'amazon_rejected') {
      failAttempt(job, { detail: code, isRetryable: true }, nowMs);
    } else if (job.reportId !== null) {
      applyReportStatus(job, { status: 'running' }, driver.deadlineMs, nowMs);
    } else {
      // Throttling and outages are not this job's fault, so they cost it no attempt.
      job.status = 'queued';
      job.dueAtMs = nowMs;
      queue.pausedUntilMs =
        nowMs + Math.min(MAX_PAUSE_MS, FIRST_PAUSE_MS * 2 ** queue.consecutiveFailureCount);
      queue.consecutiveFailureCount += 1;
    }
  };
}

async function runClaimedJob<Spec>(
  context: BackendContext,
  queueId: string,
  driver: ReportDriver<Spec>,
  { key, spec, reportId }: ReportJob<Spec>,
): Promise<void> {
  const nowMs = context.getNowMs();
  const saveUpdate = (updateJob: JobUpdate<Spec>) =>
    updateReportQueue<Spec, void>(context.firestore, queueId, (queue) => {
      const job = queue.jobs.find((candidate) => candidate.key === key);
      if (job) updateJob(job, queue);
    });

  try {
    if (reportId === null) {
      await saveUpdate(await requestReport(driver, spec, nowMs));
    } else {
      const report = await driver.checkReport(reportId, spec);
      await saveUpdate((job) => applyReportStatus(job, report, driver.deadlineMs, nowMs));
    }
  } catch (error) {
    await saveUpdate(applyCallFailure(driver, error, nowMs));
    if (['auth_revoked', 'ads_revoked'].includes(getErrorCode(error))) throw error;
    logFailure('advanceReportQueue', error);
  }
}

/** Makes the Amazon calls that are due, and never waits for a report. Safe to run concurrently. */
export async function advanceReportQueue<Spec>(
  context: BackendContext,
  queueId: string,
  driver: ReportDriver<Spec>,
): Promise<QueueProgress<Spec>> {
  const startedAtMs = performance.now();
  for (;;) {
    const queue = await readReportQueue<Spec>(context.firestore, queueId);
    const dueTimesMs = queue ? listActionableJobs(queue, driver).map(({ dueAtMs }) => dueAtMs) : [];
    const nextDueAtMs = dueTimesMs.length > 0 ? Math.min(...dueTimesMs) : null;
    const hasDueJob = nextDueAtMs !== null && nextDueAtMs <= context.getNowMs();
    if (!hasDueJob || performance.now() - startedAtMs > TIME_BUDGET_MS)
      return { jobs: queue?.jobs ?? [], nextDueAtMs };

    const job = await updateReportQueue(context.firestore, queueId, (current: ReportQueue<Spec>) =>
      claimDueJob(current, driver, context.getNowMs()),
    );
    if (job) await runClaimedJob(context, queueId, driver, job);
  }
}
