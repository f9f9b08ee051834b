import type { AdTableName } from '../../../../core/contracts/ads';
import { intersectRanges, type DayRange } from '../../../../core/days';
import { DAY_MS } from '../../../../core/time';
import type { ReportJob } from '../../db/reportQueues';
import { getLatestDay } from '../../timeZones';
import type { ReportRequest } from '../reports/enqueueReports';
import { INCOMPLETE_DETAIL, TOO_LARGE_DETAIL } from './adsQueue';
import {
  getHistoryRange,
  getRecentSpec,
  getReportKey,
  getReportPriority,
  isRecentReport,
  listHistorySpecs,
  resolveReportRange,
  splitSpec,
  type AdsReportSpec,
} from './reportSpecs';

type Job = ReportJob<AdsReportSpec>;

/** What one phone lacks of one advertiser account's reports. */
export type ReportDemand = {
  tableName: AdTableName;
  marketplaces: { timeZone: string; missingRanges: DayRange[]; collectedReportIds: string[] }[];
  nowMs: number;
};

export type PlannedReport = { spec: AdsReportSpec; job: Job | undefined };

export function isCollected({ marketplaces }: ReportDemand, { reportId }: Job): boolean {
  return marketplaces.every(({ collectedReportIds }) =>
    collectedReportIds.includes(reportId ?? ''),
  );
}

/** Includes the zones of other seller accounts in the queue, so that one report serves them all. */
function listTimeZones({ marketplaces }: ReportDemand, jobs: Job[]): string[] {
  return [
    ...new Set([
      ...marketplaces.map(({ timeZone }) => timeZone),
      ...jobs.flatMap(({ spec }) => spec.timeZones),
    ]),
  ];
}

/** Replaces a report that proved too large with its halves. */
function expandSpec(spec: AdsReportSpec, jobs: Job[]): PlannedReport[] {
  const job = jobs.find(({ key }) => key === getReportKey(spec));
  const needsSplit = job?.detail === TOO_LARGE_DETAIL && spec.first < spec.last;
  return needsSplit ? splitSpec(spec).flatMap((half) => expandSpec(half, jobs)) : [{ spec, job }];
}

/** The recent days' report and those that hold a missing day, newest days first. */
export function planAdReports(demand: ReportDemand, jobs: Job[]): PlannedReport[] {
  const { tableName, marketplaces, nowMs } = demand;
  const timeZones = listTimeZones(demand, jobs);
  const historyRange = getHistoryRange(tableName, getLatestDay(timeZones, nowMs));
  const missingRanges = marketplaces
    .flatMap((marketplace) => marketplace.missingRanges)
    .flatMap((range) => intersectRanges(range, historyRange) ?? []);

  const historyReports = listHistorySpecs(tableName, timeZones, historyRange)
    .flatMap((spec) => expandSpec(spec, jobs))
    .filter(({ spec }) => {
      const range = resolveReportRange(spec, nowMs);
      return range && missingRanges.some((missingRange) => intersectRanges(range, missingRange));
    });
  return [...expandSpec(getRecentSpec(tableName, timeZones), jobs), ...historyReports];
}

function getMinRequestedAtMs(
  demand: ReportDemand,
  { spec, job }: PlannedReport,
  refreshIntervalMs: number,
): number {
  // A report that finished while the app was closed is collected before it is replaced.
  if (!isRecentReport(spec) || !job?.requestedAtMs || !isCollected(demand, job)) return 0;
  // Another seller account can have requested it in a zone where it was still yesterday.
  const lacksLastDay =
    getLatestDay(job.spec.timeZones, job.requestedAtMs) <
    getLatestDay(spec.timeZones, job.requestedAtMs);
  return lacksLastDay ? demand.nowMs : demand.nowMs - refreshIntervalMs;
}

/** Amazon is likely to omit the same data again, and hourly repeats would exhaust the report quota. */
function isRetryDeferred(job: Job | undefined, nowMs: number): boolean {
  return job?.detail === INCOMPLETE_DETAIL && nowMs < job.dueAtMs + DAY_MS;
}

function createRequest(
  spec: AdsReportSpec,
  minRequestedAtMs: number,
): ReportRequest<AdsReportSpec> {
  return { key: getReportKey(spec), spec, priority: getReportPriority(spec), minRequestedAtMs };
}

export function listReportRequests(
  demand: ReportDemand,
  jobs: Job[],
  refreshIntervalMs: number,
): ReportRequest<AdsReportSpec>[] {
  const isRequestable = ({ job }: PlannedReport) => !isRetryDeferred(job, demand.nowMs);
  const requests = planAdReports(demand, jobs)
    .filter(isRequestable)
    .map((report) =>
      createRequest(report.spec, getMinRequestedAtMs(demand, report, refreshIntervalMs)),
    );
  if (demand.tableName === 'products') return requests;

  // Requested ahead once a day, so that a tap on an ad card finds the products ready.
  const minRequestedAtMs = demand.nowMs - Math.max(DAY_MS, refreshIntervalMs);
  const productRequests = expandSpec(getRecentSpec('products', listTimeZones(demand, jobs)), jobs)
    .filter(isRequestable)
    .map(({ spec }) => createRequest(spec, minRequestedAtMs));
  return [...requests, ...productRequests];
}
