import { useTranslation } from 'react-i18next';
import DetailLayout from '../components/DetailLayout';
import ScrollPage from '../components/ScrollPage';
import ThemedText from '../components/ThemedText';
import SellerSignInForm from './signIn/SellerSignInForm';

export default function AddAccountScreen() {
  const { t } = useTranslation();
  return (
    <DetailLayout title={t('signIn.addAccount')}>
      <ScrollPage>
        <ThemedText color="textMuted">{t('signIn.addAccountIntroduction')}</ThemedText>
        <SellerSignInForm />
      </ScrollPage>
    </DetailLayout>
  );
}
