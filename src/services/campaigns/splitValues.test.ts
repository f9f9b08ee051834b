import { expect, test } from 'vitest';
import { z } from 'zod';
import { installMemoryStorage } from '../../../test/support/memoryStorage';
import { MAX_VALUE_LENGTH, writeStoredValues } from '../figures/storedValues';
import { createSplitEntries, readSplitValue } from './splitValues';

// Quotes and backslashes grow most when escaped, and the emoji lands on part boundaries.
const LARGE_TEXT = '"\\🔔a'.repeat(MAX_VALUE_LENGTH / 2);

async function storeLargeText(): Promise<Map<string, string>> {
  const storedValues = installMemoryStorage();
  await writeStoredValues(await createSplitEntries('key', LARGE_TEXT));
  return storedValues;
}

test('a value above the size limit reads back unchanged', async () => {
  await storeLargeText();

  expect(await readSplitValue('key', z.string())).toBe(LARGE_TEXT);
});

test('a value with a missing part reads as null', async () => {
  const storedValues = await storeLargeText();
  storedValues.delete('key:1');

  expect(await readSplitValue('key', z.string())).toBeNull();
});

test('a null value removes every stored part', async () => {
  const storedValues = await storeLargeText();

  expect(await createSplitEntries('key', null)).toEqual(
    [...storedValues.keys()].map((key) => [key, null]),
  );
});
