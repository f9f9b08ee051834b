import type { CountryCode } from '../../../../core/marketplaces';
import type { AmazonSettings } from '../settings';

type ConsentRequest = { state: string; redirectUri: string };

function buildQuery(
  amazon: AmazonSettings,
  { state, redirectUri }: ConsentRequest,
  parameters: Record<string, string>,
): URLSearchParams {
  const query = new URLSearchParams({ ...parameters, state, redirect_uri: redirectUri });
  if (amazon.isDraftApplication) query.set('version', 'beta');
  return query;
}

export function buildSellerConsentUrl(
  amazon: AmazonSettings,
  countryCode: CountryCode,
  request: ConsentRequest,
): string {
  const query = buildQuery(amazon, request, { application_id: amazon.applicationId });
  return `${amazon.endpoints.getSellerCentralUrl(countryCode)}/apps/authorize/consent?${query}`;
}

/** `amazon_callback_uri` is user-editable, so only Amazon's exact confirmation URLs pass. */
export function isAllowedCallbackUri(amazon: AmazonSettings, callbackUri: string): boolean {
  return amazon.endpoints.callbackOrigins.some(
    (origin) => callbackUri === `${origin}/apps/authorize/confirm/${amazon.applicationId}`,
  );
}

export function buildConfirmationUrl(
  amazon: AmazonSettings,
  { callbackUri, amazonState }: { callbackUri: string; amazonState: string },
  request: ConsentRequest,
): string {
  return `${callbackUri}?${buildQuery(amazon, request, { amazon_state: amazonState })}`;
}
