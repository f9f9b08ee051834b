import type { z } from 'zod';
import { OperationError } from '../../../core/errors';
import { getDeviceServices } from '../deviceServices';
import { parseStoredValue } from '../figures/storedValues';

// expo-secure-store allows no colon in a key.
const getSecureKey = (name: string) => `soldbell.v1.${name}`;

/** A missing or corrupt value reads as null. A failed read throws, so it never signs anyone out. */
export async function readSecureValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return parseStoredValue(
    await getDeviceServices().secureStorage.getItem(getSecureKey(name)),
    schema,
  );
}

export async function writeSecureValue(name: string, value: unknown): Promise<void> {
  try {
    await getDeviceServices().secureStorage.setItem(getSecureKey(name), JSON.stringify(value));
  } catch (cause) {
    throw new OperationError('storage_full', 'secureStorage.setItem failed', { cause });
  }
}

export function removeSecureValue(name: string): Promise<void> {
  return getDeviceServices().secureStorage.removeItem(getSecureKey(name));
}
