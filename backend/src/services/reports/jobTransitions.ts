import type { ErrorCode } from '../../../../core/errors';
import { MINUTE_MS, SECOND_MS } from '../../../../core/time';
import type { ReportJob, ReportQueue } from '../../db/reportQueues';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 30 * SECOND_MS;
export const MIN_CHECK_INTERVAL_MS = 2 * SECOND_MS;
/** Just under a minute, so that a running report is due at each scheduled tick. */
const MAX_CHECK_INTERVAL_MS = 55 * SECOND_MS;
const FIRST_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 15 * MINUTE_MS;

export type ReportStatus = {
  status: 'running' | 'ready' | 'failed';
  detail?: string | null;
  isRetryable?: boolean;
};

/** The result of one Amazon call for a job. */
export type CallOutcome =
  | { type: 'created'; reportId: string | null }
  | { type: 'checked'; report: ReportStatus }
  | { type: 'error'; code: ErrorCode };

type Job = ReportJob<unknown>;
type Queue = ReportQueue<unknown>;
type CallTiming = { nowMs: number; deadlineMs: number };

/** Queues the job again, or fails it when it is not retryable or has used its attempts. */
export function failAttempt(
  job: Job,
  { detail = null, isRetryable }: Omit<ReportStatus, 'status'>,
  nowMs: number,
): void {
  job.attemptCount += 1;
  const willRetry = isRetryable && job.attemptCount < MAX_ATTEMPT_COUNT;
  job.status = willRetry ? 'queued' : 'failed';
  job.dueAtMs = willRetry ? nowMs + RETRY_DELAY_MS : nowMs;
  job.reportId = null;
  job.detail = detail;
}

function applyCreation(queue: Queue, job: Job, reportId: string | null, nowMs: number): void {
  if (reportId === null) {
    job.status = 'queued';
    queue.pausedUntilMs = nowMs + RETRY_DELAY_MS;
    return;
  }
  job.status = 'running';
  job.reportId = reportId;
  job.requestedAtMs = nowMs;
  queue.consecutiveFailureCount = 0;
}

function applyReportStatus(
  job: Job,
  report: ReportStatus,
  { nowMs, deadlineMs }: CallTiming,
): void {
  const ageMs = nowMs - (job.requestedAtMs ?? nowMs);
  if (report.status === 'ready') {
    job.status = 'ready';
    job.detail = report.detail ?? null;
    job.dueAtMs = nowMs;
  } else if (report.status === 'failed') {
    failAttempt(job, report, nowMs);
  } else if (ageMs > deadlineMs) {
    failAttempt(job, { detail: 'deadline_exceeded', isRetryable: true }, nowMs);
  } else {
    job.dueAtMs = nowMs + Math.min(MAX_CHECK_INTERVAL_MS, Math.max(MIN_CHECK_INTERVAL_MS, ageMs));
  }
}

/** Throttling and outages are not the job's fault, so it keeps its attempts and its report. */
function backOff(queue: Queue, job: Job, nowMs: number): void {
  const delayMs = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** queue.consecutiveFailureCount);
  queue.pausedUntilMs = nowMs + delayMs;
  queue.consecutiveFailureCount += 1;
  if (job.reportId === null) job.status = 'queued';
  else job.dueAtMs = queue.pausedUntilMs;
}

function applyCallError(queue: Queue, job: Job, code: ErrorCode, timing: CallTiming): void {
  if (code === 'amazon_rejected') {
    failAttempt(job, { detail: code, isRetryable: true }, timing.nowMs);
  } else if (job.reportId === null || code === 'throttled') {
    backOff(queue, job, timing.nowMs);
  } else {
    applyReportStatus(job, { status: 'running' }, timing);
  }
}

export function applyCallOutcome(
  queue: Queue,
  job: Job,
  outcome: CallOutcome,
  timing: CallTiming,
): void {
  job.leasedUntilMs = null;
  switch (outcome.type) {
    case 'created':
      return applyCreation(queue, job, outcome.reportId, timing.nowMs);
    case 'checked':
      if (queue.pausedUntilMs <= timing.nowMs) queue.consecutiveFailureCount = 0;
      return applyReportStatus(job, outcome.report, timing);
    case 'error':
      return applyCallError(queue, job, outcome.code, timing);
  }
}
