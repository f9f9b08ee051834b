import { useTranslation } from 'react-i18next';
import InlineBanner from '../../components/InlineBanner';
import { useStackNavigation } from '../../navigation';
import { useAccountsStore } from '../../stores/accountsStore';
import { useAdsConnectionsStore } from '../../stores/adsConnectionsStore';

/** One banner for each account whose spend this phone cannot be alerted to. */
export default function ConnectAdsBanners() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const accounts = useAccountsStore((state) => state.accounts);
  const connections = useAdsConnectionsStore((state) => state.connections);
  return accounts
    .filter(({ sellerId }) => connections[sellerId]?.isRevoked !== false)
    .map(({ sellerId, storeName }) => (
      <InlineBanner
        key={sellerId}
        tone="info"
        message={t('alerts.spend.needsAds', { storeName })}
        action={{
          label: t('alerts.spend.connectAds'),
          onPress: () => navigation.navigate('ConnectAds', { sellerId }),
        }}
        testID="alerts-connect-ads"
      />
    ));
}
