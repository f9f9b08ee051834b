import { expect, onTestFinished, vi } from 'vitest';
import { test } from './fixtures';

/** Resolves with the status of the next DELETE request that this process makes. */
function observeDeleteStatus(): Promise<number> {
  const originalFetch = globalThis.fetch;
  onTestFinished(() => void vi.unstubAllGlobals());
  return new Promise((resolve) => {
    vi.stubGlobal('fetch', async (url, options) => {
      const response = await originalFetch(url, options);
      if (options?.method === 'DELETE') resolve(response.status);
      return response;
    });
  });
}

test('loading a scenario outlasts a transaction that locks a document', async ({ stack }) => {
  const reference = stack.firestore.doc('accounts/locked');
  await reference.set({});
  const firstDeleteStatus = observeDeleteStatus();
  let loading;

  await stack.firestore.runTransaction(async (transaction) => {
    await transaction.get(reference);
    loading = stack.control.loadScenario({});
    expect(await firstDeleteStatus).toBe(409);
  });
  await loading;

  expect((await reference.get()).exists).toBe(false);
});
