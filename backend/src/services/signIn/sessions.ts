import { randomUUID } from 'node:crypto';
import type { RequestOf, ResponseOf } from '../../../../core/contracts/operations';
import { MAX_ACCOUNT_COUNT } from '../../../../core/contracts/session';
import { OperationError } from '../../../../core/errors';
import type { BackendContext } from '../../context';
import { listHeldAccounts } from '../../db/accounts';
import { readUser, recordUserSeen } from '../../db/users';
import { describeAccount } from '../accounts/describeAccount';
import { consumeAuthorizationCode } from './authorizationCodes';
import { saveSellerGrant } from './saveSellerGrant';
import { createSealedToken, verifySealedToken } from './seals';

/** `heldKeyIds` names the keys of the sealed tokens that the phone already has. */
async function createSession(context: BackendContext, userId: string, heldKeyIds: string[]) {
  const sealKeyIds = [context.keyring[0].id, ...heldKeyIds];
  const [customToken] = await Promise.all([
    context.auth.createCustomToken(userId),
    recordUserSeen(context.firestore, userId, context.getNowMs(), sealKeyIds),
  ]);
  return { customToken, features: { isLeaderboardEnabled: context.isLeaderboardEnabled } };
}

/** A phone that holds no account becomes a new Firebase user, even if it has an old ID token. */
async function resolveUserId(
  context: BackendContext,
  callerId: string | null,
  sellerId: string,
): Promise<string> {
  if (callerId === null) return randomUUID();
  const accounts = await listHeldAccounts(context.firestore, callerId);
  if (accounts.filter((account) => account.sellerId !== sellerId).length >= MAX_ACCOUNT_COUNT) {
    throw new OperationError(
      'invalid_request',
      `caller already holds ${MAX_ACCOUNT_COUNT} accounts`,
    );
  }
  return accounts.length > 0 ? callerId : randomUUID();
}

export async function redeemSellerCode(
  context: BackendContext,
  request: RequestOf<'redeemSellerCode'>,
  callerId: string | null,
): Promise<ResponseOf<'redeemSellerCode'>> {
  const seller = await consumeAuthorizationCode(context, 'seller', request);
  const { sellerId, storeName, refreshToken } = seller;
  const userId = await resolveUserId(context, callerId, sellerId);
  // The user is recorded before the token, so that maintenance can always find the token.
  const user = await readUser(context.firestore, userId);
  const session = await createSession(context, userId, user?.sealKeyIds ?? []);
  const { account, holder } = await saveSellerGrant(context, userId, seller);
  return {
    ...session,
    sealedToken: createSealedToken(context, {
      userId,
      sellerId,
      sealId: holder.sealId,
      refreshToken,
    }),
    account: { ...describeAccount(account, holder, context.getNowMs()), storeName },
  };
}

/** Turns sealed tokens into a Firebase session without calling Amazon. */
export async function resumeSession(
  context: BackendContext,
  { sealedTokens }: RequestOf<'resumeSession'>,
): Promise<ResponseOf<'resumeSession'>> {
  const results = await Promise.all(sealedTokens.map((token) => verifySealedToken(context, token)));
  const validSeals = results.filter((result) => result !== null);
  const userId = validSeals[0]?.seal.userId;
  if (!userId) {
    throw new OperationError('auth_revoked', 'no entry of sealedTokens belongs to a holder');
  }

  const userSeals = validSeals.filter(({ seal }) => seal.userId === userId);
  const heldKeyIds = userSeals.map(({ keyId }) => keyId);
  return {
    ...(await createSession(context, userId, heldKeyIds)),
    accounts: userSeals.map(({ account, holder }) =>
      describeAccount(account, holder, context.getNowMs()),
    ),
    resealedTokens: userSeals
      .filter(({ keyId }) => keyId !== context.keyring[0].id)
      .map(({ seal }) => ({
        sellerId: seal.sellerId,
        sealedToken: createSealedToken(context, seal),
      })),
  };
}
