import type { ReportFailure } from '../../../core/contracts/reportFailure';
import type { UnitReport, UnitReportRequest, UnitSource } from '../../../core/contracts/returns';
import { planUnitReports } from '../../../core/returns/planUnitReports';
import type { ReturnsScope } from '../../../core/returns/returnsScope';
import { getUnitReportKey } from '../../../core/returns/unitReports';
import { MINUTE_MS } from '../../../core/time';
import { callBackend } from '../api/backend';
import { getNowMs } from '../deviceServices';
import { readUnitBlocks } from '../figures/returnsTable';
import { createAccountLock } from './createAccountLock';
import { storeUnitReport } from './storeUnitReport';

const COLLECTION_TIMEOUT_MS = 3 * MINUTE_MS;

type ReturnsSyncResult = {
  /** Amazon is still making a report, or its rate limit delays one. */
  isPending: boolean;
  failures: Map<UnitSource, ReportFailure>;
};

type SyncRun = {
  scope: ReturnsScope;
  signal: AbortSignal;
  /** The request time of each report that this run has collected, by report key. */
  collectedTimesMs: Map<string, number>;
  wasFbaReportCancelled: boolean;
};

// Two runs at once would spend the account's few downloads on the same files.
const runExclusively = createAccountLock();

async function planRequests({ scope, collectedTimesMs }: SyncRun): Promise<UnitReportRequest[]> {
  const seriesKeys = scope.series.map(({ key }) => key);
  const blocksBySeries = await readUnitBlocks(scope.sellerId, seriesKeys, scope.range);
  // A report that is still needed after it was collected must be a newer one.
  return planUnitReports(scope, blocksBySeries, getNowMs()).map(({ report, minRequestedAtMs }) => {
    const collectedTimeMs = collectedTimesMs.get(getUnitReportKey(report)) ?? 0;
    return { report, minRequestedAtMs: Math.max(minRequestedAtMs, collectedTimeMs + 1) };
  });
}

/** Returns how many reports it collected, and adds what stopped the others to `result`. */
async function collectReports(
  run: SyncRun,
  reports: UnitReport[],
  result: ReturnsSyncResult,
): Promise<number> {
  const { sellerId } = run.scope;
  const options = { timeoutMs: COLLECTION_TIMEOUT_MS };
  let collectedCount = 0;
  for (const report of reports) {
    if (run.signal.aborted) break;
    const response = await callBackend('collectUnitReport', { sellerId, report }, options);
    if (response.status === 'pending') {
      result.isPending = true;
      break;
    }
    if (response.status === 'failed') {
      result.failures.set(report.source, response.failure);
      if (response.failure.cause === 'amazon_unavailable') break;
      continue;
    }
    const isStored = await storeUnitReport(run.scope, report, response);
    if (report.source === 'fbaReturns') run.wasFbaReportCancelled = !isStored;
    run.collectedTimesMs.set(getUnitReportKey(report), response.requestedAtMs);
    collectedCount += 1;
  }
  return collectedCount;
}

async function runSync(run: SyncRun): Promise<ReturnsSyncResult> {
  const result: ReturnsSyncResult = { isPending: false, failures: new Map() };
  const requests = run.signal.aborted ? [] : await planRequests(run);
  if (requests.length === 0) return result;

  const { sellerId } = run.scope;
  const { states, hasDueJobs } = await callBackend('requestUnitReports', { sellerId, requests });
  if (run.wasFbaReportCancelled) result.failures.set('fbaReturns', { cause: 'cancelled' });
  const readyReports: UnitReport[] = [];
  for (const [index, { report }] of requests.entries()) {
    const state = states[index];
    if (state?.status === 'ready') readyReports.push(report);
    if (state?.status === 'pending') result.isPending = true;
    if (state?.status === 'failed') result.failures.set(report.source, state.failure);
  }

  const collectedCount = await collectReports(run, readyReports, result);
  return collectedCount > 0 || hasDueJobs ? runSync(run) : result;
}

/** Requests the reports that `scope` lacks, and stores those that are ready. It waits for none. */
export function syncReturns(scope: ReturnsScope, signal: AbortSignal): Promise<ReturnsSyncResult> {
  return runExclusively(scope.sellerId, () =>
    runSync({ scope, signal, collectedTimesMs: new Map(), wasFbaReportCancelled: false }),
  );
}
