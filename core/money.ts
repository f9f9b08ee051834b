import Big from 'big.js';

export const CURRENCIES = [
  'AED',
  'AUD',
  'BRL',
  'CAD',
  'EGP',
  'EUR',
  'GBP',
  'INR',
  'JPY',
  'MXN',
  'PLN',
  'SAR',
  'SEK',
  'SGD',
  'TRY',
  'USD',
  'ZAR',
] as const;

export type Currency = (typeof CURRENCIES)[number];

export function getFractionDigits(currency: Currency): number {
  return currency === 'JPY' ? 0 : 2;
}

/** Converts a decimal amount to minor units exactly, rounding half away from zero. */
export function convertToMinor(amount: string | number | Big, currency: Currency): number {
  const amountMinor = new Big(amount)
    .times(10 ** getFractionDigits(currency))
    .round(0, Big.roundHalfUp)
    .toNumber();
  if (!Number.isSafeInteger(amountMinor)) {
    throw new RangeError(`amount in ${currency} exceeds the safe integer range`);
  }
  // Big keeps the sign of a negative amount that rounds to zero.
  return amountMinor === 0 ? 0 : amountMinor;
}

/** For display and for JSON sent to Amazon. Arithmetic stays in minor units. */
export function convertToMajor(amountMinor: number, currency: Currency): number {
  if (!Number.isSafeInteger(amountMinor)) {
    throw new RangeError('amountMinor must be a safe integer');
  }
  return amountMinor / 10 ** getFractionDigits(currency);
}
