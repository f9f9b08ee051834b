import pLimit from 'p-limit';
import {
  buildSettingsDocument,
  isAnyAlertEnabled,
  type AlertSettings,
} from '../../../core/alertSettings';
import { listChannels } from '../../../core/channels';
import { OperationError } from '../../../core/errors';
import { getLocaleTag } from '../../i18n/figures';
import { useAccountsStore } from '../../stores/accountsStore';
import { useAlertSettingsStore } from '../../stores/alertSettingsStore';
import { usePushStore } from '../../stores/pushStore';
import { callBackend } from '../api/backend';
import { getDeviceServices, getNowMs } from '../deviceServices';
import type { PushService } from '../pushService';
import { SAVE_TIMEOUT_MS, writeSettingsDocuments } from './writeSettingsDocuments';

// Each save builds on the one before it, so quick taps on two switches keep both.
const runSerially = pLimit(1);

function requirePushService(): PushService {
  const { push } = getDeviceServices();
  if (!push) throw new OperationError('feature_unavailable', 'this build has no PushService');
  return push;
}

/** The system's prompt can stay open for long, so no save waits for its answer. */
async function checkPermission(settings: AlertSettings): Promise<void> {
  if (!isAnyAlertEnabled(settings)) return;
  const permission = await requirePushService()
    .requestPermission()
    .catch(() => null);
  usePushStore.setState({ permission });
}

/** Makes no request if the server has already confirmed the same settings, token and sign-ins. */
async function uploadSettings(settings: AlertSettings, changedAtMs: number): Promise<void> {
  const address = { pushToken: await requirePushService().getToken(), localeTag: getLocaleTag() };
  const { accounts, revokedSellerIds } = useAccountsStore.getState();
  const activeAccounts = accounts
    .filter(({ sellerId }) => !revokedSellerIds.includes(sellerId))
    .map((account) => ({
      sellerId: account.sellerId,
      connectedAtMs: account.connectedAtMs,
      settingsDocument: buildSettingsDocument(settings, listChannels([account], changedAtMs)),
    }));
  const fingerprint = JSON.stringify([address, activeAccounts]);
  if (fingerprint === useAlertSettingsStore.getState().confirmedFingerprint) return;

  useAlertSettingsStore.setState({ hasUsedAlerts: true, confirmedFingerprint: null });
  if (activeAccounts.length > 0) {
    await writeSettingsDocuments(activeAccounts);
    await callBackend(
      'registerForAlerts',
      { ...address, changedAtMs },
      { timeoutMs: SAVE_TIMEOUT_MS },
    );
  }
  useAlertSettingsStore.setState({ confirmedFingerprint: fingerprint });
}

/** The stored settings, and so the switches, change only once the server has the new ones. */
export function saveAlertSettings(
  changeSettings: (current: AlertSettings) => AlertSettings,
): Promise<void> {
  const changedAtMs = getNowMs();
  return runSerially(async () => {
    const settings = changeSettings(useAlertSettingsStore.getState().settings);
    void checkPermission(settings);
    await uploadSettings(settings, changedAtMs);
    useAlertSettingsStore.setState(({ isOfferDismissed }) => ({
      settings,
      isOfferDismissed: isOfferDismissed || settings.sale.isEnabled,
    }));
  });
}

/** Brings the server up to date after a sign-in, a new push token or a save that failed halfway. */
export function syncAlertSettings(): Promise<void> {
  return runSerially(() => {
    const { settings } = useAlertSettingsStore.getState();
    void checkPermission(settings);
    return uploadSettings(settings, getNowMs());
  });
}
