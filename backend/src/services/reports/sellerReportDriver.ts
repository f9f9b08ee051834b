import { HOUR_MS } from '../../../../core/time';
import {
  CREATE_REPORT_LIMIT,
  GET_REPORT_LIMIT,
  createReport,
  fetchReport,
  type ReportSpecification,
} from '../../amazon/seller/reports/reportsApi';
import type { BackendContext } from '../../context';
import type { AccountDocument } from '../../db/accounts';
import { acquireCallToken } from '../accounts/acquireCallToken';
import { openSellerConnection } from '../accounts/sellerConnection';
import { advanceReportQueue, type QueueProgress } from './advanceReportQueue';
import type { ReportStatus } from './jobTransitions';

const REPORT_DEADLINE_MS = 4 * HOUR_MS;

/**
 * One of an account's Selling Partner report queues. They share Amazon's rate limits, and are
 * separate so that a pause of one does not delay another.
 */
export type SellerQueue<Spec> = {
  name: string;
  /** The tokens of each slow rate limit that this queue leaves to more urgent ones. */
  reserveCount: number;
  specifyReport: (spec: Spec, account: AccountDocument, nowMs: number) => ReportSpecification;
  /** Whether a FATAL report may be requested again at once. */
  isRetryable: (spec: Spec) => boolean;
};

export function getSellerQueueId({ name }: { name: string }, sellerId: string): string {
  return `${name}:${sellerId}`;
}

/** A ready job's `detail` is its document id, or null if Amazon cancelled the report. */
export function advanceSellerQueue<Spec>(
  context: BackendContext,
  account: AccountDocument,
  queue: SellerQueue<Spec>,
): Promise<QueueProgress<Spec>> {
  const { sellerId } = account;
  const { reserveCount } = queue;

  async function requestReport(spec: Spec, requestedAtMs: number): Promise<string | null> {
    if (!(await acquireCallToken(context, sellerId, CREATE_REPORT_LIMIT, { reserveCount }))) {
      return null;
    }
    const specification = queue.specifyReport(spec, account, requestedAtMs);
    return createReport(openSellerConnection(context, account), specification);
  }

  async function checkReport(reportId: string, spec: Spec): Promise<ReportStatus> {
    if (!(await acquireCallToken(context, sellerId, GET_REPORT_LIMIT)))
      return { status: 'running' };
    const connection = openSellerConnection(context, account);
    const { processingStatus, reportDocumentId } = await fetchReport(connection, reportId);
    if (processingStatus === 'CANCELLED') return { status: 'ready', detail: null };
    if (processingStatus === 'DONE' && reportDocumentId) {
      return { status: 'ready', detail: reportDocumentId };
    }
    if (processingStatus === 'DONE' || processingStatus === 'FATAL') {
      return { status: 'failed', detail: 'fatal', isRetryable: queue.isRetryable(spec) };
    }
    return { status: 'running' };
  }

  return advanceReportQueue(context, getSellerQueueId(queue, sellerId), {
    // One poll can then check every running report without waiting for a token.
    maxRunningCount: GET_REPORT_LIMIT.burst - reserveCount,
    deadlineMs: REPORT_DEADLINE_MS,
    createReport: requestReport,
    checkReport,
  });
}
