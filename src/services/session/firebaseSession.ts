import { signInWithCustomToken, signOut, type User } from 'firebase/auth';
import type { ResponseOf } from '../../../core/contracts/operations';
import { OperationError } from '../../../core/errors';
import { findAccount, getAccounts, saveAccount, updateAccounts } from '../../stores/accountsStore';
import { useServerFeaturesStore } from '../../stores/serverFeaturesStore';
import { getFirebaseClients } from '../api/firebaseClients';
import { sendCall } from '../api/transport';
import { listSealedSellerIds, readSealedToken, writeSealedToken } from './sealedTokens';

let pendingResume: Promise<User> | undefined;

export async function openFirebaseSession(customToken: string): Promise<User> {
  try {
    return (await signInWithCustomToken(getFirebaseClients().auth, customToken)).user;
  } catch (cause) {
    throw new OperationError('network', 'signInWithCustomToken failed', { cause });
  }
}

/** The next backend call resumes from the sealed tokens. With `staleUser`, a newer session stays. */
export async function discardFirebaseSession(staleUser?: User): Promise<void> {
  const { auth } = getFirebaseClients();
  if (!staleUser || staleUser === auth.currentUser) await signOut(auth);
}

async function readSealedTokens(): Promise<string[]> {
  // Either list alone is enough, so that the loss of the other signs nobody out.
  const indexedIds = await listSealedSellerIds('active');
  const sellerIds = new Set([...getAccounts().map(({ sellerId }) => sellerId), ...indexedIds]);
  const storedTokens = await Promise.all([...sellerIds].map(readSealedToken));
  return storedTokens.filter((token) => token !== null);
}

/** Updates the stored accounts, and adds those that the phone has lost but not disconnected. */
async function storeHeldAccounts(accounts: ResponseOf<'resumeSession'>['accounts']): Promise<void> {
  const activeIds = await listSealedSellerIds('active');
  updateAccounts(accounts);
  for (const account of accounts) {
    if (findAccount(account.sellerId) || !activeIds.includes(account.sellerId)) continue;
    // The backend stores no store name. The account's next refresh fetches it.
    saveAccount({ ...account, storeName: account.sellerId });
  }
}

async function requestSession(): Promise<User> {
  const sealedTokens = await readSealedTokens();
  if (sealedTokens.length === 0) {
    throw new OperationError('auth_revoked', 'no sealed token is stored');
  }
  const session = await sendCall('resumeSession', { sealedTokens });
  const [user] = await Promise.all([
    openFirebaseSession(session.customToken),
    storeHeldAccounts(session.accounts),
    // After a failed write the old token still works, and the next resume reseals it again.
    Promise.allSettled(
      session.resealedTokens.map(({ sellerId, sealedToken }) =>
        writeSealedToken(sellerId, sealedToken),
      ),
    ),
  ]);
  useServerFeaturesStore.setState(session.features);
  return user;
}

/** Concurrent callers share one request. */
export function resumeFromSealedTokens(): Promise<User> {
  pendingResume ??= requestSession().finally(() => {
    pendingResume = undefined;
  });
  return pendingResume;
}

export async function ensureFirebaseSession(): Promise<User> {
  return getFirebaseClients().auth.currentUser ?? resumeFromSealedTokens();
}

/** Resolves when no resume is in flight that could still open a session or write a token. */
export async function waitForPendingResume(): Promise<void> {
  await pendingResume?.catch(() => {});
}
