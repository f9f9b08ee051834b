import type { BackendContext } from '../../context';
import { updateReportQueue } from '../../db/reportQueues';
import { failAttempt, type ReportStatus } from './jobTransitions';

/** Counts a failed attempt for a ready job, because its file is gone or cannot be read. */
export async function rejectReport(
  { firestore, getNowMs }: BackendContext,
  queueId: string,
  reportId: string,
  failure: Omit<ReportStatus, 'status'> = { detail: 'unreadable', isRetryable: true },
): Promise<void> {
  await updateReportQueue(firestore, queueId, ({ jobs }) => {
    const job = jobs.find((candidate) => candidate.reportId === reportId);
    if (job?.status === 'ready') failAttempt(job, failure, getNowMs());
  });
}
