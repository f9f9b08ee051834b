import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildBarPath,
  buildLinePaths,
  createScale,
  listTicks,
  type ChartPoint,
} from './chartGeometry';

function createPoints(values: (number | null)[]): ChartPoint[] {
  return values.map((value) => ({ value, style: 'final' }));
}

test.each([
  { values: [0, 0], expectedTicks: [0, 1] },
  { values: [3], expectedTicks: [0, 1, 2, 3] },
  { values: [1420.5], expectedTicks: [0, 500, 1000, 1500] },
  { values: [-12], expectedTicks: [-15, -10, -5, 0] },
  { values: [-30, 140], expectedTicks: [-50, 0, 50, 100, 150] },
])('the ticks for $values are $expectedTicks', ({ values, expectedTicks }) => {
  expect(listTicks(values)).toEqual(expectedTicks);
});

test('at most seven whole ticks include zero and span any values', () => {
  const valueArbitrary = fc.integer({ min: -1e12, max: 1e12 }).map((cents) => cents / 100);
  fc.assert(
    fc.property(fc.array(valueArbitrary, { minLength: 1 }), (values) => {
      const ticks = listTicks(values);
      expect(ticks).toContain(0);
      expect(ticks.length).toBeLessThanOrEqual(7);
      expect(ticks.every(Number.isInteger)).toBe(true);
      expect(Math.min(...ticks)).toBeLessThanOrEqual(Math.min(...values));
      expect(Math.max(...ticks)).toBeGreaterThanOrEqual(Math.max(...values));
    }),
  );
});

test('a negative bar extends from the zero line downwards', () => {
  const scale = createScale(createPoints([-100, 100]), 200);

  const [, baseY, endY] =
    /^M\S+ ([\d.]+)V[\d.]+Q\S+ (\S+)/.exec(buildBarPath(scale, 0, -100)) ?? [];

  expect([Number(baseY), Number(endY)]).toEqual([74, 140]);
});

test('a line breaks at an unknown point', () => {
  const points = createPoints([0, 1, null, 1, 0]);

  const { finalLine } = buildLinePaths(createScale(points, 100), points);

  expect(finalLine).toBe('M10 140L30 8M70 8L90 140');
});

test('the segment to an unfinished point is a separate path', () => {
  const points = [...createPoints([0, 1]), { value: 0, style: 'provisional' } as const];

  expect(buildLinePaths(createScale(points, 60), points)).toMatchObject({
    finalLine: 'M10 140L30 8',
    provisionalLine: 'M30 8L50 140',
  });
});
