import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseTypedAmount, parseTypedNumber } from './typedNumber';

test.each(['50', '50.00', '50,00', ' 50, ', '50.0', '+50', '５０'])('%j is 50 euros', (text) => {
  expect(parseTypedAmount(text, 'EUR')).toEqual({ amountMinor: 5000 });
});

test.each([
  ['', 'empty'],
  ['1,234', 'ambiguous'],
  ['50.000', 'ambiguous'],
  ['0.555', 'tooManyDecimals'],
  ['1,234,56', 'notANumber'],
  ['1e3', 'notANumber'],
  ['.', 'notANumber'],
  ['5 0', 'notANumber'],
  ['0', 'notPositive'],
  ['-5', 'notPositive'],
  ['12345678901', 'tooLarge'],
])('%j is refused as %s', (text, error) => {
  expect(parseTypedAmount(text, 'EUR')).toEqual({ error });
});

test('a separator before three digits groups yen, which has no decimals', () => {
  expect(parseTypedAmount('5,000', 'JPY')).toEqual({ amountMinor: 5000 });
});

test('a typographic minus sign makes a negative number', () => {
  expect(parseTypedNumber('−12,5', 2).value.toString()).toBe('-12.5');
});

test('an amount written in any locale parses back to the same minor units', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999_999 }), locales, (amountMinor, locale) => {
      const text = (amountMinor / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseTypedAmount(text, 'EUR')).toEqual({ amountMinor });
    }),
  );
});
