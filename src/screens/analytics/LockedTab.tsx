import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ScrollPage from '../../components/ScrollPage';
import StateMessage from '../../components/StateMessage';
import SurfaceCard from '../../components/SurfaceCard';
import { useStackNavigation } from '../../navigation';
import type { PaidTab } from '../../stores/analyticsViewStore';

export default function LockedTab({ tab }: { tab: PaidTab }) {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  return (
    <ScrollPage>
      <SurfaceCard testID="locked-card">
        <StateMessage
          icon="lock-outline"
          title={t('analytics.locked.title', { tab: t(`analytics.tabs.${tab}`) })}
          message={t(`analytics.locked.${tab}`)}
        />
        <ActionButton
          label={t('analytics.locked.unlock')}
          onPress={() => navigate('Paywall', {})}
        />
      </SurfaceCard>
    </ScrollPage>
  );
}
