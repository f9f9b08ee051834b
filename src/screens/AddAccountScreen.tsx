import { useTranslation } from 'react-i18next';
import IconParagraph from '../components/IconParagraph';
import ScrollPage from '../components/ScrollPage';
import SurfaceCard from '../components/SurfaceCard';
import DetailLayout from './shell/DetailLayout';
import SellerSignInForm from './signIn/SellerSignInForm';

export default function AddAccountScreen() {
  const { t } = useTranslation();
  return (
    <DetailLayout title={t('signIn.addAccount')}>
      <ScrollPage>
        <SurfaceCard>
          <IconParagraph
            icon="earth"
            title={t('signIn.addAccountTitle')}
            detail={t('signIn.addAccountDetail')}
          />
        </SurfaceCard>
        <SellerSignInForm />
      </ScrollPage>
    </DetailLayout>
  );
}
