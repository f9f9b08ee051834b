import { pipeline } from 'node:stream/promises';
import { parser } from 'stream-json';
import { streamArray } from 'stream-json/streamers/StreamArray';
import { z } from 'zod';
import { OperationError } from '../../../../core/errors';
import { findMarketplaceByCountry, type Marketplace } from '../../../../core/marketplaces';
import { SECOND_MS } from '../../../../core/time';
import { downloadReport } from '../reportDownload';

/** Of all parts together: about two million rows, which one call can parse within its timeout. */
const MAX_REPORT_BYTE_COUNT = 512 * 2 ** 20;
const PART_TIMEOUT_MS = 240 * SECOND_MS;
// Rows hold labels such as "Sponsored Products", while filters take the enum.
const SPONSORED_AD_PATTERN = /^sponsored[ _](products|brands|display)$/i;
const ASIN_PATTERN = /^[A-Za-z0-9][\w-]{0,31}$/;
// Keeps each number's text, so that no amount passes through a double.
const ARRAY_OPTIONS = { numberAsString: true, objectMode: true };

export type PartUrls = Iterable<string> | AsyncIterable<string>;

export type AdReportRow = {
  marketplace: Marketplace;
  /** `YYYY-MM-DD` in a daily report and `YYYY-MM` in a monthly one. */
  bucketName: string;
  /** Null for spend that no product carries, and in a campaign report. */
  asin: string | null;
  /** Decimal text in major units. Null when Amazon does not know it. */
  spend: string | null;
  adSales: string;
  adOrderCount: number;
  clickCount: number;
  impressionCount: number;
};

const metricSchema = z
  .string()
  .regex(/^-?\d{1,15}(\.\d{1,30})?(e[-+]?\d{1,2})?$/i)
  .nullish();

const rowSchema = z
  .object({
    'date.value': z.iso.date().optional(),
    'year.value': z
      .string()
      .regex(/^\d{4}$/)
      .optional(),
    'month.value': z
      .string()
      .regex(/^(0?[1-9]|1[0-2])$/)
      .optional(),
    'campaign.country': z.string(),
    'adProduct.value': z.string().nullish(),
    'budgetCurrency.value': z.string().nullish(),
    'advertisedProduct.id': z.string().nullish(),
    'metric.totalCost': metricSchema,
    'metric.sales': metricSchema,
    'metric.purchases': metricSchema,
    'metric.clicks': metricSchema,
    'metric.impressions': metricSchema,
  })
  .refine((row) => row['date.value'] ?? (row['year.value'] && row['month.value']));

/** Returns null for a row of an unknown country or of another ad product, such as DSP. */
function parseRow(value: unknown): AdReportRow | null {
  const row = rowSchema.parse(value);
  const country = row['campaign.country'];
  const marketplace = findMarketplaceByCountry(country === 'UK' ? 'GB' : country);
  const adProduct = row['adProduct.value'];
  if (!marketplace || (adProduct && !SPONSORED_AD_PATTERN.test(adProduct))) return null;
  if ((row['budgetCurrency.value'] ?? marketplace.currency) !== marketplace.currency) {
    throw new OperationError(
      'unexpected_response',
      `a report row of ${marketplace.countryCode} is not in ${marketplace.currency}`,
    );
  }

  const asin = row['advertisedProduct.id'] ?? '';
  return {
    marketplace,
    bucketName: row['date.value'] ?? `${row['year.value']}-${row['month.value']?.padStart(2, '0')}`,
    asin: ASIN_PATTERN.test(asin) ? asin : null,
    spend: row['metric.totalCost'] ?? null,
    // The other metrics are null where they do not apply to the campaign.
    adSales: row['metric.sales'] ?? '0',
    adOrderCount: Number(row['metric.purchases'] ?? 0),
    clickCount: Number(row['metric.clicks'] ?? 0),
    impressionCount: Number(row['metric.impressions'] ?? 0),
  };
}

/** Returns the part's size in bytes after decompression. */
async function readPartRows(
  url: string,
  addRow: (row: AdReportRow) => void,
  maxByteCount: number,
): Promise<number> {
  const { stream } = await downloadReport({
    url,
    isGzipped: true,
    maxByteCount,
    timeoutMs: PART_TIMEOUT_MS,
  });
  let byteCount = 0;
  stream.on('data', (chunk: Buffer) => {
    byteCount += chunk.length;
  });
  try {
    await pipeline(
      stream,
      parser({ streamValues: false }),
      streamArray(ARRAY_OPTIONS),
      async (items: AsyncIterable<{ value: unknown }>) => {
        for await (const { value } of items) {
          const row = parseRow(value);
          if (row) addRow(row);
        }
      },
    );
    return byteCount;
  } catch (cause) {
    if (cause instanceof OperationError) throw cause;
    throw new OperationError('unexpected_response', 'report file does not match its schema', {
      cause,
    });
  }
}

/** Streams each part once, and holds no row after `addRow` returns. */
export async function readReportRows(
  partUrls: PartUrls,
  addRow: (row: AdReportRow) => void,
  maxByteCount = MAX_REPORT_BYTE_COUNT,
): Promise<void> {
  let remainingByteCount = maxByteCount;
  for await (const url of partUrls) {
    remainingByteCount -= await readPartRows(url, addRow, remainingByteCount);
  }
}
