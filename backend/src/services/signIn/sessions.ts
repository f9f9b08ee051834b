import { randomUUID } from 'node:crypto';
import type { RequestOf, ResponseOf } from '../../../../core/contracts/operations';
import { OperationError } from '../../../../core/errors';
import type { BackendContext } from '../../context';
import { decryptText, encryptText } from '../../crypto/keyring';
import { readAccount, saveAccountGrant } from '../../db/accounts';
import { recordUserSeen } from '../../db/users';
import { describeAccount } from '../accounts/describeAccount';
import { encryptSellerToken } from '../accounts/sellerConnection';
import { consumeAuthorizationCode } from './authorizationCodes';

const SEAL_BINDING = 'sealed-token';

/** The plaintext of the phone's only stored credential. */
type Seal = { userId: string; sellerId: string; sealId: string; refreshToken: string };

/** `callerId` is null on an install's first sign-in, which creates its Firebase user. */
export async function redeemSellerCode(
  context: BackendContext,
  callerId: string | null,
  request: RequestOf<'redeemSellerCode'>,
): Promise<ResponseOf<'redeemSellerCode'>> {
  const { sellerId, storeName, region, marketplaceIds, homeMarketplaceId, refreshToken } =
    await consumeAuthorizationCode(context, 'seller', request);
  const userId = callerId ?? randomUUID();
  const nowMs = context.getNowMs();
  const holder = { sealId: randomUUID(), connectedAtMs: nowMs, homeMarketplaceId };
  const encryptedRefreshToken = encryptSellerToken(context, sellerId, refreshToken);

  await recordUserSeen(context.firestore, userId, nowMs);
  const grant = { sellerId, region, marketplaceIds, encryptedRefreshToken };
  const account = await saveAccountGrant(context.firestore, grant, userId, holder);

  const seal: Seal = { userId, sellerId, sealId: holder.sealId, refreshToken };
  return {
    customToken: await context.auth.createCustomToken(userId),
    features: { isLeaderboardEnabled: context.isLeaderboardEnabled },
    sealedToken: encryptText(context.keyring, JSON.stringify(seal), SEAL_BINDING),
    account: { ...describeAccount(account, holder, nowMs), storeName },
  };
}

async function verifySealedToken(context: BackendContext, sealedToken: string) {
  const sealJson = decryptText(context.keyring, sealedToken, SEAL_BINDING);
  if (sealJson === null) return null;
  const { userId, sellerId, sealId } = JSON.parse(sealJson) as Seal;
  const account = await readAccount(context.firestore, sellerId);
  const holder = account?.holders[userId];
  return account && holder?.sealId === sealId ? { userId, account, holder } : null;
}

/** Turns sealed tokens into a Firebase session without calling Amazon. */
export async function resumeSession(
  context: BackendContext,
  { sealedTokens }: RequestOf<'resumeSession'>,
): Promise<ResponseOf<'resumeSession'>> {
  const results = await Promise.all(sealedTokens.map((token) => verifySealedToken(context, token)));
  const validSeals = results.filter((result) => result !== null);
  const userId = validSeals[0]?.userId;
  if (!userId)
    throw new OperationError('auth_revoked', 'no entry of sealedTokens belongs to a holder');

  const nowMs = context.getNowMs();
  const [customToken] = await Promise.all([
    context.auth.createCustomToken(userId),
    recordUserSeen(context.firestore, userId, nowMs),
  ]);
  const accounts = validSeals
    .filter((seal) => seal.userId === userId)
    .map(({ account, holder }) => describeAccount(account, holder, nowMs));
  return {
    customToken,
    accounts,
    features: { isLeaderboardEnabled: context.isLeaderboardEnabled },
  };
}
