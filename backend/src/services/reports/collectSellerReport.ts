import { reportFailureSchema, type ReportFailure } from '../../../../core/contracts/reportFailure';
import { getErrorCode } from '../../../../core/errors';
import { ReportTooLargeError, type ReportFile } from '../../amazon/reportDownload';
import { GET_DOCUMENT_LIMIT, openReportDocument } from '../../amazon/seller/reports/reportsApi';
import { UnreadableReportError } from '../../amazon/seller/reports/reportText';
import type { BackendContext } from '../../context';
import type { AccountDocument } from '../../db/accounts';
import { updateReportQueue, type ReportJob } from '../../db/reportQueues';
import { logFailure } from '../../logFailure';
import { openSellerConnection } from '../accounts/sellerConnection';
import { acquireCallToken, getSellerQueueId, type SellerQueue } from './sellerReportDriver';

export type Collection<Content> =
  | { status: 'pending' }
  | { status: 'failed'; failure: ReportFailure }
  | { status: 'cancelled'; requestedAtMs: number }
  | { status: 'collected'; requestedAtMs: number; content: Content };

/** Decodes a failed job's `detail`, which is `cause[:columnName[:lineNumber]]`. */
export function getJobFailure({ detail }: ReportJob<unknown>): ReportFailure {
  const [cause, columnName, lineNumber] = (detail ?? '').split(':');
  const failure = {
    cause,
    ...(columnName && { columnName }),
    ...(lineNumber && { lineNumber: Number(lineNumber) }),
  };
  return reportFailureSchema.safeParse(failure).data ?? { cause: 'fatal' };
}

/** Stops further downloads of the job's file, and has a new report requested later. */
async function failReadyJob(
  context: BackendContext,
  queueId: string,
  { reportId }: ReportJob<unknown>,
  { cause, columnName, lineNumber }: ReportFailure,
): Promise<void> {
  await updateReportQueue(context.firestore, queueId, ({ jobs }) => {
    const job = jobs.find((candidate) => candidate.reportId === reportId);
    if (!job) return;
    job.status = 'failed';
    job.detail = [cause, columnName, lineNumber].join(':');
    job.dueAtMs = context.getNowMs();
  });
}

/** Rethrows an error that is not about the report, such as a revoked grant. */
function convertToFailure(error: unknown): ReportFailure {
  if (error instanceof UnreadableReportError) return error.failure;
  if (error instanceof ReportTooLargeError) return { cause: 'too_large' };
  switch (getErrorCode(error)) {
    case 'unexpected_response':
      return { cause: 'corrupt_file' };
    case 'amazon_rejected':
      return { cause: 'amazon_rejected' };
    case 'throttled':
    case 'amazon_unavailable':
      return { cause: 'amazon_unavailable' };
    default:
      throw error;
  }
}

/** Reads the file of `job` with `readFile`, if the job is ready and the rate limit allows it. */
export async function collectSellerReport<Spec, Content>(
  context: BackendContext,
  account: AccountDocument,
  { queue, job }: { queue: SellerQueue<Spec>; job: ReportJob<Spec> | undefined },
  readFile: (file: ReportFile, requestedAtMs: number) => Promise<Content>,
): Promise<Collection<Content>> {
  if (job?.status === 'failed') return { status: 'failed', failure: getJobFailure(job) };
  if (job?.status !== 'ready' || job.requestedAtMs === null) return { status: 'pending' };

  const { sellerId } = account;
  const { detail: documentId, requestedAtMs } = job;
  if (documentId === null) return { status: 'cancelled', requestedAtMs };
  if (!(await acquireCallToken(context, sellerId, GET_DOCUMENT_LIMIT, queue.reserveCount))) {
    return { status: 'pending' };
  }

  try {
    const file = await openReportDocument(openSellerConnection(context, account), documentId);
    return { status: 'collected', requestedAtMs, content: await readFile(file, requestedAtMs) };
  } catch (error) {
    const failure = convertToFailure(error);
    logFailure('collectSellerReport', error);
    if (failure.cause !== 'amazon_unavailable') {
      await failReadyJob(context, getSellerQueueId(queue, sellerId), job, failure);
    }
    return { status: 'failed', failure };
  }
}
