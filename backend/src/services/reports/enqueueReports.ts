import { OperationError } from '../../../../core/errors';
import { DAY_MS, HOUR_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import { requestPoll } from '../../db/pollSchedule';
import {
  joinReportQueue,
  readReportQueue,
  updateReportQueue,
  type ReportJob,
  type ReportQueue,
} from '../../db/reportQueues';

/** How long a phone has to collect a finished report before it is requested again. */
const FINISHED_JOB_RETENTION_MS = 14 * DAY_MS;
const FAILED_JOB_RETRY_MS = HOUR_MS;
const MAX_JOB_COUNT = 1500;

export type ReportRequest<Spec> = Pick<ReportJob<Spec>, 'key' | 'spec' | 'priority'> & {
  /** A ready report that was requested before this time is requested again. */
  minRequestedAtMs?: number;
};

export function isJobPending({ status }: ReportJob<unknown>): boolean {
  return status === 'queued' || status === 'running';
}

function isJobRetained(job: ReportJob<unknown>, nowMs: number): boolean {
  return isJobPending(job) || nowMs < job.dueAtMs + FINISHED_JOB_RETENTION_MS;
}

function needsNewReport(
  jobs: ReportJob<unknown>[],
  { key, minRequestedAtMs = 0 }: ReportRequest<unknown>,
  nowMs: number,
): boolean {
  const job = jobs.find((candidate) => candidate.key === key);
  if (!job || !isJobRetained(job, nowMs)) return true;
  if (job.status === 'ready') return (job.requestedAtMs ?? 0) < minRequestedAtMs;
  return job.status === 'failed' && nowMs >= job.dueAtMs + FAILED_JOB_RETRY_MS;
}

function addJobs<Spec>(
  queue: ReportQueue<Spec>,
  requests: ReportRequest<Spec>[],
  nowMs: number,
): void {
  const retainedJobs = queue.jobs.filter((job) => isJobRetained(job, nowMs));
  const jobsByKey = new Map(retainedJobs.map((job) => [job.key, job]));
  const newRequests = requests.filter((request) => needsNewReport(queue.jobs, request, nowMs));
  for (const { key, spec, priority } of newRequests) {
    jobsByKey.set(key, {
      key,
      spec,
      priority,
      status: 'queued',
      reportId: null,
      detail: null,
      attemptCount: 0,
      requestedAtMs: null,
      dueAtMs: nowMs,
      leasedUntilMs: null,
    });
  }
  if (jobsByKey.size > MAX_JOB_COUNT) {
    throw new OperationError('throttled', `report queue would exceed ${MAX_JOB_COUNT} jobs`);
  }
  queue.jobs = [...jobsByKey.values()].sort((first, second) => second.priority - first.priority);
}

/** Adds the reports that the queue lacks, and has the account polled while any is pending. */
export async function enqueueReports<Spec>(
  { firestore, getNowMs }: BackendContext,
  { queueId, sellerId }: { queueId: string; sellerId: string },
  requests: ReportRequest<Spec>[],
): Promise<void> {
  const nowMs = getNowMs();
  // Most calls add nothing, and a plain read locks nothing.
  const { jobs = [], sellerIds = [] } = (await readReportQueue<Spec>(firestore, queueId)) ?? {};
  if (!sellerIds.includes(sellerId)) await joinReportQueue(firestore, queueId, sellerId);

  const hasNewJobs = requests.some((request) => needsNewReport(jobs, request, nowMs));
  if (hasNewJobs) {
    await updateReportQueue<Spec, void>(firestore, queueId, (queue) =>
      addJobs(queue, requests, nowMs),
    );
  }
  // Polling stops while a grant is revoked, so jobs that were already pending need a poll too.
  if (hasNewJobs || jobs.some(isJobPending)) await requestPoll(firestore, sellerId, nowMs);
}
