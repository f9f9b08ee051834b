import { expect, test } from 'vitest';
import { MAX_HISTORY_LENGTH, addHealthSnapshot, getRatingChange } from './health';

const createSnapshot = (rating, takenAtMs, status = 'normal') => ({ rating, status, takenAtMs });
const buildHistory = (snapshots) => snapshots.reduce(addHealthSnapshot, []);

test('unchanged snapshots extend one entry', () => {
  const history = buildHistory([createSnapshot(248, 1), createSnapshot(248, 2)]);

  expect(history).toEqual([{ rating: 248, status: 'normal', firstTakenAtMs: 1, lastTakenAtMs: 2 }]);
});

test('a change of status alone starts a new entry', () => {
  const history = buildHistory([createSnapshot(248, 1), createSnapshot(248, 2, 'critical')]);

  expect(history.map(({ status }) => status)).toEqual(['critical', 'normal']);
});

test('a snapshot that arrives after a newer one is ignored', () => {
  const history = buildHistory([createSnapshot(248, 2), createSnapshot(300, 1)]);

  expect(history.map(({ rating }) => rating)).toEqual([248]);
});

test('a full history drops its oldest entry', () => {
  const history = buildHistory(
    Array.from({ length: MAX_HISTORY_LENGTH + 1 }, (_, index) => createSnapshot(index % 2, index)),
  );

  expect(history.at(-1).firstTakenAtMs).toBe(1);
});

test('an unknown rating gives no change', () => {
  const history = buildHistory(
    [null, 248, 180].map((rating, index) => createSnapshot(rating, index)),
  );

  expect([0, 1, 2].map((index) => getRatingChange(history, index))).toEqual([-68, null, null]);
});
