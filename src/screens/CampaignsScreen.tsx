import { useTranslation } from 'react-i18next';
import DetailLayout from '../components/DetailLayout';
import GlyphButton from '../components/GlyphButton';
import ScrollPage from '../components/ScrollPage';
import StateMessage from '../components/StateMessage';
import { useIsPro } from '../hooks/useIsPro';
import { useStackNavigation } from '../navigation';
import { refetchCampaigns } from '../services/campaigns/syncCampaigns';
import CampaignManager from './campaigns/CampaignManager';

export default function CampaignsScreen() {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  const isPro = useIsPro();
  return (
    <DetailLayout
      title={t('campaigns.title')}
      headerAction={
        isPro && (
          <GlyphButton
            icon="refresh"
            label={t('shell.refresh')}
            onPress={refetchCampaigns}
            testID="refresh-campaigns"
          />
        )
      }
    >
      {isPro ? (
        <CampaignManager />
      ) : (
        // The subscription can expire while this screen is open.
        <ScrollPage>
          <StateMessage
            icon="lock-outline"
            title={t('campaigns.locked.title')}
            message={t('campaigns.locked.message')}
            action={{ label: t('campaigns.locked.action'), onPress: () => navigate('Paywall', {}) }}
          />
        </ScrollPage>
      )}
    </DetailLayout>
  );
}
