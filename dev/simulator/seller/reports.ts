import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type { Account } from '../scenario';
import type { Simulator } from '../simulator';
import { MINUTE_MS } from '../time';
import {
  authorizeSellerRequest,
  createInvalidInputError,
  createSellerApiError,
  getAccountStore,
} from './authorization';
import { REPORT_TYPES, type ReportQuery } from './reportContents';
import { getReportState, type SellerReport } from './reportState';

const BASE_PATH = '/reports/2021-06-30';
const DOCUMENT_ID_PREFIX = 'amzn1.spdoc.1.4.';
const URL_LIFETIME_MS = 5 * MINUTE_MS;

const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse).optional();
const specificationSchema = z.object({
  reportType: z.string(),
  marketplaceIds: z.array(z.string()).min(1).max(25),
  dataStartTime: timeSchema,
  dataEndTime: timeSchema,
});

function parseSpecification(simulator: Simulator, account: Account, body: unknown) {
  const specification = specificationSchema.safeParse(body).data;
  if (!specification) throw createInvalidInputError('The report specification is malformed');

  const nowMs = simulator.getNowMs();
  const { reportType, marketplaceIds } = specification;
  const { dataStartTime: startMs = nowMs, dataEndTime: endMs = nowMs } = specification;
  if (endMs > nowMs) throw createInvalidInputError('dataEndTime is in the future');
  if (startMs > endMs) throw createInvalidInputError('dataStartTime is after dataEndTime');
  if (startMs < DateTime.fromMillis(nowMs, { zone: 'utc' }).minus({ years: 2 }).toMillis()) {
    throw createInvalidInputError('dataStartTime is more than two years ago');
  }
  const stores = marketplaceIds.map((id) => getAccountStore(account, id));
  const query: ReportQuery = { ledger: simulator.ledger, account, stores, startMs, endMs };
  return { reportType, marketplaceIds, query };
}

function createReport(simulator: Simulator, account: Account, body: unknown): SellerReport {
  const { reportType, marketplaceIds, query } = parseSpecification(simulator, account, body);
  const definition = REPORT_TYPES.get(reportType);
  if (!definition) throw createInvalidInputError(`Invalid Report Type ${reportType}`);

  const { reports, forcedFiles } = getReportState(simulator);
  const { sellerId } = account;
  const { buildFile, isGzipped, minIntervalMs } = definition;
  const createdAtMs = simulator.getNowMs();
  const isTooSoon =
    minIntervalMs !== undefined &&
    [...reports.values()].some(
      (report) =>
        report.sellerId === sellerId &&
        report.reportType === reportType &&
        report.file !== null &&
        createdAtMs - report.createdAtMs < minIntervalMs,
    );
  const file = forcedFiles.get(reportType) ?? (isTooSoon ? null : buildFile(query));

  const id = String(50_001 + reports.size);
  const report = { id, sellerId, reportType, marketplaceIds, createdAtMs, file, isGzipped };
  reports.set(id, report);
  return report;
}

function getOwnReport(simulator: Simulator, account: Account, reportId: string): SellerReport {
  const report = getReportState(simulator).reports.get(reportId);
  if (report?.sellerId !== account.sellerId) {
    throw createSellerApiError(404, 'NotFound', 'The report does not exist.');
  }
  return report;
}

function getProcessingStatus(simulator: Simulator, { createdAtMs, file }: SellerReport): string {
  const ageMinutes = (simulator.getNowMs() - createdAtMs) / MINUTE_MS;
  const { reportMinutes } = simulator.ledger;
  if (ageMinutes >= reportMinutes) return file ? 'DONE' : 'CANCELLED';
  return ageMinutes < reportMinutes / 4 ? 'IN_QUEUE' : 'IN_PROGRESS';
}

export function createSellerReportsApi(simulator: Simulator): Router {
  return Router()
    .post(`${BASE_PATH}/reports`, (request, response) => {
      const account = authorizeSellerRequest(simulator, request, 'createReport');
      response.status(202).json({ reportId: createReport(simulator, account, request.body).id });
    })
    .get(`${BASE_PATH}/reports/:reportId`, (request, response) => {
      const account = authorizeSellerRequest(simulator, request, 'getReport');
      const report = getOwnReport(simulator, account, request.params.reportId);
      const processingStatus = getProcessingStatus(simulator, report);
      response.json({
        reportId: report.id,
        reportType: report.reportType,
        marketplaceIds: report.marketplaceIds,
        createdTime: new Date(report.createdAtMs).toISOString(),
        processingStatus,
        ...(processingStatus === 'DONE' && { reportDocumentId: DOCUMENT_ID_PREFIX + report.id }),
      });
    })
    .get(`${BASE_PATH}/documents/:reportDocumentId`, (request, response) => {
      const account = authorizeSellerRequest(simulator, request, 'getReportDocument');
      const { reportDocumentId } = request.params;
      const reportId = reportDocumentId.slice(DOCUMENT_ID_PREFIX.length);
      const report = getOwnReport(simulator, account, reportId);
      const { file, isGzipped } = report;
      if (!file || getProcessingStatus(simulator, report) !== 'DONE') {
        throw createSellerApiError(404, 'NotFound', 'The document does not exist.');
      }

      const signature = randomUUID();
      const expiresAtMs = simulator.getNowMs() + URL_LIFETIME_MS;
      getReportState(simulator).downloads.set(signature, { file, isGzipped, expiresAtMs });
      response.json({
        reportDocumentId,
        url: `${simulator.url}/files/seller/${signature}`,
        ...(isGzipped && { compressionAlgorithm: 'GZIP' }),
      });
    });
}
