import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import {
  getAlertSettingsPath,
  type AlertSettingsDocument,
  type ByMarketplace,
} from '../../../core/contracts/alerts';
import type { HealthSnapshot } from '../../../core/contracts/health';
import type { Day } from '../../../core/days';
import { getAccountReference, type AccountDocument } from './accounts';
import { addPendingPushes, deleteUserPushes, type PendingPush } from './pushOutbox';

export type SpendCounter = { day: Day; sentCount: number; lastThresholdMinor: number };

/** The server's record of one phone's alerts for one account. */
export type AlertRecipient = {
  userId: string;
  pushToken: string;
  localeTag: string;
  /** When the sale alert was turned on. Earlier orders are not pushed. */
  saleEnabledAtMs: ByMarketplace<number>;
  spendDueAtMs: number;
  spendCounters: ByMarketplace<SpendCounter>;
  lastSeenHealth: ByMarketplace<HealthSnapshot>;
  /** The `revokedAtMs` of the last grant of each kind whose revocation was pushed. */
  notifiedSellerRevokedAtMs: number | null;
  notifiedAdsRevokedAtMs: number | null;
};

export type Subscriber = { settings: AlertSettingsDocument; recipient: AlertRecipient };

function getRecipientReference(firestore: Firestore, sellerId: string, userId: string) {
  return getAccountReference(firestore, sellerId)
    .collection('alertRecipients')
    .doc(userId) as DocumentReference<AlertRecipient>;
}

function getSettingsReference(firestore: Firestore, sellerId: string, userId: string) {
  return firestore.doc(getAlertSettingsPath(userId, sellerId));
}

/** The holders that have registered for alerts, read in one round trip. */
export async function listSubscribers(
  firestore: Firestore,
  { sellerId, holderIds }: AccountDocument,
): Promise<Subscriber[]> {
  if (holderIds.length === 0) return [];
  const snapshots = await firestore.getAll(
    ...holderIds.map((userId) => getSettingsReference(firestore, sellerId, userId)),
    ...holderIds.map((userId) => getRecipientReference(firestore, sellerId, userId)),
  );
  return holderIds.flatMap((_, index) => {
    const settings = snapshots[index]?.data() as AlertSettingsDocument | undefined;
    const recipient = snapshots[holderIds.length + index]?.data() as AlertRecipient | undefined;
    return settings && recipient ? { settings, recipient } : [];
  });
}

/** Returns null, and writes nothing, unless `userId` holds the account and has settings for it. */
export function saveRecipient(
  firestore: Firestore,
  sellerId: string,
  userId: string,
  buildRecipient: (
    settings: AlertSettingsDocument,
    previous: AlertRecipient | undefined,
  ) => AlertRecipient,
): Promise<Subscriber | null> {
  const reference = getRecipientReference(firestore, sellerId, userId);
  return firestore.runTransaction(async (transaction) => {
    const references: DocumentReference[] = [
      getAccountReference(firestore, sellerId),
      getSettingsReference(firestore, sellerId, userId),
      reference,
    ];
    const [account, settings, previous] = (await transaction.getAll(...references)).map(
      (snapshot) => snapshot.data(),
    ) as [AccountDocument?, AlertSettingsDocument?, AlertRecipient?];

    if (!settings || !account?.holderIds.includes(userId)) return null;
    const recipient = buildRecipient(settings, previous);
    transaction.set(reference, recipient);
    return { settings, recipient };
  });
}

/**
 * Changes a recipient's state and adds the pushes that the change raises, in one transaction.
 * A deleted recipient stays deleted. Returns the added pushes.
 */
export function commitRecipientChange(
  firestore: Firestore,
  sellerId: string,
  userId: string,
  computeChange: (current: AlertRecipient) => { recipient: AlertRecipient; pushes: PendingPush[] },
): Promise<PendingPush[]> {
  const reference = getRecipientReference(firestore, sellerId, userId);
  return firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(reference)).data();
    if (!current) return [];
    const { recipient, pushes } = computeChange(current);
    transaction.set(reference, recipient);
    addPendingPushes(firestore, transaction, pushes);
    return pushes;
  });
}

/** Removes a former holder's settings, push token and unsent pushes for one account. */
export async function deleteAlertData(
  firestore: Firestore,
  sellerId: string,
  userId: string,
): Promise<void> {
  await firestore
    .batch()
    .delete(getSettingsReference(firestore, sellerId, userId))
    .delete(getRecipientReference(firestore, sellerId, userId))
    .commit();
  await deleteUserPushes(firestore, sellerId, userId);
}
