import type { Currency } from '../money';

/**
 * Approximate US dollars per unit of each currency. They are only precise enough to choose a
 * leaderboard bucket, so ESLint forbids importing them outside this directory.
 */
export const ROUGH_RATES: { asOfDay: string; usdPerUnit: Record<Currency, number> } = {
  asOfDay: '2025-06-30',
  usdPerUnit: {
    AED: 0.27,
    AUD: 0.65,
    BRL: 0.18,
    CAD: 0.73,
    EGP: 0.02,
    EUR: 1.15,
    GBP: 1.35,
    INR: 0.012,
    JPY: 0.007,
    MXN: 0.053,
    PLN: 0.27,
    SAR: 0.27,
    SEK: 0.1,
    SGD: 0.78,
    TRY: 0.025,
    USD: 1,
    ZAR: 0.056,
  },
};
