import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import StateMessage from '../components/StateMessage';
import type { ScreenProps } from '../navigation';
import { findAccount } from '../stores/accountsStore';

export default function ConnectAdsScreen({ navigation, route }: ScreenProps<'ConnectAds'>) {
  const { t } = useTranslation();
  const openDashboard = () => navigation.reset({ routes: [{ name: 'Shell' }] });
  return (
    <SafeAreaView>
      <StateMessage
        icon="check-circle"
        title={t('signIn.connected', { storeName: findAccount(route.params.sellerId)?.storeName })}
        action={{ label: t('signIn.continue'), onPress: openDashboard, testID: 'skip-ads' }}
      />
    </SafeAreaView>
  );
}
