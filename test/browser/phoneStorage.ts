import type { Page } from '@playwright/test';

/** Writes `entries` to the dev app's row storage, then returns everything that it holds. */
export function accessRowStorage(
  page: Page,
  entries: Record<string, string> = {},
): Promise<Record<string, string>> {
  return page.evaluate(async (newEntries) => {
    const awaitRequest = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await awaitRequest(indexedDB.open('soldbell'));
    const transaction = database.transaction('rows', 'readwrite');
    const completion = new Promise((resolve) => transaction.addEventListener('complete', resolve));
    const store = transaction.objectStore('rows');
    for (const [key, value] of Object.entries(newEntries)) store.put(value, key);
    const [keys, values] = await Promise.all([
      awaitRequest(store.getAllKeys()),
      awaitRequest(store.getAll()),
      completion,
    ]);
    database.close();
    return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
  }, entries);
}
