import { expect, test } from 'vitest';
import { listDays } from '../days';
import { mergeMonthBlocks } from './unitBlocks';

const JUNE = { start: '2026-06-01', end: '2026-06-30' };
const TODAY = '2027-01-07';
const EARLIER_MS = Date.parse('2026-08-01');
const LATER_MS = Date.parse('2026-09-01');

function listJuneDays(unitCount: number, requestedAtMs: number) {
  const products = [['B1', unitCount]];
  return listDays(JUNE).map((day) => ({ start: day, end: day, requestedAtMs, products }));
}

const MONTHLY_BLOCKS = [{ ...JUNE, requestedAtMs: EARLIER_MS, products: [['B1', 30]] }];

test('the newer of two blocks for one day is kept, whichever arrives first', () => {
  const older = listJuneDays(1, EARLIER_MS).slice(0, 1);
  const newer = listJuneDays(2, LATER_MS).slice(0, 1);

  expect(mergeMonthBlocks(older, newer, JUNE, TODAY)).toEqual(newer);
  expect(mergeMonthBlocks(newer, older, JUNE, TODAY)).toEqual(newer);
});

test('an old month becomes one block when two reports complete it', () => {
  const days = listJuneDays(1, EARLIER_MS);

  expect(mergeMonthBlocks(days.slice(0, 9), days.slice(9), JUNE, TODAY)).toEqual(MONTHLY_BLOCKS);
});

test.each([
  ['2026-10-27', 30],
  ['2026-10-28', 1],
])('on %s, at the edge of 120 days, June has %i blocks', (today, blockCount) => {
  expect(mergeMonthBlocks(listJuneDays(1, EARLIER_MS), [], JUNE, today)).toHaveLength(blockCount);
});

test('a month that was fetched before it settled stays daily', () => {
  const days = listJuneDays(1, Date.parse('2026-07-01'));

  expect(mergeMonthBlocks(days, [], JUNE, TODAY)).toHaveLength(30);
});

test('a part of a month leaves its monthly block unchanged', () => {
  const days = listJuneDays(2, LATER_MS).slice(1);

  expect(mergeMonthBlocks(MONTHLY_BLOCKS, days, JUNE, TODAY)).toEqual(MONTHLY_BLOCKS);
});

test('a whole newer month replaces its monthly block', () => {
  const [block] = mergeMonthBlocks(MONTHLY_BLOCKS, listJuneDays(2, LATER_MS), JUNE, TODAY);

  expect(block.products).toEqual([['B1', 60]]);
});
