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

type ReturnsLayout = {
  columns: Record<'date' | 'asin' | 'quantity' | 'title' | 'orderId' | 'returnId', string>;
  /** The report is requested per marketplace, so a return could come in several files. */
  hasFingerprints: boolean;
};

function defineReturnsReader({ columns, hasFingerprints }: ReturnsLayout) {
  const required = [columns.date, columns.asin, columns.quantity];
  const optional = [columns.title, columns.orderId, columns.returnId];

  return async (
    file: ReportFile,
    marketplace: Marketplace,
    range: DayRange,
  ): Promise<UnitCounts> => {
    const counter = new UnitCounter(range);
    const parseDay = createDayParser(marketplace.timeZone);
    const seenIdentities = new Set<string>();

    await readFlatFile(file, { required, optional }, (row) => {
      const day = row.parseValue(columns.date, parseDay);
      const asin = row.parseValue(columns.asin, parseAsin);
      const unitCount = row.parseValue(columns.quantity, parseUnitCount);
      const returnId = row.getCode(columns.returnId);
      const identity = [row.getCode(columns.orderId), returnId, asin].join('\t');
      // Without a `returnId`, two units of one order are two identical rows.
      if (returnId && seenIdentities.has(identity)) return;
      seenIdentities.add(identity);

      const title = row.getText(columns.title);
      const fingerprint = hasFingerprints
        ? hash('sha256', identity, 'base64url').slice(0, FINGERPRINT_LENGTH)
        : undefined;
      counter.addRow({ marketplaceId: marketplace.id, day, asin, unitCount, title, fingerprint });
    });
    return counter.getCounts();
  };
}

/** Counts the units that Amazon's warehouses received back, on the days of `marketplace`. */
export const readFbaReturns = defineReturnsReader({
  columns: {
    date: 'return-date',
    asin: 'asin',
    quantity: 'quantity',
    title: 'product-name',
    orderId: 'order-id',
    returnId: 'license-plate-number',
  },
  hasFingerprints: false,
});

/** Counts the units in return requests for the orders that the seller shipped in `marketplace`. */
export const readMerchantReturns = defineReturnsReader({
  columns: {
    date: 'Return request date',
    asin: 'ASIN',
    quantity: 'Return quantity',
    title: 'Item Name',
    orderId: 'Order ID',
    returnId: 'Amazon RMA ID',
  },
  hasFingerprints: true,
});
