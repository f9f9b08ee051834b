import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { AmazonSettings } from './amazon/settings';
import type { Keyring } from './crypto/keyring';

/** What one invocation depends on. The entry point creates it. */
export type BackendContext = {
  firestore: Firestore;
  auth: Auth;
  getNowMs: () => number;
  amazon: AmazonSettings;
  keyring: Keyring;
  /** Public URL of the `oauth` function, as registered with Amazon. */
  oauthUrl: string;
  /** The exact URLs to which a sign-in may return the browser. */
  allowedReturnUrls: string[];
};
