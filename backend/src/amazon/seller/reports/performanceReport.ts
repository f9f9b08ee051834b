import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import {
  HEALTH_STATUSES,
  type HealthSnapshot,
  type HealthStatus,
} from '../../../../../core/contracts/health';
import { MAX_RATING, classifyRating } from '../../../../../core/health';
import type { MarketplaceId } from '../../../../../core/marketplaces';
import type { ReportFile } from '../../reportDownload';
import type { ReportSpecification } from './reportsApi';
import { UnreadableReportError, createReportDecoder } from './reportText';

export type MarketplaceHealth = Omit<HealthSnapshot, 'takenAtMs'>;

const performanceSchema = z.object({
  accountStatuses: z
    .array(z.object({ marketplaceId: z.string(), status: z.string().toUpperCase().nullish() }))
    .nullish(),
  performanceMetrics: z
    .array(
      z.object({
        marketplaceId: z.string(),
        accountHealthRating: z
          .object({
            ahrStatus: z.string().toUpperCase().nullish(),
            ahrScore: z.number().min(0).max(MAX_RATING).transform(Math.floor).nullish(),
          })
          .nullish(),
      }),
    )
    .nullish(),
});
type PerformanceReport = z.infer<typeof performanceSchema>;

export function specifyPerformanceReport(marketplaceIds: MarketplaceId[]): ReportSpecification {
  return { reportType: 'GET_V2_SELLER_PERFORMANCE_REPORT', marketplaceIds };
}

/** Amazon's list of statuses is open, and one that is not known must not read as normal. */
function classifyAccountStatus(status: string): HealthStatus {
  if (status === 'DEACTIVATED' || status === 'SUSPENDED') return 'critical';
  return status === 'NORMAL' ? 'normal' : 'at_risk';
}

/** The worst of the report's signals decides the status. Null when it has none. */
function findMarketplaceHealth(
  report: PerformanceReport,
  marketplaceId: MarketplaceId,
): MarketplaceHealth | null {
  const isMatch = (entry: { marketplaceId: string }) => entry.marketplaceId === marketplaceId;
  const accountStatus = report.accountStatuses?.find(isMatch)?.status;
  const healthRating = report.performanceMetrics?.find(isMatch)?.accountHealthRating;
  const rating = healthRating?.ahrScore ?? null;

  const signals = new Set<HealthStatus>();
  if (accountStatus) signals.add(classifyAccountStatus(accountStatus));
  if (rating !== null) signals.add(classifyRating(rating));
  if (healthRating?.ahrStatus === 'WARNED') signals.add('at_risk');

  const status = HEALTH_STATUSES.findLast((candidate) => signals.has(candidate));
  return status ? { marketplaceId, rating, status } : null;
}

function parsePerformanceReport(json: string): PerformanceReport {
  try {
    return performanceSchema.parse(JSON.parse(json));
  } catch {
    throw new UnreadableReportError({ cause: 'corrupt_file' });
  }
}

/** A marketplace that the report omits is omitted from the result. */
export async function readPerformanceReport(
  file: ReportFile,
  marketplaceIds: MarketplaceId[],
): Promise<MarketplaceHealth[]> {
  const json = await pipeline(file.stream, createReportDecoder(file), text);
  const report = parsePerformanceReport(json);
  const results = marketplaceIds.flatMap((id) => findMarketplaceHealth(report, id) ?? []);
  if (results.length === 0) throw new UnreadableReportError({ cause: 'empty_file' });
  return results;
}
