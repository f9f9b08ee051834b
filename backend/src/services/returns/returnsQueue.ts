import type { UnitReport } from '../../../../core/contracts/returns';
import { addDays, getLaterDay, intersectRanges, type Day } from '../../../../core/days';
import { getMarketplace, type MarketplaceId } from '../../../../core/marketplaces';
import { getAmazonHistoryRange, getReportableRange } from '../../../../core/periods';
import { ALL_ORDERS_REPORT_TYPE } from '../../amazon/seller/reports/allOrdersReport';
import type { ReportSpecification } from '../../amazon/seller/reports/reportsApi';
import {
  FBA_RETURNS_REPORT_TYPE,
  MERCHANT_RETURNS_REPORT_TYPE,
} from '../../amazon/seller/reports/returnsReports';
import type { AccountDocument } from '../../db/accounts';
import { getDayStart, getLatestDay } from '../../timeZones';
import type { SellerQueue } from '../reports/sellerReportDriver';

const REPORT_TYPES = {
  orders: ALL_ORDERS_REPORT_TYPE,
  fbaReturns: FBA_RETURNS_REPORT_TYPE,
  merchantReturns: MERCHANT_RETURNS_REPORT_TYPE,
};

function listTimeZones(marketplaceIds: MarketplaceId[]): string[] {
  return marketplaceIds.map((id) => getMarketplace(id).timeZone);
}

function listDayStartsMs(timeZones: string[], day: Day): number[] {
  return timeZones.map((timeZone) => getDayStart(day, timeZone).toMillis());
}

function listReportMarketplaceIds(report: UnitReport, account: AccountDocument): MarketplaceId[] {
  return report.source === 'merchantReturns' ? [report.marketplaceId] : account.marketplaceIds;
}

/** The days of `report` that a request made at `requestedAtMs` covers. Null if there are none. */
export function getCoveredRange(
  report: UnitReport,
  account: AccountDocument,
  requestedAtMs: number,
) {
  const timeZones = listTimeZones(listReportMarketplaceIds(report, account));
  const reportable = getReportableRange(getLatestDay(timeZones, requestedAtMs));
  return report.source === 'fbaReturns' ? reportable : intersectRanges(report.range, reportable);
}

/** Spans the report's days in the zone of each of its marketplaces. */
function specifyUnitReport(
  report: UnitReport,
  account: AccountDocument,
  nowMs: number,
): ReportSpecification {
  const marketplaceIds = listReportMarketplaceIds(report, account);
  const timeZones = listTimeZones(marketplaceIds);
  const history = getAmazonHistoryRange(getLatestDay(timeZones, nowMs));
  const { start, end } = report.source === 'fbaReturns' ? history : report.range;
  const startMs = Math.min(...listDayStartsMs(timeZones, getLaterDay(start, history.start)));
  const endMs = Math.max(...listDayStartsMs(timeZones, addDays(end, 1)));
  return {
    reportType: REPORT_TYPES[report.source],
    marketplaceIds,
    dataStartTime: new Date(startMs).toISOString(),
    ...(endMs < nowMs && { dataEndTime: new Date(endMs).toISOString() }),
  };
}

export const RETURNS_QUEUE: SellerQueue<UnitReport> = {
  name: 'returns',
  // An import can use all the other tokens, and the performance report still starts at once.
  reserveCount: 1,
  specifyReport: specifyUnitReport,
  isRetryable: ({ source }) => source !== 'fbaReturns',
};
