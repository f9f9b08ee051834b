import { create } from 'zustand';

type SaveStore = () => void;

/** By storage key: the function that saves a store again, while its last write has failed. */
const useRetriesStore = create<Record<string, SaveStore | null>>(() => ({}));

export function markStoreSaved(key: string): void {
  useRetriesStore.setState({ [key]: null });
}

export function markStoreUnsaved(key: string, saveStore: SaveStore): void {
  useRetriesStore.setState({ [key]: saveStore });
}

export function useHasUnsavedStores(): boolean {
  return useRetriesStore((retries) => Object.values(retries).some(Boolean));
}

export function retryUnsavedStores(): void {
  for (const saveStore of Object.values(useRetriesStore.getState())) saveStore?.();
}
