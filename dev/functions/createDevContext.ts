import { getAuth } from 'firebase-admin/auth';
import type { AmazonSettings } from '../../backend/src/amazon/settings';
import type { BackendContext } from '../../backend/src/context';
import { SIGN_IN_RETURN_PATH, SIGN_IN_RETURN_URL } from '../../core/appLinks';
import { HOUR_MS } from '../../core/time';
import type { DevAddresses } from '../addresses';
import { ADS_CLIENT, APPLICATION_ID, SELLER_CLIENT } from '../credentials';
import { getProjectFirestore } from './emulatorApp';
import { createLocalPurchaseVerifier } from './localPurchaseVerifier';
import { createLocalPushSender } from './localPushSender';

function getSimulatorSettings(simulatorUrl: string): AmazonSettings {
  const mapRegions = (prefix: string, suffix = '') => ({
    NA: `${simulatorUrl}/${prefix}/NA${suffix}`,
    EU: `${simulatorUrl}/${prefix}/EU${suffix}`,
    FE: `${simulatorUrl}/${prefix}/FE${suffix}`,
  });
  return {
    endpoints: {
      getSellerCentralUrl: () => simulatorUrl,
      callbackOrigins: [simulatorUrl],
      tokenUrl: `${simulatorUrl}/lwa/auth/o2/token`,
      sellerApiUrls: mapRegions('seller-api'),
      adsConsentUrls: mapRegions('ads-consent', '/ap/oa'),
      adsApiUrls: mapRegions('ads-api'),
    },
    applicationId: APPLICATION_ID,
    isDraftApplication: false,
    sellerClient: SELLER_CLIENT,
    adsClient: ADS_CLIENT,
  };
}

export async function createDevContext(addresses: DevAddresses): Promise<BackendContext> {
  const clockResponse = await fetch(`${addresses.simulatorUrl}/control/clock`);
  const { offsetMs } = (await clockResponse.json()) as { offsetMs: number };
  return {
    firestore: getProjectFirestore(addresses.firestoreProjectId),
    auth: getAuth(),
    getNowMs: () => Date.now() + offsetMs,
    amazon: getSimulatorSettings(addresses.simulatorUrl),
    keyring: [{ id: 'dev', bytes: Buffer.alloc(32, 'development key') }],
    oauthUrl: `${addresses.functionsUrl}/oauth`,
    allowedReturnUrls: [SIGN_IN_RETURN_URL, `${addresses.appUrl}/${SIGN_IN_RETURN_PATH}`],
    adsRefreshIntervalMs: 3 * HOUR_MS,
    isLeaderboardEnabled: true,
    pushSender: createLocalPushSender(addresses.simulatorUrl),
    purchaseVerifier: createLocalPurchaseVerifier(addresses.simulatorUrl),
  };
}
