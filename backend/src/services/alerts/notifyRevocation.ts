import { hasAnyAlert } from '../../../../core/alertSettings';
import { listSubscribers } from '../../db/alertRecipients';
import type { PollTask } from '../polling/pollTask';
import { describeSellerRevocation } from './alertMessages';
import { raiseAlerts } from './raiseAlerts';

/** Tells each phone once that its alerts have stopped. It registers again after reconnecting. */
export const notifyRevocation: PollTask = async (context, account, tickMs) => {
  const { sellerId, holders, revokedAtMs } = account;
  for (const { settings, recipient } of await listSubscribers(context.firestore, account)) {
    const holder = holders[recipient.userId];
    if (!holder || revokedAtMs === null || !hasAnyAlert(settings)) continue;
    const alert = describeSellerRevocation(holder.homeMarketplaceId, revokedAtMs);
    await raiseAlerts(context, { sellerId, recipient, tickMs }, (current) => ({
      // Without start times, the orders placed before the reconnection are not pushed in a burst.
      recipient: { ...current, saleEnabledAtMs: {}, notifiedSellerRevokedAtMs: revokedAtMs },
      alerts: current.notifiedSellerRevokedAtMs === revokedAtMs ? [] : [alert],
    }));
  }
  return null;
};
