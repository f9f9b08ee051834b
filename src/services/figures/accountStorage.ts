import { queryOptions } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { findAccount } from '../../stores/accountsStore';
import { queryClient } from '../queryClient';
import {
  KEY_PREFIX,
  listStoredKeys,
  removeStoredValues,
  writeStoredValues,
  type StoredEntry,
} from './storedValues';

/** Names a group of one account's values, such as `[sellerId, 'sales', marketplaceId]`. */
export type StoragePath = [sellerId: string, ...segments: string[]];

// One update at a time, so that a read-merge-write never loses a concurrent update.
const runExclusively = pLimit(1);

export function getStorageKey(path: StoragePath): string {
  return [KEY_PREFIX, 'account', ...path].join(':');
}

export function listKeysUnder(path: StoragePath): Promise<string[]> {
  return listStoredKeys(`${getStorageKey(path)}:`);
}

/** A query that reads stored values, and reads them again after an update of `path` or a parent. */
export function getStoredQueryOptions<Value>(path: StoragePath, readValue: () => Promise<Value>) {
  return queryOptions({
    queryKey: ['stored', ...path],
    queryFn: readValue,
    staleTime: Infinity,
    structuralSharing: false,
  });
}

async function reloadStoredQueries(path: StoragePath): Promise<void> {
  const filters = { queryKey: ['stored', ...path] };
  // An invalidation alone would reuse a first read that began before the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/**
 * Writes the entries that `buildEntries` returns; a null value removes its key. Does nothing once
 * the account is disconnected, so a sync that is still in flight cannot restore wiped figures.
 */
export async function updateAccountPaths(
  sellerId: string,
  paths: StoragePath[],
  buildEntries: () => Promise<StoredEntry[]>,
): Promise<void> {
  await runExclusively(async () => {
    if (!findAccount(sellerId)) return;
    const entries = await buildEntries();
    await writeStoredValues(entries.filter(([, value]) => value !== null));
    await removeStoredValues(entries.filter(([, value]) => value === null).map(([key]) => key));
  });
  await Promise.all(paths.map(reloadStoredQueries));
}

export function updateAccountValues(
  path: StoragePath,
  buildEntries: () => Promise<StoredEntry[]>,
): Promise<void> {
  return updateAccountPaths(path[0], [path], buildEntries);
}

/** Call this after the account has left the accounts store. */
export async function wipeAccountValues(sellerId: string): Promise<void> {
  await runExclusively(async () => removeStoredValues(await listKeysUnder([sellerId])));
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(sellerId) });
}
