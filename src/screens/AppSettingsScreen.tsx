import { useTranslation } from 'react-i18next';
import ActionButton from '../components/ActionButton';
import ScrollPage from '../components/ScrollPage';
import SectionHeading from '../components/SectionHeading';
import type { ScreenProps } from '../navigation';
import { useAccountsStore } from '../stores/accountsStore';
import AboutSection from './settings/AboutSection';
import AccountCard from './settings/AccountCard';
import PrivacySection from './settings/PrivacySection';
import SubscriptionSection from './settings/SubscriptionSection';
import DetailLayout from './shell/DetailLayout';

export default function AppSettingsScreen({ navigation }: ScreenProps<'AppSettings'>) {
  const { t } = useTranslation();
  const accounts = useAccountsStore((state) => state.accounts);
  return (
    <DetailLayout title={t('settings.title')}>
      <ScrollPage>
        <SectionHeading title={t('settings.accounts')} />
        {accounts.map((account) => (
          <AccountCard key={account.sellerId} account={account} />
        ))}
        <ActionButton
          appearance="outlined"
          icon="plus"
          label={t('signIn.addAccount')}
          onPress={() => navigation.navigate('AddAccount')}
          testID="add-account"
        />
        <PrivacySection />
        <SubscriptionSection />
        <AboutSection />
      </ScrollPage>
    </DetailLayout>
  );
}
