import { OperationError } from '../../../../core/errors';
import type { MarketplaceId } from '../../../../core/marketplaces';
import type { BackendContext } from '../../context';
import { listHeldAccounts, readAccount, type AccountDocument } from '../../db/accounts';

export type UserCaller = { userId: string; accounts: AccountDocument[] };
export type AccountCaller = { userId: string; account: AccountDocument };

/** A Firebase ID token outlives a sign-out, so a user must also hold an active account. */
export async function authorizeUser(context: BackendContext, userId: string): Promise<UserCaller> {
  const heldAccounts = await listHeldAccounts(context.firestore, userId);
  const accounts = heldAccounts.filter((account) => account.revokedAtMs === null);
  if (accounts.length === 0)
    throw new OperationError('auth_revoked', 'caller holds no active account');
  return { userId, accounts };
}

/** Unknown, foreign and revoked accounts get the same error, which reveals no seller's existence. */
export async function authorizeAccount(
  context: BackendContext,
  userId: string,
  sellerId: string,
): Promise<AccountCaller> {
  const account = await readAccount(context.firestore, sellerId);
  if (!account?.holderIds.includes(userId) || account.revokedAtMs !== null) {
    throw new OperationError(
      'auth_revoked',
      'caller is not a holder of an active account with this sellerId',
    );
  }
  return { userId, account };
}

export function assertAccountMarketplaces(
  account: AccountDocument,
  marketplaceIds: MarketplaceId[],
): void {
  const foreignId = marketplaceIds.find((id) => !account.marketplaceIds.includes(id));
  if (foreignId) {
    throw new OperationError('invalid_request', `marketplace ${foreignId} is not in the account`);
  }
}
