import {
  addDays,
  countDays,
  getDayDifference,
  intersectRanges,
  mergeRanges,
  type Day,
  type DayRange,
} from './days';

/** One day's integer figures, as a tuple to keep stored values small. */
export type DayRow = readonly number[];

/** Consecutive days from `start`. A null row is a day that was never fetched. */
export type DaySeries<Row extends DayRow> = { start: Day; rows: (Row | null)[] };

type RangeTotal<Row extends DayRow> = {
  /** Column sums over the known days. Null when no day of the range is known. */
  sum: Row | null;
  unknownDayCount: number;
};

export function getSeriesRange(series: DaySeries<DayRow>): DayRange {
  return { start: series.start, end: addDays(series.start, series.rows.length - 1) };
}

/** One entry per day of `range`, null where `series` has no row. */
export function selectRows<Row extends DayRow>(
  series: DaySeries<Row> | null,
  range: DayRange,
): (Row | null)[] {
  const firstIndex = series ? getDayDifference(series.start, range.start) : 0;
  const dayCount = countDays(range);
  const rows: (Row | null)[] = [];
  for (let index = 0; index < dayCount; index += 1) {
    rows.push(series?.rows[firstIndex + index] ?? null);
  }
  return rows;
}

/** `zeroRow` gives the row's width, and is the sum of an empty range. */
export function sumRange<Row extends DayRow>(
  series: DaySeries<Row> | null,
  range: DayRange,
  zeroRow: Row,
): RangeTotal<Row> {
  const rows = selectRows(series, range);
  const columnSums = [...zeroRow];
  let unknownDayCount = 0;
  // One pass with plain loops: "All time" sums two years of rows for every marketplace.
  for (const row of rows) {
    if (row === null) unknownDayCount += 1;
    else
      for (let column = 0; column < row.length; column += 1)
        columnSums[column] = (columnSums[column] ?? 0) + (row[column] ?? 0);
  }
  const isUnknown = unknownDayCount > 0 && unknownDayCount === rows.length;
  return { sum: isUnknown ? null : (columnSums as DayRow as Row), unknownDayCount };
}

export function findFirstUnknownDay(series: DaySeries<DayRow> | null, range: DayRange): Day | null {
  const index = selectRows(series, range).indexOf(null);
  return index === -1 ? null : addDays(range.start, index);
}

export function sliceSeries<Row extends DayRow>(
  series: DaySeries<Row>,
  range: DayRange,
): DaySeries<Row> | null {
  const overlap = intersectRanges(getSeriesRange(series), range);
  return overlap && { start: overlap.start, rows: selectRows(series, overlap) };
}

/** Combines two series. Where both know a day, the row of `newer` replaces the whole day. */
export function mergeSeries<Row extends DayRow>(
  older: DaySeries<Row>,
  newer: DaySeries<Row>,
): DaySeries<Row> {
  const range = mergeRanges(getSeriesRange(older), getSeriesRange(newer));
  const olderRows = selectRows(older, range);
  const rows = selectRows(newer, range).map((row, index) => row ?? olderRows[index] ?? null);
  return { start: range.start, rows };
}
