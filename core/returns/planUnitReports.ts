import { REPORT_DAY_COUNTS, type UnitReport, type UnitReportRequest } from '../contracts/returns';
import {
  addDays,
  getDayDifference,
  getTrailingRange,
  getUtcDay,
  getUtcMidnightMs,
  intersectRanges,
  listDays,
  type Day,
} from '../days';
import { HOUR_MS } from '../time';
import { getNextDayStartMs } from '../zoneOffsets';
import {
  isDayRequired,
  type BlocksBySeries,
  type ReturnsScope,
  type UnitSeries,
} from './returnsScope';
import { indexBlocks, isSettledBlock, type UnitBlock } from './unitBlocks';
import { RETURNS_REFRESH_INTERVAL_MS, getReportableRange, getUnitReportKey } from './unitReports';

/**
 * Report ranges lie on a fixed grid, so that a report queued today is still the right one
 * tomorrow. With a boundary this long after the account was connected, the first "Last 7 days"
 * takes one report of each kind, and "Last 90 days" the fewest possible.
 */
const GRID_OFFSET_DAY_COUNT = 22;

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
export function planUnitReports(
  scope: ReturnsScope,
  blocksBySeries: BlocksBySeries,
  nowMs: number,
): UnitReportRequest[] {
  const range = intersectRanges(scope.range, getReportableRange(scope.today));
  if (!range) return [];
  const days = listDays(range);
  const boundary = addDays(getUtcDay(scope.connectedAtMs), GRID_OFFSET_DAY_COUNT);
  const getLastDay = (report: UnitReport) =>
    report.source !== 'fbaReturns' && report.range.end < range.end ? report.range.end : range.end;

  const requestsByKey = new Map<string, UnitReportRequest>();
  for (const series of scope.series) {
    const findBlock = indexBlocks(blocksBySeries.get(series.key) ?? []);
    let lastPlannedDay = '';
    for (const day of days) {
      if (day <= lastPlannedDay || !isDayRequired(series, day)) continue;
      const block = findBlock(day);
      if (block && isCurrentBlock(block, nowMs)) continue;
      const report = getCoveringReport(series, day, boundary);
      const minRequestedAtMs = block ? block.requestedAtMs + 1 : getDayStartMs(series, day);
      requestsByKey.set(getUnitReportKey(report), { report, minRequestedAtMs });
      lastPlannedDay = getLastDay(report);
    }
  }
  return [...requestsByKey.values()].sort((first, second) =>
    getDayDifference(getLastDay(first.report), getLastDay(second.report)),
  );
}
