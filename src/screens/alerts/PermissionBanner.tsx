import { useTranslation } from 'react-i18next';
import { isAnyAlertEnabled } from '../../../core/alertSettings';
import InlineBanner from '../../components/InlineBanner';
import { getDeviceServices } from '../../services/deviceServices';
import { useAlertSettingsStore } from '../../stores/alertSettingsStore';
import { usePushStore } from '../../stores/pushStore';

/** Shown while an alert is on that the system would not display. */
export default function PermissionBanner() {
  const { t } = useTranslation();
  const isDenied = usePushStore((state) => state.permission === 'denied');
  const hasAlertOn = useAlertSettingsStore((state) => isAnyAlertEnabled(state.settings));
  if (!isDenied || !hasAlertOn) return null;
  return (
    <InlineBanner
      tone="warning"
      message={t('alerts.permissionDenied')}
      action={{
        label: t('alerts.openSystemSettings'),
        onPress: getDeviceServices().openSystemSettings,
      }}
      testID="banner-permission"
    />
  );
}
