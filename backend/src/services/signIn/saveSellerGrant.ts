import { randomUUID } from 'node:crypto';
import { getErrorCode } from '../../../../core/errors';
import { requestAccessToken } from '../../amazon/tokens';
import type { BackendContext } from '../../context';
import {
  readAccount,
  saveAccountGrant,
  type AccountDocument,
  type Holder,
  type Holders,
} from '../../db/accounts';
import { runWithCleanup } from '../accounts/cleanup';
import { listOtherHolderIds, pickHolders } from '../accounts/holders';
import {
  decryptSellerToken,
  encryptSellerToken,
  openSellerConnection,
} from '../accounts/sellerConnection';
import type { VerifiedSeller } from './verifySeller';

/** Throws if Amazon gives no answer, since a guess could let a lost phone back in. */
async function isGrantRevoked(context: BackendContext, account: AccountDocument): Promise<boolean> {
  if (account.revokedAtMs !== null || decryptSellerToken(context, account) === null) return true;
  try {
    await requestAccessToken(context, openSellerConnection(context, account).grant);
    return false;
  } catch (error) {
    if (getErrorCode(error) === 'auth_revoked') return true;
    throw error;
  }
}

/** The other phones must not inherit a new grant if the seller revoked the one that they used. */
async function findRevokedHolders(
  context: BackendContext,
  account: AccountDocument,
  userId: string,
): Promise<Holders> {
  const otherHolderIds = listOtherHolderIds(account, userId);
  const isRevoked = otherHolderIds.length > 0 && (await isGrantRevoked(context, account));
  return isRevoked ? pickHolders(account, otherHolderIds) : {};
}

/** Stores the seller's new token, and makes `userId` a holder of the account. */
export async function saveSellerGrant(
  context: BackendContext,
  userId: string,
  { sellerId, region, marketplaceIds, homeMarketplaceId, refreshToken }: VerifiedSeller,
): Promise<{ account: AccountDocument; holder: Holder }> {
  const existing = await readAccount(context.firestore, sellerId);
  const revokedHolders = existing ? await findRevokedHolders(context, existing, userId) : {};
  // A holder keeps its sealId, so that its stored token still works if this response is lost.
  const holder = {
    sealId: randomUUID(),
    homeMarketplaceId,
    ...existing?.holders[userId],
    connectedAtMs: context.getNowMs(),
  };
  const encryptedRefreshToken = encryptSellerToken(context, sellerId, refreshToken);
  const grant = { sellerId, region, marketplaceIds, encryptedRefreshToken };

  const account = await runWithCleanup(
    context,
    { sellerId, userIds: Object.keys(revokedHolders) },
    () => saveAccountGrant(context.firestore, grant, userId, holder, revokedHolders),
  );
  return { account, holder };
}
