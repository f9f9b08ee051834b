import { signInWithCustomToken, signOut } from 'firebase/auth';
import { OperationError } from '../../../core/errors';
import { getAccounts, updateAccounts } from '../../stores/accountsStore';
import { useServerFeaturesStore } from '../../stores/serverFeaturesStore';
import { getFirebaseClients } from '../api/firebaseClients';
import { sendCall } from '../api/transport';
import { readSealedToken } from './sealedTokens';

let pendingResume: Promise<void> | undefined;

export async function openFirebaseSession(customToken: string): Promise<void> {
  try {
    await signInWithCustomToken(getFirebaseClients().auth, customToken);
  } catch (cause) {
    throw new OperationError('network', 'signInWithCustomToken failed', { cause });
  }
}

/** The next backend call resumes from the sealed tokens. */
export function discardFirebaseSession(): Promise<void> {
  return signOut(getFirebaseClients().auth);
}

async function resumeFromSealedTokens(): Promise<void> {
  const storedTokens = await Promise.all(
    getAccounts().map(({ sellerId }) => readSealedToken(sellerId)),
  );
  const sealedTokens = storedTokens.filter((token) => token !== null);
  if (sealedTokens.length === 0)
    throw new OperationError('auth_revoked', 'no sealed token is stored');

  const { customToken, accounts, features } = await sendCall('resumeSession', { sealedTokens });
  await openFirebaseSession(customToken);
  updateAccounts(accounts);
  useServerFeaturesStore.setState(features);
}

export async function ensureFirebaseSession(): Promise<void> {
  if (getFirebaseClients().auth.currentUser) return;
  pendingResume ??= resumeFromSealedTokens().finally(() => {
    pendingResume = undefined;
  });
  await pendingResume;
}
