import type { ComponentType } from 'react';
import type { DateFieldProps } from '../components/NativeDateField';
import type { WidgetPublisher } from '../widgets/widgetPublisher';
import type { FirebaseClients } from './api/firebaseClients';
import type { BillingService } from './billingService';
import type { PushService } from './pushService';

export type Unsubscribe = () => void;

export type Clock = {
  getNowMs: () => number;
  /** Fires when the time jumps, rather than passes. */
  onAdjust: (listener: () => void) => Unsubscribe;
};

export type SecureStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** The part of AsyncStorage that the app uses. */
export type RowStorage = {
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
};

/** Everything that an entry point hands to the app. */
export type DeviceServices = {
  clock: Clock;
  /** Called on the first backend call, so that Firebase does not delay the launch. */
  connectFirebase: () => FirebaseClients;
  secureStorage: SecureStorage;
  rowStorage: RowStorage;
  DateField: ComponentType<DateFieldProps>;
  openSystemSettings: () => Promise<void>;
  onConnectivityChange: (listener: (isOnline: boolean) => void) => Unsubscribe;
  widgetPublisher: WidgetPublisher;
  /** Null in a build without a push adapter. */
  push: PushService | null;
  /** Null in a build without a store billing adapter. */
  billing: BillingService | null;
};

let installedServices: DeviceServices | undefined;

export function installDeviceServices(services: DeviceServices): void {
  installedServices = services;
}

export function getDeviceServices(): DeviceServices {
  if (!installedServices) throw new Error('getDeviceServices was called before startApp');
  return installedServices;
}

export function getNowMs(): number {
  return getDeviceServices().clock.getNowMs();
}
