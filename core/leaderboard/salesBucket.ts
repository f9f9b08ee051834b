import { convertToMajor, type Currency } from '../money';
import { ROUGH_RATES } from './roughRates';

const DECADE_COUNT = 9;

/** 0, 1, 2, 5, 10, 20, 50 and so on, up to 500 million US dollars. */
export const SALES_BUCKETS_USD = [
  0,
  ...Array.from({ length: DECADE_COUNT }, (_, exponent) =>
    [1, 2, 5].map((digit) => digit * 10 ** exponent),
  ).flat(),
];

export const RATES_DAY = ROUGH_RATES.asOfDay;

/** The highest bucket that the total of `amounts` reaches. The converted total is never exposed. */
export function selectSalesBucket(amounts: { currency: Currency; salesMinor: number }[]): number {
  const totalUsd = amounts.reduce(
    (sum, { currency, salesMinor }) =>
      sum + convertToMajor(salesMinor, currency) * ROUGH_RATES.usdPerUnit[currency],
    0,
  );
  return SALES_BUCKETS_USD.findLast((bucketUsd) => bucketUsd <= totalUsd) ?? 0;
}
