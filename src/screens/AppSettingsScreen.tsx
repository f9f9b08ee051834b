import { useTranslation } from 'react-i18next';
import ActionButton from '../components/ActionButton';
import DetailLayout from '../components/DetailLayout';
import ScrollPage from '../components/ScrollPage';
import SectionHeading from '../components/SectionHeading';
import type { ScreenProps } from '../navigation';
import PrivacySection from './settings/PrivacySection';
import SubscriptionSection from './settings/SubscriptionSection';

export default function AppSettingsScreen({ navigation }: ScreenProps<'AppSettings'>) {
  const { t } = useTranslation();
  return (
    <DetailLayout title={t('settings.title')}>
      <ScrollPage>
        <SectionHeading title={t('settings.accounts')} />
        <ActionButton
          appearance="outlined"
          icon="plus"
          label={t('signIn.addAccount')}
          onPress={() => navigation.navigate('AddAccount')}
          testID="add-account"
        />
        <PrivacySection />
        <SubscriptionSection />
      </ScrollPage>
    </DetailLayout>
  );
}
