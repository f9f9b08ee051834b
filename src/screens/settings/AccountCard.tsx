import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AdsConsentStatus } from '../../../core/adsConsent';
import type { SellerAccount } from '../../../core/contracts/session';
import InlineBanner from '../../components/InlineBanner';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import ToneTag from '../../components/ToneTag';
import { useAdsConsentStatus } from '../../hooks/useAdsConsentStatus';
import { formatDay, getPhoneDay } from '../../i18n/dates';
import { useStackNavigation } from '../../navigation';
import { callBackend } from '../../services/api/backend';
import { disconnectAccount } from '../../services/session/disconnectAccount';
import { startSignIn } from '../../services/session/signInFlow';
import { useIsAccountRevoked } from '../../stores/accountsStore';
import { useSignInPhase, type SignInRequest } from '../../stores/signInStore';
import { gaps, type Tone } from '../../theme';
import MarketplaceChips from '../signIn/MarketplaceChips';
import SignInNotice from '../signIn/SignInNotice';
import AccountAction from './AccountAction';
import AccountConfirmationSheet from './AccountConfirmationSheet';

const ADS_STATUS_TONES: Record<AdsConsentStatus, Tone> = {
  notConnected: 'neutral',
  connected: 'success',
  expiring: 'warning',
  revoked: 'error',
};

export default function AccountCard({ account }: { account: SellerAccount }) {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  const { sellerId, storeName, connectedAtMs } = account;
  const isRevoked = useIsAccountRevoked(sellerId);
  const adsStatus = useAdsConsentStatus(sellerId);
  const reconnectRequest: SignInRequest = { kind: 'reconnect', sellerId };
  const reconnectPhase = useSignInPhase(reconnectRequest);
  const [openSheet, setOpenSheet] = useState<'signOutOthers' | 'disconnect' | null>(null);
  const [signedOutCount, setSignedOutCount] = useState<number | null>(null);

  async function signOutOtherPhones(): Promise<void> {
    setSignedOutCount((await callBackend('signOutOtherPhones', { sellerId })).signedOutCount);
  }

  return (
    <SurfaceCard testID={`account-${sellerId}`} style={styles.card}>
      <View style={styles.names}>
        <ThemedText variant="heading">{storeName}</ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {t('settings.accountDetail', { sellerId, date: formatDay(getPhoneDay(connectedAtMs)) })}
        </ThemedText>
      </View>
      <View style={styles.tags}>
        <ToneTag
          tone={isRevoked ? 'error' : 'success'}
          label={t(isRevoked ? 'settings.revoked' : 'settings.connected')}
        />
        <ToneTag tone={ADS_STATUS_TONES[adsStatus]} label={t(`settings.adsStatus.${adsStatus}`)} />
      </View>
      <MarketplaceChips account={account} />
      <SignInNotice sellerId={sellerId} />
      {signedOutCount !== null && (
        <InlineBanner
          tone="success"
          message={t('settings.signOutOthers.done', { count: signedOutCount })}
          onDismiss={() => setSignedOutCount(null)}
        />
      )}
      <View>
        <AccountAction
          icon="login"
          label={t('settings.signInAgain')}
          hint={isRevoked ? undefined : t('settings.signInAgainHint')}
          isBusy={reconnectPhase !== 'idle'}
          onPress={() => startSignIn(reconnectRequest)}
        />
        {!isRevoked && adsStatus !== 'connected' && (
          <AccountAction
            icon="bullhorn-outline"
            label={t(`signIn.ads.${adsStatus === 'notConnected' ? 'connect' : 'reconnect'}.action`)}
            onPress={() => navigate('ConnectAds', { sellerId })}
          />
        )}
        {!isRevoked && (
          <AccountAction
            icon="cellphone-remove"
            label={t('settings.signOutOthers.action')}
            onPress={() => setOpenSheet('signOutOthers')}
          />
        )}
        <AccountAction
          icon="link-off"
          color="error"
          label={t('settings.disconnect.action')}
          onPress={() => setOpenSheet('disconnect')}
        />
      </View>
      {openSheet === 'signOutOthers' && (
        <AccountConfirmationSheet
          title={t('settings.signOutOthers.title')}
          detail={t('settings.signOutOthers.detail', { storeName })}
          notes={[t('settings.signOutOthers.note')]}
          confirmLabel={t('settings.signOutOthers.confirm')}
          onConfirm={signOutOtherPhones}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'disconnect' && (
        <AccountConfirmationSheet
          title={t('settings.disconnect.title')}
          detail={t('settings.disconnect.detail', { storeName })}
          notes={[t('settings.disconnect.history'), t('settings.disconnect.subscription')]}
          confirmLabel={t('settings.disconnect.action')}
          onConfirm={() => disconnectAccount(sellerId)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  names: { gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.small },
});
