import { SALE_SOUND, type PushMessage } from '../../../../core/contracts/alerts';
import type { HealthSnapshot } from '../../../../core/contracts/health';
import { findMarketplace, getMarketplace, type MarketplaceId } from '../../../../core/marketplaces';
import { convertToMajor, type Currency } from '../../../../core/money';
import type { Order } from '../../amazon/seller/orderSearch';
import { hashSecret } from '../../crypto/secrets';
import type { AlertRecipient, SpendCounter } from '../../db/alertRecipients';
import type { PendingPush } from '../../db/pushOutbox';
import { hasRatingDropped } from './alertRules';

export type Alert = Pick<PushMessage, 'kind' | 'title' | 'body' | 'marketplaceId'> & {
  /** Identifies the event among the account's alerts of this kind. */
  eventKey: string;
  orderedAtMs?: number;
};

const STATUS_NAMES = { normal: 'normal', at_risk: 'at risk', critical: 'critical' };

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

function getCountryName(marketplaceId: MarketplaceId): string | undefined {
  return countryNames.of(getMarketplace(marketplaceId).countryCode);
}

function formatMinorAmount(amountMinor: number, currency: Currency, localeTag: string): string {
  return convertToMajor(amountMinor, currency).toLocaleString(localeTag, {
    style: 'currency',
    currency,
  });
}

export function describeSale(order: Order, localeTag: string): Alert {
  const { orderId, createdAtMs, unitCount, amount } = order;
  const marketplaceId = findMarketplace(order.marketplaceId ?? '')?.id ?? null;
  const details = [
    marketplaceId && getCountryName(marketplaceId),
    unitCount > 0 && `${unitCount} ${unitCount === 1 ? 'unit' : 'units'}`,
    amount && formatMinorAmount(amount.amountMinor, amount.currency, localeTag),
  ];
  return {
    kind: 'sale',
    eventKey: orderId,
    title: 'New sale',
    body: details.filter(Boolean).join(' · '),
    marketplaceId,
    orderedAtMs: createdAtMs,
  };
}

export function describeSpend(
  spend: { marketplaceId: MarketplaceId; spendMinor: number; limitMinor: number },
  { day, sentCount, lastThresholdMinor }: SpendCounter,
  localeTag: string,
): Alert {
  const { marketplaceId, spendMinor, limitMinor } = spend;
  const { currency } = getMarketplace(marketplaceId);
  const spendText = formatMinorAmount(spendMinor, currency, localeTag);
  const limitText = formatMinorAmount(limitMinor, currency, localeTag);
  return {
    kind: 'spend',
    eventKey: `${marketplaceId}:${day}:${sentCount}`,
    title:
      lastThresholdMinor > limitMinor
        ? 'Ad spend reached twice your limit'
        : 'Ad spend reached your limit',
    body: `${getCountryName(marketplaceId)}: about ${spendText} today. Your limit is ${limitText}.`,
    marketplaceId,
  };
}

export function describeHealthChange(previous: HealthSnapshot, current: HealthSnapshot): Alert {
  const { marketplaceId, rating, status, takenAtMs } = current;
  const changes = [
    status !== previous.status && `the status is now ${STATUS_NAMES[status]}`,
    hasRatingDropped(previous, current) && `the rating fell from ${previous.rating} to ${rating}`,
  ];
  return {
    kind: 'health',
    eventKey: `${marketplaceId}:${takenAtMs}`,
    title:
      status === 'normal'
        ? 'Account health rating dropped'
        : `Account health is ${STATUS_NAMES[status]}`,
    body: `${getCountryName(marketplaceId)}: ${changes.filter(Boolean).join(', and ')}.`,
    marketplaceId,
  };
}

export function describeSellerRevocation(marketplaceId: MarketplaceId, revokedAtMs: number): Alert {
  return {
    kind: 'reconnect',
    eventKey: `seller:${revokedAtMs}`,
    title: 'Alerts have stopped',
    body: `Soldbell no longer has access to your seller account (${getCountryName(marketplaceId)}). Reconnect it to get alerts again.`,
    marketplaceId: null,
  };
}

export function describeAdsRevocation(revokedAtMs: number): Alert {
  return {
    kind: 'reconnect',
    eventKey: `ads:${revokedAtMs}`,
    title: 'Ad spend alerts have stopped',
    body: 'Soldbell no longer has access to your ads. Reconnect ads to get these alerts again.',
    marketplaceId: null,
  };
}

export function createPendingPush(
  sellerId: string,
  { userId, pushToken }: AlertRecipient,
  { eventKey, orderedAtMs, ...content }: Alert,
  tickMs: number,
): PendingPush {
  const message: PushMessage = {
    ...content,
    // Hashed, so that the push vendor sees no order id.
    id: hashSecret(`${userId}:${sellerId}:${content.kind}:${eventKey}`),
    sound: content.kind === 'sale' ? SALE_SOUND : 'default',
    sellerId,
    orderedAtMs: orderedAtMs ?? null,
  };
  return { userId, pushToken, message, tickMs };
}
