import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod';
import { installMemoryStorage } from '../../../test/support/memoryStorage';
import { readPagedValues, splitIntoPages } from './pagedValues';
import { writeStoredValues } from './storedValues';

// Quotes and backslashes grow most when escaped, and some page boundaries split the emoji.
const LARGE_VALUE = '"\\🔔'.repeat(200_000);

const writeValue = async (value) => writeStoredValues(await splitIntoPages([['key', value]]));
let storedValues;

beforeEach(async () => {
  storedValues = installMemoryStorage();
  await writeValue(LARGE_VALUE);
});

test('a value past the size limit reads back whole', async () => {
  expect(await readPagedValues(['key'], z.string())).toEqual([LARGE_VALUE]);
});

test('values of different page counts are read together', async () => {
  const otherValue = 'x'.repeat(300_000);
  await writeStoredValues(
    await splitIntoPages([
      ['short', 'text'],
      ['other', otherValue],
    ]),
  );

  expect(await readPagedValues(['key', 'missing', 'short', 'other'], z.string())).toEqual([
    LARGE_VALUE,
    null,
    'text',
    otherValue,
  ]);
});

test('a value that lacks a page reads as null', async () => {
  storedValues.delete('key:1');

  expect(await readPagedValues(['key'], z.string())).toEqual([null]);
});

test('a shorter value removes the pages that it no longer needs', async () => {
  const entries = await splitIntoPages([['key', 'short']]);

  const removedKeys = entries.filter(([, value]) => value === null).map(([key]) => key);
  expect(removedKeys).toEqual([...storedValues.keys()].slice(1));
});

test('a null value removes every page', async () => {
  const entries = await splitIntoPages([['key', null]]);

  expect(entries).toEqual([...storedValues.keys()].map((key) => [key, null]));
});
