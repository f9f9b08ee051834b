import type { CollectedUnitReport, UnitReport } from '../../../core/contracts/returns';
import { listDays, type Day } from '../../../core/days';
import { getSeriesKey, type ReturnsScope } from '../../../core/returns/returnsScope';
import { findBlock, isMonthlyBlock, type UnitBlock } from '../../../core/returns/unitBlocks';
import { readUnitBlocks, writeReturns } from '../figures/returnsTable';

function createDayBlock(day: Day, requestedAtMs: number, products: UnitBlock['products'] = []) {
  return { start: day, end: day, requestedAtMs, products };
}

function listCollectedBlocks(
  { source }: UnitReport,
  { days, range, requestedAtMs }: CollectedUnitReport,
  seriesKey: string,
): UnitBlock[] {
  const productsByDay = new Map(
    days
      .filter(({ marketplaceId }) => getSeriesKey(source, marketplaceId) === seriesKey)
      .map(({ day, products }) => [day, products]),
  );
  return listDays(range).map((day) => createDayBlock(day, requestedAtMs, productsByDay.get(day)));
}

/** A cancelled report has no rows for the unknown days, and erases none of the stored ones. */
function listCancelledBlocks(
  { source }: UnitReport,
  { range, requestedAtMs }: CollectedUnitReport,
  storedBlocks: UnitBlock[],
): UnitBlock[] {
  return listDays(range).flatMap((day) => {
    const storedBlock = findBlock(storedBlocks, day);
    if (storedBlock && isMonthlyBlock(storedBlock)) return [];
    const block = createDayBlock(day, requestedAtMs, storedBlock?.products);
    return source === 'fbaReturns' ? { ...block, isUnconfirmed: true } : block;
  });
}

/**
 * Returns false, and stores nothing, for a cancelled FBA report of a seller known to have FBA
 * returns: that cancellation cannot mean "no rows".
 */
export async function storeUnitReport(
  { sellerId, channels, today }: ReturnsScope,
  report: UnitReport,
  collected: CollectedUnitReport,
): Promise<boolean> {
  const marketplaceIds =
    report.source === 'orders'
      ? channels.map(({ marketplace }) => marketplace.id)
      : [report.marketplaceId];
  const seriesKeys = marketplaceIds.map((id) => getSeriesKey(report.source, id));
  const blocksBySeries = new Map<string, UnitBlock[]>();

  if (collected.status === 'collected') {
    for (const key of seriesKeys)
      blocksBySeries.set(key, listCollectedBlocks(report, collected, key));
  } else {
    for (const [key, storedBlocks] of await readUnitBlocks(sellerId, seriesKeys, collected.range)) {
      const hasStoredUnits = storedBlocks.some(({ products }) => products.length > 0);
      if (report.source === 'fbaReturns' && hasStoredUnits) return false;
      blocksBySeries.set(key, listCancelledBlocks(report, collected, storedBlocks));
    }
  }
  await writeReturns(sellerId, { blocksBySeries, titles: collected.titles }, today);
  return true;
}
