import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineBoolean, defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { SIGN_IN_RETURN_URL } from '../../core/appLinks';
import { MINUTE_MS } from '../../core/time';
import { AMAZON_ENDPOINTS } from './amazon/endpoints';
import { createFunctions } from './createFunctions';
import { parseKeyring } from './crypto/keyring';

const oauthUrl = defineString('OAUTH_URL');
const sellerApplicationId = defineString('SELLER_APPLICATION_ID');
const isSellerApplicationDraft = defineBoolean('SELLER_APPLICATION_IS_DRAFT', { default: false });
const sellerClientId = defineString('SELLER_CLIENT_ID');
const sellerClientSecret = defineSecret('SELLER_CLIENT_SECRET');
const adsClientId = defineString('ADS_CLIENT_ID');
const adsClientSecret = defineSecret('ADS_CLIENT_SECRET');
const encryptionKeys = defineSecret('ENCRYPTION_KEYS');
const adsRefreshMinutes = defineInt('ADS_REFRESH_MINUTES', { default: 180 });
// Off by default: Amazon's Acceptable Use Policy may forbid ranking sellers.
const isLeaderboardEnabled = defineBoolean('LEADERBOARD_ENABLED', { default: false });

function readRequired(parameter: { name: string; value(): string }): string {
  const value = parameter.value();
  if (!value) throw new Error(`required parameter ${parameter.name} is not set`);
  return value;
}

initializeApp();

export const { api, oauth, pollTick, pollJob } = createFunctions({
  secrets: [sellerClientSecret, adsClientSecret, encryptionKeys],
  createContext: async () => ({
    firestore: getFirestore(),
    auth: getAuth(),
    getNowMs: Date.now,
    amazon: {
      endpoints: AMAZON_ENDPOINTS,
      applicationId: readRequired(sellerApplicationId),
      isDraftApplication: isSellerApplicationDraft.value(),
      sellerClient: { id: readRequired(sellerClientId), secret: readRequired(sellerClientSecret) },
      adsClient: { id: readRequired(adsClientId), secret: readRequired(adsClientSecret) },
    },
    keyring: parseKeyring(readRequired(encryptionKeys)),
    oauthUrl: readRequired(oauthUrl),
    allowedReturnUrls: [SIGN_IN_RETURN_URL],
    adsRefreshIntervalMs: adsRefreshMinutes.value() * MINUTE_MS,
    isLeaderboardEnabled: isLeaderboardEnabled.value(),
    pushSender: null,
    purchaseVerifier: null,
  }),
});
