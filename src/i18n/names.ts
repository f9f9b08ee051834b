import { t } from 'i18next';
import type { Channel } from '../../core/channels';
import { getErrorCode, type ErrorCode } from '../../core/errors';
import type { CountryCode } from '../../core/marketplaces';

export function getCountryName(countryCode: CountryCode): string {
  return t(`countries.${countryCode}`);
}

export function getChannelName({ marketplace, storeName, sharesMarketplace }: Channel): string {
  const country = getCountryName(marketplace.countryCode);
  return sharesMarketplace ? t('common.channelWithStore', { country, storeName }) : country;
}

/** Hermes has no Intl.ListFormat. */
export function joinNames(names: string[]): string {
  if (names.length < 2) return names.join('');
  return t('common.listPair', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
}

export function joinChannelNames(items: { channel: Channel }[]): string {
  return joinNames(items.map(({ channel }) => getChannelName(channel)));
}

/** What the seller reads for any error. */
export function describeError(error: unknown): string {
  return t(`errors.${getErrorCode(error)}`);
}

/** For a failed sync, which runs again by itself once the phone is online. */
export function describeSyncError(errorCode: ErrorCode): string {
  return errorCode === 'network' ? t('dashboard.offline') : t(`errors.${errorCode}`);
}
