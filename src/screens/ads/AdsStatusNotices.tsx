import { useTranslation } from 'react-i18next';
import type { AdTableName } from '../../../core/contracts/ads';
import InlineBanner from '../../components/InlineBanner';
import { useStackNavigation } from '../../navigation';
import { useAccountsStore } from '../../stores/accountsStore';
import { useAdsConnectionsStore } from '../../stores/adsConnectionsStore';
import AdSyncNotices from './AdSyncNotices';

/** Says why a screen's ad figures are missing or behind, and what to do about it. */
export default function AdsStatusNotices({ subject = 'campaigns' }: { subject?: AdTableName }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const accounts = useAccountsStore((state) => state.accounts);
  const connections = useAdsConnectionsStore((state) => state.connections);

  return (
    <>
      {accounts.map(({ sellerId, storeName }) => {
        const connection = connections[sellerId];
        if (connection && !connection.isRevoked) return null;
        return (
          <InlineBanner
            key={sellerId}
            tone={connection ? 'warning' : 'info'}
            message={t(connection ? 'ads.revoked' : 'ads.notConnected', { storeName })}
            action={{
              label: t(connection ? 'ads.reconnect' : 'ads.connect'),
              onPress: () => navigation.navigate('ConnectAds', { sellerId }),
            }}
            testID="ads-connection-notice"
          />
        );
      })}
      <AdSyncNotices subject={subject} />
    </>
  );
}
