import type { SpendEstimate } from '../../../../core/contracts/ads';
import { getErrorCode } from '../../../../core/errors';
import type { MarketplaceId } from '../../../../core/marketplaces';
import { MINUTE_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import { readAdsGrant } from '../../db/adsGrants';
import { listSubscribers, type AlertRecipient, type Subscriber } from '../../db/alertRecipients';
import { logFailure } from '../../logFailure';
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
): Promise<SpendReading[] | 'revoked'> {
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
  const errors = results
    .filter((result) => result.status === 'rejected')
    .map(({ reason }) => reason);
  for (const error of errors) logFailure('fetchTodaySpend', error);
  return errors.some((error) => getErrorCode(error) === 'ads_revoked') ? 'revoked' : readings;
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

function evaluateAdsRevocation(recipient: AlertRecipient, revokedAtMs: number): Evaluation {
  return {
    recipient: { ...recipient, notifiedAdsRevokedAtMs: revokedAtMs },
    alerts:
      recipient.notifiedAdsRevokedAtMs === revokedAtMs ? [] : [describeAdsRevocation(revokedAtMs)],
  };
}

/** A phone is told of spend only through its own advertising consent. */
export const pollSpend: PollTask = async (context, account, tickMs) => {
  const { sellerId } = account;
  const subscribers = (await listSubscribers(context.firestore, account)).filter(
    ({ settings }) => Object.keys(settings.spendLimitsMinor).length > 0,
  );
  if (subscribers.length === 0) return null;

  const accesses = await listAdsAccesses(context, account);
  const estimatesByProfileId = new Map<string, SpendEstimate>();
  for (const subscriber of subscribers) {
    const { recipient } = subscriber;
    const target = { sellerId, recipient, tickMs };
    const access = accesses.find(({ userId }) => userId === recipient.userId);
    const readings =
      access && (await fetchReadings(context, subscriber, access, estimatesByProfileId));
    if (Array.isArray(readings)) {
      await raiseAlerts(context, target, (current) => evaluateSpend(current, readings));
      continue;
    }
    const revokedAtMs = (await readAdsGrant(context.firestore, sellerId, recipient.userId))
      ?.revokedAtMs;
    if (revokedAtMs)
      await raiseAlerts(context, target, (current) => evaluateAdsRevocation(current, revokedAtMs));
  }
  return tickMs + SPEND_INTERVAL_MS;
};
