import { useTranslation } from 'react-i18next';
import ActionButton from '../components/ActionButton';
import ScrollPage from '../components/ScrollPage';
import StateMessage from '../components/StateMessage';
import type { ScreenProps } from '../navigation';
import { connectAds } from '../services/session/connectAds';
import { findAccount } from '../stores/accountsStore';
import { selectShellTab } from '../stores/shellTabStore';

export default function ConnectAdsScreen({ navigation, route }: ScreenProps<'ConnectAds'>) {
  const { t } = useTranslation();
  const account = findAccount(route.params.sellerId);

  function openDashboard(): void {
    selectShellTab('dashboard');
    navigation.reset({ routes: [{ name: 'Shell' }] });
  }

  async function handleConnect(): Promise<void> {
    if (account && (await connectAds(account)).error === null) openDashboard();
  }

  return (
    <ScrollPage>
      <StateMessage
        icon="check-circle"
        title={t('signIn.connected', { storeName: account?.storeName })}
      />
      <ActionButton label={t('signIn.connectAds')} onPress={handleConnect} testID="connect-ads" />
      <ActionButton
        appearance="plain"
        label={t('signIn.skip')}
        onPress={openDashboard}
        testID="skip-ads"
      />
    </ScrollPage>
  );
}
