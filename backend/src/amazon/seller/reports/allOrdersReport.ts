import type { UnitCounts } from '../../../../../core/contracts/returns';
import type { DayRange } from '../../../../../core/days';
import type { Marketplace } from '../../../../../core/marketplaces';
import type { ReportFile } from '../../reportDownload';
import { readFlatFile } from './flatFile';
import { createDayParser, parseAsin, parseUnitCount } from './reportValues';
import { UnitCounter } from './unitCounter';

export const ALL_ORDERS_REPORT_TYPE = 'GET_FLAT_FILE_ALL_ORDERS_DATA_BY_ORDER_DATE_GENERAL';

const COLUMNS = {
  required: ['purchase-date', 'sales-channel', 'asin', 'quantity'],
  optional: ['order-status', 'item-status', 'is-replacement-order', 'product-name'],
} as const;

/** Counts units sold. The file holds every sales channel, whichever marketplaces were requested. */
export async function readAllOrders(
  file: ReportFile,
  marketplaces: Marketplace[],
  range: DayRange,
): Promise<UnitCounts> {
  const counter = new UnitCounter(range);
  const storesByChannel = new Map(
    marketplaces.map(({ id, storeDomain, timeZone }) => [
      storeDomain.toUpperCase(),
      { marketplaceId: id, parseDay: createDayParser(timeZone) },
    ]),
  );

  await readFlatFile(file, COLUMNS, (row) => {
    const isSale =
      row.getCode('order-status') !== 'CANCELLED' &&
      row.getCode('item-status') !== 'CANCELLED' &&
      row.getCode('is-replacement-order') !== 'TRUE';
    if (!isSale) return;
    // Other channels, such as "Non-Amazon", are not marketplace sales.
    const store = storesByChannel.get(row.parseValue('sales-channel', (code) => code || null));
    if (!store) return;
    counter.addRow({
      marketplaceId: store.marketplaceId,
      day: row.parseValue('purchase-date', store.parseDay),
      asin: row.parseValue('asin', parseAsin),
      unitCount: row.parseValue('quantity', parseUnitCount),
      title: row.getText('product-name'),
    });
  });
  return counter.getCounts();
}
