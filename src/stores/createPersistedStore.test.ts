import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { installMemoryStorage } from '../../test/support/memoryStorage';
import { getDeviceServices } from '../services/deviceServices';
import { createPersistedStore } from './createPersistedStore';
import { retryUnsavedStores } from './unsavedStores';

test('a retry saves the state whose write failed', async () => {
  const storedValues = installMemoryStorage();
  const useStore = createPersistedStore('switch', z.object({ isOn: z.boolean() }), { isOn: false });
  await useStore.restore();
  vi.spyOn(getDeviceServices().rowStorage, 'multiSet').mockRejectedValueOnce(
    new Error('disk full'),
  );
  useStore.setState({ isOn: true });
  expect(storedValues.size).toBe(0);

  await vi.waitFor(() => {
    retryUnsavedStores();
    expect([...storedValues.values()]).toEqual(['{"isOn":true}']);
  });
});
