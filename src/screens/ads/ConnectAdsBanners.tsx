import { useTranslation } from 'react-i18next';
import InlineBanner from '../../components/InlineBanner';
import { useStackNavigation } from '../../navigation';
import { useAccountsStore } from '../../stores/accountsStore';
import { useAdsConnectionsStore } from '../../stores/adsConnectionsStore';

export default function ConnectAdsBanners() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const accounts = useAccountsStore((state) => state.accounts);
  const connections = useAdsConnectionsStore((state) => state.connections);

  return accounts
    .filter(({ sellerId }) => !connections[sellerId])
    .map(({ sellerId, storeName }) => (
      <InlineBanner
        key={sellerId}
        tone="info"
        message={t('ads.notConnected', { storeName })}
        action={{
          label: t('ads.connect'),
          onPress: () => navigation.navigate('ConnectAds', { sellerId }),
        }}
        testID="ads-connection-notice"
      />
    ));
}
