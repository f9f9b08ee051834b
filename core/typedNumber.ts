import Big from 'big.js';
import { convertToMinor, getFractionDigits, type Currency } from './money';

type TypedNumberError = 'empty' | 'notANumber' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';

const MAX_INPUT_LENGTH = 32;
const MAX_INTEGER_DIGITS = 10;

// An optional sign, whole digits with one kind of group separator, then optional decimals.
const NUMBER_PATTERN = /^([+-]?)([1-9]\d{0,2}([.,' ])(?:\d{2,3}\3)*\d{3}|\d*)(?:([.,])(\d*))?$/;
// "1,234" is 1234 in English and 1.234 in German.
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses a number as people type it: with a decimal point or comma, and with or without groups. */
export function parseTypedNumber(
  text: string,
  maxFractionDigits: number,
): { value: Big } | { error: TypedNumberError } {
  if (text.length > MAX_INPUT_LENGTH) return { error: 'tooLarge' };
  const normalized = text
    .normalize('NFKC')
    .trim()
    .replace(/^[−–]/, '-')
    .replace(/^([+-]) +/, '$1')
    .replaceAll('’', "'");
  if (normalized === '') return { error: 'empty' };
  if (maxFractionDigits > 0 && AMBIGUOUS_PATTERN.test(normalized)) return { error: 'ambiguous' };

  const [, sign, integerText = '', groupSeparator, decimalSeparator, fractionText = ''] =
    NUMBER_PATTERN.exec(normalized) ?? [];
  if (integerText + fractionText === '' || (groupSeparator && groupSeparator === decimalSeparator))
    return { error: 'notANumber' };

  const integerDigits = integerText.replace(/\D/g, '');
  if (integerDigits.length > MAX_INTEGER_DIGITS) return { error: 'tooLarge' };
  if (fractionText.replace(/0+$/, '').length > maxFractionDigits)
    return { error: 'tooManyDecimals' };
  return { value: new Big(`${sign === '-' ? '-' : ''}0${integerDigits}.${fractionText}0`) };
}

export type TypedAmountError = TypedNumberError | 'notPositive';

/** Parses a positive amount of money, such as a spend limit or a bid. */
export function parseTypedAmount(
  text: string,
  currency: Currency,
): { amountMinor: number } | { error: TypedAmountError } {
  const result = parseTypedNumber(text, getFractionDigits(currency));
  if ('error' in result) return result;
  return result.value.gt(0)
    ? { amountMinor: convertToMinor(result.value, currency) }
    : { error: 'notPositive' };
}
