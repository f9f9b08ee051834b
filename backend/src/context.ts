import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { AmazonSettings } from './amazon/settings';
import type { Keyring } from './crypto/keyring';
import type { PurchaseVerifier } from './purchaseVerifier';
import type { PushSender } from './pushSender';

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
  /** The least time between two Ads reports for the same recent days. */
  adsRefreshIntervalMs: number;
  isLeaderboardEnabled: boolean;
  /** Null in a build without a push adapter. */
  pushSender: PushSender | null;
  /** Null in a build without a store billing adapter, which then grants nothing. */
  purchaseVerifier: PurchaseVerifier | null;
};
