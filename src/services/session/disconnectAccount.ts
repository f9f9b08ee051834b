import { Image } from 'expo-image';
import pLimit from 'p-limit';
import { getAccounts, removeAccount } from '../../stores/accountsStore';
import { setAdsConnection } from '../../stores/adsConnectionsStore';
import { sendCall } from '../api/transport';
import { wipeAccountValues } from '../figures/accountStorage';
import { discardFirebaseSession, waitForPendingResume } from './firebaseSession';
import {
  listSealedSellerIds,
  readSealedToken,
  removeSealedToken,
  setSealStatus,
} from './sealedTokens';
import { openWelcome } from './sessionNavigation';

const runExclusively = pLimit(1);

async function wipeAccount(sellerId: string): Promise<void> {
  const accounts = getAccounts();
  if (accounts.length === 1 && accounts[0]?.sellerId === sellerId) openWelcome();
  removeAccount(sellerId);
  setAdsConnection(sellerId, undefined);
  await wipeAccountValues(sellerId);
  // Cached product images cannot be removed by account.
  await Image.clearDiskCache();
}

async function sendDisconnect(sellerId: string): Promise<void> {
  await waitForPendingResume();
  // The backend deletes a user with its last account.
  if (getAccounts().length === 0) await discardFirebaseSession();
  const sealedToken = await readSealedToken(sellerId);
  if (sealedToken) await sendCall('disconnectAccount', { sealedToken });
  await removeSealedToken(sellerId);
}

/** Completes each disconnect that the backend has not confirmed. */
export function sendPendingDisconnects(): Promise<void> {
  return runExclusively(async () => {
    const sellerIds = await listSealedSellerIds('disconnecting');
    // The app may have been killed before the wipe.
    for (const sellerId of sellerIds) await wipeAccount(sellerId);
    for (const sellerId of sellerIds) await sendDisconnect(sellerId);
  });
}

/** Wipes the account from the phone at once. The backend is told now, or when next reachable. */
export async function disconnectAccount(sellerId: string): Promise<void> {
  await setSealStatus(sellerId, 'disconnecting');
  await wipeAccount(sellerId);
  // After a failure the token stays marked, and `maintainSession` sends it again.
  sendPendingDisconnects().catch(() => {});
}
