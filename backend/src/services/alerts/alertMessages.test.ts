import { expect, test } from 'vitest';
import { MARKETPLACES } from '../../../../core/marketplaces';
import { CURRENCIES, convertToMinor } from '../../../../core/money';
import { describeSale } from './alertMessages';

const LOCALE_TAGS = MARKETPLACES.flatMap(({ countryCode }) => [
  `en-${countryCode}`,
  new Intl.Locale(`und-${countryCode}`).maximize().baseName,
]).concat('fr-CA', 'es-US', 'zh-SG');

function getSaleBody(currency, localeTag, fields = {}) {
  const amount = { amountMinor: convertToMinor(20, currency), currency };
  return describeSale({ marketplaceId: null, unitCount: 2, amount, ...fields }, localeTag).body;
}

test('no two currencies read alike in the locale of any marketplace', () => {
  const ambiguousTags = LOCALE_TAGS.filter((localeTag) => {
    const bodies = CURRENCIES.map((currency) => getSaleBody(currency, localeTag));
    return new Set(bodies).size < bodies.length;
  });

  expect(ambiguousTags).toEqual([]);
});

test('a sale names only its marketplace, units and amount', () => {
  const fields = { marketplaceId: 'A2EUQ1WTGCTBG2', orderId: '111-0000001-0000001' };

  expect(getSaleBody('CAD', 'en-US', fields)).toBe('Canada · 2 units · CA$20.00');
});
