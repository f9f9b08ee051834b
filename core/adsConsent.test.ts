import { expect, test } from 'vitest';
import { getAdsConsentStatus } from './adsConsent';
import { DAY_MS } from './time';

test.for([
  [343, 'connected'],
  [344, 'expiring'],
  [364, 'expiring'],
  [365, 'revoked'],
] as const)('a consent that is %i days old is %s', ([ageDays, expectedStatus]) => {
  const connection = { consentedAtMs: 0, isRevoked: false };

  expect(getAdsConsentStatus(connection, ageDays * DAY_MS)).toBe(expectedStatus);
});

test('a revocation applies at any age', () => {
  expect(getAdsConsentStatus({ consentedAtMs: 0, isRevoked: true }, 0)).toBe('revoked');
});
