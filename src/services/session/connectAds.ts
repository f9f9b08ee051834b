import type { SellerAccount, SignInError } from '../../../core/contracts/session';
import { setAdsConnection } from '../../stores/adsConnectionsStore';
import { callBackend } from '../api/backend';
import { requestConsent } from './requestConsent';

export async function connectAds({
  sellerId,
  marketplaces: [home],
}: SellerAccount): Promise<{ error: SignInError | 'no_ads_profile' | null }> {
  if (!home) return { error: 'no_marketplace' };
  const consent = await requestConsent('ads', home.id);
  if ('error' in consent) return consent;
  const { connection } = await callBackend('redeemAdsCode', { sellerId, ...consent });
  if (!connection) return { error: 'no_ads_profile' };
  setAdsConnection(sellerId, { ...connection, isRevoked: false });
  return { error: null };
}
