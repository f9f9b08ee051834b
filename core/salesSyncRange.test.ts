import { expect, test } from 'vitest';
import { listDays } from './days';
import { getSalesSyncRange } from './salesSyncRange';

const TODAY = '2027-01-07';

function buildSeries(end, unknownDay) {
  const start = '2025-01-08';
  return {
    start,
    rows: listDays({ start, end }).map((day) => (day === unknownDay ? null : [0, 0, 0])),
  };
}

test.each([
  ['the first sync fetches two years', null, '2025-01-08'],
  ['a later sync fetches 30 days', buildSeries('2027-01-06'), '2026-12-09'],
  [
    'a sync after a long pause starts on the day of the last one',
    buildSeries('2026-10-01'),
    '2026-10-01',
  ],
  ['a gap in the history is fetched again', buildSeries(TODAY, '2025-06-02'), '2025-06-01'],
])('%s', (_title, series, expectedStart) => {
  expect(getSalesSyncRange(series, TODAY)).toEqual({ start: expectedStart, end: TODAY });
});
