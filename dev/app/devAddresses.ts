import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getDefaultAddresses, type DevAddresses } from '../addresses';

declare global {
  /** Set by browser tests, each of which has its own simulator and backend. */
  var soldbellDevAddresses: DevAddresses | undefined;
}

export function getDevAddresses(): DevAddresses {
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return globalThis.soldbellDevAddresses ?? getDefaultAddresses(host);
}
