import { DAY_MS } from './time';

// Amazon ends an advertising grant 365 days after the consent, however often it is used.
const ADS_CONSENT_LIFETIME_MS = 365 * DAY_MS;
const RENEWAL_WINDOW_MS = 21 * DAY_MS;

export type AdsConsentStatus = 'notConnected' | 'connected' | 'expiring' | 'revoked';

export function getAdsConsentStatus(
  connection: { consentedAtMs: number; isRevoked: boolean } | undefined,
  nowMs: number,
): AdsConsentStatus {
  if (!connection) return 'notConnected';
  const remainingMs = connection.consentedAtMs + ADS_CONSENT_LIFETIME_MS - nowMs;
  if (connection.isRevoked || remainingMs <= 0) return 'revoked';
  return remainingMs <= RENEWAL_WINDOW_MS ? 'expiring' : 'connected';
}
