import { getAdsConsentStatus, type AdsConsentStatus } from '../../core/adsConsent';
import { useAdsConnectionsStore } from '../stores/adsConnectionsStore';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';

export function useAdsConsentStatus(sellerId: string): AdsConsentStatus {
  const connection = useAdsConnectionsStore((state) => state.connections[sellerId]);
  return getAdsConsentStatus(connection, useCurrentMinuteMs());
}
