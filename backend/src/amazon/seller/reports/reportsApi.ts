import { z } from 'zod';
import { MAX_REPORT_MEGABYTES } from '../../../../../core/contracts/reportFailure';
import type { MarketplaceId } from '../../../../../core/marketplaces';
import { parseResponse } from '../../http';
import { downloadReport, type ReportFile } from '../../reportDownload';
import { callSellerApi, type SellerConnection } from '../sellerApi';

const BASE_PATH = '/reports/2021-06-30';

// Slightly under Amazon's limits, because a call arrives later than its token was taken.
export const CREATE_REPORT_LIMIT = { name: 'createReport', tokensPerSecond: 0.0165, burst: 15 };
export const GET_REPORT_LIMIT = { name: 'getReport', tokensPerSecond: 2, burst: 13 };
export const GET_DOCUMENT_LIMIT = { name: 'getReportDocument', tokensPerSecond: 0.0165, burst: 15 };

export type ReportSpecification = {
  reportType: string;
  marketplaceIds: MarketplaceId[];
  dataStartTime?: string;
  /** Defaults to Amazon's current time. */
  dataEndTime?: string;
};

const reportSchema = z.object({
  processingStatus: z.string(),
  reportDocumentId: z.string().nullish(),
});
const documentSchema = z.object({
  url: z.url({ protocol: /^https?$/ }),
  compressionAlgorithm: z.string().nullish(),
});

export async function createReport(
  connection: SellerConnection,
  specification: ReportSpecification,
): Promise<string> {
  const response = await callSellerApi(connection, {
    operationName: CREATE_REPORT_LIMIT.name,
    method: 'POST',
    path: `${BASE_PATH}/reports`,
    json: specification,
    retryCount: 0,
  });
  return parseResponse(response, z.object({ reportId: z.string().min(1) })).reportId;
}

export async function fetchReport(connection: SellerConnection, reportId: string) {
  const response = await callSellerApi(connection, {
    operationName: GET_REPORT_LIMIT.name,
    path: `${BASE_PATH}/reports/${encodeURIComponent(reportId)}`,
    retryCount: 0,
  });
  return parseResponse(response, reportSchema);
}

export function downloadSellerReport(url: string, isGzipped: boolean): Promise<ReportFile> {
  return downloadReport({ url, isGzipped, maxByteCount: MAX_REPORT_MEGABYTES * 1_000_000 });
}

export async function openReportDocument(
  connection: SellerConnection,
  documentId: string,
): Promise<ReportFile> {
  const response = await callSellerApi(connection, {
    operationName: GET_DOCUMENT_LIMIT.name,
    path: `${BASE_PATH}/documents/${encodeURIComponent(documentId)}`,
    retryCount: 0,
  });
  const { url, compressionAlgorithm } = parseResponse(response, documentSchema);
  return downloadSellerReport(url, compressionAlgorithm === 'GZIP');
}
