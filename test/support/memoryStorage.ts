import { installDeviceServices } from '../../src/services/deviceServices';

/** Installs device services whose row storage is the returned map. */
export function installMemoryStorage(nowMs = 0): Map<string, string> {
  const values = new Map<string, string>();
  installDeviceServices({
    clock: { getNowMs: () => nowMs },
    rowStorage: {
      multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
      multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
      multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
      getAllKeys: async () => [...values.keys()],
    },
  });
  return values;
}
