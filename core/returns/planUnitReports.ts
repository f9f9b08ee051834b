import { REPORT_DAY_COUNTS, type UnitReport, type UnitReportRequest } from '../contracts/returns';
import {
  addDays,
  findFirstDayFrom,
  getDayDifference,
  getTrailingRange,
  getUtcDay,
  getUtcMidnightMs,
  intersectRanges,
  type Day,
} from '../days';
import { getReportableRange } from '../periods';
import { HOUR_MS } from '../time';
import { getNextDayStartMs } from '../zoneOffsets';
import {
  listMissingRanges,
  type BlocksBySeries,
  type ReturnsScope,
  type UnitSeries,
} from './returnsScope';
import { findBlock, isSettledBlock, type UnitBlock } from './unitBlocks';
import { RETURNS_REFRESH_INTERVAL_MS, getUnitReportKey } from './unitReports';

/**
 * Report ranges lie on a fixed grid, so that a report queued today is still the right one
 * tomorrow. With a boundary this long after the account was connected, the first "Last 7 days"
 * takes one report of each kind, and "Last 90 days" the fewest possible.
 */
const GRID_OFFSET_DAY_COUNT = 22;

/** `day` is the first one that `series` needs from `report`. */
type NeededReport = { report: UnitReport; series: UnitSeries; day: Day };

function getCoveringReport({ source, channel }: UnitSeries, day: Day, boundary: Day): UnitReport {
  const marketplaceId = channel.marketplace.id;
  if (source === 'fbaReturns') return { source, marketplaceId };
  const dayCount = REPORT_DAY_COUNTS[source];
  const gridIndex = Math.ceil(getDayDifference(boundary, day) / dayCount);
  const range = getTrailingRange(addDays(boundary, gridIndex * dayCount), dayCount);
  return source === 'orders' ? { source, range } : { source, marketplaceId, range };
}

function isCurrentBlock(block: UnitBlock, nowMs: number): boolean {
  return nowMs - block.requestedAtMs <= RETURNS_REFRESH_INTERVAL_MS || isSettledBlock(block);
}

function getDayStartMs({ channel }: UnitSeries, day: Day): number {
  // Noon UTC of the day before is that same day in every marketplace.
  return getNextDayStartMs(channel.zoneOffsets, getUtcMidnightMs(day) - 12 * HOUR_MS);
}

/** The reports that would fill the unknown and stale days of `scope`, newest first. */
export function listNeededReports(
  scope: ReturnsScope,
  blocksBySeries: BlocksBySeries,
  nowMs: number,
): NeededReport[] {
  const range = intersectRanges(scope.range, getReportableRange(scope.today));
  if (!range) return [];
  const boundary = addDays(getUtcDay(scope.connectedAtMs), GRID_OFFSET_DAY_COUNT);
  const getLastDay = (report: UnitReport) =>
    report.source !== 'fbaReturns' && report.range.end < range.end ? report.range.end : range.end;

  const reportsByKey = new Map<string, NeededReport>();
  for (const series of scope.series) {
    const blocks = blocksBySeries.get(series.key) ?? [];
    const currentBlocks = blocks.filter((block) => isCurrentBlock(block, nowMs));
    const neededRanges = listMissingRanges(series, currentBlocks);
    let day = findFirstDayFrom(neededRanges, range.start);
    while (day && day <= range.end) {
      const report = getCoveringReport(series, day, boundary);
      reportsByKey.set(getUnitReportKey(report), { report, series, day });
      day = findFirstDayFrom(neededRanges, addDays(getLastDay(report), 1));
    }
  }
  return [...reportsByKey.values()].sort((first, second) =>
    getDayDifference(getLastDay(first.report), getLastDay(second.report)),
  );
}

/** One request for each of `listNeededReports`. */
export function planUnitReports(
  scope: ReturnsScope,
  blocksBySeries: BlocksBySeries,
  nowMs: number,
): UnitReportRequest[] {
  return listNeededReports(scope, blocksBySeries, nowMs).map(({ report, series, day }) => {
    const block = findBlock(blocksBySeries.get(series.key) ?? [], day);
    const minRequestedAtMs = block ? block.requestedAtMs + 1 : getDayStartMs(series, day);
    return { report, minRequestedAtMs };
  });
}

/** How many reports `scope` takes when nothing is stored. */
export function countReports(scope: ReturnsScope): number {
  return listNeededReports(scope, new Map(), 0).length;
}
