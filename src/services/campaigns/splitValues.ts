import { z } from 'zod';
import {
  MAX_VALUE_LENGTH,
  parseStoredValue,
  readStoredValue,
  readStoredValues,
  type StoredEntry,
} from '../figures/storedValues';

// A part is stored as a JSON string, whose escapes can double its length.
const PART_LENGTH = MAX_VALUE_LENGTH / 4;

const partCountSchema = z.int().nonnegative();

function listPartKeys(key: string, partCount: number): string[] {
  return Array.from({ length: partCount }, (_, index) => `${key}:${index}`);
}

async function readPartKeys(key: string): Promise<string[]> {
  return listPartKeys(key, (await readStoredValue(key, partCountSchema)) ?? 0);
}

/**
 * The entries that store a value of any size: `key` holds the part count, and `key:<index>` each
 * part of the JSON text. A null `value` removes them all.
 */
export async function createSplitEntries(key: string, value: unknown): Promise<StoredEntry[]> {
  const json = value === null ? '' : JSON.stringify(value);
  const partCount = Math.ceil(json.length / PART_LENGTH);
  const unusedKeys = (await readPartKeys(key)).slice(partCount);
  return [
    [key, value === null ? null : partCount],
    ...listPartKeys(key, partCount).map((partKey, index): StoredEntry => [
      partKey,
      json.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH),
    ]),
    ...unusedKeys.map((partKey): StoredEntry => [partKey, null]),
  ];
}

/** A missing, incomplete or corrupt value reads as null. */
export async function readSplitValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const parts = await readStoredValues(await readPartKeys(key), z.string());
  if (parts.length === 0 || parts.includes(null)) return null;
  return parseStoredValue(parts.join(''), schema);
}
