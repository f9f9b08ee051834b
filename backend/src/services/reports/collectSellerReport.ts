import { reportFailureSchema, type ReportFailure } from '../../../../core/contracts/reportFailure';
import { getErrorCode } from '../../../../core/errors';
import { ReportTooLargeError, type ReportFile } from '../../amazon/reportDownload';
import { GET_DOCUMENT_LIMIT, openReportDocument } from '../../amazon/seller/reports/reportsApi';
import { UnreadableReportError } from '../../amazon/seller/reports/reportText';
import type { BackendContext } from '../../context';
import type { AccountDocument } from '../../db/accounts';
import type { ReportJob } from '../../db/reportQueues';
import { logFailure } from '../../logFailure';
import { acquireCallToken } from '../accounts/acquireCallToken';
import { openSellerConnection } from '../accounts/sellerConnection';
import { rejectReport } from './rejectReport';
import { getSellerQueueId, type SellerQueue } from './sellerReportDriver';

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
  readFile: (file: ReportFile) => Promise<Content>,
): Promise<Collection<Content>> {
  if (job?.status === 'failed') return { status: 'failed', failure: getJobFailure(job) };
  if (job?.status !== 'ready' || job.reportId === null || job.requestedAtMs === null)
    return { status: 'pending' };

  const { sellerId } = account;
  const { reserveCount } = queue;
  const { reportId, detail: documentId, requestedAtMs } = job;
  if (documentId === null) return { status: 'cancelled', requestedAtMs };
  if (!(await acquireCallToken(context, sellerId, GET_DOCUMENT_LIMIT, { reserveCount }))) {
    return { status: 'pending' };
  }

  try {
    const file = await openReportDocument(openSellerConnection(context, account), documentId);
    return { status: 'collected', requestedAtMs, content: await readFile(file) };
  } catch (error) {
    const failure = convertToFailure(error);
    logFailure('collectSellerReport', error);
    if (failure.cause !== 'amazon_unavailable') {
      // Downloading the same file again would only use up the rate limit.
      const detail = [failure.cause, failure.columnName, failure.lineNumber].join(':');
      await rejectReport(context, getSellerQueueId(queue, sellerId), reportId, { detail });
    }
    return { status: 'failed', failure };
  }
}
