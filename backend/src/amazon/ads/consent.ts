import type { Region } from '../../../../core/marketplaces';
import type { AmazonSettings } from '../settings';

export function buildAdsConsentUrl(
  amazon: AmazonSettings,
  region: Region,
  { state, redirectUri }: { state: string; redirectUri: string },
): string {
  const query = new URLSearchParams({
    client_id: amazon.adsClient.id,
    scope: 'advertising::campaign_management',
    response_type: 'code',
    redirect_uri: redirectUri,
    state,
  });
  return `${amazon.endpoints.adsConsentUrls[region]}?${query}`;
}
