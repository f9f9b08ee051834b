import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCampaignItem } from '../test/support/campaignItems';
import { getCommonBidLimits, parseAmountInput, parsePercentInput } from './bidInput';

const LIMITS = { minMinor: 2, maxMinor: 100_000 };

test.each([
  ['10', 'increase', 10],
  ['10', 'decrease', -10],
  ['-10', 'increase', -10],
  ['-10', 'decrease', -10],
  ['−10', 'increase', -10],
  ['+10', 'decrease', 10],
  ['7,5', 'increase', 7.5],
  [' 10 % ', 'increase', 10],
  ['300', 'increase', 300],
  ['90', 'decrease', -90],
] as const)('percentage "%s" with direction %s is %d', (text, direction, percent) => {
  expect(parsePercentInput(text, direction)).toEqual({ action: { type: 'scaleBid', percent } });
});

test.each([
  ['300.01', 'increase', 'percentOutOfRange'],
  ['91', 'decrease', 'percentOutOfRange'],
  ['-91', 'increase', 'percentOutOfRange'],
  ['0', 'increase', 'zeroPercent'],
  ['', 'increase', 'empty'],
  ['1e2', 'increase', 'notANumber'],
  ['--10', 'increase', 'notANumber'],
] as const)('percentage "%s" with direction %s is refused as %s', (text, direction, error) => {
  expect(parsePercentInput(text, direction)).toEqual({ error });
});

test('no text gives a percentage outside -90 to 300', () => {
  const texts = fc.stringMatching(/^[-+−]?\d{0,4}[.,]?\d{0,3}%?$/);
  fc.assert(
    fc.property(texts, fc.constantFrom('increase', 'decrease'), (text, direction) => {
      const result = parsePercentInput(text, direction);
      fc.pre('action' in result);
      expect(result.action).toEqual({
        type: 'scaleBid',
        percent: expect.toSatisfy((percent: number) => percent >= -90 && percent <= 300),
      });
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['0,55', 'EUR', { action: { type: 'setBid', amountMinor: 55 } }],
  ['0.02', 'EUR', { action: { type: 'setBid', amountMinor: 2 } }],
  ['1000', 'EUR', { action: { type: 'setBid', amountMinor: 100_000 } }],
  ['55', 'JPY', { action: { type: 'setBid', amountMinor: 55 } }],
  ['0.01', 'EUR', { error: 'bidOutOfRange' }],
  ['1000.01', 'EUR', { error: 'bidOutOfRange' }],
  ['55.5', 'JPY', { error: 'tooManyDecimals' }],
  ['-1', 'EUR', { error: 'notPositive' }],
] as const)('amount "%s" in %s parses to %j', (text, currency, expected) => {
  expect(parseAmountInput(text, currency, LIMITS)).toEqual(expected);
});

test('the common limits are the intersection over pay-per-click campaigns', () => {
  const campaigns = [
    { bidLimits: { minMinor: 2, maxMinor: 3900 } },
    { bidLimits: { minMinor: 10, maxMinor: 100_000 } },
    { bidLimits: { minMinor: 100, maxMinor: 200 }, isPerClick: false },
  ].map((fields) => createCampaignItem(fields).campaign);

  expect(getCommonBidLimits(campaigns)).toEqual({ minMinor: 10, maxMinor: 3900 });
});
