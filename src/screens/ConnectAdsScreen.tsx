import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import LinkCard from '../components/LinkCard';
import ScrollPage from '../components/ScrollPage';
import SurfaceCard from '../components/SurfaceCard';
import ThemedText from '../components/ThemedText';
import { useAndroidBack } from '../hooks/useAndroidBack';
import type { ScreenProps } from '../navigation';
import { openDashboard } from '../services/session/sessionNavigation';
import { useAccountsStore } from '../stores/accountsStore';
import { useSignInStore } from '../stores/signInStore';
import DetailLayout from './shell/DetailLayout';
import PushNotice from './shell/PushNotice';
import AdsConsentOffer from './signIn/AdsConsentOffer';
import ConnectedAccountSummary from './signIn/ConnectedAccountSummary';
import MarketplaceChips from './signIn/MarketplaceChips';
import PrivateRetry from './signIn/PrivateRetry';

export default function ConnectAdsScreen({ navigation, route }: ScreenProps<'ConnectAds'>) {
  const { t } = useTranslation();
  const { sellerId, wasAlreadyConnected = false } = route.params;
  const account = useAccountsStore(({ accounts }) =>
    accounts.find((candidate) => candidate.sellerId === sellerId),
  );
  // A seller sign-in makes this the first route. From anywhere else it is pushed.
  const followsSignIn = useNavigationState(({ routes }) => routes[0]?.key === route.key);
  const [sellerSignIn] = useState(() => useSignInStore.getState().request);
  useAndroidBack(followsSignIn ? openDashboard : null);
  if (!account) return null;

  if (!followsSignIn) {
    return (
      <DetailLayout title={t('signIn.ads.title')}>
        <ScrollPage>
          <SurfaceCard>
            <ThemedText variant="heading">{account.storeName}</ThemedText>
            <MarketplaceChips account={account} />
          </SurfaceCard>
          <AdsConsentOffer sellerId={sellerId} onSkip={navigation.goBack} />
        </ScrollPage>
      </DetailLayout>
    );
  }

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <PushNotice />
      <ScrollPage>
        <ConnectedAccountSummary account={account} wasAlreadyConnected={wasAlreadyConnected} />
        {wasAlreadyConnected && sellerSignIn && <PrivateRetry request={sellerSignIn} />}
        <AdsConsentOffer sellerId={sellerId} onSkip={openDashboard} />
        <LinkCard
          icon="earth-plus"
          title={t('signIn.otherRegionsTitle')}
          subtitle={t('signIn.otherRegionsDetail')}
          onPress={() => navigation.navigate('AddAccount')}
          testID="add-region"
        />
      </ScrollPage>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
