import { useAdsSync } from '../../hooks/useAdsSync';
import { useAlertsSync } from '../../hooks/useAlertsSync';
import { useEntitlementSync } from '../../hooks/useEntitlementSync';
import { useHealthSync } from '../../hooks/useHealthSync';
import { useLeaderboardSync } from '../../hooks/useLeaderboardSync';
import { useSalesSync } from '../../hooks/useSalesSync';

/** Runs the syncs of every tab. It mounts after the stored headline shows, since it loads Firebase. */
export default function ShellSyncs() {
  useSalesSync();
  useAdsSync();
  useEntitlementSync();
  useAlertsSync();
  useHealthSync();
  useLeaderboardSync();
  return null;
}
