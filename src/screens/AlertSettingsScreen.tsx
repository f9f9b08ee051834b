import { useTranslation } from 'react-i18next';
import DetailLayout from '../components/DetailLayout';
import InlineBanner from '../components/InlineBanner';
import ScrollPage from '../components/ScrollPage';
import StateMessage from '../components/StateMessage';
import { useChannels } from '../hooks/useChannels';
import { getDeviceServices } from '../services/deviceServices';
import { useAccountsStore } from '../stores/accountsStore';
import { useAlertSettingsStore } from '../stores/alertSettingsStore';
import AlertCard from './alerts/AlertCard';
import MarketplaceSwitches from './alerts/MarketplaceSwitches';
import PermissionBanner from './alerts/PermissionBanner';
import SpendLimitsForm from './alerts/SpendLimitsForm';
import PushNotice from './shell/PushNotice';

export default function AlertSettingsScreen() {
  const { t } = useTranslation();
  const channels = useChannels();
  const { sale, health } = useAlertSettingsStore((state) => state.settings);
  const hasRevokedAccount = useAccountsStore((state) => state.revokedSellerIds.length > 0);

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
      <PushNotice />
      <ScrollPage>
        <PermissionBanner />
        {hasRevokedAccount && <InlineBanner tone="warning" message={t('alerts.accountRevoked')} />}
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
