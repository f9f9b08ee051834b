import { z } from 'zod';
import {
  MAX_VALUE_LENGTH,
  parseStoredValue,
  readStoredValues,
  type StoredEntry,
} from './storedValues';

// Escaping can double a page's length, and a character can take three bytes.
const PAGE_LENGTH = MAX_VALUE_LENGTH / 4;

const pageSchema = z.object({ pageCount: z.int().positive(), json: z.string() });

const getPageKey = (key: string, pageIndex: number) => `${key}:${pageIndex}`;

function readFirstPages(keys: string[]) {
  return readStoredValues(
    keys.map((key) => getPageKey(key, 0)),
    pageSchema,
  );
}

/** Reads values that grow with a seller's catalogue. One with a missing page reads as null. */
export async function readPagedValues<Value>(
  keys: string[],
  schema: z.ZodType<Value>,
): Promise<(Value | null)[]> {
  const firstPages = await readFirstPages(keys);
  const laterKeyLists = keys.map((key, index) =>
    Array.from({ length: (firstPages[index]?.pageCount ?? 1) - 1 }, (_, laterIndex) =>
      getPageKey(key, laterIndex + 1),
    ),
  );
  const laterPages = await readStoredValues(laterKeyLists.flat(), pageSchema);
  return laterKeyLists.map((laterKeys, index) => {
    const pages = [firstPages[index], ...laterPages.splice(0, laterKeys.length)];
    if (pages.includes(null)) return null;
    return parseStoredValue(pages.map((page) => page?.json).join(''), schema);
  });
}

export async function readPagedValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const [value = null] = await readPagedValues([key], schema);
  return value;
}

/**
 * Splits each value into pages that Android can read back, and removes its surplus old pages. A
 * null value removes them all.
 */
export async function splitIntoPages(entries: StoredEntry[]): Promise<StoredEntry[]> {
  const firstPages = await readFirstPages(entries.map(([key]) => key));
  return entries.flatMap(([key, value], index) => {
    const json = value === null ? '' : JSON.stringify(value);
    const pageCount = Math.ceil(json.length / PAGE_LENGTH);
    const length = Math.max(pageCount, firstPages[index]?.pageCount ?? 0);
    return Array.from({ length }, (_, pageIndex): StoredEntry => {
      const pageJson = json.slice(pageIndex * PAGE_LENGTH, (pageIndex + 1) * PAGE_LENGTH);
      return [getPageKey(key, pageIndex), pageJson ? { pageCount, json: pageJson } : null];
    });
  });
}
