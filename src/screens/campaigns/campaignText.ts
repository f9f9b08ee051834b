import { t } from 'i18next';
import type { CampaignAction, CampaignOutcome, Exclusion } from '../../../core/campaignPlan';
import type { BidRange, CampaignResult } from '../../../core/contracts/campaigns';
import type { Currency } from '../../../core/money';
import { formatMinorAmount, formatCount, formatRatio } from '../../i18n/figures';

export function getCountOptions(count: number) {
  return { count, formattedCount: formatCount(count) };
}

export function formatCampaignCount(count: number): string {
  return t('campaigns.campaignCount', getCountOptions(count));
}

export function formatRangeBounds({ minMinor, maxMinor }: BidRange, currency: Currency) {
  return { min: formatMinorAmount(minMinor, currency), max: formatMinorAmount(maxMinor, currency) };
}

export function formatBidRange(range: BidRange, currency: Currency): string {
  const bounds = formatRangeBounds(range, currency);
  return range.minMinor === range.maxMinor ? bounds.min : t('campaigns.range', bounds);
}

/** The translation key's last segment for `action`, and its formatted amount or percentage. */
export function describeAction(action: CampaignAction, currency: Currency) {
  if (action.type === 'setState') return { name: action.state, value: '' };
  if (action.type === 'setBid')
    return { name: action.type, value: formatMinorAmount(action.amountMinor, currency) };
  const fractionDigits = String(action.percent).split('.')[1]?.length ?? 0;
  return {
    name: action.percent < 0 ? ('decrease' as const) : ('increase' as const),
    value: formatRatio(Math.abs(action.percent) / 100, fractionDigits),
  };
}

export function describeExclusion({ item, cause }: Exclusion): string {
  if (!('bidMinor' in cause)) return t(`campaigns.review.exclusions.${cause.reason}`);
  const { currency } = item.channel.marketplace;
  return t(`campaigns.review.exclusions.${cause.reason}`, {
    bid: formatMinorAmount(cause.bidMinor, currency),
    limit: formatMinorAmount(cause.limitMinor, currency),
  });
}

function describeFailure({ reason }: CampaignResult, amazonMessage: string | null): string {
  if (amazonMessage) return t('campaigns.outcome.refusedWithMessage', { message: amazonMessage });
  switch (reason) {
    case 'changed_elsewhere':
    case 'view_only':
    case 'refused':
    case 'not_applied':
    case 'unconfirmed':
      return t(`campaigns.outcome.reasons.${reason}`);
    default:
      return t(`errors.${reason ?? 'internal'}`);
  }
}

export function describeOutcome(
  { action, result, bidChanges }: CampaignOutcome,
  currency: Currency,
  isPrivacyMode: boolean,
): string {
  if (result.ok) {
    const { name, value } = describeAction(action, currency);
    return t(`campaigns.outcome.successes.${name}`, { value });
  }
  // Amazon's own message can quote a campaign name or a keyword.
  const reason = describeFailure(result, isPrivacyMode ? null : result.amazonMessage);
  if (!result.bids?.appliedCount) return reason;
  return t('campaigns.outcome.partial', {
    appliedCount: formatCount(result.bids.appliedCount),
    totalCount: formatCount(bidChanges.length),
    reason,
  });
}
