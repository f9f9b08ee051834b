import type { CountryCode, Region } from '../../../core/marketplaces';

export type AmazonEndpoints = {
  getSellerCentralUrl: (countryCode: CountryCode) => string;
  /** Origins that may appear in `amazon_callback_uri`. */
  callbackOrigins: string[];
  tokenUrl: string;
  sellerApiUrls: Record<Region, string>;
  adsConsentUrls: Record<Region, string>;
  adsApiUrls: Record<Region, string>;
};

/** A Login with Amazon client. The seller and advertising APIs each have their own. */
export type OauthClient = { id: string; secret: string };

export type AmazonSettings = {
  endpoints: AmazonEndpoints;
  applicationId: string;
  isDraftApplication: boolean;
  sellerClient: OauthClient;
  adsClient: OauthClient;
};
