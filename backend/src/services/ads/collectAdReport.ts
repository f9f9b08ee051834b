import pLimit from 'p-limit';
import type { AdTableName } from '../../../../core/contracts/ads';
import type { RequestOf, ResponseOf } from '../../../../core/contracts/operations';
import { intersectRanges } from '../../../../core/days';
import { OperationError, getErrorCode } from '../../../../core/errors';
import { iteratePartUrls } from '../../amazon/ads/reports';
import { ReportTooLargeError } from '../../amazon/reportDownload';
import type { BackendContext } from '../../context';
import { readReportQueue } from '../../db/reportQueues';
import { getDayInZone } from '../../timeZones';
import type { AccountCaller } from '../accounts/accountAccess';
import { rejectReport } from '../reports/rejectReport';
import { requireAdsAccess, type AdsAccess } from './adsAccess';
import { TOO_LARGE_DETAIL, listAdsQueues } from './adsQueue';
import type { FinishedReport } from './finishedReport';
import { isRecentReport, resolveReportRange, type AdsReportSpec } from './reportSpecs';
import { sumCampaignReport } from './sumCampaignReport';
import { MAX_REPLY_ROW_COUNT, sumProductReport } from './sumProductReport';

// An instance serves many calls at once, and has memory for only a few large replies.
const limitProductCollections = pLimit(2);

type CollectRequest = RequestOf<'collectProductReport'> & { tableName: AdTableName };

/** Searches only the queues of the caller's own advertiser accounts. */
async function findReadyJob(
  context: BackendContext,
  access: AdsAccess,
  { reportId, tableName }: CollectRequest,
) {
  for (const { queueId, profiles } of listAdsQueues(access)) {
    const queue = await readReportQueue<AdsReportSpec>(context.firestore, queueId);
    const job = queue?.jobs.find((candidate) => candidate.reportId === reportId);
    if (job?.status === 'ready' && job.spec.tableName === tableName && job.requestedAtMs !== null) {
      return { queueId, profiles, spec: job.spec, requestedAtMs: job.requestedAtMs };
    }
  }
  throw new OperationError('invalid_request', `reportId names no ready ${tableName} report`);
}

/** Has the report requested again, unless another call could still read the same file. */
async function handleReadFailure(
  context: BackendContext,
  queueId: string,
  reportId: string,
  error: unknown,
) {
  if (error instanceof ReportTooLargeError) {
    await rejectReport(context, queueId, reportId, { detail: TOO_LARGE_DETAIL });
  } else if (['amazon_rejected', 'unexpected_response'].includes(getErrorCode(error))) {
    await rejectReport(context, queueId, reportId);
  }
}

async function collectReport<Sums>(
  context: BackendContext,
  caller: AccountCaller,
  request: CollectRequest,
  sumReport: (report: FinishedReport, spec: AdsReportSpec) => Promise<Sums>,
) {
  const access = await requireAdsAccess(context, caller);
  const { queueId, profiles, spec, requestedAtMs } = await findReadyJob(context, access, request);
  const reportRange = resolveReportRange(spec, requestedAtMs);
  const range =
    reportRange &&
    intersectRanges(reportRange, { ...reportRange, end: request.end ?? reportRange.end });
  if (!range) throw new OperationError('invalid_request', 'end is before the start of the report');
  // The file can hold other seller accounts' rows, which these marketplaces leave out.
  const marketplaces = profiles.map(({ marketplaceId, timeZone }) => ({
    marketplaceId,
    requestDay: getDayInZone(requestedAtMs, timeZone),
  }));

  try {
    const partUrls = iteratePartUrls(access.connection, request.reportId);
    const sums = await sumReport({ partUrls, range, marketplaces }, spec);
    return { ...sums, requestedAtMs, isRecent: isRecentReport(spec) };
  } catch (error) {
    await handleReadFailure(context, queueId, request.reportId, error);
    throw error;
  }
}

export function collectCampaignReport(
  context: BackendContext,
  caller: AccountCaller,
  request: RequestOf<'collectCampaignReport'>,
): Promise<ResponseOf<'collectCampaignReport'>> {
  return collectReport(
    context,
    caller,
    { ...request, tableName: 'campaigns', end: null },
    async (report) => ({
      marketplaces: await sumCampaignReport(report),
    }),
  );
}

export function collectProductReport(
  context: BackendContext,
  caller: AccountCaller,
  request: RequestOf<'collectProductReport'>,
): Promise<ResponseOf<'collectProductReport'>> {
  return limitProductCollections(() =>
    collectReport(context, caller, { ...request, tableName: 'products' }, (report, { unit }) =>
      sumProductReport(report, { isMonthly: unit === 'month', maxRowCount: MAX_REPLY_ROW_COUNT }),
    ),
  );
}
