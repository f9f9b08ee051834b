import { getErrorCode } from '../../../core/errors';
import { navigationRef } from '../../navigation';
import { findAccount, getAccounts } from '../../stores/accountsStore';
import { useSignInStore } from '../../stores/signInStore';
import { resumeFromSealedTokens } from './firebaseSession';
import { listSealedSellerIds, removeSealedToken } from './sealedTokens';
import { openDashboard } from './sessionNavigation';
import { runSessionTask } from './sessionQueue';

async function listLostSellerIds(): Promise<string[]> {
  return (await listSealedSellerIds('active')).filter((sellerId) => !findAccount(sellerId));
}

async function restoreLostAccounts(): Promise<void> {
  try {
    await resumeFromSealedTokens();
  } catch (error) {
    if (getErrorCode(error) !== 'auth_revoked') throw error;
  }
  // The backend has answered, so an account that is still lost has an invalid token.
  for (const sellerId of await listLostSellerIds()) await removeSealedToken(sellerId);
}

/** Rebuilds accounts from their sealed tokens, after the stored list was corrupted or lost. */
export function recoverAccounts(): Promise<void> {
  return runSessionTask(async () => {
    try {
      if ((await listLostSellerIds()).length > 0) {
        useSignInStore.setState({ recovery: 'running' });
        await restoreLostAccounts();
      }
      useSignInStore.setState({ recovery: null });
    } catch {
      if (useSignInStore.getState().recovery) useSignInStore.setState({ recovery: 'failed' });
    }
    const isOnWelcome = navigationRef.getCurrentRoute()?.name === 'Welcome';
    if (isOnWelcome && getAccounts().length > 0) openDashboard();
  });
}
