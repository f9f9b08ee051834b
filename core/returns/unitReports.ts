import type { UnitReport } from '../contracts/returns';
import { HOUR_MS } from '../time';

/** Amazon makes a new FBA returns report at most this often. */
export const RETURNS_REFRESH_INTERVAL_MS = 4 * HOUR_MS;

/** Equal keys mean one report at Amazon. */
export function getUnitReportKey(report: UnitReport): string {
  switch (report.source) {
    case 'fbaReturns':
      return report.source;
    case 'orders':
      return [report.source, report.range.start, report.range.end].join(':');
    case 'merchantReturns':
      return [report.source, report.range.start, report.range.end, report.marketplaceId].join(':');
  }
}
