import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

type SynchronousStorage = {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
};

/** Where the stand-ins keep their own small state, which they need synchronously at launch. */
export const devStorage: SynchronousStorage = Platform.OS === 'web' ? localStorage : SecureStore;
