import { useTranslation } from 'react-i18next';
import ScrollPage from '../components/ScrollPage';
import StateMessage from '../components/StateMessage';
import { useChannels } from '../hooks/useChannels';
import { getDeviceServices } from '../services/deviceServices';
import { useAlertSettingsStore } from '../stores/alertSettingsStore';
import AlertCard from './alerts/AlertCard';
import MarketplaceSwitches from './alerts/MarketplaceSwitches';
import PermissionBanner from './alerts/PermissionBanner';
import SpendLimitsForm from './alerts/SpendLimitsForm';
import ReconnectBanners from './dashboard/ReconnectBanners';
import DetailLayout from './shell/DetailLayout';

export default function AlertSettingsScreen() {
  const { t } = useTranslation();
  const channels = useChannels();
  const { sale, health } = useAlertSettingsStore((state) => state.settings);

  if (!getDeviceServices().push) {
    return (
      <DetailLayout title={t('alerts.title')}>
        <StateMessage
          icon="bell-off-outline"
          title={t('alerts.unavailable.title')}
          message={t('alerts.unavailable.message')}
        />
      </DetailLayout>
    );
  }

  return (
    <DetailLayout title={t('alerts.title')}>
      <ScrollPage>
        <PermissionBanner />
        <ReconnectBanners />
        <AlertCard kind="sale">{sale.isEnabled && <MarketplaceSwitches kind="sale" />}</AlertCard>
        <AlertCard kind="health">
          {health.isEnabled && <MarketplaceSwitches kind="health" />}
        </AlertCard>
        <AlertCard kind="spend">
          <SpendLimitsForm channels={channels} />
        </AlertCard>
      </ScrollPage>
    </DetailLayout>
  );
}
