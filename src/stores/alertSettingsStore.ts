import { z } from 'zod';
import {
  DEFAULT_ALERT_SETTINGS,
  alertSettingsSchema,
  pruneAlertSettings,
} from '../../core/alertSettings';
import { onAccountRemoved } from './accountsStore';
import { createPersistedStore } from './createPersistedStore';

export const useAlertSettingsStore = createPersistedStore(
  'alertSettings',
  z.object({
    settings: alertSettingsSchema,
    /** True from the first attempt to save, after which the server may hold settings. */
    hasUsedAlerts: z.boolean(),
    /** Identifies what the server last confirmed. Null while that is uncertain. */
    confirmedFingerprint: z.string().nullable(),
    isOfferDismissed: z.boolean(),
  }),
  {
    settings: DEFAULT_ALERT_SETTINGS,
    hasUsedAlerts: false,
    confirmedFingerprint: null,
    isOfferDismissed: false,
  },
);

onAccountRemoved((remainingSellerIds) => {
  useAlertSettingsStore.setState(({ settings }) =>
    remainingSellerIds.length === 0
      ? useAlertSettingsStore.getInitialState()
      : { settings: pruneAlertSettings(settings, remainingSellerIds) },
  );
});
