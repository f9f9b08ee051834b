import { randomUUID } from 'node:crypto';
import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { tryConsumeQuota } from '../rateLimits';
import { defineScenarioState, type Simulator } from '../simulator';
import { MINUTE_MS } from '../time';
import { authorizeAdsRequest, createAdsApiError, getProfileDay } from './authorization';
import { parseApiRequest } from './parseApiRequest';
import { listReportParts, storeReportFile } from './reportFiles';
import {
  createRequestSchema,
  validateReportDefinition,
  type ReportDefinition,
} from './reportRequest';
import { buildReportRows } from './reportRows';

/** About 100 reports a day for each advertiser account. */
const CREATE_QUOTA = { perSecond: 100 / 86_400, burst: 100 };

type Report = {
  reportId: string;
  advertiserAccountId: string;
  definition: ReportDefinition;
  createdAtMs: number;
  readyAtMs: number;
};

const reportIdsSchema = z.object({ reportIds: z.tuple([z.string()]) });

/** By report id, oldest first. */
export const getAdsReports = defineScenarioState(() => new Map<string, Report>());

function reserveReportSlot(simulator: Simulator, advertiserAccountId: string): void {
  const hasRunningReport = [...getAdsReports(simulator).values()].some(
    (report) =>
      report.advertiserAccountId === advertiserAccountId && simulator.getNowMs() < report.readyAtMs,
  );
  if (
    hasRunningReport ||
    !tryConsumeQuota(simulator, `adsReports:${advertiserAccountId}`, CREATE_QUOTA)
  ) {
    throw createAdsApiError(429, 'TOO_MANY_REQUESTS', 'Too many reports');
  }
}

function createReport(simulator: Simulator, request: Request): Report {
  const loginProfiles = authorizeAdsRequest(simulator, request);
  const body = parseApiRequest(request, createRequestSchema);
  const [{ advertiserAccountId }] = body.accessRequestedAccounts;
  const [definition] = body.reports;
  const profiles = loginProfiles.filter(
    (profile) => profile.advertiserAccountId === advertiserAccountId,
  );
  const today = profiles
    .map((profile) => getProfileDay(simulator, profile))
    .sort()
    .at(-1);
  if (!today) throw createAdsApiError(400, '400026', 'The advertiser account is not allowed');
  validateReportDefinition(definition, today);
  reserveReportSlot(simulator, advertiserAccountId);

  const reportId = randomUUID();
  const createdAtMs = simulator.getNowMs();
  const readyAtMs = createdAtMs + simulator.ledger.reportMinutes * MINUTE_MS;
  const report = { reportId, advertiserAccountId, definition, createdAtMs, readyAtMs };
  storeReportFile(simulator, reportId, buildReportRows(simulator, profiles, definition));
  getAdsReports(simulator).set(reportId, report);
  return report;
}

function findOwnReport(simulator: Simulator, request: Request): Report {
  const profiles = authorizeAdsRequest(simulator, request);
  const [reportId] = parseApiRequest(request, reportIdsSchema).reportIds;
  const report = getAdsReports(simulator).get(reportId);
  if (
    !report ||
    !profiles.some((profile) => profile.advertiserAccountId === report.advertiserAccountId)
  ) {
    throw createAdsApiError(404, '404001', 'Report not found');
  }
  return report;
}

function sendReport(
  simulator: Simulator,
  response: Response,
  report: Report,
  status: string,
): void {
  const { reportId, definition, createdAtMs } = report;
  const body = {
    ...definition,
    reportId,
    status,
    creationDateTime: new Date(createdAtMs).toISOString(),
    // Amazon sends these nulls although its model forbids them.
    failureCode: null,
    failureReason: null,
    warnings: null,
    completedReportParts: status === 'COMPLETED' ? listReportParts(simulator, reportId) : null,
  };
  response.status(207).json({ error: null, success: [{ index: 0, report: body }] });
}

export function createAdsReportsApi(simulator: Simulator): Router {
  return Router()
    .post('/adsApi/v1/create/reports', (request, response) => {
      sendReport(simulator, response, createReport(simulator, request), 'PENDING');
    })
    .post('/adsApi/v1/retrieve/reports', (request, response) => {
      const report = findOwnReport(simulator, request);
      const isReady = simulator.getNowMs() >= report.readyAtMs;
      sendReport(simulator, response, report, isReady ? 'COMPLETED' : 'PENDING');
    })
    .post('/adsApi/v1/delete/reports', (request, response) => {
      const report = findOwnReport(simulator, request);
      getAdsReports(simulator).delete(report.reportId);
      sendReport(simulator, response, report, 'DELETED');
    });
}
