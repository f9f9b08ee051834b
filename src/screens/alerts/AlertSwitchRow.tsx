import { useTranslation } from 'react-i18next';
import type { AlertSettings } from '../../../core/alertSettings';
import InlineBanner from '../../components/InlineBanner';
import SwitchRow from '../../components/SwitchRow';
import { useSaveAlertSettings } from '../../hooks/useSaveAlertSettings';
import { describeError } from '../../i18n/names';

type AlertSwitchRowProps = {
  title: string;
  subtitle?: string;
  value: boolean;
  applyValue: (settings: AlertSettings, value: boolean) => AlertSettings;
  testID: string;
};

/** A switch that saves when tapped, and shows a failure beneath itself. */
export default function AlertSwitchRow({ applyValue, ...switchProps }: AlertSwitchRowProps) {
  const { t } = useTranslation();
  const { mutate: saveSettings, isPending, error } = useSaveAlertSettings();
  return (
    <>
      <SwitchRow
        {...switchProps}
        disabled={isPending}
        onChange={(value) => saveSettings((settings) => applyValue(settings, value))}
      />
      {error && (
        <InlineBanner
          tone="error"
          message={t('alerts.saveFailed', { reason: describeError(error) })}
          testID="alerts-error"
        />
      )}
    </>
  );
}
