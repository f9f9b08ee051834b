import { gzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';
import { ReportTooLargeError } from '../reportDownload';
import { readReportRows } from './reportRows';

const ROW = { 'date.value': '2027-01-06', 'campaign.country': 'DE' };
const PART_JSON = JSON.stringify(Array(10).fill(ROW));
const PART_URL = `data:application/gzip;base64,${gzipSync(PART_JSON).toString('base64')}`;
const REPORT_BYTE_COUNT = 2 * PART_JSON.length;

test('parts that together reach the size limit are all read', async () => {
  const addRow = vi.fn();

  await readReportRows([PART_URL, PART_URL], addRow, REPORT_BYTE_COUNT);

  expect(addRow).toHaveBeenCalledTimes(20);
});

test('parts that together exceed the size limit are refused', async () => {
  await expect(
    readReportRows([PART_URL, PART_URL], vi.fn(), REPORT_BYTE_COUNT - 1),
  ).rejects.toThrow(ReportTooLargeError);
});
