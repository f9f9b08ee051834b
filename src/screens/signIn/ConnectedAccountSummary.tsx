import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SellerAccount } from '../../../core/contracts/session';
import Glyph from '../../components/Glyph';
import ThemedText from '../../components/ThemedText';
import { gaps } from '../../theme';
import MarketplaceChips from './MarketplaceChips';

type ConnectedAccountSummaryProps = { account: SellerAccount; wasAlreadyConnected: boolean };

export default function ConnectedAccountSummary({
  account,
  wasAlreadyConnected,
}: ConnectedAccountSummaryProps) {
  const { t } = useTranslation();
  const { storeName } = account;
  return (
    <View testID="connected-account" style={styles.summary}>
      <Glyph
        name={wasAlreadyConnected ? 'information' : 'check-circle'}
        size={64}
        color={wasAlreadyConnected ? 'info' : 'success'}
      />
      <ThemedText role="heading" variant="title" style={styles.text}>
        {t(wasAlreadyConnected ? 'signIn.alreadyConnected' : 'signIn.connected', { storeName })}
      </ThemedText>
      <MarketplaceChips account={account} style={styles.chips} />
      {wasAlreadyConnected && (
        <ThemedText color="textMuted" style={styles.text}>
          {t('signIn.alreadyConnectedDetail')}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: gaps.large },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  chips: { justifyContent: 'center' },
});
