import { initializeApp } from 'firebase/app';
import { inMemoryPersistence, initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';
import type { FirebaseSettings } from '../../config/firebaseSettings';
import { getDeviceServices } from '../deviceServices';

export type FirebaseClients = {
  auth: Auth;
  functions: Functions;
  firestore: Firestore;
  functionsUrl: string;
};

export function createFirebaseClients({
  apiKey,
  projectId,
  functionsUrl,
}: FirebaseSettings): FirebaseClients {
  const app = initializeApp({ apiKey, projectId });
  // The sealed token is the only stored credential, so Firebase's own tokens stay in memory.
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  return { auth, functions: getFunctions(app), firestore: getFirestore(app), functionsUrl };
}

let connectedClients: FirebaseClients | undefined;

export function getFirebaseClients(): FirebaseClients {
  connectedClients ??= getDeviceServices().connectFirebase();
  return connectedClients;
}
