import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ScrollPage from '../../components/ScrollPage';
import StateMessage from '../../components/StateMessage';
import SurfaceCard from '../../components/SurfaceCard';
import { useStackNavigation } from '../../navigation';

/** Replaces a paid feature on the free plan, and leads to the Paywall. */
export default function LockedFeature({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  return (
    <ScrollPage>
      <SurfaceCard testID="locked-card">
        <StateMessage icon="lock-outline" title={title} message={message} />
        <ActionButton label={t('paywall.unlock')} onPress={() => navigate('Paywall', {})} />
      </SurfaceCard>
    </ScrollPage>
  );
}
