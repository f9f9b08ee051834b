import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { PORTS, PROJECT_ID } from '../addresses';
import { METADATA_OPT_OUT } from '../stack/loopback';

/** Points the Admin SDK at the emulators and keeps it away from the cloud metadata server. */
export function initializeEmulatorApp(): void {
  // The Functions emulator sets K_SERVICE, which makes google-auth-library assume Google Cloud.
  delete process.env.K_SERVICE;
  Object.assign(process.env, METADATA_OPT_OUT, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${PORTS.auth}`,
  });
  if (getApps().length > 0) return;
  initializeApp({
    projectId: PROJECT_ID,
    serviceAccountId: `dev@${PROJECT_ID}.iam.gserviceaccount.com`,
  });
}

export function getProjectFirestore(projectId: string): Firestore {
  const app =
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return getFirestore(app);
}
