import type { z } from 'zod';
import { create } from 'zustand';
import { KEY_PREFIX, readStoredValue, writeStoredValues } from '../services/figures/storedValues';
import { markStoreSaved, markStoreUnsaved } from './unsavedStores';

/**
 * A zustand store that is saved on every change once `restore` has resolved. zustand's `persist`
 * is not used because it reports neither a failed read nor a failed write to its caller.
 */
export function createPersistedStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initialState: State,
) {
  const key = `${KEY_PREFIX}:${name}`;
  const useStore = create<State>(() => initialState);
  let restoration: Promise<void> | undefined;

  function saveState(): void {
    writeStoredValues([[key, useStore.getState()]]).then(
      () => markStoreSaved(key),
      () => markStoreUnsaved(key, saveState),
    );
  }

  async function readState(): Promise<void> {
    const storedState = await readStoredValue(key, schema);
    if (storedState) useStore.setState(storedState);
    useStore.subscribe(saveState);
  }

  /** Reads storage once. After a failed read it can be called again. */
  function restore(): Promise<void> {
    restoration ??= readState().catch((error: unknown) => {
      restoration = undefined;
      throw error;
    });
    return restoration;
  }

  return Object.assign(useStore, { restore });
}
