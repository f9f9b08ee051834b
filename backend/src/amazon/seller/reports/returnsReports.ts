import { hash } from 'node:crypto';
import type { UnitCounts } from '../../../../../core/contracts/returns';
import type { DayRange } from '../../../../../core/days';
import type { Marketplace } from '../../../../../core/marketplaces';
import type { ReportFile } from '../../reportDownload';
import { readFlatFile } from './flatFile';
import { createDayParser, parseAsin, parseUnitCount } from './reportValues';
import { UnitCounter } from './unitCounter';

export const FBA_RETURNS_REPORT_TYPE = 'GET_FBA_FULFILLMENT_CUSTOMER_RETURNS_DATA';
export const MERCHANT_RETURNS_REPORT_TYPE = 'GET_FLAT_FILE_RETURNS_DATA_BY_RETURN_DATE';

const FINGERPRINT_LENGTH = 8;

const FBA_COLUMNS = {
  required: ['return-date', 'asin', 'quantity'],
  optional: ['order-id', 'license-plate-number', 'product-name'],
} as const;

const MERCHANT_COLUMNS = {
  required: ['Order ID', 'Return request date', 'ASIN', 'Return quantity'],
  optional: ['Amazon RMA ID', 'Item Name'],
} as const;

/** Counts the units that Amazon's warehouses received back, on the days of `marketplace`. */
export async function readFbaReturns(
  file: ReportFile,
  marketplace: Marketplace,
  range: DayRange,
): Promise<UnitCounts> {
  const counter = new UnitCounter(range);
  const parseDay = createDayParser(marketplace.timeZone);
  const seenIdentities = new Set<string>();

  await readFlatFile(file, FBA_COLUMNS, (row) => {
    const day = row.parseValue('return-date', parseDay);
    const asin = row.parseValue('asin', parseAsin);
    const unitCount = row.parseValue('quantity', parseUnitCount);
    const plateNumber = row.getCode('license-plate-number');
    const identity = [row.getCode('order-id'), plateNumber, asin].join('\t');
    // Without a plate number, two units of one order are two identical rows.
    if (plateNumber && seenIdentities.has(identity)) return;
    seenIdentities.add(identity);
    const title = row.getText('product-name');
    counter.addRow({ marketplaceId: marketplace.id, day, asin, unitCount, title });
  });
  return counter.getCounts();
}

/** Counts the units in return requests for the orders that the seller shipped in `marketplace`. */
export async function readMerchantReturns(
  file: ReportFile,
  marketplace: Marketplace,
  range: DayRange,
): Promise<UnitCounts> {
  const counter = new UnitCounter(range);
  const parseDay = createDayParser(marketplace.timeZone);
  const seenIdentities = new Set<string>();

  await readFlatFile(file, MERCHANT_COLUMNS, (row) => {
    const day = row.parseValue('Return request date', parseDay);
    const asin = row.parseValue('ASIN', parseAsin);
    const unitCount = row.parseValue('Return quantity', parseUnitCount);
    const identity = [row.getCode('Order ID'), row.getCode('Amazon RMA ID'), asin].join('\t');
    if (seenIdentities.has(identity)) return;
    seenIdentities.add(identity);
    const title = row.getText('Item Name');
    const fingerprint = hash('sha256', identity, 'base64url').slice(0, FINGERPRINT_LENGTH);
    counter.addRow({ marketplaceId: marketplace.id, day, asin, unitCount, title, fingerprint });
  });
  return counter.getCounts();
}
