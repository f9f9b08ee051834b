import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { SellerAccount } from '../../../core/contracts/session';
import InlineBanner from '../../components/InlineBanner';
import { useAdsConsentStatus } from '../../hooks/useAdsConsentStatus';
import { startSignIn } from '../../services/session/signInFlow';
import { useIsAccountRevoked } from '../../stores/accountsStore';
import { useSignInPhase, type SignInRequest } from '../../stores/signInStore';

/** Asks for the seller consent first, because ads cannot be connected without it. */
export default function ReconnectBanner({ account }: { account: SellerAccount }) {
  const { t } = useTranslation();
  const { sellerId, storeName } = account;
  const isRevoked = useIsAccountRevoked(sellerId);
  const adsStatus = useAdsConsentStatus(sellerId);
  const request: SignInRequest = { kind: isRevoked ? 'reconnect' : 'ads', sellerId };
  const phase = useSignInPhase(request);

  const reason = isRevoked ? 'sellerRevoked' : adsStatus;
  if (reason === 'connected' || reason === 'notConnected') return null;

  const reconnect = () => startSignIn(request);
  return (
    // The whole banner is a touch target. Assistive technology uses its button.
    <Pressable accessible={false} tabIndex={-1} onPress={reconnect}>
      <InlineBanner
        tone={reason === 'expiring' ? 'warning' : 'error'}
        message={t(`signIn.banners.${reason}`, { storeName })}
        action={{
          label: t(isRevoked ? 'signIn.banners.reconnect' : 'signIn.ads.reconnect.action'),
          isBusy: phase !== 'idle',
          onPress: reconnect,
        }}
        testID="banner-reconnect"
      />
    </Pressable>
  );
}
