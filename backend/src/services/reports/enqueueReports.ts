import { OperationError } from '../../../../core/errors';
import { DAY_MS, HOUR_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import { requestPoll } from '../../db/pollSchedule';
import { updateReportQueue, type ReportJob, type ReportQueue } from '../../db/reportQueues';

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

function needsNewReport(
  job: ReportJob<unknown>,
  { minRequestedAtMs = 0 }: ReportRequest<unknown>,
  nowMs: number,
): boolean {
  if (job.status === 'ready') return (job.requestedAtMs ?? 0) < minRequestedAtMs;
  return job.status === 'failed' && nowMs >= job.dueAtMs + FAILED_JOB_RETRY_MS;
}

/** Adds the reports that the queue lacks, and has the account polled while any is pending. */
export async function enqueueReports<Spec>(
  context: BackendContext,
  { queueId, sellerId }: { queueId: string; sellerId: string },
  requests: ReportRequest<Spec>[],
): Promise<void> {
  const nowMs = context.getNowMs();

  function addJobs(queue: ReportQueue<Spec>): boolean {
    const retainedJobs = queue.jobs.filter(
      (job) => isJobPending(job) || nowMs < job.dueAtMs + FINISHED_JOB_RETENTION_MS,
    );
    const jobsByKey = new Map(retainedJobs.map((job) => [job.key, job]));
    const newRequests = requests.filter((request) => {
      const job = jobsByKey.get(request.key);
      return !job || needsNewReport(job, request, nowMs);
    });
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
      });
    }
    if (jobsByKey.size > MAX_JOB_COUNT) {
      throw new OperationError('throttled', `report queue would exceed ${MAX_JOB_COUNT} jobs`);
    }
    queue.jobs = [...jobsByKey.values()].sort((first, second) => second.priority - first.priority);
    queue.sellerIds = [...new Set([...queue.sellerIds, sellerId])];
    return newRequests.length > 0;
  }

  const emptyQueue = { sellerIds: [], jobs: [], pausedUntilMs: 0, consecutiveFailureCount: 0 };
  const hasNewJobs = await updateReportQueue(context.firestore, queueId, addJobs, emptyQueue);
  if (hasNewJobs) await requestPoll(context.firestore, sellerId, nowMs);
}
