import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import NativeDateField from './components/NativeDateField';
import type { Clock, DeviceServices } from './services/deviceServices';
import { createPhoneWidgetPublisher } from './widgets/createPhoneWidgetPublisher';

/** The services that the operating system provides. */
export type PlatformServices = Omit<
  DeviceServices,
  'clock' | 'connectFirebase' | 'push' | 'billing'
>;

// A change of the system time happens in Settings, so the return to the foreground covers it.
export const systemClock: Clock = { getNowMs: Date.now, onAdjust: () => () => {} };

export function createPhoneServices(): PlatformServices {
  // Readable by the background sync while the phone is locked, and never restored to another phone.
  const secureOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key, secureOptions),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, secureOptions),
      removeItem: (key) => SecureStore.deleteItemAsync(key, secureOptions),
    },
    rowStorage: AsyncStorage,
    DateField: NativeDateField,
    widgetPublisher: createPhoneWidgetPublisher(),
    openSystemSettings: () => Linking.openSettings(),
    onConnectivityChange: (listener) => {
      // NetInfo's reachability check would call a Google server.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  };
}
