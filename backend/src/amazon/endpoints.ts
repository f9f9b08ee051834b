import {
  MARKETPLACES,
  findMarketplaceByCountry,
  type CountryCode,
} from '../../../core/marketplaces';
import type { AmazonEndpoints } from './settings';

const SHARED_EUROPE_HOST_COUNTRIES: CountryCode[] = ['GB', 'DE', 'FR', 'IT', 'ES'];

function getSellerCentralUrl(countryCode: CountryCode): string {
  return SHARED_EUROPE_HOST_COUNTRIES.includes(countryCode)
    ? 'https://sellercentral-europe.amazon.com'
    : `https://sellercentral.${findMarketplaceByCountry(countryCode)?.storeDomain}`;
}

export const AMAZON_ENDPOINTS: AmazonEndpoints = {
  getSellerCentralUrl,
  callbackOrigins: [
    'https://amazon.com',
    'https://www.amazon.com',
    'https://sellercentral-europe.amazon.com',
    ...MARKETPLACES.map(({ storeDomain }) => `https://sellercentral.${storeDomain}`),
  ],
  tokenUrl: 'https://api.amazon.com/auth/o2/token',
  sellerApiUrls: {
    NA: 'https://sellingpartnerapi-na.amazon.com',
    EU: 'https://sellingpartnerapi-eu.amazon.com',
    FE: 'https://sellingpartnerapi-fe.amazon.com',
  },
  adsConsentUrls: {
    NA: 'https://www.amazon.com/ap/oa',
    EU: 'https://eu.account.amazon.com/ap/oa',
    FE: 'https://apac.account.amazon.com/ap/oa',
  },
  adsApiUrls: {
    NA: 'https://advertising-api.amazon.com',
    EU: 'https://advertising-api-eu.amazon.com',
    FE: 'https://advertising-api-fe.amazon.com',
  },
};
