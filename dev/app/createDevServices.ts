import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { Platform } from 'react-native';
import { createPhoneServices, type PlatformServices } from '../../src/phoneServices';
import { createFirebaseClients } from '../../src/services/api/firebaseClients';
import type { DeviceServices } from '../../src/services/deviceServices';
import { PORTS } from '../addresses';
import BrowserDateField from './BrowserDateField';
import { browserSecureStorage, createBrowserRowStorage } from './browserStorage';
import { createBrowserWidgetPublisher } from './browserWidgetPublisher';
import { getDevAddresses } from './devAddresses';
import { createLocalBillingService } from './localBillingService';
import { createLocalPushService } from './localPushService';
import { createSimulatedClock } from './simulatedClock';
import { connectToSimulator } from './simulatorConnection';

function connectFirebaseEmulators() {
  const { host, functionsUrl, firestoreProjectId } = getDevAddresses();
  const clients = createFirebaseClients({
    apiKey: 'dev',
    projectId: firestoreProjectId,
    functionsUrl,
  });
  connectAuthEmulator(clients.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
  return clients;
}

function createBrowserServices(): PlatformServices {
  return {
    secureStorage: browserSecureStorage,
    rowStorage: createBrowserRowStorage(),
    DateField: BrowserDateField,
    widgetPublisher: createBrowserWidgetPublisher(),
    // The simulator's control panel holds the settings that a phone's system would.
    openSystemSettings: async () => void window.open(getDevAddresses().simulatorUrl),
    onConnectivityChange: (listener) => {
      const notify = () => listener(navigator.onLine);
      const subscription = new AbortController();
      window.addEventListener('online', notify, { signal: subscription.signal });
      window.addEventListener('offline', notify, { signal: subscription.signal });
      return () => subscription.abort();
    },
  };
}

export function createDevServices(): DeviceServices {
  connectToSimulator();
  return {
    ...(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices()),
    clock: createSimulatedClock(),
    connectFirebase: connectFirebaseEmulators,
    push: createLocalPushService(),
    billing: createLocalBillingService(),
  };
}
