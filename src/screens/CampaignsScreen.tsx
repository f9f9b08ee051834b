import { useTranslation } from 'react-i18next';
import GlyphButton from '../components/GlyphButton';
import { useIsPro } from '../hooks/useIsPro';
import { refetchCampaigns } from '../services/campaigns/syncCampaigns';
import CampaignManager from './campaigns/CampaignManager';
import LockedFeature from './paywall/LockedFeature';
import DetailLayout from './shell/DetailLayout';

export default function CampaignsScreen() {
  const { t } = useTranslation();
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
        <LockedFeature
          title={t('campaigns.locked.title')}
          message={t('campaigns.locked.message')}
        />
      )}
    </DetailLayout>
  );
}
