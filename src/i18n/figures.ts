import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import type { Figure } from '../../core/metrics';
import { convertToMajor, getFractionDigits, type Currency } from '../../core/money';

export const UNKNOWN_FIGURE = '—';

let localeTag: string | undefined;

/** Numbers and dates follow the phone's locale, whatever the language of the text. */
export function getLocaleTag(): string {
  localeTag ??= getLocales()[0].languageTag;
  return localeTag;
}

// Creating an Intl formatter is far slower than using one, above all in Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatFigure(figure: Figure, options: Intl.NumberFormatOptions): string {
  if (figure === null) return UNKNOWN_FIGURE;
  const cacheKey = JSON.stringify(options);
  const numberFormat =
    numberFormats.get(cacheKey) ?? new Intl.NumberFormat(getLocaleTag(), options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(figure);
}

const getDigitOptions = (digitCount: number) => ({
  minimumFractionDigits: digitCount,
  maximumFractionDigits: digitCount,
});

export function formatMinorAmount(amountMinor: Figure, currency: Currency): string {
  const amount = amountMinor === null ? null : convertToMajor(amountMinor, currency);
  return formatFigure(amount, {
    style: 'currency',
    currency,
    ...getDigitOptions(getFractionDigits(currency)),
  });
}

export function formatDecimal(figure: Figure, fractionDigits: number): string {
  return formatFigure(figure, getDigitOptions(fractionDigits));
}

export function formatCount(count: Figure): string {
  return formatDecimal(count, 0);
}

/** `ratio` is a fraction: 0.25 is 25%. */
export function formatRatio(ratio: Figure, fractionDigits = 1): string {
  return formatFigure(ratio, { style: 'percent', ...getDigitOptions(fractionDigits) });
}

export function formatOrderCount(orderCount: Figure): string {
  return t('dashboard.orderCount', {
    count: orderCount ?? 0,
    formattedCount: formatCount(orderCount),
  });
}
