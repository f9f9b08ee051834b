import { hasAnyAlert } from '../../../../core/alertSettings';
import type { AlertSettingsDocument } from '../../../../core/contracts/alerts';
import type { HealthSnapshot } from '../../../../core/contracts/health';
import type { RequestOf } from '../../../../core/contracts/operations';
import { OperationError } from '../../../../core/errors';
import { HOUR_MS, SECOND_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import { saveRecipient, type AlertRecipient } from '../../db/alertRecipients';
import { readHealthSnapshots } from '../../db/health';
import { requestPoll } from '../../db/pollSchedule';
import type { UserCaller } from '../accounts/accountAccess';

/** Bounds the effect of a phone whose clock is wrong. */
const MAX_BACKDATING_MS = HOUR_MS;

type Registration = Pick<AlertRecipient, 'userId' | 'pushToken' | 'localeTag'> & {
  enabledAtMs: number;
  storedHealth: HealthSnapshot[];
};

/** An alert that was already on keeps its state. One that was just turned on starts from now. */
function buildRecipient(
  { enabledAtMs, storedHealth, ...address }: Registration,
  { saleMarketplaceIds, healthMarketplaceIds }: AlertSettingsDocument,
  previous: AlertRecipient | undefined,
): AlertRecipient {
  const healthBaselines = [
    ...storedHealth,
    ...Object.values(previous?.lastSeenHealth ?? {}),
  ].filter(({ marketplaceId }) => healthMarketplaceIds.includes(marketplaceId));
  return {
    spendCounters: {},
    notifiedSellerRevokedAtMs: null,
    notifiedAdsRevokedAtMs: null,
    ...previous,
    ...address,
    // A changed limit is checked at the next tick.
    spendDueAtMs: 0,
    saleEnabledAtMs: Object.fromEntries(
      saleMarketplaceIds.map((id) => [id, previous?.saleEnabledAtMs[id] ?? enabledAtMs]),
    ),
    lastSeenHealth: Object.fromEntries(
      healthBaselines.map((snapshot) => [snapshot.marketplaceId, snapshot]),
    ),
  };
}

export async function registerForAlerts(
  { firestore, getNowMs, pushSender }: BackendContext,
  { userId, accounts }: UserCaller,
  { pushToken, localeTag, changedAtMs }: RequestOf<'registerForAlerts'>,
) {
  if (!pushSender) throw new OperationError('feature_unavailable', 'this build has no pushSender');
  const nowMs = getNowMs();
  const clampedMs = Math.min(nowMs, Math.max(changedAtMs, nowMs - MAX_BACKDATING_MS));
  // Amazon's order times have no milliseconds.
  const enabledAtMs = clampedMs - (clampedMs % SECOND_MS);

  await Promise.all(
    accounts.map(async ({ sellerId }) => {
      const storedHealth = await readHealthSnapshots(firestore, sellerId);
      const registration = { userId, pushToken, localeTag, enabledAtMs, storedHealth };
      const subscriber = await saveRecipient(firestore, sellerId, userId, (settings, previous) =>
        buildRecipient(registration, settings, previous),
      );
      if (subscriber && hasAnyAlert(subscriber.settings))
        await requestPoll(firestore, sellerId, nowMs);
    }),
  );
  return {};
}
