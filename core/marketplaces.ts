import type { Currency } from './money';

export const REGIONS = ['NA', 'EU', 'FE'] as const;
export type Region = (typeof REGIONS)[number];

// Country, marketplace id, region, currency, the zone Amazon counts its days in, store domain.
const MARKETPLACE_TABLE = [
  ['US', 'ATVPDKIKX0DER', 'NA', 'USD', 'America/Los_Angeles', 'amazon.com'],
  ['CA', 'A2EUQ1WTGCTBG2', 'NA', 'CAD', 'America/Los_Angeles', 'amazon.ca'],
  ['MX', 'A1AM78C64UM0Y8', 'NA', 'MXN', 'America/Los_Angeles', 'amazon.com.mx'],
  ['BR', 'A2Q3Y263D00KWC', 'NA', 'BRL', 'America/Sao_Paulo', 'amazon.com.br'],
  ['GB', 'A1F83G8C2ARO7P', 'EU', 'GBP', 'Europe/London', 'amazon.co.uk'],
  ['DE', 'A1PA6795UKMFR9', 'EU', 'EUR', 'Europe/Paris', 'amazon.de'],
  ['FR', 'A13V1IB3VIYZZH', 'EU', 'EUR', 'Europe/Paris', 'amazon.fr'],
  ['IT', 'APJ6JRA9NG5V4', 'EU', 'EUR', 'Europe/Paris', 'amazon.it'],
  ['ES', 'A1RKKUPIHCS9HS', 'EU', 'EUR', 'Europe/Paris', 'amazon.es'],
  ['NL', 'A1805IZSGTT6HS', 'EU', 'EUR', 'Europe/Amsterdam', 'amazon.nl'],
  ['BE', 'AMEN7PMS3EDWL', 'EU', 'EUR', 'Europe/Brussels', 'amazon.com.be'],
  ['IE', 'A28R8C7NBKEWEA', 'EU', 'EUR', 'Europe/Dublin', 'amazon.ie'],
  ['SE', 'A2NODRKZP88ZB9', 'EU', 'SEK', 'Europe/Stockholm', 'amazon.se'],
  ['PL', 'A1C3SOZRARQ6R3', 'EU', 'PLN', 'Europe/Warsaw', 'amazon.pl'],
  ['TR', 'A33AVAJ2PDY3EV', 'EU', 'TRY', 'Europe/Istanbul', 'amazon.com.tr'],
  ['AE', 'A2VIGQ35RCS4UG', 'EU', 'AED', 'Asia/Dubai', 'amazon.ae'],
  ['SA', 'A17E79C6D8DWNP', 'EU', 'SAR', 'Asia/Riyadh', 'amazon.sa'],
  ['EG', 'ARBP9OOSHTCHU', 'EU', 'EGP', 'Africa/Cairo', 'amazon.eg'],
  ['ZA', 'AE08WJ6YKNBMC', 'EU', 'ZAR', 'Africa/Johannesburg', 'amazon.co.za'],
  ['IN', 'A21TJRUUN4KGV', 'EU', 'INR', 'Asia/Kolkata', 'amazon.in'],
  ['JP', 'A1VC38T7YXB528', 'FE', 'JPY', 'Asia/Tokyo', 'amazon.co.jp'],
  ['AU', 'A39IBJ37TRP1C6', 'FE', 'AUD', 'Australia/Sydney', 'amazon.com.au'],
  ['SG', 'A19VAU5U5O7RUS', 'FE', 'SGD', 'Asia/Singapore', 'amazon.sg'],
] as const;

export type CountryCode = (typeof MARKETPLACE_TABLE)[number][0];
export type MarketplaceId = (typeof MARKETPLACE_TABLE)[number][1];

export type Marketplace = {
  id: MarketplaceId;
  countryCode: CountryCode;
  region: Region;
  currency: Currency;
  timeZone: string;
  storeDomain: string;
};

export const MARKETPLACES: readonly Marketplace[] = MARKETPLACE_TABLE.map(
  ([countryCode, id, region, currency, timeZone, storeDomain]) => ({
    id,
    countryCode,
    region,
    currency,
    timeZone,
    storeDomain,
  }),
);

const MARKETPLACES_BY_ID = new Map<string, Marketplace>(
  MARKETPLACES.map((marketplace) => [marketplace.id, marketplace]),
);

/** Returns undefined for Amazon's non-retail ids, such as multi-channel fulfilment. */
export function findMarketplace(id: string): Marketplace | undefined {
  return MARKETPLACES_BY_ID.get(id);
}

export function getMarketplace(id: MarketplaceId): Marketplace {
  const marketplace = findMarketplace(id);
  if (!marketplace) throw new RangeError(`unknown marketplace id ${id}`);
  return marketplace;
}

export function findMarketplaceByCountry(countryCode: string): Marketplace | undefined {
  return MARKETPLACES.find((marketplace) => marketplace.countryCode === countryCode);
}
