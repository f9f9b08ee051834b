import { useAccountsStore } from './accountsStore';
import { useAdsConnectionsStore } from './adsConnectionsStore';
import { useAlertSettingsStore } from './alertSettingsStore';
import { useEntitlementStore } from './entitlementStore';
import { useLeaderboardStore } from './leaderboardStore';
import { usePeriodStore } from './periodStore';
import { usePrivacyStore } from './privacyStore';
import { useServerFeaturesStore } from './serverFeaturesStore';

/** Must resolve before the first screen renders or a background task reads a store. */
export async function restoreStores(): Promise<void> {
  await Promise.all(
    [
      useAccountsStore,
      usePeriodStore,
      useEntitlementStore,
      usePrivacyStore,
      useAlertSettingsStore,
      useLeaderboardStore,
      useAdsConnectionsStore,
      useServerFeaturesStore,
    ].map((store) => store.restore()),
  );
}
