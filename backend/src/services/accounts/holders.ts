import type { RequestOf, ResponseOf } from '../../../../core/contracts/operations';
import type { BackendContext } from '../../context';
import { removeAccountHolders, type AccountDocument, type Holders } from '../../db/accounts';
import { verifySealedToken } from '../signIn/seals';
import type { AccountCaller } from './accountAccess';
import { runWithCleanup } from './cleanup';

export function listOtherHolderIds(account: AccountDocument, userId: string): string[] {
  return account.holderIds.filter((holderId) => holderId !== userId);
}

export function pickHolders(account: AccountDocument, userIds: string[]): Holders {
  return Object.fromEntries(
    Object.entries(account.holders).filter(([userId]) => userIds.includes(userId)),
  );
}

/** The account is deleted with its last holder, and a user with its last account. */
export function removeHolders(
  context: BackendContext,
  account: AccountDocument,
  userIds: string[],
): Promise<void> {
  const { sellerId } = account;
  return runWithCleanup(context, { sellerId, userIds }, () =>
    removeAccountHolders(context.firestore, sellerId, pickHolders(account, userIds)),
  );
}

export async function signOutOtherPhones(
  context: BackendContext,
  { account, userId }: AccountCaller,
): Promise<ResponseOf<'signOutOtherPhones'>> {
  const otherHolderIds = listOtherHolderIds(account, userId);
  await removeHolders(context, account, otherHolderIds);
  return { signedOutCount: otherHolderIds.length };
}

/** Succeeds for an invalid `sealedToken` too, so that a phone can safely repeat the call. */
export async function disconnectAccount(
  context: BackendContext,
  { sealedToken }: RequestOf<'disconnectAccount'>,
): Promise<ResponseOf<'disconnectAccount'>> {
  const verified = await verifySealedToken(context, sealedToken);
  if (verified) await removeHolders(context, verified.account, [verified.seal.userId]);
  return {};
}
