import type { BidAction } from './campaignPlan';
import type { BidRange, Campaign } from './contracts/campaigns';
import type { Currency } from './money';
import { parseTypedAmount, parseTypedNumber, type TypedAmountError } from './typedNumber';

export const MAX_DECREASE_PERCENT = 90;
export const MAX_INCREASE_PERCENT = 300;
const PERCENT_FRACTION_DIGITS = 2;

export type BidDirection = 'increase' | 'decrease';
export type BidInputError =
  TypedAmountError | 'zeroPercent' | 'percentOutOfRange' | 'bidOutOfRange';
export type ParsedBidInput = { action: BidAction } | { error: BidInputError };

const SIGN_PATTERN = /^\s*[-+−–＋－]\s*/;

/** A typed sign overrides the chosen direction, so "-10" never raises a bid. */
export function resolveDirection(text: string, chosenDirection: BidDirection): BidDirection {
  if (!SIGN_PATTERN.test(text)) return chosenDirection;
  return /[+＋]/.test(text) ? 'increase' : 'decrease';
}

export function removeTypedSign(text: string): string {
  return text.replace(SIGN_PATTERN, '');
}

export function parsePercentInput(text: string, chosenDirection: BidDirection): ParsedBidInput {
  const result = parseTypedNumber(text.replace(/%\s*$/, ''), PERCENT_FRACTION_DIGITS);
  if ('error' in result) return result;
  const magnitude = result.value.abs().toNumber();
  const isDecrease = result.value.lt(0) || resolveDirection(text, chosenDirection) === 'decrease';
  if (magnitude === 0) return { error: 'zeroPercent' };
  if (magnitude > (isDecrease ? MAX_DECREASE_PERCENT : MAX_INCREASE_PERCENT))
    return { error: 'percentOutOfRange' };
  return { action: { type: 'scaleBid', percent: isDecrease ? -magnitude : magnitude } };
}

/** The bids that Amazon allows in every pay-per-click campaign of one currency. */
export function getCommonBidLimits(campaigns: Campaign[]): BidRange | null {
  const limits = campaigns.flatMap(({ isPerClick, bidLimits }) =>
    isPerClick && bidLimits ? bidLimits : [],
  );
  if (limits.length === 0) return null;
  return limits.reduce((first, second) => ({
    minMinor: Math.max(first.minMinor, second.minMinor),
    maxMinor: Math.min(first.maxMinor, second.maxMinor),
  }));
}

export function parseAmountInput(
  text: string,
  currency: Currency,
  limits: BidRange | null,
): ParsedBidInput {
  const result = parseTypedAmount(text, currency);
  if ('error' in result) return result;
  const { amountMinor } = result;
  if (limits && (amountMinor < limits.minMinor || amountMinor > limits.maxMinor))
    return { error: 'bidOutOfRange' };
  return { action: { type: 'setBid', amountMinor } };
}
