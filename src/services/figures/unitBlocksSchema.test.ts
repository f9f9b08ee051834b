import { expect, test } from 'vitest';
import { unitBlocksSchema } from './unitBlocksSchema';

const BLOCK = {
  start: '2027-01-07',
  end: '2027-01-07',
  requestedAtMs: 1,
  products: [
    ['B1', 2],
    ['B2', 1, 'fingerprint'],
  ],
};

test('valid blocks are accepted unchanged', () => {
  const blocks = [BLOCK, { ...BLOCK, products: [], isUnconfirmed: true }];

  expect(unitBlocksSchema.parse(blocks)).toEqual(blocks);
});

test.each([
  ['null', null],
  ['a number', 7],
  ['a start that is no date', { ...BLOCK, start: '2027-02-30' }],
  ['no end', { ...BLOCK, end: undefined }],
  ['a request time as text', { ...BLOCK, requestedAtMs: '1' }],
  ['no products', { ...BLOCK, products: undefined }],
  ['a null product', { ...BLOCK, products: [null] }],
  ['a numeric ASIN', { ...BLOCK, products: [[1, 1]] }],
  ['a malformed ASIN', { ...BLOCK, products: [['b 1', 1]] }],
  ['a numeric fingerprint', { ...BLOCK, products: [['B1', 1, 7]] }],
  ['a product with a fourth field', { ...BLOCK, products: [['B1', 1, 'fingerprint', 1]] }],
  ['isUnconfirmed as text', { ...BLOCK, isUnconfirmed: 'false' }],
  ['a unit count as text', { ...BLOCK, products: [['B1', '2']] }],
  ['a negative unit count', { ...BLOCK, products: [['B1', -1]] }],
])('one corrupt block rejects its month: %s', (_description, block) => {
  expect(unitBlocksSchema.safeParse([BLOCK, block]).success).toBe(false);
});
