import { z } from 'zod';
import { AD_PRODUCTS } from '../../../../core/contracts/campaigns';
import type { DayRange } from '../../../../core/days';
import { OperationError } from '../../../../core/errors';
import { SECOND_MS } from '../../../../core/time';
import type { HttpResponse } from '../http';
import { callAdsApi, parseAdsResponse, type AdsConnection } from './adsApi';

const TOO_LARGE_FAILURE_CODE = '002';
// With these, a completed report lacks some values of a field, which would be summed as zeros.
const MISSING_DATA_WARNING_CODES = ['DATE_LIMITED', 'NO_PERMISSION'];
// Amazon's signed URLs can expire after two minutes.
const MAX_PART_URL_AGE_MS = 30 * SECOND_MS;

// `campaign.country` needs `campaign.id`, and money needs `budgetCurrency.value`.
const COMMON_FIELDS = [
  'campaign.id',
  'campaign.country',
  'adProduct.value',
  'budgetCurrency.value',
  'metric.totalCost',
  'metric.sales',
];
const PRODUCT_FIELDS = ['advertisedProduct.id', 'advertisedProductMarketplace.value'];
const LAYOUT_FIELDS = {
  campaignDays: ['date.value', 'metric.purchases', 'metric.clicks', 'metric.impressions'],
  productDays: ['date.value', ...PRODUCT_FIELDS],
  // `month.value` is a bare 1-12, so without the year Amazon merges different years.
  productMonths: ['year.value', 'month.value', ...PRODUCT_FIELDS],
};

export type ReportLayout = keyof typeof LAYOUT_FIELDS;

type AdsReport =
  | { status: 'running' | 'failed' | 'tooLarge' | 'incomplete' }
  | { status: 'ready'; partUrls: string[] };

const replySchema = z.object({
  success: z
    .array(
      z.object({
        report: z.object({
          reportId: z.string(),
          status: z.string().nullish(),
          failureCode: z.string().nullish(),
          warnings: z.array(z.object({ warningCodes: z.array(z.string()).nullish() })).nullish(),
          completedReportParts: z.array(z.object({ url: z.string() })).nullish(),
        }),
      }),
    )
    .nullish(),
});

function parseReport(response: HttpResponse) {
  const report = parseAdsResponse(response, replySchema).success?.[0]?.report;
  if (!report) {
    throw new OperationError('amazon_rejected', `${response.operationName} has no success entry`);
  }
  return report;
}

export async function createAdsReport(
  connection: AdsConnection,
  advertiserAccountId: string,
  layout: ReportLayout,
  { start, end }: DayRange,
): Promise<string> {
  const query = {
    fields: [...LAYOUT_FIELDS[layout], ...COMMON_FIELDS],
    filter: {
      on: { field: 'adProduct.value', comparisonOperator: 'IN', not: false, values: AD_PRODUCTS },
    },
  };
  const periods = [{ datePeriod: { startDate: start, endDate: end } }];
  const response = await callAdsApi(connection, {
    operationName: 'createReport',
    path: '/adsApi/v1/create/reports',
    // There is no idempotency key, so a repeat could start a second report.
    retryCount: 0,
    json: {
      accessRequestedAccounts: [{ advertiserAccountId }],
      reports: [{ format: 'GZIP_JSON', periods, query }],
    },
  });
  return parseReport(response).reportId;
}

/** A ready report's `partUrls` expire within minutes. An unknown id reads as a failed report. */
export async function retrieveAdsReport(
  connection: AdsConnection,
  reportId: string,
  { retryCount }: { retryCount?: number } = {},
): Promise<AdsReport> {
  const response = await callAdsApi(connection, {
    operationName: 'retrieveReport',
    path: '/adsApi/v1/retrieve/reports',
    retryCount,
    json: { reportIds: [reportId] },
  });
  if (response.status === 404) return { status: 'failed' };
  // These also occur during outages, and say nothing about the report.
  if (response.status === 401 || response.status === 403) {
    throw new OperationError(
      'amazon_unavailable',
      `retrieveReport returned HTTP ${response.status}`,
    );
  }

  const { status, failureCode, warnings, completedReportParts } = parseReport(response);
  if (status === 'COMPLETED') {
    const lacksData = warnings
      ?.flatMap(({ warningCodes }) => warningCodes ?? [])
      .some((code) => MISSING_DATA_WARNING_CODES.includes(code));
    if (lacksData) return { status: 'incomplete' };
    return { status: 'ready', partUrls: completedReportParts?.map(({ url }) => url) ?? [] };
  }
  if (status === 'FAILED' || status === 'DELETED') {
    return { status: failureCode === TOO_LARGE_FAILURE_CODE ? 'tooLarge' : 'failed' };
  }
  return { status: 'running' };
}

async function fetchPartUrls(connection: AdsConnection, reportId: string) {
  const fetchedAtMs = connection.context.getNowMs();
  const report = await retrieveAdsReport(connection, reportId);
  if (report.status !== 'ready') {
    throw new OperationError('amazon_rejected', `a ready report now has status ${report.status}`);
  }
  return { urls: report.partUrls, fetchedAtMs };
}

/** Yields a ready report's part URLs, and renews them if reading the earlier parts took long. */
export async function* iteratePartUrls(
  connection: AdsConnection,
  reportId: string,
): AsyncGenerator<string> {
  let parts = await fetchPartUrls(connection, reportId);
  for (const index of parts.urls.keys()) {
    if (connection.context.getNowMs() - parts.fetchedAtMs > MAX_PART_URL_AGE_MS) {
      parts = await fetchPartUrls(connection, reportId);
    }
    const url = parts.urls[index];
    if (!url) throw new OperationError('unexpected_response', `report no longer has part ${index}`);
    yield url;
  }
}

export async function deleteAdsReport(connection: AdsConnection, reportId: string): Promise<void> {
  await callAdsApi(connection, {
    operationName: 'deleteReport',
    path: '/adsApi/v1/delete/reports',
    json: { reportIds: [reportId] },
  });
}
