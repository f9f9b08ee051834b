import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import IconParagraph from '../../components/IconParagraph';
import SurfaceCard from '../../components/SurfaceCard';
import { useAdsConsentStatus } from '../../hooks/useAdsConsentStatus';
import SignInButton from './SignInButton';
import SignInNotice from './SignInNotice';

const OFFER_NAMES = {
  notConnected: 'connect',
  expiring: 'reconnect',
  revoked: 'reconnect',
  connected: 'connected',
} as const;

type AdsConsentOfferProps = { sellerId: string; onSkip: () => void };

export default function AdsConsentOffer({ sellerId, onSkip }: AdsConsentOfferProps) {
  const { t } = useTranslation();
  const offerName = OFFER_NAMES[useAdsConsentStatus(sellerId)];
  const isConnected = offerName === 'connected';
  return (
    <SurfaceCard>
      <IconParagraph
        icon="bullhorn-outline"
        title={t(`signIn.ads.${offerName}.title`)}
        detail={t(`signIn.ads.${offerName}.detail`)}
      />
      <SignInNotice />
      <SignInButton
        request={{ kind: 'ads', sellerId }}
        appearance={isConnected ? 'plain' : 'filled'}
        label={t(`signIn.ads.${offerName}.action`)}
        testID="connect-ads"
      />
      <ActionButton
        appearance={isConnected ? 'filled' : 'plain'}
        label={t(isConnected ? 'signIn.ads.done' : 'signIn.ads.skip')}
        onPress={onSkip}
        testID="skip-ads"
      />
    </SurfaceCard>
  );
}
