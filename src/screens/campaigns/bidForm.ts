import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import {
  MAX_DECREASE_PERCENT,
  MAX_INCREASE_PERCENT,
  getCommonBidLimits,
  parseAmountInput,
  parsePercentInput,
  type BidDirection,
  type BidInputError,
  type ParsedBidInput,
} from '../../../core/bidInput';
import type { BidAction, CampaignItem } from '../../../core/campaignPlan';
import { groupByCurrency } from '../../../core/channels';
import type { BidRange } from '../../../core/contracts/campaigns';
import type { Currency } from '../../../core/money';
import { formatRangeBounds } from './campaignText';

/** One text field per action type. */
type BidFormValues = Record<BidAction['type'], string> & { direction: BidDirection };

export type BidField =
  { type: 'scaleBid' } | { type: 'setBid'; currency: Currency; limits: BidRange | null };

export function useBidForm() {
  return useForm<BidFormValues>({
    defaultValues: { setBid: '', scaleBid: '', direction: 'increase' },
  });
}

export type BidForm = ReturnType<typeof useBidForm>;

/** Null for "Set bid" on a selection in mixed currencies, which no single amount fits. */
export function getBidField(type: BidAction['type'], items: CampaignItem[]): BidField | null {
  if (type === 'scaleBid') return { type };
  const [group, ...otherGroups] = groupByCurrency(items);
  if (!group || otherGroups.length > 0) return null;
  const limits = getCommonBidLimits(items.map(({ campaign }) => campaign));
  return { type, currency: group.currency, limits };
}

export function parseBidField(field: BidField, values: BidFormValues): ParsedBidInput {
  return field.type === 'scaleBid'
    ? parsePercentInput(values.scaleBid, values.direction)
    : parseAmountInput(values.setBid, field.currency, field.limits);
}

export function formatFieldLimits(field: BidField) {
  return field.type === 'setBid' && field.limits
    ? formatRangeBounds(field.limits, field.currency)
    : null;
}

export function describeBidInputError(error: BidInputError, field: BidField): string {
  if (error !== 'zeroPercent' && error !== 'percentOutOfRange' && error !== 'bidOutOfRange')
    return t(`common.numberErrors.${error}`);
  return t(`campaigns.form.errors.${error}`, {
    maxDecrease: MAX_DECREASE_PERCENT,
    maxIncrease: MAX_INCREASE_PERCENT,
    ...formatFieldLimits(field),
  });
}
