import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CURRENCIES, convertToMajor, convertToMinor } from './money';

const amountsMinor = fc.integer({ min: -999_999_999_999_999, max: 999_999_999_999_999 });

test.each([
  [19.99, 'USD', 1999],
  [4.35, 'EUR', 435],
  ['1.005', 'GBP', 101],
  ['-1.005', 'GBP', -101],
  ['-0.001', 'EUR', 0],
  [8.0, 'USD', 800],
  ['1.2E3', 'USD', 120_000],
  ['6520', 'JPY', 6520],
])('%j %s is %i minor units', (amount, currency, expected) => {
  expect(convertToMinor(amount, currency)).toBe(expected);
});

test.each(['', 'abc', '1,50', NaN, Infinity, '1e20'])(
  '%j is refused, not read as zero',
  (amount) => {
    expect(() => convertToMinor(amount, 'EUR')).toThrow();
  },
);

test('decimal text converts to exactly its digits', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 9_999_999_999_999 }), fc.nat(99), (whole, cents) => {
      expect(convertToMinor(`${whole}.${String(cents).padStart(2, '0')}`, 'EUR')).toBe(
        whole * 100 + cents,
      );
    }),
  );
});

test('an amount survives a round trip through a JSON number in every currency', () => {
  fc.assert(
    fc.property(amountsMinor, fc.constantFrom(...CURRENCIES), (amountMinor, currency) => {
      const json = JSON.stringify(convertToMajor(amountMinor, currency));
      expect(convertToMinor(JSON.parse(json), currency)).toBe(amountMinor);
    }),
  );
});
