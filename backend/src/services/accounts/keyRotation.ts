import * as logger from 'firebase-functions/logger';
import type { BackendContext } from '../../context';
import { decryptStoredText, encryptText } from '../../crypto/keyring';
import {
  listTokensEncryptedWith,
  replaceStoredToken,
  type StoredToken,
} from '../../db/storedTokens';
import { isSealKeyInUse } from '../../db/users';
import { getAdsTokenBinding } from '../ads/adsAccess';
import { getSellerTokenBinding } from './sellerConnection';

export function listOlderKeyIds({ keyring }: BackendContext): string[] {
  return keyring.slice(1).map(({ id }) => id);
}

export async function reencryptToken(
  { keyring, firestore }: BackendContext,
  token: StoredToken,
): Promise<void> {
  const binding = token.adsUserId
    ? getAdsTokenBinding(token.sellerId, token.adsUserId)
    : getSellerTokenBinding(token.sellerId);
  const refreshToken = decryptStoredText(keyring, token.encryptedRefreshToken, binding);
  await replaceStoredToken(firestore, token, encryptText(keyring, refreshToken, binding));
}

export async function isKeyInUse({ firestore }: BackendContext, keyId: string): Promise<boolean> {
  const storedTokens = await listTokensEncryptedWith(firestore, keyId, 1);
  return storedTokens.length > 0 || isSealKeyInUse(firestore, keyId);
}

/** Tells the operator when removing a key would sign nobody out. */
export async function logIfKeyUnused(context: BackendContext, keyId: string): Promise<void> {
  if (await isKeyInUse(context, keyId)) return;
  logger.info(`key ${keyId} is unused and can be removed from ENCRYPTION_KEYS`);
}
