import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isChannelEnabled, setChannelEnabled } from '../../../core/alertSettings';
import { useChannels } from '../../hooks/useChannels';
import { getChannelName } from '../../i18n/names';
import { useAlertSettingsStore } from '../../stores/alertSettingsStore';
import { gaps } from '../../theme';
import AlertSwitchRow from './AlertSwitchRow';

export default function MarketplaceSwitches({ kind }: { kind: 'sale' | 'health' }) {
  const { t } = useTranslation();
  const channels = useChannels();
  const alertSwitch = useAlertSettingsStore((state) => state.settings[kind]);
  return (
    <View role="group" aria-label={t(`alerts.${kind}.title`)} style={styles.group}>
      {channels.map((channel) => (
        <AlertSwitchRow
          key={channel.key}
          title={getChannelName(channel)}
          value={isChannelEnabled(alertSwitch, channel.key)}
          applyValue={(settings, value) => setChannelEnabled(settings, kind, channel.key, value)}
          testID={`${kind}-alert-${channel.marketplace.countryCode}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { paddingLeft: gaps.page } });
