import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RootStackParams = {
  Welcome: undefined;
  ConnectAds: { sellerId: string; wasAlreadyConnected?: boolean };
  Shell: undefined;
  AddAccount: undefined;
  AppSettings: undefined;
  ProductAdSpend: { channelKey?: string };
  /** After a purchase it opens `nextRoute`, or else goes back. */
  Paywall: { nextRoute?: 'Campaigns' };
  Campaigns: undefined;
  AlertSettings: undefined;
  HealthHistory: { channelKey: string };
  Leaderboard: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

/** For navigation that starts outside React, such as a tap on a push or a widget. */
export const navigationRef = createNavigationContainerRef<RootStackParams>();

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}
