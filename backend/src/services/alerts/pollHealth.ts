import type { HealthSnapshot } from '../../../../core/contracts/health';
import { listSubscribers, type AlertRecipient } from '../../db/alertRecipients';
import { refreshHealth } from '../health/refreshHealth';
import type { PollTask } from '../polling/pollTask';
import { describeHealthChange } from './alertMessages';
import { hasHealthWorsened } from './alertRules';
import { raiseAlerts, type Evaluation } from './raiseAlerts';

function evaluateHealth(recipient: AlertRecipient, snapshots: HealthSnapshot[]): Evaluation {
  const lastSeenHealth = { ...recipient.lastSeenHealth };
  const alerts = [];
  for (const snapshot of snapshots) {
    const previous = lastSeenHealth[snapshot.marketplaceId];
    if (previous && snapshot.takenAtMs <= previous.takenAtMs) continue;
    const hasWorsened = previous && hasHealthWorsened(previous, snapshot);
    if (hasWorsened) alerts.push(describeHealthChange(previous, snapshot));
    // A rating that went missing is no recovery, and must not hide a drop at the next snapshot.
    else if (previous && previous.rating !== null && snapshot.rating === null) continue;
    const rating = snapshot.rating ?? previous?.rating ?? null;
    lastSeenHealth[snapshot.marketplaceId] = { ...snapshot, rating };
  }
  return { recipient: { ...recipient, lastSeenHealth }, alerts };
}

export const pollHealth: PollTask = async (context, account, tickMs) => {
  const subscribers = (await listSubscribers(context.firestore, account)).filter(
    ({ settings }) => settings.healthMarketplaceIds.length > 0,
  );
  if (subscribers.length === 0) return null;

  const { snapshots, nextDueAtMs } = await refreshHealth(context, account);
  for (const { settings, recipient } of subscribers) {
    const watchedSnapshots = snapshots.filter(({ marketplaceId }) =>
      settings.healthMarketplaceIds.includes(marketplaceId),
    );
    await raiseAlerts(context, { sellerId: account.sellerId, recipient, tickMs }, (current) =>
      evaluateHealth(current, watchedSnapshots),
    );
  }
  return nextDueAtMs;
};
