import { z } from 'zod';
import { listChannels, type Channel } from '../../core/channels';
import { sellerAccountSchema } from '../../core/contracts/session';
import { getNowMs } from '../services/deviceServices';
import { createPersistedStore } from './createPersistedStore';

const storedAccountSchema = sellerAccountSchema.extend({
  /** When Amazon last listed the account's marketplaces. Missing for a recovered account. */
  refreshedAtMs: z.number().optional(),
});
export type StoredAccount = z.infer<typeof storedAccountSchema>;

export const useAccountsStore = createPersistedStore(
  'accounts',
  z.object({ accounts: z.array(storedAccountSchema), revokedSellerIds: z.array(z.string()) }),
  { accounts: [], revokedSellerIds: [] },
);

export function getAccounts(): StoredAccount[] {
  return useAccountsStore.getState().accounts;
}

export function findAccount(sellerId: string): StoredAccount | undefined {
  return getAccounts().find((account) => account.sellerId === sellerId);
}

export function getChannels(): Channel[] {
  return listChannels(getAccounts(), getNowMs());
}

export function isAccountRevoked(sellerId: string): boolean {
  return useAccountsStore.getState().revokedSellerIds.includes(sellerId);
}

export function useIsAccountRevoked(sellerId: string): boolean {
  return useAccountsStore((state) => state.revokedSellerIds.includes(sellerId));
}

export function setAccountRevoked(sellerId: string, isRevoked: boolean): void {
  const { revokedSellerIds } = useAccountsStore.getState();
  if (!findAccount(sellerId) || isAccountRevoked(sellerId) === isRevoked) return;
  useAccountsStore.setState({
    revokedSellerIds: isRevoked
      ? [...revokedSellerIds, sellerId]
      : revokedSellerIds.filter((id) => id !== sellerId),
  });
}

/** Applies newer fields to the accounts that are already stored, and adds none. */
export function updateAccounts(updates: (Partial<StoredAccount> & { sellerId: string })[]): void {
  const accounts = getAccounts().map((account) => ({
    ...account,
    ...updates.find(({ sellerId }) => sellerId === account.sellerId),
  }));
  useAccountsStore.setState({ accounts });
}

export function saveAccount(account: StoredAccount): void {
  if (findAccount(account.sellerId)) updateAccounts([account]);
  else useAccountsStore.setState({ accounts: [...getAccounts(), account] });
  setAccountRevoked(account.sellerId, false);
}

export function removeAccount(sellerId: string): void {
  if (!findAccount(sellerId)) return;
  useAccountsStore.setState(({ accounts, revokedSellerIds }) => ({
    accounts: accounts.filter((account) => account.sellerId !== sellerId),
    revokedSellerIds: revokedSellerIds.filter((id) => id !== sellerId),
  }));
}

/** Lets a store drop its state of a disconnected account. */
export function onAccountRemoved(listener: (remainingSellerIds: string[]) => void): void {
  useAccountsStore.subscribe(({ accounts }, previous) => {
    if (accounts.length < previous.accounts.length) {
      listener(accounts.map(({ sellerId }) => sellerId));
    }
  });
}
