import { createSellerGrant, type SellerConnection } from '../../amazon/seller/sellerApi';
import type { BackendContext } from '../../context';
import { decryptStoredText, decryptText, encryptText } from '../../crypto/keyring';
import { markAccountRevoked, type AccountDocument } from '../../db/accounts';

export const getSellerTokenBinding = (sellerId: string) => `seller-token:${sellerId}`;

export function encryptSellerToken(
  context: BackendContext,
  sellerId: string,
  refreshToken: string,
): string {
  return encryptText(context.keyring, refreshToken, getSellerTokenBinding(sellerId));
}

/** Null if the stored token fails authentication. */
export function decryptSellerToken(
  context: BackendContext,
  { sellerId, encryptedRefreshToken }: AccountDocument,
): string | null {
  return decryptText(context.keyring, encryptedRefreshToken, getSellerTokenBinding(sellerId));
}

/** Any call on the connection that meets a revoked grant marks the account as revoked. */
export function openSellerConnection(
  context: BackendContext,
  account: AccountDocument,
): SellerConnection {
  const binding = getSellerTokenBinding(account.sellerId);
  const refreshToken = decryptStoredText(context.keyring, account.encryptedRefreshToken, binding);
  const onRevoked = () => markAccountRevoked(context.firestore, account, context.getNowMs());
  return {
    context,
    region: account.region,
    grant: { ...createSellerGrant(context, refreshToken), onRevoked },
  };
}
