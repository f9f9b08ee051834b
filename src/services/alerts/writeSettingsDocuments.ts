import { FirebaseError } from 'firebase/app';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore/lite';
import { getAlertSettingsPath, type AlertSettingsDocument } from '../../../core/contracts/alerts';
import { OperationError } from '../../../core/errors';
import { SECOND_MS } from '../../../core/time';
import { getFirebaseClients } from '../api/firebaseClients';
import { ensureFirebaseSession } from '../session/firebaseSession';

export const SAVE_TIMEOUT_MS = 20 * SECOND_MS;

// The SDK logs being offline as an error, and every failure here is already shown to the seller.
setLogLevel('silent');

type AccountSettings = { sellerId: string; settingsDocument: AlertSettingsDocument };

/** Writes all of the documents or none. Fails with an `OperationError`. */
export async function writeSettingsDocuments(accounts: AccountSettings[]): Promise<void> {
  await ensureFirebaseSession();
  const { auth, firestore } = getFirebaseClients();
  const userId = auth.currentUser?.uid;
  if (!userId) throw new OperationError('unauthenticated', 'the Firebase session was discarded');

  const batch = writeBatch(firestore);
  for (const { sellerId, settingsDocument } of accounts)
    batch.set(doc(firestore, getAlertSettingsPath(userId, sellerId)), settingsDocument);
  try {
    // Firestore Lite applies no timeout.
    await new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error('commit timed out')), SAVE_TIMEOUT_MS);
      batch
        .commit()
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  } catch (cause) {
    // The rules refuse a user who no longer holds the account.
    const isRefused = cause instanceof FirebaseError && cause.code === 'permission-denied';
    throw new OperationError(
      isRefused ? 'auth_revoked' : 'network',
      'writing alertSettings failed',
      { cause },
    );
  }
}
