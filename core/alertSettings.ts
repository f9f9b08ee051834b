import { z } from 'zod';
import type { Channel } from './channels';
import type { AlertSettingsDocument } from './contracts/alerts';

/** Exceptions are listed, so that an added account or marketplace follows the main switch. */
const alertSwitchSchema = z.object({
  isEnabled: z.boolean(),
  mutedChannelKeys: z.array(z.string()),
});
type AlertSwitch = z.infer<typeof alertSwitchSchema>;

/** One phone's choices for all of its accounts. */
export const alertSettingsSchema = z.object({
  sale: alertSwitchSchema,
  health: alertSwitchSchema,
  /** `limitsMinor` is keyed by channel, and is kept while the alert is off. */
  spend: z.object({
    isEnabled: z.boolean(),
    limitsMinor: z.record(z.string(), z.int().positive()),
  }),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  sale: { isEnabled: false, mutedChannelKeys: [] },
  health: { isEnabled: false, mutedChannelKeys: [] },
  spend: { isEnabled: false, limitsMinor: {} },
};

export function isAnyAlertEnabled({ sale, health, spend }: AlertSettings): boolean {
  return sale.isEnabled || health.isEnabled || spend.isEnabled;
}

export function isChannelEnabled(
  { isEnabled, mutedChannelKeys }: AlertSwitch,
  channelKey: string,
): boolean {
  return isEnabled && !mutedChannelKeys.includes(channelKey);
}

/** The main switch applies to all marketplaces. */
export function setAlertEnabled(
  settings: AlertSettings,
  kind: keyof AlertSettings,
  isEnabled: boolean,
): AlertSettings {
  return kind === 'spend'
    ? { ...settings, spend: { ...settings.spend, isEnabled } }
    : { ...settings, [kind]: { isEnabled, mutedChannelKeys: [] } };
}

export function setChannelEnabled(
  settings: AlertSettings,
  kind: 'sale' | 'health',
  channelKey: string,
  isEnabled: boolean,
): AlertSettings {
  const otherKeys = settings[kind].mutedChannelKeys.filter((key) => key !== channelKey);
  const mutedChannelKeys = isEnabled ? otherKeys : [...otherKeys, channelKey];
  return { ...settings, [kind]: { ...settings[kind], mutedChannelKeys } };
}

/** Drops the choices that belong to no account in `sellerIds`. */
export function pruneAlertSettings(
  { sale, health, spend }: AlertSettings,
  sellerIds: string[],
): AlertSettings {
  const isConnected = (key: string) => sellerIds.some((sellerId) => key.startsWith(`${sellerId}:`));
  const limitEntries = Object.entries(spend.limitsMinor).filter(([key]) => isConnected(key));
  return {
    sale: { ...sale, mutedChannelKeys: sale.mutedChannelKeys.filter(isConnected) },
    health: { ...health, mutedChannelKeys: health.mutedChannelKeys.filter(isConnected) },
    spend: { ...spend, limitsMinor: Object.fromEntries(limitEntries) },
  };
}

/** `channels` are those of one account. */
export function buildSettingsDocument(
  { sale, health, spend }: AlertSettings,
  channels: Pick<Channel, 'key' | 'marketplace'>[],
): AlertSettingsDocument {
  const listEnabledIds = (alertSwitch: AlertSwitch) =>
    channels
      .filter(({ key }) => isChannelEnabled(alertSwitch, key))
      .map(({ marketplace }) => marketplace.id);
  const limitEntries = channels
    .filter(({ key }) => spend.isEnabled && key in spend.limitsMinor)
    .map(({ key, marketplace }) => [marketplace.id, spend.limitsMinor[key]]);
  return {
    saleMarketplaceIds: listEnabledIds(sale),
    healthMarketplaceIds: listEnabledIds(health),
    spendLimitsMinor: Object.fromEntries(limitEntries),
  };
}

export function hasAnyAlert(settings: AlertSettingsDocument): boolean {
  const { saleMarketplaceIds, healthMarketplaceIds, spendLimitsMinor } = settings;
  return [saleMarketplaceIds, healthMarketplaceIds, Object.keys(spendLimitsMinor)].some(
    (ids) => ids.length > 0,
  );
}
