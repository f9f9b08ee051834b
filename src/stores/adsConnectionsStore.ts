import { z } from 'zod';
import { adsConnectionSchema } from '../../core/contracts/session';
import { createPersistedStore } from './createPersistedStore';

const storedConnectionSchema = adsConnectionSchema.extend({ isRevoked: z.boolean() });
export type StoredAdsConnection = z.infer<typeof storedConnectionSchema>;

/** By seller id. An account without an entry has not connected ads on this phone. */
export const useAdsConnectionsStore = createPersistedStore(
  'adsConnections',
  z.object({ connections: z.record(z.string(), storedConnectionSchema.optional()) }),
  { connections: {} },
);

export function findAdsConnection(sellerId: string): StoredAdsConnection | undefined {
  return useAdsConnectionsStore.getState().connections[sellerId];
}

/** An undefined `connection` removes the entry. */
export function setAdsConnection(
  sellerId: string,
  connection: StoredAdsConnection | undefined,
): void {
  useAdsConnectionsStore.setState(({ connections }) => ({
    connections: { ...connections, [sellerId]: connection },
  }));
}

export function markAdsRevoked(sellerId: string): void {
  const connection = findAdsConnection(sellerId);
  if (connection) setAdsConnection(sellerId, { ...connection, isRevoked: true });
}
