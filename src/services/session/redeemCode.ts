import type { RequestOf } from '../../../core/contracts/operations';
import { getErrorCode } from '../../../core/errors';
import { findAccount, isAccountRevoked, saveAccount } from '../../stores/accountsStore';
import { setAdsConnection } from '../../stores/adsConnectionsStore';
import { useServerFeaturesStore } from '../../stores/serverFeaturesStore';
import type { SignInOutcome, SignInRequest } from '../../stores/signInStore';
import { callBackend } from '../api/backend';
import { sendCall } from '../api/transport';
import { getNowMs } from '../deviceServices';
import { queryClient, refetchActiveSyncs } from '../queryClient';
import { getSalesSyncOptions } from '../sync/salesSyncOptions';
import { sendPendingDisconnects } from './disconnectAccount';
import {
  discardFirebaseSession,
  ensureFirebaseSession,
  openFirebaseSession,
} from './firebaseSession';
import { setSealStatus, writeSealedToken } from './sealedTokens';
import { openConnectAds, closeConnectAds } from './sessionNavigation';

type Redemption = RequestOf<'redeemSellerCode'>;

/** Without a session the backend creates a new user, which is right only if no seal is valid. */
async function resumeExistingUser(): Promise<void> {
  // Another phone may have signed this one out, which deletes its user.
  await discardFirebaseSession();
  try {
    await ensureFirebaseSession();
  } catch (error) {
    if (getErrorCode(error) !== 'auth_revoked') throw error;
  }
}

async function storeSealedToken(sellerId: string, sealedToken: string): Promise<void> {
  try {
    await setSealStatus(sellerId, 'active');
    await writeSealedToken(sellerId, sealedToken);
  } catch (error) {
    // The backend must not keep a token that this phone could never disconnect.
    if (!findAccount(sellerId)) await sendCall('disconnectAccount', { sealedToken });
    throw error;
  }
}

async function redeemSellerCode(redemption: Redemption) {
  await sendPendingDisconnects();
  await resumeExistingUser();
  const { customToken, sealedToken, account, features } = await sendCall(
    'redeemSellerCode',
    redemption,
  );
  const { sellerId } = account;
  const wasAlreadyConnected = findAccount(sellerId) !== undefined && !isAccountRevoked(sellerId);

  await storeSealedToken(sellerId, sealedToken);
  // The sign-in is complete without this: the first call would resume from the sealed token.
  await openFirebaseSession(customToken).catch(() => {});
  saveAccount({ ...account, refreshedAtMs: getNowMs() });
  useServerFeaturesStore.setState(features);
  return { sellerId, wasAlreadyConnected };
}

async function connectNewAccount(redemption: Redemption): Promise<null> {
  const result = await redeemSellerCode(redemption);
  // Sales load while the seller decides about ads. The Dashboard shows any failure.
  void queryClient.prefetchQuery(getSalesSyncOptions(result.sellerId));
  openConnectAds(result);
  return null;
}

async function reconnectAccount(redemption: Redemption): Promise<SignInOutcome> {
  await redeemSellerCode(redemption);
  void refetchActiveSyncs();
  return 'reconnected';
}

async function connectAds(sellerId: string, redemption: Redemption): Promise<SignInOutcome | null> {
  const { connection } = await callBackend('redeemAdsCode', { sellerId, ...redemption });
  if (!connection) return 'no_ads_profile';
  setAdsConnection(sellerId, { ...connection, isRevoked: false });
  closeConnectAds();
  return null;
}

/** Exchanges the backend's authorization code, stores the result and opens the next screen. */
export function redeemCode(
  request: SignInRequest,
  redemption: Redemption,
): Promise<SignInOutcome | null> {
  if (request.kind === 'newAccount') return connectNewAccount(redemption);
  return request.kind === 'ads'
    ? connectAds(request.sellerId, redemption)
    : reconnectAccount(redemption);
}
