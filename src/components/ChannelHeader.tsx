import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Channel } from '../../core/channels';
import { getChannelName } from '../i18n/names';
import { gaps } from '../theme';
import CountryFlag from './CountryFlag';
import ThemedText from './ThemedText';

type ChannelHeaderProps = { channel: Channel; children?: ReactNode };

export default function ChannelHeader({ channel, children }: ChannelHeaderProps) {
  return (
    <View style={styles.header}>
      <CountryFlag countryCode={channel.marketplace.countryCode} />
      <ThemedText role="heading" variant="heading" style={styles.name}>
        {getChannelName(channel)}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gaps.small },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
