import { expect, test } from 'vitest';
import { AMAZON_ENDPOINTS } from '../endpoints';
import { buildSellerConsentUrl, isAllowedCallbackUri } from './consent';

const client = { id: 'id', secret: 'secret' };
const amazon = {
  endpoints: AMAZON_ENDPOINTS,
  applicationId: 'app1',
  isDraftApplication: false,
  sellerClient: client,
  adsClient: client,
};
const consentRequest = { state: 's', redirectUri: 'https://a.example/cb' };

test.for([
  ['https://amazon.com/apps/authorize/confirm/app1', true],
  ['https://sellercentral.amazon.co.jp/apps/authorize/confirm/app1', true],
  ['http://amazon.com/apps/authorize/confirm/app1', false],
  ['https://amazon.com.a.example/apps/authorize/confirm/app1', false],
  ['https://amazon.com@a.example/apps/authorize/confirm/app1', false],
  ['https://amazon.com/apps/authorize/confirm/app2', false],
  ['https://amazon.com/apps/authorize/confirm/app1/../../../redirect', false],
] as const)('isAllowedCallbackUri(%s) is %s', ([callbackUri, expected]) => {
  expect(isAllowedCallbackUri(amazon, callbackUri)).toBe(expected);
});

test.for([
  ['US', 'sellercentral.amazon.com'],
  ['DE', 'sellercentral-europe.amazon.com'],
  ['NL', 'sellercentral.amazon.nl'],
] as const)('consent for %s opens on %s', ([countryCode, expectedHost]) => {
  expect(new URL(buildSellerConsentUrl(amazon, countryCode, consentRequest)).host).toBe(
    expectedHost,
  );
});

test('only a draft application sends version=beta', () => {
  const draft = { ...amazon, isDraftApplication: true };

  expect(buildSellerConsentUrl(draft, 'US', consentRequest)).toContain('version=beta');
  expect(buildSellerConsentUrl(amazon, 'US', consentRequest)).not.toContain('version');
});
