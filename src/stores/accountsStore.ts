import { z } from 'zod';
import { listChannels, type Channel } from '../../core/channels';
import { sellerAccountSchema, type SellerAccount } from '../../core/contracts/session';
import { getNowMs } from '../services/deviceServices';
import { createPersistedStore } from './createPersistedStore';

export const useAccountsStore = createPersistedStore(
  'accounts',
  z.object({ accounts: z.array(sellerAccountSchema), revokedSellerIds: z.array(z.string()) }),
  { accounts: [], revokedSellerIds: [] },
);

export function getAccounts(): SellerAccount[] {
  return useAccountsStore.getState().accounts;
}

export function findAccount(sellerId: string): SellerAccount | undefined {
  return getAccounts().find((account) => account.sellerId === sellerId);
}

export function getChannels(): Channel[] {
  return listChannels(getAccounts(), getNowMs());
}

export function setAccountRevoked(sellerId: string, isRevoked: boolean): void {
  const { revokedSellerIds } = useAccountsStore.getState();
  if (!findAccount(sellerId) || revokedSellerIds.includes(sellerId) === isRevoked) return;
  useAccountsStore.setState({
    revokedSellerIds: isRevoked
      ? [...revokedSellerIds, sellerId]
      : revokedSellerIds.filter((id) => id !== sellerId),
  });
}

/** Applies newer fields to the accounts that are already stored, and adds none. */
export function updateAccounts(updates: (Partial<SellerAccount> & { sellerId: string })[]): void {
  const accounts = getAccounts().map((account) => ({
    ...account,
    ...updates.find(({ sellerId }) => sellerId === account.sellerId),
  }));
  useAccountsStore.setState({ accounts });
}

export function saveAccount(account: SellerAccount): void {
  if (findAccount(account.sellerId)) updateAccounts([account]);
  else useAccountsStore.setState({ accounts: [...getAccounts(), account] });
  setAccountRevoked(account.sellerId, false);
}
