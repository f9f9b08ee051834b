import type { Figure } from '../../../core/metrics';

export const PLOT_HEIGHT = 148;
// Leaves room for half of the top and bottom labels, and for the selection dot.
const PLOT_INSET = 8;
const TARGET_INTERVAL_COUNT = 5;
const BAR = { maxWidth: 36, slotFraction: 0.68, cornerRadius: 4, minHeight: 1.5 };

/** `provisional` can still change or covers part of its interval. `context` precedes the period. */
export type PointStyle = 'final' | 'provisional' | 'context';
export type ChartPoint = { value: Figure; style: PointStyle };

export type ChartScale = {
  width: number;
  slotWidth: number;
  ticks: number[];
  /** The centre of the point at `index`. */
  getX: (index: number) => number;
  getY: (value: number) => number;
};

/** Evenly spaced whole numbers that include zero and span every value. */
export function listTicks(values: number[]): number[] {
  const min = Math.min(0, ...values);
  const max = Math.max(min === 0 ? 1 : 0, ...values);
  const minStep = Math.max(1, (max - min) / TARGET_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((digit) => digit * magnitude >= minStep) ?? 10);
  const firstMultiple = Math.floor(min / step);
  return Array.from(
    { length: Math.ceil(max / step) - firstMultiple + 1 },
    (_, index) => (firstMultiple + index) * step,
  );
}

export function createScale(points: ChartPoint[], width: number): ChartScale {
  const ticks = listTicks(points.map(({ value }) => value ?? 0));
  const [min, max] = [Math.min(...ticks), Math.max(...ticks)];
  const slotWidth = width / points.length;
  return {
    width,
    slotWidth,
    ticks,
    getX: (index) => (index + 0.5) * slotWidth,
    getY: (value) => PLOT_INSET + ((max - value) / (max - min)) * (PLOT_HEIGHT - 2 * PLOT_INSET),
  };
}

// Short numbers keep the path of a 730-point line small.
function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

/** A bar from the zero line, rounded at its far end. Zero draws nothing. */
export function buildBarPath(scale: ChartScale, index: number, value: Figure): string {
  if (!value) return '';
  const width = Math.min(BAR.maxWidth, scale.slotWidth * BAR.slotFraction);
  const left = scale.getX(index) - width / 2;
  const right = left + width;
  const base = scale.getY(0);
  const height = Math.max(BAR.minHeight, Math.abs(scale.getY(value) - base));
  const radius = Math.min(BAR.cornerRadius, width / 2, height);
  const end = base - Math.sign(value) * height;
  const cornerStart = end + Math.sign(value) * radius;
  return (
    `M${left} ${base}V${cornerStart}Q${left} ${end} ${left + radius} ${end}` +
    `H${right - radius}Q${right} ${end} ${right} ${cornerStart}V${base}Z`
  );
}

/** The inclusive index ranges of consecutive points that satisfy `predicate`. */
export function listRuns(points: ChartPoint[], predicate: (point: ChartPoint) => boolean) {
  const runs: { firstIndex: number; lastIndex: number }[] = [];
  points.forEach((point, index) => {
    if (!predicate(point)) return;
    const run = runs.at(-1);
    if (run?.lastIndex === index - 1) run.lastIndex = index;
    else runs.push({ firstIndex: index, lastIndex: index });
  });
  return runs;
}

/** No path crosses an unknown point. `provisionalLine` also joins its runs to their neighbours. */
export function buildLinePaths(scale: ChartScale, points: ChartPoint[]) {
  const vertices = points.map(({ value }, index) =>
    value === null
      ? null
      : `${roundCoordinate(scale.getX(index))} ${roundCoordinate(scale.getY(value))}`,
  );
  const buildPolyline = (firstIndex: number, lastIndex: number) =>
    `M${vertices
      .slice(Math.max(0, firstIndex), lastIndex + 1)
      .filter((vertex) => vertex !== null)
      .join('L')}`;
  const listKnownRuns = (styles: PointStyle[]) =>
    listRuns(points, ({ value, style }) => value !== null && styles.includes(style));

  return {
    area: listKnownRuns(['final', 'context', 'provisional'])
      .map(
        ({ firstIndex, lastIndex }) =>
          `${buildPolyline(firstIndex, lastIndex)}V${scale.getY(0)}H${scale.getX(firstIndex)}Z`,
      )
      .join(''),
    finalLine: listKnownRuns(['final', 'context'])
      .map(({ firstIndex, lastIndex }) => buildPolyline(firstIndex, lastIndex))
      .join(''),
    provisionalLine: listKnownRuns(['provisional'])
      .map(({ firstIndex, lastIndex }) => buildPolyline(firstIndex - 1, lastIndex + 1))
      .join(''),
  };
}
