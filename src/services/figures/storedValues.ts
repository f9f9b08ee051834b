import DataLoader from 'dataloader';
import type { z } from 'zod';
import { OperationError } from '../../../core/errors';
import { getDeviceServices } from '../deviceServices';

/** Starts every key. A change of any stored format needs a new version and a migration. */
export const KEY_PREFIX = 'soldbell:v1';

/** Android cannot read back a value of about 2 MB. */
export const MAX_VALUE_LENGTH = 500_000;

export type StoredEntry = [key: string, value: unknown];

// Reads that start together, such as one per marketplace, share one trip to native storage.
const BATCH_OPTIONS = {
  cache: false,
  batchScheduleFn: (dispatch: () => void) => void Promise.resolve().then(dispatch),
};

const jsonLoader = new DataLoader(async (keys: readonly string[]) => {
  const jsonByKey = new Map(await getDeviceServices().rowStorage.multiGet(keys));
  return keys.map((key) => jsonByKey.get(key) ?? null);
}, BATCH_OPTIONS);

const keysLoader = new DataLoader(async (prefixes: readonly string[]) => {
  const keys = await getDeviceServices().rowStorage.getAllKeys();
  return prefixes.map((prefix) => keys.filter((key) => key.startsWith(prefix)).sort());
}, BATCH_OPTIONS);

export function parseStoredValue<Value>(
  json: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** A missing or corrupt value reads as null, without affecting the others. */
export async function readStoredValues<Value>(
  keys: string[],
  schema: z.ZodType<Value>,
): Promise<(Value | null)[]> {
  const jsonValues = await Promise.all(keys.map((key) => jsonLoader.load(key)));
  return jsonValues.map((json) => parseStoredValue(json, schema));
}

export async function readStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const [value = null] = await readStoredValues([key], schema);
  return value;
}

export async function writeStoredValues(entries: StoredEntry[]): Promise<void> {
  if (entries.length === 0) return;
  const serializedEntries = entries.map(([key, value]): [string, string] => {
    const json = JSON.stringify(value);
    if (json.length > MAX_VALUE_LENGTH)
      throw new RangeError(`value of ${key} exceeds ${MAX_VALUE_LENGTH} characters`);
    return [key, json];
  });
  try {
    await getDeviceServices().rowStorage.multiSet(serializedEntries);
  } catch (cause) {
    throw new OperationError('storage_full', 'rowStorage.multiSet failed', { cause });
  }
}

export async function removeStoredValues(keys: string[]): Promise<void> {
  if (keys.length > 0) await getDeviceServices().rowStorage.multiRemove(keys);
}

export function listStoredKeys(prefix: string): Promise<string[]> {
  return keysLoader.load(prefix);
}
