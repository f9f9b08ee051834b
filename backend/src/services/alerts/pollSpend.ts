import type { SpendEstimate } from '../../../../core/contracts/ads';
import type { MarketplaceId } from '../../../../core/marketplaces';
import { MINUTE_MS } from '../../../../core/time';
import { requestAccessToken } from '../../amazon/tokens';
import type { BackendContext } from '../../context';
import type { AccountDocument } from '../../db/accounts';
import { readAdsGrant } from '../../db/adsGrants';
import { listSubscribers, type AlertRecipient, type Subscriber } from '../../db/alertRecipients';
import { logFailure } from '../../logFailure';
import { openSellerConnection } from '../accounts/sellerConnection';
import { listAdsAccesses, type AdsAccess } from '../ads/adsAccess';
import { fetchTodaySpend } from '../ads/todaySpend';
import type { PollTask } from '../polling/pollTask';
import { describeAdsRevocation, describeSpend } from './alertMessages';
import { advanceSpendCounter } from './alertRules';
import { raiseAlerts, type Evaluation } from './raiseAlerts';

const SPEND_INTERVAL_MS = 15 * MINUTE_MS;

type SpendReading = SpendEstimate & { marketplaceId: MarketplaceId; limitMinor: number };

/** `estimatesByProfileId` is shared by the account's phones, so each profile is fetched once. */
async function fetchReadings(
  context: BackendContext,
  { settings }: Subscriber,
  access: AdsAccess,
  estimatesByProfileId: Map<string, SpendEstimate>,
): Promise<SpendReading[]> {
  const readings: SpendReading[] = [];
  const results = await Promise.allSettled(
    access.profiles.map(async (profile) => {
      const { profileId, marketplaceId } = profile;
      const limitMinor = settings.spendLimitsMinor[marketplaceId];
      if (limitMinor === undefined) return;
      const estimate =
        estimatesByProfileId.get(profileId) ?? (await fetchTodaySpend(context, access, profile));
      estimatesByProfileId.set(profileId, estimate);
      readings.push({ ...estimate, marketplaceId, limitMinor });
    }),
  );
  for (const result of results) {
    if (result.status === 'rejected') logFailure('fetchTodaySpend', result.reason);
  }
  return readings;
}

function evaluateSpend(recipient: AlertRecipient, readings: SpendReading[]): Evaluation {
  const spendCounters = { ...recipient.spendCounters };
  const alerts = [];
  for (const reading of readings) {
    const counter = advanceSpendCounter(
      spendCounters[reading.marketplaceId],
      reading,
      reading.limitMinor,
    );
    if (!counter) continue;
    spendCounters[reading.marketplaceId] = counter;
    alerts.push(describeSpend(reading, counter, recipient.localeTag));
  }
  return { recipient: { ...recipient, spendCounters }, alerts };
}

function evaluateAdsRevocation(recipient: AlertRecipient, revokedAtMs: number | null): Evaluation {
  if (revokedAtMs === null || revokedAtMs === recipient.notifiedAdsRevokedAtMs)
    return { recipient, alerts: [] };
  return {
    recipient: { ...recipient, notifiedAdsRevokedAtMs: revokedAtMs },
    alerts: [describeAdsRevocation(revokedAtMs)],
  };
}

async function checkSpend(
  context: BackendContext,
  account: AccountDocument,
  subscribers: Subscriber[],
  tickMs: number,
): Promise<void> {
  const { sellerId } = account;
  // Spend needs no Selling Partner call, so nothing else would notice a revoked seller grant.
  await requestAccessToken(context, openSellerConnection(context, account).grant);
  const accesses = await listAdsAccesses(context, account);
  const estimatesByProfileId = new Map<string, SpendEstimate>();

  for (const subscriber of subscribers) {
    const { recipient } = subscriber;
    // A phone is told of spend only through its own advertising consent.
    const access = accesses.find(({ userId }) => userId === recipient.userId);
    const readings = access
      ? await fetchReadings(context, subscriber, access, estimatesByProfileId)
      : [];
    const adsGrant =
      readings.length === 0 && (await readAdsGrant(context.firestore, sellerId, recipient.userId));
    await raiseAlerts(context, { sellerId, recipient, tickMs }, (current) => {
      const checked = { ...current, spendDueAtMs: tickMs + SPEND_INTERVAL_MS };
      return adsGrant
        ? evaluateAdsRevocation(checked, adsGrant.revokedAtMs)
        : evaluateSpend(checked, readings);
    });
  }
}

export const pollSpend: PollTask = async (context, account, tickMs) => {
  const subscribers = (await listSubscribers(context.firestore, account)).filter(
    ({ settings }) => Object.keys(settings.spendLimitsMinor).length > 0,
  );
  if (subscribers.length === 0) return null;

  const dueAtMs = Math.min(...subscribers.map(({ recipient }) => recipient.spendDueAtMs));
  if (dueAtMs > context.getNowMs()) return dueAtMs;
  await checkSpend(context, account, subscribers, tickMs);
  return tickMs + SPEND_INTERVAL_MS;
};
