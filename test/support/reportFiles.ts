import { Readable } from 'node:stream';
import type { ReportFile } from '../../backend/src/amazon/reportDownload';
import type { SimulatorControl } from './simulatorControl';

const UTF8_TEXT = 'text/plain;charset=UTF-8';

export const REPORT_TYPES = {
  health: 'GET_V2_SELLER_PERFORMANCE_REPORT',
  orders: 'GET_FLAT_FILE_ALL_ORDERS_DATA_BY_ORDER_DATE_GENERAL',
  fbaReturns: 'GET_FBA_FULFILLMENT_CUSTOMER_RETURNS_DATA',
  merchantReturns: 'GET_FLAT_FILE_RETURNS_DATA_BY_RETURN_DATE',
};

export function formatFlatFile(rows: (string | number)[][]): string {
  return rows.map((fields) => fields.join('\t')).join('\n');
}

export function createReportFile(body: string | Buffer, contentType = UTF8_TEXT): ReportFile {
  return { stream: Readable.from([Buffer.from(body)]), contentType };
}

/** Makes every later report of one type hold `body`. */
export function forceReportFile(
  control: SimulatorControl,
  reportName: keyof typeof REPORT_TYPES,
  body: string,
) {
  return control.sendRequest('POST', 'report-file', {
    reportType: REPORT_TYPES[reportName],
    contentType: UTF8_TEXT,
    bodyBase64: Buffer.from(body).toString('base64'),
  });
}

export async function countCreatedReports(control: SimulatorControl): Promise<number> {
  const calls = await control.listCalls('/reports/2021-06-30/reports');
  return calls.filter(({ method }) => method === 'POST').length;
}
