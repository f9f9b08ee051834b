import type { RequestOf, ResponseOf } from '../../../../core/contracts/operations';
import type { UnitCounts, UnitReport } from '../../../../core/contracts/returns';
import type { DayRange } from '../../../../core/days';
import { getMarketplace } from '../../../../core/marketplaces';
import { getUnitReportKey } from '../../../../core/returns/unitReports';
import type { ReportFile } from '../../amazon/reportDownload';
import { readAllOrders } from '../../amazon/seller/reports/allOrdersReport';
import { readFbaReturns, readMerchantReturns } from '../../amazon/seller/reports/returnsReports';
import type { BackendContext } from '../../context';
import type { AccountDocument } from '../../db/accounts';
import { readReportQueue } from '../../db/reportQueues';
import { assertAccountMarketplaces, type AccountCaller } from '../accounts/accountAccess';
import { collectSellerReport } from '../reports/collectSellerReport';
import { getSellerQueueId } from '../reports/sellerReportDriver';
import { RETURNS_QUEUE, getCoveredRange } from './returnsQueue';

function readUnitCounts(
  file: ReportFile,
  report: UnitReport,
  account: AccountDocument,
  range: DayRange,
): Promise<UnitCounts> {
  switch (report.source) {
    case 'orders':
      return readAllOrders(file, account.marketplaceIds.map(getMarketplace), range);
    case 'fbaReturns':
      return readFbaReturns(file, getMarketplace(report.marketplaceId), range);
    case 'merchantReturns':
      return readMerchantReturns(file, getMarketplace(report.marketplaceId), range);
  }
}

export async function collectUnitReport(
  context: BackendContext,
  { account }: AccountCaller,
  { report }: RequestOf<'collectUnitReport'>,
): Promise<ResponseOf<'collectUnitReport'>> {
  if (report.source !== 'orders') assertAccountMarketplaces(account, [report.marketplaceId]);
  const queueId = getSellerQueueId(RETURNS_QUEUE, account.sellerId);
  const queue = await readReportQueue<UnitReport>(context.firestore, queueId);
  const job = queue?.jobs.find(({ key }) => key === getUnitReportKey(report));
  const range = job?.requestedAtMs ? getCoveredRange(report, account, job.requestedAtMs) : null;
  if (!range) return { status: 'pending' };

  const result = await collectSellerReport(
    context,
    account,
    { queue: RETURNS_QUEUE, job },
    (file) => readUnitCounts(file, report, account, range),
  );
  if (result.status === 'pending' || result.status === 'failed') return result;
  const counts = result.status === 'collected' ? result.content : { days: [], titles: [] };
  return { status: result.status, requestedAtMs: result.requestedAtMs, range, ...counts };
}
