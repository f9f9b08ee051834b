import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BellMark from '../../components/BellMark';
import GlyphButton from '../../components/GlyphButton';
import ThemedText from '../../components/ThemedText';
import ToneTag from '../../components/ToneTag';
import { useSyncStatus, type SyncStatus } from '../../hooks/useSyncStatus';
import { refetchActiveSyncs } from '../../services/queryClient';
import { useAccountsStore } from '../../stores/accountsStore';
import { gaps, type Tone } from '../../theme';

const STATUS_TONES: Record<SyncStatus, Tone> = {
  reconnect: 'error',
  offline: 'warning',
  syncing: 'info',
  delayed: 'warning',
  current: 'success',
};

export default function StatusStrip() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const accounts = useAccountsStore((state) => state.accounts);
  const storeName = accounts[0]?.storeName;

  return (
    <View style={styles.strip}>
      <BellMark size={24} />
      <ThemedText
        role="heading"
        variant="strong"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.storeName}
      >
        {accounts.length > 1
          ? t('shell.moreStores', { storeName, count: accounts.length - 1 })
          : storeName}
      </ThemedText>
      <ToneTag
        tone={STATUS_TONES[status]}
        label={t(`shell.status.${status}`)}
        testID="sync-status"
      />
      <GlyphButton
        icon="refresh"
        label={t('shell.refresh')}
        onPress={refetchActiveSyncs}
        testID="refresh"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gaps.page,
    paddingRight: gaps.tight,
  },
  storeName: { flex: 1, marginHorizontal: 8 },
});
